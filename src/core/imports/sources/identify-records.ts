import type { ImportRecord } from '../import-entry';
import { isSettlementOf } from '../matching/compare-with-own-report';

type SourceRecord = Omit<ImportRecord, 'id'>;

/**
 * Gives each record of one account's download its `id`, for a source whose own ids may be missing or reused. The id
 * covers the record's content, so two payments never share one. A hold that is listed beside its settlement is left out.
 */
export function identifyRecords(records: SourceRecord[]): ImportRecord[] {
  const settledRecordsById = Object.groupBy(
    records.filter(({ isSettled, importedId }) => isSettled && importedId !== null),
    (record) => record.importedId ?? '',
  );
  const isCurrent = (record: SourceRecord): boolean =>
    record.isSettled || !settledRecordsById[record.importedId ?? '']?.some((other) => isSettlementOf(other, record));
  const groups = Object.groupBy(
    records.filter(isCurrent),
    ({ source, accountId, importedId, date, amount, merchant }) =>
      [source, accountId, importedId, date, amount, merchant].join(':'),
  );
  return Object.entries(groups).flatMap(([key, group = []]) => numberEqualRecords(key, group));
}

/** Settled records are numbered first, so that a record's number never passes to a hold. */
function numberEqualRecords(key: string, records: SourceRecord[]): ImportRecord[] {
  const getSortKey = ({ isSettled, rawSyncedData }: SourceRecord): string => `${Number(!isSettled)}${rawSyncedData}`;
  records.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  return records.map((record, index) => {
    const isRepeated = record.importedId !== null && record.rawSyncedData === records[index - 1]?.rawSyncedData;
    return { ...record, id: `${key}:${index}`, repeatedRecordId: isRepeated ? `${key}:${index - 1}` : undefined };
  });
}
