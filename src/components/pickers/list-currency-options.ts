import type { Translator } from '../../core/foundation/i18n/translator';
import { CURRENCIES, findCurrency } from '../../core/foundation/money/currencies';
import type { PickerOption } from './option-picker';

/**
 * Returns all currencies, with `budgetCode` and `deviceCode` first. `budgetCode` may be a code that only a newer Actual
 * lists.
 */
export function listCurrencyOptions(
  t: Translator,
  budgetCode: string,
  deviceCode: string | null,
): PickerOption<string>[] {
  const allCodes = ['', ...CURRENCIES.map(({ code }) => code)];
  const suggestedCodes = [budgetCode, ...allCodes.filter((code) => code === deviceCode)];
  return [...new Set([...suggestedCodes, ...allCodes])].map((code) => {
    const currency = findCurrency(code);
    return {
      id: code,
      title: currency === null ? code || t('None') : `${code} · ${currency.getName(t)}`,
      value: currency?.symbol,
      section: suggestedCodes.includes(code) ? t('Suggested') : t('Other Currencies'),
    };
  });
}
