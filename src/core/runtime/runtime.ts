import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Budget } from '../storage/changes/budget';
import type { AppError } from '../foundation/errors/app-error';
import { createTaskQueue, type EnqueueTask } from '../foundation/async/task-queue';
import { createTranslator, type Translator } from '../foundation/i18n/translator';
import { createSettingsStore, type SettingsStore } from '../storage/settings/settings-store';
import type { SyncScheduler } from '../sync/exchange/sync-scheduler';
import type { LocalBudget } from './local-budgets/local-budgets';
import type { CoreServices } from './services';

/** An open budget and the scheduler that keeps it in sync. */
export interface BudgetSession {
  localBudget: LocalBudget;
  budget: Budget;
  syncScheduler: SyncScheduler;
  close(): Promise<void>;
}

export interface RuntimeState {
  isStarted: boolean;
  /** Why the last used budget did not open. */
  startupError: AppError | null;
  /** Whether the device has a network. The server may still be unreachable. */
  isConnected: boolean;
  /** The server's address that last answered, or that the user chose, on the current network. */
  activeServerUrl: string | null;
  session: BudgetSession | null;
  /** Replaced when the device's language or clock setting changes. */
  translator: Translator;
}

/** The app without its screens. It lives outside React, so that background work can use it. */
export interface Runtime {
  services: CoreServices;
  /** The settings of this phone. */
  settings: SettingsStore;
  /** The error log and the last runs. Widgets refresh when `settings` changes, and each refresh is recorded here. */
  diagnostics: SettingsStore;
  /** Serializes backup work, which shares a temporary directory and a list of copies. */
  enqueueBackupTask: EnqueueTask;
  state: StoreApi<RuntimeState>;
}

export function createRuntime(services: CoreServices): Runtime {
  const state = createStore<RuntimeState>(() => ({
    isStarted: false,
    startupError: null,
    isConnected: true,
    activeServerUrl: null,
    session: null,
    translator: createTranslator(services.deviceInfo.getLocale()),
  }));
  services.appLifecycle.subscribe(() => {
    const deviceLocale = services.deviceInfo.getLocale();
    if (!shallow(deviceLocale, state.getState().translator.deviceLocale)) {
      state.setState({ translator: createTranslator(deviceLocale) });
    }
  });
  services.networkMonitor.subscribe((isConnected) => state.setState({ isConnected, activeServerUrl: null }));
  const { keyValueStore } = services;
  return {
    services,
    settings: createSettingsStore(keyValueStore),
    diagnostics: createSettingsStore(keyValueStore),
    enqueueBackupTask: createTaskQueue(),
    state,
  };
}

export function getTranslator({ state }: Runtime): Translator {
  return state.getState().translator;
}
