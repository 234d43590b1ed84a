import { getLatestTimestamp } from '../changes/message-log';
import { rebuildStoredSums } from '../changes/stored-sums';
import type { SyncState } from '../changes/sync-state';
import type { CryptoProvider } from '../crdt/crypto-provider';
import type { Database } from '../database/database';
import { migrateClientSchema } from '../database/migrate-client-schema';
import { queryBuilder } from '../database/query-builder';
import { AppError } from '../errors/app-error';
import { MIN_MIGRATION_ID } from './actual-migrations';
import { migrateActualSchema } from './migrate-actual-schema';
import { sanitizeSnapshot } from './sanitize-snapshot';

type BudgetIdentity = Pick<SyncState, 'fileId' | 'groupId' | 'keyId' | 'budgetName'>;

/** Turns a `db.sqlite` from the server into this phone's copy. */
export function prepareSnapshot(database: Database, identity: BudgetIdentity, cryptoProvider: CryptoProvider): void {
  if (database.selectRow('SELECT 1 FROM __migrations__ WHERE id = ?', [MIN_MIGRATION_ID]) === null) {
    throw new AppError('budgetTooOld', `The snapshot lacks migration ${MIN_MIGRATION_ID}`);
  }
  database.runTransaction(() => {
    sanitizeSnapshot(database);
    migrateClientSchema(database);
    rebuildStoredSums(database);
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
  // Reloads the schema, which discards the statistics that this connection has already read.
  database.runScript('PRAGMA writable_schema = RESET');
}

function createNodeId(cryptoProvider: CryptoProvider): string {
  return Array.from(cryptoProvider.getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
