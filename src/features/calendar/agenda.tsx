import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatLongDate, formatShortDate } from '../../components/transactions/describe-due-date';
import { ScheduledTransactionRow } from '../../components/transactions/scheduled-transaction-row';
import { StatementRow } from '../../components/accounts/statement-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const LATER_ITEM_COUNT = 3;

interface AgendaProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  /** Those of the whole month, earliest first. */
  items: CalendarItem[];
}

/** Renders the items of the selected day, and the first few that follow it. */
export function Agenda({ selectedDate, today, items }: AgendaProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const dayItems = items.filter(({ date }) => date === selectedDate);
  const laterItems = items.filter(({ date, status }) => date > selectedDate && date >= today && status !== 'paid');

  function renderItem(item: CalendarItem): ReactElement {
    if (item.kind === 'schedule') {
      return <ScheduledTransactionRow key={item.id} transaction={item} names={names} today={today} showsAccount />;
    }
    const date = formatShortDate(t, item.closeDate, today, dateFormat);
    return (
      <StatementRow
        key={item.id}
        statement={item}
        title={item.accountName}
        subtitle={
          item.status === 'open' ? t('Statement closes {{date}}', { date }) : t('Statement of {{date}}', { date })
        }
        owedAmount={item.status === 'paid' ? item.owedAmount : item.remainingAmount}
        today={today}
        onPress={() => router.navigate({ pathname: '/credit-card', params: { accountId: item.accountId } })}
      />
    );
  }

  return (
    <>
      <Section title={selectedDate === today ? t('Today') : formatLongDate(t, selectedDate, today, dateFormat)}>
        {dayItems.map(renderItem)}
        {dayItems.length === 0 && (
          <ListRow
            title={t('Add Schedule')}
            subtitle={t('Nothing is scheduled for this day.')}
            titleColor="accent"
            icon={ICONS.add}
            accessory={null}
            onPress={() => router.navigate({ pathname: '/edit-schedule', params: { date: selectedDate } })}
          />
        )}
      </Section>
      {laterItems.length > 0 && (
        <Section title={t('Coming Up')}>{laterItems.slice(0, LATER_ITEM_COUNT).map(renderItem)}</Section>
      )}
    </>
  );
}
