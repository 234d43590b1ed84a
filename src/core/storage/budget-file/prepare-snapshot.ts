import { getLatestTimestamp } from '../changes/message-log';
import type { SyncState } from '../changes/sync-state';
import type { CryptoProvider } from '../crdt/crypto-provider';
import { Database } from '../database/database';
import { migrateClientSchema } from './migrate-client-schema';
import type { SqliteConnection } from '../database/sqlite-connection';
import { AppError } from '../../foundation/errors/app-error';
import { MIN_MIGRATION_ID } from './actual-migrations';
import { migrateActualSchema } from './migrate-actual-schema';
import { sanitizeSnapshot } from './sanitize-snapshot';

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

/** Turns a `db.sqlite` from the server into this phone's copy. `runFirstSync` adds its transaction indexes and sums. */
export function prepareSnapshot(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  validateAndSanitize(database);
  migrateClientSchema(database);
  migrateActualSchema(database);
  insertSyncState(database, identity, cryptoProvider);
}

function validateAndSanitize(database: Database): void {
  if (database.selectRow('SELECT 1 FROM __migrations__ WHERE id = ?', [MIN_MIGRATION_ID]) === null) {
    throw new AppError('budgetTooOld', `The snapshot lacks migration ${MIN_MIGRATION_ID}`);
  }
  database.runTransaction(() => sanitizeSnapshot(database));
  // Reloads the schema, which discards the statistics that this connection has already read.
  database.runScript('PRAGMA writable_schema = RESET');
}

/** This is the last write, so a file that is not completely prepared cannot be synced. */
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
