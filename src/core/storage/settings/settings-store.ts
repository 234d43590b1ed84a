import { createStore } from 'zustand/vanilla';
import { parseJson, type Schema } from '../../foundation/text/parse-json';

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

/** A value that is stored as JSON. Each domain declares its own settings. */
export interface Setting<Value> {
  key: string;
  schema: Schema<Value>;
  defaultValue: Value;
}

export interface SettingsStore {
  /** Returns the same object until the setting changes. */
  getValue<Value>(setting: Setting<Value>): Value;
  setValue<Value>(setting: Setting<Value>, value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const values = new Map<string, unknown>();
  const revision = createStore(() => 0);
  return {
    getValue<Value>({ key, schema, defaultValue }: Setting<Value>): Value {
      if (!values.has(key)) {
        values.set(key, parseJson(keyValueStore.getItem(key), schema) ?? defaultValue);
      }
      return values.get(key) as Value;
    },
    setValue({ key }, value) {
      keyValueStore.setItem(key, JSON.stringify(value));
      values.set(key, value);
      revision.setState((count) => count + 1);
    },
    subscribe: revision.subscribe,
  };
}
