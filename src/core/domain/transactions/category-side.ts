import type { Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { findPayee } from '../payees/payee-queries';
import type { TransactionDraft } from './transaction-draft';

/**
 * Returns which row stores the category of a transaction in `accountId` with `payeeId`. Only money that enters or
 * leaves the budget has one, so in a transfer it is the on-budget side, and only when the other account is off-budget.
 */
export function getCategorySide(
  database: Database,
  accountId: string,
  payeeId: string | null,
): 'own' | 'counterpart' | 'none' {
  const transferAccountId = findPayee(database, payeeId)?.transferAccountId ?? null;
  const isOwnSideOnBudget = isOnBudgetAccount(database, accountId);
  const isOtherSideOnBudget = isOnBudgetAccount(database, transferAccountId);
  if (isOwnSideOnBudget === isOtherSideOnBudget) {
    return 'none';
  }
  return isOwnSideOnBudget ? 'own' : 'counterpart';
}

/** Returns the amount that `draft` adds to the balance of each category, by category id. */
export function sumAmountsByCategory(database: Database, draft: TransactionDraft): Record<string, Amount> {
  const sums: Record<string, Amount> = {};
  for (const { amount, categoryId, payeeId = null } of draft.children?.length ? draft.children : [draft]) {
    const side = getCategorySide(database, draft.accountId, payeeId);
    if (categoryId && side !== 'none') {
      sums[categoryId] = (sums[categoryId] ?? 0) + (side === 'own' ? amount : -amount);
    }
  }
  return sums;
}

function isOnBudgetAccount(database: Database, accountId: string | null): boolean {
  return database.selectRow('SELECT 1 FROM accounts WHERE id = ? AND offbudget = 0', [accountId]) !== null;
}
