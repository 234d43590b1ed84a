import type { CalendarDate } from '../foundation/dates/calendar-date';
import type { Amount } from '../foundation/money/amount';
import type { Database } from '../storage/database/database';
import { findApprovalRejection, type ApprovalRejection } from './find-approval-rejection';
import {
  findImportAmount,
  findImportDirection,
  findQuestion,
  getImportMagnitude,
  type Direction,
  type ImportChoices,
  type ImportEntry,
  type ImportRecord,
  type PossibleMatch,
} from './import-entry';
import { createImportDrafter, type DraftImport } from './pipeline/create-import-drafter';
import {
  countOpenEntries,
  findPendingEntry,
  listEntriesToApprove,
  listEntriesWithQuestion,
  listPendingEntries,
} from './queue/queries';
import { listDuplicateImports } from './reviews/merge-duplicate-import';

/** A queued record, with the values that approving it would save. */
export interface PendingImport {
  record: ImportRecord;
  rejection: ApprovalRejection | null;
  /** Null while `magnitude` is 0 or `direction` is null. */
  amount: Amount | null;
  magnitude: Amount;
  direction: Direction | null;
  payeeId: string | null;
  newPayeeName: string | null;
  categoryId: string | null;
  notes: string | null;
  /** The lines into which a rule splits it. */
  children?: unknown[];
}

/** A queued record that may be the same payment as `match`. */
export interface ImportQuestion {
  record: ImportRecord;
  amount: Amount;
  match: PossibleMatch;
}

export interface ImportEdits extends ImportChoices {
  accountId?: string;
  date?: CalendarDate;
}

/** Counts the pending imports, questions and reviews. */
export function countPendingImports(database: Database): number {
  return countOpenEntries(database) + listDuplicateImports(database).length;
}

/** Returns the newest `limit` questions. */
export function listImportQuestions(database: Database, limit: number): ImportQuestion[] {
  return listEntriesWithQuestion(database, limit).flatMap((entry) => {
    const match = findQuestion(entry);
    return match === null ? [] : { record: entry.record, amount: findImportAmount(entry) ?? 0, match };
  });
}

/** Returns the newest `limit` pending imports that have no question. */
export function listPendingImports(database: Database, today: CalendarDate, limit: number): PendingImport[] {
  const draftImport = createImportDrafter(database, today);
  return listEntriesToApprove(database, limit).map((entry) => toPendingImport(database, entry, draftImport));
}

/** Returns the pending import as it would be with `edits`, or null when it is no longer pending. */
export function previewPendingImport(
  database: Database,
  importId: string,
  edits: ImportEdits,
  today: CalendarDate,
): PendingImport | null {
  const entry = findPendingEntry(database, importId);
  return entry && toPendingImport(database, applyImportEdits(entry, edits), createImportDrafter(database, today));
}

export function applyImportEdits(entry: ImportEntry, { accountId, date, ...choices }: ImportEdits): ImportEntry {
  return {
    ...entry,
    record: { ...entry.record, accountId: accountId ?? entry.record.accountId, date: date ?? entry.record.date },
    choices: { ...entry.choices, ...choices },
  };
}

function toPendingImport(database: Database, entry: ImportEntry, draftImport: DraftImport): PendingImport {
  const { record, choices } = entry;
  const { amount, payeeId, newPayeeName, categoryId, notes, children } = draftImport(entry) ?? {
    amount: findImportAmount(entry),
    ...(choices.payee ?? { payeeId: null, newPayeeName: record.merchant }),
    categoryId: choices.categoryId ?? null,
    notes: choices.notes ?? record.notes,
    children: [],
  };
  return {
    record,
    rejection: findApprovalRejection(database, entry),
    amount,
    magnitude: getImportMagnitude(entry),
    direction: findImportDirection(entry),
    payeeId,
    newPayeeName,
    categoryId,
    notes,
    children,
  };
}

/** Returns the records that wait in Pending Imports, without those that their source has withdrawn. */
export function listPendingRecords(database: Database): ImportRecord[] {
  return listPendingEntries(database).flatMap(({ record, review }) => (review === 'missing' ? [] : record));
}
