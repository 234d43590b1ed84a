import type { Budget } from '../../storage/changes/budget';
import type { Change, RowChange } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import { toAppError } from '../../foundation/errors/app-error';
import { readStoredRow, type StoredRow } from '../../domain/history/read-stored-row';
import { mergeLines, splitLines } from '../conflicts/merge-lines';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { ReplayRejectedError, type ReplayRejection } from './replay-report';
import { writeWithIntegrityCheck } from './write-with-integrity-check';

export interface ApplyOptions {
  /** Runs every check and then rolls back. */
  isDryRun?: boolean;
  /** Replaces a value that has changed since, instead of rejecting with `changed`. */
  shouldOverwrite?: boolean;
}

/** Commits all of `rowChanges`, or none of them. */
export function applyWrites(
  budget: Budget,
  { description, rowChanges }: { description: ChangeDescription; rowChanges: RowChange[] },
  { isDryRun = false, shouldOverwrite = false }: ApplyOptions = {},
): Result<void, ReplayRejection> {
  const dryRunRollback = new Error('isDryRun is true');
  try {
    commitChange(budget, description, (change) => {
      writeWithIntegrityCheck(change.database, rowChanges, () => writeRows(change, rowChanges, shouldOverwrite));
      if (isDryRun) {
        throw dryRunRollback;
      }
    });
  } catch (error) {
    if (error instanceof ReplayRejectedError) {
      return createRejection(error.reason);
    }
    if (toAppError(error).code === 'duplicateName') {
      return createRejection('duplicate');
    }
    if (error !== dryRunRollback) {
      throw error;
    }
  }
  return createSuccess();
}

/** Returns whether `row` is absent or has a tombstone. A reset removes the rows that have a tombstone. */
export function isDeleted(row: StoredRow): boolean {
  return !('id' in row) || row.tombstone === 1;
}

/** Returns whether `row` still has the value that `cell` replaced. */
export function hasPreviousValue(row: StoredRow, { isInsert }: RowChange, cell: RowChange['cells'][number]): boolean {
  // Two devices can create the same row, such as a month's budget. A cell that the other left empty is unchanged.
  return isInsert ? !row[cell.column] : row[cell.column] === cell.previousValue;
}

function writeRows(change: Change, rowChanges: RowChange[], shouldOverwrite: boolean): void {
  for (const table of new Set(rowChanges.map((rowChange) => rowChange.table))) {
    const rows = rowChanges
      .filter((rowChange) => rowChange.table === table)
      .map((rowChange) => ({
        ...getValuesToWrite(readStoredRow(change.database, table, rowChange.rowId), rowChange, shouldOverwrite),
        id: rowChange.rowId,
      }));
    change.writeRows(table, rows);
  }
}

function getValuesToWrite(row: StoredRow, rowChange: RowChange, shouldOverwrite: boolean): StoredRow {
  const { isInsert, cells } = rowChange;
  const values = Object.fromEntries(cells.map(({ column, value }) => [column, value]));
  if (!('id' in row) && isInsert) {
    return values;
  }
  if (isDeleted(row) && values.tombstone === 1) {
    return {};
  }
  if (!('id' in row) || (isDeleted(row) && values.tombstone !== 0)) {
    throw new ReplayRejectedError('deleted');
  }
  const hasConflict = cells.some((cell) => row[cell.column] !== cell.value && !hasPreviousValue(row, rowChange, cell));
  const [noteCell] = cells;
  // Every money move appends to the month's note, so a note keeps the lines of both devices.
  if (hasConflict && rowChange.table === 'notes' && noteCell !== undefined) {
    const versions = {
      base: splitLines(noteCell.previousValue),
      local: splitLines(noteCell.value),
      remote: splitLines(row.note),
    };
    return { note: mergeLines(versions).join('\n') };
  }
  if (hasConflict && !shouldOverwrite) {
    throw new ReplayRejectedError('changed');
  }
  return values;
}
