import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { assertPlainBytes, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const toDirectoryUri = (directory: string): string => `${pathToFileURL(directory).href}/`;

/** Deletes the entry at `entryPath` if `overwrite` is set, and otherwise throws if it exists. */
function prepareDestination(entryPath: string, overwrite = false): void {
  if (!overwrite && fs.existsSync(entryPath)) {
    throw new Error(`${entryPath} already exists`);
  }
  fs.rmSync(entryPath, { recursive: true, force: true });
}

/** Defines expo-file-system on real files. See its FileSystemPath, FileSystemFile and FileSystemDirectory.swift. */
export function installFileSystem(host: NativeHost): void {
  class FileSystemPath extends SharedObject {
    nativePath: string;

    constructor(uri: string) {
      super();
      this.nativePath = path.resolve(fileURLToPath(uri));
    }
    get stats(): fs.Stats | undefined {
      return fs.statSync(this.nativePath, { throwIfNoEntry: false });
    }
    validatePath(): void {}
    delete(): void {
      fs.rmSync(this.nativePath, { recursive: true });
    }
    async move(destination: FileSystemPath, options?: { overwrite?: boolean }): Promise<void> {
      const movesIntoDestination =
        destination instanceof FileSystemDirectory && (this instanceof FileSystemFile || destination.exists);
      const newPath = path.join(destination.nativePath, movesIntoDestination ? path.basename(this.nativePath) : '');
      prepareDestination(newPath, options?.overwrite);
      fs.renameSync(this.nativePath, newPath);
      this.nativePath = newPath;
    }
  }

  class FileSystemFile extends FileSystemPath {
    get uri(): string {
      return pathToFileURL(this.nativePath).href;
    }
    get exists(): boolean {
      return this.stats?.isFile() ?? false;
    }
    get size(): number | null {
      return this.stats?.size ?? null;
    }
    create({ intermediates, overwrite }: CreateOptions = {}): void {
      prepareDestination(this.nativePath, overwrite);
      if (intermediates) {
        fs.mkdirSync(path.dirname(this.nativePath), { recursive: true });
      }
      fs.writeFileSync(this.nativePath, '');
    }
    async write(bytes: Uint8Array): Promise<void> {
      assertPlainBytes(bytes);
      fs.writeFileSync(this.nativePath, bytes);
    }
    async bytes(): Promise<Uint8Array> {
      return fs.readFileSync(this.nativePath);
    }
  }

  class FileSystemDirectory extends FileSystemPath {
    get uri(): string {
      return toDirectoryUri(this.nativePath);
    }
    get exists(): boolean {
      return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates, overwrite, idempotent }: CreateOptions = {}): void {
      if (!this.exists) {
        fs.mkdirSync(this.nativePath, { recursive: Boolean(intermediates) });
      } else if (!idempotent && !overwrite) {
        throw new Error(`${this.nativePath} already exists`);
      }
    }
    createFile(name: string): FileSystemFile {
      const file = new FileSystemFile(this.uri + encodeURIComponent(name));
      file.create();
      return file;
    }
    listAsRecords(): { uri: string; isDirectory: boolean }[] {
      return fs.readdirSync(this.nativePath, { withFileTypes: true }).map((entry) => ({
        uri: this.uri + encodeURIComponent(entry.name),
        isDirectory: entry.isDirectory(),
      }));
    }
  }

  host.createClass(FileSystemPath);
  host.defineExpoModule('FileSystem', {
    FileSystemFile: host.createClass(FileSystemFile),
    FileSystemDirectory: host.createClass(FileSystemDirectory),
    documentDirectory: toDirectoryUri(host.device.documentDirectory),
    cacheDirectory: toDirectoryUri(host.device.cacheDirectory),
  });
}
