import { listBackups } from '../../src/core/sync/backups/internal-backups';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { processInvocations } from '../../src/core/runtime/background/process-invocations';
import { startIntegrations } from '../../src/core/runtime/background/start-integrations';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { insertAccount, insertCategory, readAccount } from '../support/builders';
import { registerCleanup } from '../support/register-cleanup';
import { insertSchedule, listPostedDates } from '../support/schedule-builders';
import { createPaymentInvocation } from '../support/start-test-client';
import { createTestRuntime, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

/** Returns a client whose app has been terminated, and a second client that shows what reaches the server. */
async function createTerminatedClient() {
  const remoteBudget = await uploadBudget(server);
  const otherClient = await openInClient(server, remoteBudget);
  const { budget } = otherClient;
  const accountId = insertAccount(budget);
  const categoryId = insertCategory(budget);
  await otherClient.syncNow();
  const { runtime } = await openInClient(server, remoteBudget);
  await closeBudgetSession(runtime);
  return {
    services: runtime.services,
    payment: createPaymentInvocation({ budget, accountId, categoryId, fileId: remoteBudget.fileId }),
    async readServerBalance() {
      await otherClient.syncNow();
      return readAccount(budget, accountId).balance;
    },
  };
}

function launchWithoutScreen(services) {
  const runtime = createTestRuntime(services);
  const stopIntegrations = startIntegrations(runtime);
  registerCleanup(stopIntegrations);
  void startRuntime(runtime);
  return {
    runtime,
    runBackgroundTask: () => services.backgroundScheduler.task(),
    async terminateApp() {
      stopIntegrations();
      await closeBudgetSession(runtime);
    },
  };
}

describe('a launch without a screen', () => {
  it('uploads the wallet payment that caused it', async () => {
    const { services, payment, readServerBalance } = await createTerminatedClient();
    await services.invocationQueue.dispatchInvocation(payment);
    const intentEnd = new Promise((resolve) => {
      jest.spyOn(services.invocationQueue, 'finishInvocation').mockImplementation(resolve);
    });

    launchWithoutScreen(services);
    await intentEnd;

    expect(await readServerBalance()).toBe(-640);
  });

  it('uploads an offline payment once, in the next background run', async () => {
    const { services, payment, readServerBalance } = await createTerminatedClient();
    await services.invocationQueue.dispatchInvocation(payment);
    const httpClient = { sendRequest: () => Promise.reject(new Error('The network is unreachable')) };
    const offlineLaunch = launchWithoutScreen({ ...services, httpClient });
    await processInvocations(offlineLaunch.runtime);
    await offlineLaunch.terminateApp();

    await launchWithoutScreen(services).runBackgroundTask();

    expect(await readServerBalance()).toBe(-640);
  });

  it('posts a due schedule and leaves nothing unsent after a background run', async () => {
    const { services } = await createTerminatedClient();
    const { runtime, runBackgroundTask } = launchWithoutScreen(services);
    await runBackgroundTask();
    const { budget } = runtime.state.getState().session;
    const scheduleId = insertSchedule(budget, { postsTransaction: true });

    await runBackgroundTask();

    expect(listPostedDates(budget, scheduleId)).toHaveLength(1);
    expect(countUnsentChanges(budget.database)).toBe(0);
  });

  it('writes a due backup in a background run', async () => {
    const { services } = await createTerminatedClient();
    const { runtime, runBackgroundTask } = launchWithoutScreen(services);

    await runBackgroundTask();

    const { directory } = runtime.state.getState().session.localBudget;
    expect(await listBackups(services.fileSystem, directory)).toHaveLength(1);
  });
});
