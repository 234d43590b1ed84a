import { getCategoryMonthNoteId, getMonthNoteId } from '../../domain/budget/budget-notes';
import { holdForNextMonth } from '../../domain/budget/hold-money';
import { moveMoney } from '../../domain/budget/move-money';
import { assignAmount, setCarryover, writeBudgetRows } from '../../domain/budget/write-budget-rows';
import { setNote } from '../../domain/preferences/notes';
import { setPreference } from '../../domain/preferences/preferences';
import { addMonths, getMonth, listMonths, type Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE } from '../../foundation/money/amount';
import { saveFundingAutomation } from '../../planning/funding/funding-automation';
import { getFundingRunKey } from '../../planning/funding/funding-runs';
import { planTemplates } from '../../planning/templates/plan-templates';
import { HELD_AMOUNT, INITIAL_EMERGENCY_FUND, MONTHLY_BUDGET } from './household-plan';
import type { SampleContext } from './sample-context';

/** Budgets each month from `firstMonth` on, and adds notes, a funding automation and targets. */
export function addSamplePlans(context: SampleContext, firstMonth: Month): void {
  const currentMonth = getMonth(context.change.today);
  assignAmounts(context, firstMonth, currentMonth);
  addNotes(context, currentMonth);
  addFunding(context, currentMonth);
  addTargets(context, currentMonth);
}

function assignAmounts({ change, getCategoryId }: SampleContext, firstMonth: Month, currentMonth: Month): void {
  const amounts = Object.values(MONTHLY_BUDGET).flatMap((categories) => Object.entries(categories));
  const assignments = listMonths(firstMonth, currentMonth).flatMap((month) =>
    amounts.map(([name, amount]) => ({ month, categoryId: getCategoryId(name), amount: amount * AMOUNT_SCALE })),
  );
  writeBudgetRows(change, assignments);
  setCarryover(change, { month: firstMonth, categoryId: getCategoryId('Health'), hasCarryover: true });
  const amount = INITIAL_EMERGENCY_FUND * AMOUNT_SCALE;
  assignAmount(change, { month: firstMonth, categoryId: getCategoryId('Emergency Fund'), amount });
  holdForNextMonth(change, { month: addMonths(currentMonth, -1), amount: HELD_AMOUNT * AMOUNT_SCALE });
}

function addNotes({ change, t, getCategoryId }: SampleContext, month: Month): void {
  const categoryId = getCategoryId('Entertainment');
  setNote(change, getMonthNoteId(month), t('Car service is due this month.'));
  setNote(change, categoryId, t('Films, books and concerts.'));
  setNote(change, getCategoryMonthNoteId(categoryId, month), t('The festival passes are a one-off.'));
}

/** Adds an automation that has already run in `month`, so that opening the budget moves no money. */
function addFunding({ change, getCategoryId }: SampleContext, month: Month): void {
  const move = { sourceCategoryId: getCategoryId('Clothing'), targetCategoryId: getCategoryId('Gifts'), amount: 1500 };
  const automationId = saveFundingAutomation(change, null, { ...move, mode: 'fixed', runDay: 1 });
  setPreference(change, getFundingRunKey(automationId, month, 'schedule'), String(move.amount));
  moveMoney(change, { ...move, month });
}

/** Adds templates and their goals for `month`, and leaves every budgeted amount as it is. */
function addTargets({ change, t, getCategoryId }: SampleContext, month: Month): void {
  const notesByCategory = {
    Groceries: '#template 680',
    'Dining Out': '#template-2 average 3 months',
    Fuel: '#template up to 300 hold',
    Rent: '#template 1850',
    Electricity: '#template average 6 months [increase 5%]',
    Internet: '#template 65',
    'Car Payment': '#template 345',
    'Emergency Fund': `${t('Four months of expenses')}\n#template-1 400\n#goal 20000`,
    Vacation: `#template-3 7200 by ${addMonths(month, 5)}`,
    Retirement: '#template-1 10% of all income',
  };
  setPreference(change, 'flags.goalTemplatesEnabled', 'true');
  Object.entries(notesByCategory).forEach(([name, note]) => setNote(change, getCategoryId(name), note));
  const { assignments } = planTemplates(change.database, { month, mode: 'overwrite' }, change.today);
  const goals = assignments.map(({ categoryId, goal }) => ({ month, categoryId, goal }));
  writeBudgetRows(change, goals);
}
