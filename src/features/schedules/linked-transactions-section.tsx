import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { formatDate } from '../../core/foundation/dates/format-date';
import { listLinkedTransactions } from '../../core/domain/schedules/linked-transactions';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

const TRANSACTION_COUNT = 12;

export function LinkedTransactionsSection({ scheduleId }: { scheduleId: string }): ReactElement | null {
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const transactions = useBudgetQuery(listLinkedTransactions, scheduleId, TRANSACTION_COUNT);
  return transactions.length === 0 ? null : (
    <Section title="Recent Transactions">
      {transactions.map(({ id, date, amount }) => (
        <ListRow
          key={id}
          title={formatDate(date, dateFormat)}
          value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
          onPress={() => router.navigate({ pathname: '/edit-transaction', params: { transactionId: id } })}
        />
      ))}
    </Section>
  );
}
