import type { RowChange } from '../../storage/changes/change';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { DeletableTableName, SyncedTableName } from '../../storage/database/synced-tables';
import type { IntegrityViolation } from './undo-rejection';

/** The SQL condition holds when row `source` is in use and refers to row `target`. */
type Reference = [sourceTable: SyncedTableName, targetTable: DeletableTableName, conditionSql: string];

const matchColumn = (column: string): string => `+source.tombstone = 0 AND source.${column} = target.id`;
const matchMapping = (column: string): string => `source.id != target.id AND source.${column} = target.id`;
const RULE_CONDITION_SQL = 'source.tombstone = 0 AND instr(source.conditions || source.actions, target.id)';
const BUDGET_CONDITION_SQL = 'source.amount != 0 AND source.category = target.id';

const REFERENCES: Reference[] = [
  ['transactions', 'accounts', matchColumn('acct')],
  ['transactions', 'categories', `source.isParent = 0 AND ${matchColumn('category')}`],
  ['transactions', 'payees', matchColumn('description')],
  ['transactions', 'schedules', matchColumn('schedule')],
  ['accounts', 'account_groups', matchColumn('account_group_id')],
  ['categories', 'category_groups', matchColumn('cat_group')],
  ['schedules', 'rules', matchColumn('rule')],
  ['category_mapping', 'categories', matchMapping('transferId')],
  ['payee_mapping', 'payees', matchMapping('targetId')],
  ['rules', 'accounts', RULE_CONDITION_SQL],
  ['rules', 'categories', RULE_CONDITION_SQL],
  ['rules', 'payees', RULE_CONDITION_SQL],
  ['zero_budgets', 'categories', BUDGET_CONDITION_SQL],
  ['reflect_budgets', 'categories', BUDGET_CONDITION_SQL],
];

/** Transactions and rules resolve a deleted category or payee to the live one that it was merged into. */
const MERGED_TARGET_SQL: Partial<Record<DeletableTableName, string>> = {
  categories: `SELECT 1 FROM category_mapping m JOIN categories c ON c.id = m.transferId
    WHERE m.id = target.id AND c.tombstone = 0`,
  payees: 'SELECT 1 FROM payee_mapping m JOIN payees p ON p.id = m.targetId WHERE m.id = target.id AND p.tombstone = 0',
};

/**
 * The references to deleted rows that start at a row of `rowChanges`, or end at a row that their undo deletes. The
 * second kind can number thousands, so `afterMessageId` limits it to rows that a later message wrote.
 */
export function listDanglingReferences(
  database: Database,
  rowChanges: readonly RowChange[],
  afterMessageId?: number,
): IntegrityViolation[] {
  const existingTables = getWritableColumns(database);
  const addedRows = rowChanges.filter(isInsertOrRestore);
  return REFERENCES.filter(([, targetTable]) => existingTables.has(targetTable)).flatMap((reference) => [
    ...selectViolations(database, reference, 'source', rowChanges),
    ...selectViolations(database, reference, 'target', addedRows, afterMessageId),
  ]);
}

export function isInsertOrRestore({ isInsert, cells }: RowChange): boolean {
  return isInsert || cells.some(({ column, previousValue }) => column === 'tombstone' && previousValue === 1);
}

function selectViolations(
  database: Database,
  [sourceTable, targetTable, conditionSql]: Reference,
  changedSide: 'source' | 'target',
  rowChanges: readonly RowChange[],
  afterMessageId?: number,
): IntegrityViolation[] {
  const changedTable = changedSide === 'source' ? sourceTable : targetTable;
  const changedIds = rowChanges.filter(({ table }) => table === changedTable).map(({ rowId }) => rowId);
  if (changedIds.length === 0) {
    return [];
  }
  const followsMerges = sourceTable === 'transactions' || sourceTable === 'rules';
  const mergedTargetSql = followsMerges ? MERGED_TARGET_SQL[targetTable] : undefined;
  const rows = database.selectRows<{ sourceId: string; targetId: string }>(
    `SELECT source.id AS sourceId, target.id AS targetId
     FROM ${sourceTable} source JOIN ${targetTable} target ON ${conditionSql}
     WHERE ${changedSide}.id IN (${VALUE_LIST_SQL}) AND +target.tombstone = 1
       ${mergedTargetSql === undefined ? '' : `AND NOT EXISTS (${mergedTargetSql})`}
       ${afterMessageId === undefined ? '' : 'AND +source.id IN (SELECT "row" FROM messages_crdt WHERE id > ?)'}`,
    [JSON.stringify(changedIds), ...(afterMessageId === undefined ? [] : [afterMessageId])],
  );
  return rows.map(({ sourceId, targetId }) => {
    const key = `${sourceTable}/${sourceId}/${targetId}`;
    return changedSide === 'source'
      ? { key, rejection: 'refersToDeletedRow', table: targetTable, rowIds: [targetId] }
      : { key, rejection: 'stillInUse', table: sourceTable, rowIds: [sourceId], deletedRowId: targetId };
  });
}
