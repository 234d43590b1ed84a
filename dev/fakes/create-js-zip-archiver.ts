import type * as ZipJs from '@zip.js/zip.js';
import { zipSync } from 'fflate';
import type { ZipArchiver } from '../../src/core/storage/budget-file/zip-archiver';
import type { FileSystem } from '../../src/core/storage/budget-file/file-system';

const OPTIONS = { useWebWorkers: false };

/** zip.js has AES, which fflate lacks. It takes 100 ms to load, and an automatic backup does not need it. */
function loadZipJs(): typeof ZipJs {
  return require('@zip.js/zip.js/index-native.cjs');
}

async function createProtectedZip(files: Record<string, Uint8Array>, password: string): Promise<Uint8Array> {
  const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = loadZipJs();
  // Strength 3 is AES-256.
  const writer = new ZipWriter(new Uint8ArrayWriter(), { ...OPTIONS, password, encryptionStrength: 3 });
  for (const [name, bytes] of Object.entries(files)) {
    await writer.add(name, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

/** Stands in for the phone's native zip library. */
export function createJsZipArchiver(fileSystem: FileSystem): ZipArchiver {
  // Both libraries expect `slice` to copy, which Node's Buffer does not.
  const readBytes = async (path: string): Promise<Uint8Array> => new Uint8Array(await fileSystem.readFile(path));

  async function readEntries(zipPath: string): Promise<ZipJs.Entry[]> {
    const { Uint8ArrayReader, ZipReader } = loadZipJs();
    return new ZipReader(new Uint8ArrayReader(await readBytes(zipPath)), OPTIONS).getEntries();
  }

  return {
    async createZip(filePaths, zipPath, password) {
      const files: Record<string, Uint8Array> = {};
      for (const path of filePaths) {
        files[path.slice(path.lastIndexOf('/') + 1)] = await readBytes(path);
      }
      const zipBytes = password === undefined ? zipSync(files) : await createProtectedZip(files, password);
      await fileSystem.writeFile(zipPath, zipBytes);
    },
    async listEntries(zipPath) {
      return (await readEntries(zipPath)).map((entry) => ({
        name: entry.filename,
        byteCount: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },
    async extractFiles(zipPath, entryNames, outputDirectory, password) {
      const { Uint8ArrayWriter } = loadZipJs();
      for (const entry of await readEntries(zipPath)) {
        if (!entry.directory && entryNames.includes(entry.filename)) {
          const bytes = await entry.getData(new Uint8ArrayWriter(), { password, checkSignature: true });
          await fileSystem.writeFile(`${outputDirectory}/${entry.filename}`, bytes);
        }
      }
    },
  };
}
