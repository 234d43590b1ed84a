import { startOfficialEngine } from '../../../../dev/server/start-official-engine';
import { listOpenBudgetBackups, unpackZip } from '../../../../test/support/backup-fixtures';
import { insertPayee } from '../../../../test/support/builders';
import { DOWNLOAD_PATH, FAULTS, startFaultProxy } from '../../../../test/support/start-fault-proxy';
import { createTestRuntime, openInClient, setUpTestServer, uploadBudget } from '../../../../test/support/test-server';
import { listBackups } from '../../sync/backups/internal-backups';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { fetchFileInfo } from '../../server/file-requests';
import { sendServerRequest } from '../../server/send-server-request';
import { closeBudgetSession } from '../session/budget-session';
import { renameBudget } from '../local-budgets/budget-name';
import { LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import { recoverBudget } from './recover-budget';
import { backUpNow } from '../backups/run-due-backup';
import { startRuntime } from './start-runtime';
import { deleteAllBudgetKeys } from '../auth/stored-budget-keys';
import { unlockBudget } from '../auth/unlock-budget';

const server = setUpTestServer();

let engine;
beforeAll(async () => {
  engine = await startOfficialEngine(server.url);
});
afterAll(() => engine.stop());

/** Opens one budget in the official engine and on a phone, which then syncs the payee "Synced". */
async function openOnBothDevices(keyPassword = undefined) {
  const remoteBudget = await uploadBudget(server, { keyPassword });
  const { groupId } = await fetchFileInfo(server.connection, remoteBudget.fileId);
  await engine.api.downloadBudget(groupId, { password: keyPassword });
  const proxy = await startFaultProxy(server);
  const client = await openInClient(proxy, remoteBudget, { keyPassword });
  insertPayee(client.budget, { name: 'Synced' });
  await client.syncNow();
  const { session } = client.runtime.state.getState();
  const runRecovery = (options) => recoverBudget(client.runtime, session, { shouldApplyChanges: true, ...options });
  return { ...client, session, proxy, runRecovery };
}

async function resetWithUnsentChange() {
  const client = await openOnBothDevices();
  await engine.callHandler('sync-reset');
  insertPayee(client.budget, { name: 'Unsent' });
  return client;
}

async function listOfficialPayeeNames(session) {
  await session.syncScheduler.syncNow();
  await engine.api.sync();
  return (await engine.api.getPayees()).map(({ name }) => name).sort();
}

describe('after a sync reset', () => {
  it('reports fileHasReset and keeps the unsent change', async () => {
    const { budget, syncNow } = await resetWithUnsentChange();

    await expect(syncNow()).rejects.toMatchObject({ code: 'fileHasReset' });

    expect(countUnsentChanges(budget.database)).toBe(1);
  });

  it('a recovery delivers the unsent change, and the synced one that the resetting client lacked', async () => {
    const { runRecovery } = await resetWithUnsentChange();

    expect(await listOfficialPayeeNames(await runRecovery())).toEqual(['Synced', 'Unsent']);
  });

  it('a recovery delivers an unsent rename', async () => {
    const { runtime, session } = await resetWithUnsentChange();
    renameBudget(runtime, session, 'Renamed');

    const newSession = await recoverBudget(runtime, runtime.state.getState().session, { shouldApplyChanges: true });
    await newSession.syncScheduler.syncNow();

    expect(await fetchFileInfo(server.connection, session.localBudget.fileId)).toMatchObject({ name: 'Renamed' });
  });

  it('a recovery delivers an edit made during the download', async () => {
    const { budget, runRecovery } = await resetWithUnsentChange();

    const session = await runRecovery({
      onProgress: ({ step }) => step === 'unpack' && insertPayee(budget, { name: 'During' }),
    });

    expect(await listOfficialPayeeNames(session)).toContain('During');
  });

  it('a recovery lists the old copy, with its unsent change, among the backups', async () => {
    const { runtime, runRecovery } = await resetWithUnsentChange();

    await runRecovery({ shouldApplyChanges: false });

    const { path } = (await listOpenBudgetBackups(runtime)).find(({ isPreviousCopy }) => isPreviousCopy);
    const { selectRows } = unpackZip(await runtime.services.fileSystem.readFile(path));
    expect(selectRows('SELECT name FROM payees ORDER BY name')).toEqual([{ name: 'Synced' }, { name: 'Unsent' }]);
  });

  it('a recovery keeps the earlier backups listed', async () => {
    const { runtime, session, runRecovery } = await resetWithUnsentChange();
    await backUpNow(runtime);
    const [{ fileName }] = await listBackups(runtime.services.fileSystem, session.localBudget.directory);

    const { localBudget } = await runRecovery();

    const backups = await listBackups(runtime.services.fileSystem, localBudget.directory);
    expect(backups).toContainEqual(expect.objectContaining({ fileName }));
  });

  it('the old copy rejects an edit as soon as it is replaced', async () => {
    const { runtime, budget, runRecovery } = await resetWithUnsentChange();
    const lateEdit = new Promise((resolve) => runtime.state.subscribe(resolve)).then(() => insertPayee(budget));

    const [editResult] = await Promise.allSettled([lateEdit, runRecovery()]);

    expect(editResult.reason.message).toBe('attempt to write a readonly database');
  });

  it('the next launch opens the recovered copy', async () => {
    const { runtime, runRecovery } = await resetWithUnsentChange();
    await runRecovery();
    await closeBudgetSession(runtime);
    const restartedRuntime = createTestRuntime(runtime.services);

    await startRuntime(restartedRuntime);

    expect(await restartedRuntime.state.getState().session.syncScheduler.syncNow()).toBeNull();
  });

  it('a truncated download leaves the old copy for the next launch', async () => {
    const { runtime, proxy, runRecovery } = await resetWithUnsentChange();
    proxy.injectFault(DOWNLOAD_PATH, FAULTS.shortenBody);
    await expect(runRecovery()).rejects.toMatchObject({ code: 'corruptDownload' });
    await closeBudgetSession(runtime);
    const restartedRuntime = createTestRuntime(runtime.services);

    await startRuntime(restartedRuntime);

    expect(countUnsentChanges(restartedRuntime.state.getState().session.budget.database)).toBe(1);
  });
});

describe('after a key change', () => {
  async function changeKey() {
    const client = await openOnBothDevices('old password');
    await engine.callHandler('key-make', { password: 'new password' });
    return client;
  }

  it.each([
    [undefined, 'keyRequired'],
    ['old password', 'keyIncorrect'],
  ])('a recovery with the password %j fails with %s', async (keyPassword, code) => {
    const { runRecovery } = await changeKey();

    await expect(runRecovery({ keyPassword })).rejects.toMatchObject({ code });
  });

  it('a recovery with the new password delivers the changes', async () => {
    const { runRecovery } = await changeKey();

    expect(await listOfficialPayeeNames(await runRecovery({ keyPassword: 'new password' }))).toEqual(['Synced']);
  });

  it('a client that has lost the old key reports fileHasReset', async () => {
    const { runtime, syncNow } = await changeKey();
    await deleteAllBudgetKeys(runtime.services.secureStore);

    await expect(syncNow()).rejects.toMatchObject({ code: 'fileHasReset' });
  });
});

describe('after a rename', () => {
  it('a sync stores the new name in the list of budgets', async () => {
    const { runtime, syncNow } = await openOnBothDevices();
    await engine.callHandler('save-prefs', { budgetName: 'Family' });
    await engine.api.sync();

    await syncNow();

    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toMatchObject([{ name: 'Family' }]);
  });
});

describe('unlockBudget', () => {
  it('resumes sync on a client that has lost the key', async () => {
    const { runtime, session, budget } = await openOnBothDevices('secret');
    await deleteAllBudgetKeys(runtime.services.secureStore);
    insertPayee(budget);

    await unlockBudget(runtime, session, 'secret');

    expect(countUnsentChanges(budget.database)).toBe(0);
  });
});

describe('after the budget is deleted on the server', () => {
  it('reports fileNotFound and keeps the unsent change', async () => {
    const remoteBudget = await uploadBudget(server);
    const { budget, syncNow } = await openInClient(server, remoteBudget);
    await sendServerRequest(server.connection, { path: '/sync/delete-user-file', json: remoteBudget });
    insertPayee(budget);

    await expect(syncNow()).rejects.toMatchObject({ code: 'fileNotFound' });

    expect(countUnsentChanges(budget.database)).toBe(1);
  });
});
