import BetterSqlite3 from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { openNodeSqliteConnection } from '../../../../dev/node/open-node-sqlite-connection';
import { insertPayee } from '../../../../test/support/builders';
import { createOldSnapshot } from '../../../../test/support/create-old-snapshot';
import { openSnapshot } from '../../../../test/support/open-snapshot';
import { createTestBudget, getStoredRow, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { EMPTY_SNAPSHOT_PATH } from '../../../../test/support/test-paths';
import { createBudget } from '../changes/budget';
import { listOutboxMessages } from '../changes/outbox';
import { getSyncState } from '../changes/sync-state';
import { releaseWithheldColumns } from './migrate-actual-schema';

const IDENTITY = { fileId: 'file', groupId: 'group', keyId: null, budgetName: 'Snapshot' };

function openSnapshotBytes(bytes) {
  const services = createTestBudget();
  const database = openSnapshot(openNodeSqliteConnection(bytes), IDENTITY, services.cryptoProvider);
  return createBudget(database, services);
}

function createCurrentSnapshot(setupSql) {
  return new BetterSqlite3(readFileSync(EMPTY_SNAPSHOT_PATH)).exec(setupSql).serialize();
}

describe('a snapshot of August 2024', () => {
  it.each([
    [
      'columns',
      `SELECT t.name AS tableName, c.name, lower(c.type), c."notnull", lower(c.dflt_value), c.pk
       FROM sqlite_master t, pragma_table_info(t.name) c
       WHERE t.type = 'table' AND t.name != 'messages_pending' ORDER BY 1, 2`,
    ],
    ['indexes', "SELECT name FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL ORDER BY name"],
    ['migration ids', 'SELECT id FROM __migrations__ WHERE id <= 1787013118115 ORDER BY id'],
  ])('gets the same %s as a file of the official engine', (_title, sql) => {
    const { database } = openSnapshotBytes(createOldSnapshot());

    expect(database.selectRows(sql)).toEqual(createTestBudget().database.selectRows(sql));
  });

  it('has its budget type renamed from report to tracking', () => {
    const budget = openSnapshotBytes(createOldSnapshot("REPLACE INTO preferences VALUES ('budgetType', 'report')"));

    expect(getStoredRow(budget, 'preferences', 'budgetType').value).toBe('tracking');
  });

  it.each([
    ['table', 'account_groups', 'name'],
    ['column', 'accounts', 'account_group_id'],
  ])('has a new %s filled from the latest logged message', (_title, table, column) => {
    const budget = openSnapshotBytes(
      createOldSnapshot(`
        INSERT INTO messages_crdt (timestamp, dataset, "row", "column", value) VALUES
          ('2026-10-02T00:00:00.000Z-0000-0123456789abcdef', '${table}', 'a', '${column}', 'S:latest'),
          ('2026-10-01T00:00:00.000Z-0000-0123456789abcdef', '${table}', 'a', '${column}', 'S:earlier')`),
    );

    expect(getStoredRow(budget, table, 'a')[column]).toBe('latest');
  });

  it.each([
    ['26.8.1', ['name']],
    [undefined, ['name']],
    ['26.9.0', ['name', 'last_reconciled']],
  ])('with server version %s sends the columns %j', (serverVersion, expectedColumns) => {
    const budget = openSnapshotBytes(createOldSnapshot());
    runCommand(budget, (change) => change.insertRow('accounts', { name: 'Checking', last_reconciled: '1' }));

    releaseWithheldColumns(budget.database, serverVersion);

    expect(listOutboxMessages(budget.database, 10).map(({ column }) => column)).toEqual(expectedColumns);
  });
});

describe('prepareSnapshot', () => {
  it('rejects a snapshot from before August 2024', () => {
    const bytes = createOldSnapshot('DELETE FROM __migrations__ WHERE id = 1723665565000');

    expect(() => openSnapshotBytes(bytes)).toThrow(expect.objectContaining({ code: 'budgetTooOld' }));
  });

  it('keeps the columns and rows of a newer snapshot', () => {
    const budget = openSnapshotBytes(
      createCurrentSnapshot(`
        INSERT INTO __migrations__ VALUES (1900000000000);
        ALTER TABLE tags ADD COLUMN icon TEXT;
        INSERT INTO tags (id, tag, icon) VALUES ('a', 'trip', 'plane')`),
    );

    expect(getStoredRow(budget, 'tags', 'a')).toMatchObject({ tag: 'trip', icon: 'plane' });
  });

  it('drops triggers', () => {
    const budget = openSnapshotBytes(
      createCurrentSnapshot('CREATE TRIGGER erase AFTER INSERT ON payees BEGIN DELETE FROM payees; END'),
    );

    expect(getStoredRow(budget, 'payees', insertPayee(budget))).not.toBeNull();
  });

  it('replaces client_ objects that the snapshot carries', () => {
    const budget = openSnapshotBytes(
      createCurrentSnapshot(`
        CREATE TABLE client_migrations AS SELECT 1 AS version;
        CREATE TABLE CLIENT_SYNC_STATE AS SELECT 'other' AS file_id;
        CREATE VIEW client_live_transactions AS SELECT 1;
        CREATE INDEX client_transactions_by_account ON notes (note)`),
    );

    expect(getSyncState(budget.database).fileId).toBe('file');
  });

  it.each(['not a timestamp', '2027-01-15 is not a time'])(
    'allows edits when the log has the timestamp "%s"',
    (timestamp) => {
      const budget = openSnapshotBytes(
        createCurrentSnapshot(`INSERT INTO messages_crdt VALUES (1, '${timestamp}', 'notes', 'a', 'note', '0:')`),
      );

      expect(getStoredRow(budget, 'payees', insertPayee(budget, { name: 'Shop' })).name).toBe('Shop');
    },
  );

  it('lets two received tags have the same name', () => {
    const [budget, otherBudget] = [createTestBudget(), createTestBudget()];
    runCommand(budget, (change) => change.insertRow('tags', { tag: 'trip' }));
    runCommand(otherBudget, (change) => change.insertRow('tags', { tag: 'trip' }));

    mergeBudgets(budget, otherBudget);

    expect(budget.database.selectRows('SELECT tag FROM tags')).toEqual([{ tag: 'trip' }, { tag: 'trip' }]);
  });

  it('counts a transaction with a corrupt date towards its account', () => {
    const { database } = openSnapshotBytes(
      createCurrentSnapshot(`
        INSERT INTO transactions (id, acct, amount, date)
        VALUES ('valid', 'checking', 1, 20270101), ('zero', 'checking', 20, 0), ('text', 'checking', 300, 'today')`),
    );

    expect(database.selectRows('SELECT balance FROM client_account_sums')).toEqual([{ balance: 321 }]);
  });
});
