/** Appends `item` to the group `key`. Unlike `Map.groupBy`, it lets a long list be grouped in steps. */
export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}
