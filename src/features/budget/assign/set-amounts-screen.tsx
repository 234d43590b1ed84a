import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountTransition } from '../../../components/amounts/amount-transition';
import {
  applyBudgetPreset,
  createPresetDescription,
  listAssignmentDifferences,
  planBudgetPreset,
  type BudgetPreset,
} from '../../../core/domain/budget/budget-presets';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { getMonth } from '../../../core/foundation/dates/month';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useForm } from '../../../hooks/input/use-form';
import { useToday } from '../../../hooks/runtime/use-today';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { ListHeading } from '../../../ui/elements/list-heading';
import { Separator } from '../../../ui/elements/separator';
import { Text } from '../../../ui/elements/text';
import { BottomPanel } from '../../../ui/layout/bottom-panel';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { VirtualList } from '../../../ui/lists/virtual-list';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { getUnassignedAmount } from '../shared/labeled-amounts';
import { useBudgetView } from '../shared/use-budget-view';

const PRESET_OPTIONS: { preset: BudgetPreset; getTitle: LazyText }[] = [
  { preset: 'lastMonth', getTitle: (t) => t('Copy Last Month') },
  { preset: 'threeMonthAverage', getTitle: (t) => t('3-Month Average') },
  { preset: 'sixMonthAverage', getTitle: (t) => t('6-Month Average') },
  { preset: 'twelveMonthAverage', getTitle: (t) => t('12-Month Average') },
  { preset: 'zero', getTitle: (t) => t('Set to Zero') },
];

/** Sets every category of a month at once, after a preview of each difference and of the resulting To Budget. */
export function SetAmountsScreen({ month: requestedMonth }: { month?: string }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { submitForm } = useForm(false);
  const { runUndoableCommand } = useBudgetCommands();
  const view = useBudgetView(requestedMonth);
  const { month } = view;
  const [preset, setPreset] = useState<BudgetPreset>('lastMonth');
  const assignments = useBudgetQuery(planBudgetPreset, { preset, month, currentMonth: getMonth(useToday()) });

  const differences = listAssignmentDifferences(view, assignments);
  const monthName = formatMonth(t, month);
  const heading =
    differences.length === 0
      ? t('No changes in {{month}}', { month: monthName })
      : t('{{count}} changes in {{month}}', {
          count: differences.length,
          month: monthName,
          defaultValue_one: '{{count}} change in {{month}}',
        });
  const unassigned = getUnassignedAmount(t, view);

  function applyPreset(): void {
    submitForm(() =>
      runUndoableCommand(createPresetDescription(preset, month), (change) =>
        applyBudgetPreset(change, { preset, month }),
      ),
    );
  }

  return (
    <>
      <VirtualList
        data={differences}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={styles.presets}>
              <Section footer={t('Averages use spending in complete months.')}>
                {PRESET_OPTIONS.map((option) => (
                  <ListRow
                    key={option.preset}
                    title={option.getTitle(t)}
                    aria-selected={option.preset === preset}
                    accessory={option.preset === preset ? <Icon source={ICONS.check} color="accent" size={18} /> : null}
                    onPress={() => setPreset(option.preset)}
                  />
                ))}
              </Section>
            </View>
            <ListHeading title={heading} />
          </>
        }
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <Separator />}
            <ListRow title={item.name} value={<AmountTransition before={item.before} after={item.after} />} />
          </>
        )}
      />
      <BottomPanel>
        <View accessible aria-live="polite" style={styles.result}>
          <Text variant="headline">{unassigned.label}</Text>
          <AmountTransition before={unassigned.amount} after={getUnassignedAmount(t, view, assignments).amount} />
        </View>
        <Button label={t('Apply')} isDisabled={differences.length === 0} onPress={applyPreset} />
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
