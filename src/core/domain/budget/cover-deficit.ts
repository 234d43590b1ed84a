import type { Change } from '../../storage/changes/change';
import { getMonth } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getBudgetMonth } from './get-budget-month';
import { listMoveEndpoints } from './move-endpoints';
import { moveMoney, type MoneyMove } from './move-money';

/**
 * Moves as much of the target's negative balance as the source holds, and returns the deficit that remains. A null
 * target is an overbudgeted month. A deleted category has no balance.
 */
export function coverDeficit(
  change: Change,
  cover: Pick<MoneyMove, 'month' | 'sourceCategoryId' | 'targetCategoryId'>,
): Amount {
  const endpoints = listMoveEndpoints(getBudgetMonth(change.database, cover.month, getMonth(change.today)));
  const getBalance = (categoryId: string | null): Amount => endpoints.find(({ id }) => id === categoryId)?.balance ?? 0;

  const deficit = Math.max(0, -getBalance(cover.targetCategoryId));
  const amount = Math.min(deficit, Math.max(0, getBalance(cover.sourceCategoryId)));
  const targetName = cover.targetCategoryId === null ? 'Overbudgeted' : undefined;
  moveMoney(change, { ...cover, amount, targetName, isCover: true });
  return deficit - amount;
}
