import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { describeDaysUntil, formatLongDate, formatShortDate } from '../../components/transactions/describe-due-date';
import { PaymentCard } from '../../components/transactions/payment-card';
import { describeStatementStatus } from '../../components/accounts/statement-row';
import type { Account } from '../../core/domain/accounts/list-accounts';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import { suggestPaymentTransfer } from '../../core/planning/credit-cards/suggest-payment-transfer';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { AMOUNT_SCALE } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { useTranslator } from '../../ui/use-translator';

interface LatestStatementCardProps {
  account: Account;
  statement: Statement;
  today: CalendarDate;
}

export function LatestStatementCard({ account, statement, today }: LatestStatementCardProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const transfer = useBudgetQuery(suggestPaymentTransfer, account.id);
  const { closeDate, dueDate, owedAmount, remainingAmount, status } = statement;
  const isSettled = remainingAmount === 0;

  function openPaymentEditor(): void {
    const amount = ((isSettled ? Math.max(0, -account.balance) : remainingAmount) / AMOUNT_SCALE).toFixed(2);
    // Without an account to pay from, the payment is a plain inflow.
    const params = transfer === null ? { accountId: account.id, amount: `+${amount}` } : { ...transfer, amount };
    router.navigate({ pathname: '/add-transaction', params });
  }

  return (
    <PaymentCard
      title={t('Left to pay')}
      amount={remainingAmount}
      caption={
        isSettled
          ? t('Statement of {{date}}', { date: formatShortDate(t, closeDate, today, dateFormat) })
          : t('Due {{date}}', { date: formatLongDate(t, dueDate, today, dateFormat) })
      }
      status={
        status === 'unpaid'
          ? { label: describeDaysUntil(t, dueDate, today), tone: 'neutral' }
          : describeStatementStatus(t, statement, today, dateFormat)
      }
    >
      {!isHidden && !isSettled && remainingAmount < owedAmount && (
        <ProgressBar label={t('Statement paid')} color="positive" fraction={1 - remainingAmount / owedAmount} />
      )}
      <Button variant={isSettled ? 'secondary' : 'primary'} label={t('Record Payment')} onPress={openPaymentEditor} />
    </PaymentCard>
  );
}
