import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { createBatchCommitter, type CommitChunk } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import { requeueUndoneEntries } from '../../imports/queue/transitions';
import { runAllSteps, runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import { getHistoryChunk, listUndoableChunkIds } from '../../domain/history/history-chunks';
import { planUndo } from './plan-undo';
import { revertRowChanges } from '../../domain/history/revert-row-changes';
import type { UndoRejection } from '../../domain/history/undo-rejection';

export type UndoResult = { status: 'undone' } | { status: 'refused'; reason: UndoRejection };

type WrapCommand = (change: Change, runCommand: () => void) => void;

/** Writes the entry's previous values as a new change, which has its own history entry and can be undone too. */
export function undoHistoryEntry(budget: Budget, entryId: number): UndoResult {
  return runAllSteps(createUndoTask(budget, entryId));
}

/**
 * Like `undoHistoryEntry`, and yields between the entry's chunks. An entry of one chunk is undone synchronously.
 * `wrapCommand` runs the writes of each chunk, as `guardClosedAccounts` does.
 */
export function undoHistoryEntryInChunks(
  budget: Budget,
  entryId: number,
  wrapCommand?: WrapCommand,
): Promise<UndoResult> {
  return runStepsInChunks(createUndoTask(budget, entryId, wrapCommand), 1, undefined);
}

/** Resolves with the reason why an undo of the entry would be refused now, or with null. */
export function findUndoRejection(
  database: Database,
  signal: AbortSignal | undefined,
  entryId: number,
): Promise<UndoRejection | null> {
  return runStepsInChunks(checkChunks(database, listUndoableChunkIds(database, entryId)), 1, signal);
}

function* createUndoTask(
  budget: Budget,
  entryId: number,
  wrapCommand: WrapCommand = (_change, runCommand) => runCommand(),
): SteppedTask<UndoResult> {
  const { database } = budget;
  const chunkIds = listUndoableChunkIds(database, entryId);
  const rejection = chunkIds.length === 1 ? null : yield* checkChunks(database, chunkIds);
  if (rejection !== null) {
    return { status: 'refused', reason: rejection };
  }
  let commitChunk: CommitChunk | undefined;
  for (const [index, chunkId] of chunkIds.entries()) {
    if (chunkIds.length > 1) {
      yield;
    }
    const chunk = getHistoryChunk(database, chunkId);
    const plan = planUndo(database, chunk);
    if (plan.status === 'refused') {
      return index === 0 ? plan : { status: 'refused', reason: 'partlyUndone' };
    }
    commitChunk ??= createBatchCommitter(budget, describeUndo(chunk.description));
    commitChunk((change) => {
      wrapCommand(change, () => revertRowChanges(change, plan.rowChanges));
      database.runStatement('UPDATE client_history SET is_undone = 1 WHERE id = ?', [chunkId]);
      requeueUndoneEntries(database, chunkId);
    });
  }
  return { status: 'undone' };
}

/**
 * Returns the first rejection among `chunkIds`, which are ordered newest first. It skips a chunk that shares a row with a
 * newer one, because that row has its expected values only after the newer chunk is undone.
 */
function* checkChunks(database: Database, chunkIds: readonly number[]): SteppedTask<UndoRejection | null> {
  const newerRowIds = new Set<string>();
  for (const [index, chunkId] of chunkIds.entries()) {
    if (index > 0) {
      yield;
    }
    const chunk = getHistoryChunk(database, chunkId);
    const plan = chunk.rowChanges.some(({ rowId }) => newerRowIds.has(rowId)) ? null : planUndo(database, chunk);
    if (plan?.status === 'refused') {
      return plan.reason;
    }
    chunk.rowChanges.forEach(({ rowId }) => newerRowIds.add(rowId));
  }
  return chunkIds.length === 0 ? 'alreadyUndone' : null;
}

function describeUndo(description: string): string {
  const [, verb, originalDescription = description] = /^(Undid|Redid) “(.*)”$/.exec(description) ?? [];
  return `${verb === 'Undid' ? 'Redid' : 'Undid'} “${originalDescription}”`;
}
