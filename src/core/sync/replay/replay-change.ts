import type { Budget } from '../../changes/budget';
import type { Change, RowChange } from '../../changes/change';
import { commitChange } from '../../changes/commit-change';
import { getWritableColumns } from '../../changes/writable-columns';
import type { Database } from '../../database/database';
import { toAppError } from '../../errors/app-error';
import { readStoredRow, type StoredRow } from '../../history/read-stored-row';
import { yieldToEventLoop } from '../../scheduling/yield-to-event-loop';
import type { KnownValues } from './known-values';
import type { PastChange } from './list-replay-candidates';
import { ReplayRefusedError, type ReplayRefusal } from './replay-report';
import { writeWithIntegrityCheck } from './write-with-integrity-check';

export interface ReplayContext {
  oldDatabase: Database;
  newBudget: Budget;
  knownValues: KnownValues;
  /** False when the user chose to keep the server's budget as it is. */
  shouldApplyChanges: boolean;
}

interface RowComparison extends RowChange {
  oldRow: StoredRow;
  newRow: StoredRow;
  /** The cells whose write the new copy lacks. */
  missingCells: RowChange['cells'];
}

/** Applies all of a past change to the new copy, or none of it. `present` means that the new copy already has it. */
export async function replayChange(
  context: ReplayContext,
  pastChange: PastChange,
): Promise<'present' | 'applied' | ReplayRefusal> {
  const rows = pastChange.rowChanges.map((rowChange) => compareRow(context, pastChange.id, rowChange));
  if (rows.every((row) => row.missingCells.length === 0 || (isDeleted(row.oldRow) && isDeleted(row.newRow)))) {
    return 'present';
  }
  if (!context.shouldApplyChanges) {
    return 'declined';
  }
  // Nothing else writes to the new copy, so the comparison stays valid.
  await yieldToEventLoop();
  try {
    commitChange(context.newBudget, pastChange.description, (change) =>
      writeWithIntegrityCheck(change.database, rows, () => writeRows(change, rows)),
    );
    return 'applied';
  } catch (error) {
    if (error instanceof ReplayRefusedError) {
      return error.reason;
    }
    if (toAppError(error).code === 'duplicateName') {
      return 'duplicate';
    }
    throw error;
  }
}

function compareRow(context: ReplayContext, changeId: number, rowChange: RowChange): RowComparison {
  const oldRow = readStoredRow(context.oldDatabase, rowChange.table, rowChange.rowId);
  const newRow = readStoredRow(context.newBudget.database, rowChange.table, rowChange.rowId);
  const missingCells = rowChange.cells.filter(({ column }) => {
    const newValue = newRow[column] ?? null;
    return newValue !== oldRow[column] && !context.knownValues.isWrittenSince(changeId, rowChange, column, newValue);
  });
  return { ...rowChange, oldRow, newRow, missingCells };
}

/** A reset removes the rows that have a tombstone. */
function isDeleted(row: StoredRow): boolean {
  return !('id' in row) || row.tombstone === 1;
}

function writeRows(change: Change, rows: RowComparison[]): void {
  for (const table of new Set(rows.map((row) => row.table))) {
    const tableRows = rows.filter((row) => row.table === table);
    change.writeRows(
      table,
      tableRows.map((row) => ({ ...getReplayedValues(change.database, row), id: row.rowId })),
    );
  }
}

function getReplayedValues(database: Database, row: RowComparison): StoredRow {
  const { table, isInsert, cells, missingCells, oldRow, newRow } = row;
  const tombstone = cells.find(({ column }) => column === 'tombstone')?.value;
  const isRestored = tombstone === 0;

  if (!('id' in newRow) && isInsert) {
    return toValues(cells);
  }
  // A row of a table without tombstones is never deleted, so the new copy has only not received it.
  if (!('id' in newRow) && (isRestored || !('tombstone' in oldRow))) {
    const columns = [...(getWritableColumns(database).get(table) ?? [])];
    return { ...Object.fromEntries(columns.map((column) => [column, oldRow[column]])), ...toValues(cells) };
  }
  if (isDeleted(newRow) && tombstone === 1) {
    return {};
  }
  if (isDeleted(newRow) && !isRestored) {
    throw new ReplayRefusedError('deleted');
  }

  // Two devices can create the same row, such as a month's budget. A cell that the other left empty is unchanged.
  const unchangedCells = cells.filter(({ column, previousValue }) =>
    isInsert ? !newRow[column] : newRow[column] === previousValue,
  );
  if (missingCells.some((cell) => !unchangedCells.includes(cell))) {
    throw new ReplayRefusedError('changed');
  }
  return toValues(unchangedCells);
}

function toValues(cells: RowChange['cells']): StoredRow {
  return Object.fromEntries(cells.map(({ column, value }) => [column, value]));
}
