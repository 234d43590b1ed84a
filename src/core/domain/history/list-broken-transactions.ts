import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { IntegrityViolation } from './undo-rejection';

/** A transfer has a live counterpart that links back and mirrors it, and no category unless it crosses the budget. */
const BROKEN_TRANSFERS_SQL = `
  SELECT t.id, json_array(t.id, IFNULL(t.transferred_id, t.id)) AS rowIdsJson
  FROM transactions t
    LEFT JOIN payees payee ON payee.id = t.description
    LEFT JOIN transactions other ON other.id = t.transferred_id
  WHERE t.id IN (${VALUE_LIST_SQL}) AND +t.tombstone = 0
    AND (t.transferred_id IS NOT NULL OR (payee.transfer_acct IS NOT NULL AND t.isParent = 0))
    AND (
      t.isParent = 0 AND other.tombstone = 0 AND other.transferred_id = t.id
      AND other.amount = -t.amount AND other.acct = payee.transfer_acct AND other.acct != t.acct
      AND (t.category IS NULL OR (SELECT offbudget FROM accounts WHERE id = other.acct) = 1)
    ) IS NOT TRUE`;

/** A live parent has lines that add up to it and share its account, date and status. Any other row has no lines. */
const BROKEN_SPLITS_SQL = `
  SELECT t.id,
    (SELECT json_group_array(id) FROM transactions WHERE id = t.id OR parent_id = t.id) AS rowIdsJson
  FROM transactions t
    LEFT JOIN transactions line ON line.parent_id = t.id AND +line.isChild = 1 AND +line.tombstone = 0
  WHERE t.id IN (${VALUE_LIST_SQL})
  GROUP BY t.id
  HAVING CASE WHEN t.isParent = 1 AND t.tombstone = 0
    THEN sum(line.amount) IS NOT t.amount
      OR max((line.acct, line.date, line.cleared, line.reconciled) IS NOT (t.acct, t.date, t.cleared, t.reconciled))
    ELSE count(line.id) > 0 END`;

/**
 * Returns the transactions of `rowChanges`, with their current and previous split parents and transfer counterparts.
 */
export function listRelatedTransactionIds(database: Database, rowChanges: readonly RowChange[]): string[] {
  const transactionChanges = rowChanges.filter(({ table }) => table === 'transactions');
  const changedIds = transactionChanges.map(({ rowId }) => rowId);
  const previousLinkIds = transactionChanges
    .flatMap(({ cells }) => cells)
    .filter(({ column }) => column === 'parent_id' || column === 'transferred_id')
    .map(({ previousValue }) => previousValue);
  const currentLinkIds = database
    .selectRows<{ parent_id: string | null; transferred_id: string | null }>(
      `SELECT parent_id, transferred_id FROM transactions WHERE id IN (${VALUE_LIST_SQL})`,
      [JSON.stringify(changedIds)],
    )
    .flatMap((row) => [row.parent_id, row.transferred_id]);
  return [...changedIds, ...previousLinkIds, ...currentLinkIds].filter((id) => typeof id === 'string');
}

/** Returns the unpaired transfers and unbalanced splits among `transactionIds`. */
export function listBrokenTransactions(database: Database, transactionIds: readonly string[]): IntegrityViolation[] {
  const selectViolations = (sql: string, rejection: IntegrityViolation['rejection']): IntegrityViolation[] =>
    database
      .selectRows<{ id: string; rowIdsJson: string }>(sql, [JSON.stringify(transactionIds)])
      .map(({ id, rowIdsJson }) => ({
        key: `${rejection}/${id}`,
        rejection,
        table: 'transactions',
        rowIds: JSON.parse(rowIdsJson),
      }));
  return [
    ...selectViolations(BROKEN_SPLITS_SQL, 'breaksSplit'),
    ...selectViolations(BROKEN_TRANSFERS_SQL, 'breaksTransfer'),
  ];
}
