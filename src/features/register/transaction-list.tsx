import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { fromStoredDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { RegisterEntry } from '../../core/domain/transactions/list-register-transactions';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import type { Selection } from '../../hooks/input/use-selection';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { RegisterRow } from './register-row';

interface TransactionListProps extends Pick<FlashListProps<RegisterEntry>, 'onEndReached' | 'onScrollBeginDrag'> {
  /** Undefined until the first scan ends. */
  entries: RegisterEntry[] | undefined;
  error: Error | null;
  /** Identifies the filter that produced `entries`. The list scrolls to the top when it changes. */
  filterKey?: string;
  header: ReactElement | null;
  emptyState: ReactElement;
  showsAccount: boolean;
  showsRunningBalance?: boolean;
  selection?: Selection;
  bottomClearance?: number;
}

/** FlashList keeps the visible rows in place when rows are inserted above them, except at the very top. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 1 };

/** FlashList lays out every item of `data` at once, which takes over 100 ms for 100,000 matches. */
const LAYOUT_BATCH_SIZE = 5000;

/** Transactions under date headings, with pull to refresh. */
export function TransactionList({
  entries,
  error,
  filterKey,
  header,
  emptyState,
  showsAccount,
  showsRunningBalance,
  selection,
  onEndReached,
  ...listProps
}: TransactionListProps): ReactElement {
  const today = useToday();
  const names = useBudgetQuery(getDisplayNames);
  const refreshProps = useSyncRefresh();
  const listRef = useRef<FlashListRef<RegisterEntry>>(null);
  const [maxEntryCount, setMaxEntryCount] = useState(LAYOUT_BATCH_SIZE);
  // FlashList reports its end again for each new array, so a short list keeps its identity.
  const listedEntries = entries && entries.length > maxEntryCount ? entries.slice(0, maxEntryCount) : entries;
  const errorState = error && <EmptyState title="Can’t show transactions" message={describeError(error)} />;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function extendList(): void {
    setMaxEntryCount((listedEntries?.length ?? 0) + LAYOUT_BATCH_SIZE);
    onEndReached?.();
  }

  return (
    <VirtualList
      keyboardDismissMode="none"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
      {...refreshProps}
      ref={listRef}
      testID="transaction-list"
      data={listedEntries}
      keyExtractor={(entry) => entry.id}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={extendList}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={entries === undefined ? errorState : emptyState}
      renderItem={({ item: { id, storedDate, runningBalance }, index }) => (
        <>
          {storedDate === entries?.[index - 1]?.storedDate ? (
            <Separator />
          ) : (
            <DateHeading storedDate={storedDate} today={today} />
          )}
          <RegisterRow
            transactionId={id}
            names={names}
            showsAccount={showsAccount}
            runningBalance={showsRunningBalance ? runningBalance : undefined}
            isSelected={selection?.selectedIds?.includes(id)}
            onToggleSelection={selection?.toggleId}
          />
        </>
      )}
    />
  );
}

/** A component, so that the date is not formatted again in each call of `renderItem`. */
function DateHeading({ storedDate, today }: { storedDate: number; today: CalendarDate }): ReactElement {
  const { dateFormat } = useDisplayPreferences();
  return <ListHeading title={formatRelativeDate(fromStoredDate(storedDate), today, `EEE ${dateFormat}`)} />;
}
