import type { PickerOption } from '../../components/pickers/option-picker';
import { describeScheduleStatus } from '../../components/transactions/describe-due-date';
import type { BlockReason } from '../../core/domain/schedules/find-block-reason';
import type { ScheduleState } from '../../core/domain/schedules/list-schedule-states';
import type { ScheduleDates } from '../../core/domain/schedules/schedule';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';

function listUpcomingLengthPresets(t: Translator): PickerOption<string>[] {
  return [
    { id: '1', title: '1 day' },
    { id: '7', title: '1 week' },
    { id: '14', title: '2 weeks' },
    { id: 'oneMonth', title: '1 month' },
    { id: 'currentMonth', title: t('End of the month') },
  ];
}

export function describeDates(t: Translator, dates: ScheduleDates, dateFormat: DateFormat): string {
  return typeof dates === 'string' ? t('Once') : describeRecurrence(t, dates, dateFormat);
}

export function describeScheduleState(
  t: Translator,
  schedule: ScheduleState,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  return schedule.isAccountClosed && !schedule.isCompleted
    ? { label: t('Account closed'), tone: 'neutral' }
    : describeScheduleStatus(t, schedule.status, schedule.nextDate, today, dateFormat);
}

export function describeBlockReason(t: Translator, reason: BlockReason): string {
  switch (reason.type) {
    case 'closedAccount':
      return t('{{name}} is closed, and no total counts the money in a closed account.', { name: reason.accountName });
    case 'skippedAction':
      return t(
        'One of its rules has a formula or another action that only Actual can run, so the result here may differ.',
      );
    case 'noAmount':
      return t('It has no amount.');
  }
}

/** Returns Actual's presets, and `currentLength` when it is a custom one such as `3-month`. */
export function listUpcomingLengthOptions(t: Translator, currentLength: string | null): PickerOption<string>[] {
  const presets = listUpcomingLengthPresets(t);
  if (currentLength === null || presets.some(({ id }) => id === currentLength)) {
    return presets;
  }
  const [, count, unit = 'day'] = /^(\d+)(?:-(day|week|month|year))?$/.exec(currentLength) ?? [];
  const title = count ? formatUnitCount(t, Number(count), unit as CountUnit) : t('Custom');
  return [...presets, { id: currentLength, title }];
}

export type CountUnit = 'day' | 'week' | 'month' | 'year' | 'time';

export function formatUnitCount(t: Translator, count: number, unit: CountUnit): string {
  switch (unit) {
    case 'day':
      return t('{{count}} days', { count, defaultValue_one: '{{count}} day' });
    case 'week':
      return t('{{count}} weeks', { count, defaultValue_one: '{{count}} week' });
    case 'month':
      return t('{{count}} months', { count, defaultValue_one: '{{count}} month' });
    case 'year':
      return t('{{count}} years', { count, defaultValue_one: '{{count}} year' });
    case 'time':
      return t('{{count}} times', { count, defaultValue_one: '{{count}} time' });
  }
}
