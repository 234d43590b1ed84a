import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createTestDirectory } from '../support/test-paths';
import { t } from '../support/test-translator';
import { getBundle } from './get-bundle';
import { App } from './host/app';
import { ANDROID, IOS_26 } from './host/device';
import { DEVICE_COORDINATES } from './host/modules/expo/location';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from './host/modules/expo/secure-store';
import { createTestDevice, DEVICE_MODELS } from './launch-app';

const NOTIFICATION = { id: 'reminder:1', title: 'Rent', body: 'Due today.', path: '/schedules', deliveryTime: 5000 };
const RETURN_URL = 'actualbudget://localhost';
const CALLBACK_URL = `${RETURN_URL}/budgetclient/nonce/openid-cb?token=abc`;

/** `services` are those of src/platform in the bundle, so each call passes through its library's JavaScript. */
let app, host, services;

/** Creates the services for the enclosing describe block, without starting the app. */
function setUpServices(model) {
  beforeAll(() => {
    app = new App(getBundle(model.platform), createTestDevice(model));
    ({ host } = app);
    host.runtime.evaluateBundle(app.bundle, ['/index.ts']);
    services = host.runtime.requireModule('/src/platform/create-device-services.ts').createDeviceServices();
  });
  beforeEach(() => {
    host.calls.length = 0;
    host.replacements.clear();
  });
  afterEach(() => app.advanceTime());
  afterAll(() => app.terminate());
}

function setNativeResult(functionName, result) {
  host.replacements.set(functionName, async () => result);
}

function setNativeError(functionName, message) {
  host.replacements.set(functionName, () => Promise.reject(new Error(message)));
}

/** Returns a new directory outside the app, as `pickDirectory` returns it, with its `path`. */
function createPickedDirectory(name = 'Budget') {
  const path = `${createTestDirectory()}/${name}/`;
  mkdirSync(path, { recursive: true });
  const uri = pathToFileURL(path).href;
  return { name, uri, bookmark: btoa(uri), path };
}

