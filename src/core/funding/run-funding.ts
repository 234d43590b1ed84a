import { getBudgetMonth } from '../budget/get-budget-month';
import { findCategory } from '../budget/list-category-groups';
import { moveMoney } from '../budget/move-money';
import type { Budget } from '../changes/budget';
import type { Change } from '../changes/change';
import { commitChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { getToday } from '../dates/calendar-date';
import { getMonth, type Month } from '../dates/month';
import { sumAmounts, type Amount } from '../money/amount';
import type { FundingAutomation } from './funding-automation';
import { getFundingRunKey, getMonthlyFundingRuns, recordFundingRun, type FundingTrigger } from './funding-runs';
import { listFundingStatuses } from './list-funding-statuses';

export interface FundingMove {
  sourceCategoryId: string;
  targetCategoryId: string;
  /** Greater than zero. */
  amount: Amount;
}

interface FundingRun {
  automation: FundingAutomation;
  /** The month that the run counts for. The money always moves in the current month, where the source's balance is. */
  month: Month;
}

/**
 * Makes each automation's oldest run that is due and that no phone has made. Call it only after a successful sync.
 * Two phones that run at the same moment write the same absolute amounts, so the money still moves once.
 */
export function runDueFunding(budget: Budget): void {
  const today = getToday(budget.clock);
  const dueRuns = listFundingStatuses(budget.database, today).flatMap(({ nextRunDate, ...automation }) =>
    nextRunDate !== null && nextRunDate <= today ? [{ automation, month: getMonth(nextRunDate) }] : [],
  );
  if (dueRuns.length > 0) {
    commitChange(budget, 'Ran funding automation', (change) => executeRuns(change, dueRuns, 'schedule'));
  }
}

/** Runs every automation without waiting for its day, and returns the moves. A fixed amount moves only once a month. */
export function runFundingNow(change: Change): FundingMove[] {
  const runs = listFundingStatuses(change.database, change.today)
    .filter(({ nextRunDate }) => nextRunDate !== null)
    .map((automation) => ({ automation, month: getMonth(change.today) }));
  return executeRuns(change, runs, 'user');
}

function executeRuns(change: Change, runs: FundingRun[], trigger: FundingTrigger): FundingMove[] {
  const currentMonth = getMonth(change.today);
  const { groups } = getBudgetMonth(change.database, currentMonth, currentMonth);
  const moves: FundingMove[] = [];

  // Adding up the earlier moves is much cheaper than calculating the month again after each one.
  const getBalance = (categoryId: string): Amount =>
    (findCategory(groups, categoryId)?.balance ?? 0) +
    sumAmounts(moves, (move) => (move.targetCategoryId === categoryId ? move.amount : 0)) -
    sumAmounts(moves, (move) => (move.sourceCategoryId === categoryId ? move.amount : 0));

  for (const run of runs) {
    const { id, sourceCategoryId, targetCategoryId } = run.automation;
    const amount = calculateFundingAmount(change.database, run, getBalance);
    if (amount > 0) {
      moveMoney(change, { month: currentMonth, sourceCategoryId, targetCategoryId, amount });
      moves.push({ sourceCategoryId, targetCategoryId, amount });
    }
    // A run by the user that moves nothing does not replace the scheduled run.
    if (amount > 0 || trigger === 'schedule') {
      recordFundingRun(change, getFundingRunKey(id, run.month, trigger), amount);
    }
  }
  return moves;
}

function calculateFundingAmount(
  database: Database,
  { automation, month }: FundingRun,
  getBalance: (categoryId: string) => Amount,
): Amount {
  const { id, mode, amount, sourceCategoryId, targetCategoryId } = automation;
  const { movedAmount } = getMonthlyFundingRuns(database, id, month);
  const neededAmount = amount - (mode === 'fixed' ? movedAmount : getBalance(targetCategoryId));
  return Math.max(0, Math.min(amount, neededAmount, getBalance(sourceCategoryId)));
}
