import { createTestRuntime } from '../../../../test/support/test-server';
import { APP_LOCK_TIMEOUT_MS, AppLock, IS_APP_LOCK_ENABLED } from './app-lock';

/** Each prompt stays open until `answerPrompt` is called. */
function launchClient({ isEnabled = true, timeoutMs = 60_000 } = {}) {
  let time = 0;
  let resolvePrompt;
  const authenticateUser = jest.fn(() => new Promise((resolve) => (resolvePrompt = resolve)));
  const appSwitcherProtection = { setEnabled: jest.fn() };
  const runtime = createTestRuntime({
    clock: { getCurrentTime: () => time },
    deviceAuthenticator: { authenticateUser },
    appSwitcherProtection,
  });
  runtime.settings.setValue(IS_APP_LOCK_ENABLED, isEnabled);
  runtime.settings.setValue(APP_LOCK_TIMEOUT_MS, timeoutMs);
  const appLock = new AppLock(runtime);
  appLock.start();
  return {
    appLock,
    authenticateUser,
    appSwitcherProtection,
    isLocked: () => appLock.state.getState().isLocked,
    isEnabled: () => runtime.settings.getValue(IS_APP_LOCK_ENABLED),
    async answerPrompt(result) {
      resolvePrompt(result);
      await new Promise(setImmediate);
    },
    enterBackground: () => runtime.services.appLifecycle.emitEvent(false),
    enterForeground(elapsedMs) {
      time += elapsedMs;
      runtime.services.appLifecycle.emitEvent(true);
    },
  };
}

async function launchUnlockedClient(options) {
  const phone = launchClient(options);
  await phone.answerPrompt('authenticated');
  return phone;
}

describe('a launch', () => {
  it.each([
    ['authenticated', false],
    ['denied', true],
    ['unavailable', false],
  ])('whose prompt returns %s has isLocked %s', async (result, expectedIsLocked) => {
    const phone = launchClient();

    await phone.answerPrompt(result);

    expect(phone.isLocked()).toBe(expectedIsLocked);
  });

  it('stays locked when the prompt fails', async () => {
    const phone = launchClient();

    await phone.answerPrompt(Promise.reject(new Error('No activity')));

    expect(phone.isLocked()).toBe(true);
  });

  it('protects the app switcher', () => {
    expect(launchClient().appSwitcherProtection.setEnabled).toHaveBeenCalledWith(true);
  });
});

describe('a return from the background', () => {
  it.each([
    { timeoutMs: 60_000, elapsedMs: 59_000, expectedIsLocked: false },
    { timeoutMs: 60_000, elapsedMs: 60_000, expectedIsLocked: true },
    { timeoutMs: 60_000, elapsedMs: -1000, expectedIsLocked: true },
    { timeoutMs: 0, elapsedMs: 0, expectedIsLocked: true },
  ])(
    'after $elapsedMs of $timeoutMs ms has isLocked $expectedIsLocked',
    async ({ timeoutMs, elapsedMs, expectedIsLocked }) => {
      const phone = await launchUnlockedClient({ timeoutMs });

      phone.enterBackground();
      phone.enterForeground(elapsedMs);

      expect(phone.isLocked()).toBe(expectedIsLocked);
    },
  );

  it('does not lock while the lock is off', () => {
    const phone = launchClient({ isEnabled: false });

    phone.enterBackground();
    phone.enterForeground(3_600_000);

    expect(phone.isLocked()).toBe(false);
  });

  it('does not unlock an app that was locked when it left', async () => {
    const phone = launchClient();
    await phone.answerPrompt('denied');

    phone.enterBackground();
    phone.enterForeground(1);

    expect(phone.isLocked()).toBe(true);
  });

  it('prompts after the timeout', async () => {
    const phone = await launchUnlockedClient();

    phone.enterBackground();
    phone.enterForeground(60_000);

    expect(phone.authenticateUser).toHaveBeenCalledTimes(2);
  });
});

describe('a prompt that is answered while the app is in the background', () => {
  async function answerInBackground(result, elapsedMs) {
    const phone = launchClient({ timeoutMs: 0 });
    phone.enterBackground();
    await phone.answerPrompt(result);
    phone.enterForeground(elapsedMs);
    return phone;
  }

  it('unlocks an app that returns at once', async () => {
    expect((await answerInBackground('authenticated', 100)).isLocked()).toBe(false);
  });

  it('does not unlock an app that returns much later', async () => {
    expect((await answerInBackground('authenticated', 60_000)).isLocked()).toBe(true);
  });

  it('is not repeated after a rejection', async () => {
    expect((await answerInBackground('denied', 100)).authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('setEnabled', () => {
  it.each([
    ['authenticated', true],
    ['denied', false],
    ['unavailable', false],
  ])('to true, when the prompt returns %s, leaves the setting %s', async (result, expectedIsEnabled) => {
    const phone = launchClient({ isEnabled: false });

    await Promise.all([phone.appLock.setEnabled(true), phone.answerPrompt(result)]);

    expect(phone.isEnabled()).toBe(expectedIsEnabled);
  });

  it.each([
    ['authenticated', false],
    ['denied', true],
    ['unavailable', false],
  ])('to false, when the prompt returns %s, leaves the setting %s', async (result, expectedIsEnabled) => {
    const phone = await launchUnlockedClient();

    await Promise.all([phone.appLock.setEnabled(false), phone.answerPrompt(result)]);

    expect(phone.isEnabled()).toBe(expectedIsEnabled);
    expect(phone.appSwitcherProtection.setEnabled).toHaveBeenLastCalledWith(expectedIsEnabled);
  });
});
