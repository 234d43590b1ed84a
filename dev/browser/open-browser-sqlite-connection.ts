import { get, set } from 'idb-keyval';
import type { InitSqlJsStatic } from 'sql.js';
import { CHECKPOINT_SQL } from '../../src/core/storage/database/database';
import type { SqliteConnection } from '../../src/core/storage/database/sqlite-connection';

// The package's default build imports node:fs, which breaks the dev bundle for phones.
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-browser.js');

/** An in-memory database that is saved to IndexedDB after each write. */
export async function openBrowserSqliteConnection(path: string): Promise<SqliteConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') });
  const database = new sqlJs.Database(await get<Uint8Array>(path));
  let isSavePending = false;

  function savePendingWrites(): void {
    if (isSavePending) {
      isSavePending = false;
      void set(path, database.export());
    }
  }

  // Transactions are synchronous, so a microtask never runs inside one.
  function scheduleSave(): void {
    if (!isSavePending) {
      isSavePending = true;
      queueMicrotask(savePendingWrites);
    }
  }

  function runScript(sql: string): void {
    database.exec(sql);
    scheduleSave();
  }

  return {
    // export() frees every prepared statement, so each execution prepares its own.
    prepareStatement: (sql) => ({
      selectRows(parameters) {
        const { columns = [], values = [] } = database.exec(sql, [...parameters])[0] ?? {};
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
      },
      run(parameters) {
        scheduleSave();
        return database.run(sql, [...parameters]).getRowsModified();
      },
      finalize: () => undefined,
    }),
    runScript,
    // A checkpoint has its own connection, whose copy must not be saved over a later edit.
    runScriptAsync: async (sql) => (sql === CHECKPOINT_SQL ? undefined : runScript(sql)),
    vacuumInto: (copyPath) => set(copyPath, database.run('VACUUM').export()),
    close() {
      savePendingWrites();
      database.close();
    },
  };
}
