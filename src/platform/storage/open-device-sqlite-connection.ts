import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../../core/storage/database/sqlite-connection';
import type { BackgroundReader, DatabaseFile } from '../../core/runtime/services';
import { toNativePath } from './device-file-system';

export async function openDeviceSqliteConnection(path: string): Promise<SqliteConnection> {
  const separatorIndex = path.lastIndexOf('/');
  const fileName = path.slice(separatorIndex + 1);
  const database = await openDatabaseAsync(
    fileName,
    { useNewConnection: true },
    toNativePath(path.slice(0, separatorIndex)),
  );
  return {
    prepareStatement(sql) {
      const statement = database.prepareSync(sql);
      return {
        selectRows: (parameters) => statement.executeSync([...parameters]).getAllSync(),
        run: (parameters) => statement.executeSync([...parameters]).changes,
        finalize() {
          try {
            statement.finalizeSync();
          } catch {
            // The statement is released anyway. finalizeSync only repeats the error of its last execution.
          }
        },
      };
    },
    runScript: (sql) => database.execSync(sql),
    runScriptAsync: (sql) => database.execAsync(sql),
    async vacuumInto(copyPath) {
      await database.runAsync('VACUUM INTO ?', toNativePath(copyPath));
    },
    close: () => database.closeSync(),
  };
}

/** Reads on a new connection, which blocks neither edits nor sync because the file is in WAL mode. */
export const deviceBackgroundReader: BackgroundReader = {
  async selectRows<Row>({ path }: DatabaseFile, sql: string): Promise<Row[]> {
    const connection = await openDatabaseAsync(path, { useNewConnection: true }, toNativePath(''));
    try {
      return await connection.getAllAsync<Row>(sql);
    } finally {
      await connection.closeAsync();
    }
  },
};
