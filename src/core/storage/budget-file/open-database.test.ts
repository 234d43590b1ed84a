import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { openNodeSqliteConnection } from '../../../../dev/node/open-node-sqlite-connection';
import { createTestDirectory } from '../../../../test/support/test-paths';
import { openDatabase } from './open-database';

const WRITE_LOCK_SCRIPT = `
  const database = require('better-sqlite3')(process.argv[1]).exec('BEGIN IMMEDIATE');
  console.log('locked');
  setTimeout(() => database.close(), 300);`;

describe('openDatabase', () => {
  it('waits for a write lock of another process', async () => {
    const filePath = path.join(createTestDirectory(), 'db.sqlite');
    const database = openDatabase(openNodeSqliteConnection(filePath), (file) => file.runScript('CREATE TABLE t (id)'));
    await once(spawn(process.execPath, ['-e', WRITE_LOCK_SCRIPT, filePath]).stdout, 'data');

    expect(database.runTransaction(() => database.runStatement('INSERT INTO t VALUES (1)'))).toBe(1);
  });
});
