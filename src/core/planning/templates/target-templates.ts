import { getBudgetTable } from '../../domain/budget/budget-type';
import { findCategory } from '../../domain/categories/list-category-groups';
import { addMonths, countMonthsBetween, toStoredMonth, type Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { filterTemplates, fromMajorUnits, type Template, type TemplateOfType } from './template';
import type { CategoryContext } from './template-context';

/** A template that saves an amount by a month. */
export type TargetTemplate = TemplateOfType<'by' | 'spend'>;

/** Returns the target's repeat interval in months, or 0 when it does not repeat. */
export function getRepeatMonthCount({ annual, repeat }: TargetTemplate): number {
  return annual ? (repeat || 1) * 12 : (repeat ?? 0);
}

/** Lists the targets that do not repeat and were due before `month`. */
export function listExpiredTargets(templates: readonly Template[], month: Month): TargetTemplate[] {
  return filterTemplates(templates, 'by', 'spend').filter(
    (target) => getRepeatMonthCount(target) === 0 && target.month < month,
  );
}

/** Counts the months from `month` to the next due month of `target`, which must not have expired. */
function countMonthsLeft(target: TargetTemplate, month: Month): number {
  const monthCount = countMonthsBetween(month, target.month);
  const repeatMonthCount = getRepeatMonthCount(target);
  return monthCount >= 0 ? monthCount : monthCount + Math.ceil(-monthCount / repeatMonthCount) * repeatMonthCount;
}

export function getNextDueMonth(target: TargetTemplate, month: Month): Month {
  return addMonths(month, countMonthsLeft(target, month));
}

function calculateInstallment(missingAmount: Amount, monthsLeft: number): Amount {
  return Math.max(0, Math.round(missingAmount / (monthsLeft + 1)));
}

/**
 * Returns the combined request of `targets`, which share one balance. Later ones are prorated to the nearest due month.
 */
export function calculateByAmount({ month, carried }: CategoryContext, targets: TemplateOfType<'by'>[]): Amount {
  const nearestMonthsLeft = targets.reduce(
    (least, target) => Math.min(least, countMonthsLeft(target, month)),
    Infinity,
  );
  const requiredBalance = sumAmounts(targets, (target) => {
    const amount = fromMajorUnits(target.amount);
    const monthsLeft = countMonthsLeft(target, month);
    const repeatMonthCount = getRepeatMonthCount(target);
    return Math.round(
      repeatMonthCount === 0
        ? (amount / (monthsLeft + 1)) * (nearestMonthsLeft + 1)
        : (amount / repeatMonthCount) * (repeatMonthCount - monthsLeft + nearestMonthsLeft),
    );
  });
  return calculateInstallment(requiredBalance - carried, nearestMonthsLeft);
}

/** Like `calculateByAmount`, but money spent since `target.from` still counts as saved. */
export function calculateSpendAmount(context: CategoryContext, target: TemplateOfType<'spend'>): Amount {
  const monthsLeft = countMonthsLeft(target, context.month);
  const elapsedMonthCount = countMonthsBetween(target.from, target.month) - monthsLeft;
  const savedAmount =
    elapsedMonthCount > 0 ? sumFundsSince(context, addMonths(context.month, -elapsedMonthCount)) : context.carried;
  return calculateInstallment(fromMajorUnits(target.amount) - savedAmount, monthsLeft);
}

/**
 * Returns the category's balance in `firstMonth` before spending, plus the amounts budgeted until the context's month.
 */
function sumFundsSince(context: CategoryContext, firstMonth: Month): Amount {
  const { database, budgetMonth, category, month } = context;
  const { balance = 0, spent = 0 } = findCategory(context.getOtherMonth(firstMonth).groups, category.id) ?? {};
  const laterMonths = database.selectRow<{ amount: number }>(
    `SELECT total(amount) AS amount FROM ${getBudgetTable(budgetMonth.budgetType)}
     WHERE month > ? AND month < ? AND category = ?`,
    [toStoredMonth(firstMonth), toStoredMonth(month), category.id],
  );
  return balance - spent + (laterMonths?.amount ?? 0);
}
