import { countRequests, createTestDevice, DEVICE_MODELS, launchApp } from './launch-app';

describe.each(DEVICE_MODELS)('a new installation on $name', (model) => {
  it('opens the demo in one tap, without a request', async () => {
    const app = await launchApp(createTestDevice(model));

    await app.press('Try a Demo');

    expect(app.listTexts()).toEqual(expect.arrayContaining(['“Demo Budget” is only on this phone.', 'Groceries']));
    expect(countRequests(app)).toBe(0);
  });

  it('leads from New Budget to the keypad of its first category', async () => {
    const app = await launchApp(createTestDevice(model));
    await app.press('Start on This Phone');
    await app.press(/^Starting Balance/);
    await app.press('9');
    await app.press('Done');
    await app.press('Create Budget');

    await app.press('Start Budgeting');
    await app.press('4');
    await app.press('Done');

    expect(app.listTexts()).toContain('$5.00');
  });
});
