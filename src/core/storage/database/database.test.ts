import { statSync } from 'node:fs';
import path from 'node:path';
import { openNodeSqliteConnection } from '../../../../dev/node/open-node-sqlite-connection';
import { createTestDirectory } from '../../../../test/support/test-paths';
import { openDatabase } from '../budget-file/open-database';

const BLOB_BYTE_COUNT = 100_000;

/** Returns a database whose only row is in the write-ahead log, where it takes about 25 pages. */
function createDatabaseWithLog() {
  const filePath = path.join(createTestDirectory(), 'db.sqlite');
  const openSecondConnection = jest.fn(async () => openNodeSqliteConnection(filePath));
  const createTable = (database) => database.runScript('CREATE TABLE blobs (bytes)');
  const database = openDatabase(openNodeSqliteConnection(filePath), createTable, openSecondConnection);
  database.runUnflushedTransaction(() => insertBlob(database));
  return { database, filePath, openSecondConnection };
}

const insertBlob = (database) => database.runStatement('INSERT INTO blobs VALUES (zeroblob(?))', [BLOB_BYTE_COUNT]);

describe('runCheckpoint', () => {
  it('moves the write-ahead log into the file', async () => {
    const { database, filePath } = createDatabaseWithLog();

    await database.runCheckpoint();

    expect(statSync(filePath).size).toBeGreaterThan(BLOB_BYTE_COUNT);
  });

  it('opens no connection while fewer than minPageCount pages are pending', async () => {
    const { database, openSecondConnection } = createDatabaseWithLog();

    await database.runCheckpoint(100);

    expect(openSecondConnection).not.toHaveBeenCalled();
  });

  it('does not count the pages that an earlier checkpoint has moved', async () => {
    const { database, openSecondConnection } = createDatabaseWithLog();
    await database.runCheckpoint();

    await database.runCheckpoint();

    expect(openSecondConnection).toHaveBeenCalledTimes(1);
  });
});
