import { getBudgetMonth } from '../budget/get-budget-month';
import { moveMoney } from '../budget/move-money';
import type { Budget } from '../changes/budget';
import type { Change } from '../changes/change';
import { commitChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { getToday } from '../dates/calendar-date';
import { getMonth, type Month } from '../dates/month';
import type { Amount } from '../money/amount';
import { getFundingRunKey, recordFundingRun, type FundingTrigger } from './funding-runs';
import { listFundingStatuses, type FundingStatus } from './list-funding-statuses';

export interface FundingMove {
  sourceCategoryId: string;
  targetCategoryId: string;
  /** Greater than zero. */
  amount: Amount;
}

/**
 * Runs each automation whose day has come and that no phone has run this month. Call it only after a successful sync.
 * Two phones that run at the same moment write the same absolute amounts, so the money still moves once.
 */
export function runDueFunding(budget: Budget): void {
  const today = getToday(budget.clock);
  const dueAutomations = listFundingStatuses(budget.database, today).filter(
    ({ nextRunDate }) => nextRunDate !== null && nextRunDate <= today,
  );
  if (dueAutomations.length > 0) {
    commitChange(budget, 'Ran funding automation', (change) =>
      runAutomations(change, dueAutomations, getMonth(today), 'schedule'),
    );
  }
}

/** Runs every automation without waiting for its day, and returns the moves. A fixed amount moves only once a month. */
export function runFundingNow(change: Change): FundingMove[] {
  const automations = listFundingStatuses(change.database, change.today).filter(
    ({ nextRunDate }) => nextRunDate !== null,
  );
  return runAutomations(change, automations, getMonth(change.today), 'user');
}

function runAutomations(
  change: Change,
  automations: FundingStatus[],
  month: Month,
  trigger: FundingTrigger,
): FundingMove[] {
  const moves: FundingMove[] = [];
  for (const automation of automations) {
    const { id, sourceCategoryId, targetCategoryId } = automation;
    const amount = calculateFundingAmount(change.database, automation, month);
    if (amount > 0) {
      moveMoney(change, { month, sourceCategoryId, targetCategoryId, amount });
      moves.push({ sourceCategoryId, targetCategoryId, amount });
    }
    // A run by the user that moves nothing does not replace the scheduled run.
    if (amount > 0 || trigger === 'schedule') {
      recordFundingRun(change, getFundingRunKey(id, month, trigger), amount);
    }
  }
  return moves;
}

function calculateFundingAmount(database: Database, automation: FundingStatus, month: Month): Amount {
  const { mode, amount, movedAmount, sourceCategoryId, targetCategoryId } = automation;
  const categories = getBudgetMonth(database, month, month).groups.flatMap((group) => group.categories);
  const getBalance = (categoryId: string): Amount => categories.find(({ id }) => id === categoryId)?.balance ?? 0;
  const neededAmount = amount - (mode === 'fixed' ? movedAmount : getBalance(targetCategoryId));
  return Math.max(0, Math.min(amount, neededAmount, getBalance(sourceCategoryId)));
}
