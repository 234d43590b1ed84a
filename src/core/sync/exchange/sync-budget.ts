import { notifyCommit, notifySyncStateCommit } from '../../storage/changes/budget';
import { reassignFutureTimestamps } from '../../storage/changes/logical-clock';
import { getLastMessageId, getLatestTimestamp, hasReceivedMessages } from '../../storage/changes/message-log';
import {
  findFirstUnsentId,
  listAcknowledgedMessages,
  listOutboxMessages,
  listOutboxTimestamps,
  type OutboxMessage,
} from '../../storage/changes/outbox';
import { mergePendingHashes, rebuildTrie } from '../../storage/changes/stored-trie';
import { getSyncState, updateSyncState } from '../../storage/changes/sync-state';
import { findDivergenceTime, hashTimestamps, insertMinuteHash, type TrieNode } from '../../storage/crdt/merkle-trie';
import type { Message } from '../../storage/crdt/message';
import { EPOCH_TIMESTAMP, getLowerBoundTimestamp, type Timestamp } from '../../storage/crdt/timestamp';
import { AppError, toAppError } from '../../foundation/errors/app-error';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { queueTagEdit } from '../../domain/tags/request-tag-edit';
import { correctSentChanges, rebaseUnsentChanges } from '../conflicts/resolve-conflicts';
import { discardDuplicateTags, hasUnsentTagNames } from './discard-duplicate-tags';
import { exchangeMessages, type SyncContext } from './exchange-messages';
import { estimateByteCount, readUploadBatch, type ListMessages } from './read-upload-batch';
import { retryOnNetworkError } from './retry-on-network-error';
import { getUploadBoundary } from './server-clock';

/** Below the 1 MB that nginx accepts by default, and small enough for a slow connection to send before the timeout. */
const MAX_BATCH_BYTE_COUNT = 500_000;
const MAX_REPAIR_COUNT = 100;

/** Half of the size at which the commit of an edit would run the checkpoint on the JavaScript thread. */
const FINAL_CHECKPOINT_PAGE_COUNT = 500;

interface SyncRun extends SyncContext {
  /** Lowered each time the server or a proxy rejects a request as too large. */
  maxBatchByteCount: number;
  /** The timestamps from which the tries have differed since they were last equal. */
  divergences: Timestamp[];
}

interface Upload<Item> {
  batch: Item[];
  /** The server's trie just after it stored `batch`. */
  serverTrie: TrieNode;
}

/**
 * Applies the server's messages and sends the outbox until both logs hold the same timestamps. Throws `clockDrift`,
 * after receiving everything, when future-dated messages remain unsent.
 */
export async function syncBudget(context: SyncContext): Promise<void> {
  await syncWithoutFinalCheckpoint(context);
  await context.budget.database.runCheckpoint(FINAL_CHECKPOINT_PAGE_COUNT);
}

