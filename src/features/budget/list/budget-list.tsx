import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../../components/transactions/add-transaction-button';
import { toActivity } from '../../../core/domain/budget/category-progress';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useSyncRefresh } from '../../../hooks/domain/use-sync-refresh';
import { ICONS } from '../../../ui/elements/icons';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { VirtualList } from '../../../ui/lists/virtual-list';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import type { BudgetRow, BudgetRowActions } from './budget-rows';
import { calculateColumnWidth } from './calculate-column-width';
import { CategoryRow } from './category-row';
import { GroupHeader } from './group-header';
import { useHasAmountColumns } from './use-has-amount-columns';

interface BudgetListProps {
  view: BudgetView;
  /** Scrolls with the rows, above the first group. */
  header: ReactNode;
  rows: BudgetRow[];
  emptyState: ReactElement | null;
  selectedCategoryId: string | null;
  actions: BudgetRowActions;
}

export function BudgetList({
  view,
  header,
  rows,
  emptyState,
  selectedCategoryId,
  actions,
}: BudgetListProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<BudgetRow>>(null);
  const refresh = useSyncRefresh();
  const columnWidth = useColumnWidth(view);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const selectedIndex = rows.findIndex(({ id }) => id === selectedCategoryId);
  // Above the keypad, a pinned header with large text would cover the selected row.
  const pinsHeaders = !useIsLargeText() || selectedIndex === -1;

  // The viewport shrinks after the selection, when the keypad has been laid out.
  useEffect(() => {
    if (listRef.current !== null && selectedIndex !== -1) {
      scrollRowIntoView(listRef.current, selectedIndex, { viewportHeight, pinsHeaders });
    }
  }, [selectedIndex, viewportHeight, pinsHeaders]);

  function renderRow({ item: row, index, target }: ListRenderItemInfo<BudgetRow>): ReactElement | null {
    // A list that mounts under another screen measures no header, and pins its first group until the next scroll event.
    if (target === 'StickyHeader' && !(isScrolled && pinsHeaders)) {
      return null;
    }
    switch (row.type) {
      case 'group':
        return (
          <GroupHeader
            group={row.group}
            columnWidth={columnWidth}
            onOpenMenu={actions.openMenu}
            // Collapsing a pinned group removes the rows on screen, so the list returns to the group's own position.
            onToggle={target === 'StickyHeader' ? () => listRef.current?.scrollToIndex({ index }) : undefined}
          />
        );
      case 'category':
        return (
          <CategoryRow
            category={row.category}
            isFirst={row.isFirst}
            isLast={row.isLast}
            isSelected={row.id === selectedCategoryId}
            columnWidth={columnWidth}
            actions={actions}
          />
        );
      case 'emptyGroup':
        return (
          <View style={styles.inset}>
            <Section>
              <ListRow
                title={t('New Category')}
                titleColor="accent"
                icon={ICONS.add}
                accessory={null}
                aria-label={t('New category in {{name}}', { name: row.group.name })}
                onPress={() => actions.openPrompt({ type: 'createCategory', groupId: row.group.id })}
              />
            </Section>
          </View>
        );
    }
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        stickyHeaderIndices={rows.flatMap(({ type }, index) => (type === 'group' ? [index] : []))}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <>
            {header}
            {view.groups.every(({ isIncome }) => isIncome) && (
              <EmptyState
                title={t('No categories yet')}
                message={t('Start with a group, such as Bills or Everyday.')}
                action={{ label: t('New Group'), onPress: () => actions.openPrompt({ type: 'createGroup' }) }}
              />
            )}
          </>
        }
        ListEmptyComponent={emptyState}
        {...refresh}
      />
    </View>
  );
}

/** Returns the width of a Compact column, or null in the Clean view and with large text. */
function useColumnWidth({ groups }: BudgetView): number | null {
  const { formatAmount } = useMoneyFormatter();
  const { fontScale } = useWindowDimensions();
  const hasAmountColumns = useHasAmountColumns();
  if (!hasAmountColumns) {
    return null;
  }
  const amounts = groups
    .flatMap((group) => [group, ...group.categories])
    .flatMap(({ budgeted, spent, balance, isIncome }) => [budgeted, toActivity(spent, isIncome), balance]);
  return calculateColumnWidth(amounts, formatAmount) * fontScale;
}

/** Scrolls the shortest distance that shows the whole row, or else its top. Row 0 is a group header, as tall as the pinned one. */
function scrollRowIntoView<Row>(
  list: FlashListRef<Row>,
  index: number,
  { viewportHeight, pinsHeaders }: { viewportHeight: number; pinsHeaders: boolean },
): void {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return;
  }
  const rowTop = list.getFirstItemOffset() + layout.y;
  const minOffset = rowTop + layout.height + SPACING.sm - viewportHeight;
  const maxOffset = pinsHeaders ? rowTop - (list.getLayout(0)?.height ?? 0) : rowTop;
  const offset = Math.min(maxOffset, Math.max(minOffset, list.getAbsoluteLastScrollOffset()));
  list.scrollToOffset({ offset, animated: true });
}

const useStyles = createStyles(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  inset: { marginHorizontal: SPACING.lg },
}));
