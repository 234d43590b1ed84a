import { existsSync, statSync, type Dirent } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileSystem } from '../../src/core/storage/budget-file/file-system';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (...segments: string[]): string => path.join(rootDirectory, ...segments);
  const listEntries = async (directory: string): Promise<Dirent[]> =>
    existsSync(resolvePath(directory)) ? readdir(resolvePath(directory), { withFileTypes: true }) : [];
  return {
    hasFile: async (filePath) => existsSync(resolvePath(filePath)),
    async listFiles(directory) {
      return (await listEntries(directory))
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, byteCount: statSync(resolvePath(directory, name)).size }));
    },
    async listDirectories(directory) {
      return (await listEntries(directory)).filter((entry) => entry.isDirectory()).map(({ name }) => name);
    },
    readFile: (filePath) => readFile(resolvePath(filePath)),
    async writeFile(filePath, bytes) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), bytes);
    },
    async moveFile(filePath, newPath) {
      await mkdir(path.dirname(resolvePath(newPath)), { recursive: true });
      await rename(resolvePath(filePath), resolvePath(newPath));
    },
    deleteFile: (filePath) => rm(resolvePath(filePath)),
    deleteDirectory: (directory) => rm(resolvePath(directory), { recursive: true, force: true }),
  };
}
