import { postOccurrence } from '../../domain/schedules/post-occurrence';
import { addTransactionBatch } from '../../domain/transactions/add-transaction';
import type { RuleResult } from '../../domain/transactions/rule-result';
import type { RunRules } from '../../domain/transactions/run-rules-on-draft';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { findQuestion, isCaptured, wasQueued, type ImportEntry, type PossibleMatch } from '../import-entry';
import { getSyncOption } from '../import-preferences';
import type { DownloadCoverage } from '../matching/download-coverage';
import { matchRecords } from '../matching/match-records';
import type { MatchCandidate } from '../matching/match-types';
import {
  enqueueEntry,
  markDiscarded,
  markMerged,
  markSaved,
  removeReplacedEntry,
  requeueOnUndo,
} from '../queue/transitions';
import { hasLowerPriority } from '../source-policies';
import { createImportRuleRunner, deriveTransactionId, type DraftedImport } from './create-import-drafter';
import { createCompoundTransaction } from './create-compound-transaction';
import { createImportContext, type ImportContext } from './import-batch';
import { listMatchCandidates } from './list-match-candidates';
import { listScheduleCandidates } from './list-schedule-candidates';
import { findCandidate, setPossibleMatches, withdrawQuestions } from './possible-matches';
import { applyRecord, fillTransaction } from './update-matched-transaction';

interface PipelineOptions {
  /** Whether an entry that matches nothing becomes a transaction. Otherwise it stays in Pending Imports. */
  shouldApprove: (entry: ImportEntry) => boolean;
  /** Whether Undo returns the saved entries to Pending Imports. The default is true. */
  shouldRequeueOnUndo?: boolean;
  /** The possible match that the user answered Same Payment to. */
  confirmedMatch?: PossibleMatch;
  coverage?: DownloadCoverage;
  /** What `previewImportPipeline` found no match for, by record id. Pass it only while the budget is unchanged. */
  unmatchedItems?: ReadonlyMap<string, DraftedImport>;
  context?: ImportContext;
}

export interface ImportOutcome {
  status: 'added' | 'matched' | 'queued' | 'discarded';
  /** The entry that stands for the payment. After a merge of two pending imports it can be the other one. */
  entry: ImportEntry;
  /** The payment was in Pending Imports before. */
  wasQueued?: boolean;
}

interface PipelineRun extends PipelineOptions {
  change: Change;
  context: ImportContext;
  /** The run's own entries, which are not candidates for each other while they are queued. */
  recordIds: Set<string>;
  outcomes: ImportOutcome[];
  /** The entries that created or changed a transaction. */
  writtenEntries: ImportEntry[];
}

/**
 * Runs the rules on `entries` and matches them. Each then updates a transaction, adds one, or is queued with or without
 * a question. Records of every source take this path.
 */
export function runImportPipeline(change: Change, entries: ImportEntry[], options: PipelineOptions): ImportOutcome[] {
  const { context = createImportContext(change.database, change.today), shouldRequeueOnUndo = true } = options;
  const run: PipelineRun = { ...options, change, context, recordIds: new Set(), outcomes: [], writtenEntries: [] };
  const approvedItems: DraftedImport[] = [];
  for (const item of listNewItems(run, entries)) {
    if (item.draft.isDeleted) {
      run.outcomes.push({ status: 'discarded', entry: markDiscarded(change.database, item.entry) });
    } else if (run.shouldApprove(item.entry)) {
      approvedItems.push(item);
    } else {
      queueItem(run, item);
    }
  }
  addTransactions(run, approvedItems);
  if (shouldRequeueOnUndo) {
    requeueOnUndo(change, run.writtenEntries);
  }
  return run.outcomes;
}

/** Applies the matches of `entries`, and returns the others with their drafts. */
function listNewItems(run: PipelineRun, entries: ImportEntry[]): DraftedImport[] {
  const unmatchedItems = entries.flatMap(({ record }) => run.unmatchedItems?.get(record.id) ?? []);
  if (unmatchedItems.length === entries.length) {
    return unmatchedItems;
  }
  const items = draftEntries(run, entries).flatMap((item) => acceptConfirmedMatch(run, item));
  return resolveMatches(run, items);
}

/** Runs the rules. An entry that lacks an account or an amount is queued. */
function draftEntries(run: PipelineRun, entries: ImportEntry[]): DraftedImport[] {
  return entries.flatMap((entry) => {
    run.recordIds.add(entry.record.id);
    const draft = run.context.draftImport(entry);
    const derivedTransactionId = deriveTransactionId(entry.record);
    if (draft === null) {
      queueItem(run, { entry: setPossibleMatches(entry, []), derivedTransactionId });
      return [];
    }
    return { entry, draft, derivedTransactionId };
  });
}

