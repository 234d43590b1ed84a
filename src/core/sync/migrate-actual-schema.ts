import { reapplyLoggedColumn } from '../changes/apply-messages';
import { getWritableColumns } from '../changes/writable-columns';
import type { Database } from '../database/database';
import { isServerAtLeast } from '../server/is-server-at-least';
import { ACTUAL_MIGRATIONS, MIGRATED_SCHEMA_VERSION } from './actual-migrations';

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
    for (const { id, statements } of migrations) {
      statements.forEach((statement) => database.runScript(statement));
      database.runStatement('INSERT INTO __migrations__ (id) VALUES (?)', [id]);
    }
    for (const [table, columns] of getWritableColumns(database)) {
      for (const column of [...columns].filter((name) => !previousColumns.get(table)?.has(name))) {
        reapplyLoggedColumn(database, table, column);
        database.runStatement('INSERT INTO client_withheld_columns VALUES (?, ?)', [table, column]);
      }
    }
  });
}

/** Lets sync send the edits of migrated columns once the server, and so the web app that it hosts, has them. */
export function releaseWithheldColumns(database: Database, serverVersion: string | undefined): void {
  if (isServerAtLeast(serverVersion, MIGRATED_SCHEMA_VERSION)) {
    database.runStatement('DELETE FROM client_withheld_columns');
  }
}
