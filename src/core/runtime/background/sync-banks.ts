import { finishRequisitionRemoval, listUnusedRequisitionIds } from '../../domain/accounts/unlink-account';
import { commitChange } from '../../storage/changes/commit-change';
import { getSyncState } from '../../storage/changes/sync-state';
import type { BankSyncServer } from '../../imports/sources/bank/bank-sync-client';
import { isBankSyncDue, LAST_BANK_SYNC_ATTEMPT_TIME } from '../../imports/sources/bank/bank-sync-interval';
import { syncBankAccounts, type BankSyncResult } from '../../imports/sources/bank/sync-bank-accounts';
import { isApiKey } from '../../server/is-api-key';
import { recordError } from '../logging/error-log';
import type { BudgetSession, Runtime } from '../runtime';
import { getServerConnection } from '../auth/server-profile';
import { isLocalOnly } from '../budget-origin';

export async function getBankSyncServer(runtime: Runtime, { budget }: BudgetSession): Promise<BankSyncServer> {
  const { fileId } = getSyncState(budget.database);
  return { connection: await getServerConnection(runtime), fileId };
}

/**
 * Runs bank sync for `accountId`, or for all accounts. The budget syncs first, so that records match what other devices
 * have imported.
 */
export async function syncBanks(runtime: Runtime, session: BudgetSession, accountId?: string): Promise<BankSyncResult> {
  await syncBudgetOrThrow(session);
  try {
    return await importFromBanks(runtime, session, { accountId });
  } catch (error) {
    recordError(runtime, 'Bank sync', error);
    throw error;
  }
}

/** Runs bank sync when the budget's `bank-sync-interval` has passed, and sends the result to the other devices. */
export async function runDueBankSync(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const session = findOnlineSession(runtime);
  if (session === null || !isBankSyncDue(session.budget)) {
    return;
  }
  await syncBudgetOrThrow(session);
  // The sync may have shown that another device has run it.
  if (isBankSyncDue(session.budget)) {
    await importFromBanks(runtime, session, { signal });
    await syncBudgetOrThrow(session);
  }
}

/** Ends the GoCardless consents whose last account was unlinked or closed. After a failure, the next call retries. */
export async function removeUnusedRequisitions(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const session = findOnlineSession(runtime);
  if (session === null || listUnusedRequisitionIds(session.budget.database).length === 0) {
    return;
  }
  const server = { ...(await getBankSyncServer(runtime, session)), signal };
  // The route accepts no API key, so the removal is left to another device.
  if (isApiKey(server.connection.token)) {
    return;
  }
  await syncBudgetOrThrow(session);
  for (const requisitionId of listUnusedRequisitionIds(session.budget.database)) {
    await runtime.services.bankSyncClient.removeRequisition(server, requisitionId);
    commitChange(session.budget, { type: 'removeBankConnection' }, (change) =>
      finishRequisitionRemoval(change, requisitionId),
    );
  }
}

/** Returns the open session, unless the phone is offline or the budget has no server to ask the banks. */
function findOnlineSession({ state }: Runtime): BudgetSession | null {
  const { session, isConnected } = state.getState();
  return session !== null && isConnected && !isLocalOnly(session.localBudget) ? session : null;
}

/** Runs bank sync until it ends, `signal` aborts or the budget closes. */
async function importFromBanks(
  runtime: Runtime,
  session: BudgetSession,
  { accountId, signal }: { accountId?: string; signal?: AbortSignal },
): Promise<BankSyncResult> {
  const { budget } = session;
  signal?.throwIfAborted();
  if (accountId === undefined) {
    budget.settings.setValue(LAST_BANK_SYNC_ATTEMPT_TIME, budget.clock.getCurrentTime());
  }
  const controller = new AbortController();
  const abortImport = (): void => controller.abort();
  signal?.addEventListener('abort', abortImport);
  const unsubscribe = runtime.state.subscribe((state) => {
    if (state.session?.budget !== budget) {
      abortImport();
    }
  });
  try {
    const server = { ...(await getBankSyncServer(runtime, session)), signal: controller.signal };
    return await syncBankAccounts(budget, { client: runtime.services.bankSyncClient, server, accountId });
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', abortImport);
  }
}

async function syncBudgetOrThrow({ syncScheduler }: BudgetSession): Promise<void> {
  const error = await syncScheduler.syncNow();
  if (error !== null) {
    throw error;
  }
}
