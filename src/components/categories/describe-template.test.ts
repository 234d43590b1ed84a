import { t } from '../../../test/support/test-translator';
import { maskNumbers } from '../../core/foundation/money/mask-numbers';
import { parseTemplateLine } from '../../core/planning/templates/parse-template-line';
import { describeTemplate } from './describe-template';

const describeLine = (line, maskText = String) =>
  describeTemplate(
    t,
    parseTemplateLine(line),
    { formatAmount: (amount) => `$${amount / 100}`, maskText },
    'MM/dd/yyyy',
  );

describe('describeTemplate', () => {
  it.each([
    ['#template 50 up to 9 per day', '$50 every month, up to $9 a day'],
    ['#template 20 repeat every 2 weeks starting 2027-01-04', '$20 every 2 weeks from 01/04/2027'],
    ['#template 90 by 2027-12 repeat every 24 months', 'Save $90 by December 2027, every 2 years'],
    ['#template 90 by 2027-12 spend from 2027-10', 'Save $90 by December 2027, spending from October 2027'],
    ['#template 10% of previous Salary', '10% of Salary in the previous month'],
    ['#template schedule full Rent [decrease 5]', 'Cover the schedule “Rent”, less $5'],
    ['#template average 8 weeks on friday', 'The average of 8 weeks each Friday'],
    ['#template copy from 1 months ago', 'The amount from 1 month earlier'],
    ['#template up to 20 per week starting 2027-01-04', 'Refill, up to $20 a week'],
    ['#template 3 repeat every day starting 2027-01-04', '$3 every day from 01/04/2027'],
    ['#template 90 by 2027-12 repeat every year', 'Save $90 by December 2027, every year'],
    ['#template remainder 2', '2 shares of what’s left'],
  ])('describes %j as "%s"', (line, expectedText) => {
    expect(describeLine(line)).toBe(expectedText);
  });

  it('identifies an invalid goal_def element by its number', () => {
    const template = { type: 'error', line: '', elementNumber: 2 };

    expect(describeTemplate(t, template, { maskText: String }, 'MM/dd/yyyy')).toBe('Can’t read “Template 2”');
  });

  it('masks a grouped number of an unreadable line as one amount with Hide Balances on', () => {
    expect(describeLine('#template 1’250’000', maskNumbers)).toBe('Can’t read “#template •••”');
  });
});
