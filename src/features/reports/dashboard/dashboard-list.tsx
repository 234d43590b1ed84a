import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isCardTypeId, type CardTypeId } from '../../../core/reports/dashboards/card-types';
import { addDefaultCards } from '../../../core/reports/dashboards/default-cards';
import { listPages, type Card } from '../../../core/reports/dashboards/list-pages';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useSyncRefresh } from '../../../hooks/domain/use-sync-refresh';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { VirtualList } from '../../../ui/lists/virtual-list';
import { SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import { getCardView } from './card-views';
import { DashboardCard } from './dashboard-card';
import { PageBar } from './page-bar';

const ROW_STYLE = {
  flexDirection: 'row',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.md,
} as const;

/** Renders one page of cards under `header`. The list is virtualized, so only the cards near the screen are calculated. */
export function DashboardList({ header }: { header: ReactNode }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const refresh = useSyncRefresh();
  const isLargeText = useIsLargeText();
  const { runUndoableCommand } = useBudgetCommands();
  const pages = useBudgetQuery(listPages);
  const [selectedPageId, setSelectedPageId] = useState<string | null>(null);
  const page = pages.find(({ id }) => id === selectedPageId) ?? pages[0];
  const { id: pageId, cards } = page;
  const listRef = useRef<FlashListRef<Card[]>>(null);
  const pendingAdditionRef = useRef<{ pageId: string; previousCount: number }>(null);

  // A card that the user adds is the last one, and so usually below the screen.
  useEffect(() => {
    const addition = pendingAdditionRef.current;
    pendingAdditionRef.current = null;
    if (addition?.pageId === pageId && cards.length > addition.previousCount) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [pageId, cards.length]);

  function openCardEditor(typeId: CardTypeId): void {
    pendingAdditionRef.current = { pageId, previousCount: cards.length };
    router.navigate(
      getCardView(typeId).getEditorPath?.({ pageId }) ?? { pathname: '/add-card', params: { pageId, typeId } },
    );
  }

  function fillPage(): void {
    runUndoableCommand({ type: 'addDefaultDashboardCards' }, (change) => addDefaultCards(change, t, pageId));
  }

  return (
    <VirtualList
      {...refresh}
      ref={listRef}
      data={isLargeText ? cards.map((card) => [card]) : pairCompactCards(cards)}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <PageBar pages={pages} page={page} onSelectPage={setSelectedPageId} onAddCard={openCardEditor} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          title={t('No cards yet')}
          message={t('Add a card with the + button, or start with the cards of a new budget in Actual.')}
          action={{ label: t('Add Default Cards'), onPress: fillPage }}
        />
      }
      renderItem={({ item: row }) => (
        <View style={ROW_STYLE}>
          {/* The key keeps a recycled row from showing the figures of its previous card. */}
          {row.map((card) => (
            <DashboardCard key={`${card.typeId}/${card.id}`} card={card} />
          ))}
        </View>
      )}
    />
  );
}

function isCompactCard({ typeId }: Card): boolean {
  return isCardTypeId(typeId) && getCardView(typeId).isCompact === true;
}

/** Groups `cards` into rows, in which two adjacent compact cards are side by side. */
function pairCompactCards(cards: Card[]): Card[][] {
  const rows: Card[][] = [];
  for (const card of cards) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && [...lastRow, card].every(isCompactCard)) {
      lastRow.push(card);
    } else {
      rows.push([card]);
    }
  }
  return rows;
}
