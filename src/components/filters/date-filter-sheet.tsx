import { useState, type ReactElement } from 'react';
import { getFilterDateRange } from '../../core/domain/filters/comparison-conditions';
import { createDateConditions } from '../../core/domain/filters/create-conditions';
import { createFilter, type FilterCondition } from '../../core/domain/filters/filter';
import { getMonth } from '../../core/foundation/dates/month';
import type { Period } from '../../core/reports/period';
import { useToday } from '../../hooks/runtime/use-today';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { ListRow } from '../../ui/lists/list-row';
import { MenuSections } from '../../ui/lists/menu-sections';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { CustomPeriodSheet, listPresetActions } from '../pickers/period-choices';

export interface ConditionSheetProps {
  conditions: FilterCondition[];
  onChange: (conditions: FilterCondition[]) => void;
  onClose: () => void;
}

/** Offers common periods and a custom one. Each becomes fixed dates, which are all that Actual can store. */
export function DateFilterSheet({ conditions, onChange, onClose }: ConditionSheetProps): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const [isCustom, setIsCustom] = useState(false);
  const { startDate, endDate } = getFilterDateRange([createFilter(conditions)]);
  const selectPeriod = (period: Period): void => onChange(createDateConditions(period));

  if (isCustom) {
    const initialPeriod = { startDate: startDate ?? `${getMonth(endDate ?? today)}-01`, endDate: endDate ?? today };
    return <CustomPeriodSheet initialPeriod={initialPeriod} onSelect={selectPeriod} onClose={onClose} />;
  }
  const anyAction = { title: t('Any Date'), isChecked: conditions.length === 0, onSelect: () => onChange([]) };
  const presetActions = listPresetActions(t, getMonth(today), { startDate, endDate }, selectPeriod);
  return (
    <OverlaySheet title={t('Date')} onClose={onClose}>
      <MenuSections sections={[[anyAction], presetActions]} onClose={onClose} />
      <Section>
        <ListRow title={t('Custom Dates')} onPress={() => setIsCustom(true)} />
      </Section>
    </OverlaySheet>
  );
}
