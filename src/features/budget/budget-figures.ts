import { toActivity } from '../../core/domain/budget/category-progress';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { calculateUnassignedAmount, type Assignment } from '../../core/domain/budget/unassigned-amount';
import type { ViewOptions } from '../../core/domain/budget/view-settings';
import type { Amount } from '../../core/foundation/money/amount';

export interface Figure {
  label: string;
  amount: Amount;
}

type FigureSource = Pick<CategoryView, 'budgeted' | 'spent' | 'balance' | 'isIncome' | 'isBudgetable'>;

/** The balance of a category or group or, for income in an envelope budget, the amount received. */
export function getMainFigure(row: FigureSource): Figure {
  const balanceLabel = row.isIncome ? 'Expected' : 'Available';
  return row.isBudgetable ? { label: balanceLabel, amount: row.balance } : getActivityFigure(row);
}

export function getActivityFigure(row: Pick<FigureSource, 'spent' | 'isIncome'>): Figure {
  return { label: row.isIncome ? 'Received' : 'Spent', amount: toActivity(row.spent, row.isIncome) };
}

/** Those of Budgeted and Spent that the view options show. */
export function listOptionalFigures(
  row: Omit<FigureSource, 'balance'>,
  { hidesBudgeted, showsSpent }: ViewOptions,
): Figure[] {
  const figures = [!hidesBudgeted && { label: 'Budgeted', amount: row.budgeted }, showsSpent && getActivityFigure(row)];
  return row.isBudgetable ? figures.filter((figure) => figure !== false) : [];
}

export function getUnassignedFigure(view: BudgetView, assignments?: Assignment[]): Figure {
  const label = view.budgetType === 'envelope' ? 'To Budget' : 'Projected Savings';
  return { label, amount: calculateUnassignedAmount(view, assignments) };
}
