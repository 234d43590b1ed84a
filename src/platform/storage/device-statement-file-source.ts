import { File } from 'expo-file-system';
import { getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { StatementFileSource } from '../../core/imports/sources/statement/statement-file-source';
import { deviceFileSystem } from './device-file-system';
import { pickAnyFile } from './device-pickers';

/** iOS copies a file that another app opens in this one to this subdirectory of Documents. */
const IOS_INBOX_DIRECTORY = 'Inbox';

export const deviceStatementFileSource: StatementFileSource = {
  pickFileUri: () => pickAnyFile(),
  getSharedFileUri: () =>
    Platform.OS === 'android'
      ? (getSharedPayloads().find(({ mimeType }) => mimeType !== 'text/plain')?.value ?? null)
      : null,
  getByteCount: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  deleteCopies: () => deviceFileSystem.deleteDirectory(IOS_INBOX_DIRECTORY),
};
