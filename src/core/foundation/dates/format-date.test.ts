import { formatDate, formatRelativeDate, getMonthDayPattern } from './format-date';

describe('formatRelativeDate', () => {
  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-03-02', 'Tomorrow'],
    ['2027-04-12', '12.04.2027'],
    ['2027-13-45', '2027-13-45'],
  ])('formats %s as "%s" on 1 March 2027', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-03-01', 'dd.MM.yyyy')).toBe(expectedText);
  });
});

describe('getMonthDayPattern', () => {
  it.each([
    ['MM/dd/yyyy', 'Apr 12'],
    ['yyyy-MM-dd', 'Apr 12'],
    ['dd.MM.yyyy', '12 Apr'],
  ])('follows the order of %s', (dateFormat, expectedText) => {
    expect(formatDate('2027-04-12', getMonthDayPattern(dateFormat))).toBe(expectedText);
  });
});
