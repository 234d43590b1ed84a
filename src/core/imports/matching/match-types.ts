import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import type { ImportEntry, ImportRecord, PossibleMatch } from '../import-entry';
import type { ImportSource } from '../source-policies';

export type Verdict = 'same' | 'possiblySame' | 'different';

/** An entry to match, with its values after the rules. */
export interface MatchSubject {
  entry: ImportEntry;
  draft: { accountId: string; date: CalendarDate; amount: Amount; payeeId: string | null };
  /** The id that any phone gives the transaction when it approves the record. */
  derivedTransactionId: string;
}

export type ReportedFields = Pick<ImportRecord, 'importedId' | 'date' | 'amount' | 'merchant' | 'isSettled'>;

/** What a source has said about a payment, to this phone or to another device. */
export interface Report extends ReportedFields, Pick<ImportRecord, 'accountId' | 'fileFormat'> {
  /** Null when another device left no record of it: Actual's file import, a tap or a bank message. */
  source: ImportSource | null;
  /** This phone received the record, and no download has lacked it since. */
  isTracked: boolean;
}

/** A payment that the budget knows or expects. */
export interface MatchCandidate extends Pick<PossibleMatch, 'date' | 'amount' | 'payeeId'> {
  /** An `occurrence` is the next date of a schedule. */
  kind: 'transaction' | 'pendingImport' | 'occurrence' | 'deleted';
  /** The ids of its transaction, entries and schedule. One of them survives an approval or a posting. */
  ids: [string, ...string[]];
  transactionId: string | null;
  /** Set on a split line. */
  parentId: string | null;
  accountId: string | null;
  payeeName: string | null;
  isTransfer: boolean;
  isCleared: boolean;
  /** The schedule that it belongs to, with the amounts that the schedule accepts. */
  schedule: { id: string; name: string | null; minAmount: Amount; maxAmount: Amount } | null;
  /** The entries that stand for this payment on this phone. */
  entries: ImportEntry[];
  reports: Report[];
}
