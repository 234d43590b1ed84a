import { type } from 'arktype';
import { reapplyLoggedColumn } from '../changes/apply-messages';
import { getWritableColumns } from '../changes/writable-columns';
import { writeCells } from '../changes/write-cells';
import { deserializeValue, type Message } from '../crdt/message';
import type { Database } from '../database/database';
import { hasTable } from './schema-statements';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import { createBudgetSettings } from '../settings/create-budget-settings';
import type { Setting } from '../settings/settings-store';
import { ACTUAL_MIGRATIONS, MIGRATED_SCHEMA_VERSION, type ActualMigration } from './actual-migrations';

/** The migrations that this app applied, because the snapshot lacked them. */
export const ADDED_MIGRATION_IDS: Setting<number[]> = {
  key: 'addedMigrationIds',
  schema: type('number[]'),
  defaultValue: [],
};

const WITHHELD_COLUMN_SQL =
  'SELECT 1 FROM client_withheld_columns WHERE table_name = ? AND column_name = IFNULL(?, column_name)';

const SYNCED_MESSAGE_SQL = `
  SELECT 1 FROM messages_crdt
  WHERE dataset = ? AND "column" = IFNULL(?, "column") AND timestamp NOT IN (SELECT timestamp FROM client_outbox)
  LIMIT 1`;

/**
 * Applies the migrations of Actual that the file lacks, and fills each new column from the messages that were logged
 * before it existed. Edits of those columns are withheld, because an official client without the column cannot sync
 * past a message for it.
 */
export function migrateActualSchema(database: Database): void {
  const appliedIds = new Set(database.selectRows<{ id: number }>('SELECT id FROM __migrations__').map(({ id }) => id));
  const migrations = ACTUAL_MIGRATIONS.filter(({ id }) => !appliedIds.has(id));
  if (migrations.length === 0) {
    return;
  }
  database.runTransaction(() => {
    const previousColumns = getWritableColumns(database);
    for (const { id, steps } of migrations) {
      steps.forEach(({ sql }) => database.runScript(sql));
      database.runStatement('INSERT INTO __migrations__ (id) VALUES (?)', [id]);
    }
    const settings = createBudgetSettings(database);
    settings.setValue(ADDED_MIGRATION_IDS, [
      ...settings.getValue(ADDED_MIGRATION_IDS),
      ...migrations.map(({ id }) => id),
    ]);
    for (const [table, columns] of getWritableColumns(database)) {
      for (const column of [...columns].filter((name) => !previousColumns.get(table)?.has(name))) {
        applyPendingValues(database, table, column);
        reapplyLoggedColumn(database, table, column);
        database.runStatement('INSERT INTO client_withheld_columns VALUES (?, ?)', [table, column]);
      }
    }
  });
}

/** Fills `column` from `messages_pending`, where a restored backup keeps the values of a column that its schema lacks. */
function applyPendingValues(database: Database, table: string, column: string): void {
  const sql = 'SELECT * FROM messages_pending WHERE dataset = ? AND "column" = ?';
  const messages = hasTable(database, 'messages_pending') ? database.selectRows<Message>(sql, [table, column]) : [];
  for (const { row, timestamp, value } of messages) {
    const cells = new Map([[column, { timestamp, value: deserializeValue(value) ?? null }]]);
    writeCells(database, table, new Map([[row, cells]]));
  }
}

/**
 * Returns the migrations that this app added and that the official clients may lack, oldest first. A synced message for
 * a column shows that Actual has its migration and every earlier one.
 */
export function listUnsharedMigrations(database: Database): ActualMigration[] {
  if (!hasTable(database, 'client_values')) {
    return [];
  }
  const addedIds = createBudgetSettings(database).getValue(ADDED_MIGRATION_IDS);
  const hasMatch = (sql: string, { steps }: ActualMigration): boolean =>
    steps.some(({ addition }) => addition && database.selectRow(sql, [addition.table, addition.column]));
  // Storage format 1 recorded only the columns.
  const firstIndex = ACTUAL_MIGRATIONS.findIndex(
    (migration) => addedIds.includes(migration.id) || hasMatch(WITHHELD_COLUMN_SQL, migration),
  );
  const addedMigrations = firstIndex === -1 ? [] : ACTUAL_MIGRATIONS.slice(firstIndex);
  return addedMigrations.slice(
    addedMigrations.findLastIndex((migration) => hasMatch(SYNCED_MESSAGE_SQL, migration)) + 1,
  );
}

/** Lets sync send the edits of migrated columns once the server, and so the web app that it hosts, has them. */
export function releaseWithheldColumns(database: Database, serverVersion: string | undefined): void {
  if (isServerAtLeast(serverVersion, MIGRATED_SCHEMA_VERSION)) {
    database.runStatement('DELETE FROM client_withheld_columns');
  }
}
