import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import {
  DEFAULT_AVERAGE_RANGE,
  resolveComparedMonths,
  type AverageRange,
  type SpendingMeta,
} from '../../../core/reports/cards/spending-card';
import { useToday } from '../../../hooks/runtime/use-today';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import type { CardSettingsProps } from './card-view';
import { MonthRow } from './month-row';

const AVERAGE_OPTIONS: { range: AverageRange; getTitle: LazyText }[] = [
  { range: { mode: 'last-n-months', months: 3 }, getTitle: (t) => t('Last 3 Months') },
  { range: { mode: 'last-n-months', months: 6 }, getTitle: (t) => t('Last 6 Months') },
  { range: { mode: 'last-n-months', months: 12 }, getTitle: (t) => t('Last 12 Months') },
  { range: { mode: 'year-to-date' }, getTitle: (t) => t('Year to Date') },
  { range: { mode: 'all-time' }, getTitle: (t) => t('All Time') },
];

function getAverageId(range: AverageRange): string | number {
  return range.mode === 'last-n-months' ? range.months : range.mode;
}

export function SpendingModeControl({ meta, onChange }: CardSettingsProps<SpendingMeta>): ReactElement {
  const t = useTranslator();
  return (
    <SegmentedControl
      label={t('Compare With')}
      options={[
        { id: 'single-month', title: t('Month') },
        { id: 'budget', title: t('Budgeted') },
        { id: 'average', title: t('Average') },
      ]}
      selectedId={meta.mode ?? 'single-month'}
      // Actual stores equal months for the other modes, which would compare a month with itself.
      onSelect={(mode) => onChange({ mode, ...(meta.compareTo === meta.compare && { compareTo: undefined }) })}
    />
  );
}

export function SpendingSettings({ meta, onChange }: CardSettingsProps<SpendingMeta>): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const { mode = 'single-month', isLive = true, averageRange = DEFAULT_AVERAGE_RANGE } = meta;
  const { month } = resolveComparedMonths(meta, today);
  const { otherMonth } = resolveComparedMonths({ ...meta, mode: 'single-month' }, today);

  function changeMonths(compare: Month, compareTo: Month): void {
    // A live card would shift any other choice until its later month is the current one.
    const laterMonth = mode === 'single-month' && compareTo > compare ? compareTo : compare;
    onChange({ compare, compareTo, isLive: isLive && laterMonth === getMonth(today) });
  }

  return (
    <>
      <SpendingModeControl meta={meta} onChange={onChange} />
      <Section>
        <MonthRow title={t('Spending In')} month={month} onChange={(compare) => changeMonths(compare, otherMonth)} />
        {mode === 'single-month' && (
          <MonthRow
            title={t('Compare With')}
            month={otherMonth}
            onChange={(compareTo) => changeMonths(month, compareTo)}
          />
        )}
        {mode === 'average' && (
          <ChoiceRow
            title={t('Average Of')}
            options={AVERAGE_OPTIONS.map(({ range, getTitle }) => ({ id: getAverageId(range), title: getTitle(t) }))}
            selectedId={getAverageId(averageRange)}
            onSelect={(id) =>
              onChange({ averageRange: AVERAGE_OPTIONS.find(({ range }) => getAverageId(range) === id)?.range })
            }
          />
        )}
        <SwitchRow
          title={t('Move Forward Each Month')}
          value={isLive}
          onValueChange={(value) => onChange({ compare: month, compareTo: otherMonth, isLive: value })}
        />
      </Section>
    </>
  );
}
