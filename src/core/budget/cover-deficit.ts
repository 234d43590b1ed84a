import type { Change } from '../changes/change';
import { getMonth } from '../dates/month';
import { AppError } from '../errors/app-error';
import type { Amount } from '../money/amount';
import { getBudgetMonth } from './get-budget-month';
import { listMoveEndpoints, type MoveEndpoint } from './move-endpoints';
import { moveMoney, type MoneyMove } from './move-money';

/** Moves as much of the target's negative balance as the source holds. A null target is an overbudgeted month. */
export function coverDeficit(
  change: Change,
  cover: Pick<MoneyMove, 'month' | 'sourceCategoryId' | 'targetCategoryId'>,
): void {
  const endpoints = listMoveEndpoints(getBudgetMonth(change.database, cover.month, getMonth(change.today)));
  const deficit = -getBalance(endpoints, cover.targetCategoryId);
  const amount = Math.min(deficit, getBalance(endpoints, cover.sourceCategoryId));
  if (amount > 0) {
    moveMoney(change, { ...cover, amount, targetName: cover.targetCategoryId === null ? 'Overbudgeted' : undefined });
  }
}

function getBalance(endpoints: MoveEndpoint[], categoryId: string | null): Amount {
  const endpoint = endpoints.find(({ id }) => id === categoryId);
  if (endpoint === undefined) {
    throw new AppError('categoryDeleted', `categoryId ${categoryId} is not a live expense category`);
  }
  return endpoint.balance;
}
