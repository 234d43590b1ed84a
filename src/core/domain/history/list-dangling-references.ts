import type { RowChange } from '../../storage/changes/change';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { DeletableTableName, SyncedTableName } from '../../storage/database/synced-tables';
import { FOREIGN_KEYS, type ForeignKey } from '../../storage/database/foreign-keys';
import type { IntegrityViolation } from './undo-rejection';

/** The SQL condition holds when row `source` is in use and refers to row `target`. */
type Reference = [sourceTable: SyncedTableName, targetTable: DeletableTableName, conditionSql: string];

const RULE_CONDITION_SQL = 'source.tombstone = 0 AND instr(source.conditions || source.actions, target.id)';
const RULE_TARGET_TABLES: DeletableTableName[] = ['accounts', 'categories', 'payees'];

/** `listBrokenTransactions` checks split lines, and a transfer payee is a part of its account. */
const UNCHECKED_COLUMNS = ['parent_id', 'transfer_acct'];

const REFERENCES: Reference[] = [
  ...FOREIGN_KEYS.filter(({ column }) => !UNCHECKED_COLUMNS.includes(column)).map((key): Reference => [
    key.table,
    key.targetTable,
    buildReferenceCondition(key),
  ]),
  ...RULE_TARGET_TABLES.map((targetTable): Reference => ['rules', targetTable, RULE_CONDITION_SQL]),
];

/** Transactions and rules resolve a deleted category or payee to the live one that it was merged into. */
const MERGED_TARGET_SQL: Partial<Record<DeletableTableName, string>> = {
  categories: `SELECT 1 FROM category_mapping m JOIN categories c ON c.id = m.transferId
    WHERE m.id = target.id AND c.tombstone = 0`,
  payees: 'SELECT 1 FROM payee_mapping m JOIN payees p ON p.id = m.targetId WHERE m.id = target.id AND p.tombstone = 0',
};

/**
 * Returns the references to deleted rows that start at a row of `rowChanges`, or end at a row that their undo deletes.
 * The second kind can number thousands, so `afterMessageId` limits it to rows that a later message wrote.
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

function buildReferenceCondition({ table, column }: ForeignKey): string {
  const referenceSql = `source.${column} = target.id`;
  if (table === 'category_mapping' || table === 'payee_mapping') {
    return `source.id != target.id AND ${referenceSql}`;
  }
  if (table === 'zero_budgets' || table === 'reflect_budgets') {
    return `source.amount != 0 AND ${referenceSql}`;
  }
  const liveReferenceSql = `+source.tombstone = 0 AND ${referenceSql}`;
  // Readers ignore the category of a split's parent.
  return column === 'category' ? `source.isParent = 0 AND ${liveReferenceSql}` : liveReferenceSql;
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
