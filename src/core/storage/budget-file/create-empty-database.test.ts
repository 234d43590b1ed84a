import { readFileSync } from 'node:fs';
import { openNodeSqliteConnection } from '../../../../dev/node/open-node-sqlite-connection';
import { EMPTY_SNAPSHOT_PATH } from '../../../../test/support/test-paths';
import { Database } from '../database/database';
import { createEmptyDatabase } from './create-empty-database';
import { buildTagConstraintStatements } from './schema-statements';

/** The engine is release 26.10, whose only further migration adds this table. */
const NEWER_TABLE = 'messages_pending';
const NEWER_MIGRATION_ID = 1788468782000;

const IS_SHARED_TABLE_SQL = `t.type = 'table' AND t.name NOT GLOB 'sqlite_*' AND t.name != '${NEWER_TABLE}'`;

describe('createEmptyDatabase', () => {
  let database, officialDatabase;

  beforeAll(async () => {
    const connection = openNodeSqliteConnection(':memory:');
    await createEmptyDatabase(connection);
    database = new Database(connection);
    // An export adds this constraint.
    database.runScript(buildTagConstraintStatements(database, { isUnique: true }).join(';'));
    officialDatabase = new Database(openNodeSqliteConnection(readFileSync(EMPTY_SNAPSHOT_PATH)));
  });

  it.each([
    [
      'columns, types and defaults',
      `SELECT t.name AS tableName, c.name, upper(c.type), upper(c.dflt_value), c."notnull", c.pk
       FROM sqlite_master t JOIN pragma_table_info(t.name) c WHERE ${IS_SHARED_TABLE_SQL} ORDER BY 1, 2`,
    ],
    [
      'indexes',
      `SELECT t.name AS tableName, i.name AS indexName, i."unique", c.name, c."desc"
       FROM sqlite_master t JOIN pragma_index_list(t.name) i JOIN pragma_index_xinfo(i.name) c
       WHERE ${IS_SHARED_TABLE_SQL} ORDER BY 1, 2, c.seqno`,
    ],
    ['migration ids', `SELECT id FROM __migrations__ WHERE id != ${NEWER_MIGRATION_ID} ORDER BY id`],
    ['income group', 'SELECT * FROM category_groups'],
    ['dashboard page', 'SELECT name, tombstone FROM dashboard_pages'],
  ])('writes the same %s as the official engine', (_title, sql) => {
    expect(database.selectRows(sql)).toEqual(officialDatabase.selectRows(sql));
  });
});
