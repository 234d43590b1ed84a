import BetterSqlite3 from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

/** The native half of expo-sqlite, as its NativeDatabase.ts and NativeStatement.ts declare it, on files under `rootDirectory`. */
export function createNativeSqlite(rootDirectory) {
  const createParentDirectory = (databasePath) =>
    mkdirSync(path.join(rootDirectory, path.dirname(databasePath)), { recursive: true });

  class NativeDatabase {
    constructor(databasePath) {
      this.connection = new BetterSqlite3(path.join(rootDirectory, databasePath));
    }
    initSync() {}
    async initAsync() {}
    isInTransactionSync() {
      return this.connection.inTransaction;
    }
    execSync(sql) {
      this.connection.exec(sql);
    }
    prepareSync(nativeStatement, sql) {
      nativeStatement.statement = this.connection.prepare(sql);
    }
    closeSync() {
      this.connection.close();
    }
  }

  class NativeStatement {
    runSync(_database, primitiveParameters, blobParameters) {
      const parameters = Object.values({ ...primitiveParameters, ...blobParameters });
      if (!this.statement.reader) {
        return { changes: this.statement.run(parameters).changes, firstRowValues: [] };
      }
      const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(parameters);
      this.remainingRows = remainingRows;
      return { changes: 0, firstRowValues };
    }
    stepSync() {
      return this.remainingRows.shift();
    }
    getAllSync() {
      return this.remainingRows;
    }
    getColumnNamesSync() {
      return this.statement.columns().map(({ name }) => name);
    }
    finalizeSync() {}
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/mock/document/SQLite',
    ensureDatabasePathExistsSync: createParentDirectory,
    ensureDatabasePathExistsAsync: async (databasePath) => createParentDirectory(databasePath),
  };
}
