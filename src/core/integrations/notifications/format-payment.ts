import type { Amount } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';

/** Such as "Corner Market −$6.40". */
export function formatPayment(payeeName: string, amount: Amount | null, moneyFormat: MoneyFormat): string {
  return amount === null
    ? payeeName
    : `${payeeName} ${formatMoney(amount, moneyFormat, { showSymbol: true, showPlusSign: true })}`;
}
