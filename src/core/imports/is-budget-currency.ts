/** A budget without a currency accepts every currency. */
export function isBudgetCurrency(currencyCode: string, budgetCurrencyCode: string): boolean {
  return budgetCurrencyCode === '' || currencyCode === budgetCurrencyCode;
}
