import { fromStoredDate, isCalendarDate } from '../../foundation/dates/calendar-date';
import { isRecurrence } from '../../foundation/dates/recurrence';
import { AppError } from '../../foundation/errors/app-error';
import { isValidAmount, roundAmount, type Amount } from '../../foundation/money/amount';
import type { ScheduleTitle } from '../../storage/changes/titles/rule-titles';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';
import { listPayeesById, listTransferPayees, type Payee } from '../payees/payee-queries';
import { isFiniteNumber, isValueRange, type Rule } from '../rules/rule';
import { createRuleLookups, type RuleLookups } from '../rules/rule-lookups';
import { listRules } from '../rules/rule-queries';
import type { Schedule, ScheduleAmountCondition, ScheduleDateCondition } from './schedule';
import { findScheduleCondition } from './schedule-rule';

interface ScheduleRow {
  id: string;
  name: string | null;
  ruleId: string;
  nextDate: number | null;
  isCompleted: Flag;
  postsTransaction: Flag;
  customUpcomingLength: string | null;
}

const SCHEDULES_SQL = `
  SELECT s.id, s.name, s.rule AS ruleId, s.completed AS isCompleted, s.posts_transaction AS postsTransaction,
    s.custom_upcoming_length AS customUpcomingLength,
    IIF(n.local_next_date_ts = n.base_next_date_ts, n.local_next_date, n.base_next_date) AS nextDate
  FROM schedules_next_date n CROSS JOIN schedules s ON s.id = n.schedule_id
  WHERE s.tombstone = 0 AND s.rule IS NOT NULL
  GROUP BY s.id
  ORDER BY nextDate, s.id`;

/** Returns the live schedules, also completed ones, by next date. Omits one with an unreadable rule, date or amount. */
export function listSchedules(database: Database): Schedule[] {
  const rows = database.selectRows<ScheduleRow>(SCHEDULES_SQL);
  if (rows.length === 0) {
    return [];
  }
  const rulesById = new Map(listRules(database).map((rule) => [rule.id, rule]));
  const lookups = createRuleLookups(database);
  const payeeIds = rows
    .flatMap(({ ruleId }) => rulesById.get(ruleId) ?? [])
    .map((rule) => findConditionId(rule, 'payee'));
  const payeesById = new Map(listPayeesById(database, payeeIds).map((payee) => [payee.id, payee]));
  return rows.flatMap((row) => {
    const rule = rulesById.get(row.ruleId);
    return (rule && parseSchedule(row, rule, lookups, payeesById)) ?? [];
  });
}

export function getSchedule(database: Database, scheduleId: string): Schedule {
  const schedule = listSchedules(database).find(({ id }) => id === scheduleId);
  if (schedule === undefined) {
    throw new AppError('rowDeleted', `scheduleId ${scheduleId} is not a live schedule`);
  }
  return schedule;
}

/**
 * Returns the uncompleted schedules that refer to one of the accounts or payees `rowIds`: as their own, in an action
 * such as a split line's, or as the counterpart of a transfer.
 */
export function listReferringSchedules(database: Database, rowIds: readonly string[]): Schedule[] {
  const ids = new Set<unknown>(rowIds);
  listTransferPayees(database)
    .filter(({ transferAccountId }) => ids.has(transferAccountId))
    .forEach(({ id }) => ids.add(id));
  return listSchedules(database).filter(
    ({ isCompleted, accountId, payeeId, actions }) =>
      !isCompleted && [accountId, payeeId, ...actions.map(({ value }) => value)].some((id) => ids.has(id)),
  );
}

function parseSchedule(
  row: ScheduleRow,
  rule: Rule,
  lookups: RuleLookups,
  payeesById: Map<string, Payee>,
): Schedule | null {
  const amountCondition = parseAmountCondition(rule);
  const dateCondition = parseDateCondition(rule);
  const nextDate = fromStoredDate(row.nextDate ?? 0);
  if (amountCondition === null || dateCondition === null || !isCalendarDate(nextDate)) {
    return null;
  }
  const payee = payeesById.get(findConditionId(rule, 'payee') ?? '');
  const amount = getEffectiveAmount(amountCondition, lookups.minorUnit);
  return {
    id: row.id,
    name: row.name || null,
    title: row.name || getPayeeTitle(payee, amount),
    ruleId: rule.id,
    payeeId: payee?.id ?? null,
    accountId: lookups.findAccount(findConditionId(rule, 'account'))?.id ?? null,
    amountCondition,
    amount,
    dateCondition,
    nextDate,
    isCompleted: row.isCompleted === 1,
    postsTransaction: row.postsTransaction === 1,
    customUpcomingLength: row.customUpcomingLength,
    actions: rule.actions,
  };
}

/** Returns the title of an unnamed schedule. */
export function getPayeeTitle(payee: Payee | undefined, amount: Amount): ScheduleTitle {
  if (payee?.transferAccountId) {
    return { transferAccountName: payee.name, isOutflow: amount < 0 };
  }
  return payee?.name || null;
}

function findConditionId(rule: Rule, field: 'payee' | 'account'): string | null {
  const value = findScheduleCondition(rule.conditions, field)?.value;
  return typeof value === 'string' ? value : null;
}

function isAmount(value: unknown): value is Amount {
  return isFiniteNumber(value) && isValidAmount(value);
}

function parseAmountCondition(rule: Rule): ScheduleAmountCondition | null {
  // Actual's rule editor can remove the condition. Actual then posts an amount of 0.
  const { op, value } = findScheduleCondition(rule.conditions, 'amount') ?? { op: 'is', value: 0 };
  if (op === 'is' || op === 'isapprox') {
    return isAmount(value) ? { op, value } : null;
  }
  return isValueRange(value, isAmount) ? { op: 'isbetween', value } : null;
}

function parseDateCondition(rule: Rule): ScheduleDateCondition | null {
  const condition = findScheduleCondition(rule.conditions, 'date');
  const value = condition?.value;
  const isValid = (typeof value === 'string' && isCalendarDate(value)) || isRecurrence(value);
  return isValid ? { op: condition?.op === 'is' ? 'is' : 'isapprox', value } : null;
}

export function getEffectiveAmount({ op, value }: ScheduleAmountCondition, minorUnit: Amount): Amount {
  return op === 'isbetween' ? roundAmount((value.num1 + value.num2) / 2, minorUnit) : value;
}
