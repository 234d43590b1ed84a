import { t } from '../../../test/support/test-translator';
import { createTypedInput } from '../../core/foundation/money/amount-input';
import { createAmountField } from './amount-field';
import { findFormError } from './form-texts';
import { createTransactionForm, toPayeeChoice } from './transaction-form';

const NAMES = {
  accounts: { checking: { name: 'Checking', isOffBudget: false } },
  categories: {},
  payees: { toChecking: { id: 'toChecking', name: 'Checking', transferAccountId: 'checking' } },
};
const VALID_FORM = { ...createTransactionForm('checking', '2027-01-15'), amount: createAmountField(-500) };

describe('findFormError', () => {
  it.each([
    [null, {}],
    ['Enter an amount', { amount: createAmountField() }],
    ['Not a valid amount', { amount: { input: createTypedInput('7+'), isOutflow: true } }],
    ['A line has no amount', { lines: [{ amount: createAmountField(-500) }, { amount: createAmountField() }] }],
    ['Add an account first', { accountId: '' }],
    ['The account was deleted', { accountId: 'deleted' }],
    ['The category was deleted', { lines: [{ amount: createAmountField(-500), categoryId: 'deleted' }] }],
    ['The payee was deleted', { payee: toPayeeChoice('deleted') }],
    ['Choose two different accounts', { payee: toPayeeChoice('toChecking') }],
    ['The payee name is too long', { payee: { payeeId: null, newPayeeName: 'x'.repeat(201) } }],
    ['Choose a date from 1995 on', { date: '1994-12-31' }],
    ['The notes are too long', { notes: 'x'.repeat(10_001) }],
  ])('returns %j', (expectedError, edits) => {
    expect(findFormError(t, { ...VALID_FORM, ...edits }, NAMES)).toBe(expectedError);
  });
});
