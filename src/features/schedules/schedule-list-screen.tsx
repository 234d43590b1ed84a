import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { PaymentRow } from '../../components/transactions/payment-row';
import { getDisplayNames, type DisplayNames } from '../../core/domain/accounts/get-display-names';
import { listBlockedScheduleIds } from '../../core/domain/schedules/find-block-reason';
import {
  isActiveSchedule,
  listScheduleStates,
  type ScheduleState,
  type ScheduleStatus,
} from '../../core/domain/schedules/list-schedule-states';
import { getUpcomingLength, setUpcomingLength } from '../../core/domain/schedules/upcoming-length';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { foldText } from '../../core/foundation/text/fold-text';
import { formatScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import { SearchField } from '../../ui/controls/search-field';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { RetainedView } from '../../ui/layout/retained-view';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';
import { describeDates, describeScheduleState, listUpcomingLengthOptions } from './describe-schedule';
import { ScheduleSummary } from './schedule-summary';

/** In display order. */
const SECTIONS: { title: LazyText; statuses: ScheduleStatus[] }[] = [
  { title: (t) => t('Due'), statuses: ['missed', 'due'] },
  { title: (t) => t('Upcoming'), statuses: ['upcoming'] },
  { title: (t) => t('Later'), statuses: ['scheduled'] },
  { title: (t) => t('Paid'), statuses: ['paid'] },
  { title: (t) => t('Ended'), statuses: ['completed'] },
];

export function ScheduleListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const refreshProps = useSyncRefresh();
  const { dateFormat } = useDisplayPreferences();
  const schedules = useBudgetQuery(listScheduleStates, today);
  const blockedIds = useBudgetQuery(listBlockedScheduleIds, today);
  const names = useBudgetQuery(getDisplayNames);
  const [searchText, setSearchText] = useState('');
  const matches = schedules.filter((schedule) => matchesSearch(t, schedule, searchText, names));
  const rows = SECTIONS.flatMap((section) =>
    matches
      .filter((schedule) => section.statuses.includes(getListedStatus(schedule)))
      .map((schedule) => ({ section, schedule })),
  );
  const addSchedule = (): void => router.navigate('/edit-schedule');
  const emptyState =
    schedules.length === 0 ? (
      <EmptyState
        title={t('No schedules yet')}
        message={t('Add your bills and income to see what’s coming, and when.')}
        action={{ label: t('Create a Schedule'), onPress: addSchedule }}
      />
    ) : (
      <EmptyState title={t('No schedule matches “{{text}}”', { text: searchText.trim() })} />
    );

  function describeTerms({ id, dateCondition, postsTransaction }: ScheduleState): string {
    if (blockedIds.includes(id)) {
      return t('Can’t post automatically');
    }
    const datesText = describeDates(t, dateCondition.value, dateFormat);
    return postsTransaction ? `${datesText} · ${t('Automatic')}` : datesText;
  }

  return (
    <>
      <Stack.Screen options={{ title: t('Schedules'), headerRight: () => <HeaderButtons onAdd={addSchedule} /> }} />
      {schedules.length > 0 && (
        <SearchField label={t('Search schedules')} value={searchText} onChangeText={setSearchText} />
      )}
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={({ schedule }) => schedule.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <RetainedView isVisible={searchText === ''}>
            <ScheduleSummary />
          </RetainedView>
        }
        ListEmptyComponent={emptyState}
        renderItem={({ item: { section, schedule }, index }) => (
          <>
            {section === rows[index - 1]?.section ? <Separator /> : <ListHeading title={section.title(t)} />}
            <PaymentRow
              title={formatScheduleTitle(t, schedule.title)}
              subtitle={describeTerms(schedule)}
              amount={schedule.amount}
              isEstimate={schedule.amountCondition.op !== 'is'}
              status={describeScheduleState(t, schedule, today, dateFormat)}
              onPress={() => router.navigate({ pathname: '/schedule', params: { scheduleId: schedule.id } })}
            />
          </>
        )}
      />
    </>
  );
}

function HeaderButtons({ onAdd }: { onAdd: () => void }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const upcomingLength = useBudgetQuery(getUpcomingLength);
  const lengthActions = listUpcomingLengthOptions(t, upcomingLength).map(({ id, title }) => ({
    title,
    isChecked: id === upcomingLength,
    onSelect: () => runUndoableCommand({ type: 'setUpcomingLength' }, (change) => setUpcomingLength(change, id)),
  }));
  return (
    <View style={{ flexDirection: 'row' }}>
      <IconButton label={t('Add Schedule')} icon={ICONS.add} onPress={onAdd} />
      <MenuButton
        label={t('Schedule options')}
        sections={[[{ title: t('Upcoming Length'), sections: [lengthActions] }]]}
      />
    </View>
  );
}

/** Returns the status that selects the section of `schedule`. That of a closed account is listed as completed. */
function getListedStatus(schedule: ScheduleState): ScheduleStatus {
  return isActiveSchedule(schedule) ? schedule.status : 'completed';
}

function matchesSearch(
  t: Translator,
  { title, payeeId, accountId }: ScheduleState,
  searchText: string,
  names: DisplayNames,
): boolean {
  const text = foldText(
    [formatScheduleTitle(t, title), names.payees[payeeId ?? '']?.name, names.accounts[accountId ?? '']?.name].join(' '),
  );
  return foldText(searchText)
    .split(/\s+/)
    .every((term) => text.includes(term));
}
