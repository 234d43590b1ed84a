import type { Change } from '../changes/change';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { Flag } from '../database/synced-tables';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { createImportDrafter, type DraftImport } from './create-import-drafter';
import { createCompoundTransaction, createPlainTransactions } from './create-imported-transactions';
import type { DownloadCoverage } from './download-coverage';
import { deriveTransactionId, type DraftedImport } from './drafted-import';
import { findMatches } from './find-matches';
import { IMPORT_SOURCES, type ImportEntry } from './import-entry';
import { getSyncOption } from './import-preferences';
import { listMatchCandidates } from './list-match-candidates';
import { getNextHistoryId, storeEntries } from './stored-entries';
import { applyRecord, fillTransaction } from './update-matched-transaction';

interface PipelineOptions {
  /** Whether an entry that matches nothing becomes a transaction. Otherwise it stays in Pending Imports. */
  shouldApprove: (entry: ImportEntry) => boolean;
  coverage?: DownloadCoverage;
  /** Shared by the chunks of one import, so that the rules are compiled once. */
  draftImport?: DraftImport;
}

export interface ImportOutcome {
  status: 'added' | 'matched' | 'queued' | 'discarded';
  /** The entry that stands for the payment. After a merge of two pending imports it can be the other one. */
  entry: ImportEntry;
}

interface PipelineRun {
  change: Change;
  coverage?: DownloadCoverage;
  draftImport: DraftImport;
  outcomes: ImportOutcome[];
}

/** The one path for records of every source: run the rules, match, then update a transaction, add one or queue. */
export function runImportPipeline(change: Change, entries: ImportEntry[], options: PipelineOptions): ImportOutcome[] {
  const { shouldApprove, coverage, draftImport = createImportDrafter(change.database, change.today) } = options;
  const run: PipelineRun = { change, coverage, draftImport, outcomes: [] };
  const items = entries.flatMap((entry) => draftEntry(run, entry));
  const approvedItems: DraftedImport[] = [];
  for (const item of matchBySimilarity(run, matchById(run, items))) {
    if (item.draft.isDeleted) {
      run.outcomes.push({ status: 'discarded', entry: { ...item.entry, status: 'discarded' } });
    } else if (shouldApprove(item.entry)) {
      approvedItems.push(item);
    } else {
      run.outcomes.push({ status: 'queued', entry: item.entry });
    }
  }
  addTransactions(run, approvedItems);
  const historyId = getNextHistoryId(change);
  for (const { status, entry } of run.outcomes) {
    storeEntries(change.database, [entry], status === 'added' || status === 'matched' ? historyId : null);
  }
  return run.outcomes;
}

function draftEntry(run: PipelineRun, entry: ImportEntry): DraftedImport[] {
  const draft = run.draftImport(entry);
  if (draft === null) {
    run.outcomes.push({ status: 'queued', entry });
    return [];
  }
  return [{ entry, draft, newTransactionId: deriveTransactionId(entry.record) }];
}

/** Returns the items that no device has imported or deleted yet. */
function matchById(run: PipelineRun, items: DraftedImport[]): DraftedImport[] {
  const { change, outcomes } = run;
  const rows = change.database.selectRows<{ id: string; acct: string; financial_id: string | null; isLive: Flag }>(
    `SELECT id, acct, financial_id, EXISTS (SELECT 1 FROM client_live_transactions WHERE id = t.id) AS isLive
     FROM transactions t
     WHERE id IN (${VALUE_LIST_SQL}) OR financial_id IN (${VALUE_LIST_SQL})
     ORDER BY isLive DESC`,
    [
      JSON.stringify(items.map((item) => item.newTransactionId)),
      JSON.stringify(items.map((item) => item.draft.importedId)),
    ],
  );
  return items.flatMap((item) => {
    const { entry, newTransactionId } = item;
    const { accountId, importedId } = entry.record;
    const match = rows.find(
      (row) =>
        row.id === newTransactionId ||
        (importedId !== null && row.financial_id === importedId && row.acct === accountId),
    );
    if (match === undefined) {
      return item;
    }
    if (match.isLive === 1) {
      linkToTransaction(run, item, match.id);
    } else if (entry.isRestored || getSyncOption(change.database, accountId, 'reimport-deleted')) {
      return { ...item, entry: { ...entry, isRestored: true }, newTransactionId: change.createId() };
    } else {
      outcomes.push({ status: 'discarded', entry: { ...entry, status: 'saved', transactionId: match.id } });
    }
    return [];
  });
}

