import type { FormulaFormat } from '../../foundation/formulas/define-function';
import { isZeroDecimalCurrency } from '../../foundation/money/currencies';
import { NUMBER_FORMAT_SEPARATORS } from '../../foundation/money/number-format';
import type { Database } from '../../storage/database/database';
import { getDisplayPreferences } from './get-display-preferences';

/** Returns the budget's formats for formulas. As in Actual, a budget without a currency formats dollars. */
export function getFormulaFormat(database: Database): FormulaFormat {
  const { currencyCode, moneyFormat } = getDisplayPreferences(database, false);
  const hasCurrency = moneyFormat.currencySymbol !== '';
  return {
    ...NUMBER_FORMAT_SEPARATORS[moneyFormat.numberFormat],
    numberDecimalCount: moneyFormat.isFractionHidden ? 0 : 2,
    currencyDecimalCount: isZeroDecimalCurrency(currencyCode) ? 0 : 2,
    currencySymbol: hasCurrency ? moneyFormat.currencySymbol : '$',
    symbolPosition: hasCurrency ? moneyFormat.symbolPosition : 'before',
    hasSymbolSpace: hasCurrency && moneyFormat.hasSymbolSpace,
  };
}
