import { type } from 'arktype';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import { moveMoney } from '../../domain/budget/move-money';
import { setPreference } from '../../domain/preferences/preferences';
import { getToday, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getDateInMonth } from '../../foundation/dates/get-date-in-month';
import { getMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { commitChange } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import type { Setting } from '../../storage/settings/settings-store';
import { getCatchUpKey, getFundingRunKey, type FundingTrigger } from './funding-runs';
import { listFundingStatuses, type FundingStatus } from './list-funding-statuses';

const fundingMoveSchema = type({
  sourceCategoryId: 'string',
  targetCategoryId: 'string',
  amount: 'number > 0',
  /** The month whose budget changed. */
  month: 'string',
  /** The month that the run counts for, which precedes `month` when the run was missed. */
  runMonth: 'string',
});

export type FundingMove = typeof fundingMoveSchema.infer;

/** The moves of this client's latest scheduled run, until the user dismisses them. */
export const UNREAD_FUNDING_MOVES: Setting<FundingMove[]> = {
  key: 'unreadFundingMoves',
  schema: fundingMoveSchema.array(),
  defaultValue: [],
};

interface FundingRun {
  automation: FundingStatus;
  /** The month that the run counts for. The money always moves in the current month, where the source's balance is. */
  runMonth: Month;
  trigger: FundingTrigger;
}

/**
 * Executes the runs that are due and that no client has executed. Call it only after a successful sync.
 * When two clients run at the same moment, sync finds the equal run keys and drops the later run.
 */
export function runDueFunding(budget: Budget): void {
  const today = getToday(budget.clock);
  const runs = listRuns(budget.database, today, 'schedule');
  if (runs.length === 0) {
    return;
  }
  const description: ChangeDescription = { type: 'runFunding', month: getMonth(today) };
  const moves = commitChange(budget, description, (change) => executeRuns(change, runs)).result;
  if (moves.length > 0) {
    budget.settings.setValue(UNREAD_FUNDING_MOVES, moves);
  }
}

/** Runs every automation that has moved nothing this month, without waiting for its day, and returns the moves. */
export function runFundingNow(change: Change): FundingMove[] {
  return executeRuns(change, listRuns(change.database, change.today, 'user'));
}

/** Returns the missed runs of last month, followed by the runs of this month that `trigger` starts. */
function listRuns(database: Database, today: CalendarDate, trigger: FundingTrigger): FundingRun[] {
  const currentMonth = getMonth(today);
  const missedRuns: FundingRun[] = [];
  const currentRuns: FundingRun[] = [];
  for (const automation of listFundingStatuses(database, today)) {
    const { nextRunDate, runDay, hasRun, movedAmount } = automation;
    if (nextRunDate === null) {
      continue;
    }
    if (getMonth(nextRunDate) < currentMonth) {
      missedRuns.push({ automation, runMonth: getMonth(nextRunDate), trigger: 'schedule' });
    }
    const isDue = !hasRun && nextRunDate <= today && getDateInMonth(currentMonth, runDay) <= today;
    if (trigger === 'schedule' ? isDue : movedAmount === 0) {
      currentRuns.push({ automation, runMonth: currentMonth, trigger });
    }
  }
  return [...missedRuns, ...currentRuns];
}

function executeRuns(change: Change, runs: FundingRun[]): FundingMove[] {
  const month = getMonth(change.today);
  const amountsByRun = planAmounts(change.database, runs, month);
  return runs.flatMap((run) => {
    const { automation, runMonth, trigger } = run;
    const { id, sourceCategoryId, targetCategoryId } = automation;
    const amount = amountsByRun.get(run) ?? 0;
    // A run by the user that moves nothing does not replace the scheduled run.
    if (amount > 0 || trigger === 'schedule') {
      setPreference(change, getFundingRunKey(id, runMonth, trigger), String(amount));
    }
    if (amount === 0) {
      return [];
    }
    if (runMonth !== month) {
      setPreference(change, getCatchUpKey(id, month), String(amount));
    }
    const move = { sourceCategoryId, targetCategoryId, amount, month, runMonth };
    moveMoney(change, move);
    return move;
  });
}

/**
 * Returns the amount of each run that moves money. After each move the search starts again at the first run, because
 * the move may have filled its source or drained its target. A second call therefore finds nothing to move.
 */
function planAmounts(database: Database, runs: FundingRun[], month: Month): Map<FundingRun, Amount> {
  const categories = getBudgetMonth(database, month, month).groups.flatMap((group) => group.categories);
  const balances = new Map(categories.map(({ id, balance }) => [id, balance]));
  const getBalance = (categoryId: string): Amount => balances.get(categoryId) ?? 0;
  const amountsByRun = new Map<FundingRun, Amount>();

  function calculateAmount({ automation: { mode, amount, sourceCategoryId, targetCategoryId } }: FundingRun): Amount {
    const neededAmount = mode === 'fixed' ? amount : amount - getBalance(targetCategoryId);
    return Math.min(amount, neededAmount, getBalance(sourceCategoryId));
  }

  const findNextRun = (): FundingRun | undefined =>
    runs.find((run) => !amountsByRun.has(run) && calculateAmount(run) > 0);
  for (let run = findNextRun(); run !== undefined; run = findNextRun()) {
    const { sourceCategoryId, targetCategoryId } = run.automation;
    const amount = calculateAmount(run);
    amountsByRun.set(run, amount);
    balances.set(sourceCategoryId, getBalance(sourceCategoryId) - amount);
    balances.set(targetCategoryId, getBalance(targetCategoryId) + amount);
  }
  return amountsByRun;
}
