import { toActivity } from '../../../core/domain/budget/category-progress';
import type { BudgetView, CategoryView } from '../../../core/domain/budget/get-budget-view';
import {
  calculateUnassignedAmount,
  getUnassignedLabel,
  type Assignment,
} from '../../../core/domain/budget/unassigned-amount';
import type { ViewOptions } from '../../../core/domain/budget/view-settings';
import type { Translator } from '../../../core/foundation/i18n/translator';
import type { Amount } from '../../../core/foundation/money/amount';

export interface LabeledAmount {
  label: string;
  amount: Amount;
}

type RowAmounts = Pick<CategoryView, 'budgeted' | 'spent' | 'balance' | 'isIncome' | 'isBudgetable'>;

/** Returns the balance of the category or group `row` or, for income in an envelope budget, the amount received. */
export function getPrimaryAmount(t: Translator, row: RowAmounts): LabeledAmount {
  const balanceLabel = row.isIncome ? t('Expected') : t('Available');
  return row.isBudgetable ? { label: balanceLabel, amount: row.balance } : getActivityAmount(t, row);
}

export function getActivityAmount(t: Translator, row: Pick<RowAmounts, 'spent' | 'isIncome'>): LabeledAmount {
  return { label: row.isIncome ? t('Received') : t('Spent'), amount: toActivity(row.spent, row.isIncome) };
}

/** Returns those of Budgeted and Spent that the view options show for `row`. */
export function listOptionalAmounts(
  t: Translator,
  row: Omit<RowAmounts, 'balance'>,
  { hidesBudgeted, showsSpent }: ViewOptions,
): LabeledAmount[] {
  const amounts = [
    !hidesBudgeted && { label: t('Budgeted'), amount: row.budgeted },
    showsSpent && getActivityAmount(t, row),
  ];
  return row.isBudgetable ? amounts.filter((amount) => amount !== false) : [];
}

export function getUnassignedAmount(t: Translator, view: BudgetView, assignments?: Assignment[]): LabeledAmount {
  return { label: getUnassignedLabel(t, view.budgetType), amount: calculateUnassignedAmount(view, assignments) };
}
