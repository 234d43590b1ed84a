interface MigrationStep {
  sql: string;
  /** Absent when the step needs no reversal before Actual runs it again. */
  revertSql?: string;
  /** The table that the step creates, or the column that it adds. */
  addition?: { table: string; column: string | null };
}

export interface ActualMigration {
  /** The id of Actual's own migration. The official app rejects a file whose schema and ids disagree. */
  id: number;
  steps: MigrationStep[];
}

/** Actual's migration of August 2024 that added the `preferences` table. Older snapshots are rejected. */
export const MIN_MIGRATION_ID = 1723665565000;

/** The first release of Actual that has every migration of `ACTUAL_MIGRATIONS`. */
export const MIGRATED_SCHEMA_VERSION = '26.9';

function addColumn(table: string, definition: string): MigrationStep {
  const column = definition.slice(0, definition.indexOf(' '));
  return {
    sql: `ALTER TABLE ${table} ADD COLUMN ${definition}`,
    revertSql: `ALTER TABLE ${table} DROP COLUMN ${column}`,
    addition: { table, column },
  };
}

function createTable(table: string, definitions: string): MigrationStep {
  return {
    sql: `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY, ${definitions})`,
    revertSql: `DROP TABLE ${table}`,
    addition: { table, column: null },
  };
}

function createIndex(name: string, target: string): MigrationStep {
  return { sql: `CREATE INDEX IF NOT EXISTS ${name} ON ${target}`, revertSql: `DROP INDEX ${name}` };
}

const TOMBSTONE = 'tombstone INTEGER DEFAULT 0';

/** What Actual's migrations after `MIN_MIGRATION_ID` do to a file, except that `tags.tag` is not UNIQUE. */
export const ACTUAL_MIGRATIONS: ActualMigration[] = [
  { id: 1730744182000, steps: [{ sql: 'UPDATE dashboard SET tombstone = 1 WHERE type IS NULL' }] },
  {
    id: 1736640000000,
    steps: [
      addColumn('custom_reports', "sort_by TEXT DEFAULT 'desc'"),
      { sql: "UPDATE custom_reports SET sort_by = 'budget' WHERE graph_type = 'TableGraph'" },
    ],
  },
  { id: 1737158400000, steps: [addColumn('payees', 'learn_categories BOOLEAN DEFAULT 1')] },
  {
    id: 1738491452000,
    // "Ascending" and "Descending" become "asc" and "desc".
    steps: [
      {
        sql: "UPDATE custom_reports SET sort_by = replace(lower(sort_by), 'ending', '')",
        revertSql: `UPDATE custom_reports SET sort_by = CASE sort_by
          WHEN 'asc' THEN 'Ascending' WHEN 'budget' THEN 'Budget' WHEN 'name' THEN 'Name' WHEN 'desc' THEN 'Descending'
          ELSE sort_by END`,
      },
    ],
  },
  {
    id: 1739139550000,
    steps: [addColumn('accounts', 'last_sync TEXT'), addColumn('transactions', 'raw_synced_data TEXT')],
  },
  { id: 1740506588539, steps: [addColumn('accounts', 'last_reconciled TEXT')] },
  {
    id: 1745425408000,
    steps: [
      {
        sql: "UPDATE preferences SET value = iif(value IN ('report', 'tracking'), 'tracking', 'envelope') WHERE id = 'budgetType'",
        revertSql:
          "UPDATE preferences SET value = iif(value IN ('report', 'tracking'), 'report', 'rollover') WHERE id = 'budgetType'",
      },
    ],
  },
  { id: 1749799110000, steps: [createTable('tags', 'tag TEXT, color TEXT, description TEXT')] },
  { id: 1749799110001, steps: [addColumn('tags', TOMBSTONE)] },
  { id: 1754611200000, steps: [addColumn('categories', `template_settings JSON DEFAULT '{"source": "notes"}'`)] },
  { id: 1759260219000, steps: [addColumn('custom_reports', 'trim_intervals INTEGER DEFAULT 0')] },
  { id: 1759842823172, steps: [] },
  {
    id: 1762178745667,
    steps: [
      {
        sql: "UPDATE OR IGNORE preferences SET id = replace(id, '-skip-', '-skip-start-') WHERE id GLOB 'csv-skip-lines-*'",
        revertSql:
          "UPDATE OR IGNORE preferences SET id = replace(id, '-skip-start-', '-skip-') WHERE id GLOB 'csv-skip-start-lines-*'",
      },
    ],
  },
  {
    id: 1765518577215,
    steps: [
      createTable('dashboard_pages', `name TEXT, ${TOMBSTONE}`),
      addColumn('dashboard', 'dashboard_page_id TEXT'),
      { sql: "INSERT INTO dashboard_pages (id, name) VALUES (lower(hex(randomblob(16))), 'Main')" },
      { sql: 'UPDATE dashboard SET dashboard_page_id = (SELECT id FROM dashboard_pages)' },
    ],
  },
  {
    id: 1768872504000,
    steps: [
      createTable('payee_locations', `payee_id TEXT, latitude REAL, longitude REAL, created_at INTEGER, ${TOMBSTONE}`),
      createIndex('idx_payee_locations_payee_id', 'payee_locations (payee_id)'),
      createIndex('idx_payee_locations_tombstone_payee_created', 'payee_locations (tombstone, payee_id, created_at)'),
      createIndex('idx_payee_locations_geo_tombstone', 'payee_locations (tombstone, latitude, longitude)'),
    ],
  },
  { id: 1769000000000, steps: [addColumn('schedules', 'custom_upcoming_length TEXT DEFAULT NULL')] },
  {
    id: 1778510362740,
    steps: [
      addColumn('categories', 'cleanup_def TEXT DEFAULT NULL'),
      createTable('cleanup_groups', `name TEXT NOT NULL, ${TOMBSTONE}`),
    ],
  },
  { id: 1780099200000, steps: [addColumn('custom_reports', 'show_trend_lines INTEGER DEFAULT 0')] },
  { id: 1780327681000, steps: [addColumn('tags', 'hidden BOOLEAN DEFAULT 0')] },
  { id: 1780606215000, steps: [addColumn('accounts', 'bank_sync_status TEXT')] },
  {
    id: 1780606215001,
    steps: [
      createIndex('idx_transactions_acct_tombstone', 'transactions (acct, tombstone)'),
      createIndex('idx_transactions_schedule', 'transactions (schedule)'),
    ],
  },
  { id: 1783004650757, steps: [addColumn('schedules', 'sort_order REAL DEFAULT 0')] },
  {
    id: 1787013118115,
    steps: [
      createTable('account_groups', `name TEXT, sort_order REAL, ${TOMBSTONE}`),
      addColumn('accounts', 'account_group_id TEXT DEFAULT NULL'),
    ],
  },
];
