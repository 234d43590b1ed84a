import { releaseLongTermAccess } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';
import type { DirectoryAccess } from '../../core/sync/backups/directory-access';
import { deviceFileSystem } from './device-file-system';
import { pickBackupDirectory } from './device-pickers';

/** Uses the Storage Access Framework. A file's reference is its URI, which cannot be built from its name. */
export const androidDirectoryAccess: DirectoryAccess = {
  pickDirectory: pickBackupDirectory,
  resolveDirectory: async (directory) => directory,
  async copyFile(directory, path, fileName) {
    const bytes = await deviceFileSystem.readFile(path);
    const file = new Directory(directory.uri).createFile(fileName, 'application/zip');
    try {
      await file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    return file.uri;
  },
  async deleteFile(_directory, fileUri) {
    const file = new File(fileUri);
    if (file.exists) {
      file.delete();
    }
  },
  async releaseDirectory({ uri }) {
    await releaseLongTermAccess([uri]);
  },
};
