import { type } from 'arktype';
import type { Database } from '../database/database';
import { isCalendarDate } from '../dates/calendar-date';
import { parseJson } from '../encoding/parse-json';
import { getPreference } from '../preferences/preferences';
import { MIN_TRANSACTION_DATE } from '../transactions/validate-transaction-patch';
import type { BankRecord } from './bank-sync-client';
import type { ImportRecord } from './import-entry';
import { getSyncOption } from './import-preferences';
import { getBankRecordAmount } from './raw-synced-data';

const fieldNamesSchema = type({ date: 'string', payee: 'string', notes: 'string' });
const fieldMappingSchema = type({ payment: fieldNamesSchema, deposit: fieldNamesSchema });

const DEFAULT_FIELD_NAMES = { date: 'date', payee: 'payeeName', notes: 'notes' };

export function getBankRecordId(accountId: string, key: string): string {
  return `bank:${accountId}:${key}`;
}

/** Applies the account's field mapping as Actual does. A record without a valid date and amount is left out. */
export function toImportRecords(database: Database, accountId: string, bankRecords: BankRecord[]): ImportRecord[] {
  const mapping = parseJson(getPreference(database, `custom-sync-mappings-${accountId}`), fieldMappingSchema);
  const shouldImportNotes = getSyncOption(database, accountId, 'import-notes');
  const countsByContent = new Map<string, number>();

  /** Identifies a record without an id by its content, and by its position among equal records. */
  function createContentKey(content: string): string {
    const count = (countsByContent.get(content) ?? 0) + 1;
    countsByContent.set(content, count);
    return `${content}:${count}`;
  }

  return bankRecords.flatMap((bankRecord) => {
    const amount = getBankRecordAmount(bankRecord);
    const fieldNames = mapping?.[amount !== null && amount > 0 ? 'deposit' : 'payment'] ?? DEFAULT_FIELD_NAMES;
    const date = (readText(bankRecord, fieldNames.date) ?? bankRecord.date).slice(0, 10);
    if (amount === null || !isCalendarDate(date) || date < MIN_TRANSACTION_DATE) {
      return [];
    }
    const notes = readText(bankRecord, fieldNames.notes);
    const merchant = readText(bankRecord, fieldNames.payee) ?? readText(bankRecord, 'payeeName') ?? notes;
    const importedId = getImportedId(accountId, bankRecord);
    return {
      id: getBankRecordId(accountId, importedId ?? createContentKey(`${date}:${amount}:${merchant}`)),
      source: 'bank',
      importedId,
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
}

function getImportedId(accountId: string, { transactionId, internalTransactionId, booked }: BankRecord): string | null {
  return transactionId || (booked && internalTransactionId ? `${accountId}-${internalTransactionId}` : null);
}

function readText(bankRecord: BankRecord, fieldName: string): string | null {
  const value = bankRecord[fieldName];
  return (typeof value === 'string' && value.trim()) || null;
}
