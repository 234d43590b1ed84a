import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import type { TimeFrameChoices } from '../../../core/reports/dashboards/time-frame-presets';
import type { TimeFrame } from '../../../core/reports/time-frame';
import { useToday } from '../../../hooks/runtime/use-today';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import { MonthRow } from './month-row';

/** The option that stands for a time frame which is no preset. */
const CUSTOM_INDEX = -1;

interface TimeFrameSectionProps {
  choices: TimeFrameChoices;
  onChange: (timeFrame: TimeFrame) => void;
}

/** Chooses a preset, or the first and the last month. */
export function TimeFrameSection({ choices: { current, presets }, onChange }: TimeFrameSectionProps): ReactElement {
  const t = useTranslator();
  const currentMonth = getMonth(useToday());
  const startMonth = getMonth(current.start);
  const endMonth = getMonth(current.end);
  const isSliding = current.mode === 'sliding-window';

  function changeMonths(start: Month, end: Month, slides = isSliding): void {
    // A sliding window always ends with the current month.
    onChange({ ...current, start, end, mode: slides && end === currentMonth ? 'sliding-window' : 'static' });
  }

  return (
    <Section>
      <ChoiceRow
        title={t('Period')}
        options={[
          ...presets.map(({ title }, index) => ({ id: index, title })),
          { id: CUSTOM_INDEX, title: t('Custom') },
        ]}
        selectedId={presets.findIndex(({ isSelected }) => isSelected)}
        onSelect={(index) =>
          presets[index] ? onChange(presets[index].timeFrame) : changeMonths(startMonth, endMonth, false)
        }
      />
      <MonthRow
        title={t('From', { context: 'date' })}
        month={startMonth}
        onChange={(start) => changeMonths(start, start > endMonth ? start : endMonth)}
      />
      <MonthRow
        title={t('To', { context: 'date' })}
        month={endMonth}
        onChange={(end) => changeMonths(end < startMonth ? end : startMonth, end)}
      />
      {endMonth === currentMonth && (isSliding || current.mode === 'static') && (
        <SwitchRow
          title={t('Move Forward Each Month')}
          value={isSliding}
          onValueChange={(slides) => changeMonths(startMonth, endMonth, slides)}
        />
      )}
    </Section>
  );
}
