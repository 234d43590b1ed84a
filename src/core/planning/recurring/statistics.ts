export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns one of `values`: of an even count, the upper of the middle two. */
export function calculateMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** Returns the difference of two numbers of one sign as a fraction of the larger magnitude, from 0 to 1. */
export function calculateRelativeDifference(first: number, second: number): number {
  return Math.abs(first - second) / Math.max(Math.abs(first), Math.abs(second));
}

/** Returns the result of `mapPair` for each item after the first, with the item before it. */
export function mapAdjacentPairs<Item, Value>(
  items: readonly Item[],
  mapPair: (previousItem: Item, item: Item) => Value,
): Value[] {
  return items.slice(1).map((item, index) => mapPair(items[index] as Item, item));
}

/** Returns the first of `items` with the highest score, or undefined when there is none. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
