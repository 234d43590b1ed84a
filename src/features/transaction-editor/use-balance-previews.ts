import { getOwedCategoryId } from '../../core/domain/categories/owed-category';
import { sumAmountsByCategory } from '../../core/domain/transactions/category-side';
import { getMonth } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetMonth, useRequestedMonth } from '../../hooks/domain/use-budget-month';
import { toTransactionDraft, type TransactionForm } from './transaction-form';

export interface BalancePreview {
  before: Amount;
  after: Amount;
}

/**
 * Returns the balance of each expense category of `form`, now and after a save, in the month of its date. `savedForm`
 * is the stored version, which the balances already include.
 */
export function useBalancePreviews(
  form: TransactionForm,
  savedForm: TransactionForm | undefined,
): Map<string | null, BalancePreview> {
  const { isHidden } = useMoneyFormatter();
  const { month, groups } = useBudgetMonth(useRequestedMonth(getMonth(form.date)));
  const newAmounts = useBudgetQuery(sumAmountsByCategory, toTransactionDraft(form));
  const savedAmounts = useBudgetQuery(sumAmountsByCategory, toTransactionDraft(savedForm ?? form));
  const owedCategoryId = useBudgetQuery(getOwedCategoryId);
  const savedMonth = savedForm && getMonth(savedForm.date);
  // Leaving an earlier month also changes what that month carries over, which only the save calculates.
  const leavesEarlierMonth = savedMonth !== undefined && savedMonth < month;
  if (isHidden || leavesEarlierMonth || month !== getMonth(form.date)) {
    return new Map();
  }
  const replacedAmounts = savedMonth === month ? savedAmounts : {};
  return new Map(
    groups
      .flatMap(({ categories }) => categories)
      .filter(({ id, isIncome }) => !isIncome && id !== owedCategoryId && id in newAmounts)
      .map(({ id, balance }) => [
        id,
        { before: balance, after: balance - (replacedAmounts[id] ?? 0) + (newAmounts[id] ?? 0) },
      ]),
  );
}
