import { IOS_26 } from './host/device';
import { createTestDevice, launchSharedApp } from './launch-app';
import { findInaccessibleControls, findShownAmounts } from './view-checks';

const createView = (name, props = {}, ...children) => ({ name, props, children });
const createText = (text) => createView('RCTText', {}, createView('RCTRawText', { text }));

describe('the host', () => {
  let app;

  beforeAll(async () => {
    app = await launchSharedApp(createTestDevice(IOS_26), { isHeadless: true });
  });

  afterAll(() => app.terminate());

  it.each([
    ['an unknown function', ({ expo }) => expo.modules.ExpoHaptics.vibrate(), 'ExpoHaptics.vibrate is not defined'],
    ['an unknown Expo module', ({ expo }) => expo.modules.Camera.open(), 'Camera.open is not defined'],
    [
      'an unknown turbo module',
      ({ nativeModuleProxy }) => nativeModuleProxy.Camera.open(),
      'Camera.open is not defined',
    ],
    [
      'an unknown method',
      ({ expo }) => new expo.modules.ExpoSQLite.NativeStatement().bind(),
      'NativeStatement.bind is not defined',
    ],
    ['a warning', ({ console }) => console.warn('Deprecated'), 'Deprecated'],
    ['an uncaught exception', ({ JSON }) => JSON.parse('{'), 'SyntaxError'],
  ])('fails the test after %s', async (_description, runInBundle, expectedMessage) => {
    const { runtime } = app.host;

    runtime.scheduleTask(() => runInBundle(runtime.global));

    await expect(app.advanceTime()).rejects.toThrow(expectedMessage);
  });
});

describe('findInaccessibleControls', () => {
  it.each([
    ['no name', createView('RCTSwitch')],
    ['no role', createView('RCTView', { accessible: true, focusable: true }, createText('Save'))],
    [
      'accessible ancestor',
      createView('RCTView', { accessible: true }, createView('RCTSwitch', { accessibilityLabel: 'Cleared' })),
    ],
  ])('reports %s', (defect, view) => {
    expect(findInaccessibleControls(view)).toEqual([expect.stringContaining(defect)]);
  });
});

describe('findShownAmounts', () => {
  it.each([
    ['a text', createText('735.19')],
    ['a label', createView('RCTView', { accessibilityLabel: '735.19' })],
  ])('finds the amount in %s', (_description, view) => {
    expect(findShownAmounts(view)).toContainEqual(expect.stringContaining('735.19'));
  });
});
