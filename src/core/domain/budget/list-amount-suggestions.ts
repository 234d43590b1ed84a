import { addMonths, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { getBudgetTable, getBudgetType } from './budget-type';
import { calculateCategoryAverage } from './calculate-category-average';
import { calculateGoalShortfall, toActivity } from './category-progress';
import type { CategoryView } from './get-budget-view';

export interface AmountSuggestion {
  kind: 'goal' | 'lastMonth' | 'threeMonthAverage';
  amount: Amount;
}

/** Returns the positive amounts to suggest for `category` in `month`, except the one that is already budgeted. */
export function listAmountSuggestions(
  database: Database,
  { category, month, currentMonth }: { category: CategoryView; month: Month; currentMonth: Month },
): AmountSuggestion[] {
  const { id: categoryId, goal, budgeted, isIncome } = category;
  const lastMonth = getMonthInputs(database, getBudgetTable(getBudgetType(database)), addMonths(month, -1));
  const average = calculateCategoryAverage(database, { categoryId, month, currentMonth, monthCount: 3 });
  const suggestions: AmountSuggestion[] = [
    { kind: 'goal', amount: goal === null ? 0 : budgeted + calculateGoalShortfall(goal, category) },
    { kind: 'lastMonth', amount: lastMonth.budgeted[categoryId] ?? 0 },
    { kind: 'threeMonthAverage', amount: toActivity(average, isIncome) },
  ];
  return suggestions.filter(({ amount }) => amount > 0 && amount !== budgeted);
}
