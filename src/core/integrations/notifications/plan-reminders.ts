import { setHours } from 'date-fns/setHours';
import { toLocalDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, toDayNumber } from '../../foundation/dates/day-number';
import { formatDate, type DateFormat } from '../../foundation/dates/format-date';
import type { Translator } from '../../foundation/i18n/translator';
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
 * Returns the next reminders, earliest first: one `daysBefore` each due date and one on it, at 9:00 device time.
 * Today's stay in the plan all day, because Android can deliver an alarm late.
 */
export function planReminders(
  t: Translator,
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
      body: describeDueItem(t, reminder, moneyFormat, dateFormat),
      path: reminder.path,
      deliveryTime: setHours(toLocalDate(fromDayNumber(reminder.deliveryDay)), DELIVERY_HOUR).getTime(),
    }));
}

function describeDueItem(
  t: Translator,
  { dueDate, daysBefore, amount, isEstimate }: DueItem,
  moneyFormat: MoneyFormat,
  dateFormat: DateFormat,
): string {
  const date = formatDate(t, dueDate, dateFormat, 'weekdayMonthDay');
  if (!amount || moneyFormat.isHidden) {
    return selectDueText(daysBefore, {
      today: t('Due today.'),
      tomorrow: t('Due tomorrow.'),
      later: t('Due on {{date}}.', { date }),
    });
  }
  const values = { amount: formatMoney(Math.abs(amount), moneyFormat, { showSymbol: true }), date };
  if (isEstimate) {
    return selectDueText(daysBefore, {
      today: t('About {{amount}} is due today.', values),
      tomorrow: t('About {{amount}} is due tomorrow.', values),
      later: t('About {{amount}} is due on {{date}}.', values),
    });
  }
  return selectDueText(daysBefore, {
    today: t('{{amount}} is due today.', values),
    tomorrow: t('{{amount}} is due tomorrow.', values),
    later: t('{{amount}} is due on {{date}}.', values),
  });
}

function selectDueText(daysBefore: number, texts: Record<'today' | 'tomorrow' | 'later', string>): string {
  if (daysBefore === 0) {
    return texts.today;
  }
  return daysBefore === 1 ? texts.tomorrow : texts.later;
}
