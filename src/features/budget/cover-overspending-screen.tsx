import { useNavigation, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { listOverspentCategories } from '../../core/domain/budget/move-endpoints';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { sumAmounts } from '../../core/foundation/money/amount';
import { EmptyState } from '../../ui/feedback/empty-state';
import { HeaderButton } from '../../ui/controls/header-button';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { CoverSourceList } from './cover-source-list';
import { HeadlineFigure } from './headline-figure';
import { useBudgetView } from './use-budget-view';

/** Asks for a category, unless only one is overspent, and then for a source. It closes when all are covered. */
export function CoverOverspendingScreen({ month }: { month?: string }): ReactElement {
  const router = useRouter();
  const navigation = useNavigation();
  const view = useBudgetView(month);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const categories = listOverspentCategories(view);
  const isLastCategory = categories.length === 1;
  const target = isLastCategory ? categories[0] : categories.find(({ id }) => id === selectedId);

  function showRemainingCategories(): void {
    setSelectedId(null);
    // The cover is saved, so "Cancel" would promise to reverse it.
    navigation.setOptions({ headerLeft: () => <HeaderButton label="Done" onPress={() => router.back()} /> });
  }

  if (categories.length === 0) {
    return <EmptyState title="Nothing is overspent" />;
  }
  if (target !== undefined) {
    return (
      <CoverSourceList
        key={target.id}
        view={view}
        target={target}
        onCovered={() => (isLastCategory ? router.back() : showRemainingCategories())}
      />
    );
  }
  return (
    <ScrollScreen>
      <HeadlineFigure
        label={`Overspent in ${formatMonth(view.month, 'MMMM')}`}
        amount={sumAmounts(categories, ({ balance }) => balance)}
      >
        Choose a category to cover.
      </HeadlineFigure>
      <Section
        footer={
          view.budgetType === 'envelope' ? 'Whatever you don’t cover comes out of next month’s To Budget.' : undefined
        }
      >
        {categories.map(({ id, name, balance }) => (
          <ListRow
            key={id}
            title={name}
            value={<AmountText amount={balance} color="negative" />}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
