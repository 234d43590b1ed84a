import type { ReactElement } from 'react';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';
import { useTranslator } from '../../ui/use-translator';
import { describeScheduleStatus, formatShortDate } from '../transactions/describe-due-date';
import { PaymentRow } from '../transactions/payment-row';

interface StatementRowProps {
  statement: Statement;
  title: string;
  subtitle: string;
  owedAmount: Amount;
  today: CalendarDate;
  onPress: () => void;
}

export function StatementRow({ statement, owedAmount, today, ...rowProps }: StatementRowProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  return (
    <PaymentRow
      {...rowProps}
      amount={statement.status === 'open' ? null : negateAmount(owedAmount)}
      status={describeStatementStatus(t, statement, today, dateFormat)}
    />
  );
}

export function describeStatementStatus(
  t: Translator,
  { status, dueDate }: Statement,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  switch (status) {
    case 'open':
    case 'unpaid':
      return { label: t('Due {{date}}', { date: formatShortDate(t, dueDate, today, dateFormat) }), tone: 'neutral' };
    case 'due':
    case 'paid':
      return describeScheduleStatus(t, status, dueDate, today, dateFormat);
    case 'overdue':
      return { label: t('Past due'), tone: 'negative' };
    case 'carriedOver':
      return { label: t('Carried over'), tone: 'neutral' };
    case 'nothingDue':
      return { label: t('Nothing due'), tone: 'neutral' };
  }
}