export async function syncWithoutFinalCheckpoint(context: SyncContext): Promise<void> {
  const { budget } = context;
  const { database } = budget;
  // A retry also starts by receiving, which shows whether the server stored an upload whose response was lost.
  await retryOnNetworkError(async () => {
    const run: SyncRun = { ...context, maxBatchByteCount: MAX_BATCH_BYTE_COUNT, divergences: [] };
    await reconcileTries(run, await exchangeMessages(run, getSyncState(database).cursor, []));
    await sendOutbox(run);
    if (run.divergences.length > 0) {
      throw new AppError('outOfSync', `The tries still differ from ${run.divergences.at(-1)}`);
    }
  });

  const [unsentMessage] = listOutboxMessages(database, 1);
  if (unsentMessage !== undefined && unsentMessage.timestamp >= getUploadBoundary(budget)) {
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

/**
 * Fetches until the acknowledged messages match the server's trie, and returns its latest version. A device that was
 * offline delivers messages behind our cursor, and only this comparison reveals them. After a failure to match,
 * `run.divergences` is not empty.
 */
async function reconcileTries(run: SyncRun, initialServerTrie: TrieNode): Promise<TrieNode> {
  let serverTrie = initialServerTrie;
  while (true) {
    const divergence = await findDivergence(run, serverTrie);
    if (divergence === null) {
      run.divergences = [];
      return serverTrie;
    }
    // Each time the same divergence returns, the next repair is tried. The first is only to fetch from that time.
    const repeatCount = run.divergences.filter((earlierDivergence) => earlierDivergence === divergence).length;
    run.divergences.push(divergence);
    if (repeatCount > 2 || run.divergences.length > MAX_REPAIR_COUNT) {
      return serverTrie;
    } else if (repeatCount === 2) {
      await rebuildTrie(run.budget.database, run.signal);
    } else if (repeatCount === 1) {
      await resendLog(run, divergence);
    }
    serverTrie = await exchangeMessages(run, divergence, []);
  }
}

/** Returns the timestamp from which the acknowledged messages differ from `serverTrie`, or null when they are equal. */
async function findDivergence({ budget, signal }: SyncRun, serverTrie: TrieNode): Promise<Timestamp | null> {
  let localTrie = mergePendingHashes(budget.database);
  while (localTrie === null) {
    await yieldToEventLoop(signal);
    localTrie = mergePendingHashes(budget.database);
  }
  // Inserting a hash again removes it.
  for (const minuteHash of hashTimestamps(listOutboxTimestamps(budget.database))) {
    insertMinuteHash(localTrie, minuteHash);
  }
  const divergenceTime = findDivergenceTime(localTrie, serverTrie);
  return divergenceTime === null ? null : getLowerBoundTimestamp(divergenceTime);
}

/** Sends batches until none can be sent. Each is first merged with the messages that other devices have sent. */
async function sendOutbox(run: SyncRun): Promise<void> {
  const { budget } = run;
  const { database, clock } = budget;
  const listMessages: ListMessages<OutboxMessage> = (after, count) => listOutboxMessages(database, count, after);
  let mergedMessageId = findFirstUnsentId(database);
  let lastSent = EPOCH_TIMESTAMP;
  while (mergedMessageId !== null) {
    reassignFutureTimestamps(database, clock.getCurrentTime());
    if (hasUnsentTagNames(database)) {
      discardDuplicateTags(database).forEach((edit) => queueTagEdit(budget, edit));
      notifyCommit(budget, 'sync');
    }
    if (hasReceivedMessages(database, mergedMessageId)) {
      rebaseUnsentChanges(budget);
    }
    const [nextMessage] = listOutboxMessages(database, 1);
    if (nextMessage === undefined || nextMessage.timestamp >= getUploadBoundary(budget)) {
      return;
    }

    mergedMessageId = getLastMessageId(database);
    const { cursor } = getSyncState(database);
    // With only the cursor, each response would return the previous batch.
    const { batch, serverTrie } = await exchangeBatch(run, lastSent > cursor ? lastSent : cursor, listMessages);
    const latestTrie = await reconcileTries(run, serverTrie);
    // An unchanged trie proves that the server stored every received message before the batch.
    if (latestTrie.hash === serverTrie.hash && hasReceivedMessages(database, mergedMessageId)) {
      correctSentChanges(budget, batch);
    }
    lastSent = batch.at(-1)?.timestamp ?? lastSent;
  }
}

/**
 * Uploads the acknowledged messages after `divergence` again. A snapshot can hold messages of other devices that never
 * reached the server's log.
 */
async function resendLog(run: SyncRun, divergence: Timestamp): Promise<void> {
  const { database } = run.budget;
  const listMessages: ListMessages<Message> = (after, count) => listAcknowledgedMessages(database, after, count);
  let lastSent: Timestamp | undefined = divergence;
  while (lastSent !== undefined) {
    const upload: Upload<Message> = await exchangeBatch(run, getLatestTimestamp(database), listMessages, lastSent);
    lastSent = upload.batch.at(-1)?.timestamp;
  }
}

async function exchangeBatch<Item extends Message>(
  run: SyncRun,
  since: Timestamp,
  listMessages: ListMessages<Item>,
  after: Timestamp = EPOCH_TIMESTAMP,
): Promise<Upload<Item>> {
  const limits = { after, before: getUploadBoundary(run.budget), maxByteCount: run.maxBatchByteCount };
  const batch = readUploadBatch(listMessages, limits);
  try {
    return { batch, serverTrie: await exchangeMessages(run, since, batch) };
  } catch (error) {
    if (toAppError(error).code !== 'requestTooLarge' || batch.length <= 1) {
      throw error;
    }
    run.maxBatchByteCount = batch.reduce((sum, message) => sum + estimateByteCount(message), 0) / 2;
    return exchangeBatch(run, since, listMessages, after);
  }
}
