import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { formatMonth } from '../../foundation/dates/format-date';
import { fromStoredMonth } from '../../foundation/dates/month';
import { describeTransactionChanges } from './describe-transaction-changes';
import type { FieldChange, HistoryDetails } from './history-details';
import { mergeRowChanges } from './merge-row-changes';
import { readStoredRow } from './read-stored-row';

/** A larger entry, or one of several chunks, is too slow to parse while a list scrolls, and has only its description. */
const MAX_DESCRIBED_JSON_LENGTH = 20_000;

/** What an entry changed, in the user's words. */
export function getHistoryDetails(database: Database, entryId: number): HistoryDetails {
  const entry = database.selectRow<{ row_changes: string }>(
    `SELECT row_changes FROM client_history entry WHERE id = ? AND length(row_changes) <= ?
       AND NOT EXISTS (SELECT 1 FROM client_history WHERE batch_id = entry.id)`,
    [entryId, MAX_DESCRIBED_JSON_LENGTH],
  );
  return describeRowChanges(database, JSON.parse(entry?.row_changes ?? '[]'));
}

export function describeRowChanges(database: Database, unmergedRowChanges: readonly RowChange[]): HistoryDetails {
  const rowChanges = mergeRowChanges(unmergedRowChanges);
  const { summary, fieldChanges } = describeTransactionChanges(database, rowChanges);
  return {
    summary,
    fieldChanges: [...fieldChanges, ...rowChanges.flatMap((rowChange) => describeOtherChange(database, rowChange))],
  };
}

function describeOtherChange(database: Database, { table, rowId, isInsert, cells }: RowChange): FieldChange[] {
  return cells.flatMap(({ column, previousValue, value }): FieldChange[] => {
    if (column === 'amount' && (table === 'zero_budgets' || table === 'reflect_budgets')) {
      const { category, month } = readStoredRow(database, table, rowId);
      const categoryName = readStoredRow(database, 'categories', category).name;
      const label = `${categoryName}, ${formatMonth(fromStoredMonth(Number(month)), 'MMM yyyy')}`;
      return [{ label, previousValue: Number(previousValue), value: Number(value) }];
    }
    if (column === 'buffered') {
      return [{ label: 'Held for next month', previousValue: Number(previousValue), value: Number(value) }];
    }
    if ((column === 'name' || column === 'tag') && !isInsert) {
      return [{ label: 'Name', previousValue: String(previousValue ?? 'None'), value: String(value ?? 'None') }];
    }
    return [];
  });
}
