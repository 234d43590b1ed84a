import { rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createNodeServices } from '../../../../dev/node/create-node-services';
import { listOpenBudgetBackups } from '../../../../test/support/backup-fixtures';
import { insertAccount, insertTransaction, readAccount } from '../../../../test/support/builders';
import { damageDatabase } from '../../../../test/support/damage-database';
import { runCommand } from '../../../../test/support/test-budget';
import { createTestDirectory } from '../../../../test/support/test-paths';
import { openInClient, setUpTestServer, uploadBudget } from '../../../../test/support/test-server';
import { editTransaction } from '../../../../test/support/transaction-builders';
import { listBackups } from '../../sync/backups/internal-backups';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { REPLAY_REPORT } from '../../sync/recovery/replay-report';
import { closeBudgetSession } from '../session/budget-session';
import { backUpNow } from '../backups/run-due-backup';
import { openInternalBackup } from '../backups/restore-backup';
import { repairBudget, replaceDamagedBudget } from './repair-budget';
import { startRuntime } from './start-runtime';

const server = setUpTestServer();

/**
 * Returns a closed budget with a backup. Of its 300 synced outflows of 1, an unsent edit has changed one to 21, and one
 * outflow of 5000 is unsent, so its balance is −5320.
 */
async function createClosedBudget() {
  const rootDirectory = createTestDirectory();
  const remoteBudget = await uploadBudget(server);
  const { runtime, budget, syncNow } = await openInClient(server, remoteBudget, createNodeServices(rootDirectory));
  const { localBudget, syncScheduler } = runtime.state.getState().session;
  const accountId = insertAccount(budget);
  const rows = Array.from({ length: 300 }, (_, index) => ({
    id: `row-${index}`,
    acct: accountId,
    amount: -1,
    date: 20270101,
  }));
  runCommand(budget, (change) => change.writeRows('transactions', rows));
  await syncNow();
  await syncScheduler.stop();
  editTransaction(budget, 'row-150', { amount: -21 });
  insertTransaction(budget, { amount: -5000, date: '2027-01-02' });
  await backUpNow(runtime);
  await closeBudgetSession(runtime);
  const databasePath = `${rootDirectory}/${localBudget.directory}/db.sqlite`;
  return { runtime, localBudget, remoteBudget, accountId, databasePath };
}

async function createDamagedBudget(objectName) {
  const client = await createClosedBudget();
  damageDatabase(client.databasePath, objectName);
  return client;
}

const downloadAgain = ({ runtime, localBudget }) =>
  replaceDamagedBudget(runtime, localBudget, { shouldApplyChanges: true });

describe('repairBudget', () => {
  it('returns intact for an undamaged file', async () => {
    const { runtime, localBudget } = await createClosedBudget();

    expect(await repairBudget(runtime, localBudget)).toBe('intact');
  });

  it.each([
    ['repaired', 'client_transactions_by_account'],
    ['repaired', 'sqlite_autoindex_transactions_1'],
    ['damaged', 'transactions'],
    ['damaged', 'client_outbox'],
    ['changesLost', 'client_history'],
  ])('returns %s for a damaged page of %s', async (expectedResult, objectName) => {
    const { runtime, localBudget } = await createDamagedBudget(objectName);

    expect(await repairBudget(runtime, localBudget)).toBe(expectedResult);
  });

  it('opens an intact file with the unsent changes while offline', async () => {
    const { runtime, localBudget } = await createDamagedBudget('client_transactions_by_account');
    runtime.services.httpClient = { sendRequest: () => Promise.reject(new Error('Offline')) };

    await repairBudget(runtime, localBudget);

    const { database } = runtime.state.getState().session.budget;
    expect(database.selectRow('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
    expect(countUnsentChanges(database)).toBe(2);
  });

  it('reports diskFull and keeps only the old file when the new one does not fit', async () => {
    const { runtime, localBudget } = await createDamagedBudget('client_transactions_by_account');
    const { fileSystem, openSqliteConnection } = runtime.services;
    runtime.services.openSqliteConnection = async (path) => {
      const connection = await openSqliteConnection(path);
      connection.runScript('PRAGMA max_page_count = 50');
      return connection;
    };

    await expect(repairBudget(runtime, localBudget)).rejects.toThrow('disk is full');

    expect(await fileSystem.listDirectories('budgets')).toEqual([basename(localBudget.directory)]);
  });

  it('lets the repaired file sync', async () => {
    const { runtime, localBudget, remoteBudget, accountId } = await createDamagedBudget('messages_crdt_search');
    await repairBudget(runtime, localBudget);

    await runtime.state.getState().session.syncScheduler.syncNow();

    expect(readAccount((await openInClient(server, remoteBudget)).budget, accountId).balance).toBe(-5320);
  });
});

describe('replaceDamagedBudget', () => {
  it.each(['transactions', 'accounts', 'messages_crdt', 'client_sync_state', 'client_values'])(
    'keeps the unsent changes when a page of %s is damaged',
    async (table) => {
      const client = await createDamagedBudget(table);

      const { budget } = await downloadAgain(client);

      expect(readAccount(budget, client.accountId).balance).toBe(-5320);
    },
  );

  it('lists the changes that the download lacks when the outbox is damaged', async () => {
    const { budget } = await downloadAgain(await createDamagedBudget('client_outbox'));

    expect(budget.settings.getValue(REPLAY_REPORT).refusedChanges).toHaveLength(2);
  });
});

describe.each([
  ['overwritten', (databasePath) => writeFileSync(databasePath, 'not a database')],
  ['missing', rmSync],
])('a budget whose file is %s', (_title, destroyFile) => {
  async function createDestroyedBudget() {
    const client = await createClosedBudget();
    destroyFile(client.databasePath);
    return client;
  }

  it('fails to open with corruptDatabase', async () => {
    const { runtime } = await createDestroyedBudget();

    await startRuntime(runtime);

    expect(runtime.state.getState().startupError.code).toBe('corruptDatabase');
  });

  it('has a backup that Restore can open', async () => {
    const { runtime, localBudget } = await createDestroyedBudget();
    const [{ fileName }] = await listBackups(runtime.services.fileSystem, localBudget.directory);

    expect((await openInternalBackup(runtime, fileName)).isOk).toBe(true);
  });

  it('keeps its backup after a new download', async () => {
    const client = await createDestroyedBudget();

    await downloadAgain(client);

    expect(await listOpenBudgetBackups(client.runtime)).toHaveLength(1);
  });

  it('reports after a new download that changes may be lost', async () => {
    const { budget } = await downloadAgain(await createDestroyedBudget());

    expect(budget.settings.getValue(REPLAY_REPORT).hasUnreadableChanges).toBe(true);
  });
});
