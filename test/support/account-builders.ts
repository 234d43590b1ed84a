import { createAccountGroup } from '../../src/core/domain/accounts/account-groups';
import { createAccount } from '../../src/core/domain/accounts/create-account';
import { runCommand } from './test-budget';

/** Unlike `insertAccount`, this runs `createAccount`, which validates `draft` and adds its starting balance. */
export function addAccount(budget, draft) {
  return runCommand(budget, (change) => createAccount(change, { name: 'Wallet', ...draft }));
}

export function addAccountGroup(budget, name = 'Bank') {
  return runCommand(budget, (change) => createAccountGroup(change, name));
}

/** Adds the group "Bank" with one account for each name in `balancesByName`, and returns the group's id. */
export function addBankGroup(budget, balancesByName) {
  const groupId = addAccountGroup(budget, 'Bank');
  Object.entries(balancesByName).forEach(([name, startingBalance]) =>
    addAccount(budget, { name, groupId, startingBalance }),
  );
  return groupId;
}
