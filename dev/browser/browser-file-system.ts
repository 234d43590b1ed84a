import { unzipSync } from 'fflate';
import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../src/core/database/file-system';

/** Each file is one IndexedDB value, keyed by its path. */
export const browserFileSystem: FileSystem = {
  writeFile: (path, bytes) => set(path, bytes),
  deleteFile: (path) => del(path),
  async deleteDirectory(path) {
    await delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`)));
  },
  async extractZipEntry(zipPath, entryName, outputDirectory) {
    const bytes = unzipSync((await get<Uint8Array>(zipPath)) ?? new Uint8Array())[entryName];
    if (bytes === undefined) {
      throw new Error(`${zipPath} has no entry named ${entryName}`);
    }
    await set(`${outputDirectory}/${entryName}`, bytes);
  },
};
