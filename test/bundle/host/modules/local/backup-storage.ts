import { copyFile, rm } from 'node:fs/promises';
import { URL } from 'node:url';
import { createAsyncNoOps, type NativeHost } from '../../native-host';

/** Here a bookmark is the base64 form of its directory's URI. */
const getFileUrl = (bookmark: string, fileName: string): URL => new URL(encodeURIComponent(fileName), atob(bookmark));

export function installBackupStorage(host: NativeHost): void {
  const members = {
    resolveBookmark: async (bookmark: string) => ({ uri: atob(bookmark), bookmark }),
    copyFile: (bookmark: string, sourceUri: string, fileName: string) =>
      copyFile(new URL(sourceUri), getFileUrl(bookmark, fileName)),
    deleteFile: (bookmark: string, fileName: string) => rm(getFileUrl(bookmark, fileName), { force: true }),
    ...createAsyncNoOps('excludeFromBackup'),
  };
  host.defineExpoModule('BackupStorage', members, 'ios');
}
