import { type } from 'arktype';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import type { Setting, SettingsStore } from '../../storage/settings/settings-store';

/** A setting of the budget, because rules also run offline. */
export const HAS_LEGACY_FORMULAS: Setting<boolean> = {
  key: 'hasLegacyFormulas',
  schema: type('boolean'),
  defaultValue: false,
};

/**
 * Returns whether the web app of `serverVersion` reads the amounts of a rule formula in hundredths. This app skips such
 * formulas, whose results would be wrong by a factor of 100.
 */
export function hasLegacyFormulas(serverVersion: string | undefined): boolean {
  return serverVersion !== undefined && !isServerAtLeast(serverVersion, '26.11');
}

export function updateLegacyFormulaSetting(budgetSettings: SettingsStore, serverVersion: string | undefined): void {
  const isLegacy = hasLegacyFormulas(serverVersion);
  if (budgetSettings.getValue(HAS_LEGACY_FORMULAS) !== isLegacy) {
    budgetSettings.setValue(HAS_LEGACY_FORMULAS, isLegacy);
  }
}
