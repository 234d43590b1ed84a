import type { ReactElement } from 'react';
import { View } from 'react-native';
import { coverDeficit } from '../../core/domain/budget/cover-deficit';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { listCoverSources, type MoveEndpoint } from '../../core/domain/budget/move-endpoints';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { ListRow } from '../../ui/lists/list-row';
import { Separator } from '../../ui/elements/separator';
import { SPACING } from '../../ui/theme/theme';
import { VirtualList } from '../../ui/lists/virtual-list';
import { AmountChange } from './amount-change';
import { HeadlineFigure } from './headline-figure';

interface CoverSourceListProps {
  view: BudgetView;
  /** An overspent category, or a negative To Budget. */
  target: Pick<MoveEndpoint, 'id' | 'name' | 'balance'>;
  /** Runs when no deficit remains. After a partial cover the list stays, for a second source. */
  onCovered: () => void;
}

/** The sources that have money. One tap on a source covers as much of the target's deficit as it can. */
export function CoverSourceList({ view, target, onCovered }: CoverSourceListProps): ReactElement {
  const { haptics } = useServices();
  const { isHidden } = useMoneyFormatter();
  const runCommand = useUndoableCommand();
  const sources = listCoverSources(view);
  const deficit = -target.balance;

  function coverFromSource(source: MoveEndpoint): void {
    const cover = { month: view.month, sourceCategoryId: source.id, targetCategoryId: target.id };
    const description = `Covered ${target.name} from ${source.name}`;
    const remainingDeficit = runCommand(description, (change) => coverDeficit(change, cover))?.result;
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
          <HeadlineFigure label={target.name} amount={target.balance}>
            Choose where to take the money from.
          </HeadlineFigure>
        </View>
      }
      ListEmptyComponent={<EmptyState title="No money to move" message="You can cover this when new income arrives." />}
      renderItem={({ item: source, index }) => (
        <>
          {source.groupName !== undefined &&
            (source.groupName === sources[index - 1]?.groupName ? (
              <Separator />
            ) : (
              <ListHeading title={source.groupName} />
            ))}
          <ListRow
            title={source.name}
            subtitle={!isHidden && source.balance < deficit ? 'Covers part of it' : undefined}
            value={<AmountChange before={source.balance} after={Math.max(0, source.balance - deficit)} />}
            accessory={null}
            onPress={() => coverFromSource(source)}
          />
        </>
      )}
    />
  );
}
