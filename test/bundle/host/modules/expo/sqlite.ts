import BetterSqlite3 from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

/** By zero-based position. */
type Parameters = Record<number, unknown>;
type Row = unknown[];

interface RunResult {
  changes: number;
  firstRowValues: Row;
}

/** expo-sqlite has each function twice. Adds `execAsync` for `execSync`, and so on. */
function addAsyncFunctions({ prototype }: { prototype: object }): void {
  for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
    if (name.endsWith('Sync')) {
      Object.assign(prototype, {
        async [name.replace(/Sync$/, 'Async')](...args: unknown[]) {
          return value.apply(this, args);
        },
      });
    }
  }
}

/** Defines expo-sqlite on real files. See its SQLiteModule.swift. */
export function installSqlite(host: NativeHost): void {
  class NativeDatabase extends SharedObject {
    private readonly connection: BetterSqlite3.Database;

    constructor(databasePath: string) {
      super();
      this.connection = new BetterSqlite3(databasePath);
      host.exitListeners.push(() => this.connection.close());
    }
    initSync(): void {}
    isInTransactionSync(): boolean {
      return this.connection.inTransaction;
    }
    execSync(sql: string): void {
      this.connection.exec(sql);
    }
    prepareSync(nativeStatement: NativeStatement, sql: string): void {
      nativeStatement.statement = this.connection.prepare(sql);
    }
    closeSync(): void {
      this.connection.close();
    }
  }

  class NativeStatement extends SharedObject {
    declare statement: BetterSqlite3.Statement<unknown[], Row>;
    private remainingRows: Row[] = [];

    runSync(_database: NativeDatabase, primitiveParameters: Parameters, blobParameters: Parameters): RunResult {
      const parameters = Object.values({ ...primitiveParameters, ...blobParameters });
      if (!this.statement.reader) {
        return { changes: this.statement.run(parameters).changes, firstRowValues: [] };
      }
      this.remainingRows = this.statement.raw().all(parameters);
      return { changes: 0, firstRowValues: this.stepSync() ?? [] };
    }
    stepSync(): Row | null {
      const row = this.remainingRows.shift();
      return row ? convertRow(row) : null;
    }
    getAllSync(): Row[] {
      return this.remainingRows.splice(0).map(convertRow);
    }
    getColumnNamesSync(): string[] {
      return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
    }
    finalizeSync(): void {}
  }

  const convertRow = (row: Row): Row => row.map((value) => host.runtime.convertValue(value));
  const createParentDirectory = (filePath: string): void => void mkdirSync(path.dirname(filePath), { recursive: true });

  addAsyncFunctions(NativeDatabase);
  addAsyncFunctions(NativeStatement);
  host.defineExpoModule('ExpoSQLite', {
    NativeDatabase: host.createClass(NativeDatabase),
    NativeStatement: host.createClass(NativeStatement),
    defaultDatabaseDirectory: path.join(host.device.documentDirectory, 'SQLite'),
    ensureDatabasePathExistsSync: createParentDirectory,
    ensureDatabasePathExistsAsync: async (databasePath: string) => createParentDirectory(databasePath),
  });
}
