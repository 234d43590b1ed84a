import type { Translator } from '../../foundation/i18n/translator';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { BudgetType } from './budget-type';
import { listCountedCategories, type BudgetMonth, type CategoryMonth } from './get-budget-month';

export interface Assignment {
  categoryId: string;
  amount: Amount;
}

/**
 * Returns To Budget in an envelope budget, and the projected savings in a tracking budget. With `assignments`, it
 * returns the value after those amounts replace the budgeted ones.
 */
export function calculateUnassignedAmount(budgetMonth: BudgetMonth, assignments: readonly Assignment[] = []): Amount {
  const amountsByCategoryId = new Map(assignments.map(({ categoryId, amount }) => [categoryId, amount]));
  const sumBudgeted = (categories: CategoryMonth[]): Amount =>
    sumAmounts(categories, ({ id, budgeted }) => amountsByCategoryId.get(id) ?? budgeted);
  const { envelope } = budgetMonth;
  const { expenseCategories, incomeCategories } = listCountedCategories(budgetMonth);
  const funds = envelope === null ? sumBudgeted(incomeCategories) : envelope.toBudget + envelope.budgeted;
  return funds - sumBudgeted(expenseCategories);
}

/** Returns income minus spending. Categories that are excluded from the Spent totals still count. */
export function calculateActualSavings({ incomeTotals, expenseTotals }: BudgetMonth): Amount {
  return incomeTotals.spent + expenseTotals.spent;
}

/** Returns the name of the result of `calculateUnassignedAmount`. */
export function getUnassignedLabel(t: Translator, budgetType: BudgetType): string {
  return budgetType === 'envelope' ? t('To Budget') : t('Projected Savings');
}