describe.each(DEVICE_MODELS)('on $name', (model) => {
  setUpServices(model);

  describe('openSqliteConnection', () => {
    let connection;

    beforeEach(async () => {
      connection = await services.openSqliteConnection('a b/db.sqlite');
      connection.runScript(
        "DROP TABLE IF EXISTS items; CREATE TABLE items (id, name); INSERT INTO items VALUES (1, 'a'), (2, NULL)",
      );
    });

    afterEach(() => connection.close());

    it('opens a plain path under the document directory', () => {
      const [{ file }] = connection.prepareStatement('PRAGMA database_list').selectRows([]);

      expect(file).toMatch(/\/App Documents\/a b\/db\.sqlite$/);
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

    it('stores a file that backgroundReader reads', async () => {
      const rows = await services.backgroundReader.selectRows({ path: 'a b/db.sqlite' }, 'SELECT id FROM items');

      expect(rows).toEqual([{ id: 1 }, { id: 2 }]);
    });
  });

  describe('backgroundReader', () => {
    it('closes its connection after a failure', async () => {
      const reading = services.backgroundReader.selectRows({ path: 'empty.sqlite' }, 'SELECT * FROM items');

      await expect(reading).rejects.toThrow('no such table');
      expect(host.listCalls('NativeDatabase.closeAsync')).toHaveLength(1);
    });
  });

  describe('fileSystem', () => {
    it('creates the parent directories of a new file', async () => {
      await services.fileSystem.writeFile('new/nested/file', Uint8Array.of(1));

      expect(await services.fileSystem.listFiles('new/nested')).toEqual([{ name: 'file', byteCount: 1 }]);
    });

    it('replaces the contents of an existing file', async () => {
      await services.fileSystem.writeFile('replaced', Uint8Array.of(1, 2));

      await services.fileSystem.writeFile('replaced', Uint8Array.of(3));

      expect([...(await services.fileSystem.readFile('replaced'))]).toEqual([3]);
    });

    it('moves a file into a new directory', async () => {
      await services.fileSystem.writeFile('moved', Uint8Array.of(1));

      await services.fileSystem.moveFile('moved', 'parent/new directory/moved');

      expect(await services.fileSystem.listDirectories('parent')).toEqual(['new directory']);
    });

    it('deletes a directory with its files', async () => {
      await services.fileSystem.writeFile('deleted/file', Uint8Array.of(1));

      await services.fileSystem.deleteDirectory('deleted');

      expect(await services.fileSystem.hasFile('deleted/file')).toBe(false);
    });

    it('accepts the deletion of a missing directory', async () => {
      await expect(services.fileSystem.deleteDirectory('missing')).resolves.toBeUndefined();
    });
  });

  describe('zipArchiver', () => {
    it('requests AES-256, since the library defaults to ZipCrypto', async () => {
      await services.fileSystem.writeFile('entry', Uint8Array.of(1));

      await services.zipArchiver.createZip(['entry'], 'protected.zip', 'secret');

      const [[, , password, encryptionMethod]] = host.listCalls('RNZipArchive.zipFilesWithPassword');
      expect({ password, encryptionMethod }).toEqual({ password: 'secret', encryptionMethod: 'AES-256' });
    });

    it('extracts an entry of a protected zip', async () => {
      await services.fileSystem.writeFile('entry', Uint8Array.of(7));
      await services.zipArchiver.createZip(['entry'], 'protected.zip', 'secret');

      await services.zipArchiver.extractFiles('protected.zip', ['entry'], 'extracted', 'secret');

      expect([...(await services.fileSystem.readFile('extracted/entry'))]).toEqual([7]);
    });
  });

  describe('directoryAccess', () => {
    it('returns null when the picker is cancelled', async () => {
      expect(await services.directoryAccess.pickDirectory()).toBeNull();
    });

    it('rejects a directory without persistent access', async () => {
      setNativeResult('RNDocumentPicker.pickDirectory', { bookmarkStatus: 'error', bookmarkError: 'denied' });

      await expect(services.directoryAccess.pickDirectory()).rejects.toThrow('denied');
    });

    it('copies a file into the directory', async () => {
      const directory = createPickedDirectory();
      await services.fileSystem.writeFile('backup', Uint8Array.of(7));

      await services.directoryAccess.copyFile(directory, 'backup', 'My Budget.zip');

      expect([...readFileSync(`${directory.path}My Budget.zip`)]).toEqual([7]);
    });

    it('deletes a copy by its reference', async () => {
      const directory = createPickedDirectory();
      await services.fileSystem.writeFile('backup', Uint8Array.of(7));
      const fileReference = await services.directoryAccess.copyFile(directory, 'backup', 'My Budget.zip');

      await services.directoryAccess.deleteFile(directory, fileReference);

      expect(readdirSync(directory.path)).toEqual([]);
    });
  });

  describe('fileExchange', () => {
    it('copies a picked zip to the output path', async () => {
      const directory = createPickedDirectory();
      writeFileSync(`${directory.path}backup.zip`, Uint8Array.of(7));
      setNativeResult('RNDocumentPicker.pick', [{ uri: `${directory.uri}backup.zip`, hasRequestedType: true }]);

      await services.fileExchange.pickZip('restore/picked.zip');

      expect([...(await services.fileSystem.readFile('restore/picked.zip'))]).toEqual([7]);
    });
  });

  describe('deviceAuthenticator', () => {
    it.each([
      ['passcode_not_set', 0, 'unavailable'],
      ['not_enrolled', 0, 'unavailable'],
      ['not_enrolled', 1, 'denied'],
      ['lockout', 0, 'denied'],
    ])('maps the error %s at security level %i to %s', async (error, level, expectedResult) => {
      setNativeResult('ExpoLocalAuthentication.authenticateAsync', { success: false, error });
      setNativeResult('ExpoLocalAuthentication.getEnrolledLevelAsync', level);

      expect(await services.deviceAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
    });
  });

  describe('notificationScheduler', () => {
    it.each([
      ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
      ['denied', { status: 'denied', granted: false, canAskAgain: false }],
      ['denied', { status: 'denied', granted: true, canAskAgain: true }],
      ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ])('reports %s for the permission %j', async (expectedStatus, permission) => {
      setNativeResult('ExpoNotificationPermissionsModule.getPermissionsAsync', permission);

      expect(await services.notificationScheduler.getPermissionStatus()).toBe(expectedStatus);
    });

    it('reads a scheduled notification back', async () => {
      await services.notificationScheduler.scheduleNotification(t, NOTIFICATION);

      expect(await services.notificationScheduler.listScheduledNotifications()).toEqual([NOTIFICATION]);
    });

    it('schedules a reminder for its delivery time', async () => {
      await services.notificationScheduler.scheduleNotification(t, NOTIFICATION);

      expect(app.device.notificationsById.get(NOTIFICATION.id).trigger).toMatchObject({
        type: 'date',
        timestamp: 5000,
      });
    });

    it('shows a banner in the foreground, and sets no badge', async () => {
      const notification = { request: { content: {} } };

      host.emitExpoEvent('ExpoNotificationsHandlerModule', 'onHandleNotification', { id: 'reminder:1', notification });
      await app.advanceTime();

      expect(host.listCalls('ExpoNotificationsHandlerModule.handleNotificationAsync')).toMatchObject([
        ['reminder:1', { shouldShowBanner: true, shouldSetBadge: false }],
      ]);
    });

    it('reports the tap that launched the app', () => {
      const listener = jest.fn();
      const notification = { request: { content: { data: { path: '/schedules' } } } };
      host.replacements.set('ExpoNotificationsEmitter.getLastNotificationResponse', () => ({ notification }));

      services.notificationScheduler.subscribeToTaps(listener);

      expect(listener).toHaveBeenCalledWith('/schedules');
    });
  });

  it('returns a recent and precise position', async () => {
    expect(await services.locationProvider.getCurrentLocation()).toEqual(DEVICE_COORDINATES);
  });

  it('skips a widget update that changes nothing', async () => {
    const content = { title: 'Repeated', url: 'budgetclient://', rows: [] };
    await services.widgetHost.updateWidget('CategoryBalances', content);
    app.device.widgetsByName.clear();

    await services.widgetHost.updateWidget('CategoryBalances', { ...content });

    expect(app.device.widgetsByName.size).toBe(0);
  });

  it('reads the currency of the first locale', () => {
    host.replacements.set('ExpoLocalization.getLocales', () => [{ currencyCode: 'VND' }, { currencyCode: 'USD' }]);

    expect(services.deviceInfo.getCurrencyCode()).toBe('VND');
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'auto'],
  ])('passes the appearance %s to the system as %s', (appearance, expectedScheme) => {
    services.setNativeAppearance(appearance);

    expect(host.listCalls('Appearance.setColorScheme')).toEqual([[expectedScheme]]);
  });

  it.each(['selection', 'impact', 'success', 'error'])('plays the haptic feedback %s', (feedback) => {
    services.haptics.playFeedback(feedback);

    expect(host.listCallNames(/^ExpoHaptics/)).toHaveLength(1);
  });
});

describe('only on iOS', () => {
  setUpServices(IOS_26);

  it('stores a secret so that a locked phone can read it and a backup cannot', async () => {
    await services.secureStore.setSecret('token', 'secret');

    expect(host.listCalls('ExpoSecureStore.setValueWithKeyAsync')).toEqual([
      ['secret', 'token', { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }],
    ]);
  });

  it('blurs the app switcher fully', async () => {
    await services.appSwitcherProtection.setEnabled(true);

    expect(host.listCalls('ExpoScreenCapture.enableAppSwitcherProtection')).toEqual([[1]]);
  });

  it('rejects a directory that has moved to the trash', async () => {
    const directory = createPickedDirectory('.Trash/Budget');

    await expect(services.directoryAccess.resolveDirectory(directory)).rejects.toThrow('in the trash');
  });

  it.each([
    [{ accuracy: 2000, ageMs: 0 }, 'exceeds 200 m'],
    [{ accuracy: 30, ageMs: 600_000 }, 'has no position'],
  ])('rejects a position with %j', async ({ accuracy, ageMs }, expectedMessage) => {
    const timestamp = host.runtime.clock.currentTime - ageMs;
    setNativeResult('ExpoLocation.getCurrentPositionAsync', { coords: { ...DEVICE_COORDINATES, accuracy }, timestamp });

    await expect(services.locationProvider.getCurrentLocation()).rejects.toThrow(expectedMessage);
  });

  it.each([
    [{ type: 'success', url: CALLBACK_URL }, CALLBACK_URL],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
  ])('turns the sign-in result %j into %s', async (result, expectedUrl) => {
    setNativeResult('ExpoWebBrowser.openAuthSessionAsync', result);

    expect(await services.authBrowser.openAuthSession('https://localhost', RETURN_URL)).toBe(expectedUrl);
  });

  it('shares text as a message', async () => {
    await services.shareText('Report');

    const [[options]] = host.listCalls('ActionSheetManager.showShareActionSheetWithOptions');
    expect(options.message).toBe('Report');
  });
});

describe('only on Android', () => {
  setUpServices(ANDROID);

  it('clears the screen protection first, so that a recreated activity also gets it', async () => {
    await services.appSwitcherProtection.setEnabled(true);

    expect(host.listCallNames(/^ExpoScreenCapture/)).toEqual([
      'ExpoScreenCapture.allowScreenCapture',
      'ExpoScreenCapture.preventScreenCapture',
    ]);
  });

  it('names a picked directory after its document id', async () => {
    const uri = 'content://documents/tree/primary%3ABudget';
    setNativeResult('RNDocumentPicker.pickDirectory', { uri, bookmarkStatus: 'success', bookmark: 'AA==' });

    expect(await services.directoryAccess.pickDirectory()).toEqual({ name: 'Budget', uri, bookmark: 'AA==' });
  });

  it('deletes a copy whose write failed', async () => {
    const directory = createPickedDirectory();
    await services.fileSystem.writeFile('backup', Uint8Array.of(7));
    setNativeError('FileSystemFile.write', 'Disk full');

    await expect(services.directoryAccess.copyFile(directory, 'backup', 'backup.zip')).rejects.toThrow('Disk full');

    expect(readdirSync(directory.path)).toEqual([]);
  });

  it('bypasses Google Play services for the position', async () => {
    await services.locationProvider.getCurrentLocation();

    expect(host.listCalls('LocationModuleNext.setLocationProvider')).toEqual([[{ providerName: 'Android' }]]);
  });

  it('creates both notification channels before the permission prompt', async () => {
    await services.notificationScheduler.requestPermission(t);

    expect(host.listCallNames(/^ExpoNotification/)).toEqual([
      'ExpoNotificationChannelManager.setNotificationChannelAsync',
      'ExpoNotificationChannelManager.setNotificationChannelAsync',
      'ExpoNotificationPermissionsModule.requestPermissionsAsync',
    ]);
  });

  it.each([
    [5000, 'reminders'],
    [null, 'activity'],
  ])('posts a notification with the delivery time %s to the channel %s', async (deliveryTime, channelId) => {
    await services.notificationScheduler.scheduleNotification(t, { ...NOTIFICATION, deliveryTime });

    expect(app.device.notificationsById.get(NOTIFICATION.id).trigger).toMatchObject({ channelId });
  });

  it('ends a sign-in with the callback link', async () => {
    const signingIn = services.authBrowser.openAuthSession('https://localhost', RETURN_URL);

    await app.openLink(CALLBACK_URL);

    expect(await signingIn).toBe(CALLBACK_URL);
  });

  it('shares text as a message', async () => {
    await services.shareText('Report');

    const [[content]] = host.listCalls('ShareModule.share');
    expect(content.message).toBe('Report');
  });
});
