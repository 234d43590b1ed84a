import { type } from 'arktype';
import type { Database } from '../../../database/database';
import { parseJson } from '../../../encoding/parse-json';
import type { Amount } from '../../../money/amount';
import { getPreference } from '../../../preferences/preferences';
import type { BankRecord } from './bank-sync-client';
import { isImportableDate, type ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import { parseDecimalAmount } from '../../parse-decimal-amount';
import { identifyRecords } from '../identify-records';

const fieldNamesSchema = type({ date: 'string', payee: 'string', notes: 'string' });
const fieldMappingSchema = type({ payment: fieldNamesSchema, deposit: fieldNamesSchema });

const DEFAULT_FIELD_NAMES = { date: 'date', payee: 'payeeName', notes: 'notes' };

export function getBankRecordId(accountId: string, key: string): string {
  return `bank:${accountId}:${key}`;
}

export function getBankRecordAmount({ amount, transactionAmount }: BankRecord): Amount | null {
  return parseDecimalAmount(amount || transactionAmount.amount);
}

/** Applies the account's field mapping as Actual does. A record without a valid date and amount is left out. */
export function toImportRecords(database: Database, accountId: string, bankRecords: BankRecord[]): ImportRecord[] {
  const mapping = parseJson(getPreference(database, `custom-sync-mappings-${accountId}`), fieldMappingSchema);
  const shouldImportNotes = getSyncOption(database, accountId, 'import-notes');
  const records = bankRecords.flatMap((bankRecord): Omit<ImportRecord, 'id'> | [] => {
    const amount = getBankRecordAmount(bankRecord);
    const fieldNames = mapping?.[amount !== null && amount > 0 ? 'deposit' : 'payment'] ?? DEFAULT_FIELD_NAMES;
    const date = (readText(bankRecord, fieldNames.date) ?? bankRecord.date).slice(0, 10);
    if (amount === null || !isImportableDate(date)) {
      return [];
    }
    const notes = readText(bankRecord, fieldNames.notes);
    const merchant = readText(bankRecord, fieldNames.payee) ?? readText(bankRecord, 'payeeName') ?? notes;
    return {
      source: 'bank',
      importedId: getImportedId(accountId, bankRecord),
      accountId,
      date,
      amount,
      merchant,
      // A doubled # is not a tag.
      notes: shouldImportNotes && notes !== null ? notes.replaceAll('#', '##') : null,
      isSettled: Boolean(bankRecord.booked),
      rawSyncedData: JSON.stringify(bankRecord),
    };
  });
  return identifyRecords(records);
}

function getImportedId(accountId: string, { transactionId, internalTransactionId, booked }: BankRecord): string | null {
  // An id keeps its spaces, because Actual stores and compares it with them.
  if (transactionId?.trim()) {
    return transactionId;
  }
  return booked && internalTransactionId?.trim() ? `${accountId}-${internalTransactionId}` : null;
}

function readText(bankRecord: BankRecord, fieldName: string): string | null {
  const value = bankRecord[fieldName];
  return (typeof value === 'string' && value.trim()) || null;
}
