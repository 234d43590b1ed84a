import { copyFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { DirectoryAccess } from '../../src/core/sync/backups/directory-access';
import type { FileExchange } from '../../src/core/sync/backups/file-exchange';
import type { FileSystem } from '../../src/core/storage/budget-file/file-system';

/** `pickedPath` is what the user picks in the system's picker. While it is null, they cancel. */
interface Picker {
  pickedPath: string | null;
}

export function createDirectoryAccess(rootDirectory: string): DirectoryAccess & Picker {
  return {
    pickedPath: null,
    async pickDirectory() {
      const uri = this.pickedPath;
      return uri === null ? null : { name: path.basename(uri), uri, bookmark: '' };
    },
    resolveDirectory: async (directory) => directory,
    async copyFile({ uri }, filePath, fileName) {
      await copyFile(path.join(rootDirectory, filePath), path.join(uri, fileName));
      return fileName;
    },
    deleteFile: ({ uri }, fileName) => rm(path.join(uri, fileName), { force: true }),
    releaseDirectory: async () => undefined,
  };
}

export function createFileExchange(fileSystem: FileSystem): FileExchange & Picker & { sharedPaths: string[] } {
  return {
    pickedPath: null,
    sharedPaths: [],
    async shareFile(filePath) {
      this.sharedPaths.push(filePath);
    },
    async pickZip(outputPath) {
      if (this.pickedPath === null) {
        return false;
      }
      await fileSystem.writeFile(outputPath, await readFile(this.pickedPath));
      return true;
    },
  };
}
