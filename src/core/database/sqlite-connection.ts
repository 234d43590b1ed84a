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
  close(): void;
}

/** `path` is relative to the root of the `FileSystem`. */
export type OpenSqliteConnection = (path: string) => Promise<SqliteConnection>;
