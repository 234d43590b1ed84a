import { useSyncExternalStore } from 'react';
import type { Setting, SettingsStore } from '../../core/storage/settings/settings-store';
import { useBudgetSession } from './use-budget-session';
import { useRuntime } from './use-runtime';

type SettingState<Value> = [value: Value, setValue: (value: Value) => void];

/** Returns the value and the setter of the device's `setting`. */
export function useSetting<Value>(setting: Setting<Value>): SettingState<Value> {
  return useStoredSetting(useRuntime().settings, setting);
}

/** Returns the value and the setter of the open budget's `setting` on this device. */
export function useBudgetSetting<Value>(setting: Setting<Value>): SettingState<Value> {
  return useStoredSetting(useBudgetSession().budget.settings, setting);
}

function useStoredSetting<Value>(store: SettingsStore, setting: Setting<Value>): SettingState<Value> {
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(setting));
  return [value, (newValue) => store.setValue(setting, newValue)];
}
