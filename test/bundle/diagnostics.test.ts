import { createTestDevice, DEVICE_MODELS, launchApp } from './launch-app';

describe.each(DEVICE_MODELS)('the diagnostic report before sign-in on $name', (model) => {
  it('lists the uncaught exception that ended the previous launch', async () => {
    const crashingApp = await launchApp(createTestDevice(model), { isHeadless: true });
    const { runtime } = crashingApp.host;
    runtime.scheduleTask(() => runtime.global.JSON.parse('{'));
    await crashingApp.advanceTime().catch(() => crashingApp.terminate());

    const app = await launchApp(crashingApp.device, { url: 'budgetclient://support' });

    expect(app.listTexts()).toContain('SyntaxError');
  });

  it('lists an unhandled rejection that Hermes reports', async () => {
    const app = await launchApp(createTestDevice(model));
    const [[{ onUnhandled }]] = app.host.listCalls('HermesInternal.enablePromiseRejectionTracker');

    onUnhandled(1, new app.host.runtime.global.RangeError('Invalid length'));
    await app.openLink('budgetclient://support');

    expect(app.listTexts()).toContain('RangeError');
  });
});
