import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import type { ColorRole } from '../../ui/theme/theme';

type MarkShape = 'dot' | 'triangle' | 'rectangle' | 'diamond';

export function getMarkShape(item: CalendarItem, areBalancesHidden: boolean): MarkShape {
  if (isOverdue(item)) {
    return 'diamond';
  }
  if (item.kind === 'card') {
    return 'rectangle';
  }
  return isShownAsIncome(item, areBalancesHidden) ? 'triangle' : 'dot';
}

export function getMarkColor(item: CalendarItem, areBalancesHidden: boolean): ColorRole {
  if (item.status === 'paid' || item.status === 'carriedOver') {
    return 'textSecondary';
  }
  if (isOverdue(item)) {
    return 'negative';
  }
  return isShownAsIncome(item, areBalancesHidden) ? 'positive' : 'accent';
}

export function isOverdue({ status }: CalendarItem): boolean {
  return status === 'missed' || status === 'overdue';
}

function isShownAsIncome(item: CalendarItem, areBalancesHidden: boolean): boolean {
  return item.kind === 'schedule' && item.amount > 0 && !areBalancesHidden;
}
