import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createInflateRaw } from 'node:zlib';
import { openPromise as openZip, type Entry } from 'yauzl';
import type { FileSystem } from '../../src/core/database/file-system';

/** A phone unzips in native code. With yauzl's 16 kB streams, most of the time here would go to JavaScript callbacks. */
const STREAM_CHUNK_BYTE_COUNT = 1_048_576;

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
    async getUnpackedByteCount(zipPath) {
      const entries = await listZipEntries(resolvePath(zipPath));
      return entries.reduce((sum, { entry }) => sum + entry.uncompressedSize, 0);
    },
    extractZipEntry: (zipPath, entryName, outputDirectory) =>
      extractZipEntry(resolvePath(zipPath), entryName, resolvePath(outputDirectory, entryName)),
  };
}

async function listZipEntries(zipPath: string): Promise<{ entry: Entry; fileDataStart: number }[]> {
  const zip = await openZip(zipPath, { autoClose: false });
  try {
    const entries = [];
    for await (const entry of zip.eachEntry()) {
      entries.push({ entry, ...(await zip.readLocalFileHeaderPromise(entry, { minimal: true })) });
    }
    return entries;
  } finally {
    zip.close();
  }
}

async function extractZipEntry(zipPath: string, entryName: string, outputPath: string): Promise<void> {
  const match = (await listZipEntries(zipPath)).find(({ entry }) => entry.fileName === entryName);
  if (match === undefined) {
    throw new Error(`${zipPath} has no entry named ${entryName}`);
  }
  const { entry, fileDataStart: start } = match;
  const output = createWriteStream(outputPath);
  await pipeline(
    createReadStream(zipPath, { start, end: start + entry.compressedSize - 1, highWaterMark: STREAM_CHUNK_BYTE_COUNT }),
    entry.compressionMethod === 0 ? new PassThrough() : createInflateRaw({ chunkSize: STREAM_CHUNK_BYTE_COUNT }),
    output,
  );
  if (output.bytesWritten !== entry.uncompressedSize) {
    throw new Error(`${entryName} has ${output.bytesWritten} bytes, expected ${entry.uncompressedSize}`);
  }
}