/** Applies `run.confirmedMatch`, and returns what is left to match. If that payment is gone, `item` is matched anew. */
function acceptConfirmedMatch(run: PipelineRun, item: DraftedImport): DraftedImport[] {
  if (run.confirmedMatch === undefined) {
    return [item];
  }
  const candidate = findCandidate(listCandidates(run, [item]), run.confirmedMatch);
  return draftEntries(run, candidate ? acceptMatch(run, item, candidate) : [setPossibleMatches(item.entry, [])]);
}

/** Applies the verdict of each of `items`, and returns those that are a new payment. */
function resolveMatches(run: PipelineRun, items: DraftedImport[]): DraftedImport[] {
  if (items.length === 0) {
    return [];
  }
  const newItems: DraftedImport[] = [];
  const openEntries: ImportEntry[] = [];
  for (const match of matchRecords(items, listCandidates(run, items), run.coverage)) {
    const { subject: item } = match;
    if (match.verdict === 'same') {
      openEntries.push(...acceptMatch(run, item, match.candidate));
      continue;
    }
    // Only a download shows which records its ledger has withdrawn, so only a download revises a ledger's question.
    const { source, id } = item.entry.record;
    const canRevise = findQuestion(item.entry) === null || isCaptured(source) || run.coverage?.recordIds.has(id);
    const possibleCandidates = match.verdict === 'possiblySame' ? match.candidates : [];
    const entry = canRevise ? setPossibleMatches(item.entry, possibleCandidates) : item.entry;
    if (findQuestion(entry) === null || item.draft.isDeleted) {
      newItems.push({ ...item, entry });
    } else {
      queueItem(run, { ...item, entry });
    }
  }
  return [...newItems, ...resolveMatches(run, draftEntries(run, openEntries))];
}

function listCandidates({ change, context, recordIds }: PipelineRun, items: DraftedImport[]): MatchCandidate[] {
  return listMatchCandidates(change.database, items, context.schedules).filter(
    ({ kind, ids }) => kind !== 'pendingImport' || !recordIds.has(ids[0]),
  );
}

/**
 * Makes `item` and `candidate` one payment. Returns its entry when that still has no transaction and may match another.
 */
function acceptMatch(run: PipelineRun, item: DraftedImport, candidate: MatchCandidate): ImportEntry[] {
  const { database } = run.change;
  const { kind, transactionId, schedule, entries } = candidate;
  const { record } = item.entry;
  const isOutdatedPendingCharge =
    !record.isSettled && entries.some((other) => other.record.source === record.source && other.record.isSettled);
  if (isOutdatedPendingCharge) {
    return [];
  }
  withdrawQuestions(database, record, candidate);
  if (kind === 'pendingImport' && entries[0] !== undefined) {
    return [mergePendingEntries(database, item.entry, entries[0])];
  }
  // The record of an earlier file stays valid, because that file can be imported again.
  const entry = replaceEarlierEntry(database, item.entry, record.source === 'statement' ? [] : entries);
  if (kind === 'deleted' && getSyncOption(database, record.accountId, 'reimport-deleted')) {
    return [{ ...setPossibleMatches(entry, []), isRestored: true }];
  }
  if (kind === 'occurrence' && schedule !== null) {
    return saveAsOccurrence(run, item, schedule.id, candidate);
  }
  if (kind === 'transaction' && transactionId !== null) {
    linkToTransaction(run, { ...item, entry }, transactionId, 'matched');
  } else {
    run.outcomes.push({ status: 'discarded', entry: markSaved(database, entry, transactionId) });
  }
  return [];
}

/**
 * Posts the occurrence on the record's date, so that the schedule moves on. Returns the entry if a rule prevents that.
 */
function saveAsOccurrence(
  run: PipelineRun,
  item: DraftedImport,
  scheduleId: string,
  { date, accountId }: MatchCandidate,
): ImportEntry[] {
  const { change, context } = run;
  const entry = setPossibleMatches(item.entry, []);
  if (!run.shouldApprove(entry)) {
    queueItem(run, { ...item, entry });
    return [];
  }
  const rowChangeCount = change.rowChanges.length;
  postOccurrence(change, scheduleId, { occurrenceDate: date, transactionDate: item.draft.date });
  context.schedules = listScheduleCandidates(change.database, change.today);
  const posting = change.database.selectRow<{ id: string }>(
    `SELECT id FROM client_live_transactions WHERE id IN (${VALUE_LIST_SQL}) AND +accountId = ? AND isChild = 0`,
    [JSON.stringify(change.rowChanges.slice(rowChangeCount).map(({ rowId }) => rowId)), accountId],
  );
  if (posting === null) {
    context.schedules = context.schedules.filter(({ schedule }) => schedule.id !== scheduleId);
    return [entry];
  }
  linkToTransaction(run, item, posting.id, 'added');
  return [];
}

