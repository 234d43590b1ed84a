import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { PaymentRow } from '../../components/transactions/payment-row';
import { getDisplayNames, type DisplayNames } from '../../core/domain/accounts/get-display-names';
import { foldText } from '../../core/foundation/text/fold-text';
import { listBlockedScheduleIds } from '../../core/domain/schedules/find-posting-problem';
import {
  isActiveSchedule,
  listScheduleStates,
  type ScheduleState,
  type ScheduleStatus,
} from '../../core/domain/schedules/list-schedule-states';
import { getUpcomingLength, setUpcomingLength } from '../../core/domain/schedules/upcoming-length';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { EmptyState } from '../../ui/feedback/empty-state';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { SearchField } from '../../ui/controls/search-field';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { describeDates, describeScheduleState, listUpcomingLengthOptions } from './describe-schedule';

/** In display order. */
const HEADINGS_BY_STATUS: Record<ScheduleStatus, string> = {
  missed: 'Due',
  due: 'Due',
  upcoming: 'Upcoming',
  scheduled: 'Later',
  paid: 'Paid',
  completed: 'Ended',
};

export function ScheduleListScreen(): ReactElement {
  const router = useRouter();
  const today = useToday();
  const refreshProps = useSyncRefresh();
  const { dateFormat } = useDisplayPreferences();
  const schedules = useBudgetQuery(listScheduleStates, today);
  const blockedIds = useBudgetQuery(listBlockedScheduleIds, today);
  const names = useBudgetQuery(getDisplayNames);
  const [searchText, setSearchText] = useState('');
  const matches = schedules.filter((schedule) => matchesSearch(schedule, searchText, names));
  const rows = [...new Set(Object.values(HEADINGS_BY_STATUS))].flatMap((heading) =>
    matches.filter((schedule) => getHeading(schedule) === heading).map((schedule) => ({ heading, schedule })),
  );
  const addSchedule = (): void => router.navigate('/edit-schedule');
  const emptyState =
    schedules.length === 0 ? (
      <EmptyState
        title="No schedules yet"
        message="Add your bills and income to see what’s coming, and when."
        action={{ label: 'Create a Schedule', onPress: addSchedule }}
      />
    ) : (
      <EmptyState title={`No schedule matches “${searchText.trim()}”`} />
    );

  function describeTerms({ id, dateCondition, postsTransaction }: ScheduleState): string {
    if (blockedIds.includes(id)) {
      return 'Can’t post automatically';
    }
    const datesText = describeDates(dateCondition.value, dateFormat);
    return postsTransaction ? `${datesText} · Automatic` : datesText;
  }

  return (
    <>
      <Stack.Screen options={{ title: 'Schedules', headerRight: () => <HeaderButtons onAdd={addSchedule} /> }} />
      {schedules.length > 0 && <SearchField label="Search schedules" value={searchText} onChangeText={setSearchText} />}
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={({ schedule }) => schedule.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        renderItem={({ item: { heading, schedule }, index }) => (
          <>
            {heading === rows[index - 1]?.heading ? <Separator /> : <ListHeading title={heading} />}
            <PaymentRow
              title={schedule.title}
              subtitle={describeTerms(schedule)}
              amount={schedule.amount}
              isEstimate={schedule.amountCondition.op !== 'is'}
              status={describeScheduleState(schedule, today, dateFormat)}
              onPress={() => router.navigate({ pathname: '/schedule', params: { scheduleId: schedule.id } })}
            />
          </>
        )}
      />
    </>
  );
}

function HeaderButtons({ onAdd }: { onAdd: () => void }): ReactElement {
  const runCommand = useUndoableCommand();
  const upcomingLength = useBudgetQuery(getUpcomingLength);
  const lengthActions = listUpcomingLengthOptions(upcomingLength).map(({ id, title }) => ({
    title,
    isChecked: id === upcomingLength,
    onSelect: () => runCommand('Changed the upcoming length', (change) => setUpcomingLength(change, id)),
  }));
  return (
    <View style={{ flexDirection: 'row' }}>
      <IconButton label="Add Schedule" icon={ICONS.add} onPress={onAdd} />
      <MenuButton label="Schedule options" sections={[[{ title: 'Upcoming Length', sections: [lengthActions] }]]} />
    </View>
  );
}

function getHeading(schedule: ScheduleState): string {
  return HEADINGS_BY_STATUS[isActiveSchedule(schedule) ? schedule.status : 'completed'];
}

function matchesSearch({ title, payeeId, accountId }: ScheduleState, searchText: string, names: DisplayNames): boolean {
  const text = foldText([title, names.payees[payeeId ?? '']?.name, names.accounts[accountId ?? '']?.name].join(' '));
  return foldText(searchText)
    .split(/\s+/)
    .every((term) => text.includes(term));
}
