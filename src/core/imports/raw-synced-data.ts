import type { Database } from '../database/database';
import { parseJson } from '../encoding/parse-json';
import type { Amount } from '../money/amount';
import { bankRecordSchema, type BankRecord } from './sources/bank/bank-sync-client';
import type { ImportRecord } from './import-entry';
import { parseDecimalAmount } from './parse-decimal-amount';

export function getBankRecordAmount(record: BankRecord): Amount | null {
  return parseDecimalAmount(record.amount || record.transactionAmount.amount);
}

/** The record that any client last stored on the transaction. */
export function findStoredRecord(
  database: Database,
  transactionId: string,
): Pick<ImportRecord, 'date' | 'amount' | 'isSettled'> | null {
  const row = database.selectRow<{ json: string | null }>(
    'SELECT raw_synced_data AS json FROM transactions WHERE id = ?',
    [transactionId],
  );
  const record = parseJson(row?.json ?? null, bankRecordSchema);
  return record && { date: record.date, amount: getBankRecordAmount(record), isSettled: Boolean(record.booked) };
}
