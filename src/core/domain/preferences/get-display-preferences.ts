import { DATE_FORMATS, type DateFormat } from '../../foundation/dates/format-date';
import { getCurrencySymbol, isZeroDecimalCurrency } from '../../foundation/money/currencies';
import type { MoneyFormat } from '../../foundation/money/format-money';
import { NUMBER_FORMATS } from '../../foundation/money/number-format';
import type { Database } from '../../storage/database/database';
import { getPreference, getPreferenceChoice } from './preferences';

export interface DisplayPreferences {
  /** Empty when the budget has no currency. */
  currencyCode: string;
  moneyFormat: MoneyFormat;
  dateFormat: DateFormat;
}

export function getDateFormat(database: Database): DateFormat {
  return getPreferenceChoice(database, 'dateFormat', DATE_FORMATS);
}

/** Returns the budget's first day of the week, where 0 is Sunday. */
export function getFirstWeekdayIndex(database: Database): number {
  return Number(getPreferenceChoice(database, 'firstDayOfWeekIdx', ['0', '1', '2', '3', '4', '5', '6']));
}

/** Returns the budget's synced formats, combined with the device setting `areBalancesHidden`. */
export function getDisplayPreferences(database: Database, areBalancesHidden: boolean): DisplayPreferences {
  const currencyCode = getPreference(database, 'defaultCurrencyCode') ?? '';
  return {
    currencyCode,
    dateFormat: getDateFormat(database),
    moneyFormat: {
      numberFormat: getPreferenceChoice(database, 'numberFormat', NUMBER_FORMATS),
      currencySymbol: getCurrencySymbol(currencyCode),
      symbolPosition: getPreferenceChoice(database, 'currencySymbolPosition', ['before', 'after']),
      hasSymbolSpace: getPreference(database, 'currencySpaceBetweenAmountAndSymbol') === 'true',
      isFractionHidden: getPreference(database, 'hideFraction') === 'true' || isZeroDecimalCurrency(currencyCode),
      isHidden: areBalancesHidden,
    },
  };
}
