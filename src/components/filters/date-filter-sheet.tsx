import { useState, type ReactElement } from 'react';
import { getFilterDateRange } from '../../core/domain/filters/comparison-conditions';
import { createDateConditions } from '../../core/domain/filters/create-conditions';
import { createFilter, type FilterCondition } from '../../core/domain/filters/filter';
import { addMonths, getMonth, type Month } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
import { createMonthPeriod, type Period } from '../../core/reports/period';
import { useToday } from '../../hooks/runtime/use-today';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { ListRow } from '../../ui/lists/list-row';
import { MenuSections } from '../../ui/lists/menu-sections';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { PeriodSheet } from '../pickers/period-sheet';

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
    return <PeriodSheet initialPeriod={initialPeriod} onSelect={selectPeriod} onClose={onClose} />;
  }
  const anyAction = { title: t('Any Date'), isChecked: conditions.length === 0, onSelect: () => onChange([]) };
  const presetActions = listPresets(t, getMonth(today)).map(({ title, period }) => ({
    title,
    isChecked: period.startDate === startDate && period.endDate === endDate,
    onSelect: () => selectPeriod(period),
  }));
  return (
    <OverlaySheet title={t('Date')} onClose={onClose}>
      <MenuSections sections={[[anyAction], presetActions]} onClose={onClose} />
      <Section>
        <ListRow title={t('Custom Range')} onPress={() => setIsCustom(true)} />
      </Section>
    </OverlaySheet>
  );
}

function listPresets(t: Translator, month: Month): { title: string; period: Period }[] {
  const january = `${month.slice(0, 4)}-01`;
  return [
    { title: t('This Month'), period: createMonthPeriod(month) },
    { title: t('Last Month'), period: createMonthPeriod(addMonths(month, -1)) },
    { title: t('Last 12 Months'), period: createMonthPeriod(addMonths(month, -11), month) },
    { title: t('This Year'), period: createMonthPeriod(january, addMonths(january, 11)) },
    { title: t('Last Year'), period: createMonthPeriod(addMonths(january, -12), addMonths(january, -1)) },
  ];
}
