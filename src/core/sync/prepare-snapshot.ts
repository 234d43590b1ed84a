import { getLatestTimestamp } from '../changes/message-log';
import { addToStoredSums, rebuildStoredSums } from '../changes/stored-sums';
import type { SyncState } from '../changes/sync-state';
import type { CryptoProvider } from '../crdt/crypto-provider';
import { Database } from '../database/database';
import { migrateClientSchema, TRANSACTION_INDEX_STATEMENTS } from '../database/migrate-client-schema';
import { queryBuilder } from '../database/query-builder';
import { scanTransactions } from '../database/scan-transactions';
import type { SqliteConnection } from '../database/sqlite-connection';
import { toStoredDate } from '../dates/calendar-date';
import { AppError } from '../errors/app-error';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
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

const SCAN_RANGE = { startDate: '1900-01-01', endDate: '9999-12-31' };

/** Turns a `db.sqlite` from the server into this phone's copy in one synchronous step, which suits a small file. */
export function prepareSnapshot(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  validateAndSanitize(database);
  addClientSchema(database, identity, cryptoProvider);
  rebuildStoredSums(database);
}

/** `prepareSnapshot` for a file of any size. It builds the indexes off the JavaScript thread, and closes `connection`. */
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
    addClientSchema(database, identity, cryptoProvider);
    await buildStoredSums(database, signal);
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

function addClientSchema(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  database.runTransaction(() => {
    migrateClientSchema(database);
    migrateActualSchema(database);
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
  });
}

async function buildStoredSums(database: Database, signal: AbortSignal | undefined): Promise<void> {
  await scanTransactions(database, { ...SCAN_RANGE, signal }, ([startDate, endDate]) =>
    addToStoredSums(database, { sql: 'date >= ? AND date < ?', parameters: [startDate, endDate + 1] }, 1),
  );
  // A transaction with a corrupt date is outside the scan, but counts towards its account's balance.
  addToStoredSums(database, { sql: 'date < ?', parameters: [toStoredDate(SCAN_RANGE.startDate)] }, 1);
  addToStoredSums(database, { sql: 'date >= ?', parameters: [toStoredDate(SCAN_RANGE.endDate) + 1] }, 1);
}

function createNodeId(cryptoProvider: CryptoProvider): string {
  return Array.from(cryptoProvider.getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
