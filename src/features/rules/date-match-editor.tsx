import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { DateRow } from '../../components/pickers/date-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, listMonths } from '../../core/foundation/dates/month';
import { isRecurrence, type Recurrence } from '../../core/foundation/dates/recurrence';
import { isDateValue } from '../../core/domain/rules/compile-condition';
import { createRecurrence } from '../../core/domain/schedules/schedule-draft';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { toText } from './value-kind';

type DateUnit = 'day' | 'month' | 'year' | 'recurrence';

const UNIT_OPTIONS: PickerOption<DateUnit>[] = [
  { id: 'day', title: 'Day' },
  { id: 'month', title: 'Month' },
  { id: 'year', title: 'Year' },
  { id: 'recurrence', title: 'Repeats' },
];

const FREQUENCY_OPTIONS: PickerOption<Recurrence['frequency']>[] = [
  { id: 'daily', title: 'Daily' },
  { id: 'weekly', title: 'Weekly' },
  { id: 'monthly', title: 'Monthly' },
  { id: 'yearly', title: 'Yearly' },
];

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
        label="Kind of date"
        options={UNIT_OPTIONS.filter(({ id }) => !isApproximate || id === 'day' || id === 'recurrence')}
        selectedId={unit}
        onSelect={(selectedUnit) => onChange(selectedUnit === unit ? value : valuesByUnit[selectedUnit])}
      />
      {isRecurrence(value) ? (
        <Section footer={describeRecurrence({ ...value, skipWeekend: false }, dateFormat)}>
          <DateRow title="Starts" date={date} onChange={(start) => onChange({ ...recurrence, start })} />
          <ChoiceRow
            title="Frequency"
            options={FREQUENCY_OPTIONS}
            selectedId={value.frequency}
            onSelect={(frequency) => onChange({ ...recurrence, frequency })}
          />
        </Section>
      ) : (
        <Section>
          {unit === 'day' && <DateRow title="Date" date={date} onChange={onChange} />}
          {unit === 'month' && (
            <ChoiceRow title="Month" options={listMonthOptions(year)} selectedId={getMonth(date)} onSelect={onChange} />
          )}
          {unit !== 'day' && (
            <ChoiceRow
              title="Year"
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

/** `date` is the first day that `value` covers. */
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

function listMonthOptions(year: string): PickerOption<string>[] {
  return listMonths(`${year}-01`, `${year}-12`).map((month) => ({ id: month, title: formatMonth(month, 'MMMM') }));
}

function listYearOptions(today: CalendarDate): PickerOption<string>[] {
  const lastYear = Number(today.slice(0, 4)) + FUTURE_YEAR_COUNT;
  return Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => String(lastYear - index)).map((id) => ({
    id,
    title: id,
  }));
}
