import { waitFor } from '@testing-library/react-native';
import { mkdirSync } from 'node:fs';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { createDiningBudget, createPaymentInvocation, TEST_LOCAL_BUDGET } from '../support/start-test-phone';
import { createTestDirectory } from '../support/test-paths';
import { installNativeModules } from './install-native-modules';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// These libraries are replaced whole, and the others only in their native half.
jest.mock('react-native-quick-crypto', () => mockDeferredLibrary(require('node:crypto')));
jest.mock('react-native-zip-archive', () => mockDeferredLibrary({}));
jest.mock('@react-native-documents/picker', () => mockDeferredLibrary({}));
jest.mock('handlebars', () => mockDeferredLibrary({}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-location/next', () => mockDeferredLibrary({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied' }),
  getAllScheduledNotificationsAsync: async () => [],
}));

// In development mode expo-sqlite connects to the development server.
Object.assign(globalThis, { __DEV__: false, WebSocket: jest.fn(), fetch: jest.fn(async () => ({ status: 204 })) });

const rootDirectory = createTestDirectory();
const device = installNativeModules(rootDirectory);
const finishTask = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const usedExportNames = [];
let startupExportNames;

/** A library that the Budget tab does not need. In Metro's bundle, the first read of an export evaluates it. */
function mockDeferredLibrary(libraryExports) {
  return new Proxy(libraryExports, {
    get(target, exportName) {
      usedExportNames.push(exportName);
      return target[exportName];
    },
  });
}

const findWidgetContent = (widgetName) => device.widgetUpdates.findLast(({ name }) => name === widgetName)?.content;

function installBudget(budget) {
  const { Storage } = require('expo-sqlite/kv-store');
  const budgetDirectory = `${rootDirectory}/mock/document/${TEST_LOCAL_BUDGET.directory}`;
  mkdirSync(budgetDirectory, { recursive: true });
  budget.database.runStatement('VACUUM INTO ?', [`${budgetDirectory}/db.sqlite`]);
  Storage.setItemSync('localBudgets', JSON.stringify([TEST_LOCAL_BUDGET]));
  Storage.setItemSync('activeBudgetDirectory', JSON.stringify(TEST_LOCAL_BUDGET.directory));
}

/** Metro provides `require.context`, and Jest does not. No route is loaded, because no screen is rendered. */
function loadEntryModule() {
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => null;
  try {
    require('../../index');
  } finally {
    delete requirePrototype.context;
  }
}

// The phone has a budget and one queued payment, and no credentials, so a sync fails before any request.
beforeAll(async () => {
  globalThis.expo.modules.ExpoTaskManager = {
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: (...args) => finishTask(...args),
    addListener: () => undefined,
    removeListeners: () => undefined,
  };
  const household = createDiningBudget();
  installBudget(household.budget);
  device.invocations.push({ name: 'unknownIntent' }, createPaymentInvocation(household));

  loadEntryModule();
  startupExportNames = [...usedExportNames];
  await waitFor(() => findWidgetContent('AccountBalances').rows[0].label, { timeout: 10_000 });
});

describe('the production entry', () => {
  it('registers the root component', () => {
    expect(AppRegistry.getAppKeys()).toContain('main');
  });

  it('uses no library that the Budget tab does not need', () => {
    expect(startupExportNames).toEqual([]);
  });

  it('writes the queued payment and shows it in the widgets, without a screen', () => {
    expect(findWidgetContent('AccountBalances').rows).toMatchObject([{ label: 'Checking', amountText: '−6.40' }]);
  });

  it('registers the background task with the shortest interval', () => {
    expect(device.backgroundTasks).toEqual({ 'background-work': { minimumInterval: 15 } });
  });

  it('reports the result of a background run to the task manager', async () => {
    const { BackgroundTaskResult } = require('expo-background-task');
    const executionInfo = { eventId: 'event', taskName: 'background-work' };

    DeviceEventEmitter.emit('TaskManager.executeTask', { executionInfo });

    const expectedResponse = { eventId: 'event', result: BackgroundTaskResult.Failed };
    await waitFor(() => expect(finishTask).toHaveBeenCalledWith('background-work', expectedResponse));
  });

  it('does not let NetInfo test reachability with a third party', () => {
    expect(globalThis.fetch).not.toHaveBeenCalled();
  });
});

