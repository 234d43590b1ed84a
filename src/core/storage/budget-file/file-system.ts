import { toAppError } from '../../foundation/errors/app-error';

export interface FileMetadata {
  name: string;
  byteCount: number;
}

/** The app's private storage. Every path is relative to its root and uses "/". */
export interface FileSystem {
  hasFile(path: string): Promise<boolean>;
  /** Returns the files directly in `directory`, or [] when it does not exist. */
  listFiles(directory: string): Promise<FileMetadata[]>;
  /** Returns the names of the directories directly in `directory`, or [] when it does not exist. */
  listDirectories(directory: string): Promise<string[]>;
  readFile(path: string): Promise<Uint8Array>;
  /** Writes `bytes` to `path`, and creates missing parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves `path` to `newPath`, which must not exist, and creates missing parent directories. */
  moveFile(path: string, newPath: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory `path` with its content, if it exists. */
  deleteDirectory(path: string): Promise<void>;
}

/** Rethrows `error` when the device's storage caused it, so that the caller does not report it as a corrupt file. */
export function rethrowStorageError(error: unknown): void {
  const appError = toAppError(error);
  if (appError.code === 'diskFull' || appError.code === 'storageFailed') {
    throw appError;
  }
}
