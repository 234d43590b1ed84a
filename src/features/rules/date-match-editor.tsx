import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { DateRow } from '../../components/pickers/date-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { isDateValue } from '../../core/domain/rules/compile-condition';
import { createRecurrence } from '../../core/domain/schedules/schedule-draft';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, listMonths } from '../../core/foundation/dates/month';
import { isRecurrence, type Recurrence } from '../../core/foundation/dates/recurrence';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { toText } from './value-kind';

type DateUnit = 'day' | 'month' | 'year' | 'recurrence';

function listUnitOptions(t: Translator): PickerOption<DateUnit>[] {
  return [
    { id: 'day', title: t('Day') },
    { id: 'month', title: t('Month') },
    { id: 'year', title: t('Year') },
    { id: 'recurrence', title: t('Repeats') },
  ];
}

function listFrequencyOptions(t: Translator): PickerOption<Recurrence['frequency']>[] {
  return [
    { id: 'daily', title: t('Daily') },
    { id: 'weekly', title: t('Weekly') },
    { id: 'monthly', title: t('Monthly') },
    { id: 'yearly', title: t('Yearly') },
  ];
}

const FUTURE_YEAR_COUNT = 3;
const YEAR_OPTION_COUNT = 30;

interface DateMatchEditorProps {
  /** `YYYY-MM-DD`, `YYYY-MM`, `YYYY` or a recurrence. */
  value: unknown;
  /** An approximate condition takes neither a month nor a year. */
  isApproximate: boolean;
  onChange: (value: unknown) => void;
}

/** Edits the value of "date is" and "date is around". */
export function DateMatchEditor({ value, isApproximate, onChange }: DateMatchEditorProps): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { unit, date } = parseDateMatch(value, today);
  const year = date.slice(0, 4);
  // Actual's date picker throws on a recurrence without `patterns`.
  const recurrence = { ...createRecurrence(date), ...(isRecurrence(value) && value) };
  const valuesByUnit = { day: date, month: getMonth(date), year, recurrence };
  return (
    <>
      <SegmentedControl
        label={t('Kind of date')}
        options={listUnitOptions(t).filter(({ id }) => !isApproximate || id === 'day' || id === 'recurrence')}
        selectedId={unit}
        onSelect={(selectedUnit) => onChange(selectedUnit === unit ? value : valuesByUnit[selectedUnit])}
      />
      {isRecurrence(value) ? (
        <Section footer={describeRecurrence(t, { ...value, skipWeekend: false }, dateFormat)}>
          <DateRow title={t('Starts')} date={date} onChange={(start) => onChange({ ...recurrence, start })} />
          <ChoiceRow
            title={t('Frequency')}
            options={listFrequencyOptions(t)}
            selectedId={value.frequency}
            onSelect={(frequency) => onChange({ ...recurrence, frequency })}
          />
        </Section>
      ) : (
        <Section>
          {unit === 'day' && <DateRow title={t('Date')} date={date} onChange={onChange} />}
          {unit === 'month' && (
            <ChoiceRow
              title={t('Month')}
              options={listMonthOptions(t, year)}
              selectedId={getMonth(date)}
              onSelect={onChange}
            />
          )}
          {unit !== 'day' && (
            <ChoiceRow
              title={t('Year')}
              options={listYearOptions(today)}
              selectedId={year}
              onSelect={(selectedYear) => onChange(selectedYear + toText(value).slice(4))}
            />
          )}
        </Section>
      )}
    </>
  );
}

/** Returns the unit of `value` and the first day that it covers. */
function parseDateMatch(value: unknown, today: CalendarDate): { unit: DateUnit; date: CalendarDate } {
  const text = toText(value);
  if (isRecurrence(value)) {
    return { unit: 'recurrence', date: value.start };
  }
  if (isDateValue(`${text}-01`)) {
    return { unit: 'month', date: `${text}-01` };
  }
  if (isDateValue(`${text}-01-01`)) {
    return { unit: 'year', date: `${text}-01-01` };
  }
  return { unit: 'day', date: isDateValue(text) ? text : today };
}

function listMonthOptions(t: Translator, year: string): PickerOption<string>[] {
  return listMonths(`${year}-01`, `${year}-12`).map((month) => ({ id: month, title: formatMonth(t, month, 'month') }));
}

function listYearOptions(today: CalendarDate): PickerOption<string>[] {
  const lastYear = Number(today.slice(0, 4)) + FUTURE_YEAR_COUNT;
  return Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => String(lastYear - index)).map((id) => ({
    id,
    title: id,
  }));
}
