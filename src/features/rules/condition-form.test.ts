import { TEST_TODAY } from '../../../test/support/test-budget';
import { t } from '../../../test/support/test-translator';
import {
  changeConditionDirection,
  changeConditionOperator,
  findConditionError,
  listOperatorOptions,
} from './condition-form';

describe('changeConditionDirection', () => {
  const createCondition = (value, options = undefined) => ({ field: 'amount', op: 'is', value, options });

  it.each([
    [createCondition(-5000), 'outflow', 5000],
    [createCondition({ num1: -7000, num2: -5000 }), 'outflow', { num1: 7000, num2: 5000 }],
    [createCondition(5000, { outflow: true }), 'inflow', 5000],
    [createCondition(5000, { outflow: true }), 'either', -5000],
    [createCondition(-5000), 'either', -5000],
  ])('gives %j as %s the value %j', (condition, direction, expectedValue) => {
    expect(changeConditionDirection(condition, direction).value).toEqual(expectedValue);
  });
});

describe('changeConditionOperator', () => {
  it.each([
    [{ field: 'payee', op: 'is', value: 'a' }, 'oneOf', ['a']],
    [{ field: 'payee', op: 'oneOf', value: ['a', 'b'] }, 'isNot', 'a'],
    [{ field: 'amount', op: 'is', value: 500 }, 'isbetween', { num1: 500, num2: 500 }],
    [{ field: 'date', op: 'is', value: '2026-03' }, 'gt', TEST_TODAY],
    [{ field: 'cleared', op: 'is', value: false }, 'is', false],
  ])('gives %j with %s the value %j', (condition, operator, expectedValue) => {
    expect(changeConditionOperator(condition, operator, TEST_TODAY).value).toEqual(expectedValue);
  });
});

describe('listOperatorOptions', () => {
  it.each([
    ['27.1.0', true],
    ['26.10.0', false],
  ])('on server %s includes hasNoneOfTags: %s', (serverVersion, isIncluded) => {
    const options = listOperatorOptions(t, { field: 'notes', op: 'is' }, serverVersion);

    expect(options.some(({ id }) => id === 'hasNoneOfTags')).toBe(isIncluded);
  });
});

describe('findConditionError', () => {
  it.each([
    ['Choose the payee.', { field: 'payee', op: 'is' }],
    ['Enter a value.', { field: 'notes', op: 'contains', value: '' }],
    ['Enter a tag, such as #work.', { field: 'notes', op: 'hasTags', value: '#' }],
    [null, { field: 'payee', op: 'is', value: null }],
  ])('returns %j for %j', (expectedError, condition) => {
    expect(findConditionError(t, condition)).toBe(expectedError);
  });
});
