import { MemoryStore } from '../../dev/fakes/memory-store';

/** Returns a store with `settingValues`, which are pairs of a setting and its value. */
export function createKeyValueStore(...settingValues) {
  const keyValueStore = new MemoryStore();
  settingValues.forEach(([{ key }, value]) => keyValueStore.setItem(key, JSON.stringify(value)));
  return keyValueStore;
}
