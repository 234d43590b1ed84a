import { serializeValue, type Message } from '../crdt/message';
import { getNextTimestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import type { SqlValue } from '../database/sqlite-connection';
import type { DeletableTableName, SyncedTableName, SyncedTables } from '../database/synced-tables';
import { toCalendarDate, type CalendarDate } from '../dates/calendar-date';
import { applyMessages } from './apply-messages';
import type { Budget } from './budget';
import { getLatestTimestamp } from './message-log';
import type { OutboxEntry } from './outbox';
import { createRandomId } from './row-id';
import { getSyncState } from './sync-state';

/** Columns that are absent or undefined are not written. */
export type RowValues<Table extends SyncedTableName> = Partial<SyncedTables[Table]>;

/** One write to one row. A change can write the same row several times. */
export interface RowChange {
  table: SyncedTableName;
  rowId: string;
  isInsert: boolean;
  cells: { column: string; previousValue: SqlValue; value: SqlValue }[];
}

type StoredRow = { id: string } & Record<string, SqlValue>;

/** The writes of one user action. Each applies at once, so later reads in the same change see it. */
export class Change {
  readonly database: Database;
  /** The device time at the start of the change, in milliseconds. */
  readonly time: number;
  readonly rowChanges: RowChange[] = [];
  readonly outboxEntries: OutboxEntry[] = [];
  private readonly budget: Budget;
  private readonly nodeId: string;

  constructor(budget: Budget) {
    this.budget = budget;
    this.database = budget.database;
    this.time = budget.clock.getCurrentTime();
    this.nodeId = getSyncState(budget.database).nodeId;
  }

  get today(): CalendarDate {
    return toCalendarDate(this.time);
  }

  createId(): string {
    return createRandomId(this.budget.cryptoProvider);
  }

  /** Returns the row's id, which is random unless `values` has one. */
  insertRow<Table extends SyncedTableName>(table: Table, values: RowValues<Table>): string {
    const id = values.id ?? this.createId();
    this.writeRows(table, [{ ...values, id }]);
    return id;
  }

  updateRow<Table extends SyncedTableName>(table: Table, id: string, values: RowValues<Table>): void {
    this.writeRows(table, [{ ...values, id }]);
  }

  deleteRow(table: DeletableTableName, id: string): void {
    this.writeRows(table, [{ id, tombstone: 1 }]);
  }

  /** Creates or updates rows with distinct ids in one batch. Only cells whose value differs become messages. */
  writeRows<Table extends SyncedTableName>(table: Table, rows: readonly (RowValues<Table> & { id: string })[]): void {
    const storedRows = this.database.selectRows<StoredRow>(
      `SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rows.map((row) => row.id))],
    );
    const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
    const rowChanges = rows.map((row) => diffRow(table, storedRowsById.get(row.id), row));
    this.applyRowChanges(rowChanges.filter((rowChange) => rowChange.cells.length > 0));
  }

  private applyRowChanges(rowChanges: RowChange[]): void {
    const messages: Message[] = [];
    let timestamp = getLatestTimestamp(this.database);
    for (const rowChange of rowChanges) {
      for (const { column, previousValue, value } of rowChange.cells) {
        timestamp = getNextTimestamp(timestamp, this.time, this.nodeId);
        messages.push({
          timestamp,
          dataset: rowChange.table,
          row: rowChange.rowId,
          column,
          value: serializeValue(value),
        });
        this.outboxEntries.push({ timestamp, previousValue, isInsert: rowChange.isInsert });
      }
      this.rowChanges.push(rowChange);
    }
    if (messages.length > 0) {
      applyMessages(this.database, messages);
    }
  }
}

function diffRow(table: SyncedTableName, storedRow: StoredRow | undefined, row: { id: string }): RowChange {
  const cells: RowChange['cells'] = [];
  for (const [column, value] of Object.entries<SqlValue | undefined>(row)) {
    const previousValue = storedRow?.[column] ?? null;
    if (column !== 'id' && value !== undefined && value !== previousValue) {
      cells.push({ column, previousValue, value });
    }
  }
  return { table, rowId: row.id, isInsert: storedRow === undefined, cells };
}
