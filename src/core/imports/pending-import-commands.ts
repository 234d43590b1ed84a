import type { Budget } from '../storage/changes/budget';
import type { Change } from '../storage/changes/change';
import type { CommittedChange } from '../storage/changes/commit-change';
import type { Database } from '../storage/database/database';
import { AppError } from '../foundation/errors/app-error';
import { negateAmount } from '../foundation/money/amount';
import { preventReimport } from '../domain/preferences/prevent-reimport';
import { learnCategories } from '../domain/rules/learn-categories';
import { toTransactionColumns } from '../domain/transactions/transaction-draft';
import { findApprovalRejection } from './find-approval-rejection';
import { findImportAmount, type ImportEntry, type PossibleMatch } from './import-entry';
import { applyImportEdits, type ImportEdits } from './pending-import-queries';
import { createImportContext, splitIntoChunks, startImportBatch, type ImportContext } from './pipeline/import-batch';
import { runImportPipeline } from './pipeline/import-pipeline';
import {
  findPendingEntry,
  listEntriesToApprove,
  listEntriesToApproveByAmount,
  listEntriesToApproveById,
} from './queue/queries';
import { markDiscarded, requeueOnUndo } from './queue/transitions';

/** Applies `edits`. With a new account, amount or date, the import may match a transaction and leave the queue. */
export function editPendingImport(change: Change, importId: string, edits: ImportEdits): void {
  editPendingImports(change, [importId], edits);
}

export function editPendingImports(change: Change, importIds: string[], edits: ImportEdits): void {
  const entries = importIds.map((importId) => applyImportEdits(getPendingEntry(change.database, importId), edits));
  runImportPipeline(change, entries, { shouldApprove: () => false });
}

export function approvePendingImport(change: Change, importId: string, edits: ImportEdits = {}): void {
  approveEntry(change, applyImportEdits(getPendingEntry(change.database, importId), edits));
}

/** Approves `entry`, as the same payment as `confirmedMatch` when that is given. */
export function approveEntry(change: Change, entry: ImportEntry, confirmedMatch?: PossibleMatch): void {
  const context = createImportContext(change.database, change.today);
  approveEntries(change, [entry], { context, confirmedMatch });
  // The other account's record of a transfer now matches the new counterpart.
  const oppositeEntries = listEntriesToApproveByAmount(change.database, negateAmount(findImportAmount(entry) ?? 0));
  runImportPipeline(change, oppositeEntries, { shouldApprove: () => false, context });
}

/** Approves the imports without an `ApprovalRejection`, in one History entry. The result is their number. */
export async function approveAllPendingImports(budget: Budget): Promise<CommittedChange<number>> {
  const { database } = budget;
  const { commitChunks } = startImportBatch(budget, { type: 'approveAllImports' });
  // The entries of one chunk are not matched with each other, and two sources can have queued the same payment.
  const entriesBySource = Object.groupBy(listEntriesToApprove(database), ({ record }) => record.source);
  const chunks = Object.values(entriesBySource).flatMap(splitIntoChunks);
  const commits = await commitChunks(chunks, (change, chunk, context) => {
    const importIds = chunk.map(({ record }) => record.id);
    return approveEntries(change, listEntriesToApproveById(database, importIds), { context });
  });
  return {
    result: commits.reduce((total, commit) => total + commit.result, 0),
    historyEntryId: commits.find((commit) => commit.historyEntryId !== null)?.historyEntryId ?? null,
  };
}

/** Discards `importId`. A record with an imported id leaves a tombstone, so that no other device imports it. */
export function discardPendingImport(change: Change, importId: string): void {
  const entry = getPendingEntry(change.database, importId);
  const { accountId, importedId, date, amount, merchant: importedPayee, rawSyncedData } = entry.record;
  let tombstoneId: string | null = null;
  if (importedId !== null && accountId !== null) {
    const fields = { accountId, importedId, date, amount: amount ?? 0, importedPayee, rawSyncedData };
    // The id is random, so that it does not delete the transaction of a phone that approves the record meanwhile.
    tombstoneId = change.insertRow('transactions', { tombstone: 1, ...toTransactionColumns(fields) });
    preventReimport(change, accountId);
  }
  requeueOnUndo(change, [markDiscarded(change.database, entry, tombstoneId)]);
}

function approveEntries(
  change: Change,
  entries: ImportEntry[],
  options: { context: ImportContext; confirmedMatch?: PossibleMatch },
): number {
  const shouldApprove = (entry: ImportEntry): boolean => findApprovalRejection(change.database, entry) === null;
  const outcomes = runImportPipeline(change, entries, { ...options, shouldApprove }).filter(
    ({ status }) => status !== 'queued',
  );
  learnCategories(
    change,
    outcomes.flatMap(({ entry }) => (entry.choices.categoryId && entry.transactionId) || []),
  );
  return outcomes.length;
}

function getPendingEntry(database: Database, importId: string): ImportEntry {
  const entry = findPendingEntry(database, importId);
  if (entry === null) {
    throw new AppError('rowDeleted', `importId ${importId} is not a pending import`);
  }
  return entry;
}
