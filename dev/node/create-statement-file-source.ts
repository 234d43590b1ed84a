import { readFileSync, statSync } from 'node:fs';
import type { StatementFileSource } from '../../src/core/imports/sources/statement/statement-file-source';

/** A `uri` is a path. The user picks `pickedPath`, or cancels when it is null. */
export function createStatementFileSource(pickedPath: string | null = null): StatementFileSource {
  return {
    pickFileUri: async () => pickedPath,
    getSharedFileUri: () => null,
    getByteCount: async (path) => statSync(path).size,
    readBytes: async (path) => readFileSync(path),
    deleteCopies: async () => undefined,
  };
}
