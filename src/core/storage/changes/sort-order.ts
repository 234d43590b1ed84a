import type { Change } from './change';

const SORT_STEP = 16384;
const MIN_GAP = 2;

interface SortedItem {
  id: string;
  sortOrder: number | null;
}

export function getAppendSortOrder(items: readonly SortedItem[]): number {
  return Math.max(0, ...items.map((item) => item.sortOrder ?? 0)) + SORT_STEP;
}

/**
 * Moves row `id` before row `beforeId`, or to the end when `beforeId` is null. `siblings` is the destination list in its
 * current order. Only the moved row is written unless there is no gap for it.
 */
export function moveSortedRow(
  change: Change,
  table: 'accounts' | 'account_groups' | 'categories' | 'category_groups',
  { id, beforeId, siblings }: { id: string; beforeId: string | null; siblings: readonly SortedItem[] },
): void {
  const others = siblings.filter((item) => item.id !== id);
  const index = others.findIndex((item) => item.id === beforeId);
  if (index === -1) {
    return change.updateRow(table, id, { sort_order: getAppendSortOrder(others) });
  }
  const lowerBound = others[index - 1]?.sortOrder ?? 0;
  const upperBound = others[index]?.sortOrder ?? 0;
  if (upperBound - lowerBound > MIN_GAP) {
    return change.updateRow(table, id, { sort_order: (lowerBound + upperBound) / 2 });
  }
  const orderedIds = others.map((item) => item.id);
  orderedIds.splice(index, 0, id);
  change.writeRows(
    table,
    orderedIds.map((rowId, rowIndex) => ({ id: rowId, sort_order: (rowIndex + 1) * SORT_STEP })),
  );
}
