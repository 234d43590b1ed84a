import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../src/core/storage/budget-file/file-system';

async function listFilePaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((key) => key.startsWith(`${directory}/`));
}

async function readFile(path: string): Promise<Uint8Array> {
  return (await get<Uint8Array>(path)) ?? new Uint8Array();
}

/** Each file is one IndexedDB value, keyed by its path. */
export const browserFileSystem: FileSystem = {
  hasFile: async (path) => (await keys<string>()).includes(path),
  async listFiles(directory) {
    const names = (await listFilePaths(directory)).map((path) => path.slice(directory.length + 1));
    return Promise.all(
      names
        .filter((name) => !name.includes('/'))
        .map(async (name) => ({ name, byteCount: (await readFile(`${directory}/${name}`)).length })),
    );
  },
  async listDirectories(directory) {
    const paths = (await listFilePaths(directory)).map((path) => path.slice(directory.length + 1));
    return [...new Set(paths.filter((path) => path.includes('/')).map((path) => path.slice(0, path.indexOf('/'))))];
  },
  readFile,
  writeFile: (path, bytes) => set(path, bytes),
  async moveFile(path, newPath) {
    await set(newPath, await readFile(path));
    await del(path);
  },
  deleteFile: (path) => del(path),
  deleteDirectory: async (path) => delMany(await listFilePaths(path)),
};
