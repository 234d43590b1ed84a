import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatLongDate, formatShortDate } from '../../components/transactions/describe-due-date';
import { ScheduledTransactionRow } from '../../components/transactions/scheduled-transaction-row';
import { StatementRow } from '../../components/accounts/statement-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { CalendarEntry } from '../../core/planning/calendar/get-calendar-month';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

const LATER_ENTRY_COUNT = 3;

interface AgendaProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  /** Those of the whole month, earliest first. */
  entries: CalendarEntry[];
}

/** The entries of the selected day, and the first few that follow it. */
export function Agenda({ selectedDate, today, entries }: AgendaProps): ReactElement {
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const dayEntries = entries.filter(({ date }) => date === selectedDate);
  const laterEntries = entries.filter(({ date, status }) => date > selectedDate && date >= today && status !== 'paid');

  function renderEntry(entry: CalendarEntry): ReactElement {
    if (entry.kind === 'schedule') {
      return <ScheduledTransactionRow key={entry.id} transaction={entry} names={names} today={today} showsAccount />;
    }
    return (
      <StatementRow
        key={entry.id}
        statement={entry}
        title={entry.accountName}
        subtitle={`Statement ${entry.status === 'open' ? 'closes' : 'of'} ${formatShortDate(entry.closeDate, today, dateFormat)}`}
        owedAmount={entry.status === 'paid' ? entry.owedAmount : entry.remainingAmount}
        today={today}
        onPress={() => router.navigate({ pathname: '/credit-card', params: { accountId: entry.accountId } })}
      />
    );
  }

  return (
    <>
      <Section title={selectedDate === today ? 'Today' : formatLongDate(selectedDate, today, dateFormat)}>
        {dayEntries.map(renderEntry)}
        {dayEntries.length === 0 && (
          <ListRow
            title="Add Schedule"
            subtitle="Nothing is scheduled for this day."
            titleColor="accent"
            icon={ICONS.add}
            accessory={null}
            onPress={() => router.navigate({ pathname: '/edit-schedule', params: { date: selectedDate } })}
          />
        )}
      </Section>
      {laterEntries.length > 0 && (
        <Section title="Coming Up">{laterEntries.slice(0, LATER_ENTRY_COUNT).map(renderEntry)}</Section>
      )}
    </>
  );
}
