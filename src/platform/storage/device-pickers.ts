import { errorCodes, isErrorWithCode, keepLocalCopy, pick, pickDirectory, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { BackupDirectory } from '../../core/sync/backups/directory-access';

/** Android's document providers disagree about the type of a zip. */
const ANDROID_ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** An Android tree URI ends in a document id such as `primary:Documents/Budget`. */
export function getDirectoryName(uri: string): string {
  return decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? uri;
}

/** iOS only. Returns the URI of the temporary copy that the system makes of the picked file. */
export async function pickPkcs12File(): Promise<string | null> {
  const files = await pick({ mode: 'import', type: 'com.rsa.pkcs-12' }).catch(ignoreCancellation);
  return files?.[0].uri ?? null;
}

/** Returns the URI of a temporary copy on iOS, and a content URI on Android. Neither system has a type for OFX or QIF. */
export async function pickAnyFile(): Promise<string | null> {
  const files = await pick({ mode: 'import', type: types.allFiles }).catch(ignoreCancellation);
  return files?.[0].uri ?? null;
}

export async function pickBackupDirectory(): Promise<BackupDirectory | null> {
  const result = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreCancellation);
  if (result?.bookmarkStatus === 'error') {
    throw new Error(`Long-term access to the directory was refused: ${result.bookmarkError}`);
  }
  return result && { name: getDirectoryName(result.uri), uri: result.uri, bookmark: result.bookmark };
}

/** Returns the URI of a copy of the picked file in the cache directory. */
export async function pickZipFile(): Promise<string | null> {
  const files = await pick({ type: Platform.OS === 'ios' ? types.zip : ANDROID_ZIP_TYPES }).catch(ignoreCancellation);
  if (files === null) {
    return null;
  }
  const [{ uri }] = files;
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked.zip' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return copy.localUri;
}
