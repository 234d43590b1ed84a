import type { ImportRecord } from '../import-entry';

/** Gives each record of one account's download its `id`, for a source whose own ids may be missing or reused. */
export function identifyRecords(records: Omit<ImportRecord, 'id'>[]): ImportRecord[] {
  const identifiedRecords = records.map((record) => {
    const { source, accountId, importedId, date, amount, merchant } = record;
    return { ...record, id: `${source}:${accountId}:${importedId ?? `${date}:${amount}:${merchant}`}` };
  });
  return Object.values(Object.groupBy(identifiedRecords, ({ id }) => id)).flatMap((group = []) =>
    separateRecords(group),
  );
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
