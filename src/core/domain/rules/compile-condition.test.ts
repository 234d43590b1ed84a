import { compileCondition } from './compile-condition';

const MONTHLY_ON_SATURDAY = {
  start: '2027-05-01',
  frequency: 'monthly',
  skipWeekend: true,
  weekendSolveMode: 'before',
};

describe('compileCondition', () => {
  it.each([
    ['notes', 'is', 'LUNCH', 'lunch', true],
    ['notes', 'contains', '%', 'lunch', false],
    ['notes', 'matches', '^\\D+$', '42', true],
    ['notes', 'matches', '(', '(', false],
    ['notes', 'hasTags', '#Work trip', '#trip#work', true],
    ['notes', 'hasTags', '#work', '#workshop', false],
    ['notes', 'hasAnyTag', '#work', '##work', false],
    ['notes', 'hasNoneOfTags', '#work #trip', '#home', true],
    ['notes', 'hasNoneOfTags', '#work #trip', '#trip', false],
    ['notes', 'hasNoneOfTags', '#', '', false],
    ['payee', 'is', null, null, true],
    ['payee', 'notOneOf', ['a'], null, false],
    ['account_group', 'is', null, null, true],
    ['category_group', 'isNot', 'a', undefined, false],
    ['amount', 'isapprox', -1000, -1075, true],
    ['amount', 'isapprox', -1000, -1076, false],
    ['amount', 'isbetween', { num1: 500, num2: -500 }, 500, true],
    ['date', 'is', '2027-01', '2027-01-31', true],
    ['date', 'is', '2027', '2026-12-31', false],
    ['date', 'isapprox', '2027-03-01', '2027-02-27', true],
    ['date', 'isapprox', '2027-03-01', '2027-02-26', false],
    ['date', 'isbetween', { num1: '2027-02-01', num2: '2027-01-01' }, '2027-02-01', true],
    ['date', 'is', MONTHLY_ON_SATURDAY, '2027-05-01', true],
    ['date', 'is', MONTHLY_ON_SATURDAY, '2027-04-30', false],
  ])('evaluates %s %s %j on %j as %s', (field, op, value, fieldValue, expectedResult) => {
    expect(compileCondition({ field, op, value })({ [field]: fieldValue })).toBe(expectedResult);
  });

  it.each([
    [{ outflow: true }, -600, true],
    [{ outflow: true }, 600, false],
    [{ inflow: true }, -600, false],
  ])('with options %j evaluates "amount lt 700" on %i as %s', (options, amount, expectedResult) => {
    expect(compileCondition({ field: 'amount', op: 'lt', value: 700, options })({ amount })).toBe(expectedResult);
  });

  it.each([
    ['constructor', 'is', 'a'],
    ['notes', 'oneOf', ['a']],
    ['notes', 'contains', ''],
    ['payee', 'oneOf', 'a'],
    ['amount', 'is', '12'],
    ['amount', 'isbetween', null],
    ['date', 'isapprox', '2027-01'],
    ['date', 'gt', '2027-02-30'],
    ['cleared', 'is', 1],
  ])('rejects %s %s %j', (field, op, value) => {
    expect(compileCondition({ field, op, value })).toBeNull();
  });
});
