import { useNavigation, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { AmountTransition } from '../../../components/amounts/amount-transition';
import { ResultPanel } from '../../../components/amounts/result-panel';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import {
  listCoverSources,
  listOverspentCategories,
  type MoveEndpoint,
} from '../../../core/domain/budget/move-endpoints';
import { coverAllOverspending, coverDeficit } from '../../../core/domain/budget/move-money';
import { findCategory } from '../../../core/domain/categories/list-category-groups';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import type { Month } from '../../../core/foundation/dates/month';
import { sumAmounts, type Amount } from '../../../core/foundation/money/amount';
import type { ChangeDescription } from '../../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useForm } from '../../../hooks/input/use-form';
import { useServices } from '../../../hooks/runtime/use-services';
import { HeaderButton } from '../../../ui/controls/header-button';
import { ListHeading } from '../../../ui/elements/list-heading';
import { Separator } from '../../../ui/elements/separator';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { VirtualList } from '../../../ui/lists/virtual-list';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { HeadlineAmount } from '../shared/amount-views';
import { useBudgetView } from '../shared/use-budget-view';

interface CoverOverspendingScreenProps {
  month?: string;
  /** Limits the screen to this category while its balance is negative, even if it rolls its overspending over. */
  categoryId?: string;
}

/** Asks for a category, unless only one is overspent, and then for a source. It closes when all are covered. */
export function CoverOverspendingScreen({ month, categoryId }: CoverOverspendingScreenProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const navigation = useNavigation();
  const view = useBudgetView(month);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const requestedCategory = findCategory(view.groups, categoryId);
  const categories =
    requestedCategory !== null && requestedCategory.balance < 0 ? [requestedCategory] : listOverspentCategories(view);
  const totalBalance = sumAmounts(categories, ({ balance }) => balance);
  const isLastCategory = categories.length === 1;
  const target = isLastCategory ? categories[0] : categories.find(({ id }) => id === selectedId);

  function showRemainingCategories(): void {
    setSelectedId(null);
    // The cover is saved, and closing the sheet does not revert it.
    navigation.setOptions({ headerLeft: () => <HeaderButton label={t('Done')} onPress={() => router.back()} /> });
  }

  if (categories.length === 0) {
    return <EmptyState title={t('Nothing is overspent')} />;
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
    <>
      <ScrollScreen>
        <HeadlineAmount
          label={t('Overspent in {{month}}', { month: formatMonth(t, view.month, 'month') })}
          amount={totalBalance}
        >
          {t('Choose a category to cover.')}
        </HeadlineAmount>
        <Section
          footer={
            view.budgetType === 'envelope'
              ? t('Whatever you don’t cover comes out of next month’s To Budget.')
              : undefined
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
      {view.envelope !== null && (
        <CoverAllPanel month={view.month} toBudget={view.envelope.toBudget} deficit={-totalBalance} />
      )}
    </>
  );
}

function CoverAllPanel({
  month,
  toBudget,
  deficit,
}: {
  month: Month;
  toBudget: Amount;
  deficit: Amount;
}): ReactElement {
  const t = useTranslator();
  const { submitForm } = useForm(false);
  const { runUndoableCommand } = useBudgetCommands();
  const isSufficient = toBudget >= deficit;

  function coverAll(): void {
    submitForm(() =>
      runUndoableCommand({ type: 'coverAllOverspending', month }, (change) => coverAllOverspending(change, month)),
    );
  }

  return (
    <ResultPanel
      title={t('To Budget')}
      before={toBudget}
      after={isSufficient ? toBudget - deficit : toBudget}
      hint={isSufficient ? undefined : t('That isn’t enough to cover them all.')}
      action={{ label: t('Cover All from To Budget'), isDisabled: !isSufficient, onPress: coverAll }}
    />
  );
}

export function CoverOverbudgetedScreen({ month }: { month?: string }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const view = useBudgetView(month);
  const toBudget = view.envelope?.toBudget ?? 0;
  if (toBudget >= 0) {
    return <EmptyState title={t('Nothing is overbudgeted')} />;
  }
  return (
    <CoverSourceList view={view} target={{ id: null, name: null, balance: toBudget }} onCovered={() => router.back()} />
  );
}

interface CoverSourceListProps {
  view: BudgetView;
  /** An overspent category, or a negative To Budget. */
  target: Pick<MoveEndpoint, 'id' | 'name' | 'balance'>;
  /** Runs when no deficit remains. After a partial cover the list stays, for a second source. */
  onCovered: () => void;
}

/** The sources that have money. One tap on a source covers as much of the target's deficit as it can. */
function CoverSourceList({ view, target, onCovered }: CoverSourceListProps): ReactElement {
  const t = useTranslator();
  const { haptics } = useServices();
  const { isHidden } = useMoneyFormatter();
  const { runUndoableCommand } = useBudgetCommands();
  const deficit = -target.balance;
  // With Hide Balances, neither the order nor a heading compares a balance with the deficit.
  const sources = listCoverSources(view, isHidden ? 0 : deficit);
  const firstPartialIndex = sources.findIndex(({ balance }) => balance < deficit);

  function coverFromSource(source: MoveEndpoint): void {
    const cover = { month: view.month, sourceCategoryId: source.id, targetCategoryId: target.id };
    const description: ChangeDescription = { type: 'coverDeficit', sourceName: source.name, targetName: target.name };
    const remainingDeficit = runUndoableCommand(description, (change) => coverDeficit(change, cover))?.result;
    if (remainingDeficit === 0) {
      haptics.playFeedback('success');
      onCovered();
    }
  }

  return (
    <VirtualList
      data={sources}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        <View style={{ paddingVertical: SPACING.lg }}>
          <HeadlineAmount label={target.name ?? t('To Budget')} amount={target.balance}>
            {t('Choose where to take the money from.')}
          </HeadlineAmount>
        </View>
      }
      ListEmptyComponent={
        <EmptyState title={t('No money to move')} message={t('You can cover this when new income arrives.')} />
      }
      renderItem={({ item: source, index }) => (
        <>
          {!isHidden && (index === 0 || index === firstPartialIndex) ? (
            <ListHeading title={index === firstPartialIndex ? t('Covers part of it') : t('Covers all of it')} />
          ) : (
            <Separator />
          )}
          <ListRow
            title={source.name ?? t('To Budget')}
            subtitle={source.groupName}
            value={<AmountTransition before={source.balance} after={Math.max(0, source.balance - deficit)} />}
            accessory={null}
            onPress={() => coverFromSource(source)}
          />
        </>
      )}
    />
  );
}
