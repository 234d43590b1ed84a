import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openPromise as openZip } from 'yauzl';
import type { FileSystem } from '../../src/core/database/file-system';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (...segments: string[]): string => path.join(rootDirectory, ...segments);
  return {
    async writeFile(filePath, bytes) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), bytes);
    },
    deleteFile: (filePath) => rm(resolvePath(filePath)),
    deleteDirectory: (directory) => rm(resolvePath(directory), { recursive: true, force: true }),
    async extractZipEntry(zipPath, entryName, outputDirectory) {
      const zip = await openZip(resolvePath(zipPath), { autoClose: false });
      try {
        for await (const entry of zip.eachEntry()) {
          if (entry.fileName === entryName) {
            return await pipeline(
              await zip.openReadStreamPromise(entry),
              createWriteStream(resolvePath(outputDirectory, entryName)),
            );
          }
        }
        throw new Error(`${zipPath} has no entry named ${entryName}`);
      } finally {
        zip.close();
      }
    },
  };
}
