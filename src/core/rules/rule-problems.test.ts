import { ANY_TRANSACTION, createSetAction } from '../../../test/support/rule-builders';
import { findRuleProblem } from './rule-problems';

describe('findRuleProblem', () => {
  it.each([
    ['invalidCondition', { field: 'weather', op: 'is', value: 'rain' }, createSetAction('notes', 'a')],
    ['invalidPattern', { field: 'notes', op: 'matches', value: '[' }, createSetAction('notes', 'a')],
    ['invalidAction', ANY_TRANSACTION, createSetAction('account', null)],
    ['invalidAction', ANY_TRANSACTION, createSetAction('notes', 'a', { splitIndex: 1e9 })],
    ['invalidTemplate', ANY_TRANSACTION, createSetAction('notes', null, { template: '{{notes' })],
    ['formula', ANY_TRANSACTION, createSetAction('amount', null, { formula: '=1' })],
    [null, ANY_TRANSACTION, createSetAction('notes', null, { template: '{{notes}}' })],
  ])('returns %s for %j and %j', (expectedProblem, condition, action) => {
    expect(findRuleProblem({ conditions: [condition], actions: [action] })).toBe(expectedProblem);
  });
});
