import { createNodeZipArchiver } from '../../../../../dev/node/create-node-zip-archiver';
import type { NativeHost } from '../../native-host';

/** Defines react-native-zip-archive. See its specs/NativeZipArchive.ts. */
export function installZipArchive(host: NativeHost): void {
  const archiver = createNodeZipArchiver('/');
  host.defineTurboModule('RNZipArchive', {
    zipFiles: (filePaths: string[], zipPath: string) => archiver.createZip(filePaths, zipPath),
    zipFilesWithPassword: (filePaths: string[], zipPath: string, password: string) =>
      archiver.createZip(filePaths, zipPath, password),
    async listContents(zipPath: string) {
      const entries = await archiver.listEntries(zipPath);
      return entries.map(({ name, byteCount, isEncrypted }) => ({ path: name, size: byteCount, isEncrypted }));
    },
    unzip: (zipPath: string, outputDirectory: string, _charset: string, entryNames: string[]) =>
      archiver.extractFiles(zipPath, entryNames, outputDirectory),
    unzipWithPassword: (zipPath: string, outputDirectory: string, password: string, entryNames: string[]) =>
      archiver.extractFiles(zipPath, entryNames, outputDirectory, password),
  });
}
