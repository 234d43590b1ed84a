/** Passes files to and from other apps. Paths are those of the `FileSystem`. */
export interface FileExchange {
  /** Opens the share sheet. On Android the receiving app may read the file after the promise has resolved. */
  shareFile(path: string, mimeType: 'application/zip' | 'text/csv'): Promise<void>;
  /** Copies the file that the user picks to `outputPath`. Returns false when the user cancels. */
  pickZip(outputPath: string): Promise<boolean>;
}
