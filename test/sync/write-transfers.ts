// Adds transfers to the budget in the directory of its argument until it is killed, and prints each id once it is saved.
import crypto from 'node:crypto';
import { writeSync } from 'node:fs';
import { openNodeSqliteConnection } from '../../dev/node/open-node-sqlite-connection';
import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { openBudgetDirectory } from '../../src/core/storage/budget-file/open-budget-directory';
import { createCryptoProvider } from '../../src/platform/security/create-crypto-provider';
import { insertTransfer } from '../support/builders';

// The process starts many times, so it loads only the services that it uses.
const services = {
  clock: { getCurrentTime: Date.now },
  cryptoProvider: createCryptoProvider(crypto),
  openSqliteConnection: async (filePath) => openNodeSqliteConnection(filePath),
};

void openBudgetDirectory(services, process.argv[2]).then((budget) => {
  const [fromAccount, toAccount] = listAccounts(budget.database);
  while (true) {
    const { sourceId } = insertTransfer(budget, { fromAccountId: fromAccount.id, toAccountId: toAccount.id });
    writeSync(1, `${sourceId}\n`);
  }
});
