import { negateAmount, type Amount } from '../../foundation/money/amount';
import { calculateGoalShortfall } from './category-goals';
import type { CategoryMonth } from './get-budget-month';
import type { CategoryView } from './get-budget-view';

export type CategoryStatus = 'overspent' | 'underfunded' | 'funded' | 'neutral';

/** Converts a signed sum to the amount spent or, for income, the amount received. */
export function toActivity(spent: Amount, isIncome: boolean): Amount {
  return isIncome ? spent : negateAmount(spent);
}

export function getCategoryStatus(category: CategoryView): CategoryStatus {
  if (category.balance < 0 && !category.isIncome) {
    return 'overspent';
  }
  if (category.goal === null) {
    return 'neutral';
  }
  return calculateGoalShortfall(category.goal, category) > 0 ? 'underfunded' : 'funded';
}

/** The used fraction of the budgeted and carried money, from 0 to 1, or with `isInverse` the remaining fraction. */
export function calculateProgress(
  { budgeted, carried, spent, isIncome }: Pick<CategoryMonth, 'budgeted' | 'carried' | 'spent' | 'isIncome'>,
  isInverse: boolean,
): number {
  const funds = budgeted + carried;
  const activity = toActivity(spent, isIncome);
  if (funds <= 0) {
    const isFull = isInverse ? activity < funds : activity > funds;
    return isFull ? 1 : 0;
  }
  const usedFraction = Math.min(1, Math.max(0, activity / funds));
  return isInverse ? 1 - usedFraction : usedFraction;
}
