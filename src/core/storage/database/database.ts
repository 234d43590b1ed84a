import type { Compilable } from 'kysely';
import type { SqliteConnection, SqliteStatement, SqlValue } from './sqlite-connection';

const MAX_CACHED_STATEMENTS = 200;
const UNFLUSHED_COMMITS_SQL = 'PRAGMA synchronous = NORMAL; PRAGMA wal_autocheckpoint = 0';
const FLUSHED_COMMITS_SQL = 'PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 1000';

/** A passive checkpoint blocks neither readers nor writers. */
export const CHECKPOINT_SQL = 'PRAGMA wal_checkpoint(PASSIVE)';

/** A Kysely query, or SQL text whose parameters are passed separately. */
type Query<Row> = Compilable<Row> | string;

/** Synchronous access to one budget file. A synchronous transaction cannot interleave with another write. */
export class Database {
  private readonly connection: SqliteConnection;
  private readonly openSecondConnection?: () => Promise<SqliteConnection>;
  private readonly statements = new Map<string, SqliteStatement>();
  private readonly caches = new Map<(database: Database) => unknown, unknown>();
  private isInTransaction = false;

  /** `openSecondConnection` opens the same file. Without it, `runCheckpoint` does nothing. */
  constructor(connection: SqliteConnection, openSecondConnection?: () => Promise<SqliteConnection>) {
    this.connection = connection;
    this.openSecondConnection = openSecondConnection;
  }

  selectRows<Row>(query: Query<Row>, parameters: readonly SqlValue[] = []): Row[] {
    const compiled = compileQuery(query, parameters);
    return this.getStatement(compiled.sql).selectRows(compiled.parameters) as Row[];
  }

  selectRow<Row>(query: Query<Row>, parameters: readonly SqlValue[] = []): Row | null {
    return this.selectRows(query, parameters)[0] ?? null;
  }

  /** Returns the number of changed rows. Synced tables are written only through `commitChange`. */
  runStatement(query: Query<unknown>, parameters: readonly SqlValue[] = []): number {
    const compiled = compileQuery(query, parameters);
    return this.getStatement(compiled.sql).run(compiled.parameters);
  }

  /** Runs several statements. They may change the schema, so the in-memory caches are discarded. */
  runScript(sql: string): void {
    this.caches.clear();
    this.connection.runScript(sql);
  }

  /** Commits when `callback` returns and rolls back when it throws. A nested call joins the outer transaction. */
  runTransaction<Result>(callback: () => Result): Result {
    if (this.isInTransaction) {
      return callback();
    }
    this.runStatement('BEGIN IMMEDIATE');
    this.isInTransaction = true;
    try {
      const result = callback();
      this.runStatement('COMMIT');
      return result;
    } catch (error) {
      this.rollBackTransaction();
      throw error;
    } finally {
      this.isInTransaction = false;
    }
  }

  /** Returns the result of `callback` and discards its writes. If it updated a cache, call `clearCaches` afterwards. */
  runAndRollBack<Result>(callback: () => Result): Result {
    this.runStatement('SAVEPOINT discarded_writes');
    try {
      return callback();
    } finally {
      this.connection.runScript('ROLLBACK TO discarded_writes; RELEASE discarded_writes');
    }
  }

  /**
   * Like `runTransaction`, but neither waits for the disk nor starts a checkpoint. A power loss can undo it, so it is
   * not for edits. Call `runCheckpoint` afterwards, so that the write-ahead log stops growing.
   */
  runUnflushedTransaction<Result>(callback: () => Result): Result {
    this.connection.runScript(UNFLUSHED_COMMITS_SQL);
    try {
      return this.runTransaction(callback);
    } finally {
      this.connection.runScript(FLUSHED_COMMITS_SQL);
    }
  }

  /** An unflushed `runScript` off the JavaScript thread. Nothing else may use the database until the promise settles. */
  async runUnflushedScriptAsync(sql: string): Promise<void> {
    this.runScript(UNFLUSHED_COMMITS_SQL);
    try {
      await this.connection.runScriptAsync(sql);
    } finally {
      this.runScript(FLUSHED_COMMITS_SQL);
    }
  }

  /**
   * Moves the write-ahead log into the file and flushes both, unless fewer than `minPageCount` pages are pending. It
   * runs off the JavaScript thread on a second connection, so reads and edits continue meanwhile.
   */
  async runCheckpoint(minPageCount = 1): Promise<void> {
    const pageCounts = this.selectRow<{ log: number; checkpointed: number }>('PRAGMA wal_checkpoint(NOOP)');
    const pendingPageCount = pageCounts === null ? 0 : pageCounts.log - pageCounts.checkpointed;
    if (pendingPageCount < minPageCount || this.openSecondConnection === undefined) {
      return;
    }
    const connection = await this.openSecondConnection();
    try {
      await connection.runScriptAsync(CHECKPOINT_SQL);
    } finally {
      connection.close();
    }
  }

  /** Returns this database's instance of an in-memory cache. A rollback or a schema change discards it. */
  getCache<Cache>(createCache: (database: Database) => Cache): Cache {
    if (!this.caches.has(createCache)) {
      this.caches.set(createCache, createCache(this));
    }
    return this.caches.get(createCache) as Cache;
  }

  clearCaches(): void {
    this.caches.clear();
  }

  close(): void {
    this.finalizeStatements();
    this.connection.close();
  }

  private rollBackTransaction(): void {
    try {
      this.runScript('ROLLBACK');
    } catch {
      // After a full disk or an I/O error SQLite has already rolled back. The caller rethrows that original error.
    }
  }

  private getStatement(sql: string): SqliteStatement {
    let statement = this.statements.get(sql);
    if (statement === undefined) {
      if (this.statements.size >= MAX_CACHED_STATEMENTS) {
        this.finalizeStatements();
      }
      statement = this.connection.prepareStatement(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }

  private finalizeStatements(): void {
    this.statements.forEach((statement) => statement.finalize());
    this.statements.clear();
  }
}

function compileQuery(
  query: Query<unknown>,
  parameters: readonly SqlValue[],
): { sql: string; parameters: readonly SqlValue[] } {
  if (typeof query === 'string') {
    return { sql: query, parameters };
  }
  const compiled = query.compile();
  return { sql: compiled.sql, parameters: compiled.parameters as SqlValue[] };
}
