import { getMonth, type Month } from '../../foundation/dates/month';
import { assertValidAmount, type Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { listCategoryGroups } from '../categories/list-category-groups';
import { getBudgetMonth } from './get-budget-month';
import { writeBudgetRows } from './write-budget-rows';

/**
 * Returns the amount that `month` can still hold for the next one. It is 0 while income is held automatically, because
 * a manual hold would replace that amount instead of adding to it.
 */
export function getHoldableAmount(database: Database, month: Month, currentMonth: Month): Amount {
  const { envelope } = getBudgetMonth(database, month, currentMonth);
  if (envelope === null || envelope.heldForNextMonth !== getManualHold(database, month)) {
    return 0;
  }
  return Math.max(0, envelope.toBudget);
}

/** Adds `amount`, limited to To Budget, to the money that the month holds for the next one. */
export function holdForNextMonth(change: Change, { month, amount }: { month: Month; amount: Amount }): void {
  assertValidAmount(amount);
  const heldAmount = Math.min(amount, getHoldableAmount(change.database, month, getMonth(change.today)));
  if (heldAmount > 0) {
    change.updateRow('zero_budget_months', month, { buffered: getManualHold(change.database, month) + heldAmount });
  }
}

/** Releases the manual hold or, when there is none, this month's automatic hold of income. */
export function releaseHold(change: Change, month: Month): void {
  const { buffered, carryover } = getMonthInputs(change.database, 'zero_budgets', month);
  if (buffered !== 0) {
    return change.updateRow('zero_budget_months', month, { buffered: 0 });
  }
  const heldCategories = listCategoryGroups(change.database)
    .flatMap((group) => group.categories)
    .filter(({ id, isIncome }) => isIncome && carryover[id] === 1);
  writeBudgetRows(
    change,
    heldCategories.map(({ id }) => ({ month, categoryId: id, hasCarryover: false })),
  );
}

function getManualHold(database: Database, month: Month): Amount {
  return getMonthInputs(database, 'zero_budgets', month).buffered;
}
