import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { listBrokenTransactions, listRelatedTransactionIds } from '../../domain/history/list-broken-transactions';
import { listDanglingReferences } from '../../domain/history/list-dangling-references';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { FOREIGN_KEYS, type ForeignKey } from '../../storage/database/foreign-keys';
import { ReplayRejectedError } from './replay-report';

// A deleted category or payee resolves to the one that it was merged into.
const LIVE_CATEGORY_SQL =
  'SELECT 1 FROM category_mapping m JOIN categories c ON c.id = m.transferId WHERE m.id = ? AND c.tombstone = 0';
const LIVE_PAYEE_SQL =
  'SELECT 1 FROM payee_mapping m JOIN payees p ON p.id = m.targetId WHERE m.id = ? AND p.tombstone = 0';

/** A transaction keeps the id of its schedule after that schedule is deleted. */
const CHECKED_KEYS = FOREIGN_KEYS.filter(({ targetTable }) => targetTable !== 'schedules');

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
    const key = CHECKED_KEYS.find((candidate) => candidate.table === table && candidate.column === column);
    return key !== undefined && value !== null && database.selectRow(buildLiveTargetSql(key), [value]) === null;
  });
}

/** Returns the query for the live row that an id refers to. A reset leaves no tombstone to search for. */
function buildLiveTargetSql({ targetTable, isMapped }: ForeignKey): string {
  if (isMapped) {
    return targetTable === 'categories' ? LIVE_CATEGORY_SQL : LIVE_PAYEE_SQL;
  }
  return `SELECT 1 FROM ${targetTable} WHERE id = ? AND tombstone = 0`;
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
