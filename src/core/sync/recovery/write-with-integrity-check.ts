import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { listBrokenTransactions, listRelatedTransactionIds } from '../../domain/history/list-broken-transactions';
import { listDanglingReferences } from '../../domain/history/list-dangling-references';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { ReplayRejectedError } from './replay-report';

const selectLiveRow = (table: string): string => `SELECT 1 FROM ${table} WHERE id = ? AND tombstone = 0`;

// A deleted category or payee resolves to the one that it was merged into.
const LIVE_CATEGORY_SQL =
  'SELECT 1 FROM category_mapping m JOIN categories c ON c.id = m.transferId WHERE m.id = ? AND c.tombstone = 0';
const LIVE_PAYEE_SQL =
  'SELECT 1 FROM payee_mapping m JOIN payees p ON p.id = m.targetId WHERE m.id = ? AND p.tombstone = 0';

/** For each `table.column` that holds an id, the query for its target. A reset leaves no tombstone to find. */
const TARGET_SQL_BY_COLUMN: Partial<Record<string, string>> = {
  'accounts.account_group_id': selectLiveRow('account_groups'),
  'categories.cat_group': selectLiveRow('category_groups'),
  'category_mapping.transferId': selectLiveRow('categories'),
  'payee_mapping.targetId': selectLiveRow('payees'),
  'payees.transfer_acct': selectLiveRow('accounts'),
  'reflect_budgets.category': selectLiveRow('categories'),
  'schedules.rule': selectLiveRow('rules'),
  'transactions.acct': selectLiveRow('accounts'),
  'transactions.category': LIVE_CATEGORY_SQL,
  'transactions.description': LIVE_PAYEE_SQL,
  'transactions.parent_id': selectLiveRow('transactions'),
  'zero_budgets.category': selectLiveRow('categories'),
};

/** Runs `writeRows`, and throws when the writes leave a partial transfer or split, a dangling id or a duplicate. */
export function writeWithIntegrityCheck(
  database: Database,
  rowChanges: readonly RowChange[],
  writeRows: () => void,
): void {
  const listViolationKeys = (): string[] =>
    [
      ...listDanglingReferences(database, rowChanges),
      ...listBrokenTransactions(database, listRelatedTransactionIds(database, rowChanges)),
    ].map(({ key }) => key);
  // Actual itself stores unbalanced splits, which must not block an unrelated edit.
  const existingKeys = new Set(listViolationKeys());
  writeRows();

  if (rowChanges.some((rowChange) => hasDeletedTarget(database, rowChange))) {
    throw new ReplayRejectedError('dependencyDeleted');
  }
  if (listViolationKeys().some((key) => !existingKeys.has(key))) {
    throw new ReplayRejectedError('inconsistent');
  }
  if (rowChanges.some((rowChange) => isDuplicateImport(database, rowChange))) {
    throw new ReplayRejectedError('duplicate');
  }
}

function hasDeletedTarget(database: Database, { table, rowId, cells }: RowChange): boolean {
  // Money that is assigned to a deleted category would be invisible, although the write does not name the category.
  const assignsMoney = table.endsWith('_budgets') && cells.some(({ column, value }) => column === 'amount' && value);
  const references = assignsMoney
    ? [{ column: 'category', value: readStoredRow(database, table, rowId).category ?? null }]
    : cells;
  return references.some(({ column, value }) => {
    const targetSql = TARGET_SQL_BY_COLUMN[`${table}.${column}`];
    return targetSql !== undefined && value !== null && database.selectRow(targetSql, [value]) === null;
  });
}

function isDuplicateImport(database: Database, { table, rowId, isInsert }: RowChange): boolean {
  return (
    table === 'transactions' &&
    isInsert &&
    database.selectRow(
      `SELECT 1 FROM transactions t CROSS JOIN transactions other ON other.financial_id = t.financial_id
       WHERE t.id = ? AND other.id != t.id AND +other.acct = t.acct AND +other.tombstone = 0`,
      [rowId],
    ) !== null
  );
}
