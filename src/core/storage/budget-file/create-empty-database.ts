import type { SqliteConnection } from '../database/sqlite-connection';
import { ACTUAL_MIGRATIONS, MIN_MIGRATION_ID } from './actual-migrations';

/** The id that every budget of Actual has. Its web app does not open a budget without an income group. */
export const INCOME_GROUP_ID = '2E1F5BDB-209B-43F9-AF2C-3CE28E380C00';

const TOMBSTONE = 'tombstone INTEGER DEFAULT 0';
const HIDDEN = 'hidden BOOLEAN NOT NULL DEFAULT 0';
const CONDITIONS = "conditions TEXT, conditions_op TEXT DEFAULT 'and'";
const BUDGET_ROW = `month INTEGER, category TEXT, amount INTEGER DEFAULT 0, carryover INTEGER DEFAULT 0,
  goal INTEGER DEFAULT NULL, long_goal INTEGER DEFAULT NULL`;

/** The tables of Actual at `MIN_MIGRATION_ID` whose primary key is a text `id`, with their other columns. */
const COLUMNS_BY_TABLE = {
  accounts: `name TEXT, type TEXT, subtype TEXT, offbudget INTEGER DEFAULT 0, closed INTEGER DEFAULT 0, sort_order REAL,
    bank TEXT, account_id TEXT, account_sync_source TEXT, official_name TEXT, mask TEXT,
    balance_current INTEGER, balance_available INTEGER, balance_limit INTEGER, ${TOMBSTONE}`,
  banks: `bank_id TEXT, name TEXT, ${TOMBSTONE}`,
  categories: `name TEXT, cat_group TEXT, is_income INTEGER DEFAULT 0, sort_order REAL, goal_def TEXT DEFAULT NULL,
    ${HIDDEN}, ${TOMBSTONE}`,
  category_groups: `name TEXT, is_income INTEGER DEFAULT 0, sort_order REAL, ${HIDDEN}, ${TOMBSTONE}`,
  category_mapping: 'transferId TEXT',
  custom_reports: `name TEXT, start_date TEXT, end_date TEXT, date_static INTEGER DEFAULT 0, date_range TEXT,
    include_current INTEGER DEFAULT 0, interval TEXT DEFAULT 'Monthly', mode TEXT DEFAULT 'total',
    group_by TEXT DEFAULT 'Category', balance_type TEXT DEFAULT 'Expense', graph_type TEXT DEFAULT 'BarGraph',
    show_empty INTEGER DEFAULT 0, show_offbudget INTEGER DEFAULT 0, show_hidden INTEGER DEFAULT 0,
    show_uncategorized INTEGER DEFAULT 0, selected_categories TEXT, metadata TEXT, color_scheme TEXT,
    ${CONDITIONS}, ${TOMBSTONE}`,
  dashboard: `type TEXT, x INTEGER, y INTEGER, width INTEGER, height INTEGER, meta TEXT, ${TOMBSTONE}`,
  notes: 'note TEXT',
  payee_mapping: 'targetId TEXT',
  payees: `name TEXT, category TEXT, transfer_acct TEXT, favorite INTEGER DEFAULT FALSE, ${TOMBSTONE}`,
  pending_transactions: 'acct INTEGER REFERENCES accounts (id), date TEXT, amount INTEGER, description TEXT',
  preferences: 'value TEXT',
  reflect_budgets: BUDGET_ROW,
  rules: `stage TEXT, actions TEXT, ${CONDITIONS}, ${TOMBSTONE}`,
  schedules: `name TEXT DEFAULT NULL, rule TEXT, active INTEGER DEFAULT 0, completed INTEGER DEFAULT 0,
    posts_transaction INTEGER DEFAULT 0, ${TOMBSTONE}`,
  schedules_next_date: `schedule_id TEXT, base_next_date INTEGER, base_next_date_ts INTEGER,
    local_next_date INTEGER, local_next_date_ts INTEGER, ${TOMBSTONE}`,
  transaction_filters: `name TEXT, ${CONDITIONS}, ${TOMBSTONE}`,
  transactions: `acct TEXT, date INTEGER, amount INTEGER, description TEXT, category TEXT, notes TEXT, sort_order REAL,
    isParent INTEGER DEFAULT 0, isChild INTEGER DEFAULT 0, parent_id TEXT, transferred_id TEXT, schedule TEXT,
    cleared INTEGER DEFAULT 1, reconciled INTEGER DEFAULT 0, pending INTEGER DEFAULT 0,
    starting_balance_flag INTEGER DEFAULT 0, financial_id TEXT, imported_description TEXT,
    type TEXT, location TEXT, error TEXT, ${TOMBSTONE}`,
  zero_budget_months: 'buffered INTEGER DEFAULT 0',
  zero_budgets: BUDGET_ROW,
};

