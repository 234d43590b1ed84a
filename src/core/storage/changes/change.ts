import { serializeValue, type Message } from '../crdt/message';
import type { Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { SqlValue } from '../database/sqlite-connection';
import type { DeletableTableName, SyncedTableName, SyncedTables } from '../database/synced-tables';
import { toCalendarDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { applyMessages, METADATA_DATASET } from './apply-messages';
import type { Budget } from './budget';
import { assignTimestamps } from './logical-clock';
import { createRandomId } from './row-id';
import { validateRowChanges, type RowWrite } from './validate-row-changes';

/** Columns that are absent or undefined are not written. */
export type RowValues<Table extends SyncedTableName> = Partial<SyncedTables[Table]>;

/** How a write merges with another device's write to the same row. By default the later value of a cell applies. */
export interface MergeOptions {
  /** The write adds to the row's `amount` or `note`, so the same addition is made to the other device's value. */
  isRelative?: boolean;
  /** A device that has written the same values has made the same change, so this whole change is discarded. */
  isIdempotent?: boolean;
}

/** One write to one row. A change can write the same row several times. */
export type RowChange = RowWrite & MergeOptions;

type StoredRow = { id: string } & Record<string, SqlValue>;

/** The writes of one user action. Each applies at once, so later reads in the same change see it. */
export class Change {
  readonly database: Database;
  /** The device time at the start of the change, in milliseconds. */
  readonly time: number;
  readonly rowChanges: RowChange[] = [];
  /** The timestamps of the messages that this change has logged. */
  readonly timestamps: Timestamp[] = [];
  /** Each is called inside the change's SQLite transaction with its id in client_history, unless it wrote no synced row. */
  readonly historyListeners: ((chunkId: number) => void)[] = [];
  private readonly budget: Budget;

  constructor(budget: Budget) {
    this.budget = budget;
    this.database = budget.database;
    this.time = budget.clock.getCurrentTime();
  }

  get today(): CalendarDate {
    return toCalendarDate(this.time);
  }

  createId(): string {
    return createRandomId(this.budget.cryptoProvider);
  }

  /** Inserts a row and returns its id, which is random unless `values` has one. */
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
  writeRows<Table extends SyncedTableName>(
    table: Table,
    rows: readonly (RowValues<Table> & { id: string })[],
    mergeOptions?: MergeOptions,
  ): void {
    const columns = [...new Set(['id', ...rows.flatMap((row) => Object.keys(row))])];
    const storedRows = this.database.selectRows<StoredRow>(
      `SELECT ${columns.join()} FROM ${table} WHERE id IN (${VALUE_LIST_SQL})`,
      [JSON.stringify(rows.map((row) => row.id))],
    );
    const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
    const rowChanges = rows.map((row) =>
      Object.assign(diffRow(table, storedRowsById.get(row.id) ?? {}, row), mergeOptions),
    );
    this.applyRowChanges(rowChanges.filter((rowChange) => rowChange.cells.length > 0));
  }

  /** Sets the synced name of the budget. It is no row, so it has no undo. */
  setBudgetName(name: string): void {
    this.applyWrites([{ dataset: METADATA_DATASET, row: 'budgetName', column: 'value', value: serializeValue(name) }]);
  }

  private applyRowChanges(rowChanges: RowChange[]): void {
    if (rowChanges.length === 0) {
      return;
    }
    validateRowChanges(this.database, rowChanges);
    const writes = rowChanges.flatMap(({ table, rowId, cells }) =>
      cells.map(({ column, value }) => ({ dataset: table, row: rowId, column, value: serializeValue(value) })),
    );
    this.applyWrites(writes);
    rowChanges.forEach((rowChange) => this.rowChanges.push(rowChange));
  }

  private applyWrites(writes: Omit<Message, 'timestamp'>[]): void {
    const messages = assignTimestamps(this.database, this.time, writes);
    applyMessages(this.database, messages);
    messages.forEach((message) => this.timestamps.push(message.timestamp));
  }
}

/** Returns the write that gives `storedRow` the values of `row`. `storedRow` is empty when the row does not exist. */
export function diffRow(
  table: SyncedTableName,
  storedRow: Record<string, SqlValue | undefined>,
  row: { id: string },
): RowChange {
  const cells: RowChange['cells'] = [];
  for (const [column, value] of Object.entries<SqlValue | undefined>(row)) {
    const previousValue = storedRow[column] ?? null;
    if (column !== 'id' && value !== undefined && value !== previousValue) {
      cells.push({ column, previousValue, value });
    }
  }
  return { table, rowId: row.id, isInsert: storedRow.id === undefined, cells };
}
