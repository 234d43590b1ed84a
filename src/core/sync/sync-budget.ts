import { notifyCommit, notifySyncStateCommit } from '../changes/budget';
import { reassignFutureTimestamps } from '../changes/logical-clock';
import { getLatestTimestamp } from '../changes/message-log';
import { listAcknowledgedMessages, listOutboxMessages, listOutboxTimestamps } from '../changes/outbox';
import { mergePendingHashes, rebuildTrie } from '../changes/stored-trie';
import { getSyncState, updateSyncState } from '../changes/sync-state';
import { findDivergenceTime, hashTimestamps, insertMinuteHash, type TrieNode } from '../crdt/merkle-trie';
import { EPOCH_TIMESTAMP, getLowerBoundTimestamp, type Timestamp } from '../crdt/timestamp';
import { AppError, toAppError } from '../errors/app-error';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { discardDuplicateTags, hasUnsentTagNames } from './discard-duplicate-tags';
import { exchangeMessages, type SyncContext } from './exchange-messages';
import { estimateByteCount, readUploadBatch, type ListMessages } from './read-upload-batch';
import { getUploadBoundary } from './server-clock';

/** Below the 1 MB that nginx accepts by default, and small enough for a slow connection to send before the timeout. */
const MAX_BATCH_BYTE_COUNT = 500_000;
const MAX_REPAIR_COUNT = 100;

/** Half of the size at which the commit of an edit would run the checkpoint on the JavaScript thread. */
const FINAL_CHECKPOINT_PAGE_COUNT = 500;

interface SyncRun extends SyncContext {
  /** Lowered each time the server or a proxy refuses a request as too large. */
  maxBatchByteCount: number;
}

/**
 * Sends the outbox and applies the server's messages until both logs hold the same timestamps. Throws `clockDrift`,
 * after receiving everything, when future-dated messages remain unsent.
 */
export async function syncBudget(context: SyncContext): Promise<void> {
  await syncWithoutFinalCheckpoint(context);
  await context.budget.database.runCheckpoint(FINAL_CHECKPOINT_PAGE_COUNT);
}

export async function syncWithoutFinalCheckpoint(context: SyncContext): Promise<void> {
  const { budget } = context;
  const { database } = budget;
  if (hasUnsentTagNames(database)) {
    await exchangeMessages(context, getSyncState(database).cursor, []);
    discardDuplicateTags(database);
    notifyCommit(budget, 'sync');
  }

  const run = { ...context, maxBatchByteCount: MAX_BATCH_BYTE_COUNT };
  const divergences: Timestamp[] = [];
  let result = await exchangeOutbox(run, getSyncState(database).cursor);

  // A device that was offline delivers messages behind our cursor, and only a comparison of the tries reveals them.
  while (result.divergence !== null) {
    const { divergence } = result;
    // Each time the same divergence returns, the next remedy is tried. The first is only to fetch from that time.
    const repeatCount = divergences.filter((earlierDivergence) => earlierDivergence === divergence).length;
    divergences.push(divergence);
    if (repeatCount > 2 || divergences.length > MAX_REPAIR_COUNT) {
      throw new AppError('outOfSync', `The tries still differ from ${divergence} after ${divergences.length} rounds`);
    } else if (repeatCount === 2) {
      await rebuildTrie(database, context.signal);
    } else if (repeatCount === 1) {
      await resendLog(run, divergence);
    }
    result = await exchangeOutbox(run, divergence);
  }

  if (result.hasFutureMessages) {
    throw new AppError('clockDrift', `Unsent messages are dated after ${getUploadBoundary(budget)}`);
  }
  database.runUnflushedTransaction(() =>
    updateSyncState(database, {
      cursor: getLatestTimestamp(database, getUploadBoundary(budget)),
      last_synced_at: budget.clock.getCurrentTime(),
    }),
  );
  notifySyncStateCommit(budget);
}

/** Exchanges messages until none can be sent. `divergence` is the timestamp from which the tries then differ. */
async function exchangeOutbox(
  run: SyncRun,
  initialSince: Timestamp,
): Promise<{ divergence: Timestamp | null; hasFutureMessages: boolean }> {
  const { database, clock } = run.budget;
  const listMessages: ListMessages = (after, maxMessageCount) => listOutboxMessages(database, maxMessageCount, after);
  let since = initialSince;
  while (true) {
    const { serverTrie, lastSent = EPOCH_TIMESTAMP } = await exchangeBatch(run, since, listMessages, EPOCH_TIMESTAMP);
    reassignFutureTimestamps(database, clock.getCurrentTime());
    let localTrie = mergePendingHashes(database);
    while (localTrie === null) {
      await yieldToEventLoop(run.signal);
      localTrie = mergePendingHashes(database);
    }

    const [nextMessage] = listOutboxMessages(database, 1);
    if (nextMessage === undefined || nextMessage.timestamp >= getUploadBoundary(run.budget)) {
      // Inserting a hash again removes it, so the comparison leaves out the messages that cannot be sent yet.
      for (const minuteHash of hashTimestamps(listOutboxTimestamps(database))) {
        insertMinuteHash(localTrie, minuteHash);
      }
      const divergenceTime = findDivergenceTime(localTrie, serverTrie);
      return {
        divergence: divergenceTime === null ? null : getLowerBoundTimestamp(divergenceTime),
        hasFutureMessages: nextMessage !== undefined,
      };
    }
    // Without this, each response would return the previous batch.
    const { cursor } = getSyncState(database);
    since = lastSent > cursor ? lastSent : cursor;
  }
}

/** A snapshot can hold messages of other devices that never reached the server's log. */
async function resendLog(run: SyncRun, divergence: Timestamp): Promise<void> {
  const { database } = run.budget;
  const listMessages: ListMessages = (after, maxMessageCount) =>
    listAcknowledgedMessages(database, after, maxMessageCount);
  let lastSent: Timestamp | undefined = divergence;
  while (lastSent !== undefined) {
    ({ lastSent } = await exchangeBatch(run, getLatestTimestamp(database), listMessages, lastSent));
  }
}

async function exchangeBatch(
  run: SyncRun,
  since: Timestamp,
  listMessages: ListMessages,
  after: Timestamp,
): Promise<{ serverTrie: TrieNode; lastSent: Timestamp | undefined }> {
  const limits = { after, before: getUploadBoundary(run.budget), maxByteCount: run.maxBatchByteCount };
  const batch = readUploadBatch(listMessages, limits);
  try {
    return { serverTrie: await exchangeMessages(run, since, batch), lastSent: batch.at(-1)?.timestamp };
  } catch (error) {
    const { code } = toAppError(error);
    if (code === 'clockDrift') {
      // A refused request receives nothing. One without messages does, and it corrects the stored server time.
      await exchangeMessages(run, since, []);
    }
    if (code !== 'requestTooLarge' || batch.length <= 1) {
      throw error;
    }
    run.maxBatchByteCount = batch.reduce((sum, message) => sum + estimateByteCount(message), 0) / 2;
    return exchangeBatch(run, since, listMessages, after);
  }
}
