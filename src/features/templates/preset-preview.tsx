import { useState, type ReactElement } from 'react';
import {
  applyBudgetPreset,
  createPresetDescription,
  filterChangedAssignments,
  planBudgetPreset,
  type BudgetPreset,
} from '../../core/domain/budget/budget-presets';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useToday } from '../../hooks/runtime/use-today';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AssignmentPreview } from './assignment-preview';

const PRESET_OPTIONS: { preset: BudgetPreset; getTitle: LazyText }[] = [
  { preset: 'lastMonth', getTitle: (t) => t('Copy Last Month') },
  { preset: 'threeMonthAverage', getTitle: (t) => t('3-Month Average') },
  { preset: 'sixMonthAverage', getTitle: (t) => t('6-Month Average') },
  { preset: 'twelveMonthAverage', getTitle: (t) => t('12-Month Average') },
  { preset: 'zero', getTitle: (t) => t('Set to Zero') },
];

/** Sets every category of `month` to last month's amount, an average or zero. */
export function PresetPreview({ month }: { month: Month }): ReactElement {
  const t = useTranslator();
  const budgetMonth = useBudgetMonth(month);
  const [preset, setPreset] = useState<BudgetPreset>('lastMonth');
  const assignments = useBudgetQuery(planBudgetPreset, { preset, month, currentMonth: getMonth(useToday()) });
  return (
    <AssignmentPreview
      month={month}
      assignments={filterChangedAssignments(budgetMonth, assignments)}
      header={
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
      }
      emptyState={<EmptyState title={t('No changes in {{month}}', { month: formatMonth(t, month) })} />}
      action={{
        label: t('Apply'),
        description: createPresetDescription(preset, month),
        command: (change) => applyBudgetPreset(change, { preset, month }),
      }}
    />
  );
}
