import { setHours } from 'date-fns/setHours';
import { toLocalDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, toDayNumber } from '../../foundation/dates/day-number';
import { formatDate, getMonthDayPattern, type DateFormat } from '../../foundation/dates/format-date';
import type { Amount } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { LocalNotification } from './notification-scheduler';

export const REMINDER_ID_PREFIX = 'reminder:';

const DELIVERY_HOUR = 9;

/** iOS keeps 64 pending notifications. */
export const MAX_REMINDER_COUNT = 50;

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
  { today, moneyFormat, dateFormat }: { today: CalendarDate; moneyFormat: MoneyFormat; dateFormat: DateFormat },
): LocalNotification[] {
  const firstDay = toDayNumber(today);
  return items
    .flatMap((item) =>
      [...new Set([item.daysBefore, 0])].map((daysBefore) => ({
        ...item,
        daysBefore,
        deliveryDay: toDayNumber(item.dueDate) - daysBefore,
      })),
    )
    .filter(({ deliveryDay }) => deliveryDay >= firstDay)
    .sort((first, second) => first.deliveryDay - second.deliveryDay)
    .slice(0, MAX_REMINDER_COUNT)
    .map((reminder) => ({
      id: `${REMINDER_ID_PREFIX}${reminder.id}:${reminder.daysBefore}`,
      title: reminder.title,
      body: describeDueItem(reminder, moneyFormat, dateFormat),
      path: reminder.path,
      deliveryTime: setHours(toLocalDate(fromDayNumber(reminder.deliveryDay)), DELIVERY_HOUR).getTime(),
    }));
}

function describeDueItem(
  { dueDate, daysBefore, amount, isEstimate }: DueItem,
  moneyFormat: MoneyFormat,
  dateFormat: DateFormat,
): string {
  const datePattern = `EEEE, ${getMonthDayPattern(dateFormat, 'MMMM')}`;
  const dayText = ['today', 'tomorrow'][daysBefore] ?? `on ${formatDate(dueDate, datePattern)}`;
  if (!amount || moneyFormat.isHidden) {
    return `Due ${dayText}.`;
  }
  const amountText = formatMoney(Math.abs(amount), moneyFormat, { showSymbol: true });
  return `${isEstimate ? 'About ' : ''}${amountText} is due ${dayText}.`;
}
