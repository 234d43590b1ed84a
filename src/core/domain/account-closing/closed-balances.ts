// No total includes a closed account, so its balance must stay zero.
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { Amount } from '../../foundation/money/amount';
import { skipMissedPostings } from '../schedules/missed-postings';

interface ClosedBalance {
  id: string;
  name: string;
  balance: Amount;
}

/** Rolls back a change that would leave money in `accounts`, so that the user can be asked first. */
export class ClosedBalanceError extends Error {
  readonly accounts: ClosedBalance[];

  constructor(accounts: ClosedBalance[]) {
    super(`The change would leave a balance in closed account ${accounts.map(({ id }) => id).join(', ')}`);
    this.accounts = accounts;
  }
}

/** Returns the closed and deleted accounts whose balance is not zero. */
export function listClosedBalances(database: Database): ClosedBalance[] {
  return database.selectRows<ClosedBalance>(
    `SELECT id, IFNULL(name, '') AS name, leaf_balance AS balance
     FROM accounts JOIN client_account_sums sums ON sums.account_id = accounts.id
     WHERE (closed = 1 OR tombstone = 1) AND leaf_balance != 0 ORDER BY sort_order, id`,
  );
}

/** Runs `runCommand`, and throws `ClosedBalanceError` when it leaves a closed account with a new balance other than zero. */
export function guardClosedAccounts<Value>(change: Change, runCommand: (change: Change) => Value): Value {
  const { value, accounts } = trackClosedBalances(change, runCommand);
  if (accounts.length > 0) {
    throw new ClosedBalanceError(accounts);
  }
  return value;
}

/** Like `guardClosedAccounts`, but reopens those accounts. */
export function reopenAffectedAccounts<Value>(change: Change, runCommand: (change: Change) => Value): Value {
  const { value, accounts } = trackClosedBalances(change, runCommand);
  accounts.forEach(({ id }) => restoreAccount(change, id));
  return value;
}

function trackClosedBalances<Value>(
  change: Change,
  runCommand: (change: Change) => Value,
): { value: Value; accounts: ClosedBalance[] } {
  const { database } = change;
  const previousBalances = new Map(listClosedBalances(database).map(({ id, balance }) => [id, balance]));
  const value = runCommand(change);
  const accounts = listClosedBalances(database).filter(({ id, balance }) => previousBalances.get(id) !== balance);
  return { value, accounts };
}

/** Reopens a closed account, or restores a deleted one with its transfer payee. Its schedules continue from today. */
export function restoreAccount(change: Change, accountId: string): void {
  const payees = change.database.selectRows<{ id: string }>('SELECT id FROM payees WHERE transfer_acct = ?', [
    accountId,
  ]);
  payees.forEach(({ id }) => change.updateRow('payees', id, { tombstone: 0 }));
  change.updateRow('accounts', accountId, { closed: 0, tombstone: 0 });
  skipMissedPostings(change, accountId);
}
