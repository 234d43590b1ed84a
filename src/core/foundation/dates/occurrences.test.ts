import { findNextOccurrence, listOccurrences } from './occurrences';
import { isRecurrence } from './recurrence';

const createMonthlyRecurrence = (start, fields = {}) => ({ start, frequency: 'monthly', ...fields });
const LAST_DAY = { type: 'day', value: -1 };
const SECOND_FRIDAY = { type: 'FR', value: 2 };
const BEFORE_WEEKEND = { skipWeekend: true, weekendSolveMode: 'before' };

describe('listOccurrences', () => {
  it('returns `limit` dates when weekends merge into one date', () => {
    const recurrence = { start: '2020-01-01', frequency: 'daily', ...BEFORE_WEEKEND };

    expect(listOccurrences(recurrence, '2027-01-02', '9999-12-31', 100)).toHaveLength(100);
  });

  it.each([
    [
      'moves day 31 to the end of a short month',
      createMonthlyRecurrence('2027-01-31'),
      ['2027-01-31', '2027-02-28', '2027-03-31'],
    ],
    [
      'moves day pattern 30 to the end of February',
      createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'day', value: 30 }] }),
      ['2027-01-30', '2027-02-28', '2027-03-30'],
    ],
    [
      'counts occurrences across all patterns',
      createMonthlyRecurrence('2027-01-01', {
        patterns: [LAST_DAY, SECOND_FRIDAY],
        endMode: 'after_n_occurrences',
        endOccurrences: 3,
      }),
      ['2027-01-08', '2027-01-31', '2027-02-12'],
    ],
    [
      'leaves out a pattern day before the start',
      createMonthlyRecurrence('2027-02-13', { patterns: [SECOND_FRIDAY] }),
      ['2027-03-12'],
    ],
    [
      'skips a month without a fifth Friday',
      createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'FR', value: 5 }] }),
      ['2027-01-29'],
    ],
    [
      'includes the end date',
      { start: '2027-01-04', frequency: 'weekly', interval: 2, endMode: 'on_date', endDate: '2027-01-18' },
      ['2027-01-04', '2027-01-18'],
    ],
    [
      'ignores the end fields of another end mode',
      createMonthlyRecurrence('2027-02-10', { endMode: 'never', endOccurrences: 1, endDate: '2027-02-10' }),
      ['2027-02-10', '2027-03-10'],
    ],
    [
      'lists shifted days once',
      { start: '2027-03-26', frequency: 'daily', ...BEFORE_WEEKEND },
      ['2027-03-26', '2027-03-29', '2027-03-30', '2027-03-31'],
    ],
  ])('%s', (_title, recurrence, expectedDates) => {
    expect(listOccurrences(recurrence, '2027-01-01', '2027-03-31')).toEqual(expectedDates);
  });

  it('moves a yearly February 29 to February 28 in common years', () => {
    const recurrence = { start: '2024-02-29', frequency: 'yearly' };

    expect(listOccurrences(recurrence, '2027-01-01', '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
  });

  it('includes an occurrence that the weekend shift moves into the range', () => {
    expect(listOccurrences(createMonthlyRecurrence('2027-05-01', BEFORE_WEEKEND), '2027-04-01', '2027-04-30')).toEqual([
      '2027-04-30',
    ]);
  });
});

describe('findNextOccurrence', () => {
  it.each([
    ['returns the given date when it is an occurrence', createMonthlyRecurrence('2020-01-06'), '2027-02-06'],
    [
      'advances past an occurrence that was moved to Friday',
      createMonthlyRecurrence('2027-01-06', BEFORE_WEEKEND),
      '2027-03-05',
    ],
    [
      'advances past a whole weekend of a daily recurrence',
      { start: '2027-01-01', frequency: 'daily', ...BEFORE_WEEKEND },
      '2027-02-08',
    ],
    [
      'returns null after the last occurrence',
      createMonthlyRecurrence('2026-12-06', { endMode: 'after_n_occurrences', endOccurrences: 2 }),
      null,
    ],
    [
      'returns null for a pattern that never occurs',
      createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'FR', value: 6 }] }),
      null,
    ],
    [
      'returns null when the interval passes the year 9999',
      createMonthlyRecurrence('2027-01-01', { interval: 1e15 }),
      null,
    ],
  ])('%s', (_title, recurrence, expectedDate) => {
    expect(findNextOccurrence(recurrence, '2027-02-06')).toBe(expectedDate);
  });
});

describe('isRecurrence', () => {
  it.each([
    ['an impossible start', createMonthlyRecurrence('2027-02-30')],
    ['an unknown frequency', { start: '2027-01-01', frequency: 'hourly' }],
    ['a negative interval', createMonthlyRecurrence('2027-01-01', { interval: -1 })],
    ['day 0', createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'day', value: 0 }] })],
    ['an unreadable end date', createMonthlyRecurrence('2027-01-01', { endMode: 'on_date', endDate: 'soon' })],
    ['null', null],
  ])('rejects %s', (_title, value) => {
    expect(isRecurrence(value)).toBe(false);
  });
});
