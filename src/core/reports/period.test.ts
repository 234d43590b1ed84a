import { t } from '../../../test/support/test-translator';
import { formatPeriod, getComparedPeriods, validatePeriod } from './period';

function parsePeriod(text) {
  const [startDate, endDate] = text.split('/');
  return { startDate, endDate };
}

describe('getComparedPeriods', () => {
  it.each([
    ['2024-03-01/2024-03-31', '2027-01-15', '2024-02-01/2024-02-29'],
    ['2027-03-01/2027-03-31', '2027-03-30', '2027-02-01/2027-02-28'],
    ['2027-02-01/2027-02-28', '2027-02-28', '2027-01-01/2027-01-31'],
    ['2027-01-01/2027-12-31', '2027-01-15', '2026-01-01/2026-01-15'],
    ['2026-11-01/2027-01-31', '2027-01-15', '2026-08-01/2026-10-15'],
    ['2027-01-03/2027-01-09', '2027-01-15', '2026-12-27/2027-01-02'],
    ['2027-01-11/2027-01-20', '2027-01-15', '2027-01-01/2027-01-10'],
  ])('compares %s on %s with %s', (periodText, today, expectedText) => {
    expect(getComparedPeriods(parsePeriod(periodText), today).previous).toEqual(parsePeriod(expectedText));
  });

  it('keeps a custom end date that is after today', () => {
    const period = parsePeriod('2027-01-05/2027-01-28');

    expect(getComparedPeriods(period, '2027-01-15').current).toEqual(period);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-01-01/2027-01-31', 'January 2027'],
    ['2026-01-01/2026-12-31', '2026'],
    ['2026-02-01/2027-01-31', 'Feb 2026 – Jan 2027'],
    ['2027-01-01/2027-01-15', '1 Jan – 15 Jan 2027'],
    ['2026-12-20/2027-01-15', '20 Dec 2026 – 15 Jan 2027'],
    ['2027-01-15/2027-01-15', '15 Jan 2027'],
    ['2027-02-01/2027-01-15', 'Starts 1 Feb 2027'],
  ])('formats %s as "%s"', (periodText, expectedText) => {
    expect(formatPeriod(t, parsePeriod(periodText), 'dd.MM.yyyy')).toBe(expectedText);
  });
});

describe('validatePeriod', () => {
  it('accepts a single day', () => {
    expect(validatePeriod(parsePeriod('2027-01-15/2027-01-15')).isOk).toBe(true);
  });

  it.each([
    ['2027-01-15/2027-01-14', 'endsBeforeStart'],
    ['0027-01-15/2027-01-15', 'previousPeriodTooEarly'],
    ['2027-01-15/9999-12-31', 'previousPeriodTooEarly'],
  ])('rejects %s with %s', (periodText, rejection) => {
    expect(validatePeriod(parsePeriod(periodText))).toEqual({ isOk: false, rejection });
  });
});
