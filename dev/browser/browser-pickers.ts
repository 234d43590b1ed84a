import { del, get, set } from 'idb-keyval';
import type { BackupDirectory, DirectoryAccess } from '../../src/core/sync/backups/directory-access';
import type { FileExchange } from '../../src/core/sync/backups/file-exchange';
import { browserFileSystem } from './browser-file-system';

/** Part of the File System Access API, which only Chromium has. */
declare function showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;

async function readBlob(path: string, mimeType: string): Promise<Blob> {
  return new Blob([new Uint8Array(await browserFileSystem.readFile(path))], { type: mimeType });
}

export async function pickFile(accept = ''): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  return input.files?.[0];
}

async function loadDirectoryHandle({ uri }: BackupDirectory): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(uri);
  if (handle === undefined) {
    throw new Error(`No directory handle is stored for ${uri}`);
  }
  return handle;
}

/** A directory's `uri` is the IndexedDB key of its handle. */
export const browserDirectoryAccess: DirectoryAccess = {
  async pickDirectory() {
    const handle = await showDirectoryPicker({ mode: 'readwrite' }).catch(() => null);
    if (handle === null) {
      return null;
    }
    const uri = `directory:${crypto.randomUUID()}`;
    await set(uri, handle);
    return { name: handle.name, uri, bookmark: '' };
  },
  resolveDirectory: async (directory) => directory,
  async copyFile(directory, path, fileName) {
    const file = await (await loadDirectoryHandle(directory)).getFileHandle(fileName, { create: true });
    await (await readBlob(path, 'application/zip')).stream().pipeTo(await file.createWritable());
    return fileName;
  },
  async deleteFile(directory, fileName) {
    // removeEntry rejects when the file does not exist.
    await (await loadDirectoryHandle(directory)).removeEntry(fileName).catch(() => undefined);
  },
  releaseDirectory: ({ uri }) => del(uri),
};

/** Sharing downloads the file. */
export const browserFileExchange: FileExchange = {
  async shareFile(path, mimeType) {
    const href = URL.createObjectURL(await readBlob(path, mimeType));
    Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
    URL.revokeObjectURL(href);
  },
  async pickZip(outputPath) {
    const file = await pickFile('.zip');
    if (file === undefined) {
      return false;
    }
    await browserFileSystem.writeFile(outputPath, new Uint8Array(await file.arrayBuffer()));
    return true;
  },
};