function linkToTransaction(
  run: PipelineRun,
  item: DraftedImport,
  transactionId: string,
  status: 'added' | 'matched',
): void {
  const { change } = run;
  const rowChangeCount = change.rowChanges.length;
  fillTransaction(change, item.entry, transactionId, run.context.draftImport);
  const review = applyRecord(change, item.entry.record, item.draft, transactionId);
  const entry = markSaved(change.database, item.entry, transactionId, review);
  run.outcomes.push({ status, entry });
  if (status === 'added' || change.rowChanges.length > rowChangeCount) {
    run.writtenEntries.push(entry);
  }
}

function queueItem(
  { change, outcomes }: PipelineRun,
  { entry, derivedTransactionId }: Omit<DraftedImport, 'draft'>,
): void {
  outcomes.push({
    status: 'queued',
    wasQueued: wasQueued(entry),
    entry: enqueueEntry(change.database, { ...entry, transactionId: findUnusedId(change, derivedTransactionId) }),
  });
}

/** Returns null when `transactionId` belongs to a deleted transaction, or to one that another record has taken over. */
function findUnusedId({ database }: Change, transactionId: string): string | null {
  return database.selectRow('SELECT 1 FROM transactions WHERE id = ?', [transactionId]) === null ? transactionId : null;
}

/** Adds a transaction for each of `items`. Transfers are first, because a later item can match a counterpart. */
function addTransactions(run: PipelineRun, items: DraftedImport[]): void {
  const { change } = run;
  const { database } = change;
  const transferPayees = database.selectRows<{ id: string }>('SELECT id FROM payees WHERE transfer_acct IS NOT NULL');
  const transferPayeeIds = new Set<string | null>(transferPayees.map((payee) => payee.id));
  const { compound = [], plain = [] } = Object.groupBy(items, ({ draft }) =>
    draft.children?.length || transferPayeeIds.has(draft.payeeId) ? 'compound' : 'plain',
  );
  let runRules: RunRules | undefined;
  for (const compoundItem of compound) {
    for (const item of resolveMatches(run, [compoundItem])) {
      runRules ??= createImportRuleRunner(database, change.today);
      createCompoundTransaction(change, markAdded(run, item), runRules);
    }
  }
  const newItems = compound.length === 0 ? plain : resolveMatches(run, plain);
  addTransactionBatch(
    change,
    newItems.map((item) => markAdded(run, item)),
    run.context.findPayeeByName,
  );
}

/** Marks the entry of `item` as saved, and returns its draft with the id of the new transaction. */
function markAdded(run: PipelineRun, item: DraftedImport): RuleResult & { id: string } {
  const { change } = run;
  const id = findUnusedId(change, item.derivedTransactionId) ?? change.createId();
  const entry = markSaved(change.database, item.entry, id, item.entry.review && 'dismissed');
  run.outcomes.push({ status: 'added', entry });
  run.writtenEntries.push(entry);
  return { ...item.draft, id };
}

/** Removes the entry of `otherEntries` whose record `entry` replaces, and returns `entry` with what that one knew. */
function replaceEarlierEntry(database: Database, entry: ImportEntry, otherEntries: ImportEntry[]): ImportEntry {
  const earlierEntries = otherEntries.filter(({ record }) => record.source === entry.record.source);
  earlierEntries.forEach((earlierEntry) => removeReplacedEntry(database, earlierEntry));
  const { mergedSources, historyId, isRestored } = earlierEntries[0] ?? entry;
  return { ...entry, mergedSources: [...new Set([...entry.mergedSources, ...mergedSources])], historyId, isRestored };
}

/** Returns the entry with the higher priority, or else `newEntry`, with what the user chose and answered for either. */
function mergePendingEntries(database: Database, newEntry: ImportEntry, oldEntry: ImportEntry): ImportEntry {
  const [retained, merged] = hasLowerPriority(newEntry.record.source, oldEntry.record.source)
    ? [oldEntry, newEntry]
    : [newEntry, oldEntry];
  const entry: ImportEntry = {
    ...retained,
    transactionId: oldEntry.transactionId,
    // The retained record has its own amount.
    choices: { ...merged.choices, magnitude: undefined, direction: undefined, ...retained.choices },
    possibleMatches: [
      ...retained.possibleMatches.filter(({ isRejected }) => isRejected || retained === oldEntry),
      ...merged.possibleMatches.filter(({ isRejected }) => isRejected),
    ].filter(({ id }) => id !== merged.record.id),
  };
  if (merged.record.source === retained.record.source) {
    return replaceEarlierEntry(database, entry, [merged]);
  }
  markMerged(database, merged);
  return { ...entry, mergedSources: [...retained.mergedSources, ...merged.mergedSources, merged.record.source] };
}