const OTHER_SCHEMA_SQL = `
  CREATE TABLE __meta__ (key TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE __migrations__ (id INT PRIMARY KEY NOT NULL);
  CREATE TABLE created_budgets (month TEXT PRIMARY KEY);
  CREATE TABLE kvcache (key TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE kvcache_key (id INTEGER PRIMARY KEY, key REAL);
  CREATE TABLE messages_clock (id INTEGER PRIMARY KEY, clock TEXT);
  CREATE TABLE messages_crdt (
    id INTEGER PRIMARY KEY, timestamp TEXT NOT NULL UNIQUE,
    dataset TEXT NOT NULL, "row" TEXT NOT NULL, "column" TEXT NOT NULL, value BLOB NOT NULL);
  CREATE TABLE schedules_json_paths (schedule_id TEXT PRIMARY KEY, account TEXT, amount TEXT, date TEXT, payee TEXT);

  CREATE INDEX messages_crdt_search ON messages_crdt (dataset, "row", "column", timestamp);
  CREATE INDEX trans_category ON transactions (category);
  CREATE INDEX trans_category_date ON transactions (category, date);
  CREATE INDEX trans_date ON transactions (date);
  CREATE INDEX trans_parent_id ON transactions (parent_id);
  CREATE INDEX trans_sorted ON transactions (date DESC, starting_balance_flag, sort_order DESC, id)`;

/** Actual rejects a file whose migration ids are not a prefix of its own. */
const EARLIER_MIGRATION_IDS = [
  1548957970627, 1550601598648, 1555786194328, 1561751833510, 1567699552727, 1582384163573, 1597756566448,
  1608652596043, 1608652596044, 1612625548236, 1614782639336, 1615745967948, 1616167010796, 1618975177358,
  1632571489012, 1679728867040, 1681115033845, 1682974838138, 1685007876842, 1686139660866, 1688749527273,
  1688841238000, 1691233396000, 1694438752000, 1697046240000, 1704572023730, 1704572023731, 1707267033000,
  1712784523000, 1716359441000, 1720310586000, 1720664867241, 1720665000000, 1722717601000, 1722804019000,
];

/** Writes a budget of Actual `MIGRATED_SCHEMA_VERSION`, with only its income group and dashboard page, to `connection`. */
export async function createEmptyDatabase(connection: SqliteConnection): Promise<void> {
  const migrationIds = [...EARLIER_MIGRATION_IDS, MIN_MIGRATION_ID, ...ACTUAL_MIGRATIONS.map(({ id }) => id)];
  const statements = [
    'BEGIN',
    ...Object.entries(COLUMNS_BY_TABLE).map(
      ([table, columns]) => `CREATE TABLE ${table} (id TEXT PRIMARY KEY, ${columns})`,
    ),
    OTHER_SCHEMA_SQL,
    ...ACTUAL_MIGRATIONS.flatMap(({ steps }) => steps.map(({ sql }) => sql)),
    `INSERT INTO __migrations__ (id) VALUES ${migrationIds.map((id) => `(${id})`).join()}`,
    `INSERT INTO category_groups (id, name, is_income, sort_order) VALUES ('${INCOME_GROUP_ID}', 'Income', 1, 32768)`,
    'COMMIT',
  ];
  await connection.runScriptAsync(statements.join(';\n'));
}
