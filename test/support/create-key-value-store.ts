import { MemoryStore } from '../../dev/fakes/memory-store';

/** The phone's settings at launch, from pairs of a setting and its value. */
export function createKeyValueStore(...entries) {
  const keyValueStore = new MemoryStore();
  entries.forEach(([{ key }, value]) => keyValueStore.setItem(key, JSON.stringify(value)));
  return keyValueStore;
}
