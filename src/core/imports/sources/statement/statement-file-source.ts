import { MAX_BYTE_COUNT, StatementError } from './statement-error';

/** Files outside the app's storage, which the user picks or another app shares. */
export interface StatementFileSource {
  /** Shows the system's file picker. Resolves with null when the user cancels. */
  pickFileUri(): Promise<string | null>;
  /** Returns the file that another app has sent through Android's share sheet. */
  getSharedFileUri(): string | null;
  getByteCount(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes the copies of shared files that the system has put into the app's storage. */
  deleteCopies(): Promise<void>;
}

/** Reads the file at `uri`, unless it is too large to load. A shared file can be read only once. */
export async function readStatementBytes(source: StatementFileSource, uri: string): Promise<Uint8Array> {
  const rejectAsUnavailable = (cause: unknown): never => {
    throw new StatementError('unavailable', { cause });
  };
  try {
    if ((await source.getByteCount(uri).catch(rejectAsUnavailable)) > MAX_BYTE_COUNT) {
      throw new StatementError('tooLarge');
    }
    return await source.readBytes(uri).catch(rejectAsUnavailable);
  } finally {
    await source.deleteCopies();
  }
}
