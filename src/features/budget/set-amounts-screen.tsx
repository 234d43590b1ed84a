import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { applyBudgetPreset, planBudgetPreset, type BudgetPreset } from '../../core/domain/budget/budget-presets';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { Separator } from '../../ui/elements/separator';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { VirtualList } from '../../ui/lists/virtual-list';
import { AmountChange } from './amount-change';
import { getUnassignedFigure } from './budget-figures';
import { useBudgetView } from './use-budget-view';

const PRESET_OPTIONS = [
  { preset: 'lastMonth', title: 'Copy Last Month', outcome: 'last month’s amounts' },
  { preset: 'threeMonthAverage', title: '3-Month Average', outcome: 'the 3-month average' },
  { preset: 'sixMonthAverage', title: '6-Month Average', outcome: 'the 6-month average' },
  { preset: 'twelveMonthAverage', title: '12-Month Average', outcome: 'the 12-month average' },
  { preset: 'zero', title: 'Set to Zero', outcome: 'zero' },
] as const satisfies { preset: BudgetPreset; title: string; outcome: string }[];

/** Sets every category of a month at once, after a preview of each change and of the resulting To Budget. */
export function SetAmountsScreen({ month: requestedMonth }: { month?: string }): ReactElement {
  const styles = useStyles();
  const submitForm = useFormSubmission(false);
  const runCommand = useUndoableCommand();
  const view = useBudgetView(requestedMonth);
  const { month } = view;
  const [{ preset, outcome }, selectOption] = useState<(typeof PRESET_OPTIONS)[number]>(PRESET_OPTIONS[0]);
  const assignments = useBudgetQuery(planBudgetPreset, { preset, month, currentMonth: getMonth(useToday()) });

  const amountsByCategoryId = new Map(assignments.map(({ categoryId, amount }) => [categoryId, amount]));
  const changes = view.groups
    .flatMap((group) => group.categories)
    .map(({ id, name, budgeted }) => ({ id, name, before: budgeted, after: amountsByCategoryId.get(id) ?? budgeted }))
    .filter(({ before, after }) => before !== after);
  const unassigned = getUnassignedFigure(view);

  function applyPreset(): void {
    submitForm(() =>
      runCommand(`Set ${formatMonth(month)} to ${outcome}`, (change) => applyBudgetPreset(change, { preset, month })),
    );
  }

  return (
    <>
      <VirtualList
        data={changes}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={styles.presets}>
              <Section footer="Averages use spending in complete months.">
                {PRESET_OPTIONS.map((option) => (
                  <ListRow
                    key={option.preset}
                    title={option.title}
                    aria-selected={option.preset === preset}
                    accessory={option.preset === preset ? <Icon source={ICONS.check} color="accent" size={18} /> : null}
                    onPress={() => selectOption(option)}
                  />
                ))}
              </Section>
            </View>
            <ListHeading
              title={`${changes.length === 0 ? 'No changes' : formatCount(changes.length, 'change')} in ${formatMonth(month)}`}
            />
          </>
        }
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <Separator />}
            <ListRow title={item.name} value={<AmountChange before={item.before} after={item.after} />} />
          </>
        )}
      />
      <BottomPanel>
        <View accessible aria-live="polite" style={styles.result}>
          <Text variant="headline">{unassigned.label}</Text>
          <AmountChange before={unassigned.amount} after={getUnassignedFigure(view, assignments).amount} />
        </View>
        <Button label="Apply" isDisabled={changes.length === 0} onPress={applyPreset} />
      </BottomPanel>
    </>
  );
}

const useStyles = createStyles(() => ({
  presets: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.sm,
  },
}));
