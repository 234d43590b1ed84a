import { fetchKeyInfo } from '../../server/file-requests';
import { deriveBudgetKey } from '../../sync/exchange/budget-key';
import type { BudgetSession, Runtime } from '../runtime';
import { getServerConnection } from './server-profile';
import { saveBudgetKey } from './stored-budget-keys';

/** Stores the open budget's key again and syncs. A phone that was restored from a backup has the files but no secrets. */
export async function unlockBudget(runtime: Runtime, session: BudgetSession, keyPassword: string): Promise<void> {
  const { cryptoProvider, secureStore } = runtime.services;
  const keyInfo = await fetchKeyInfo(await getServerConnection(runtime), session.localBudget.fileId);
  await saveBudgetKey(secureStore, await deriveBudgetKey(cryptoProvider, keyInfo, keyPassword));
  await session.syncScheduler.syncNow();
}
