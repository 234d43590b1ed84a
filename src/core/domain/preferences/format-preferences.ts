import type { DateFormat } from '../../foundation/dates/format-date';
import type { Amount } from '../../foundation/money/amount';
import { findCurrency, getMinorUnit, isZeroDecimalCurrency } from '../../foundation/money/currencies';
import type { MoneyFormat } from '../../foundation/money/format-money';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { getPreference, setPreference } from './preferences';

export interface FormatPreferences extends Omit<MoneyFormat, 'currencySymbol' | 'isHidden'> {
  dateFormat: DateFormat;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
}

const PREFERENCE_KEYS: [name: keyof FormatPreferences, key: string][] = [
  ['numberFormat', 'numberFormat'],
  ['symbolPosition', 'currencySymbolPosition'],
  ['hasSymbolSpace', 'currencySpaceBetweenAmountAndSymbol'],
  ['isFractionHidden', 'hideFraction'],
  ['dateFormat', 'dateFormat'],
  ['firstWeekdayIndex', 'firstDayOfWeekIdx'],
];

export function setFormatPreferences(change: Change, preferences: Partial<FormatPreferences>): void {
  for (const [name, key] of PREFERENCE_KEYS) {
    if (preferences[name] !== undefined) {
      setPreference(change, key, String(preferences[name]));
    }
  }
}

/** Returns the smallest amount of the budget's currency, which is the `minorUnit` of `roundAmount`. */
export function getBudgetMinorUnit(database: Database): Amount {
  return getMinorUnit(getPreference(database, 'defaultCurrencyCode') ?? '');
}

/**
 * Sets the currency to `currencyCode`, or removes it when that is empty. Like Actual, it applies a new currency's
 * default formats.
 */
export function setCurrency(change: Change, currencyCode: string): void {
  const currency = findCurrency(currencyCode);
  if (currency !== null) {
    // Without this flag, the official app erases the currency when its Settings page opens.
    setPreference(change, 'flags.currency', 'true');
    if (currencyCode !== getPreference(change.database, 'defaultCurrencyCode')) {
      setFormatPreferences(change, { ...currency, isFractionHidden: isZeroDecimalCurrency(currencyCode) });
    }
  }
  setPreference(change, 'defaultCurrencyCode', currencyCode);
}
