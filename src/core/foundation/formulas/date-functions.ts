import { ISOWEEKNUM, NETWORKDAYS, WEEKDAY } from '@formulajs/formulajs';
import { toLocalDate, type CalendarDate } from '../dates/calendar-date';
import { getMonthStartDay, getWeekdayIndex, toDayNumber } from '../dates/day-number';
import { countMonthsBetween } from '../dates/month';
import { defineFunction, fromLibraryResult, type FunctionTable } from './define-function';
import { assertArgument, throwError, throwUnsupported } from './formula-error';
import { toInteger, toNumber, toNumbers, toText, type FormulaValue } from './formula-value';
import { fromSerialDate, parseSerialDate, toSerialDate, type SerialDate } from './serial-date';

/** `NETWORKDAYS` visits each day of its range. */
const STEPS_PER_DAY = 200;

function toDate(value: FormulaValue): CalendarDate {
  return fromSerialDate(toNumber(value));
}

function toWholeNumber(value: FormulaValue): number {
  assertArgument(Number.isInteger(toNumber(value)), 'NUM');
  return toNumber(value);
}

/** Returns day `day` of the month that is `monthOffset` months after that of `date`. Day 0 ends the month before. */
function getDayInMonth(date: CalendarDate, monthOffset: number, day: number): SerialDate {
  const dayOffset = getMonthStartDay(date, monthOffset) + day - 1 - toDayNumber(date);
  return toSerialDate(fromSerialDate(toSerialDate(date) + dayOffset));
}

function countCompleteUnits(startDate: CalendarDate, endDate: CalendarDate, unit: string): number {
  assertArgument(startDate <= endDate, 'NUM');
  const monthCount = countMonthsBetween(startDate, endDate) - (endDate.slice(8) < startDate.slice(8) ? 1 : 0);
  switch (unit) {
    case 'D':
      return toDayNumber(endDate) - toDayNumber(startDate);
    case 'M':
      return monthCount;
    case 'Y':
      return Math.floor(monthCount / 12);
    case 'YM':
      return monthCount % 12;
    default:
      return throwUnsupported(`DATEDIF(…, "${unit}")`);
  }
}

/** Week 1 contains January 1. Weeks start on Sunday for `system` 1, and on Monday for 2. */
function getWeekNumber(date: CalendarDate, system: number): number {
  if (system !== 1 && system !== 2) {
    throwUnsupported(`WEEKNUM(…, ${system})`);
  }
  const yearStartDay = toDayNumber(`${date.slice(0, 4)}-01-01`);
  const firstWeekStartDay = yearStartDay - getWeekdayIndex(yearStartDay - (system - 1));
  return Math.floor((toDayNumber(date) - firstWeekStartDay) / 7) + 1;
}

export const DATE_FUNCTIONS: FunctionTable = {
  TODAY: defineFunction([], (_args, { today }) => toSerialDate(today)),
  DATE: defineFunction([toInteger, toInteger, toInteger], ([year, month, day]) => {
    // A spreadsheet reads a small year as an offset from 1900.
    const yearOffset = year < 1899 ? year : year - 1900;
    return getDayInMonth('1900-01-01', yearOffset * 12 + month - 1, day);
  }),
  DATEVALUE: defineFunction([toText], ([text]) => Math.floor(parseSerialDate(text.trim()) ?? throwError('VALUE'))),
  YEAR: defineFunction([toDate], ([date]) => Number(date.slice(0, 4))),
  MONTH: defineFunction([toDate], ([date]) => Number(date.slice(5, 7))),
  DAY: defineFunction([toDate], ([date]) => Number(date.slice(8))),
  WEEKDAY: defineFunction([toDate, [toNumber, 1]], ([date, system]) =>
    [1, 2, 3].includes(system)
      ? fromLibraryResult(WEEKDAY(toLocalDate(date), system))
      : throwUnsupported(`WEEKDAY(…, ${system})`),
  ),
  WEEKNUM: defineFunction([toDate, [toNumber, 1]], (args) => getWeekNumber(...args)),
  ISOWEEKNUM: defineFunction([toDate], ([date]) => fromLibraryResult(ISOWEEKNUM(toLocalDate(date)))),
  EOMONTH: defineFunction([toDate, toWholeNumber], ([date, monthCount]) => getDayInMonth(date, monthCount + 1, 0)),
  EDATE: defineFunction([toDate, toWholeNumber], ([date, monthCount]) =>
    Math.min(getDayInMonth(date, monthCount, Number(date.slice(8))), getDayInMonth(date, monthCount + 1, 0)),
  ),
  DAYS: defineFunction([toDate, toDate], ([endDate, startDate]) => toDayNumber(endDate) - toDayNumber(startDate)),
  DATEDIF: defineFunction([toDate, toDate, toText], (args) => countCompleteUnits(...args)),
  NETWORKDAYS: defineFunction([toDate, toDate, [toNumbers, []]], ([startDate, endDate, holidays], { reserveSteps }) => {
    const dayCount = toDayNumber(endDate) - toDayNumber(startDate);
    reserveSteps(Math.abs(dayCount) * (holidays.length + 1) * STEPS_PER_DAY);
    const [firstDay, lastDay] = [startDate, endDate].sort().map(toLocalDate);
    const workdayCount = fromLibraryResult(
      NETWORKDAYS(firstDay, lastDay, holidays.map(fromSerialDate).map(toLocalDate)),
    );
    return dayCount < 0 ? -workdayCount : workdayCount;
  }),
};
