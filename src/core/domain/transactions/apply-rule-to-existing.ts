import type { Budget } from '../../storage/changes/budget';
import { createBatchCommitter } from '../../storage/changes/commit-change';
import { listSplitIndexes } from '../rules/edit-actions';
import type { RuleAction } from '../rules/rule';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { applyActionsToTransactions } from './apply-actions-to-transactions';

const CHUNK_ROW_COUNT = 40;

export interface ApplyProgress {
  processedCount: number;
  changedCount: number;
  skippedCount: number;
  /** Null until a transaction has changed. */
  historyEntryId: number | null;
}

interface ApplyRequest {
  actions: readonly RuleAction[];
  transactionIds: readonly string[];
  /** Stops after the current chunk. The chunks that were committed stay. */
  signal?: AbortSignal;
  onProgress?: (progress: ApplyProgress) => void;
}

/** Runs `actions` on `transactionIds` as one history entry. The event loop runs between chunks. */
export async function applyRuleToExisting(
  budget: Budget,
  { actions, transactionIds, signal, onProgress }: ApplyRequest,
): Promise<ApplyProgress> {
  const chunkSize = Math.ceil(CHUNK_ROW_COUNT / (1 + listSplitIndexes(actions).length));
  const counterpartIds = new Set<string>();
  const commitChunk = createBatchCommitter(budget, { type: 'applyRuleToExisting' });
  let progress: ApplyProgress = { processedCount: 0, changedCount: 0, skippedCount: 0, historyEntryId: null };
  while (progress.processedCount < transactionIds.length && !signal?.aborted) {
    const chunk = transactionIds.slice(progress.processedCount, progress.processedCount + chunkSize);
    const ids = chunk.filter((id) => !counterpartIds.has(id));
    const { result, historyEntryId } = commitChunk((change) => applyActionsToTransactions(change, actions, ids));
    result.counterpartIds.forEach((id) => counterpartIds.add(id));
    progress = {
      processedCount: progress.processedCount + chunk.length,
      changedCount: progress.changedCount + result.changedCount,
      skippedCount: progress.skippedCount + result.skippedCount,
      historyEntryId,
    };
    onProgress?.(progress);
    await yieldToEventLoop();
  }
  return progress;
}
