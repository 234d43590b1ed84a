import type { CardSize } from '../cards/card-type';

const COLUMN_COUNT = 12;

interface GridPosition {
  x: number;
  y: number;
}

/** A card's rectangle in the desktop's grid. */
export interface GridItem extends GridPosition, CardSize {
  id: string;
}

type ItemPosition = GridPosition & { id: string };

/** Returns the position that Actual gives a new card of `width` after `items`, which are in the phone's order. */
export function getAppendPosition(items: GridItem[], width: number): GridPosition {
  const lastItem = items.at(-1);
  if (lastItem === undefined) {
    return { x: 0, y: 0 };
  }
  const x = lastItem.x + lastItem.width;
  return x + width <= COLUMN_COUNT ? { x, y: lastItem.y } : { x: 0, y: lastItem.y + lastItem.height };
}

/**
 * Returns the positions that change the phone's order from `items` to `reorderedItems`. Sizes never change. Cards of
 * equal size exchange their positions; otherwise the rows are refilled from the first affected one.
 */
export function calculateReorderedPositions(items: GridItem[], reorderedItems: GridItem[]): ItemPosition[] {
  const replacements = items.flatMap((previous, index) => {
    const next = reorderedItems[index];
    return next === undefined || next.id === previous.id ? [] : [{ previous, next }];
  });
  const canExchange = replacements.every(
    ({ previous, next }) =>
      previous.width === next.width && previous.height === next.height && !sharesPosition(previous, items),
  );
  if (canExchange) {
    return replacements.map(({ previous: { x, y }, next: { id } }) => ({ id, x, y }));
  }
  const firstAffectedY = Math.min(...replacements.map(({ previous }) => previous.y));
  const fixedItems = items.filter(({ y }) => y < firstAffectedY);
  const startY = Math.max(firstAffectedY, ...fixedItems.map(({ y, height }) => y + height));
  return fillRows(reorderedItems.slice(fixedItems.length), startY);
}

/** Two devices that each add a card while offline choose the same position. */
function sharesPosition(item: GridItem, items: GridItem[]): boolean {
  return items.some(({ id, x, y }) => id !== item.id && x === item.x && y === item.y);
}

function fillRows(items: GridItem[], startY: number): ItemPosition[] {
  const positions: ItemPosition[] = [];
  let x = 0;
  let y = startY;
  let nextRowY = startY;
  for (const { id, width, height } of items) {
    if (x + width > COLUMN_COUNT) {
      x = 0;
      y = nextRowY;
    }
    positions.push({ id, x, y });
    x += width;
    nextRowY = Math.max(nextRowY, y + height);
  }
  return positions;
}
