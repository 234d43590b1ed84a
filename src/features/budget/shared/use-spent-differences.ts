import { sumLaterTransactions } from '../../../core/domain/budget/category-activity';
import { listCountedCategories } from '../../../core/domain/budget/get-budget-month';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import type { Category } from '../../../core/domain/categories/list-category-groups';
import { summarizeUncategorizedTransactions } from '../../../core/domain/registers/uncategorized-transactions';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import { negateAmount, sumAmounts, type Amount } from '../../../core/foundation/money/amount';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useToday } from '../../../hooks/runtime/use-today';
import { useTranslator } from '../../../ui/use-translator';

/** Returns the signed sum of the transactions of `categories` after today. It is 0 unless `month` is the current one. */
export function useLaterAmount(month: Month, categories: readonly Category[]): Amount {
  const today = useToday();
  const amountsByCategoryId = useBudgetQuery(sumLaterTransactions, today);
  return month === getMonth(today) ? sumAmounts(categories, ({ id }) => amountsByCategoryId[id] ?? 0) : 0;
}

/** Returns the reasons why the Spent total of `view` differs from the month's spending report. */
export function useSpentDifferences(view: BudgetView): string[] {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const categories = listCountedCategories(view).expenseCategories.filter((category) => !category.isExcludedFromSpent);
  const laterSpending = negateAmount(useLaterAmount(view.month, categories));
  const uncategorizedSpending =
    useBudgetQuery(summarizeUncategorizedTransactions, view.month).amounts?.monthSpending ?? 0;
  const excludedSpending = view.displayedSpent - view.expenseTotals.spent;
  return [
    laterSpending !== 0 && t('includes {{amount}} dated later', { amount: formatAmount(laterSpending) }),
    uncategorizedSpending !== 0 && t('omits {{amount}} uncategorized', { amount: formatAmount(uncategorizedSpending) }),
    excludedSpending !== 0 && t('omits {{amount}} excluded', { amount: formatAmount(excludedSpending) }),
  ].filter((text) => text !== false);
}
