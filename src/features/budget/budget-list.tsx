import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../components/transactions/add-transaction-button';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { createStyles } from '../../ui/theme/create-styles';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { VirtualList } from '../../ui/lists/virtual-list';
import { BudgetOverview } from './budget-overview';
import type { BudgetRow, BudgetRowActions } from './budget-rows';
import { CategoryRow } from './category-row';
import { GroupHeader } from './group-header';
import { scrollRowIntoView } from './scroll-row-into-view';
import { useColumnWidth } from './use-column-width';

interface BudgetListProps {
  view: BudgetView;
  rows: BudgetRow[];
  selectedCategoryId: string | null;
  actions: BudgetRowActions;
}

export function BudgetList({ view, rows, selectedCategoryId, actions }: BudgetListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<BudgetRow>>(null);
  const refresh = useSyncRefresh();
  const columnWidth = useColumnWidth(view);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const selectedIndex = rows.findIndex(({ id }) => id === selectedCategoryId);

  // The viewport shrinks after the selection, when the keypad has been laid out.
  useEffect(() => {
    if (listRef.current !== null && selectedIndex !== -1) {
      scrollRowIntoView(listRef.current, selectedIndex, viewportHeight);
    }
  }, [selectedIndex, viewportHeight]);

  function renderRow({ item: row, index, target }: ListRenderItemInfo<BudgetRow>): ReactElement | null {
    // A list that mounts under another screen measures no header, and pins its first group until the next scroll event.
    if (target === 'StickyHeader' && !isScrolled) {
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
                title="New Category"
                titleColor="accent"
                icon={ICONS.add}
                accessory={null}
                aria-label={`New category in ${row.group.name}`}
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
            <BudgetOverview view={view} actions={actions} />
            {view.groups.every(({ isIncome }) => isIncome) && (
              <EmptyState
                title="No categories yet"
                message="Start with a group, such as Bills or Everyday."
                action={{ label: 'New Group', onPress: () => actions.openPrompt({ type: 'createGroup' }) }}
              />
            )}
          </>
        }
        {...refresh}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  inset: { marginHorizontal: SPACING.lg },
}));
