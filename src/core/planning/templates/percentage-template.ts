import type { BudgetMonth } from '../../domain/budget/get-budget-month';
import { addMonths } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { TemplateOfType } from './template';
import type { TemplateContext } from './template-context';

/** `source` is "all income", "available funds", or an income category's id or name. Returns null for any other. */
export function findPercentageBase(budgetMonth: BudgetMonth, source: string, availableFunds: Amount): Amount | null {
  const sourceName = source.toLowerCase();
  if (sourceName === 'all income') {
    return budgetMonth.incomeTotals.spent;
  }
  if (sourceName === 'available funds') {
    return availableFunds;
  }
  const category = budgetMonth.groups
    .flatMap((group) => group.categories)
    .find(({ id, name, isIncome }) => isIncome && (id === source || name.toLowerCase() === sourceName));
  return category?.spent ?? null;
}

export function calculatePercentageAmount(
  context: TemplateContext,
  { percent, previous, category }: TemplateOfType<'percentage'>,
  availableFunds: Amount,
): Amount {
  const budgetMonth = previous ? context.getOtherMonth(addMonths(context.month, -1)) : context.budgetMonth;
  const baseAmount = findPercentageBase(budgetMonth, category, availableFunds) ?? 0;
  return Math.max(0, Math.round(baseAmount * (percent / 100)));
}
