/** Criteria in descending order of importance. A higher value is better. */
type Rank = (number | boolean)[];

/** Returns those of `items` that share the best rank, in their original order. */
export function selectBest<Item>(items: readonly Item[], getRank: (item: Item) => Rank): Item[] {
  let bestItems: Item[] = [];
  let bestRank: Rank | undefined;
  for (const item of items) {
    const rank = getRank(item);
    const order = bestRank === undefined ? 1 : compareRanks(rank, bestRank);
    if (order > 0) {
      bestItems = [item];
      bestRank = rank;
    } else if (order === 0) {
      bestItems.push(item);
    }
  }
  return bestItems;
}

/** Returns the value that occurs most often in `values`. Of several such values it returns the first. */
export function findMostCommon<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return selectBest([...counts.keys()], (value) => [counts.get(value) ?? 0])[0];
}

function compareRanks(first: Rank, second: Rank): number {
  return first.map((value, index) => Number(value) - Number(second[index])).find(Boolean) ?? 0;
}
