import { toAppError } from '../../foundation/errors/app-error';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Database } from '../database/database';
import { quoteIdentifier } from '../database/sql-condition';
import type { SqlValue } from '../database/sqlite-connection';

type Row = Record<string, SqlValue>;

const CHUNK_ROW_COUNT = 500;

const SCHEMA_SQL = `
  SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL AND name NOT GLOB 'sqlite_*' ORDER BY rowid`;

/** Returns whether `database` has a schema, and SQLite finds no fault in its pages and indexes. */
export function isDatabaseIntact(database: Database): boolean {
  const [result] = selectReadableRows<{ integrity_check: string }>(database, 'PRAGMA integrity_check(1)') ?? [];
  return result?.integrity_check === 'ok' && database.selectRow(SCHEMA_SQL) !== null;
}

/**
 * Copies the schema and the readable rows of `source` to the empty `target`, and builds every index there. REINDEX and
 * VACUUM cannot do this, because they read the damaged index. Returns the tables that have unreadable rows, or null
 * when `source` has no readable schema.
 */
export async function salvageDatabase(source: Database, target: Database): Promise<string[] | null> {
  const objects = selectReadableRows<{ type: string; name: string; sql: string }>(source, SCHEMA_SQL) ?? [];
  if (objects.length === 0) {
    return null;
  }
  const damagedTables: string[] = [];
  for (const { name, sql } of objects.filter(({ type }) => type === 'table')) {
    target.runStatement(sql);
    if (!(await copyReadableRows(source, target, name))) {
      damagedTables.push(name);
    }
  }
  for (const { sql } of objects.filter(({ type }) => type !== 'table')) {
    target.runStatement(sql);
    await yieldToEventLoop();
  }
  return damagedTables;
}

/** Copies the rows of `table` that `target` lacks. Returns whether every row of `source` was copied. */
export async function copyReadableRows(source: Database, target: Database, table: string): Promise<boolean> {
  const columns = target.selectRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const insertSql = `INSERT OR IGNORE INTO ${quoteIdentifier(table)} VALUES (${columns.map(() => '?').join()})`;
  const insertRow = (row: Row): number =>
    target.runStatement(
      insertSql,
      columns.map(({ name }) => row[name] ?? null),
    );
  const hasRowid = target.selectRow('SELECT 1 FROM pragma_table_list(?) WHERE NOT wr', [table]) !== null;
  // The tables without a rowid are small.
  const chunks = hasRowid
    ? readChunks(source, table)
    : [selectReadableRows<Row>(source, `SELECT * FROM ${quoteIdentifier(table)} NOT INDEXED`)];
  let isComplete = true;
  for (const rows of chunks) {
    const insertedCounts = target.runTransaction(() => rows?.map(insertRow));
    isComplete &&= insertedCounts?.includes(0) === false;
    await yieldToEventLoop();
  }
  return isComplete;
}

/** Yields the rows before the first unreadable one. If there is one, it then yields null and the rows after the last. */
function* readChunks(database: Database, table: string, order: 'ASC' | 'DESC' = 'ASC'): Generator<Row[] | null> {
  const sql = `SELECT rowid AS source_rowid, * FROM ${quoteIdentifier(table)} NOT INDEXED
    WHERE rowid ${order === 'ASC' ? '>' : '<'} ? ORDER BY rowid ${order} LIMIT ?`;
  let lastRowid = order === 'ASC' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  // A failed query returns none of its rows, so the last ones before the damage are read singly.
  for (const rowCount of [CHUNK_ROW_COUNT, 1]) {
    let rows = selectReadableRows<Row>(database, sql, [lastRowid, rowCount]);
    while (rows !== null) {
      if (rows.length === 0) {
        return;
      }
      yield rows;
      // A damaged page can hold its rows out of order.
      lastRowid = (order === 'ASC' ? Math.max : Math.min)(...rows.map((row) => Number(row.source_rowid)));
      rows = selectReadableRows<Row>(database, sql, [lastRowid, rowCount]);
    }
  }
  if (order === 'ASC') {
    yield null;
    yield* readChunks(database, table, 'DESC');
  }
}

/** Returns the rows of `sql`, or null when the query reaches a damaged page. */
function selectReadableRows<SelectedRow>(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): SelectedRow[] | null {
  try {
    return database.selectRows<SelectedRow>(sql, parameters);
  } catch (error) {
    if (toAppError(error).code === 'corruptDatabase') {
      return null;
    }
    throw error;
  }
}
