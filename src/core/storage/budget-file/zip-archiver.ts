import type { FileEntry } from './file-system';

export interface ZipEntry extends FileEntry {
  isEncrypted: boolean;
}

/** Paths are those of the `FileSystem`. */
export interface ZipArchiver {
  /** Stores each file under its base name. A `password` encrypts the files with AES-256. */
  createZip(filePaths: string[], zipPath: string, password?: string): Promise<void>;
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Writes each of `fileNames` to `outputDirectory`. Rejects when `password` is wrong. */
  extractEntries(zipPath: string, fileNames: string[], outputDirectory: string, password?: string): Promise<void>;
}
