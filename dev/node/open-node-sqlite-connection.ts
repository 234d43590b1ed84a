import BetterSqlite3 from 'better-sqlite3';
import path from 'node:path';
import type { SqliteConnection } from '../../src/core/database/sqlite-connection';

/**
 * `source` is a file path, or the bytes of a database to open in memory. `rootDirectory` is that of the `FileSystem`.
 * better-sqlite3 has no asynchronous API, so here the asynchronous functions block too.
 */
export function openNodeSqliteConnection(source: string | Buffer, rootDirectory = '.'): SqliteConnection {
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
    runScriptAsync: async (sql) => void database.exec(sql),
    vacuumInto: async (copyPath) => void database.prepare('VACUUM INTO ?').run(path.join(rootDirectory, copyPath)),
    close: () => database.close(),
  };
}
