import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { DateRow } from '../../components/pickers/date-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { ScheduleDates } from '../../core/domain/schedules/schedule';
import { listDatesFrom } from '../../core/domain/schedules/schedule-dates';
import { createRecurrence } from '../../core/domain/schedules/schedule-draft';
import { findNextOccurrence } from '../../core/foundation/dates/occurrences';
import type { Recurrence } from '../../core/foundation/dates/recurrence';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { type CountUnit, formatUnitCount } from './describe-schedule';
import { PatternSection } from './pattern-section';

type Frequency = Recurrence['frequency'] | 'once';

function listFrequencyOptions(t: Translator): PickerOption<Frequency>[] {
  return [
    { id: 'once', title: t('Never') },
    { id: 'daily', title: t('Daily') },
    { id: 'weekly', title: t('Weekly') },
    { id: 'monthly', title: t('Monthly') },
    { id: 'yearly', title: t('Yearly') },
  ];
}

const INTERVAL_RANGES: Record<Recurrence['frequency'], { unit: CountUnit; maxCount: number }> = {
  daily: { unit: 'day', maxCount: 365 },
  weekly: { unit: 'week', maxCount: 52 },
  monthly: { unit: 'month', maxCount: 36 },
  yearly: { unit: 'year', maxCount: 10 },
};

/** 40 years of monthly payments. */
const MAX_OCCURRENCE_COUNT = 480;
const PREVIEW_DATE_COUNT = 3;

function listWeekendOptions(t: Translator): PickerOption<'before' | 'after' | null>[] {
  return [
    { id: null, title: t('Keep the date') },
    { id: 'before', title: t('Move to Friday') },
    { id: 'after', title: t('Move to Monday') },
  ];
}

function listEndOptions(t: Translator): PickerOption<NonNullable<Recurrence['endMode']>>[] {
  return [
    { id: 'never', title: t('Never') },
    { id: 'on_date', title: t('On a date') },
    { id: 'after_n_occurrences', title: t('After a number of times') },
  ];
}

interface RecurrenceSectionsProps {
  dates: ScheduleDates;
  onChange: (dates: ScheduleDates) => void;
}

export function RecurrenceSections({ dates, onChange }: RecurrenceSectionsProps): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const isRecurring = typeof dates !== 'string';
  const recurrence = isRecurring ? dates : createRecurrence(dates);
  const { start, frequency, endMode } = recurrence;
  const updateRecurrence = (fields: Partial<Recurrence>): void => onChange({ ...recurrence, ...fields });
  const nextDates = listDatesFrom(recurrence, findNextOccurrence(recurrence, today), PREVIEW_DATE_COUNT);
  const nextDatesText = nextDates.map((date) => formatShortDate(t, date, today, dateFormat)).join(' · ');
  const footer =
    nextDates.length === 0 ? t('Dates from today: none') : t('Dates from today: {{dates}}', { dates: nextDatesText });

  return (
    <>
      <Section footer={isRecurring ? footer : undefined}>
        <DateRow
          title={isRecurring ? t('Starts') : t('Date')}
          date={start}
          onChange={(date) => onChange(isRecurring ? { ...recurrence, start: date } : date)}
        />
        <ChoiceRow
          title={t('Repeats')}
          options={listFrequencyOptions(t)}
          selectedId={isRecurring ? frequency : 'once'}
          onSelect={(id) => onChange(id === 'once' ? start : { ...recurrence, frequency: id })}
        />
        {isRecurring && (
          <CountRow
            title={t('Every')}
            {...INTERVAL_RANGES[frequency]}
            count={recurrence.interval || 1}
            onChange={(interval) => updateRecurrence({ interval })}
          />
        )}
        {isRecurring && (
          <ChoiceRow
            title={t('On Weekends')}
            options={listWeekendOptions(t)}
            selectedId={recurrence.skipWeekend ? (recurrence.weekendSolveMode ?? 'after') : null}
            onSelect={(mode) => updateRecurrence({ skipWeekend: mode !== null, weekendSolveMode: mode ?? 'after' })}
          />
        )}
        {isRecurring && (
          <ChoiceRow
            title={t('Ends')}
            options={listEndOptions(t)}
            selectedId={endMode ?? 'never'}
            onSelect={(mode) => updateRecurrence({ ...getEndDefaults(recurrence), endMode: mode })}
          />
        )}
        {endMode === 'on_date' && (
          <DateRow
            title={t('End Date')}
            date={recurrence.endDate ?? start}
            onChange={(endDate) => updateRecurrence({ endDate })}
          />
        )}
        {endMode === 'after_n_occurrences' && (
          <CountRow
            title={t('In Total')}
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
  unit: CountUnit;
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

/** A `count` above `maxCount`, which another client can store, stays an option. */
function CountRow({ title, unit, count, maxCount, onChange }: CountRowProps): ReactElement {
  const t = useTranslator();
  const counts = new Set([...Array.from({ length: maxCount }, (_, index) => index + 1), count]);
  const options = [...counts].map((id) => ({ id, title: formatUnitCount(t, id, unit) }));
  return <ChoiceRow title={title} options={options} selectedId={count} onSelect={onChange} />;
}
