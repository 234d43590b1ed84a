import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileSystem } from '../../src/core/database/file-system';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (...segments: string[]): string => path.join(rootDirectory, ...segments);
  return {
    hasFile: async (filePath) => existsSync(resolvePath(filePath)),
    async listFiles(directory) {
      const directoryPath = resolvePath(directory);
      const entries = existsSync(directoryPath) ? await readdir(directoryPath, { withFileTypes: true }) : [];
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, byteCount: statSync(resolvePath(directory, name)).size }));
    },
    readFile: (filePath) => readFile(resolvePath(filePath)),
    async writeFile(filePath, bytes) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), bytes);
    },
    moveFile: (filePath, newPath) => rename(resolvePath(filePath), resolvePath(newPath)),
    deleteFile: (filePath) => rm(resolvePath(filePath)),
    deleteDirectory: (directory) => rm(resolvePath(directory), { recursive: true, force: true }),
    moveDirectory: (directory, newPath) => rename(resolvePath(directory), resolvePath(newPath)),
  };
}
