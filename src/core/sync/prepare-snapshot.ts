import { getLatestTimestamp } from '../changes/message-log';
import { REBUILD_STORED_SUMS_SQL, rebuildStoredSums } from '../changes/stored-sums';
import type { SyncState } from '../changes/sync-state';
import type { CryptoProvider } from '../crdt/crypto-provider';
import { Database } from '../database/database';
import { TRANSACTION_INDEX_STATEMENTS } from '../database/migrate-client-schema';
import { queryBuilder } from '../database/query-builder';
import type { SqliteConnection } from '../database/sqlite-connection';
import { AppError } from '../errors/app-error';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { MIN_MIGRATION_ID } from './actual-migrations';
import { migrateSchemas } from './open-budget-directory';
import { sanitizeSnapshot } from './sanitize-snapshot';

type BudgetIdentity = Pick<SyncState, 'fileId' | 'groupId' | 'keyId' | 'budgetName'>;

/** An interrupted preparation is discarded, so its writes need neither a journal file nor a flush. */
const PREPARATION_PRAGMAS_SQL = `
  PRAGMA trusted_schema = OFF;
  PRAGMA foreign_keys = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA journal_mode = MEMORY;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -64000`;

/** Changing the journal mode is a commit, and so flushes the whole file. */
const FLUSH_SQL = 'PRAGMA synchronous = FULL; PRAGMA journal_mode = WAL';

/** Turns a `db.sqlite` from the server into this phone's copy in one synchronous step, which suits a small file. */
export function prepareSnapshot(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  validateAndSanitize(database);
  database.runTransaction(() => migrateSchemas(database));
  rebuildStoredSums(database);
  insertSyncState(database, identity, cryptoProvider);
}

/**
 * `prepareSnapshot` for a file of any size. It builds the indexes and the sums and flushes the file off the JavaScript
 * thread, and closes `connection`.
 */
export async function prepareSnapshotAsync(
  connection: SqliteConnection,
  identity: BudgetIdentity,
  cryptoProvider: CryptoProvider,
  signal?: AbortSignal,
): Promise<void> {
  const database = new Database(connection);
  try {
    database.runScript(PREPARATION_PRAGMAS_SQL);
    validateAndSanitize(database);
    for (const statement of TRANSACTION_INDEX_STATEMENTS) {
      await connection.runScriptAsync(statement);
      await yieldToEventLoop(signal);
    }
    database.runTransaction(() => migrateSchemas(database));
    await connection.runScriptAsync(REBUILD_STORED_SUMS_SQL);
    await yieldToEventLoop(signal);
    insertSyncState(database, identity, cryptoProvider);
    await connection.runScriptAsync(FLUSH_SQL);
  } finally {
    database.close();
  }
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
  database.runStatement(
    queryBuilder.insertInto('client_sync_state').values({
      file_id: identity.fileId,
      group_id: identity.groupId,
      key_id: identity.keyId,
      budget_name: identity.budgetName,
      // The server silently drops a message whose timestamp it already has, so every copy needs its own node id.
      node_id: createNodeId(cryptoProvider),
      cursor: getLatestTimestamp(database),
      clock_offset_ms: 0,
    }),
  );
}

function createNodeId(cryptoProvider: CryptoProvider): string {
  return Array.from(cryptoProvider.getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
