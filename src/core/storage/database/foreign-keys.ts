import type { DeletableTableName, SyncedTableName } from './synced-tables';

/** `column` of `table` holds the id of a row of `targetTable`. */
export interface ForeignKey {
  table: SyncedTableName;
  column: string;
  targetTable: DeletableTableName;
  /** The column can hold the id of a deleted row, which a mapping table resolves to the row that it was merged into. */
  isMapped?: boolean;
}

/** SQLite does not enforce these, because a message can refer to a row that arrives later. Undo and replay check them. */
export const FOREIGN_KEYS: readonly ForeignKey[] = [
  { table: 'transactions', column: 'acct', targetTable: 'accounts' },
  { table: 'transactions', column: 'category', targetTable: 'categories', isMapped: true },
  { table: 'transactions', column: 'description', targetTable: 'payees', isMapped: true },
  { table: 'transactions', column: 'schedule', targetTable: 'schedules' },
  { table: 'transactions', column: 'parent_id', targetTable: 'transactions' },
  { table: 'accounts', column: 'account_group_id', targetTable: 'account_groups' },
  { table: 'categories', column: 'cat_group', targetTable: 'category_groups' },
  { table: 'payees', column: 'transfer_acct', targetTable: 'accounts' },
  { table: 'schedules', column: 'rule', targetTable: 'rules' },
  { table: 'category_mapping', column: 'transferId', targetTable: 'categories' },
  { table: 'payee_mapping', column: 'targetId', targetTable: 'payees' },
  { table: 'zero_budgets', column: 'category', targetTable: 'categories' },
  { table: 'reflect_budgets', column: 'category', targetTable: 'categories' },
];
