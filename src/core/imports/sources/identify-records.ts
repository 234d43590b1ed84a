import type { ImportRecord } from '../import-entry';
import { isSettlementOf } from '../matching/compare-with-own-report';

type SourceRecord = Omit<ImportRecord, 'id'>;

/**
 * Gives each record of one account's download its `id`, for a source whose own ids may be missing or reused. The id
 * covers the record's content, so two payments never share one. A hold that is listed beside its settlement is left out.
 */
export function identifyRecords(records: SourceRecord[]): ImportRecord[] {
  const recordsByImportedId = Object.groupBy(records, (record) => record.importedId ?? '');
  function isCurrent(record: SourceRecord): boolean {
    const group = (record.importedId && recordsByImportedId[record.importedId]) || [];
    // An id that further records share does not connect a hold with a settlement.
    return group.length !== 2 || !group.some((other) => other.isSettled && isSettlementOf(other, record));
  }
  const groups = Object.groupBy(
    records.filter(isCurrent),
    ({ source, accountId, importedId, date, amount, merchant, isSettled }) =>
      [source, accountId, importedId, date, amount, merchant, isSettled].join(':'),
  );
  return Object.entries(groups).flatMap(([key, group = []]) => numberEqualRecords(key, group));
}

/** The numbers do not depend on the order of the download. */
function numberEqualRecords(key: string, records: SourceRecord[]): ImportRecord[] {
  records.sort((first, second) => (String(first.rawSyncedData) < String(second.rawSyncedData) ? -1 : 1));
  return records.map((record, index) => {
    const isRepeated = record.importedId !== null && record.rawSyncedData === records[index - 1]?.rawSyncedData;
    return { ...record, id: `${key}:${index}`, repeatedRecordId: isRepeated ? `${key}:${index - 1}` : undefined };
  });
}
