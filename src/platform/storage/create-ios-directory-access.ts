import { releaseSecureAccess } from '@react-native-documents/picker';
import { Paths } from 'expo-file-system';
import type { DirectoryAccess } from '../../core/sync/backups/directory-access';
import { getDirectoryName, pickBackupDirectory } from './device-pickers';

/** Implemented in modules/backup-storage. A bookmark is base64 text. */
export interface BackupStorageModule {
  excludeFromBackup(uri: string): Promise<void>;
  /** Returns the directory's current URI, and a new bookmark when the given one is stale. */
  resolveBookmark(bookmark: string): Promise<{ uri: string; bookmark: string }>;
  copyFile(bookmark: string, sourceUri: string, fileName: string): Promise<void>;
  deleteFile(bookmark: string, fileName: string): Promise<void>;
}

/** A file's reference is its name. `nativeModule` is null in a build that leaves the module out. */
export function createIosDirectoryAccess(nativeModule: BackupStorageModule | null): DirectoryAccess {
  function getNativeModule(): BackupStorageModule {
    if (nativeModule === null) {
      throw new Error('The BackupStorage module is not included in this build');
    }
    return nativeModule;
  }

  return {
    pickDirectory: pickBackupDirectory,
    async resolveDirectory(directory) {
      const { uri, bookmark } = await getNativeModule().resolveBookmark(directory.bookmark);
      // A bookmark follows its directory into Recently Deleted, which the system empties.
      if (uri.includes('/.Trash/')) {
        throw new Error(`Directory ${directory.name} is in the trash`);
      }
      return { name: getDirectoryName(uri), uri, bookmark };
    },
    async copyFile({ bookmark }, path, fileName) {
      await getNativeModule().copyFile(bookmark, Paths.join(Paths.document, path), fileName);
      return fileName;
    },
    deleteFile: async ({ bookmark }, fileName) => getNativeModule().deleteFile(bookmark, fileName),
    async releaseDirectory({ uri }) {
      await releaseSecureAccess([uri]);
    },
  };
}
