import type { Change } from './change';

const SORT_STEP = 16384;
const MIN_GAP = 2;

type SortedTableName = 'accounts' | 'account_groups' | 'categories' | 'category_groups' | 'dashboard_pages';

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
  table: SortedTableName,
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
  renumberRows(change, table, moveItemBefore<{ id: string }>(others, { id }, beforeId));
}

/** Returns `items` with `item` before the item `beforeId`, or at the end when there is no such item. */
export function moveItemBefore<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
  beforeId: string | null,
): Item[] {
  const others = items.filter(({ id }) => id !== item.id);
  const index = others.findIndex(({ id }) => id === beforeId);
  return index === -1 ? [...others, item] : [...others.slice(0, index), item, ...others.slice(index)];
}

/** Gives `rows` evenly spaced values of `sort_order`. */
export function renumberRows(change: Change, table: SortedTableName, rows: readonly { id: string }[]): void {
  change.writeRows(
    table,
    rows.map(({ id }, index) => ({ id, sort_order: (index + 1) * SORT_STEP })),
  );
}
