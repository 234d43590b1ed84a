import { applyMessages } from '../changes/apply-messages';
import { notifyCommit, type Budget } from '../changes/budget';
import { removeFromOutbox } from '../changes/outbox';
import { getSyncState, updateSyncState } from '../changes/sync-state';
import { createCipher, type Cipher } from '../crdt/cipher';
import { encodeSyncRequest } from '../crdt/encode-sync-request';
import type { TrieNode } from '../crdt/merkle-trie';
import type { Message } from '../crdt/message';
import { SyncResponseReader } from '../crdt/sync-response-reader';
import type { Timestamp } from '../crdt/timestamp';
import { AppError } from '../errors/app-error';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { sendServerRequest, type ServerConnection } from '../server/send-server-request';
import type { BudgetKey } from './budget-key';

export interface SyncContext {
  budget: Budget;
  connection: ServerConnection;
  key: BudgetKey | null;
  signal?: AbortSignal;
  /** Receives the share of the current response that has been applied, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const APPLY_CHUNK_SIZE = 1000;

/** One round trip: sends `messages`, applies the server's messages after `since`, and returns the server's trie. */
export async function exchangeMessages(
  context: SyncContext,
  since: Timestamp,
  messages: readonly Message[],
): Promise<TrieNode> {
  const { budget, connection, signal } = context;
  const { fileId, groupId, keyId } = getSyncState(budget.database);
  const cipher = getCipher(context, keyId);
  const response = await sendServerRequest(connection, {
    path: '/sync/sync',
    headers: { 'Content-Type': 'application/actual-sync' },
    body: encodeSyncRequest({ fileId, groupId, keyId, since, messages }, cipher),
    signal,
  });
  try {
    const serverTrie = await applyResponse(context, new SyncResponseReader(response.body, cipher));
    // Only a response that decodes completely is an acknowledgement. A proxy can answer 200 with its own page.
    removeFromOutbox(budget.database, messages);
    return serverTrie;
  } finally {
    notifyCommit(budget, 'sync');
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

async function applyResponse(
  { budget: { database }, signal, onProgress }: SyncContext,
  reader: SyncResponseReader,
): Promise<TrieNode> {
  while (!reader.isFinished) {
    const messages = reader.readMessages(APPLY_CHUNK_SIZE);
    const lastMessage = messages.at(-1);
    if (lastMessage !== undefined) {
      database.runTransaction(() => {
        applyMessages(database, messages);
        updateSyncState(database, { cursor: lastMessage.timestamp });
      });
      onProgress?.(reader.progress);
      await yieldToEventLoop(signal);
    }
  }
  return reader.getServerTrie();
}
