import { t } from '../../../../test/support/test-translator';
import { addCalendarDays, fromStoredDate, toCalendarDate, toStoredDate } from './calendar-date';
import { formatDate } from './format-date';
import { getMonth } from './month';

// test/commands/time-zones.test.ts also runs this file in other time zones and with the Persian calendar.
describe('calendar dates', () => {
  it.each([
    ['2027-03-01T07:15', 20270301],
    ['2027-02-28T23:30', 20270228],
  ])('stores a purchase at local time %s as %i', (localTime, expectedDate) => {
    expect(toStoredDate(toCalendarDate(new Date(localTime)))).toBe(expectedDate);
  });

  it('formats the stored date 20270412 as 12 April 2027', () => {
    expect(formatDate(t, fromStoredDate(20270412), 'dd/MM/yyyy', 'monthDayYear')).toBe('12 April 2027');
  });

  it('assigns the stored date 20270412 to month 2027-04', () => {
    expect(getMonth(fromStoredDate(20270412))).toBe('2027-04');
  });

  it.each([
    ['2027-04-03', '2027-04-04'],
    ['2027-04-04', '2027-04-05'],
    ['2027-09-04', '2027-09-05'],
    ['2027-09-05', '2027-09-06'],
  ])('adds a day to %s across a change of daylight saving time', (date, expectedDate) => {
    expect(addCalendarDays(date, 1)).toBe(expectedDate);
  });
});
