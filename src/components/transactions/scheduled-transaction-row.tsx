import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import type { ScheduledTransaction } from '../../core/domain/schedules/scheduled-transaction';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useTranslator } from '../../ui/use-translator';
import { describeScheduleStatus } from './describe-due-date';
import { PaymentRow } from './payment-row';

interface ScheduledTransactionRowProps {
  transaction: ScheduledTransaction;
  names: DisplayNames;
  today: CalendarDate;
  showsAccount: boolean;
}

/** Opens the schedule at this occurrence, or the saved transaction once it is paid. */
export function ScheduledTransactionRow({
  transaction,
  names,
  today,
  showsAccount,
}: ScheduledTransactionRowProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const { id, scheduleId, accountId, name, amount, isEstimate, status, date, occurrenceDate } = transaction;
  const labels = getTransactionLabels(t, transaction, names);
  const accountLabel = accountId === '' ? t('No account') : labels.account;
  const href: Href =
    status === 'paid'
      ? { pathname: '/edit-transaction', params: { transactionId: id } }
      : { pathname: '/schedule', params: { scheduleId, date: occurrenceDate } };
  return (
    <PaymentRow
      title={name ?? labels.payee}
      subtitle={showsAccount ? `${labels.category} · ${accountLabel}` : labels.category}
      amount={amount}
      isEstimate={isEstimate}
      status={describeScheduleStatus(t, status, date, today, dateFormat)}
      onPress={() => router.navigate(href)}
    />
  );
}
