import { unzipSync } from 'fflate';
import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../src/core/database/file-system';

async function listFilePaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((key) => key.startsWith(`${directory}/`));
}

async function readFile(path: string): Promise<Uint8Array> {
  return (await get<Uint8Array>(path)) ?? new Uint8Array();
}

/** Each file is one IndexedDB value, keyed by its path. */
export const browserFileSystem: FileSystem = {
  hasFile: async (path) => (await keys<string>()).includes(path),
  writeFile: (path, bytes) => set(path, bytes),
  deleteFile: (path) => del(path),
  deleteDirectory: async (path) => delMany(await listFilePaths(path)),
  async moveDirectory(path, newPath) {
    for (const filePath of await listFilePaths(path)) {
      await set(newPath + filePath.slice(path.length), await readFile(filePath));
      await del(filePath);
    }
  },
  async getUnpackedByteCount(zipPath) {
    let byteCount = 0;
    // The filter sees each entry's header, and an entry that it rejects is not inflated.
    unzipSync(await readFile(zipPath), {
      filter({ originalSize }) {
        byteCount += originalSize;
        return false;
      },
    });
    return byteCount;
  },
  async extractZipEntry(zipPath, entryName, outputDirectory) {
    const bytes = unzipSync(await readFile(zipPath), { filter: ({ name }) => name === entryName })[entryName];
    if (bytes === undefined) {
      throw new Error(`${zipPath} has no entry named ${entryName}`);
    }
    await set(`${outputDirectory}/${entryName}`, bytes);
  },
};
