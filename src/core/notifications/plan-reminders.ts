import { setHours } from 'date-fns/setHours';
import { addCalendarDays, toLocalDate, type CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import type { Amount } from '../money/amount';
import { formatMoney, type MoneyFormat } from '../money/format-money';
import type { LocalNotification } from './notification-scheduler';

export const REMINDER_ID_PREFIX = 'reminder:';

const DELIVERY_HOUR = 9;

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 50;

/** An unpaid statement or occurrence that has a reminder. */
export interface DueItem {
  /** Unique and stable. */
  id: string;
  title: string;
  dueDate: CalendarDate;
  daysBefore: number;
  /** Null while it is not known. */
  amount: Amount | null;
  isEstimate: boolean;
  path: string;
}

/**
 * The next reminders, earliest first: one `daysBefore` each due date and one on it, at 9:00 device time. Today's stay in
 * the plan all day, because Android can deliver an alarm late.
 */
export function planReminders(
  items: readonly DueItem[],
  { today, moneyFormat }: { today: CalendarDate; moneyFormat: MoneyFormat },
): LocalNotification[] {
  const startTime = toLocalDate(today).getTime();
  return items
    .flatMap((item) =>
      [...new Set([item.daysBefore, 0])].map((daysBefore) => {
        const deliveryDay = toLocalDate(addCalendarDays(item.dueDate, -daysBefore));
        return { ...item, daysBefore, deliveryTime: setHours(deliveryDay, DELIVERY_HOUR).getTime() };
      }),
    )
    .filter(({ deliveryTime }) => deliveryTime >= startTime)
    .sort((first, second) => first.deliveryTime - second.deliveryTime)
    .slice(0, MAX_REMINDER_COUNT)
    .map((reminder) => ({
      id: `${REMINDER_ID_PREFIX}${reminder.id}:${reminder.daysBefore}`,
      title: reminder.title,
      body: describeDueItem(reminder, moneyFormat),
      path: reminder.path,
      deliveryTime: reminder.deliveryTime,
    }));
}

function describeDueItem({ dueDate, daysBefore, amount, isEstimate }: DueItem, moneyFormat: MoneyFormat): string {
  const dayText = ['today', 'tomorrow'][daysBefore] ?? `on ${formatDate(dueDate, 'EEEE, MMMM d')}`;
  if (!amount || moneyFormat.isHidden) {
    return `Due ${dayText}.`;
  }
  const amountText = formatMoney(Math.abs(amount), moneyFormat, { showSymbol: true });
  return `${isEstimate ? 'About ' : ''}${amountText} is due ${dayText}.`;
}
