import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { fromStoredMonth } from '../../foundation/dates/month';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import type { Rule } from '../rules/rule';
import { parseRuleRow, type RuleRow } from '../rules/rule-row';
import type { FieldChange, HistoryDetails, FieldLabel, HistoryValue } from './history-details';
import { readStoredRow, readStoredName } from './read-stored-row';
import { mergeRowChanges } from './row-changes';
import { getTransactionWriteDetails } from './get-transaction-write-details';

/** A larger history entry, or a batch, is too slow to parse while a list scrolls, and has only its description. */
const MAX_DESCRIBED_JSON_LENGTH = 20_000;

/** The columns, of tables other than `transactions`, whose edits History shows. */
const LABELS_BY_COLUMN: Record<string, FieldLabel> = {
  name: { type: 'name' },
  tag: { type: 'name' },
  cat_group: { type: 'group' },
  hidden: { type: 'hidden' },
  offbudget: { type: 'offBudget' },
  closed: { type: 'closed' },
  completed: { type: 'completed' },
  posts_transaction: { type: 'automatic' },
};

export interface RuleVersions {
  /** Null unless the change edited the rule and its previous text is known. */
  previous: Rule | null;
  current: Rule;
}

/** Everything that a row of History shows about the writes of one change. */
export interface ChangeDetails extends HistoryDetails {
  /** What was changed, such as a transaction's payee and amount. Empty when the change has no single subject. */
  subject: HistoryValue[];
  ruleVersions: RuleVersions | null;
}

/** Returns the details of the writes of `historyEntryId`. */
export function getHistoryDetails(database: Database, historyEntryId: number): ChangeDetails {
  const row = database.selectRow<{ row_changes: string }>(
    `SELECT row_changes FROM client_history entry WHERE id = ? AND length(row_changes) <= ?
       AND NOT EXISTS (SELECT 1 FROM client_history WHERE batch_id = entry.id)`,
    [historyEntryId, MAX_DESCRIBED_JSON_LENGTH],
  );
  return getChangeDetails(database, JSON.parse(row?.row_changes ?? '[]'));
}

/** Returns the part of `getChangeDetails` that notices and reports store. */
export function getWriteDetails(database: Database, unmergedRowChanges: readonly RowChange[]): HistoryDetails {
  const { summary, fieldChanges } = getChangeDetails(database, unmergedRowChanges);
  return { summary, fieldChanges };
}

export function getChangeDetails(database: Database, unmergedRowChanges: readonly RowChange[]): ChangeDetails {
  const rowChanges = mergeRowChanges(unmergedRowChanges);
  const {
    accounts,
    rules: [ruleChange, ...otherRuleChanges] = [],
    transactions,
  } = Object.groupBy(rowChanges, ({ table }) => table);
  const { subject, summary, fieldChanges } = getTransactionWriteDetails(database, rowChanges);
  // A starting balance and a learned rule are side effects.
  const isRuleChange = ruleChange !== undefined && otherRuleChanges.length === 0 && transactions === undefined;
  return {
    subject: accounts === undefined ? subject : [],
    summary,
    fieldChanges: [...fieldChanges, ...rowChanges.flatMap((rowChange) => listOtherEdits(database, rowChange))],
    ruleVersions: isRuleChange ? getRuleVersions(database, ruleChange) : null,
  };
}

function listOtherEdits(database: Database, rowChange: RowChange): FieldChange[] {
  return rowChange.cells.flatMap(({ column, previousValue, value, isPreviousValueUnknown }): FieldChange[] => {
    const label = findLabel(database, rowChange, column);
    if (label === undefined) {
      return [];
    }
    return [
      {
        label,
        previousValue: isPreviousValueUnknown ? { type: 'unknown' } : toHistoryValue(database, column, previousValue),
        value: toHistoryValue(database, column, value),
      },
    ];
  });
}

function findLabel(database: Database, { table, rowId, isInsert }: RowChange, column: string): FieldLabel | undefined {
  if (column === 'amount' && (table === 'zero_budgets' || table === 'reflect_budgets')) {
    const { category, month } = readStoredRow(database, table, rowId);
    const categoryName = readStoredName(database, 'categories', category);
    return { type: 'budgetedAmount', categoryName, month: fromStoredMonth(Number(month)) };
  }
  if (column === 'buffered') {
    return { type: 'heldAmount' };
  }
  return isInsert ? undefined : LABELS_BY_COLUMN[column];
}

function toHistoryValue(database: Database, column: string, value: SqlValue): HistoryValue {
  switch (column) {
    case 'amount':
    case 'buffered':
      return Number(value) || 0;
    case 'name':
    case 'tag':
      return value === null ? { type: 'none' } : String(value);
    case 'cat_group':
      return readStoredName(database, 'category_groups', value) ?? { type: 'none' };
    default:
      return { type: value ? 'yes' : 'no' };
  }
}

function getRuleVersions(database: Database, { rowId, isInsert, cells }: RowChange): RuleVersions {
  const storedRow = readStoredRow(database, 'rules', rowId);
  const parseVersion = (field: 'previousValue' | 'value'): Rule => {
    const row = { ...storedRow, ...Object.fromEntries(cells.map((cell) => [cell.column, cell[field]])) };
    return parseRuleRow(row as RuleRow, new Map());
  };
  const hasPrevious = !isInsert && cells.every((cell) => cell.column !== 'tombstone' && !cell.isPreviousValueUnknown);
  return { previous: hasPrevious ? parseVersion('previousValue') : null, current: parseVersion('value') };
}
