import { toAppError } from '../../foundation/errors/app-error';

export interface FileEntry {
  name: string;
  byteCount: number;
}

/** The app's private storage. Every path is relative to its root and uses "/". */
export interface FileSystem {
  hasFile(path: string): Promise<boolean>;
  /** The files directly in `directory`. Empty when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** The names of the directories directly in `directory`. Empty when it does not exist. */
  listDirectories(directory: string): Promise<string[]>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** `newPath` must not exist. Creates missing parent directories. */
  moveFile(path: string, newPath: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

/** Rethrows `error` when the phone's storage caused it, so that the caller does not blame the file's content. */
export function rethrowStorageError(error: unknown): void {
  const appError = toAppError(error);
  if (appError.code === 'diskFull' || appError.code === 'storageFailed') {
    throw appError;
  }
}
