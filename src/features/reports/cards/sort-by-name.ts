/** Sorts `items` by name. With Hide Balances on, an order by amount would reveal the largest expenses. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  const collator = new Intl.Collator();
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
