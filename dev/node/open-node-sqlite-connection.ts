import BetterSqlite3 from 'better-sqlite3';
import type { SqliteConnection } from '../../src/core/database/sqlite-connection';

/** `source` is a file path, or the bytes of a database to open in memory. */
export function openNodeSqliteConnection(source: string | Buffer): SqliteConnection {
  const database = new BetterSqlite3(source);
  return {
    prepareStatement(sql) {
      const statement = database.prepare(sql);
      return {
        selectRows: (parameters) => statement.all(parameters),
        run: (parameters) => statement.run(parameters).changes,
        // better-sqlite3 finalizes a statement when it is garbage collected.
        finalize: () => undefined,
      };
    },
    runScript: (sql) => database.exec(sql),
    close: () => database.close(),
  };
}
