import { createBudget, type Budget, type BudgetServices } from '../changes/budget';
import type { Database } from '../database/database';
import { migrateClientSchema } from './migrate-client-schema';
import { openDatabase } from './open-database';
import { hasTable } from './schema-statements';
import type { OpenSqliteConnection, SqliteConnection } from '../database/sqlite-connection';
import { AppError } from '../../foundation/errors/app-error';
import { migrateActualSchema } from './migrate-actual-schema';

export const DATABASE_FILE_NAME = 'db.sqlite';

export interface StorageServices extends BudgetServices {
  openSqliteConnection: OpenSqliteConnection;
}

function migrateSchemas(database: Database): void {
  // SQLite opens a missing or truncated file as an empty database.
  if (!hasTable(database, '__migrations__')) {
    throw new AppError('corruptDatabase', 'The file lacks the table __migrations__');
  }
  migrateClientSchema(database);
  migrateActualSchema(database);
}

export async function openBudgetDirectory(services: StorageServices, directory: string): Promise<Budget> {
  const openConnection = (): Promise<SqliteConnection> =>
    services.openSqliteConnection(`${directory}/${DATABASE_FILE_NAME}`);
  return createBudget(openDatabase(await openConnection(), migrateSchemas, openConnection), services);
}

/** Opens the budget in `directory`, runs `query` and closes it again. */
export async function readBudgetDirectory<Value>(
  services: StorageServices,
  directory: string,
  query: (database: Database) => Value,
): Promise<Value> {
  const { database } = await openBudgetDirectory(services, directory);
  try {
    return query(database);
  } finally {
    database.close();
  }
}
