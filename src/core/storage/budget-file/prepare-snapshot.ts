import { getLatestTimestamp } from '../changes/message-log';
import type { SyncState } from '../changes/sync-state';
import type { CryptoProvider } from '../crdt/crypto-provider';
import { Database } from '../database/database';
import { migrateClientSchema } from './migrate-client-schema';
import type { SqliteConnection } from '../database/sqlite-connection';
import { AppError } from '../../foundation/errors/app-error';
import { MIN_MIGRATION_ID } from './actual-migrations';
import { migrateActualSchema } from './migrate-actual-schema';
import { buildDropClientObjectStatements, buildTagConstraintStatements } from './schema-statements';

type BudgetIdentity = Pick<SyncState, 'fileId' | 'groupId' | 'keyId' | 'budgetName'>;

/** An interrupted preparation is discarded, so its writes need neither a journal file nor a flush. */
const PREPARATION_PRAGMAS_SQL = `
  PRAGMA trusted_schema = OFF;
  PRAGMA foreign_keys = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA journal_mode = MEMORY;
  PRAGMA cache_size = -64000`;

/** Changing the journal mode is a commit, and so flushes the whole file. */
const FLUSH_SQL = 'PRAGMA synchronous = FULL; PRAGMA journal_mode = WAL';

/** Runs `prepareSnapshot`, flushes the file off the JavaScript thread, and closes `connection`. */
export async function prepareSnapshotFile(
  connection: SqliteConnection,
  identity: BudgetIdentity,
  cryptoProvider: CryptoProvider,
): Promise<void> {
  const database = new Database(connection);
  try {
    database.runScript(PREPARATION_PRAGMAS_SQL);
    prepareSnapshot(database, identity, cryptoProvider);
    await connection.runScriptAsync(FLUSH_SQL);
  } finally {
    database.close();
  }
}

/** Turns a `db.sqlite` in Actual's format into this device's copy, which `buildIndexesAndSums` completes. */
export function prepareSnapshot(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  if (database.selectRow('SELECT 1 FROM __migrations__ WHERE id = ?', [MIN_MIGRATION_ID]) === null) {
    throw new AppError('budgetTooOld', `The snapshot lacks migration ${MIN_MIGRATION_ID}`);
  }
  database.runTransaction(() => sanitizeSchema(database));
  // Reloads the schema, which discards the statistics that this connection has already read.
  database.runScript('PRAGMA writable_schema = RESET');
  migrateClientSchema(database);
  migrateActualSchema(database);
  insertSyncState(database, identity, cryptoProvider);
}

/** Removes the parts of a downloaded schema that would change how this app's statements behave. */
function sanitizeSchema(database: Database): void {
  // The file's query statistics date from when it was nearly empty, and make SQLite scan tables instead of indexes.
  database.runScript('DROP TABLE IF EXISTS sqlite_stat1; DROP TABLE IF EXISTS sqlite_stat4');
  const statements = [
    // A trigger would write rows without messages, and `client_` tables would bring another device's node id and outbox.
    ...buildDropClientObjectStatements(database),
    // Two devices can create the same tag. With the constraint, arrival order would decide which row keeps the name.
    ...buildTagConstraintStatements(database, { isUnique: false }),
  ];
  statements.forEach((statement) => database.runScript(statement));
}

/** Stores `identity` and a new node id. This is the last write, so a partly prepared file cannot be synced. */
function insertSyncState(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  const { fileId, groupId, keyId, budgetName } = identity;
  database.runStatement(
    `INSERT INTO client_sync_state (file_id, group_id, key_id, budget_name, node_id, cursor, clock_offset_ms)
     VALUES (?, ?, ?, ?, ?, ?, 0)`,
    [fileId, groupId, keyId, budgetName, createNodeId(cryptoProvider), getLatestTimestamp(database)],
  );
}

/** The server silently drops a message whose timestamp it already has, so every copy needs its own node id. */
function createNodeId(cryptoProvider: CryptoProvider): string {
  return Array.from(cryptoProvider.getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
