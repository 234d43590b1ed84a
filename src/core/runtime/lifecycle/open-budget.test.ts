import { globSync } from 'node:fs';
import { createNodeServices } from '../../../../dev/node/create-node-services';
import { insertPayee } from '../../../../test/support/builders';
import { createTestDirectory } from '../../../../test/support/test-paths';
import {
  createSignedInRuntime,
  createTestRuntime,
  openInClient,
  setUpTestServer,
  uploadBudget,
} from '../../../../test/support/test-server';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { getSyncState } from '../../storage/changes/sync-state';
import { closeBudgetSession } from '../session/budget-session';
import { DOWNLOAD_DIRECTORIES, LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import { openRemoteBudget } from './open-budget';
import { startRuntime } from './start-runtime';

const server = setUpTestServer();

async function createInspectableClient() {
  const directory = createTestDirectory();
  const runtime = await createSignedInRuntime(server, createNodeServices(directory));
  const listStoredData = () => [
    ...globSync('budgets/*', { cwd: directory }),
    ...runtime.services.secureStore.values.keys(),
    ...runtime.settings.getValue(LOCAL_BUDGETS),
    ...Object.values(runtime.settings.getValue(DOWNLOAD_DIRECTORIES)),
  ];
  return { runtime, listStoredData };
}

describe('openRemoteBudget', () => {
  it.each([10_000, 220_000])('opens a budget whose key has %i iterations', async (iterationCount) => {
    const remoteBudget = await uploadBudget(server, { name: 'Private', keyPassword: 'secret', iterationCount });

    const { budget } = await openInClient(server, remoteBudget, { keyPassword: 'secret' });

    expect(getSyncState(budget.database)).toMatchObject({ budgetName: 'Private', keyId: remoteBudget.keyId });
  });

  it('stores nothing after a wrong key password', async () => {
    const { runtime, listStoredData } = await createInspectableClient();
    const expectedData = listStoredData();
    const remoteBudget = await uploadBudget(server, { keyPassword: 'secret' });

    await expect(openRemoteBudget(runtime, remoteBudget, { keyPassword: 'wrong' })).rejects.toMatchObject({
      code: 'keyIncorrect',
    });

    expect(listStoredData()).toEqual(expectedData);
  });

  it.each(['download', 'unpack', 'sync'])(
    'stores nothing after a cancellation in the %s step',
    async (cancelledStep) => {
      const { runtime, listStoredData } = await createInspectableClient();
      const expectedData = listStoredData();
      const controller = new AbortController();
      const options = {
        signal: controller.signal,
        onProgress: ({ step }) => step === cancelledStep && controller.abort(),
      };

      await expect(openRemoteBudget(runtime, await uploadBudget(server), options)).rejects.toMatchObject({
        code: 'cancelled',
      });

      expect(listStoredData()).toEqual(expectedData);
    },
  );

  it('keeps the unsent changes of a budget that is already on the phone', async () => {
    const remoteBudget = await uploadBudget(server);
    const { runtime, budget } = await openInClient(server, remoteBudget);
    insertPayee(budget);
    await closeBudgetSession(runtime);

    const session = await openRemoteBudget(runtime, remoteBudget);

    expect(countUnsentChanges(session.budget.database)).toBe(1);
  });
});

describe('startRuntime', () => {
  it('uploads an edit without a screen', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server));
    await closeBudgetSession(runtime);
    const restartedRuntime = createTestRuntime(runtime.services);
    await startRuntime(restartedRuntime);
    const { budget, syncScheduler } = restartedRuntime.state.getState().session;
    insertPayee(budget);

    await syncScheduler.syncNow();

    expect(countUnsentChanges(budget.database)).toBe(0);
  });

  it('reopens the last budget while the server is unreachable', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server, { name: 'Household' }));
    await closeBudgetSession(runtime);
    const restartedRuntime = createTestRuntime({
      ...runtime.services,
      httpClient: { sendRequest: () => Promise.reject(new Error('Offline')) },
    });

    await startRuntime(restartedRuntime);

    expect(restartedRuntime.state.getState().session.localBudget.name).toBe('Household');
  });
});
