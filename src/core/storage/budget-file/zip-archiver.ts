import type { FileMetadata } from './file-system';

export interface ZippedFile extends FileMetadata {
  isEncrypted: boolean;
}

/** Paths are those of the `FileSystem`. */
export interface ZipArchiver {
  /** Stores each file under its base name. A `password` encrypts the files with AES-256. */
  createZip(filePaths: string[], zipPath: string, password?: string): Promise<void>;
  listEntries(zipPath: string): Promise<ZippedFile[]>;
  /** Writes each of `fileNames` to `outputDirectory`. Rejects when `password` is wrong. */
  extractFiles(zipPath: string, fileNames: string[], outputDirectory: string, password?: string): Promise<void>;
}
