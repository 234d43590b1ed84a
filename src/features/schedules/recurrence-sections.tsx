import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { DateRow } from '../../components/pickers/date-row';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { PickerOption } from '../../components/pickers/option-picker';
import { findNextOccurrence } from '../../core/foundation/dates/occurrences';
import type { Recurrence } from '../../core/foundation/dates/recurrence';
import { formatCount } from '../../core/foundation/i18n/format-count';
import type { ScheduleDates } from '../../core/domain/schedules/schedule';
import { listDatesFrom } from '../../core/domain/schedules/schedule-dates';
import { createRecurrence } from '../../core/domain/schedules/schedule-draft';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { PatternSection } from './pattern-section';

type Frequency = Recurrence['frequency'] | 'once';

const FREQUENCY_OPTIONS: PickerOption<Frequency>[] = [
  { id: 'once', title: 'Never' },
  { id: 'daily', title: 'Daily' },
  { id: 'weekly', title: 'Weekly' },
  { id: 'monthly', title: 'Monthly' },
  { id: 'yearly', title: 'Yearly' },
];

const INTERVAL_RANGES = {
  daily: { unit: 'day', maxCount: 365 },
  weekly: { unit: 'week', maxCount: 52 },
  monthly: { unit: 'month', maxCount: 36 },
  yearly: { unit: 'year', maxCount: 10 },
};

/** 40 years of monthly payments. */
const MAX_OCCURRENCE_COUNT = 480;
const PREVIEW_DATE_COUNT = 3;

const WEEKEND_OPTIONS: PickerOption<'before' | 'after' | null>[] = [
  { id: null, title: 'Keep the date' },
  { id: 'before', title: 'Move to Friday' },
  { id: 'after', title: 'Move to Monday' },
];

const END_OPTIONS: PickerOption<NonNullable<Recurrence['endMode']>>[] = [
  { id: 'never', title: 'Never' },
  { id: 'on_date', title: 'On a date' },
  { id: 'after_n_occurrences', title: 'After a number of times' },
];

interface RecurrenceSectionsProps {
  dates: ScheduleDates;
  onChange: (dates: ScheduleDates) => void;
}

export function RecurrenceSections({ dates, onChange }: RecurrenceSectionsProps): ReactElement {
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const isRecurring = typeof dates !== 'string';
  const recurrence = isRecurring ? dates : createRecurrence(dates);
  const { start, frequency, endMode } = recurrence;
  const updateRecurrence = (fields: Partial<Recurrence>): void => onChange({ ...recurrence, ...fields });
  const nextDates = listDatesFrom(recurrence, findNextOccurrence(recurrence, today), PREVIEW_DATE_COUNT);
  const nextDatesText = nextDates.map((date) => formatShortDate(date, today, dateFormat)).join(' · ') || 'none';

  return (
    <>
      <Section footer={isRecurring ? `Dates from today: ${nextDatesText}` : undefined}>
        <DateRow
          title={isRecurring ? 'Starts' : 'Date'}
          date={start}
          onChange={(date) => onChange(isRecurring ? { ...recurrence, start: date } : date)}
        />
        <ChoiceRow
          title="Repeats"
          options={FREQUENCY_OPTIONS}
          selectedId={isRecurring ? frequency : 'once'}
          onSelect={(id) => onChange(id === 'once' ? start : { ...recurrence, frequency: id })}
        />
        {isRecurring && (
          <CountRow
            title="Every"
            {...INTERVAL_RANGES[frequency]}
            count={recurrence.interval || 1}
            onChange={(interval) => updateRecurrence({ interval })}
          />
        )}
        {isRecurring && (
          <ChoiceRow
            title="On Weekends"
            options={WEEKEND_OPTIONS}
            selectedId={recurrence.skipWeekend ? (recurrence.weekendSolveMode ?? 'after') : null}
            onSelect={(mode) => updateRecurrence({ skipWeekend: mode !== null, weekendSolveMode: mode ?? 'after' })}
          />
        )}
        {isRecurring && (
          <ChoiceRow
            title="Ends"
            options={END_OPTIONS}
            selectedId={endMode ?? 'never'}
            onSelect={(mode) => updateRecurrence({ ...getEndDefaults(recurrence), endMode: mode })}
          />
        )}
        {endMode === 'on_date' && (
          <DateRow
            title="End Date"
            date={recurrence.endDate ?? start}
            onChange={(endDate) => updateRecurrence({ endDate })}
          />
        )}
        {endMode === 'after_n_occurrences' && (
          <CountRow
            title="In Total"
            unit="time"
            maxCount={MAX_OCCURRENCE_COUNT}
            count={recurrence.endOccurrences || 1}
            onChange={(endOccurrences) => updateRecurrence({ endOccurrences })}
          />
        )}
      </Section>
      {isRecurring && frequency === 'monthly' && (
        <PatternSection recurrence={recurrence} onChange={(patterns) => updateRecurrence({ patterns })} />
      )}
    </>
  );
}

function getEndDefaults({ start, endDate, endOccurrences }: Recurrence): Partial<Recurrence> {
  return { endDate: endDate && endDate > start ? endDate : start, endOccurrences: endOccurrences || 1 };
}

interface CountRowProps {
  title: string;
  unit: string;
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

/** A `count` above `maxCount`, which another client can store, stays an option. */
function CountRow({ title, unit, count, maxCount, onChange }: CountRowProps): ReactElement {
  const counts = new Set([...Array.from({ length: maxCount }, (_, index) => index + 1), count]);
  const options = [...counts].map((id) => ({ id, title: formatCount(id, unit) }));
  return <ChoiceRow title={title} options={options} selectedId={count} onSelect={onChange} />;
}
