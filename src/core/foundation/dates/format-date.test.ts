import { t } from '../../../../test/support/test-translator';
import { LANGUAGES } from '../i18n/languages';
import { createTranslator } from '../i18n/translator';
import { formatDate, formatMonth, formatRelativeDate, formatTime } from './format-date';

describe('formatRelativeDate', () => {
  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-03-02', 'Tomorrow'],
    ['2027-04-12', '12.04.2027'],
    ['2027-13-45', '2027-13-45'],
  ])('formats %s as "%s" on 1 March 2027', (date, expectedText) => {
    expect(formatRelativeDate(t, date, '2027-03-01', 'dd.MM.yyyy')).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each([
    ['MM/dd/yyyy', 'Apr 12'],
    ['yyyy-MM-dd', 'Apr 12'],
    ['dd.MM.yyyy', '12 Apr'],
  ])('orders day and month as %s does', (dateFormat, expectedText) => {
    expect(formatDate(t, '2027-04-12', dateFormat, 'shortMonthDay')).toBe(expectedText);
  });
});

describe('formatMonth', () => {
  it.each([
    ['de-AT', 'März 2027'],
    ['sw-KE', 'March 2027'],
  ])('formats March 2027 for the device language %s as "%s"', (languageTag, expectedText) => {
    const translator = createTranslator({ languageTag, uses24HourClock: true });

    expect(formatMonth(translator, '2027-03')).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    [true, '14:05'],
    [false, '2:05 PM'],
  ])('with uses24HourClock %s returns "%s"', (uses24HourClock, expectedText) => {
    const translator = createTranslator({ languageTag: 'en-US', uses24HourClock });

    expect(formatTime(translator, new Date('2027-03-01T14:05').getTime())).toBe(expectedText);
  });
});

describe('the translated patterns', () => {
  const STYLES = [
    'monthDay',
    'monthOrdinalDay',
    'shortMonthDay',
    'weekdayMonthDay',
    'shortWeekdayMonthDay',
    'monthDayYear',
    'shortMonthDayYear',
  ];

  it.each(LANGUAGES)('write the day of the month in %s', (languageTag) => {
    const translator = createTranslator({ languageTag, uses24HourClock: false });

    const texts = ['MM/dd/yyyy', 'dd/MM/yyyy'].flatMap((dateFormat) =>
      STYLES.map((style) => formatDate(translator, '2027-01-15', dateFormat, style)),
    );

    expect(texts.filter((text) => !text.includes('15'))).toEqual([]);
  });

  it.each(LANGUAGES)('write the year of a month in %s', (languageTag) => {
    const translator = createTranslator({ languageTag, uses24HourClock: false });

    expect(formatMonth(translator, '2027-01')).toContain('2027');
    expect(formatMonth(translator, '2027-01', 'shortMonthYear')).toContain('2027');
  });

  it.each(LANGUAGES)('write a 12-hour time in %s', (languageTag) => {
    const translator = createTranslator({ languageTag, uses24HourClock: false });

    expect(formatTime(translator, new Date('2027-01-15T21:41').getTime())).toContain('9:41');
  });
});
