import { MAX_CALENDAR_DATE, toStoredDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import type { TransactionFields } from '../transactions/transaction';
import { compileFilter } from './compile-filter';
import type { Filter, RowReader } from './filter';

/** An uncleared transaction that is not stored, such as an occurrence of a schedule. */
export interface UnsavedRow
  extends
    Pick<TransactionFields, 'accountId' | 'date'>,
    Partial<Pick<TransactionFields, 'amount' | 'payeeId' | 'categoryId' | 'notes'>> {
  isTransfer?: boolean;
}

/** Shadows the view of that name with the rows of a JSON parameter. It has each column that a filter reads. */
const UNSAVED_ROWS_SQL = `WITH client_live_transactions AS (
  SELECT key AS rowIndex, value ->> 'accountId' AS accountId, value ->> 'date' AS date, value ->> 'amount' AS amount,
    value ->> 'payeeId' AS unmappedPayeeId, value ->> 'categoryId' AS unmappedCategoryId, value ->> 'notes' AS notes,
    nullif(value ->> 'isTransfer', 0) AS transferId, NULL AS importedPayee, NULL AS parentId,
    0 AS isParent, 0 AS isChild, 0 AS isCleared, 0 AS isReconciled
  FROM json_each(?))`;

/** Returns the `rows` that would match `filter` if they were stored. */
export function filterUnsavedRows<Row extends UnsavedRow>(database: Database, rows: Row[], filter: Filter): Row[] {
  if (filter.conditions.length === 0) {
    return rows;
  }
  const rowsJson = JSON.stringify(rows.map((row) => ({ ...row, date: toStoredDate(row.date) })));
  const reader: RowReader = {
    selectRows: (sql, parameters = []) => database.selectRows(`${UNSAVED_ROWS_SQL} ${sql}`, [rowsJson, ...parameters]),
  };
  const { sql, parameters } = compileFilter(reader, filter)([0, toStoredDate(MAX_CALENDAR_DATE)]);
  return reader
    .selectRows<{ rowIndex: number }>(`SELECT rowIndex FROM client_live_transactions AS txn WHERE ${sql}`, parameters)
    .flatMap(({ rowIndex }) => rows[rowIndex] ?? []);
}
