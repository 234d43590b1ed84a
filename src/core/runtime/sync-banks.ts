import { getSyncState } from '../changes/sync-state';
import type { BankSyncServer } from '../imports/sources/bank/bank-sync-client';
import { syncBankAccounts, type BankSyncResult } from '../imports/sources/bank/sync-bank-accounts';
import type { BudgetSession, Runtime } from './runtime';
import { getServerConnection } from './server-profile';

export async function getBankSyncServer(runtime: Runtime, { budget }: BudgetSession): Promise<BankSyncServer> {
  const { fileId } = getSyncState(budget.database);
  return { connection: await getServerConnection(runtime), fileId };
}

/**
 * Runs bank sync for one account, or for all. The budget syncs first, so that records match what other devices have
 * imported. Closing the budget cancels the import.
 */
export async function syncBanks(runtime: Runtime, session: BudgetSession, accountId?: string): Promise<BankSyncResult> {
  const controller = new AbortController();
  const unsubscribe = runtime.state.subscribe((state) => {
    if (state.session !== session) {
      controller.abort();
    }
  });
  try {
    const server = await getBankSyncServer(runtime, session);
    const syncError = await session.syncScheduler.syncNow();
    if (syncError !== null) {
      throw syncError;
    }
    return await syncBankAccounts(session.budget, {
      client: runtime.services.bankSyncClient,
      server,
      accountId,
      signal: controller.signal,
    });
  } finally {
    unsubscribe();
  }
}
