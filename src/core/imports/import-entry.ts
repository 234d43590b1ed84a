import { isCalendarDate, type CalendarDate } from '../dates/calendar-date';
import type { Amount } from '../money/amount';
import { MIN_TRANSACTION_DATE } from '../transactions/validate-transaction-patch';

/** From the least to the most authoritative. `tap` is the Log Transaction action, and `wallet` the wallet's own ledger. */
export const IMPORT_SOURCES = ['message', 'tap', 'wallet', 'bank'] as const;

export type ImportSource = (typeof IMPORT_SOURCES)[number];

/** Distinguishes the wallet's ids from a bank's in `transactions.financial_id`. */
export const WALLET_ID_PREFIX = 'wallet:';

/** One payment as one source reports it. */
export interface ImportRecord {
  /** Unique among all sources, and equal on every phone that receives the record. */
  id: string;
  source: ImportSource;
  /** Null for a tap and a message, so that every client still matches the bank's record to their transaction. */
  importedId: string | null;
  /** Null while the card is unmapped. */
  accountId: string | null;
  date: CalendarDate;
  /** Null when the source gave no amount in the budget's currency. `amountText` then holds what it gave. */
  amount: Amount | null;
  amountText?: string;
  /** The card's name or the suffix of its number. */
  card?: string;
  merchant: string | null;
  notes: string | null;
  isSettled: boolean;
  /** The value for `transactions.raw_synced_data`. */
  rawSyncedData: string | null;
}

/** What the user set. It takes precedence over the record and the rules. */
export interface ImportChoices {
  /** A transfer payee saves the import as a transfer. */
  payee?: { payeeId: string | null; newPayeeName: string | null };
  categoryId?: string | null;
  notes?: string;
  /** Used when the record has no amount. */
  amount?: Amount;
}

/** A record and its processing state on this phone. */
export interface ImportEntry {
  record: ImportRecord;
  choices: ImportChoices;
  /** `merged`: another entry stands for the same payment. */
  status: 'queued' | 'saved' | 'merged' | 'discarded';
  /** The sources of the entries that were merged into this one. */
  mergedSources: ImportSource[];
  /** `missing`: the source no longer reports this hold. `locked`: the transaction cannot take the settled amount. */
  review: 'missing' | 'locked' | 'dismissed' | null;
  transactionId: string | null;
  sortOrder: number;
  /** The entry was queued again after its transaction was deleted, so that tombstone does not discard it. */
  isRestored: boolean;
}

export function createImportEntry(record: ImportRecord, sortOrder: number, choices: ImportChoices = {}): ImportEntry {
  return {
    record,
    choices,
    status: 'queued',
    mergedSources: [],
    review: null,
    transactionId: null,
    sortOrder,
    isRestored: false,
  };
}

/** Null while the record has no amount and the user has entered none, or 0. */
export function findImportAmount({ record, choices }: Pick<ImportEntry, 'record' | 'choices'>): Amount | null {
  return record.amount ?? (choices.amount || null);
}

/** A tap or a message reports a payment once, when it happens. A bank and the wallet report it in every download. */
export function isCaptured(source: ImportSource): source is 'tap' | 'message' {
  return source === 'tap' || source === 'message';
}

export function isImportableDate(text: string): boolean {
  return isCalendarDate(text) && text >= MIN_TRANSACTION_DATE;
}
