// Adds transfers to the budget in the directory of its argument until it is killed, and prints each id once it is saved.
import { writeSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { listAccounts } from '../../src/core/accounts/list-accounts';
import { openBudgetDirectory } from '../../src/core/sync/open-budget-directory';
import { insertTransfer } from '../support/builders';

void openBudgetDirectory(createNodeServices(process.argv[2]), '.').then((budget) => {
  const [fromAccount, toAccount] = listAccounts(budget.database);
  while (true) {
    const { sourceId } = insertTransfer(budget, { fromAccountId: fromAccount.id, toAccountId: toAccount.id });
    writeSync(1, `${sourceId}\n`);
  }
});
