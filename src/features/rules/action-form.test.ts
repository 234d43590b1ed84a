import { createSetAction } from '../../../test/support/rule-builders';
import { TEST_TODAY } from '../../../test/support/test-budget';
import { t } from '../../../test/support/test-translator';
import { createSplitAmountAction } from '../../core/domain/rules/edit-actions';
import { changeActionType, changeValueSource, findActionError, listActionOptions } from './action-form';

describe('changeValueSource', () => {
  it.each([
    ['date', null, TEST_TODAY],
    ['amount', '', 0],
    ['date', '2026-03-01', '2026-03-01'],
    ['cleared', false, false],
  ])('turns the %s %j into %j', (field, value, expectedValue) => {
    const action = createSetAction(field, value, { template: '{{notes}}' });

    expect(changeValueSource(action, 'value', TEST_TODAY)).toEqual(createSetAction(field, expectedValue, {}));
  });
});

describe('changeActionType', () => {
  it.each([
    ['setPayeeByName', '{{notes}}'],
    ['setCategory', undefined],
  ])('leaves "%s" the template %j', (typeId, expectedTemplate) => {
    const action = createSetAction('notes', '', { template: '{{notes}}' });

    expect(changeActionType(action, typeId, TEST_TODAY).options.template).toBe(expectedTemplate);
  });
});

describe('listActionOptions', () => {
  it('omits an action that the server cannot run', () => {
    const titles = listActionOptions(t, createSetAction('notes', ''), '25.10.0').map(({ title }) => title);

    expect(titles).not.toContain('Delete the transaction');
  });
});

describe('findActionError', () => {
  it.each([
    [/^This template has an error/, createSetAction('notes', '', { template: '{{notes' })],
    [/^This formula has an error/, createSetAction('notes', '', { formula: '' })],
    [/can’t calculate VLOOKUP/, createSetAction('notes', '', { formula: '=VLOOKUP(1)' })],
    [/^Choose the account/, createSetAction('account', null)],
    [/^Enter a percentage/, createSplitAmountAction(1, 'fixed-percent', NaN)],
    [/^Enter a value/, { op: 'append-notes', value: ' ' }],
  ])('matches %s for %j', (expectedError, action) => {
    expect(findActionError(t, action)).toMatch(expectedError);
  });
});
