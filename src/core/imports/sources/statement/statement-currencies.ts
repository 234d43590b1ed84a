import { findCurrencyCodes } from '../../../foundation/money/find-currency-codes';

/** Returns whether `first` and `second`, each a code, a symbol or an unknown name, can be one currency. */
export function canBeSameCurrency(first: string, second: string): boolean {
  return first === second || findCurrencyCodes(first).some((code) => findCurrencyCodes(second).includes(code));
}

/**
 * Returns the currencies whose rows may belong in the budget. With more than one, the user has to choose.
 * `budgetCurrencyCode` is empty for a budget without a currency. `storedCurrency` is that of the account's last file.
 */
export function listPossibleCurrencies(
  fileCurrencies: string[],
  budgetCurrencyCode: string,
  storedCurrency: string | undefined,
): string[] {
  if (budgetCurrencyCode !== '') {
    const unknownNames = fileCurrencies.filter((currency) => findCurrencyCodes(currency).length === 0);
    if (storedCurrency !== undefined && unknownNames.includes(storedCurrency)) {
      return [storedCurrency];
    }
    return fileCurrencies.includes(budgetCurrencyCode) ? [budgetCurrencyCode] : [...unknownNames, budgetCurrencyCode];
  }
  if (storedCurrency === undefined) {
    return fileCurrencies;
  }
  const isInFile = fileCurrencies.some((currency) => canBeSameCurrency(currency, storedCurrency));
  return isInFile ? [storedCurrency] : [...fileCurrencies, storedCurrency];
}
