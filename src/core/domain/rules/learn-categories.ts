import type { Change } from '../../storage/changes/change';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { addCalendarDays, fromStoredDate, isCalendarDate, toStoredDate } from '../../foundation/dates/calendar-date';
import { getOwedCategoryId } from '../categories/owed-category';
import { getPreference } from '../preferences/preferences';
import type { Rule } from './rule';
import { listRules } from './rule-queries';
import { saveRule } from './save-rule';

/** The synced preference that turns learning off with the value `false`. */
export const LEARN_CATEGORIES_KEY = 'learn-categories';

const WINDOW_DAY_COUNT = 180;
const SAMPLE_SIZE = 5;
const MIN_CATEGORY_COUNT = 3;

interface SampleRow {
  id: string;
  date: number;
  payeeId: string;
  categoryId: string | null;
}

const EDITED_ROWS_SQL = `
  SELECT id, date, payeeId, categoryId FROM client_live_transactions
  WHERE id IN (${VALUE_LIST_SQL} UNION SELECT id FROM transactions WHERE parent_id IN (${VALUE_LIST_SQL}))
    AND categoryId IS NOT NULL AND (SELECT learn_categories FROM payees WHERE id = payeeId) = 1
  ORDER BY date`;

const LATEST_ROWS_SQL = `
  SELECT id, date, payeeId, categoryId FROM (
    SELECT id, date, payeeId, categoryId,
      ROW_NUMBER() OVER (PARTITION BY payeeId ORDER BY date DESC, sortOrder DESC, id) AS position
    FROM client_live_transactions
    WHERE date BETWEEN ? AND ? AND isParent = 0 AND categoryId IS NOT ?
      AND unmappedPayeeId IN (SELECT id FROM payee_mapping WHERE targetId IN (${VALUE_LIST_SQL}))
      AND (SELECT closed FROM accounts WHERE id = accountId) = 0
  ) WHERE position <= ${SAMPLE_SIZE}`;

/**
 * Writes the rule "payee is … → set category" when 3 of a payee's latest 5 transactions share a category, as Actual
 * does. Call it after the user set the category of `transactionIds`; a split's id stands for its lines.
 */
export function learnCategories(change: Change, transactionIds: readonly string[]): void {
  if (getPreference(change.database, LEARN_CATEGORIES_KEY) === 'false') {
    return;
  }
  const categoryIdsByPayeeId = findMajorityCategories(change, transactionIds);
  if (categoryIdsByPayeeId.size > 0) {
    const rules = listRules(change.database).filter(isPayeeCategoryRule);
    categoryIdsByPayeeId.forEach((categoryId, payeeId) => saveCategoryRule(change, rules, payeeId, categoryId));
  }
}

function findMajorityCategories({ database, today }: Change, transactionIds: readonly string[]): Map<string, string> {
  const idsJson = JSON.stringify(transactionIds);
  const editedRows = database.selectRows<SampleRow>(EDITED_ROWS_SQL, [idsJson, idsJson]);
  const editedIds = new Set(editedRows.map((row) => row.id));
  const oldestDate = editedRows.map((row) => fromStoredDate(row.date)).find(isCalendarDate);
  const categoryIdsByPayeeId = new Map<string, string>();
  if (oldestDate === undefined) {
    return categoryIdsByPayeeId;
  }

  const latestRows = database.selectRows<SampleRow>(LATEST_ROWS_SQL, [
    toStoredDate(addCalendarDays(oldestDate, -WINDOW_DAY_COUNT)),
    toStoredDate(addCalendarDays(today, WINDOW_DAY_COUNT)),
    // A rule for the owed category would turn every deposit from a debtor into a repayment.
    getOwedCategoryId(database),
    JSON.stringify(editedRows.map((row) => row.payeeId)),
  ]);
  for (const [payeeId, sample = []] of Object.entries(Object.groupBy(latestRows, (row) => row.payeeId))) {
    const categoryId = findMajorityCategoryId(sample);
    if (categoryId !== null && sample.some((row) => editedIds.has(row.id))) {
      categoryIdsByPayeeId.set(payeeId, categoryId);
    }
  }
  return categoryIdsByPayeeId;
}

function findMajorityCategoryId(sample: readonly SampleRow[]): string | null {
  const countRows = (categoryId: string | null): number => sample.filter((row) => row.categoryId === categoryId).length;
  return sample.find((row) => countRows(row.categoryId) >= MIN_CATEGORY_COUNT)?.categoryId ?? null;
}

function isPayeeCategoryRule({ stage, conditions, actions }: Rule): boolean {
  return (
    stage === 'default' &&
    conditions.length === 1 &&
    conditions[0]?.field === 'payee' &&
    actions.length === 1 &&
    actions[0]?.op === 'set' &&
    actions[0].field === 'category'
  );
}

function saveCategoryRule(change: Change, rules: readonly Rule[], payeeId: string, categoryId: string): void {
  // Two devices may each have created a rule for this payee, so all of them are updated.
  const payeeRules = rules.filter(
    ({ conditions: [condition] }) => condition?.op === 'is' && condition.value === payeeId,
  );
  for (const rule of payeeRules.filter(({ actions: [action] }) => action?.value !== categoryId)) {
    saveRule(change, { ...rule, actions: rule.actions.map((action) => ({ ...action, value: categoryId })) });
  }
  const hasListRule = rules.some(
    ({ conditions: [condition], actions: [action] }) =>
      condition?.op === 'oneOf' && [condition.value].flat().includes(payeeId) && action?.value === categoryId,
  );
  if (payeeRules.length === 0 && !hasListRule) {
    saveRule(change, {
      stage: 'default',
      conditionsOp: 'and',
      conditions: [{ field: 'payee', op: 'is', value: payeeId }],
      actions: [{ op: 'set', field: 'category', value: categoryId }],
    });
  }
}
