import BetterSqlite3 from 'better-sqlite3';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { CHECKPOINT_SQL } from '../../src/core/storage/database/database';
import type { SqliteConnection } from '../../src/core/storage/database/sqlite-connection';

/**
 * `source` is a file path, or the bytes of a database to open in memory. `rootDirectory` is that of the `FileSystem`.
 * better-sqlite3 has no asynchronous API, so here the asynchronous functions block too, except in `runCheckpoint`.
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
    runScriptAsync: async (sql) => (sql === CHECKPOINT_SQL ? runCheckpoint(database) : void database.exec(sql)),
    vacuumInto: async (copyPath) => void database.prepare('VACUUM INTO ?').run(path.join(rootDirectory, copyPath)),
    close: () => database.close(),
  };
}

/**
 * A phone runs a whole checkpoint on another thread. Here the pages are copied on the JavaScript thread, and only the
 * two flushes that SQLite would make before and after go to Node's thread pool.
 */
async function runCheckpoint(database: BetterSqlite3.Database): Promise<void> {
  await flushFile(`${database.name}-wal`);
  const synchronous = database.pragma('synchronous', { simple: true });
  database.exec(`PRAGMA synchronous = OFF; ${CHECKPOINT_SQL}; PRAGMA synchronous = ${synchronous}`);
  await flushFile(database.name);
}

async function flushFile(filePath: string): Promise<void> {
  const file = await open(filePath, 'r+');
  await file.sync().finally(() => file.close());
}
