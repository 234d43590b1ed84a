import { AppError } from '../../foundation/errors/app-error';
import type { Database } from '../database/database';

/** Script n upgrades storage format n to n + 1. Append only: released scripts have already run on devices. */
const CLIENT_MIGRATIONS = [
  `
  CREATE TABLE client_sync_state (
    file_id TEXT NOT NULL,
    group_id TEXT NOT NULL,
    key_id TEXT,
    budget_name TEXT NOT NULL,
    node_id TEXT NOT NULL,
    cursor TEXT NOT NULL,
    last_synced_at INTEGER,
    server_time INTEGER,
    clock_offset_ms INTEGER NOT NULL
  );

  -- The messages of messages_crdt that the server has not acknowledged.
  CREATE TABLE client_outbox (timestamp TEXT PRIMARY KEY, history_id INTEGER NOT NULL) WITHOUT ROWID;

  -- Columns that the server's version of Actual may lack. Messages for them stay in the outbox.
  CREATE TABLE client_withheld_columns (
    table_name TEXT NOT NULL,
    column_name TEXT NOT NULL,
    PRIMARY KEY (table_name, column_name)
  ) WITHOUT ROWID;

  -- Timestamp hashes that are logged but not yet merged into the trie in messages_clock.
  CREATE TABLE client_pending_hashes (minute INTEGER PRIMARY KEY, hash INTEGER NOT NULL);

  CREATE TABLE client_history (
    id INTEGER PRIMARY KEY,
    created_at INTEGER NOT NULL,
    description TEXT NOT NULL,
    row_changes TEXT NOT NULL,
    is_undone INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE client_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  -- category_id is unmapped, so that deleting a category does not change these rows.
  CREATE TABLE client_category_sums (
    month INTEGER NOT NULL,
    category_id TEXT NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (month, category_id)
  ) WITHOUT ROWID;

  -- balance counts split parents and leaf_balance their children. They differ when a split is unbalanced.
  CREATE TABLE client_account_sums (
    account_id TEXT PRIMARY KEY,
    balance INTEGER NOT NULL,
    cleared_balance INTEGER NOT NULL,
    leaf_balance INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- Every record that this device has received from a bank, the wallet, a tap or a bank message. See ImportEntry.
  CREATE TABLE client_imports (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    account_id TEXT,
    imported_id TEXT,
    date TEXT NOT NULL,
    amount INTEGER,
    details TEXT NOT NULL,
    status TEXT NOT NULL,
    review TEXT,
    transaction_id TEXT,
    sort_order INTEGER NOT NULL,
    history_id INTEGER,
    is_restored INTEGER NOT NULL
  );
  CREATE INDEX client_queued_imports ON client_imports (date) WHERE status = 'queued';
  CREATE INDEX client_imports_by_account ON client_imports (account_id, date);
  CREATE INDEX client_imports_by_review ON client_imports (review) WHERE review IS NOT NULL;
  CREATE INDEX client_imports_by_transaction ON client_imports (transaction_id);

  -- Undoing an approval or a discard returns its records to Pending Imports.
  CREATE TRIGGER client_restore_undone_imports AFTER UPDATE OF is_undone ON client_history WHEN NEW.is_undone = 1
  BEGIN
    UPDATE client_imports SET status = 'queued', is_restored = 1, history_id = NULL
    WHERE history_id = NEW.id;
  END;

  CREATE INDEX client_zero_budgets_by_month ON zero_budgets (month, category);
  CREATE INDEX client_reflect_budgets_by_month ON reflect_budgets (month, category);

  -- The one definition of a live transaction.
  CREATE VIEW client_live_transactions AS
  SELECT
    t.id,
    t.acct AS accountId,
    t.date,
    IFNULL(t.amount, 0) AS amount,
    (SELECT p.id FROM payee_mapping m JOIN payees p ON p.id = m.targetId
      WHERE m.id = t.description AND p.tombstone = 0) AS payeeId,
    (SELECT c.id FROM category_mapping m JOIN categories c ON c.id = m.transferId
      WHERE m.id = t.category AND c.tombstone = 0 AND t.isParent = 0) AS categoryId,
    t.description AS unmappedPayeeId,
    t.category AS unmappedCategoryId,
    t.notes,
    t.isParent,
    t.isChild,
    t.parent_id AS parentId,
    t.transferred_id AS transferId,
    t.cleared AS isCleared,
    t.reconciled AS isReconciled,
    t.starting_balance_flag AS isStartingBalance,
    t.financial_id AS importedId,
    t.imported_description AS importedPayee,
    t.schedule AS scheduleId,
    t.sort_order AS sortOrder
  FROM transactions t
  WHERE IFNULL(t.tombstone, 0) = 0
    -- The unary plus keeps SQLite from choosing an index for these two conditions, which match almost every row.
    AND +t.date IS NOT NULL
    AND +t.acct IS NOT NULL
    AND (t.isChild = 0 OR (SELECT parent.tombstone FROM transactions parent WHERE parent.id = t.parent_id) = 0);
  `,
  `
  -- Work that is committed in chunks has one row for each. batch_id is the id of its first row, and null in that row.
  ALTER TABLE client_history ADD COLUMN batch_id INTEGER;
  CREATE INDEX client_history_by_batch ON client_history (batch_id) WHERE batch_id IS NOT NULL;

  -- A description was an English sentence, and is now the JSON of a ChangeDescription.
  UPDATE client_history SET description = CASE
    WHEN description GLOB 'Undid “*”' OR description GLOB 'Redid “*”' THEN json_object(
      'type', iif(description GLOB 'Undid*', 'undo', 'redo'),
      'command', json_object('type', 'text', 'text', substr(description, 8, length(description) - 8)))
    ELSE json_object('type', 'text', 'text', description) END;

  -- The value that a cell had before its first message. See storeBaseValues.
  CREATE TABLE client_base_values (
    dataset TEXT NOT NULL,
    "row" TEXT NOT NULL,
    "column" TEXT NOT NULL,
    value,
    PRIMARY KEY (dataset, "row", "column")
  ) WITHOUT ROWID;
  CREATE INDEX client_deletion_messages ON messages_crdt (timestamp) WHERE "column" = 'tombstone' AND value = 'N:1';

  DROP TRIGGER client_restore_undone_imports;
  ALTER TABLE client_imports ADD COLUMN is_settled INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE client_imports ADD COLUMN has_question INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX client_imports_with_question ON client_imports (has_question) WHERE has_question = 1;
  CREATE INDEX client_imports_by_history ON client_imports (history_id) WHERE history_id IS NOT NULL;

  -- A record without an amount had its direction in amountText, and the amount that the user entered had a sign.
  UPDATE client_imports SET details = json_patch(details, json_object(
    'record', json_object('direction', iif(details ->> '$.record.amountText' LIKE '+%', 'inflow', 'outflow')),
    'choices', json_object('magnitude', abs(details ->> '$.choices.amount'))))
  WHERE amount IS NULL;
  UPDATE client_imports SET is_settled = details ->> '$.record.isSettled',
    details = json_patch(details, '{"choices": {"amount": null}, "possibleMatches": []}');
  `,
];

/** Creates or upgrades the `client_` tables. Their version is independent of Actual's migrations. */
export function migrateClientSchema(database: Database): void {
  database.runScript('CREATE TABLE IF NOT EXISTS client_migrations (version INTEGER PRIMARY KEY)');
  const storedVersion = database.selectRows('SELECT version FROM client_migrations').length;
  if (storedVersion > CLIENT_MIGRATIONS.length) {
    throw new AppError('storageTooNew', `Storage format ${storedVersion} is newer than ${CLIENT_MIGRATIONS.length}`);
  }
  CLIENT_MIGRATIONS.slice(storedVersion).forEach((script, index) => {
    database.runTransaction(() => {
      database.runScript(script);
      database.runStatement('INSERT INTO client_migrations (version) VALUES (?)', [storedVersion + index + 1]);
    });
  });
}
