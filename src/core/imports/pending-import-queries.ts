import type { Database } from '../database/database';
import type { CalendarDate } from '../dates/calendar-date';
import type { Amount } from '../money/amount';
import { createImportDrafter, type DraftImport } from './create-import-drafter';
import { findImportProblem, type ImportProblem } from './find-import-problem';
import { findImportAmount, type ImportChoices, type ImportEntry, type ImportRecord } from './import-entry';
import { NEEDS_REVIEW_SQL } from './import-reviews';
import { listDuplicateImports } from './list-duplicate-imports';
import { IS_PENDING_SQL, selectEntries } from './stored-entries';

/** A missing hold is listed among the reviews instead. */
export const AWAITS_APPROVAL_SQL = `${IS_PENDING_SQL} AND entry.review IS NOT 'missing'`;

/** A queued record, with the values that approving it would save. */
export interface PendingImport {
  record: ImportRecord;
  problem: ImportProblem | null;
  amount: Amount | null;
  payeeId: string | null;
  newPayeeName: string | null;
  categoryId: string | null;
  notes: string | null;
  /** The lines into which a rule splits it. */
  children?: unknown[];
}

export interface ImportEdits extends ImportChoices {
  accountId?: string;
}

/** Includes the reviews. */
export function countPendingImports(database: Database): number {
  const row = database.selectRow<{ count: number }>(
    `SELECT (SELECT count(*) FROM client_imports entry WHERE ${AWAITS_APPROVAL_SQL})
       + (SELECT count(*) FROM client_imports entry WHERE ${NEEDS_REVIEW_SQL}) AS count`,
  );
  return (row?.count ?? 0) + listDuplicateImports(database).length;
}

/** The newest `limit` pending imports. */
export function listPendingImports(database: Database, today: CalendarDate, limit: number): PendingImport[] {
  const draftImport = createImportDrafter(database, today);
  return selectEntries(database, AWAITS_APPROVAL_SQL, [], limit).map((entry) =>
    toPendingImport(database, entry, draftImport),
  );
}

/** The pending import as it would be with `edits`, or null when it is no longer pending. */
export function previewPendingImport(
  database: Database,
  importId: string,
  edits: ImportEdits,
  today: CalendarDate,
): PendingImport | null {
  const entry = findPendingEntry(database, importId);
  return entry && toPendingImport(database, applyImportEdits(entry, edits), createImportDrafter(database, today));
}

export function findPendingEntry(database: Database, importId: string): ImportEntry | null {
  return selectEntries(database, `id = ? AND ${IS_PENDING_SQL}`, [importId])[0] ?? null;
}

export function applyImportEdits(entry: ImportEntry, { accountId, ...choices }: ImportEdits): ImportEntry {
  return {
    ...entry,
    record: { ...entry.record, accountId: accountId ?? entry.record.accountId },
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
    problem: findImportProblem(database, entry),
    amount,
    payeeId,
    newPayeeName,
    categoryId,
    notes,
    children,
  };
}

/** The records that wait in Pending Imports, without the holds that their source has withdrawn. */
export function listPendingRecords(database: Database): ImportRecord[] {
  return selectEntries(database, AWAITS_APPROVAL_SQL).map((entry) => entry.record);
}
