import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createInflateRaw } from 'node:zlib';
import { openPromise as openZip, type Entry } from 'yauzl';
import type { ZipArchiver } from '../../src/core/storage/budget-file/zip-archiver';
import { createJsZipArchiver } from '../fakes/create-js-zip-archiver';
import { createNodeFileSystem } from './create-node-file-system';

/** A phone unzips in native code. With yauzl's 16 kB streams, most of the time here would go to JavaScript callbacks. */
const STREAM_CHUNK_BYTE_COUNT = 1_048_576;

/** Reads a zip without a password as a stream, as a phone does. */
export function createNodeZipArchiver(rootDirectory: string): ZipArchiver {
  const resolvePath = (...segments: string[]): string => path.join(rootDirectory, ...segments);
  const jsArchiver = createJsZipArchiver(createNodeFileSystem(rootDirectory));
  return {
    createZip: jsArchiver.createZip,
    async listEntries(zipPath) {
      return (await listZipEntries(resolvePath(zipPath))).map(({ entry }) => ({
        name: entry.fileName,
        byteCount: entry.uncompressedSize,
        isEncrypted: entry.isEncrypted(),
      }));
    },
    async extractFiles(zipPath, entryNames, outputDirectory, password) {
      if (password !== undefined) {
        return jsArchiver.extractFiles(zipPath, entryNames, outputDirectory, password);
      }
      for (const entryName of entryNames) {
        await extractZipEntry(resolvePath(zipPath), entryName, resolvePath(outputDirectory, entryName));
      }
    },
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
  await mkdir(path.dirname(outputPath), { recursive: true });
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
