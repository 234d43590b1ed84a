import { isCalendarDate, type CalendarDate } from '../foundation/dates/calendar-date';
import type { Amount } from '../foundation/money/amount';
import { MIN_TRANSACTION_DATE } from '../domain/transactions/validate-transaction-patch';
import { SOURCE_POLICIES, type ImportSource } from './source-policies';

export type Direction = 'inflow' | 'outflow';

/** One payment as one source reports it. */
export interface ImportRecord {
  /** Unique among all sources, and equal on every phone that receives the record. */
  id: string;
  source: ImportSource;
  /**
   * The source's own id, which it may change or reuse. Null for a tap and a bank message, so that every client still
   * matches the bank's record to their transaction.
   */
  importedId: string | null;
  /** Null while the card is unmapped. */
  accountId: string | null;
  date: CalendarDate;
  /**
   * Null when the source gave no signed amount in the budget's currency. The next three fields contain what it gave.
   */
  amount: Amount | null;
  amountText?: string;
  magnitude?: Amount | null;
  direction?: Direction | null;
  /** The card's name or the suffix of its number. */
  card?: string;
  merchant: string | null;
  notes: string | null;
  /** The category that a statement file names. Rules can replace it. */
  categoryId?: string;
  /** The format of a statement file, such as `csv`. */
  fileFormat?: string;
  isSettled: boolean;
  /** The value for `transactions.raw_synced_data`. */
  rawSyncedData: string | null;
  /** The record of the same download that this one repeats in every field, `importedId` included. */
  repeatedRecordId?: string;
}

/** What the user set. It takes precedence over the record and the rules. */
export interface ImportChoices {
  /** A transfer payee saves the import as a transfer. */
  payee?: { payeeId: string | null; newPayeeName: string | null };
  categoryId?: string | null;
  notes?: string;
  magnitude?: Amount;
  direction?: Direction;
}

/** A payment that may be the same as an entry's, as it was when the question arose. */
export interface PossibleMatch {
  /** One of `MatchCandidate.ids`. */
  id: string;
  kind: 'transaction' | 'pendingImport' | 'occurrence' | 'deleted' | 'repeatedRecord';
  date: CalendarDate;
  amount: Amount;
  payeeId: string | null;
  name: string | null;
  /** The user answered Keep Both. */
  isRejected: boolean;
}

/** A record and its processing state on this phone. `queue/transitions.ts` changes the state. */
export interface ImportEntry {
  record: ImportRecord;
  choices: ImportChoices;
  /** `merged`: another entry stands for the same payment. `undone`: the import of its file was undone. */
  status: 'queued' | 'saved' | 'merged' | 'discarded' | 'undone';
  /** The sources of the entries that were merged into this one. */
  mergedSources: ImportSource[];
  /** The most likely first. */
  possibleMatches: PossibleMatch[];
  /** `missing`: the source no longer lists the record. `locked`: the transaction cannot take the settled amount. */
  review: 'missing' | 'locked' | 'dismissed' | null;
  /** While the entry is queued, the transaction that approving it creates on any phone. */
  transactionId: string | null;
  /** Undoing this history entry queues the entry again. */
  historyId: number | null;
  sortOrder: number;
  /** The entry was queued again after its transaction was deleted, so that tombstone does not discard it. */
  isRestored: boolean;
}

type ChosenRecord = Pick<ImportEntry, 'record' | 'choices'>;

export function createImportEntry(record: ImportRecord, sortOrder: number, choices: ImportChoices = {}): ImportEntry {
  return {
    record,
    choices,
    status: 'queued',
    mergedSources: [],
    possibleMatches: [],
    review: null,
    transactionId: null,
    historyId: null,
    sortOrder,
    isRestored: false,
  };
}

/** Returns the unsigned amount, or 0 while neither the source nor the user has given one. */
export function getImportMagnitude({ record, choices }: ChosenRecord): Amount {
  return Math.abs(choices.magnitude ?? record.amount ?? record.magnitude ?? 0);
}

/** Returns null while neither the source nor the user has given a direction. */
export function findImportDirection({ record, choices }: ChosenRecord): Direction | null {
  if (choices.direction !== undefined || record.amount === null) {
    return choices.direction ?? record.direction ?? null;
  }
  return record.amount > 0 ? 'inflow' : 'outflow';
}

/** Returns null while the magnitude or the direction is unknown. Only a source can give an amount of 0. */
export function findImportAmount(entry: ChosenRecord): Amount | null {
  const magnitude = getImportMagnitude(entry);
  const direction = findImportDirection(entry);
  if (magnitude === 0 || direction === null) {
    return entry.record.amount === 0 ? 0 : null;
  }
  return toSignedAmount(magnitude, direction);
}

export function toSignedAmount(magnitude: Amount, direction: Direction): Amount {
  return direction === 'inflow' ? magnitude : -magnitude;
}

/** Returns the possible match that the user is asked about next. */
export function findQuestion({ possibleMatches }: ImportEntry): PossibleMatch | null {
  return possibleMatches.find(({ isRejected }) => !isRejected) ?? null;
}

/** Returns whether a queued entry was in Pending Imports before the present import. */
export function wasQueued({ transactionId, isRestored }: ImportEntry): boolean {
  return transactionId !== null || isRestored;
}

export function isCaptured(source: ImportSource): source is 'tap' | 'message' {
  return SOURCE_POLICIES[source].kind === 'capture';
}

export function isImportableDate(text: string): boolean {
  return isCalendarDate(text) && text >= MIN_TRANSACTION_DATE;
}
