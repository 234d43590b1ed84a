import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createAsyncNoOps, type NativeHost } from '../../native-host';

async function cancelPicker(): Promise<never> {
  throw Object.assign(new Error('The user cancelled the picker'), { code: 'OPERATION_CANCELED' });
}

/** Defines @react-native-documents/picker. The user cancels, unless a test replaces `pick` or `pickDirectory`. */
export function installDocumentPicker(host: NativeHost): void {
  function copyToCache({ uri, fileName }: { uri: string; fileName: string }): object {
    const copyPath = path.join(host.device.cacheDirectory, fileName);
    copyFileSync(fileURLToPath(uri), copyPath);
    return { status: 'success', sourceUri: uri, localUri: pathToFileURL(copyPath).href };
  }

  host.defineTurboModule('RNDocumentPicker', {
    pick: cancelPicker,
    pickDirectory: cancelPicker,
    keepLocalCopy: async ({ files }: { files: { uri: string; fileName: string }[] }) => files.map(copyToCache),
    ...createAsyncNoOps('releaseSecureAccess', 'releaseLongTermAccess'),
  });
}
