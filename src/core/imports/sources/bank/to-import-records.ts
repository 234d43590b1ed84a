import { type } from 'arktype';
import type { Database } from '../../../storage/database/database';
import { parseJson } from '../../../foundation/text/parse-json';
import type { Amount } from '../../../foundation/money/amount';
import { getPreference } from '../../../domain/preferences/preferences';
import { bankRecordSchema, type BankDownload, type BankRecord } from './bank-sync-client';
import { isImportableDate, type ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import { parseDecimalAmount } from '../../parse-decimal-amount';
import { identifyRecords } from '../identify-records';

const fieldNamesSchema = type({ date: 'string', payee: 'string', notes: 'string' });
const fieldMappingSchema = type({ payment: fieldNamesSchema, deposit: fieldNamesSchema });

const DEFAULT_FIELD_NAMES = { date: 'date', payee: 'payeeName', notes: 'notes' };

export function getBankRecordAmount({ amount, transactionAmount }: BankRecord): Amount | null {
  return parseDecimalAmount(amount || transactionAmount.amount);
}

/**
 * Converts `bankRecords` with the account's field mapping, as Actual does. A record without a valid date and amount is
 * left out, and `onUnreadable` receives its payee and date.
 */
export function toImportRecords(
  database: Database,
  accountId: string,
  bankRecords: BankDownload['records'],
  onUnreadable?: (recordName: string) => void,
): ImportRecord[] {
  const mapping = parseJson(getPreference(database, `custom-sync-mappings-${accountId}`), fieldMappingSchema);
  const shouldImportNotes = getSyncOption(database, accountId, 'import-notes');

  function readRecord(bankRecord: BankRecord): Omit<ImportRecord, 'id'> | null {
    const amount = getBankRecordAmount(bankRecord);
    const fieldNames = mapping?.[amount !== null && amount > 0 ? 'deposit' : 'payment'] ?? DEFAULT_FIELD_NAMES;
    const date = (readText(bankRecord, fieldNames.date) ?? bankRecord.date).slice(0, 10);
    if (amount === null || !isImportableDate(date)) {
      return null;
    }
    const notes = readText(bankRecord, fieldNames.notes);
    return {
      source: 'bank',
      importedId: getImportedId(accountId, bankRecord),
      accountId,
      date,
      amount,
      merchant: readText(bankRecord, fieldNames.payee) ?? readText(bankRecord, 'payeeName') ?? notes,
      // A doubled # is not a tag.
      notes: shouldImportNotes && notes !== null ? notes.replaceAll('#', '##') : null,
      isSettled: Boolean(bankRecord.booked),
      rawSyncedData: JSON.stringify(bankRecord),
    };
  }

  const records = bankRecords.flatMap((bankRecord) => {
    const record = bankRecordSchema.allows(bankRecord) ? readRecord(bankRecord) : null;
    if (record === null) {
      onUnreadable?.(getRecordName(bankRecord));
    }
    return record ?? [];
  });
  return identifyRecords(records);
}

function getRecordName(bankRecord: Record<string, unknown>): string {
  const payeeName = readText(bankRecord, 'payeeName') ?? readText(bankRecord, 'notes') ?? 'No payee';
  const date = readText(bankRecord, 'date');
  return date === null ? payeeName : `${payeeName} (${date})`;
}

function getImportedId(accountId: string, { transactionId, internalTransactionId, booked }: BankRecord): string | null {
  // An id keeps its spaces, because Actual stores and compares it with them.
  if (transactionId?.trim()) {
    return transactionId;
  }
  return booked && internalTransactionId?.trim() ? `${accountId}-${internalTransactionId}` : null;
}

function readText(bankRecord: Record<string, unknown>, fieldName: string): string | null {
  const value = bankRecord[fieldName];
  return (typeof value === 'string' && value.trim()) || null;
}
