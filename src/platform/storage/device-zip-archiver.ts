import {
  EncryptionMethods,
  listContents,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import type { ZipArchiver } from '../../core/storage/budget-file/zip-archiver';
import { toNativePath } from './device-file-system';

export const deviceZipArchiver: ZipArchiver = {
  async createZip(filePaths, zipPath, password) {
    const sources = filePaths.map(toNativePath);
    const target = toNativePath(zipPath);
    await (password === undefined
      ? zip(sources, target)
      : zipWithPassword(sources, target, password, EncryptionMethods.AES_256));
  },
  async listEntries(zipPath) {
    const entries = await listContents(toNativePath(zipPath));
    return entries.map(({ path, size, isEncrypted }) => ({ name: path, byteCount: size, isEncrypted }));
  },
  async extractFiles(zipPath, entries, outputDirectory, password) {
    const source = toNativePath(zipPath);
    const target = toNativePath(outputDirectory);
    await (password === undefined
      ? unzip(source, target, { entries })
      : unzipWithPassword(source, target, password, { entries }));
  },
};
