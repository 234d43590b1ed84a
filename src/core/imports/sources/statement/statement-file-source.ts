import { MAX_BYTE_COUNT, StatementError } from './statement-error';

/** Files outside the app's storage, which the user picks or another app shares. */
export interface StatementFileSource {
  /** Shows the system's file picker. Resolves with null when the user cancels. */
  pickFileUri(): Promise<string | null>;
  /** Returns the file that another app has sent through Android's share sheet. */
  getSharedFileUri(): string | null;
  getByteCount(uri: string): Promise<number>;
  /** Also deletes a copy that the system made for the app, so read each `uri` once. */
  readBytes(uri: string): Promise<Uint8Array>;
}

/** Reads the file at `uri`, unless it is too large to load. */
export async function readStatementBytes(source: StatementFileSource, uri: string): Promise<Uint8Array> {
  const rejectAsUnavailable = (cause: unknown): never => {
    throw new StatementError('unavailable', { cause });
  };
  if ((await source.getByteCount(uri).catch(rejectAsUnavailable)) > MAX_BYTE_COUNT) {
    throw new StatementError('tooLarge');
  }
  return source.readBytes(uri).catch(rejectAsUnavailable);
}