/** Returns the items that match no transaction. One that matches another pending import is merged with it. */
function matchBySimilarity(run: PipelineRun, items: DraftedImport[], isQueueIncluded = true): DraftedImport[] {
  const { database } = run.change;
  const recordIds = new Set([...items, ...run.outcomes].map(({ entry }) => entry.record.id));
  const candidates = listMatchCandidates(
    database,
    items.map((item) => item.draft),
  ).filter(
    ({ transactionId, entries }) =>
      transactionId !== null || (isQueueIncluded && !entries.some(({ record }) => recordIds.has(record.id))),
  );
  const matches = findMatches(items, candidates, run.coverage);
  return items.flatMap((item) => {
    const match = matches.get(item);
    if (match?.transactionId) {
      linkToTransaction(run, item, match.transactionId);
      return [];
    }
    return match?.entries[0] ? draftEntry(run, mergeEntries(run, item.entry, match.entries[0])) : item;
  });
}

/** Keeps the more authoritative record, with what the user chose for either. */
function mergeEntries({ change }: PipelineRun, newEntry: ImportEntry, oldEntry: ImportEntry): ImportEntry {
  const isNewEntryRetained =
    IMPORT_SOURCES.indexOf(newEntry.record.source) >= IMPORT_SOURCES.indexOf(oldEntry.record.source);
  const [retained, merged] = isNewEntryRetained ? [newEntry, oldEntry] : [oldEntry, newEntry];
  storeEntries(change.database, [{ ...merged, status: 'merged', review: null }]);
  const sources = [...retained.mergedSources, ...merged.mergedSources, merged.record.source];
  return {
    ...retained,
    choices: { ...merged.choices, ...retained.choices },
    mergedSources: sources.filter((source) => source !== retained.record.source),
  };
}

function linkToTransaction(
  { change, draftImport, outcomes }: PipelineRun,
  item: DraftedImport,
  transactionId: string,
): void {
  const { record } = item.entry;
  fillTransaction(change, item.entry, transactionId, draftImport);
  const review = applyRecord(change, record, item.draft, transactionId);
  const entry: ImportEntry = { ...item.entry, status: 'saved', transactionId, review };
  // A record with a new id replaces the hold that it settles.
  change.database.runStatement(
    "UPDATE client_imports SET status = 'merged', review = NULL WHERE transaction_id = ? AND source = ?",
    [transactionId, record.source],
  );
  storeEntries(change.database, [entry]);
  outcomes.push({ status: 'matched', entry });
}

/** A transfer creates a row in another account that a later item can match, so transfers are saved first. */
function addTransactions(run: PipelineRun, items: DraftedImport[]): void {
  const { change, outcomes } = run;
  const { database } = change;
  const transferPayees = database.selectRows<{ id: string }>('SELECT id FROM payees WHERE transfer_acct IS NOT NULL');
  const transferPayeeIds = new Set<string | null>(transferPayees.map((payee) => payee.id));
  const { compound = [], plain = [] } = Object.groupBy(items, ({ draft }) =>
    draft.children?.length || transferPayeeIds.has(draft.payeeId) ? 'compound' : 'plain',
  );
  let runRules: RunRules | undefined;
  for (const item of compound) {
    if (matchBySimilarity(run, [item], false).length > 0) {
      runRules ??= createRuleRunner(database, change.today);
      createCompoundTransaction(change, item, runRules);
      const outcome = toAddedOutcome(item);
      storeEntries(database, [outcome.entry]);
      outcomes.push(outcome);
    }
  }
  const unmatchedItems = compound.length === 0 ? plain : matchBySimilarity(run, plain, false);
  createPlainTransactions(change, unmatchedItems);
  outcomes.push(...unmatchedItems.map(toAddedOutcome));
}

function toAddedOutcome({ entry, newTransactionId }: DraftedImport): ImportOutcome {
  const review = entry.review && 'dismissed';
  return { status: 'added', entry: { ...entry, status: 'saved', transactionId: newTransactionId, review } };
}
