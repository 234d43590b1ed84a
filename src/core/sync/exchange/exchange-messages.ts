import { applyMessages } from '../../storage/changes/apply-messages';
import { notifyCommit, notifySyncStateCommit, type Budget } from '../../storage/changes/budget';
import { removeFromOutbox } from '../../storage/changes/outbox';
import { getSyncState, updateSyncState } from '../../storage/changes/sync-state';
import { createCipher, type Cipher } from '../../storage/crdt/cipher';
import { encodeSyncRequest } from '../../storage/crdt/encode-sync-request';
import type { TrieNode } from '../../storage/crdt/merkle-trie';
import type { Message } from '../../storage/crdt/message';
import { SyncResponseReader } from '../../storage/crdt/sync-response-reader';
import { getFutureBoundary, type Timestamp } from '../../storage/crdt/timestamp';
import { AppError } from '../../foundation/errors/app-error';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { sendServerRequest, type ServerConnection } from '../../server/send-server-request';
import type { BudgetKey } from './budget-key';
import { readServerClock } from './server-clock';

export interface SyncContext {
  budget: Budget;
  connection: ServerConnection;
  key: BudgetKey | null;
  signal?: AbortSignal;
  /** Receives the share of the current response that has been applied, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** The caller rebuilds the stored sums afterwards. */
  areSumsDeferred?: boolean;
}

const APPLY_CHUNK_SIZE = 750;

/** 16 MB. Most chunks rewrite the same index pages, which one checkpoint copies only once. */
const CHECKPOINT_PAGE_COUNT = 4000;

/** About 1.4 million encrypted messages. The server does not page, so the whole response is in memory. */
const MAX_RESPONSE_BYTE_COUNT = 250_000_000;

/** Assembling a body above this size takes long enough to be a step of its own. */
const LARGE_RESPONSE_BYTE_COUNT = 1_000_000;

/** Sends `messages` in one request, applies the server's messages after `since`, and returns the server's trie. */
export async function exchangeMessages(
  context: SyncContext,
  since: Timestamp,
  messages: readonly Message[],
): Promise<TrieNode> {
  const { budget, connection, signal } = context;
  const { database, clock } = budget;
  const { fileId, groupId, keyId } = getSyncState(database);
  const cipher = getCipher(context, keyId);
  const request = {
    path: '/sync/sync',
    headers: { 'Content-Type': 'application/actual-sync' },
    body: await encodeSyncRequest({ fileId, groupId, keyId, since, messages }, cipher),
    maxResponseByteCount: MAX_RESPONSE_BYTE_COUNT,
    signal,
  };
  const requestTime = clock.getCurrentTime();
  const response = await sendServerRequest(connection, request);
  const { serverTime, clockOffsetMs } = readServerClock(response.headers.date, requestTime, clock.getCurrentTime());
  if (response.body.length > LARGE_RESPONSE_BYTE_COUNT) {
    await yieldToEventLoop(signal);
  }
  let receivedCount: number | undefined;
  try {
    const reader = new SyncResponseReader(response.body, cipher);
    receivedCount = await applyResponse(context, reader, getFutureBoundary(serverTime ?? requestTime));
    // Only a response that decodes completely is an acknowledgement. A proxy can answer 200 with its own page.
    const serverTrie = reader.getServerTrie();
    // If a power loss undoes this, the messages are sent again and the server ignores them.
    database.runUnflushedTransaction(() => {
      removeFromOutbox(database, messages);
      updateSyncState(database, { server_time: serverTime, clock_offset_ms: clockOffsetMs });
    });
    return serverTrie;
  } finally {
    // `receivedCount` is undefined after an interrupted response, which can have applied some of its messages.
    if (receivedCount === 0) {
      notifySyncStateCommit(budget);
    } else {
      notifyCommit(budget, 'sync');
    }
  }
}

function getCipher({ budget, key }: SyncContext, keyId: string | null): Cipher | null {
  if (keyId === null) {
    return null;
  }
  if (key?.id !== keyId) {
    throw new AppError('keyRequired', `Key ${keyId} is not available`);
  }
  return createCipher(budget.cryptoProvider, key.bytes);
}

/**
 * Returns the number of messages. Each chunk is committed with the cursor, so an interrupted sync continues after the
 * last chunk.
 */
async function applyResponse(
  { budget: { database }, signal, onProgress, areSumsDeferred }: SyncContext,
  reader: SyncResponseReader,
  futureBoundary: Timestamp,
): Promise<number> {
  let messageCount = 0;
  while (!reader.isFinished) {
    const messages = reader.readMessages(APPLY_CHUNK_SIZE);
    const lastMessage = messages.at(-1);
    if (lastMessage === undefined) {
      continue;
    }
    await yieldToEventLoop(signal);
    database.runUnflushedTransaction(() => {
      applyMessages(database, messages, { areSumsDeferred });
      // Our own messages return when the response to their upload was lost. They must be neither rebased nor redated.
      removeFromOutbox(database, messages);
      // A future-dated cursor would skip the messages of the present.
      if (lastMessage.timestamp < futureBoundary) {
        updateSyncState(database, { cursor: lastMessage.timestamp });
      }
    });
    messageCount += messages.length;
    onProgress?.(reader.progress);
    await yieldToEventLoop(signal);
    await database.runCheckpoint(CHECKPOINT_PAGE_COUNT);
  }
  return messageCount;
}
