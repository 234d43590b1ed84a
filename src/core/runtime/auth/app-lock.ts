import { type } from 'arktype';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Setting } from '../../storage/settings/settings-store';
import type { AuthenticationResult } from '../services';
import { getTranslator, type Runtime } from '../runtime';

export const IS_APP_LOCK_ENABLED: Setting<boolean> = {
  key: 'isAppLockEnabled',
  schema: type('boolean'),
  defaultValue: false,
};

/** How long the app may be in the background before it asks for authentication again. */
export const APP_LOCK_TIMEOUT_MS: Setting<number> = {
  key: 'appLockTimeoutMs',
  schema: type('number >= 0'),
  defaultValue: 60_000,
};

/** Android's passcode screen puts the app in the background, and its result arrives just before the app returns. */
const PROMPT_RETURN_TIMEOUT_MS = 2000;

/** Decides when the screens are covered. It guards no data, because background work needs the budget and its secrets. */
export class AppLock {
  /** The app is also locked while it is in the background, so that the first frame after a return shows nothing. */
  readonly state: StoreApi<{ isLocked: boolean }>;
  private readonly runtime: Runtime;
  private isAuthenticating = false;
  private isForeground = true;
  private shouldPromptOnReturn = false;
  /** A return to the foreground within this period needs no authentication. */
  private gracePeriod: { startTime: number; durationMs: number } | null = null;

  constructor(runtime: Runtime) {
    this.runtime = runtime;
    this.state = createStore(() => ({ isLocked: runtime.settings.getValue(IS_APP_LOCK_ENABLED) }));
  }

  /** Prompts if the lock is on, and follows the app's lifecycle. Returns a function that stops following it. */
  start(): () => void {
    const { appLifecycle, appSwitcherProtection } = this.runtime.services;
    if (this.state.getState().isLocked) {
      void appSwitcherProtection.setEnabled(true);
      void this.requestUnlock();
    }
    return appLifecycle.subscribe((isForeground) => (isForeground ? this.enterForeground() : this.enterBackground()));
  }

  async requestUnlock(): Promise<void> {
    const t = getTranslator(this.runtime);
    // `unavailable` unlocks, because only a user who knew the passcode can have removed it.
    if ((await this.authenticateUser(t('Unlock Budget'))) !== 'denied') {
      this.unlock();
    }
  }

  /** Authenticates the user and then stores `isEnabled`, so that nobody enables a lock that they cannot open. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const t = getTranslator(this.runtime);
    const result = await this.authenticateUser(isEnabled ? t('Turn on App Lock') : t('Turn off App Lock'));
    if (result === 'authenticated' || (result === 'unavailable' && !isEnabled)) {
      this.runtime.settings.setValue(IS_APP_LOCK_ENABLED, isEnabled);
      this.unlock();
      await this.runtime.services.appSwitcherProtection.setEnabled(isEnabled);
    }
    return result;
  }

  private async authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isAuthenticating) {
      return 'denied';
    }
    this.isAuthenticating = true;
    try {
      return await this.runtime.services.deviceAuthenticator.authenticateUser(promptMessage);
    } catch {
      return 'denied';
    } finally {
      this.isAuthenticating = false;
    }
  }

  private unlock(): void {
    if (this.isForeground || !this.runtime.settings.getValue(IS_APP_LOCK_ENABLED)) {
      this.state.setState({ isLocked: false });
    } else {
      this.startGracePeriod(PROMPT_RETURN_TIMEOUT_MS);
    }
  }

  private startGracePeriod(durationMs: number): void {
    this.gracePeriod = { startTime: this.runtime.services.clock.getCurrentTime(), durationMs };
  }

  private isInGracePeriod(): boolean {
    if (this.gracePeriod === null) {
      return false;
    }
    // A negative value means that the clock was set back.
    const elapsedMs = this.runtime.services.clock.getCurrentTime() - this.gracePeriod.startTime;
    return elapsedMs >= 0 && elapsedMs < this.gracePeriod.durationMs;
  }

  private enterBackground(): void {
    const { settings } = this.runtime;
    this.isForeground = false;
    // Otherwise, cancelling Android's passcode screen would open it again.
    this.shouldPromptOnReturn = !this.isAuthenticating;
    if (settings.getValue(IS_APP_LOCK_ENABLED) && !this.state.getState().isLocked) {
      this.startGracePeriod(settings.getValue(APP_LOCK_TIMEOUT_MS));
      this.state.setState({ isLocked: true });
    }
  }

  private enterForeground(): void {
    this.isForeground = true;
    if (this.isInGracePeriod()) {
      this.unlock();
    } else if (this.state.getState().isLocked && this.shouldPromptOnReturn) {
      void this.requestUnlock();
    }
    // iOS also reports the foreground when the Face ID prompt closes.
    this.shouldPromptOnReturn = false;
    this.gracePeriod = null;
  }
}
