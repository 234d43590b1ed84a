import { type } from 'arktype';
import type { Database } from '../../../database/database';
import { parseJson } from '../../../encoding/parse-json';
import { getPreference } from '../../../preferences/preferences';
import type { BankRecord } from './bank-sync-client';
import { isImportableDate, type ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import { getBankRecordAmount } from '../../raw-synced-data';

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
  const records = bankRecords.flatMap((bankRecord): ImportRecord | [] => {
    const amount = getBankRecordAmount(bankRecord);
    const fieldNames = mapping?.[amount !== null && amount > 0 ? 'deposit' : 'payment'] ?? DEFAULT_FIELD_NAMES;
    const date = (readText(bankRecord, fieldNames.date) ?? bankRecord.date).slice(0, 10);
    if (amount === null || !isImportableDate(date)) {
      return [];
    }
    const notes = readText(bankRecord, fieldNames.notes);
    const merchant = readText(bankRecord, fieldNames.payee) ?? readText(bankRecord, 'payeeName') ?? notes;
    const importedId = getImportedId(accountId, bankRecord);
    return {
      id: getBankRecordId(accountId, importedId ?? `${date}:${amount}:${merchant}`),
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
  return Object.values(Object.groupBy(records, (record) => record.id)).flatMap((group = []) => separateRecords(group));
}

/**
 * Gives distinct ids to the records that share one. Those without an imported id are equal purchases. Under one
 * imported id, a settled record replaces a pending one, and only another amount is another payment, such as a fee.
 */
function separateRecords(group: ImportRecord[]): ImportRecord[] {
  if (group.length === 1) {
    return group;
  }
  const getSortKey = ({ isSettled, rawSyncedData }: ImportRecord): string => `${Number(!isSettled)}${rawSyncedData}`;
  const records = group.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const isRepeated = (record: ImportRecord, index: number): boolean =>
    record.importedId !== null &&
    records.slice(0, index).some(({ amount }) => !record.isSettled || amount === record.amount);
  return records
    .filter((record, index) => !isRepeated(record, index))
    .sort((first, second) => Math.abs(second.amount ?? 0) - Math.abs(first.amount ?? 0))
    .map((record, index) => (index === 0 ? record : { ...record, id: `${record.id}:${index}`, importedId: null }));
}

function getImportedId(accountId: string, { transactionId, internalTransactionId, booked }: BankRecord): string | null {
  return transactionId || (booked && internalTransactionId ? `${accountId}-${internalTransactionId}` : null);
}

function readText(bankRecord: BankRecord, fieldName: string): string | null {
  const value = bankRecord[fieldName];
  return (typeof value === 'string' && value.trim()) || null;
}
