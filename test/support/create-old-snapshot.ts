import BetterSqlite3 from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { EMPTY_SNAPSHOT_PATH } from './test-paths';

const LATER_TABLES = [
  'account_groups',
  'cleanup_groups',
  'dashboard_pages',
  'messages_pending',
  'payee_locations',
  'tags',
];

const LATER_COLUMNS = {
  accounts: ['account_group_id', 'bank_sync_status', 'last_reconciled', 'last_sync'],
  categories: ['cleanup_def', 'template_settings'],
  custom_reports: ['show_trend_lines', 'sort_by', 'trim_intervals'],
  dashboard: ['dashboard_page_id'],
  payees: ['learn_categories'],
  schedules: ['custom_upcoming_length', 'sort_order'],
  transactions: ['raw_synced_data'],
};

/** Returns the bytes of an empty `db.sqlite` with the schema of August 2024, after `setupSql` has run on it. */
export function createOldSnapshot(setupSql = '') {
  const database = new BetterSqlite3(readFileSync(EMPTY_SNAPSHOT_PATH));
  const viewNames = database.prepare("SELECT name FROM sqlite_master WHERE type = 'view'").pluck().all();
  const statements = [
    ...viewNames.map((name) => `DROP VIEW ${name}`),
    ...LATER_TABLES.map((table) => `DROP TABLE ${table}`),
    ...Object.entries(LATER_COLUMNS).flatMap(([table, columns]) =>
      columns.map((column) => `ALTER TABLE ${table} DROP COLUMN ${column}`),
    ),
    'DROP INDEX idx_transactions_acct_tombstone',
    'DROP INDEX idx_transactions_schedule',
    'DELETE FROM __meta__',
    'DELETE FROM __migrations__ WHERE id > 1723665565000',
    setupSql,
  ];
  return database.exec(statements.join(';')).serialize();
}
