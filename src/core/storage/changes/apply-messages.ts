import { deserializeValue, serializeValue, type Message } from '../crdt/message';
import { EPOCH_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import { storeBaseValues } from './base-values';
import { maintainDerivedData } from './maintain-derived-data';
import { getLastMessageId, getLatestTimestamp, listRowMessages, logMessages } from './message-log';
import { updateSyncState } from './sync-state';
import type { RowWrite } from './validate-row-changes';
import { getWritableColumns } from './writable-columns';
import { writeCells, type CellsByRow } from './write-cells';

/** Not a table: its row `budgetName` renames the budget. */
export const METADATA_DATASET = 'prefs';

interface ApplyOptions {
  /** Leaves the stored sums invalid, which is faster for a first sync. The caller must rebuild them afterwards. */
  areSumsDeferred?: boolean;
}

/**
 * Applies local or remote `messages`, which must be in timestamp order. Call it inside a transaction. Every new message
 * is logged, including one for a table, column or value type that this file does not have.
 */
export function applyMessages(database: Database, messages: readonly Message[], options?: ApplyOptions): void {
  const previousLatestTimestamp = getLatestTimestamp(database);
  const previousLastId = getLastMessageId(database);
  const newMessages = logMessages(database, messages);
  const earliestTimestamp = newMessages[0]?.timestamp;
  if (earliestTimestamp === undefined) {
    return;
  }
  for (const [dataset, cellsByRow] of groupLatestCells(database, newMessages)) {
    if (earliestTimestamp < previousLatestTimestamp) {
      removeSupersededCells(database, dataset, cellsByRow, earliestTimestamp);
    }
    storeBaseValues(database, dataset, cellsByRow, previousLastId);
    applyCells(database, dataset, cellsByRow, options);
  }
}

/** Fills a column that a migration has added from the messages that were logged before it existed. */
export function reapplyLoggedColumn(database: Database, table: string, column: string): void {
  const messages = database.selectRows<Message>(
    `SELECT timestamp, dataset, "row", "column", value FROM messages_crdt
     WHERE dataset = ? AND "column" = ? ORDER BY timestamp`,
    [table, column],
  );
  writeMessages(database, messages);
}

/**
 * Resets the rows of `rowChanges` to the state that the log gives them, after the messages of `rowChanges` were removed
 * from it. A cell without a logged message, whose value came from a snapshot, takes its first previous value.
 */
export function restoreRows(database: Database, rowChanges: readonly RowWrite[]): void {
  const inserts = rowChanges.filter(({ isInsert }) => isInsert);
  groupLatestCells(database, inserts.flatMap(toPreviousMessages)).forEach((cellsByRow, table) => {
    const deleteSql = `DELETE FROM ${table} WHERE id IN (${VALUE_LIST_SQL})`;
    maintainDerivedData(database, table, cellsByRow, () =>
      database.runStatement(deleteSql, [JSON.stringify([...cellsByRow.keys()])]),
    );
  });
  const insertedRowKeys = new Set(inserts.map(({ table, rowId }) => `${table}/${rowId}`));
  // The last message for a cell applies.
  const messages = [...rowChanges].reverse().flatMap((rowChange) => {
    const { table, rowId, cells } = rowChange;
    const loggedMessages = listRowMessages(database, table, rowId);
    const isWritten = (message: Message): boolean => cells.some(({ column }) => column === message.column);
    return insertedRowKeys.has(`${table}/${rowId}`)
      ? loggedMessages
      : [...toPreviousMessages(rowChange), ...loggedMessages.filter(isWritten)];
  });
  writeMessages(database, messages);
}

function toPreviousMessages({ table: dataset, rowId: row, cells }: RowWrite): Message[] {
  const timestamp = EPOCH_TIMESTAMP;
  return cells.map(({ column, previousValue }) => ({
    timestamp,
    dataset,
    row,
    column,
    value: serializeValue(previousValue),
  }));
}

function writeMessages(database: Database, messages: readonly Message[]): void {
  groupLatestCells(database, messages).forEach((cellsByRow, dataset) => applyCells(database, dataset, cellsByRow));
}

function applyCells(database: Database, dataset: string, cellsByRow: CellsByRow, options?: ApplyOptions): void {
  if (dataset === METADATA_DATASET) {
    applyBudgetName(database, cellsByRow);
  } else if (options?.areSumsDeferred) {
    writeCells(database, dataset, cellsByRow);
  } else {
    maintainDerivedData(database, dataset, cellsByRow, () => writeCells(database, dataset, cellsByRow));
  }
}

function groupLatestCells(database: Database, messages: readonly Message[]): Map<string, CellsByRow> {
  const writableColumns = getWritableColumns(database);
  const datasets = new Map<string, CellsByRow>();
  for (const { timestamp, dataset, row, column, value: serializedValue } of messages) {
    const value = deserializeValue(serializedValue);
    if (value !== undefined && (writableColumns.get(dataset)?.has(column) || dataset === METADATA_DATASET)) {
      getOrCreateMap(getOrCreateMap(datasets, dataset), row).set(column, { timestamp, value });
    }
  }
  return datasets;
}

function getOrCreateMap<Value>(parent: Map<string, Map<string, Value>>, key: string): Map<string, Value> {
  let child = parent.get(key);
  if (child === undefined) {
    child = new Map();
    parent.set(key, child);
  }
  return child;
}

/** Removes each cell for which the log has a later message. */
function removeSupersededCells(
  database: Database,
  dataset: string,
  cellsByRow: CellsByRow,
  earliestTimestamp: Timestamp,
): void {
  const loggedCells = database.selectRows<{ row: string; column: string; timestamp: Timestamp }>(
    `SELECT "row", "column", max(timestamp) AS timestamp FROM messages_crdt
     WHERE dataset = ? AND "row" IN (${VALUE_LIST_SQL}) AND +timestamp >= ?
     GROUP BY "row", "column"
     HAVING count(*) > 1`,
    [dataset, JSON.stringify([...cellsByRow.keys()]), earliestTimestamp],
  );
  for (const { row, column, timestamp } of loggedCells) {
    const cells = cellsByRow.get(row);
    if (cells?.get(column)?.timestamp !== timestamp) {
      cells?.delete(column);
    }
  }
}

function applyBudgetName(database: Database, cellsByRow: CellsByRow): void {
  const budgetName = cellsByRow.get('budgetName')?.get('value')?.value;
  if (typeof budgetName === 'string') {
    updateSyncState(database, { budget_name: budgetName });
  }
}
