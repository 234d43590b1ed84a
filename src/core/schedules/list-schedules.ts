import type { Database } from '../database/database';
import type { Flag } from '../database/synced-tables';
import { fromStoredDate, isCalendarDate } from '../dates/calendar-date';
import { isRecurrence } from '../dates/recurrence';
import { isValidAmount, type Amount } from '../money/amount';
import { isFiniteNumber, isValueRange, type Rule, type RuleCondition } from '../rules/rule';
import { createRuleLookups, type RuleLookups } from '../rules/rule-lookups';
import { listRulesByIds } from '../rules/rule-queries';
import type { Schedule, ScheduleAmountCondition, ScheduleDateCondition } from './schedule';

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
  FROM schedules_next_date n JOIN schedules s ON s.id = n.schedule_id
  WHERE s.tombstone = 0 AND s.rule IS NOT NULL
  GROUP BY s.id
  ORDER BY nextDate, s.id`;

/** Live schedules, completed ones included, by next date. One without a readable rule, date or amount is left out. */
export function listSchedules(database: Database): Schedule[] {
  const rows = database.selectRows<ScheduleRow>(SCHEDULES_SQL);
  const ruleIds = rows.map((row) => row.ruleId);
  const rulesById = new Map(listRulesByIds(database, ruleIds).map((rule) => [rule.id, rule]));
  const lookups = createRuleLookups(database);
  return rows.flatMap((row) => {
    const rule = rulesById.get(row.ruleId);
    return (rule && parseSchedule(row, rule, lookups)) ?? [];
  });
}

function parseSchedule(row: ScheduleRow, rule: Rule, lookups: RuleLookups): Schedule | null {
  const amountCondition = parseAmountCondition(rule);
  const dateCondition = parseDateCondition(rule);
  const nextDate = fromStoredDate(row.nextDate ?? 0);
  if (amountCondition === null || dateCondition === null || !isCalendarDate(nextDate)) {
    return null;
  }
  return {
    id: row.id,
    name: row.name || null,
    ruleId: rule.id,
    payeeId: lookups.findPayee(findConditionId(rule, 'payee'))?.id ?? null,
    accountId: lookups.findAccount(findConditionId(rule, 'account'))?.id ?? null,
    amountCondition,
    amount: getEffectiveAmount(amountCondition),
    dateCondition,
    nextDate,
    isCompleted: row.isCompleted === 1,
    postsTransaction: row.postsTransaction === 1,
    customUpcomingLength: row.customUpcomingLength,
    actions: rule.actions,
  };
}

function findCondition(rule: Rule, field: string, operators: readonly string[]): RuleCondition | undefined {
  return rule.conditions.find((condition) => condition.field === field && operators.includes(condition.op));
}

function findConditionId(rule: Rule, field: 'payee' | 'account'): string | null {
  const value = findCondition(rule, field, ['is'])?.value;
  return typeof value === 'string' ? value : null;
}

function isAmount(value: unknown): value is Amount {
  return isFiniteNumber(value) && isValidAmount(value);
}

function parseAmountCondition(rule: Rule): ScheduleAmountCondition | null {
  // Actual's rule editor can remove the condition. Actual then posts an amount of 0.
  const { op, value } = findCondition(rule, 'amount', ['is', 'isapprox', 'isbetween']) ?? { op: 'is', value: 0 };
  if (op === 'is' || op === 'isapprox') {
    return isAmount(value) ? { op, value } : null;
  }
  return isValueRange(value, isAmount) ? { op: 'isbetween', value } : null;
}

function parseDateCondition(rule: Rule): ScheduleDateCondition | null {
  const condition = findCondition(rule, 'date', ['is', 'isapprox']);
  const value = condition?.value;
  const isValid = (typeof value === 'string' && isCalendarDate(value)) || isRecurrence(value);
  return isValid ? { op: condition?.op === 'is' ? 'is' : 'isapprox', value } : null;
}

function getEffectiveAmount({ op, value }: ScheduleAmountCondition): Amount {
  // Adding 0 turns the -0 that Math.round(-0.5) returns into 0.
  return op === 'isbetween' ? Math.round((value.num1 + value.num2) / 2) + 0 : value;
}
