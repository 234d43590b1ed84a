import type { FileEntry } from './file-system';

export interface ZipEntry extends FileEntry {
  isEncrypted: boolean;
}

/** Paths are those of the `FileSystem`. */
export interface ZipArchiver {
  /** Stores each file under its base name. A `password` encrypts the entries with AES-256. */
  createZip(filePaths: string[], zipPath: string, password?: string): Promise<void>;
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Writes each entry to `<outputDirectory>/<entryName>`. Rejects when `password` is wrong. */
  extractEntries(zipPath: string, entryNames: string[], outputDirectory: string, password?: string): Promise<void>;
}
