import { syncWallet } from '../../imports/sources/wallet/sync-wallet';
import { WALLET_LINKS } from '../../imports/sources/wallet/wallet-links';
import { describeWalletImport } from '../../integrations/notifications/describe-new-transactions';
import {
  describeNewOverspending,
  listCurrentOverspending,
} from '../../integrations/notifications/describe-overspending';
import { getTranslator, type Runtime } from '../runtime';
import { getMoneyFormat } from '../session/get-money-format';
import { postActivityNotice } from './post-activity-notice';

/** Imports the linked wallet accounts and notifies of the result. Then it throws if an account was unreadable. */
export async function importWallet(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const { session } = runtime.state.getState();
  if (session === null || session.budget.settings.getValue(WALLET_LINKS).length === 0) {
    return;
  }
  const t = getTranslator(runtime);
  const { budget, syncScheduler } = session;
  // A record can then match a transaction from another device. After a failed sync the import still runs.
  await syncScheduler.syncNow();
  const previousOverspending = listCurrentOverspending(budget);
  const result = await syncWallet(budget, runtime.services.walletSource, signal);
  await postActivityNotice(runtime, describeWalletImport(t, result));
  // Otherwise an edit or an overlapping run caused the overspending.
  if (result.addedCount + result.updatedCount > 0) {
    const moneyFormat = getMoneyFormat(runtime, budget);
    await postActivityNotice(runtime, describeNewOverspending(t, budget, previousOverspending, moneyFormat));
  }
  if (result.failedWalletAccountIds.length > 0) {
    throw new Error(`Could not import the wallet accounts ${result.failedWalletAccountIds.join(', ')}`);
  }
}
