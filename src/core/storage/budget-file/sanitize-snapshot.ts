import type { Database } from '../database/database';
import { buildDropClientObjectStatements, buildTagConstraintStatements } from './schema-statements';

/** Removes the parts of a downloaded schema that would change how this app's statements behave. */
export function sanitizeSnapshot(database: Database): void {
  // The file's query statistics date from when it was nearly empty, and make SQLite scan tables instead of indexes.
  database.runScript('DROP TABLE IF EXISTS sqlite_stat1; DROP TABLE IF EXISTS sqlite_stat4');
  const statements = [
    // A trigger would write rows without messages, and `client_` tables would bring another phone's node id and outbox.
    ...buildDropClientObjectStatements(database),
    // Two devices can create the same tag. With the constraint, arrival order would decide which row keeps the name.
    ...buildTagConstraintStatements(database, { isUnique: false }),
  ];
  statements.forEach((statement) => database.runScript(statement));
}
