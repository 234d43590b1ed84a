import type { Translator } from '../../core/foundation/i18n/translator';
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

/** Returns the meaning of the mark of `item`, for the legend. */
export function describeMark(t: Translator, item: CalendarItem, areBalancesHidden: boolean): string {
  const shape = getMarkShape(item, areBalancesHidden);
  if (item.status === 'paid') {
    return shape === 'triangle' ? t('Received') : t('Paid');
  }
  if (item.status === 'carriedOver') {
    return t('Carried over');
  }
  const dotText = areBalancesHidden ? t('Scheduled') : t('Bill');
  return { dot: dotText, triangle: t('Income'), rectangle: t('Card due'), diamond: t('Missed') }[shape];
}

export function isOverdue({ status }: CalendarItem): boolean {
  return status === 'missed' || status === 'overdue';
}

function isShownAsIncome(item: CalendarItem, areBalancesHidden: boolean): boolean {
  return item.kind === 'schedule' && item.amount > 0 && !areBalancesHidden;
}
