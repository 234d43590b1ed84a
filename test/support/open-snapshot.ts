import { rebuildStoredSums } from '../../src/core/storage/changes/stored-sums';
import { openDatabase } from '../../src/core/storage/budget-file/open-database';
import { TRANSACTION_INDEX_STATEMENTS } from '../../src/core/storage/budget-file/transaction-indexes';
import { prepareSnapshot } from '../../src/core/storage/budget-file/prepare-snapshot';

/** Opens a `db.sqlite` of Actual in the state that a download leaves it in, without a server. */
export function openSnapshot(connection, identity, cryptoProvider) {
  return openDatabase(connection, (database) => {
    prepareSnapshot(database, identity, cryptoProvider);
    database.runScript(TRANSACTION_INDEX_STATEMENTS.join(';'));
    rebuildStoredSums(database);
  });
}
