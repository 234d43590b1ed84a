import type { Budget } from '../../storage/changes/budget';
import type { MoneyFormat } from '../../foundation/money/format-money';
import { getDisplayPreferences } from '../../domain/preferences/get-display-preferences';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import type { Runtime } from '../runtime';

/** Returns the format for amounts that appear outside the app. It includes the Hide Balances setting. */
export function getMoneyFormat({ settings }: Runtime, { database }: Budget): MoneyFormat {
  return getDisplayPreferences(database, settings.getValue(HIDE_BALANCES)).moneyFormat;
}
