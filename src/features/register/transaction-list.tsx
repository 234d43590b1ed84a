import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { RegisterItem } from '../../core/domain/registers/list-register-transactions';
import { fromStoredDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import type { Selection } from '../../hooks/input/use-selection';
import { useToday } from '../../hooks/runtime/use-today';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';
import { RegisterRow } from './register-row';

interface TransactionListProps extends Pick<FlashListProps<RegisterItem>, 'onEndReached' | 'onScrollBeginDrag'> {
  /** Undefined until the first scan ends. */
  items: RegisterItem[] | undefined;
  error: Error | null;
  /** Identifies the filter that produced `items`. The list scrolls to the top when it changes. */
  filterKey?: string;
  header: ReactElement | null;
  emptyState: ReactElement;
  showsAccount: boolean;
  showsRunningBalance?: boolean;
  selection?: Selection;
  bottomClearance?: number;
}

/**
 * FlashList keeps the first visible item in place when rows are inserted. The header is therefore an item: as a
 * `ListHeaderComponent`, a new first row would push it off the screen.
 */
const HEADER_ITEM = 'header';
type ListItem = RegisterItem | typeof HEADER_ITEM;

/** An empty header needs a height to count as visible. */
const HEADER_STYLE = { minHeight: 1 };

/** FlashList lays out every item of `data` at once, which takes over 100 ms for 100,000 matches. */
const LAYOUT_BATCH_SIZE = 5000;

/** Transactions under date headings, with pull to refresh. */
export function TransactionList({
  items,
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
  const t = useTranslator();
  const today = useToday();
  const names = useBudgetQuery(getDisplayNames);
  const refreshProps = useSyncRefresh();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [maxItemCount, setMaxItemCount] = useState(LAYOUT_BATCH_SIZE);
  // FlashList reports its end again for each new array, so a short list keeps its identity.
  const listedCount = Math.min(items?.length ?? 0, maxItemCount);
  const listItems = useMemo(
    (): ListItem[] => [HEADER_ITEM, ...(items ?? []).slice(0, listedCount)],
    [items, listedCount],
  );
  const errorState = error && <EmptyState title={t('Can’t show transactions')} message={describeError(t, error)} />;
  const placeholder = items === undefined ? errorState : emptyState;

  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      // Unlike `scrollToOffset`, this stops FlashList from returning to a row that is still in the list.
      void listRef.current.scrollToIndex({ index: 0, animated: false });
    }
  }, [filterKey]);

  function extendList(): void {
    setMaxItemCount(listedCount + LAYOUT_BATCH_SIZE);
    onEndReached?.();
  }

  function renderRow({ id, storedDate, runningBalance }: RegisterItem, rowIndex: number): ReactElement {
    return (
      <>
        {storedDate === items?.[rowIndex - 1]?.storedDate ? (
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
    );
  }

  return (
    <VirtualList
      keyboardDismissMode="none"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
      {...refreshProps}
      ref={listRef}
      testID="transaction-list"
      data={listItems}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : item.id)}
      getItemType={(item) => (item === HEADER_ITEM ? item : 'row')}
      onEndReached={listedCount > 0 ? extendList : undefined}
      onEndReachedThreshold={2}
      ListFooterComponent={listedCount > 0 ? null : placeholder}
      renderItem={({ item, index }) =>
        item === HEADER_ITEM ? <View style={HEADER_STYLE}>{header}</View> : renderRow(item, index - 1)
      }
    />
  );
}

/** Shows `storedDate`. It is a component, so that the date is not formatted again in each call of `renderItem`. */
function DateHeading({ storedDate, today }: { storedDate: number; today: CalendarDate }): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  return (
    <ListHeading title={formatRelativeDate(t, fromStoredDate(storedDate), today, dateFormat, 'shortWeekdayNumeric')} />
  );
}
