const Platform = {};
const Directory = jest.fn();
const requireOptionalNativeModule = jest.fn();
const pickDirectory = jest.fn();
const zipWithPassword = jest.fn();
const authenticateAsync = jest.fn();
const getEnrolledLevelAsync = jest.fn();
const enableAppSwitcherProtectionAsync = jest.fn();
const allowScreenCaptureAsync = jest.fn();
const preventScreenCaptureAsync = jest.fn();

jest.doMock('react-native', () => ({ Platform }));
jest.doMock('expo', () => ({ requireOptionalNativeModule }));
jest.doMock('expo-sharing', () => ({}));
jest.doMock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync,
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
}));
jest.doMock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///My%20Documents/' }, join: ({ uri }, path) => uri + path },
  Directory,
  File: jest.fn(() => ({ bytes: async () => new Uint8Array(1) })),
}));
jest.doMock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync,
  getEnrolledLevelAsync,
}));
jest.doMock('react-native-zip-archive', () => ({ ...jest.requireActual('react-native-zip-archive'), zipWithPassword }));
jest.doMock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pickDirectory,
}));
const { createDeviceBackupServices } = require('./create-device-backup-services');

const DIRECTORY = { name: 'Budget', uri: 'content://documents/tree/primary%3ABudget', bookmark: 'AA==' };

function createServices(platform, nativeFunctions = {}) {
  Object.assign(Platform, { OS: platform });
  const nativeModule = { excludeFromBackup: async () => undefined, ...nativeFunctions };
  requireOptionalNativeModule.mockReturnValue(platform === 'ios' ? nativeModule : null);
  return createDeviceBackupServices();
}

describe('createDeviceBackupServices', () => {
  it('excludes the documents directory from iCloud backups', () => {
    const excludeFromBackup = jest.fn(async () => undefined);

    createServices('ios', { excludeFromBackup });

    expect(excludeFromBackup).toHaveBeenCalledWith('file:///My%20Documents/');
  });

  it('requests AES-256, since the library defaults to ZipCrypto', async () => {
    await createServices('ios').zipArchiver.createZip(['a'], 'b.zip', 'secret');

    expect(zipWithPassword).toHaveBeenCalledWith(['/My Documents/a'], '/My Documents/b.zip', 'secret', 'AES-256');
  });

  it.each([
    ['ios', enableAppSwitcherProtectionAsync],
    ['android', preventScreenCaptureAsync],
  ])('protects the app switcher on %s', async (platform, expectedFunction) => {
    await createServices(platform).appSwitcherProtection.setEnabled(true);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });

  it('clears the protection on Android first, so that a recreated activity also gets it', async () => {
    const calls = [];
    allowScreenCaptureAsync.mockImplementationOnce(() => calls.push('allow'));
    preventScreenCaptureAsync.mockImplementationOnce(() => calls.push('prevent'));

    await createServices('android').appSwitcherProtection.setEnabled(true);

    expect(calls).toEqual(['allow', 'prevent']);
  });

  it.each([
    ['passcode_not_set', 0, 'unavailable'],
    ['not_enrolled', 0, 'unavailable'],
    ['not_enrolled', 1, 'refused'],
    ['lockout', 0, 'refused'],
  ])('maps the authentication error %s at security level %i to %s', async (error, level, expectedResult) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await createServices('ios').deviceAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
  });
});

describe('directoryAccess', () => {
  it('names a picked Android directory after its document id', async () => {
    pickDirectory.mockResolvedValue({ uri: DIRECTORY.uri, bookmarkStatus: 'success', bookmark: 'AA==' });

    expect(await createServices('android').directoryAccess.pickDirectory()).toEqual(DIRECTORY);
  });

  it('returns null when the picker is cancelled', async () => {
    pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createServices('ios').directoryAccess.pickDirectory()).toBeNull();
  });

  it('rejects a directory without persistent access', async () => {
    pickDirectory.mockResolvedValue({ uri: DIRECTORY.uri, bookmarkStatus: 'error', bookmarkError: 'denied' });

    await expect(createServices('android').directoryAccess.pickDirectory()).rejects.toThrow('denied');
  });

  it('deletes an Android file whose write failed', async () => {
    const file = { write: () => Promise.reject(new Error('Disk full')), delete: jest.fn() };
    Directory.mockImplementation(() => ({ createFile: () => file }));

    const copying = createServices('android').directoryAccess.copyFile(DIRECTORY, 'a.zip', 'a.zip');

    await expect(copying).rejects.toThrow('Disk full');
    expect(file.delete).toHaveBeenCalled();
  });

  it('rejects an iOS directory that has moved to the trash', async () => {
    const resolveBookmark = async (bookmark) => ({ uri: 'file:///CloudDocs/.Trash/Budget/', bookmark });

    const { directoryAccess } = createServices('ios', { resolveBookmark });

    await expect(directoryAccess.resolveDirectory(DIRECTORY)).rejects.toThrow('trash');
  });
});
