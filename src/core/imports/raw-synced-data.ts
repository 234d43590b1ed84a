import { type } from 'arktype';
import type { Amount } from '../foundation/money/amount';
import { parseJson } from '../foundation/text/parse-json';
import type { Database } from '../storage/database/database';
import type { ImportRecord } from './import-entry';
import { parseDecimalAmount } from './parse-decimal-amount';
import { IMPORT_SOURCES } from './source-policies';

/** A transaction as the server reshapes it. Providers add other fields, which a budget's field mapping can name. */
export const bankRecordSchema = type({
  date: 'string',
  transactionAmount: { amount: 'string | number' },
  'amount?': 'string | number | null',
  'booked?': 'boolean | null',
  'transactionId?': 'string | null',
  'internalTransactionId?': 'string | null',
  '[string]': 'unknown',
});

export type BankRecord = typeof bankRecordSchema.infer;

export function getBankRecordAmount({ amount, transactionAmount }: BankRecord): Amount | null {
  return parseDecimalAmount(amount || transactionAmount.amount);
}

export type StoredRecord = Pick<ImportRecord, 'source' | 'date' | 'amount' | 'isSettled' | 'fileFormat'>;

/** Parses a value of `transactions.raw_synced_data`. A ledger other than a bank names itself in `importSource`. */
export function parseStoredRecord(json: string | null): StoredRecord | null {
  const record = parseJson(json, bankRecordSchema);
  if (record === null) {
    return null;
  }
  return {
    source: IMPORT_SOURCES.find((source) => source === record.importSource) ?? 'bank',
    date: record.date.slice(0, 10),
    amount: getBankRecordAmount(record),
    isSettled: Boolean(record.booked),
    fileFormat: typeof record.fileFormat === 'string' ? record.fileFormat : undefined,
  };
}

/** Returns the record that any client last stored on the transaction. */
export function findStoredRecord(database: Database, transactionId: string): StoredRecord | null {
  const row = database.selectRow<{ json: string | null }>(
    'SELECT raw_synced_data AS json FROM transactions WHERE id = ?',
    [transactionId],
  );
  return parseStoredRecord(row?.json ?? null);
}
