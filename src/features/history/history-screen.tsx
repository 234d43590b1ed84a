import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listHistoryEntries, type HistoryEntry } from '../../core/domain/history/list-history-entries';
import { listEntriesOfAllDevices } from '../../core/domain/history/log/list-entries-of-all-devices';
import { listLogEntries } from '../../core/domain/history/log/list-log-entries';
import type { LogEntry } from '../../core/domain/history/log/log-entry';
import { UNSEEN_CHANGES } from '../../core/domain/history/log/unseen-changes';
import { toCalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import type { Database } from '../../core/storage/database/database';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useUnseenChanges } from '../../hooks/domain/use-unseen-changes';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { useToday } from '../../hooks/runtime/use-today';
import { HeaderButton } from '../../ui/controls/header-button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { VirtualList } from '../../ui/lists/virtual-list';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { DevicesSheet } from './devices-sheet';
import { HistoryRow, LogRow } from './history-row';

type HistoryView = 'unseen' | 'everyone' | 'local' | 'deleted';

const PAGE_SIZE = 25;

async function listViewEntries(
  database: Database,
  signal: AbortSignal,
  { view, afterId, limit }: { view: HistoryView; afterId: number; limit: number },
): Promise<(HistoryEntry | LogEntry)[]> {
  switch (view) {
    case 'unseen':
      return listLogEntries(database, signal, { type: 'received', afterId }, limit);
    case 'everyone':
      return listEntriesOfAllDevices(database, signal, limit);
    case 'local':
      return listHistoryEntries(database, limit);
    case 'deleted':
      return listLogEntries(database, signal, { type: 'deleted' }, limit);
  }
}

/** With `startsWithUnseen`, the first view has only the changes that syncs have brought since the last visit. */
export function HistoryScreen({ startsWithUnseen }: { startsWithUnseen: boolean }): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const { settings } = useBudgetSession().budget;
  const hasServer = useHasServer();
  const unseenChanges = useUnseenChanges();
  const [afterId] = useState(startsWithUnseen ? unseenChanges?.afterId : undefined);
  const [view, setView] = useState<HistoryView>(afterId === undefined ? 'everyone' : 'unseen');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isDevicesSheetOpen, setIsDevicesSheetOpen] = useState(false);
  const { data: entries = [], isPending } = useBudgetScan(listViewEntries, { view, afterId: afterId ?? 0, limit });

  useEffect(() => {
    if (settings.getValue(UNSEEN_CHANGES) !== null) {
      settings.setValue(UNSEEN_CHANGES, null);
    }
  }, [settings]);

  const viewOptions: { id: HistoryView; title: string }[] = [
    ...(afterId === undefined ? [] : [{ id: 'unseen' as const, title: t('New') }]),
    { id: 'everyone', title: t('Everyone') },
    { id: 'local', title: t('This Phone') },
    { id: 'deleted', title: t('Deleted') },
  ];

  function selectView(selectedView: HistoryView): void {
    setView(selectedView);
    setLimit(PAGE_SIZE);
  }

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => <HeaderButton label={t('Devices')} onPress={() => setIsDevicesSheetOpen(true)} />,
        }}
      />
      <VirtualList
        data={entries}
        keyExtractor={(entry) => ('nodeId' in entry ? entry.timestamp : String(entry.id))}
        onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }}>
            <SegmentedControl label={t('History')} options={viewOptions} selectedId={view} onSelect={selectView} />
          </View>
        }
        ListEmptyComponent={
          isPending ? null : <EmptyState title={view === 'deleted' ? t('Nothing deleted') : t('No changes yet')} />
        }
        ListFooterComponent={
          !hasServer || view === 'local' || isPending || entries.length === limit ? null : (
            <Text variant="caption" color="textSecondary" style={{ padding: SPACING.lg, textAlign: 'center' }}>
              {t('History goes back to the last sync reset or budget import. Earlier changes are not recorded.')}
            </Text>
          )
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
              {'nodeId' in entry ? (
                <LogRow key={entry.timestamp} entry={entry} />
              ) : (
                <HistoryRow key={entry.id} entry={entry} />
              )}
            </>
          );
        }}
      />
      {isDevicesSheetOpen && (
        <DevicesSheet
          shownEntries={entries.filter((entry) => 'nodeId' in entry)}
          onClose={() => setIsDevicesSheetOpen(false)}
        />
      )}
    </>
  );
}
