import { useState, type ReactElement } from 'react';
import { toCalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { listHistoryEntries } from '../../core/domain/history/list-history-entries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';
import { HistoryRow } from './history-row';

const PAGE_SIZE = 100;

export function HistoryScreen(): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useBudgetQuery(listHistoryEntries, limit);

  return (
    <VirtualList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
      ListEmptyComponent={
        <EmptyState
          title={t('No changes yet')}
          message={t('Changes that you make on this phone appear here, each with Undo.')}
        />
      }
      renderItem={({ item: entry, index }) => {
        const date = toCalendarDate(entry.timeMs);
        const newerEntry = entries[index - 1];
        return (
          <>
            {newerEntry !== undefined && toCalendarDate(newerEntry.timeMs) === date ? (
              <Separator />
            ) : (
              <ListHeading title={formatRelativeDate(t, date, today, dateFormat, 'weekdayNumeric')} />
            )}
            <HistoryRow key={entry.id} entry={entry} />
          </>
        );
      }}
    />
  );
}
