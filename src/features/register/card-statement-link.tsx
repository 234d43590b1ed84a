import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { findCardSummary } from '../../core/planning/credit-cards/find-card-summary';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

export function CardStatementLink({ accountId }: { accountId: string }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const statement = useBudgetQuery(findCardSummary, accountId, today, 1)?.statements[0];
  return (
    <Section>
      <ListRow
        title="Statement"
        subtitle={describeStatement(statement, today, dateFormat)}
        icon={ICONS.creditCard}
        value={
          statement?.remainingAmount ? (
            <AmountText
              amount={statement.remainingAmount}
              color={statement.status === 'overdue' ? 'negative' : 'text'}
              showSymbol
            />
          ) : null
        }
        onPress={() => router.navigate({ pathname: '/credit-card', params: { accountId } })}
      />
    </Section>
  );
}

function describeStatement(statement: Statement | undefined, today: CalendarDate, dateFormat: DateFormat): string {
  if (statement === undefined) {
    return 'Set up due dates and reminders';
  }
  if (statement.remainingAmount === 0) {
    return 'Nothing left to pay';
  }
  return `${statement.status === 'overdue' ? 'Was due' : 'Due'} ${formatShortDate(statement.dueDate, today, dateFormat)}`;
}
