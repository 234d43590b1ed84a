import { t } from '../../../../test/support/test-translator';
import { describeRecurrence } from './describe-recurrence';

const createMonthlyRecurrence = (start, fields = {}) => ({ start, frequency: 'monthly', ...fields });
const LAST_DAY = { type: 'day', value: -1 };
const SECOND_FRIDAY = { type: 'FR', value: 2 };
const BEFORE_WEEKEND = { skipWeekend: true, weekendSolveMode: 'before' };

describe('describeRecurrence', () => {
  it.each([
    ['Every month on the 1st', createMonthlyRecurrence('2027-01-01')],
    ['Every 2 weeks on Friday', { start: '2027-01-08', frequency: 'weekly', interval: 2 }],
    ['Every year on March 23rd', { start: '2027-03-23', frequency: 'yearly' }],
    [
      'Every day, 3 times',
      { start: '2027-01-01', frequency: 'daily', endMode: 'after_n_occurrences', endOccurrences: 3 },
    ],
    [
      'Every month on the 2nd Friday and last day',
      createMonthlyRecurrence('2027-01-01', { patterns: [LAST_DAY, SECOND_FRIDAY] }),
    ],
    [
      'Every month on the 12th, until 06/01/2027',
      createMonthlyRecurrence('2027-01-12', { endMode: 'on_date', endDate: '2027-06-01' }),
    ],
    [
      'Every month on the 2nd to last day',
      createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'day', value: -2 }] }),
    ],
    [
      'Every month on the last Sunday',
      createMonthlyRecurrence('2027-01-01', { patterns: [{ type: 'SU', value: -1 }] }),
    ],
    ['Every month on the 6th, weekends move to Friday', createMonthlyRecurrence('2027-01-06', BEFORE_WEEKEND)],
  ])('returns "%s"', (expectedText, recurrence) => {
    expect(describeRecurrence(t, recurrence, 'MM/dd/yyyy')).toBe(expectedText);
  });

  it('starts inline text in lower case', () => {
    expect(describeRecurrence(t, createMonthlyRecurrence('2027-01-01'), 'MM/dd/yyyy', 'inline')).toBe(
      'every month on the 1st',
    );
  });

  it('puts the day first when dateFormat does', () => {
    expect(describeRecurrence(t, { start: '2027-03-23', frequency: 'yearly' }, 'dd/MM/yyyy')).toBe(
      'Every year on 23rd March',
    );
  });
});
