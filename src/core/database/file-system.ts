/** The app's private storage. Every path is relative to its root and uses "/". */
export interface FileSystem {
  /** Creates missing parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Writes the entry to `<outputDirectory>/<entryName>`. Rejects when the archive is damaged or lacks the entry. */
  extractZipEntry(zipPath: string, entryName: string, outputDirectory: string): Promise<void>;
}
