import { recordUnseenChanges } from '../../domain/history/log/unseen-changes';
import { waitForState } from '../../foundation/async/wait-for-state';
import {
  describeReceivedTransactions,
  getLatestTransactionRowid,
} from '../../integrations/notifications/describe-new-transactions';
import {
  describeNewOverspending,
  listCurrentOverspending,
} from '../../integrations/notifications/describe-overspending';
import type { Budget } from '../../storage/changes/budget';
import { getLastMessageId, hasReceivedMessages } from '../../storage/changes/message-log';
import type { SyncScheduler } from '../../sync/exchange/sync-scheduler';
import { recordError } from '../logging/error-log';
import { getTranslator, type Runtime } from '../runtime';
import { getMoneyFormat } from '../session/get-money-format';
import { subscribeToEachSession } from '../session/watch-open-budget';
import { postActivityNotice } from './post-activity-notice';

/** Notifies of what each sync brings. Returns a function that stops watching. */
export function watchSyncActivity(runtime: Runtime): () => void {
  return subscribeToEachSession(runtime, ({ budget, syncScheduler }) => [
    syncScheduler.status.subscribe(({ isSyncing }) => {
      if (isSyncing) {
        // A notification that fails must not affect the sync.
        notifyAfterSync(runtime, budget, syncScheduler).catch((error: unknown) =>
          recordError(runtime, 'Notifications', error),
        );
      }
    }),
  ]);
}

async function notifyAfterSync(runtime: Runtime, budget: Budget, syncScheduler: SyncScheduler): Promise<void> {
  const previousRowid = getLatestTransactionRowid(budget.database);
  const lastMessageId = getLastMessageId(budget.database);
  let previousOverspending = listCurrentOverspending(budget);
  // A commit before the server's response is an edit or an import on this phone, so the sync did not cause its
  // overspending.
  const unsubscribe = budget.lastCommit.subscribe(({ origin }) => {
    if (origin === 'sync') {
      return unsubscribe();
    }
    try {
      previousOverspending = listCurrentOverspending(budget);
    } catch (error) {
      // An error from a subscriber would report a saved edit as failed.
      recordError(runtime, 'Notifications', error);
    }
  });
  await waitForState(syncScheduler.status, ({ isSyncing }) => !isSyncing);
  unsubscribe();
  if (runtime.state.getState().session?.budget !== budget) {
    return;
  }
  const t = getTranslator(runtime);
  const moneyFormat = getMoneyFormat(runtime, budget);
  await Promise.all([
    postActivityNotice(runtime, describeReceivedTransactions(budget.database, t, previousRowid, moneyFormat)),
    postActivityNotice(runtime, describeNewOverspending(t, budget, previousOverspending, moneyFormat)),
    hasReceivedMessages(budget.database, lastMessageId) && recordUnseenChanges(budget, lastMessageId),
  ]);
}
