import type { RowChange } from '../../../storage/changes/change';
import type { LoggedMessage } from '../../../storage/changes/message-log';
import { getWritableColumns } from '../../../storage/changes/writable-columns';
import { deserializeValue } from '../../../storage/crdt/message';
import type { Database } from '../../../storage/database/database';
import { VALUE_LIST_SQL } from '../../../storage/database/sql-condition';
import type { SqlValue } from '../../../storage/database/sqlite-connection';
import type { Flag, SyncedTableName } from '../../../storage/database/synced-tables';
import { mergeRowChanges } from '../row-changes';

/** A row of `MESSAGES_WITH_PREVIOUS_VALUE_SQL`. */
export interface MessageWithPreviousValue extends LoggedMessage {
  dataset: SyncedTableName;
  /** The serialized value of the cell's preceding message. */
  precedingValue: string | null;
  hasBaseValue: Flag;
  baseValue: SqlValue;
}

export const MESSAGES_WITH_PREVIOUS_VALUE_SQL = `
  SELECT m.id, timestamp, dataset, "row", "column", CAST(m.value AS TEXT) AS value,
    (SELECT CAST(value AS TEXT) FROM messages_crdt
      WHERE dataset = m.dataset AND "row" = m."row" AND "column" = m."column" AND timestamp < m.timestamp
      ORDER BY timestamp DESC LIMIT 1) AS precedingValue,
    base."row" IS NOT NULL AS hasBaseValue,
    base.value AS baseValue
  FROM messages_crdt m LEFT JOIN client_base_values base USING (dataset, "row", "column")`;

/** Every client writes these columns together when it creates a row. */
const CREATION_COLUMNS: Partial<Record<SyncedTableName, string[]>> = {
  transactions: ['acct', 'date', 'sort_order'],
  zero_budgets: ['month', 'category'],
  reflect_budgets: ['month', 'category'],
  categories: ['name', 'cat_group', 'sort_order'],
  category_groups: ['name', 'sort_order'],
  accounts: ['name', 'sort_order'],
  rules: ['conditions', 'actions'],
  schedules: ['rule'],
  schedules_next_date: ['schedule_id'],
};

const MAX_CREATION_DURATION_SECONDS = 2;

/** Converts `messages`, which are in timestamp order, to one write for each row. It omits an unreadable message. */
export function toRowChanges(database: Database, messages: readonly MessageWithPreviousValue[]): RowChange[] {
  const writableColumns = getWritableColumns(database);
  const cellWrites = messages.flatMap((message): RowChange[] => {
    const { dataset: table, row: rowId, column } = message;
    const value = deserializeValue(message.value);
    return value === undefined || !writableColumns.get(table)?.has(column)
      ? []
      : [{ table, rowId, isInsert: false, cells: [createCell(column, findPreviousValue(message), value)] }];
  });
  return mergeRowChanges(cellWrites).map((rowChange) => resolveUnknownValues(database, rowChange));
}

function findPreviousValue({
  precedingValue,
  hasBaseValue,
  baseValue,
}: MessageWithPreviousValue): SqlValue | undefined {
  if (precedingValue !== null) {
    return deserializeValue(precedingValue);
  }
  return hasBaseValue ? baseValue : undefined;
}

/** `previousValue` is undefined when it is unknown. A row without a known tombstone was live. */
function createCell(column: string, previousValue: SqlValue | undefined, value: SqlValue): RowChange['cells'][number] {
  if (previousValue !== undefined) {
    return { column, previousValue, value };
  }
  return column === 'tombstone'
    ? { column, previousValue: 0, value }
    : { column, previousValue: null, value, isPreviousValueUnknown: true };
}

/** Recognizes an insert, and gives the column's default to an unwritten cell of a row whose creation is logged. */
function resolveUnknownValues(database: Database, rowChange: RowChange): RowChange {
  const { table, cells } = rowChange;
  const isFirstWrite = (column: string): boolean =>
    cells.some((cell) => cell.column === column && cell.previousValue === null);
  if (CREATION_COLUMNS[table]?.every(isFirstWrite)) {
    return { ...rowChange, isInsert: true, cells: cells.map(({ column, value }) => createCell(column, null, value)) };
  }
  if (!cells.some((cell) => cell.isPreviousValueUnknown) || !isCreationLogged(database, rowChange)) {
    return rowChange;
  }
  return {
    ...rowChange,
    cells: cells.map((cell) =>
      cell.isPreviousValueUnknown
        ? createCell(cell.column, findDefaultValue(database, table, cell.column), cell.value)
        : cell,
    ),
  };
}

function isCreationLogged(database: Database, { table, rowId }: RowChange): boolean {
  const columns = CREATION_COLUMNS[table] ?? [];
  const creation = database.selectRow(
    `SELECT count(*) FROM (
       SELECT unixepoch(substr(min(timestamp), 1, 24)) AS seconds FROM messages_crdt
       WHERE dataset = ? AND "row" = ? AND "column" IN (${VALUE_LIST_SQL}) GROUP BY "column")
     HAVING count(*) = ? AND max(seconds) - min(seconds) <= ${MAX_CREATION_DURATION_SECONDS}`,
    [table, rowId, JSON.stringify(columns), columns.length],
  );
  return creation !== null;
}

/** Returns the default of `column` when it is null or a number. */
function findDefaultValue(database: Database, table: string, column: string): SqlValue | undefined {
  const defaultSql = database.selectRow<{ sql: string }>(
    "SELECT lower(IFNULL(dflt_value, 'null')) AS sql FROM pragma_table_info(?) WHERE name = ?",
    [table, column],
  )?.sql;
  if (defaultSql === 'null') {
    return null;
  }
  return Number.isFinite(Number(defaultSql)) ? Number(defaultSql) : undefined;
}
