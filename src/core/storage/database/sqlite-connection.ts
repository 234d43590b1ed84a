export type SqlValue = string | number | null;

export interface SqliteStatement {
  selectRows(parameters: readonly SqlValue[]): unknown[];
  /** Returns the number of changed rows. */
  run(parameters: readonly SqlValue[]): number;
  finalize(): void;
}

/** The device's SQLite driver. `Database` adds the statement cache and transactions. */
export interface SqliteConnection {
  prepareStatement(sql: string): SqliteStatement;
  runScript(sql: string): void;
  /** Runs off the JavaScript thread. Nothing else may use the connection until the promise settles. */
  runScriptAsync(sql: string): Promise<void>;
  /** Writes a consistent copy without free pages to the new file `path`, in the manner of `runScriptAsync`. */
  vacuumInto(path: string): Promise<void>;
  close(): void;
}

/** `path` is relative to the root of the `FileSystem`. */
export type OpenSqliteConnection = (path: string) => Promise<SqliteConnection>;
