import type { CalendarEntry } from '../../core/planning/calendar/get-calendar-month';
import type { ColorRole } from '../../ui/theme/theme';

type MarkShape = 'dot' | 'triangle' | 'rectangle' | 'diamond';

export function getMarkShape(entry: CalendarEntry, areBalancesHidden: boolean): MarkShape {
  if (isOverdue(entry)) {
    return 'diamond';
  }
  if (entry.kind === 'card') {
    return 'rectangle';
  }
  return isShownAsIncome(entry, areBalancesHidden) ? 'triangle' : 'dot';
}

export function getMarkColor(entry: CalendarEntry, areBalancesHidden: boolean): ColorRole {
  if (entry.status === 'paid' || entry.status === 'carriedOver') {
    return 'textSecondary';
  }
  if (isOverdue(entry)) {
    return 'negative';
  }
  return isShownAsIncome(entry, areBalancesHidden) ? 'positive' : 'accent';
}

export function isOverdue({ status }: CalendarEntry): boolean {
  return status === 'missed' || status === 'overdue';
}

function isShownAsIncome(entry: CalendarEntry, areBalancesHidden: boolean): boolean {
  return entry.kind === 'schedule' && entry.amount > 0 && !areBalancesHidden;
}
