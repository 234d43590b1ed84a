import type { CalendarDate } from './calendar-date';

/** A Gregorian month, as `YYYY-MM`. String order is date order. */
export type Month = string;

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 7);
}

/** Returns `month` as the integer `YYYYMM`, which Actual stores. */
export function toStoredMonth(month: Month): number {
  return Number(month.replace('-', ''));
}

export function fromStoredMonth(storedMonth: number): Month {
  const digits = String(storedMonth).padStart(6, '0');
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}`;
}

function toMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = toMonthIndex(month) + monthCount;
  return fromStoredMonth(Math.floor(monthIndex / 12) * 100 + (monthIndex % 12) + 1);
}

/** Returns `endMonth` minus `startMonth`, which is negative when `endMonth` is earlier. */
export function countMonthsBetween(startMonth: Month, endMonth: Month): number {
  return toMonthIndex(endMonth) - toMonthIndex(startMonth);
}

/** Returns the months from `firstMonth` to `lastMonth` inclusive. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  return Array.from({ length: countMonthsBetween(firstMonth, lastMonth) + 1 }, (_, index) =>
    addMonths(firstMonth, index),
  );
}
