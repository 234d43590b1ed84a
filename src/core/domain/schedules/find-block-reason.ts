import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { isActiveSchedule, listScheduleStates } from './list-schedule-states';
import type { Schedule } from './schedule';
import { hasAmountAction } from './schedule-rule';

/** A reason why an occurrence is posted only when the user asks for it. */
export type BlockReason = { type: 'closedAccount'; accountName: string } | { type: 'skippedAction' | 'noAmount' };

const CLOSED_ACCOUNT_SQL = `
  SELECT IFNULL(name, '') AS accountName FROM accounts
  WHERE closed = 1 AND tombstone = 0
    AND (id = ? OR id IN (SELECT transfer_acct FROM payees WHERE id IN (${VALUE_LIST_SQL})))`;

/** Returns why `schedule` is not posted automatically on `date`, after all rules have run, or null. */
export function findBlockReason(
  database: Database,
  { id: scheduleId, accountId, payeeId, amount, actions }: Schedule,
  date: CalendarDate,
  runRules: RunRules,
): BlockReason | null {
  const result = runRules({ accountId: accountId ?? '', payeeId, amount, date, scheduleId });
  const rows = [result, ...(result.children ?? [])];
  const closedAccount = database.selectRow<{ accountName: string }>(CLOSED_ACCOUNT_SQL, [
    result.accountId,
    JSON.stringify(rows.map((row) => row.payeeId)),
  ]);
  if (closedAccount !== null) {
    return { type: 'closedAccount', accountName: closedAccount.accountName };
  }
  if (result.hasSkippedAction) {
    return { type: 'skippedAction' };
  }
  return rows.every((row) => row.amount === 0) && !hasAmountAction(actions) ? { type: 'noAmount' } : null;
}

/** Returns the ids of the automatic schedules whose next date has a block reason. */
export function listBlockedScheduleIds(database: Database, today: CalendarDate): string[] {
  const runRules = createRuleRunner(database, today);
  return listScheduleStates(database, today)
    .filter((schedule) => schedule.postsTransaction && isActiveSchedule(schedule))
    .filter((schedule) => findBlockReason(database, schedule, schedule.nextDate, runRules) !== null)
    .map(({ id }) => id);
}
