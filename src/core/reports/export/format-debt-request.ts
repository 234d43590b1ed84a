import { getDebtItemTitle, getDebtorLabel, type Debt } from '../../domain/debts/list-debts';
import type { DisplayPreferences } from '../../domain/preferences/get-display-preferences';
import { unescapeNotes } from '../../domain/tags/unescape-notes';
import { formatDate } from '../../foundation/dates/format-date';
import type { Translator } from '../../foundation/i18n/translator';
import type { Amount } from '../../foundation/money/amount';
import { isZeroDecimalCurrency } from '../../foundation/money/currencies';
import { formatMoney } from '../../foundation/money/format-money';
import { formatCsvRows, toCsvAmount } from './format-csv-rows';

/** Returns the items and the balance of `debt` as a message. Its amounts are neither hidden nor rounded. */
export function formatDebtMessage(t: Translator, debt: Debt, preferences: DisplayPreferences): string {
  const { currencyCode, dateFormat, moneyFormat } = preferences;
  const exactFormat = { ...moneyFormat, isHidden: false, isFractionHidden: isZeroDecimalCurrency(currencyCode) };
  const formatAmount = (amount: Amount): string => formatMoney(amount, exactFormat, { showSymbol: true });
  const itemLines = debt.items.map((item) =>
    [
      formatDate(t, item.date, dateFormat),
      getDebtItemTitle(t, item),
      unescapeNotes(item.notes),
      formatAmount(item.amount),
    ]
      .filter(Boolean)
      .join(' · '),
  );
  const heading = t('{{name}}, please pay me back {{amount}} for:', {
    name: getDebtorLabel(t, debt),
    amount: formatAmount(debt.balance),
  });
  return [heading, ...itemLines].join('\n');
}

/** Returns the items of `debt` as CSV. The amounts add up to its balance. */
export function formatDebtCsv(t: Translator, { items }: Debt): string {
  return formatCsvRows([
    [t('Date'), t('Payee'), t('Notes'), t('Amount')],
    ...items.map((item) => [item.date, getDebtItemTitle(t, item), unescapeNotes(item.notes), toCsvAmount(item.amount)]),
  ]);
}
