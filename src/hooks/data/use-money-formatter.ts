import type { Amount } from '../../core/foundation/money/amount';
import { formatMoney, type FormatMoneyOptions } from '../../core/foundation/money/format-money';
import { maskNumbers } from '../../core/foundation/money/mask-numbers';
import { useTranslator } from '../../ui/use-translator';
import { useDisplayPreferences } from './use-display-preferences';

export interface MoneyFormatter {
  formatAmount: (amount: Amount, options?: FormatMoneyOptions) => string;
  /** For accessibility labels. */
  describeAmount: (amount: Amount) => string;
  /** Applies Hide Balances to free text, such as a note, a rule's value or a bank's description. */
  maskText: (text: string) => string;
  /** With Hide Balances on, colors and progress bars must not reveal an amount either. */
  isHidden: boolean;
}

export function useMoneyFormatter(): MoneyFormatter {
  const t = useTranslator();
  const { moneyFormat } = useDisplayPreferences();
  return {
    formatAmount: (amount, options) => formatMoney(amount, moneyFormat, options),
    describeAmount: (amount) => (moneyFormat.isHidden ? t('amount hidden') : formatMoney(amount, moneyFormat)),
    maskText: (text) => (moneyFormat.isHidden ? maskNumbers(text) : text),
    isHidden: moneyFormat.isHidden,
  };
}
