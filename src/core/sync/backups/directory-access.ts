import { type } from 'arktype';

export const backupDirectorySchema = type({ name: 'string', uri: 'string', bookmark: 'string' });

/** A directory outside the app that the user picked. After a restart, Android opens its `uri` and iOS its `bookmark`. */
export type BackupDirectory = typeof backupDirectorySchema.infer;

export interface DirectoryAccess {
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<BackupDirectory | null>;
  /** Returns `directory`, or its replacement when it has moved. */
  resolveDirectory(directory: BackupDirectory): Promise<BackupDirectory>;
  /** Copies the `FileSystem` file `path`, and returns the reference that `deleteFile` takes. */
  copyFile(directory: BackupDirectory, path: string, fileName: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile(directory: BackupDirectory, fileReference: string): Promise<void>;
  /** Releases the persistent permission for `directory`. */
  releaseDirectory(directory: BackupDirectory): Promise<void>;
}
