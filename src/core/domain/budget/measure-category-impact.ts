import { getMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import { getOwedCategoryId } from '../categories/owed-category';
import { getBudgetMonth, type CategoryMonth } from './get-budget-month';

export interface CategoryImpact {
  categoryId: string;
  name: string;
  month: Month;
  /** An income category has no balance, so its amounts are what it has received in `month`. */
  isIncome: boolean;
  /** The balance of the owed category is normally negative. */
  isOwed: boolean;
  oldAmount: Amount;
  newAmount: Amount;
  /** The write lowered the balance to a negative amount that does not roll over. */
  isOverspent: boolean;
}

/** Runs `writeTransactions`, and returns the categories whose transactions and balance it changed in `months`. */
export function measureCategoryImpact(
  change: Change,
  months: readonly Month[],
  writeTransactions: () => void,
): CategoryImpact[] {
  const snapshots = [...new Set(months)]
    .sort()
    .map((month) => ({ month, oldCategoriesById: getCategoriesById(change, month) }));
  writeTransactions();
  const owedCategoryId = getOwedCategoryId(change.database);
  return snapshots.flatMap(({ month, oldCategoriesById }) =>
    [...getCategoriesById(change, month).values()].flatMap((category) => {
      const { id, name, isIncome, spent, hasCarryover } = category;
      const oldCategory = oldCategoriesById.get(id) ?? category;
      const oldAmount = getDisplayedAmount(oldCategory);
      const newAmount = getDisplayedAmount(category);
      const isAffected = oldCategory.spent !== spent && oldAmount !== newAmount;
      const isOverspent = !isIncome && !hasCarryover && newAmount < Math.min(0, oldAmount);
      const isOwed = id === owedCategoryId;
      return isAffected ? { categoryId: id, name, month, isIncome, isOwed, oldAmount, newAmount, isOverspent } : [];
    }),
  );
}

function getCategoriesById({ database, today }: Change, month: Month): Map<string, CategoryMonth> {
  const categories = getBudgetMonth(database, month, getMonth(today)).groups.flatMap((group) => group.categories);
  return new Map(categories.map((category) => [category.id, category]));
}

function getDisplayedAmount({ isIncome, spent, balance }: CategoryMonth): Amount {
  return isIncome ? spent : balance;
}
