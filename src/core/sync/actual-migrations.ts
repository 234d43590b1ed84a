interface ActualMigration {
  /** The id of Actual's own migration. The official app refuses a file whose schema and ids disagree. */
  id: number;
  statements: string[];
}

/** Actual's migration of August 2024 that added the `preferences` table. Older snapshots are refused. */
export const MIN_MIGRATION_ID = 1723665565000;

/** The first release of Actual that has every entry of `ACTUAL_MIGRATIONS`. */
export const MIGRATED_SCHEMA_VERSION = '26.9';

const addColumn = (table: string, definition: string): string => `ALTER TABLE ${table} ADD COLUMN ${definition}`;
const createTable = (table: string, definitions: string): string =>
  `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY, ${definitions})`;
const createIndex = (name: string, target: string): string => `CREATE INDEX IF NOT EXISTS ${name} ON ${target}`;
const TOMBSTONE = 'tombstone INTEGER DEFAULT 0';

/** What Actual's migrations after `MIN_MIGRATION_ID` do to a file, except that `tags.tag` is not UNIQUE. */
export const ACTUAL_MIGRATIONS: ActualMigration[] = [
  { id: 1730744182000, statements: ['UPDATE dashboard SET tombstone = 1 WHERE type IS NULL'] },
  {
    id: 1736640000000,
    statements: [
      addColumn('custom_reports', "sort_by TEXT DEFAULT 'desc'"),
      "UPDATE custom_reports SET sort_by = 'budget' WHERE graph_type = 'TableGraph'",
    ],
  },
  { id: 1737158400000, statements: [addColumn('payees', 'learn_categories BOOLEAN DEFAULT 1')] },
  {
    id: 1738491452000,
    // "Ascending" and "Descending" become "asc" and "desc".
    statements: ["UPDATE custom_reports SET sort_by = replace(lower(sort_by), 'ending', '')"],
  },
  {
    id: 1739139550000,
    statements: [addColumn('accounts', 'last_sync TEXT'), addColumn('transactions', 'raw_synced_data TEXT')],
  },
  { id: 1740506588539, statements: [addColumn('accounts', 'last_reconciled TEXT')] },
  {
    id: 1745425408000,
    statements: [
      "UPDATE preferences SET value = iif(value IN ('report', 'tracking'), 'tracking', 'envelope') WHERE id = 'budgetType'",
    ],
  },
  { id: 1749799110000, statements: [createTable('tags', 'tag TEXT, color TEXT, description TEXT')] },
  { id: 1749799110001, statements: [addColumn('tags', TOMBSTONE)] },
  { id: 1754611200000, statements: [addColumn('categories', `template_settings JSON DEFAULT '{"source": "notes"}'`)] },
  { id: 1759260219000, statements: [addColumn('custom_reports', 'trim_intervals INTEGER DEFAULT 0')] },
  { id: 1759842823172, statements: [] },
  {
    id: 1762178745667,
    statements: [
      "UPDATE OR IGNORE preferences SET id = replace(id, '-skip-', '-skip-start-') WHERE id GLOB 'csv-skip-lines-*'",
    ],
  },
  {
    id: 1765518577215,
    statements: [
      createTable('dashboard_pages', `name TEXT, ${TOMBSTONE}`),
      addColumn('dashboard', 'dashboard_page_id TEXT'),
      "INSERT INTO dashboard_pages (id, name) VALUES (lower(hex(randomblob(16))), 'Main')",
      'UPDATE dashboard SET dashboard_page_id = (SELECT id FROM dashboard_pages)',
    ],
  },
  {
    id: 1768872504000,
    statements: [
      createTable('payee_locations', `payee_id TEXT, latitude REAL, longitude REAL, created_at INTEGER, ${TOMBSTONE}`),
      createIndex('idx_payee_locations_payee_id', 'payee_locations (payee_id)'),
      createIndex('idx_payee_locations_tombstone_payee_created', 'payee_locations (tombstone, payee_id, created_at)'),
      createIndex('idx_payee_locations_geo_tombstone', 'payee_locations (tombstone, latitude, longitude)'),
    ],
  },
  { id: 1769000000000, statements: [addColumn('schedules', 'custom_upcoming_length TEXT DEFAULT NULL')] },
  {
    id: 1778510362740,
    statements: [
      addColumn('categories', 'cleanup_def TEXT DEFAULT NULL'),
      createTable('cleanup_groups', `name TEXT NOT NULL, ${TOMBSTONE}`),
    ],
  },
  { id: 1780099200000, statements: [addColumn('custom_reports', 'show_trend_lines INTEGER DEFAULT 0')] },
  { id: 1780327681000, statements: [addColumn('tags', 'hidden BOOLEAN DEFAULT 0')] },
  { id: 1780606215000, statements: [addColumn('accounts', 'bank_sync_status TEXT')] },
  {
    id: 1780606215001,
    statements: [
      createIndex('idx_transactions_acct_tombstone', 'transactions (acct, tombstone)'),
      createIndex('idx_transactions_schedule', 'transactions (schedule)'),
    ],
  },
  { id: 1783004650757, statements: [addColumn('schedules', 'sort_order REAL DEFAULT 0')] },
  {
    id: 1787013118115,
    statements: [
      createTable('account_groups', `name TEXT, sort_order REAL, ${TOMBSTONE}`),
      addColumn('accounts', 'account_group_id TEXT DEFAULT NULL'),
    ],
  },
];