describe('the device services', () => {
  it('store a secret so that a locked phone can read it and a backup cannot', async () => {
    await require('../../src/platform/device-secure-store').deviceSecureStore.setSecret('token', 'secret');

    expect(device.secureStoreWrites).toEqual([
      { key: 'token', value: 'secret', options: { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' } },
    ]);
  });

  it('skip a widget update that changes nothing', async () => {
    const widgetHost = require('../../src/platform/create-device-widget-host').createDeviceWidgetHost();
    const content = { title: 'Repeated', url: 'budgetclient://', rows: [] };

    await widgetHost.updateWidget('CategoryBalances', content);
    await widgetHost.updateWidget('CategoryBalances', { ...content });

    expect(device.widgetUpdates.filter((update) => update.content.title === 'Repeated')).toHaveLength(1);
  });
});

describe('the SQLite driver', () => {
  let connection;

  beforeEach(async () => {
    connection = await require('../../src/platform/open-device-sqlite-connection').openDeviceSqliteConnection(
      'a b/db.sqlite',
    );
    connection.runScript(
      "DROP TABLE IF EXISTS items; CREATE TABLE items (id, name); INSERT INTO items VALUES (1, 'a'), (2, NULL)",
    );
  });

  afterEach(() => connection.close());

  it('opens a plain path under the document directory', () => {
    const [{ file }] = connection.prepareStatement('PRAGMA database_list').selectRows([]);

    expect(file).toMatch(/\/mock\/document\/a b\/db\.sqlite$/);
  });

  it('returns every row when a statement runs again with other parameters', () => {
    const statement = connection.prepareStatement('SELECT * FROM items WHERE id >= ?');
    statement.selectRows([2]);

    expect(statement.selectRows([1])).toEqual([
      { id: 1, name: 'a' },
      { id: 2, name: null },
    ]);
  });

  it('returns the number of changed rows', () => {
    expect(connection.prepareStatement('UPDATE items SET name = ?').run(['b'])).toBe(2);
  });
});

describe('the file system', () => {
  const { deviceFileSystem } = require('../../src/platform/device-file-system');

  it('creates the parent directories of a new file', async () => {
    await deviceFileSystem.writeFile('new/nested/file', Uint8Array.of(1));

    expect(await deviceFileSystem.hasFile('new/nested/file')).toBe(true);
  });

  it('replaces the contents of an existing file', async () => {
    await deviceFileSystem.writeFile('replaced', Uint8Array.of(1, 2));

    await deviceFileSystem.writeFile('replaced', Uint8Array.of(3));

    expect([...(await deviceFileSystem.readFile('replaced'))]).toEqual([3]);
  });

  it('deletes a directory with its files', async () => {
    await deviceFileSystem.writeFile('deleted/file', Uint8Array.of(1));

    await deviceFileSystem.deleteDirectory('deleted');

    expect(await deviceFileSystem.hasFile('deleted/file')).toBe(false);
  });

  it('accepts the deletion of a missing directory', async () => {
    await expect(deviceFileSystem.deleteDirectory('missing')).resolves.toBeUndefined();
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('imports a captured notification in the headless task', async () => {
      const [, getTask] = registerHeadlessTask.mock.calls.find(([taskName]) => taskName === 'NotificationCapture');
      const params = { title: 'Corner Bakehouse', text: '$5.75 with Visa •••• 3308' };
      device.invocations = [{ id: 'capture', name: 'importNotification', params, createdAt: Date.now() }];

      await getTask()();

      expect(device.invocations).toEqual([]);
    });
  });
}

if (Platform.OS === 'ios') {
  /** Runs the layout as the widget extension does: as source text, with only the exports of @expo/ui in scope. */
  function listWidgetTexts(content, widgetFamily) {
    const createElement = (_type, { children }) => children;
    const scope = { ...require('@expo/ui/swift-ui'), ...require('@expo/ui/swift-ui/modifiers') };
    Object.assign(scope, { _jsx: createElement, _jsxs: createElement, _jsxDEV: createElement, _jsxFileName: '' });
    const renderLayout = require('node:vm').runInNewContext(`(${device.widgetLayoutSource})`, scope);
    return [renderLayout(content, { widgetFamily })].flat(Infinity).filter(Boolean);
  }

  describe('on iOS', () => {
    const row = { label: 'Spent', amountText: '18.50', tone: 'neutral', url: 'budgetclient://budget' };
    const headline = { ...row, label: 'To Budget', amountText: '16.00' };

    it.each([
      ['systemMedium', ['January', 'To Budget', '16.00', 'Spent', '18.50']],
      ['accessoryRectangular', ['January', 'To Budget', '16.00']],
    ])('draws the month overview as %s', (widgetFamily, expectedTexts) => {
      expect(listWidgetTexts({ title: 'January', url: row.url, headline, rows: [row] }, widgetFamily)).toEqual(
        expectedTexts,
      );
    });

    it('publishes the entity kinds that the Swift queries read', async () => {
      const expectedEntities = { account: [{ title: 'Checking' }], category: [{ title: 'Dining' }] };

      await waitFor(() => expect(device.entitiesByKind).toMatchObject(expectedEntities), { timeout: 10_000 });
    });
  });
}
