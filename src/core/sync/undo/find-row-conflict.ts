import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { ListLaterColumns } from './create-later-column-lister';
import { readStoredRow } from '../../domain/history/read-stored-row';
import type { UndoRejection } from '../../domain/history/undo-rejection';

const RECONCILED_BALANCE_COLUMNS = ['acct', 'amount', 'cleared', 'date', 'tombstone'];

/** The reason why the writes to one row cannot be reverted, or null when they can. */
export function findRowConflict(
  database: Database,
  { table, rowId, isInsert, cells }: RowChange,
  listLaterColumns: ListLaterColumns,
): UndoRejection | null {
  const row = readStoredRow(database, table, rowId);
  const columns = cells.map(({ column }) => column);
  if (row.tombstone === 1 && !cells.some(({ column, value }) => column === 'tombstone' && value === 1)) {
    return 'deletedSince';
  }
  if (cells.some(({ column, value }) => column in row && row[column] !== value)) {
    return 'changedSince';
  }
  if (table === 'payee_locations' && row.tombstone === 1 && row.latitude === null) {
    return 'locationErased';
  }
  // Two rows with one name stop sync for every device, and only a sync can show that the old name is still free.
  if (table === 'tags' && !isInsert && columns.includes('tag')) {
    return 'renamesTag';
  }
  const changesBalance = columns.some((column) => RECONCILED_BALANCE_COLUMNS.includes(column));
  if (row.reconciled === 1 && changesBalance && listLaterColumns(table, rowId).includes('reconciled')) {
    return 'reconciledSince';
  }
  // Deleting an inserted row would also discard the values that it has gained since.
  const isFilledLater = (column: string): boolean => !columns.includes(column) && Boolean(row[column]);
  return isInsert && row.tombstone === 0 && listLaterColumns(table, rowId).some(isFilledLater) ? 'changedSince' : null;
}
