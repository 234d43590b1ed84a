import type { Translator } from '../../core/foundation/i18n/translator';
import { sumAmounts, type Amount } from '../../core/foundation/money/amount';
import { PALETTE_SIZE } from '../../ui/theme/chart-palette';

export interface DonutSlice {
  name: string;
  amount: Amount;
}

/** Returns one group for each of the first `items`, which have a color of their own, and one group for all the others. */
export function combineSmallItems<Item extends { name: string }>(
  t: Translator,
  items: Item[],
): { name: string; items: Item[] }[] {
  const groups = items.slice(0, PALETTE_SIZE + 1).map((item) => ({ name: item.name, items: [item] }));
  const smallItems = items.slice(PALETTE_SIZE);
  if (smallItems.length <= 1) {
    return groups;
  }
  const name = t('{{count}} others', { count: smallItems.length, defaultValue_one: '{{count}} other' });
  return [...groups.slice(0, PALETTE_SIZE), { name, items: smallItems }];
}

/** Returns the slices of the positive `items`, which start with the largest. */
export function listDonutSlices(t: Translator, items: DonutSlice[]): DonutSlice[] {
  const positiveItems = items.filter(({ amount }) => amount > 0);
  return combineSmallItems(t, positiveItems).map((group) => ({
    name: group.name,
    amount: sumAmounts(group.items, ({ amount }) => amount),
  }));
}
