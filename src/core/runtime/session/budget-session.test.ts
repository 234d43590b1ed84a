import { createTestBudget } from '../../../../test/support/test-budget';
import { createTestRuntime } from '../../../../test/support/test-server';
import { startBudgetSession } from './budget-session';

/** The runtime has no credentials, so each sync fails without a request. */
async function startFailingSession() {
  const runtime = createTestRuntime();
  const { syncScheduler } = await startBudgetSession(runtime, { directory: 'budgets/test' }, createTestBudget());
  await syncScheduler.syncNow();
  return { ...runtime.services, syncNow: jest.spyOn(syncScheduler, 'syncNow') };
}

describe('a session whose last sync failed', () => {
  it('syncs when the phone joins another network', async () => {
    const { networkMonitor, syncNow } = await startFailingSession();

    networkMonitor.emitEvent(true);

    expect(syncNow).toHaveBeenCalledTimes(1);
  });

  it('does not sync when the phone loses its network', async () => {
    const { networkMonitor, syncNow } = await startFailingSession();

    networkMonitor.emitEvent(false);

    expect(syncNow).not.toHaveBeenCalled();
  });

  it('has released its background time', async () => {
    const { backgroundScheduler } = await startFailingSession();

    expect(backgroundScheduler.backgroundTimeRequestCount).toBe(0);
  });
});
