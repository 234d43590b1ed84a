import { runInNewContext } from 'node:vm';
import { createDiningBudget, createPaymentInvocation } from '../support/start-test-client';
import { ANDROID, IOS_26 } from './host/device';
import { selectInstalledRows } from './host/install-budget';
import { startHeadlessTask } from './host/modules/react-native/headless-task';
import { createTestDevice, DEVICE_MODELS, launchApp, launchWithBudget } from './launch-app';

/** `BackgroundTaskResult.Failed`. */
const FAILED_TASK_RESULT = 2;

const launchHeadlessApp = (model) => launchWithBudget(model, { isHeadless: true });

describe.each(DEVICE_MODELS)('a launch on $name', (model) => {
  it('shows the Budget tab before it evaluates a library that the tab does not need', async () => {
    const deferredPattern =
      /node_modules\/(@bufbuild|handlebars|@formulajs|re2js|@eslint-community|react-native-(quick-crypto|zip-archive)|@react-native-documents|expo-location)\//;

    const app = await launchWithBudget(model, { durationMs: 100 });

    expect(app.listTexts()).toContain('Dining');
    expect(app.host.runtime.evaluatedModulePaths.filter((path) => deferredPattern.test(path))).toEqual([]);
  });

  it('opens the Budget tab without the redirect of the index route', async () => {
    const app = await launchWithBudget(model);

    expect(app.host.runtime.evaluatedModulePaths).toContain('/src/app/(budget)/(tabs)/budget/index.tsx');
    expect(app.host.runtime.evaluatedModulePaths).not.toContain('/src/app/index.tsx');
  });

  it('saves the first transaction without evaluating quick-crypto', async () => {
    const app = await launchWithBudget(model, { url: 'budgetclient://add-transaction' });

    await app.press('5');
    await app.press('Save');

    expect(selectInstalledRows(app.device, 'SELECT id FROM transactions WHERE amount = -500')).toHaveLength(1);
    expect(app.host.runtime.evaluatedModulePaths.filter((path) => path.includes('quick-crypto'))).toEqual([]);
  });

  it('hides the splash screen', async () => {
    const app = await launchApp(createTestDevice(model));

    expect(app.host.listCalls('ExpoSplashScreen.hide')).toHaveLength(1);
  });
});

describe.each(DEVICE_MODELS)('a launch without a screen on $name', (model) => {
  it('writes a queued payment and shows it in the widgets', async () => {
    const budgetFixture = createDiningBudget();
    const device = createTestDevice(model, budgetFixture.budget);
    device.invocations = [{ name: 'unknownIntent' }, createPaymentInvocation(budgetFixture)];

    await launchApp(device, { isHeadless: true });

    const { rows } = device.widgetsByName.get('AccountBalances').content;
    expect(rows).toMatchObject([{ label: 'Checking', amountText: '−6.40' }]);
  });

  it('registers the background task with the shortest interval', async () => {
    const { host } = await launchHeadlessApp(model);

    expect(host.listCalls('ExpoBackgroundTask.registerTaskAsync')).toEqual([
      ['background-work', { minimumInterval: 15 }],
    ]);
  });

  it('reports an offline background run as failed', async () => {
    const app = await launchHeadlessApp(model);

    await app.runBackgroundTask();

    expect(app.host.listCalls('ExpoTaskManager.notifyTaskFinishedAsync')).toMatchObject([
      ['background-work', { result: FAILED_TASK_RESULT }],
    ]);
  });
});

describe('on Android', () => {
  it('imports a captured notification in the headless task', async () => {
    const app = await launchHeadlessApp(ANDROID);
    const params = { title: 'Corner Bakehouse', text: '$5.75 with Visa •••• 3308' };
    app.device.invocations = [{ id: 'capture', name: 'importNotification', params, createdAt: app.device.launchTime }];

    startHeadlessTask(app.host, 'NotificationCapture');
    await app.advanceTime();

    expect(app.device.invocations).toEqual([]);
    expect(app.host.listCalls('HeadlessJsTaskSupport.notifyTaskFinished')).toHaveLength(1);
  });
});

describe('on iOS', () => {
  const row = { label: 'Spent', amountText: '18.50', tone: 'neutral', url: 'budgetclient://budget' };
  const content = {
    title: 'January',
    url: row.url,
    headline: { ...row, label: 'To Budget', amountText: '16.00' },
    rows: [row],
  };

  /** Runs the layout as the widget extension does: as source text, with only the exports of @expo/ui in scope. */
  function listWidgetTexts({ device, host: { runtime } }, widgetFamily) {
    const createElement = (_type, { children }) => children;
    const renderLayout = runInNewContext(`(${device.widgetsByName.get('MonthOverview').layoutSource})`, {
      ...runtime.requireModule('/node_modules/@expo/ui/build/swift-ui/index.js'),
      ...runtime.requireModule('/node_modules/@expo/ui/build/swift-ui/modifiers/index.js'),
      _jsx: createElement,
      _jsxs: createElement,
    });
    return [renderLayout(content, { widgetFamily })].flat(Infinity).filter(Boolean);
  }

  it.each([
    ['systemMedium', ['January', 'To Budget', '16.00', 'Spent', '18.50']],
    ['accessoryRectangular', ['January', 'To Budget', '16.00']],
  ])('draws the month overview as %s', async (widgetFamily, expectedTexts) => {
    expect(listWidgetTexts(await launchHeadlessApp(IOS_26), widgetFamily)).toEqual(expectedTexts);
  });

  it('publishes the entity kinds that the Swift queries read', async () => {
    const { host } = await launchHeadlessApp(IOS_26);

    expect(Object.fromEntries(host.listCalls('ExpoAppIntents.setEntityCatalogAsync'))).toMatchObject({
      account: [{ title: 'Checking' }],
      category: [{ title: 'Dining' }],
    });
  });

  it('excludes the documents directory from iCloud backups', async () => {
    const { host } = await launchHeadlessApp(IOS_26);

    expect(host.listCalls('BackupStorage.excludeFromBackup')).toEqual([[expect.stringMatching(/App%20Documents\/$/)]]);
  });
});
