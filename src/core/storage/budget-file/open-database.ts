import { Database } from '../database/database';
import type { SqliteConnection } from '../database/sqlite-connection';

/** Configures `connection` and runs `prepareDatabase`. Closes the connection when either throws. */
export function openDatabase(
  connection: SqliteConnection,
  prepareDatabase: (database: Database) => void,
  openSecondConnection?: () => Promise<SqliteConnection>,
): Database {
  const database = new Database(connection, openSecondConnection);
  try {
    // synchronous = FULL makes a saved edit survive a power loss. A message may refer to a row that arrives later.
    // temp_store keeps the statement journal of a large insert off the disk, whatever the driver's default.
    // The cache can grow to 64 MB, which holds 100,000 transactions while their indexes are built.
    database.runScript(`
      PRAGMA busy_timeout = 5000;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = OFF;
      PRAGMA trusted_schema = OFF;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -64000;
    `);
    prepareDatabase(database);
    // The mode is stored in the file. It is set last, so that a file that `prepareDatabase` rejects stays unchanged.
    database.runScript('PRAGMA journal_mode = WAL');
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
