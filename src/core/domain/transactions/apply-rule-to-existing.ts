import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { createBatchCommitter } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import { findPayee } from '../payees/payee-queries';
import { compileActions } from '../rules/compile-actions';
import { listSplitIndexes } from '../rules/edit-actions';
import type { RuleAction } from '../rules/rule';
import { createRuleLookups } from '../rules/rule-lookups';
import { createNewPayees } from './add-transaction';
import { deleteTransaction } from './delete-transaction';
import { toRuleResult, toRuleTransaction, type RuleResult } from './rule-result';
import type { Transaction } from './transaction';
import { findTransaction } from './transaction-queries';
import { BALANCE_FIELDS, updateTransaction } from './update-transaction';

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

interface AppliedActions {
  changedCount: number;
  /** Transactions left as they were, because the change would break a reconciliation, a split or a closed account. */
  skippedCount: number;
  /** The counterparts of the changed transfers. They mirror the change, so the actions must not run on them again. */
  counterpartIds: string[];
}

/** Runs a rule's actions on saved transactions, whatever its conditions. */
function applyActionsToTransactions(
  change: Change,
  actions: readonly RuleAction[],
  transactionIds: readonly string[],
): AppliedActions {
  const runActions = createActionRunner(change, actions);
  const applied: AppliedActions = { changedCount: 0, skippedCount: 0, counterpartIds: [] };
  for (const transactionId of transactionIds) {
    const transaction = findTransaction(change.database, transactionId);
    if (transaction === null || applied.counterpartIds.includes(transactionId)) {
      continue;
    }
    const result = runActions(transaction);
    if (isProtected(change, transaction, result) || changesClosedAccount(change, transaction, result)) {
      applied.skippedCount += 1;
    } else if (writeResult(change, transaction, result)) {
      applied.changedCount += 1;
      applied.counterpartIds.push(...(transaction.transferId === null ? [] : [transaction.transferId]));
    }
  }
  return applied;
}

function createActionRunner(
  { database, today }: Change,
  actions: readonly RuleAction[],
): (transaction: Transaction) => RuleResult {
  const lookups = createRuleLookups(database);
  const runActions = compileActions(actions);
  return (transaction) => {
    const original = toRuleTransaction(transaction, lookups);
    return toRuleResult(original, runActions?.(original, { database, lookups, today, original }) ?? original, lookups);
  };
}

function isProtected({ database }: Change, transaction: Transaction, result: RuleResult): boolean {
  const isReadOnly = (row: Transaction | null): boolean => row !== null && (row.isReconciled || row.parentId !== null);
  const changesBalance = result.isDeleted || BALANCE_FIELDS.some((field) => result[field] !== transaction[field]);
  const changesCounterpart =
    transaction.transferId !== null && (changesBalance || result.payeeId !== transaction.payeeId);
  return (
    (changesBalance && isReadOnly(transaction)) ||
    (changesCounterpart && isReadOnly(findTransaction(database, transaction.transferId)))
  );
}

/** Returns whether `result` moves money into or out of a closed account, on either side of a transfer. */
function changesClosedAccount({ database }: Change, transaction: Transaction, result: RuleResult): boolean {
  const previousKey = getClosedAmountsKey(database, transaction);
  return previousKey !== (result.isDeleted ? '' : getClosedAmountsKey(database, result));
}

/** Returns the ids of the closed accounts that `row` affects, each with its amount, as one comparable string. */
function getClosedAmountsKey(database: Database, row: Transaction | RuleResult): string {
  const lines = row.children?.length ? row.children : [row];
  const sides = [
    row,
    ...lines.map(({ payeeId = null, amount }) => ({
      accountId: findPayee(database, payeeId)?.transferAccountId ?? null,
      amount,
    })),
  ];
  return sides
    .filter(({ accountId }) => database.selectRow('SELECT 1 FROM accounts WHERE id = ? AND closed = 1', [accountId]))
    .map(({ accountId, amount }) => `${accountId}:${amount}`)
    .join();
}

/** Returns whether any row changed. */
function writeResult(change: Change, transaction: Transaction, result: RuleResult): boolean {
  const previousWriteCount = change.rowChanges.length;
  if (result.isDeleted) {
    deleteTransaction(change, transaction.id);
  } else {
    // On the off-budget side of a transfer, an explicit null would clear the counterpart's category.
    const categoryId = result.categoryId === transaction.categoryId ? undefined : result.categoryId;
    updateTransaction(change, transaction.id, { ...createNewPayees(change, result), categoryId });
  }
  return change.rowChanges.length > previousWriteCount;
}
