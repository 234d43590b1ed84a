import { listFutureTransactions } from '../../core/domain/accounts/list-future-transactions';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { useTranslator } from '../../ui/use-translator';

/** Returns the text that explains why the balance of `accounts` differs from today's, if it does. */
export function useFutureAmountNote(accounts: readonly { id: string }[]): string | undefined {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const transactions = useBudgetQuery(listFutureTransactions, useToday()).filter(({ accountId }) =>
    accounts.some(({ id }) => id === accountId),
  );
  const total = sumAmounts(transactions, ({ amount }) => amount);
  return total === 0 || isHidden ? undefined : t('Includes {{amount}} dated later', { amount: formatAmount(total) });
}
