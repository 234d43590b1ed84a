import { type } from 'arktype';
import { getPreference } from '../../../domain/preferences/preferences';
import { parseJson } from '../../../foundation/text/parse-json';
import type { Database } from '../../../storage/database/database';
import { isImportableDate, type ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import { isSettlementOf } from '../../matching/compare-with-own-report';
import { bankRecordSchema, getBankRecordAmount, type BankRecord } from '../../raw-synced-data';
import type { BankDownload } from './bank-sync-client';

const fieldNamesSchema = type({ date: 'string', payee: 'string', notes: 'string' });
const fieldMappingSchema = type({ payment: fieldNamesSchema, deposit: fieldNamesSchema });

const DEFAULT_FIELD_NAMES = { date: 'date', payee: 'payeeName', notes: 'notes' };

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

type SourceRecord = Omit<ImportRecord, 'id'>;

/**
 * Gives each record of one account's download its `id`, for a source whose own ids may be missing or reused. The id
 * covers the record's content, so two payments never share one. A pending charge that is listed beside its settlement
 * is left out.
 */
function identifyRecords(records: SourceRecord[]): ImportRecord[] {
  const recordsByImportedId = Object.groupBy(records, (record) => record.importedId ?? '');
  function isCurrent(record: SourceRecord): boolean {
    const group = (record.importedId && recordsByImportedId[record.importedId]) || [];
    // An id that further records share does not connect a pending charge with a settlement.
    return group.length !== 2 || !group.some((other) => other.isSettled && isSettlementOf(other, record));
  }
  const groups = Object.groupBy(
    records.filter(isCurrent),
    ({ source, accountId, importedId, date, amount, merchant, isSettled }) =>
      [source, accountId, importedId, date, amount, merchant, isSettled].join(':'),
  );
  return Object.entries(groups).flatMap(([key, group = []]) => numberEqualRecords(key, group));
}

/** Gives each of `records` an id with an index that does not depend on the order of the download. */
function numberEqualRecords(key: string, records: SourceRecord[]): ImportRecord[] {
  records.sort((first, second) => (String(first.rawSyncedData) < String(second.rawSyncedData) ? -1 : 1));
  return records.map((record, index) => {
    const isRepeated = record.importedId !== null && record.rawSyncedData === records[index - 1]?.rawSyncedData;
    return { ...record, id: `${key}:${index}`, repeatedRecordId: isRepeated ? `${key}:${index - 1}` : undefined };
  });
}
