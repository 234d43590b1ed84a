import { rebuildStoredSums } from '../../src/core/changes/stored-sums';
import { openDatabase } from '../../src/core/database/open-database';
import { TRANSACTION_INDEX_STATEMENTS } from '../../src/core/database/transaction-indexes';
import { prepareSnapshot } from '../../src/core/sync/prepare-snapshot';

/** Opens a `db.sqlite` of Actual in the state that a download leaves it in, without a server. */
export function openSnapshot(connection, identity, cryptoProvider) {
  return openDatabase(connection, (database) => {
    prepareSnapshot(database, identity, cryptoProvider);
    database.runScript(TRANSACTION_INDEX_STATEMENTS.join(';'));
    rebuildStoredSums(database);
  });
}
