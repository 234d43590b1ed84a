import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { fromStoredMonth } from '../../foundation/dates/month';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import type { FieldChange, HistoryDetails, FieldLabel, HistoryValue } from './history-details';
import { readStoredRow, readStoredName } from './read-stored-row';
import { mergeRowChanges } from './row-changes';
import { getTransactionWriteDetails } from './get-transaction-write-details';

/** A larger history entry, or a batch, is too slow to parse while a list scrolls, and has only its description. */
const MAX_DESCRIBED_JSON_LENGTH = 20_000;

/** Returns the details of the writes of `historyEntryId`. */
export function getHistoryDetails(database: Database, historyEntryId: number): HistoryDetails {
  const row = database.selectRow<{ row_changes: string }>(
    `SELECT row_changes FROM client_history entry WHERE id = ? AND length(row_changes) <= ?
       AND NOT EXISTS (SELECT 1 FROM client_history WHERE batch_id = entry.id)`,
    [historyEntryId, MAX_DESCRIBED_JSON_LENGTH],
  );
  return getWriteDetails(database, JSON.parse(row?.row_changes ?? '[]'));
}

export function getWriteDetails(database: Database, unmergedRowChanges: readonly RowChange[]): HistoryDetails {
  const rowChanges = mergeRowChanges(unmergedRowChanges);
  const { summary, fieldChanges } = getTransactionWriteDetails(database, rowChanges);
  return {
    summary,
    fieldChanges: [...fieldChanges, ...rowChanges.flatMap((rowChange) => listOtherEdits(database, rowChange))],
  };
}

function listOtherEdits(database: Database, { table, rowId, isInsert, cells }: RowChange): FieldChange[] {
  return cells.flatMap(({ column, previousValue, value }): FieldChange[] => {
    const amounts = { previousValue: Number(previousValue) || 0, value: Number(value) || 0 };
    if (column === 'amount' && (table === 'zero_budgets' || table === 'reflect_budgets')) {
      const { category, month } = readStoredRow(database, table, rowId);
      const categoryName = readStoredName(database, 'categories', category);
      const label: FieldLabel = { type: 'budgetedAmount', categoryName, month: fromStoredMonth(Number(month)) };
      return [{ label, ...amounts }];
    }
    if (column === 'buffered') {
      return [{ label: { type: 'heldAmount' }, ...amounts }];
    }
    if ((column === 'name' || column === 'tag') && !isInsert) {
      return [{ label: { type: 'name' }, previousValue: toNameValue(previousValue), value: toNameValue(value) }];
    }
    return [];
  });
}

function toNameValue(name: SqlValue): HistoryValue {
  return name === null ? { type: 'none' } : String(name);
}
