import type { Budget } from '../changes/budget';
import type { Change } from '../changes/change';
import type { CommittedChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import { AppError } from '../errors/app-error';
import { preventReimport } from '../preferences/prevent-reimport';
import { learnCategories } from '../rules/learn-categories';
import { toTransactionColumns } from '../transactions/transaction-draft';
import { commitInChunks } from './commit-in-chunks';
import { createImportDrafter, type DraftImport } from './create-import-drafter';
import { findImportProblem } from './find-import-problem';
import type { ImportEntry } from './import-entry';
import { runImportPipeline } from './import-pipeline';
import { applyImportEdits, AWAITS_APPROVAL_SQL, findPendingEntry, type ImportEdits } from './pending-import-queries';
import { getNextHistoryId, selectEntries, storeEntries } from './stored-entries';

/** With a new account or amount, the import may match a transaction and leave the queue. */
export function editPendingImport(change: Change, importId: string, edits: ImportEdits): void {
  const entry = applyImportEdits(getPendingEntry(change.database, importId), edits);
  runImportPipeline(change, [entry], { shouldApprove: () => false });
}

export function approvePendingImport(change: Change, importId: string, edits: ImportEdits = {}): void {
  const entry = applyImportEdits(getPendingEntry(change.database, importId), edits);
  const draftImport = createImportDrafter(change.database, change.today);
  approveEntries(change, [entry], draftImport);
  // The other account's record of a transfer now matches the new counterpart.
  const oppositeEntries = selectEntries(change.database, `amount = -? AND ${AWAITS_APPROVAL_SQL}`, [
    entry.record.amount,
  ]);
  runImportPipeline(change, oppositeEntries, { shouldApprove: () => false, draftImport });
}

/** Leaves the imports that have a problem. Each commit's result is the number that it approved. */
export function approveAllPendingImports(budget: Budget): Promise<CommittedChange<number>[]> {
  const { database } = budget;
  return commitInChunks(budget, selectEntries(database, AWAITS_APPROVAL_SQL), {
    description: 'Approved imports',
    runChunk(change, chunk, draftImport) {
      const importIds = JSON.stringify(chunk.map(({ record }) => record.id));
      const entries = selectEntries(database, `id IN (${VALUE_LIST_SQL}) AND ${AWAITS_APPROVAL_SQL}`, [importIds]);
      return approveEntries(change, entries, draftImport);
    },
  });
}

/** A record with an imported id leaves a deleted transaction, so that no other device imports it either. */
export function discardPendingImport(change: Change, importId: string): void {
  const entry = getPendingEntry(change.database, importId);
  const { accountId, importedId, date, amount, merchant } = entry.record;
  if (importedId !== null && accountId !== null) {
    // The id is random, so that it does not delete the transaction of a phone that approves the record meanwhile.
    const columns = toTransactionColumns({ accountId, importedId, date, amount: amount ?? 0, importedPayee: merchant });
    change.insertRow('transactions', { tombstone: 1, ...columns });
    preventReimport(change, accountId);
  }
  storeEntries(change.database, [{ ...entry, status: 'discarded' }], getNextHistoryId(change));
}

function approveEntries(change: Change, entries: ImportEntry[], draftImport: DraftImport): number {
  const shouldApprove = (entry: ImportEntry): boolean => findImportProblem(change.database, entry) === null;
  const outcomes = runImportPipeline(change, entries, { shouldApprove, draftImport }).filter(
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
