import { createBudgetCaches, type BudgetCaches } from './budget-caches';
import type { SqliteConnection, SqliteStatement, SqlValue } from './sqlite-connection';

const MAX_CACHED_STATEMENTS = 200;
const UNFLUSHED_COMMITS_SQL = 'PRAGMA synchronous = NORMAL; PRAGMA wal_autocheckpoint = 0';
const FLUSHED_COMMITS_SQL = 'PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 1000';

/** A passive checkpoint blocks neither readers nor writers. */
export const CHECKPOINT_SQL = 'PRAGMA wal_checkpoint(PASSIVE)';

/** Synchronous access to one budget file. A synchronous transaction cannot interleave with another write. */
export class Database {
  /** `clearCaches` replaces this object, so do not keep a reference to it across a write. */
  caches: BudgetCaches = createBudgetCaches();
  private readonly connection: SqliteConnection;
  private readonly openSecondConnection?: () => Promise<SqliteConnection>;
  private readonly statements = new Map<string, SqliteStatement>();
  private isInTransaction = false;

  /** `openSecondConnection` opens the same file. Without it, `runCheckpoint` does nothing. */
  constructor(connection: SqliteConnection, openSecondConnection?: () => Promise<SqliteConnection>) {
    this.connection = connection;
    this.openSecondConnection = openSecondConnection;
  }

  selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    return this.getStatement(sql).selectRows(parameters) as Row[];
  }

  selectRow<Row>(sql: string, parameters: readonly SqlValue[] = []): Row | null {
    return this.selectRows<Row>(sql, parameters)[0] ?? null;
  }

  /** Runs `sql` and returns the number of changed rows. Synced tables are written only through `commitChange`. */
  runStatement(sql: string, parameters: readonly SqlValue[] = []): number {
    return this.getStatement(sql).run(parameters);
  }

  /** Runs the statements of `sql`, and discards the caches, because a script can change any table or the schema. */
  runScript(sql: string): void {
    this.clearCaches();
    this.connection.runScript(sql);
  }

  /** Commits when `callback` returns and rolls back when it throws. A nested call joins the outer transaction. */
  runTransaction<Value>(callback: () => Value): Value {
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
  runAndRollBack<Value>(callback: () => Value): Value {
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
  runUnflushedTransaction<Value>(callback: () => Value): Value {
    this.connection.runScript(UNFLUSHED_COMMITS_SQL);
    try {
      return this.runTransaction(callback);
    } finally {
      this.connection.runScript(FLUSHED_COMMITS_SQL);
    }
  }

  /** Runs `sql` unflushed, off the JavaScript thread. Nothing else may use the database until the promise settles. */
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

  clearCaches(): void {
    this.caches = createBudgetCaches();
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
