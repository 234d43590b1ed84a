import { describeScheduleStatus } from '../../components/transactions/describe-due-date';
import type { PickerOption } from '../../components/pickers/option-picker';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrence } from '../../core/foundation/dates/describe-recurrence';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { formatCount } from '../../core/foundation/i18n/format-count';
import type { PostingProblem } from '../../core/domain/schedules/find-posting-problem';
import type { ScheduleState } from '../../core/domain/schedules/list-schedule-states';
import type { ScheduleDates } from '../../core/domain/schedules/schedule';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';

const UPCOMING_LENGTH_PRESETS = [
  { id: '1', title: '1 day' },
  { id: '7', title: '1 week' },
  { id: '14', title: '2 weeks' },
  { id: 'oneMonth', title: '1 month' },
  { id: 'currentMonth', title: 'End of the month' },
];

export function describeDates(dates: ScheduleDates, dateFormat: DateFormat): string {
  return typeof dates === 'string' ? 'Once' : describeRecurrence(dates, dateFormat);
}

export function describeScheduleState(
  schedule: ScheduleState,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  return schedule.isAccountClosed && !schedule.isCompleted
    ? { label: 'Account closed', tone: 'neutral' }
    : describeScheduleStatus(schedule.status, schedule.nextDate, today, dateFormat);
}

export function describePostingProblem(problem: PostingProblem): string {
  switch (problem.type) {
    case 'closedAccount':
      return `${problem.accountName} is closed, and no total counts the money in a closed account.`;
    case 'skippedAction':
      return 'One of its rules has a formula or another action that only Actual can run, so the result here may differ.';
    case 'noAmount':
      return 'It has no amount.';
  }
}

/** Actual's presets, and `currentLength` when it is a custom one such as `3-month`. */
export function listUpcomingLengthOptions(currentLength: string | null): PickerOption<string>[] {
  if (currentLength === null || UPCOMING_LENGTH_PRESETS.some(({ id }) => id === currentLength)) {
    return UPCOMING_LENGTH_PRESETS;
  }
  const [, count, unit = 'day'] = /^(\d+)(?:-(day|week|month|year))?$/.exec(currentLength) ?? [];
  return [
    ...UPCOMING_LENGTH_PRESETS,
    { id: currentLength, title: count ? formatCount(Number(count), unit) : 'Custom' },
  ];
}
