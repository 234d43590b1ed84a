import type { ReactElement } from 'react';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';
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
  const { dateFormat } = useDisplayPreferences();
  return (
    <PaymentRow
      {...rowProps}
      amount={statement.status === 'open' ? null : negateAmount(owedAmount)}
      status={describeStatementStatus(statement, today, dateFormat)}
    />
  );
}

export function describeStatementStatus(
  { status, dueDate }: Statement,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  switch (status) {
    case 'open':
    case 'unpaid':
      return { label: `Due ${formatShortDate(dueDate, today, dateFormat)}`, tone: 'neutral' };
    case 'due':
    case 'paid':
      return describeScheduleStatus(status, dueDate, today, dateFormat);
    case 'overdue':
      return { label: 'Past due', tone: 'negative' };
    case 'carriedOver':
      return { label: 'Carried over', tone: 'neutral' };
    case 'nothingDue':
      return { label: 'Nothing due', tone: 'neutral' };
  }
}
