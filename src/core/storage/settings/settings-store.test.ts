import { type } from 'arktype';
import { MemoryStore } from '../../../../dev/fakes/memory-store';
import { createSettingsStore } from './settings-store';

const IDS = { key: 'ids', schema: type('string[]'), defaultValue: ['default'] };

describe('a settings store', () => {
  it('reads the value that an earlier store wrote', () => {
    const keyValueStore = new MemoryStore();

    createSettingsStore(keyValueStore).setValue(IDS, ['first']);

    expect(createSettingsStore(keyValueStore).getValue(IDS)).toEqual(['first']);
  });

  it.each(['["unclosed', '[1]'])('returns the default for the stored text %s', (storedText) => {
    const keyValueStore = new MemoryStore();
    keyValueStore.setItem(IDS.key, storedText);

    expect(createSettingsStore(keyValueStore).getValue(IDS)).toEqual(['default']);
  });

  it('returns the same object for each read', () => {
    const keyValueStore = new MemoryStore();
    keyValueStore.setItem(IDS.key, '["first"]');
    const settings = createSettingsStore(keyValueStore);

    expect(settings.getValue(IDS)).toBe(settings.getValue(IDS));
  });
});
