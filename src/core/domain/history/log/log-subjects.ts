import type { Message } from '../../../storage/crdt/message';
import type { Database } from '../../../storage/database/database';
import type { SyncedTableName } from '../../../storage/database/synced-tables';

/** The columns whose change makes a log entry. Any other column is bookkeeping, which only joins an entry. */
export const LISTED_COLUMNS = {
  transactions: ['amount', 'description', 'category', 'acct', 'date', 'notes', 'cleared', 'reconciled', 'tombstone'],
  zero_budgets: ['amount'],
  reflect_budgets: ['amount'],
  zero_budget_months: ['buffered'],
  categories: ['name', 'cat_group', 'hidden', 'tombstone'],
  category_groups: ['name', 'hidden', 'tombstone'],
  accounts: ['name', 'offbudget', 'closed', 'tombstone'],
  rules: ['conditions', 'conditions_op', 'actions', 'tombstone'],
  schedules: ['name', 'completed', 'posts_transaction', 'tombstone'],
} satisfies Partial<Record<SyncedTableName, string[]>>;

export type SubjectTable = keyof typeof LISTED_COLUMNS;

/** One thing as the user sees it, and the rows that change together with it. */
export interface LogSubject {
  table: SubjectTable;
  rowId: string;
  relatedTables: SyncedTableName[];
  /** Null when every row of `relatedTables` is related. */
  relatedRowIds: string[] | null;
}

const BUDGET_TABLES: SyncedTableName[] = ['zero_budgets', 'reflect_budgets', 'zero_budget_months'];
const CATEGORY_TABLES: SyncedTableName[] = ['category_groups', 'categories', 'category_mapping', ...BUDGET_TABLES];

/** The tables that the deletion of a row also writes. Restoring only the row would lose or double money. */
const DELETION_TABLES: Partial<Record<SubjectTable, SyncedTableName[]>> = {
  accounts: ['accounts', 'payees', 'transactions'],
  categories: CATEGORY_TABLES,
  category_groups: CATEGORY_TABLES,
};

/** Follows split and transfer links, including those that a deletion or an edit has cleared. */
const RELATED_TRANSACTIONS_SQL = `
  WITH RECURSIVE related (id) AS (
    VALUES (?)
    UNION SELECT t.parent_id FROM related CROSS JOIN transactions t ON t.id = related.id
    UNION SELECT t.transferred_id FROM related CROSS JOIN transactions t ON t.id = related.id
    UNION SELECT t.id FROM related CROSS JOIN transactions t ON t.parent_id = related.id
    UNION SELECT substr(value, 3) FROM related CROSS JOIN messages_crdt
      ON dataset = 'transactions' AND "row" = related.id AND "column" = 'transferred_id' AND value GLOB 'S:*'
    UNION SELECT value FROM related CROSS JOIN client_base_values
      ON dataset = 'transactions' AND "row" = related.id AND "column" = 'transferred_id')
  SELECT id FROM related WHERE id IS NOT NULL`;

const SCHEDULE_ROWS_SQL = `
  SELECT s.id, s.rule AS ruleId, (SELECT id FROM schedules_next_date WHERE schedule_id = s.id) AS nextDateId
  FROM schedules s WHERE ? IN (s.id, s.rule)`;

export function isListedColumn(table: string, column: string): table is SubjectTable {
  return Object.hasOwn(LISTED_COLUMNS, table) && LISTED_COLUMNS[table as SubjectTable].includes(column);
}

/** Returns the subject of a message, or null when its column is not listed. */
export function findLogSubject(database: Database, { dataset: table, row: rowId, column }: Message): LogSubject | null {
  if (!isListedColumn(table, column)) {
    return null;
  }
  if (table === 'transactions') {
    return { table, rowId, relatedTables: [table], relatedRowIds: listTransactionRowIds(database, rowId) };
  }
  if (BUDGET_TABLES.includes(table)) {
    return { table, rowId, relatedTables: BUDGET_TABLES, relatedRowIds: null };
  }
  const deletionTables = DELETION_TABLES[table];
  if (column === 'tombstone' && deletionTables !== undefined) {
    return { table, rowId, relatedTables: deletionTables, relatedRowIds: null };
  }
  const scheduleSubject = table === 'schedules' || table === 'rules' ? findScheduleSubject(database, rowId) : null;
  return scheduleSubject ?? { table, rowId, relatedTables: [table], relatedRowIds: [rowId] };
}

/** Returns `transactionId` with the ids of its split lines and of its present and former counterparts. */
export function listTransactionRowIds(database: Database, transactionId: string): string[] {
  return database.selectRows<{ id: string }>(RELATED_TRANSACTIONS_SQL, [transactionId]).map(({ id }) => id);
}

/** Returns the schedule whose id or rule is `rowId`. */
function findScheduleSubject(database: Database, rowId: string): LogSubject | null {
  const row = database.selectRow<{ id: string; ruleId: string | null; nextDateId: string | null }>(SCHEDULE_ROWS_SQL, [
    rowId,
  ]);
  return (
    row && {
      table: 'schedules',
      rowId: row.id,
      relatedTables: ['schedules', 'rules', 'schedules_next_date'],
      relatedRowIds: [row.id, row.ruleId, row.nextDateId].filter((id) => id !== null),
    }
  );
}
