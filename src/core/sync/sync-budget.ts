import { notifyCommit } from '../changes/budget';
import { getLatestTimestamp, listLoggedMessages } from '../changes/message-log';
import { countUnsentChanges, listOutboxMessages } from '../changes/outbox';
import { mergePendingHashes, rebuildTrie } from '../changes/stored-trie';
import { getSyncState, updateSyncState } from '../changes/sync-state';
import { findDivergenceTime } from '../crdt/merkle-trie';
import { getLowerBoundTimestamp, type Timestamp } from '../crdt/timestamp';
import { AppError } from '../errors/app-error';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { exchangeMessages, type SyncContext } from './exchange-messages';

const UPLOAD_BATCH_SIZE = 500;
const MAX_REPAIR_COUNT = 100;

/**
 * Sends the outbox and applies the server's messages until both logs hold the same timestamps. A device that was
 * offline delivers messages behind our cursor, and only a comparison of the tries reveals them.
 */
export async function syncBudget(context: SyncContext): Promise<void> {
  const { database } = context.budget;
  const divergences: Timestamp[] = [];
  let divergence = await exchangeOutbox(context, getSyncState(database).cursor);

  while (divergence !== null) {
    // Each time the same divergence returns, the next remedy is tried. The first is only to fetch from that time.
    const repeatCount = divergences.filter((earlierDivergence) => earlierDivergence === divergence).length;
    divergences.push(divergence);
    if (repeatCount > 2 || divergences.length > MAX_REPAIR_COUNT) {
      throw new AppError('outOfSync', `The tries still differ from ${divergence} after ${divergences.length} rounds`);
    } else if (repeatCount === 2) {
      rebuildTrie(database);
    } else if (repeatCount === 1) {
      await resendLog(context, divergence);
    }
    divergence = await exchangeOutbox(context, divergence);
  }

  updateSyncState(database, {
    cursor: getLatestTimestamp(database),
    last_synced_at: context.budget.clock.getCurrentTime(),
  });
  notifyCommit(context.budget, 'sync');
}

/** Exchanges messages until the outbox is empty. Returns the timestamp from which the tries then differ, if any. */
async function exchangeOutbox(context: SyncContext, initialSince: Timestamp): Promise<Timestamp | null> {
  const { database } = context.budget;
  let since = initialSince;
  while (true) {
    const serverTrie = await exchangeMessages(context, since, listOutboxMessages(database, UPLOAD_BATCH_SIZE));
    let localTrie = mergePendingHashes(database);
    while (localTrie === null) {
      await yieldToEventLoop(context.signal);
      localTrie = mergePendingHashes(database);
    }
    if (countUnsentChanges(database) === 0) {
      const divergenceTime = findDivergenceTime(localTrie, serverTrie);
      return divergenceTime === null ? null : getLowerBoundTimestamp(divergenceTime);
    }
    since = getSyncState(database).cursor;
  }
}

/** A snapshot can hold messages of other devices that never reached the server's log. */
async function resendLog(context: SyncContext, after: Timestamp): Promise<void> {
  const { database } = context.budget;
  const messages = listLoggedMessages(database, after, UPLOAD_BATCH_SIZE);
  const lastMessage = messages.at(-1);
  if (lastMessage !== undefined) {
    await exchangeMessages(context, getLatestTimestamp(database), messages);
    await resendLog(context, lastMessage.timestamp);
  }
}
