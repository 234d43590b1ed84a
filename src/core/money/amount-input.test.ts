import { applyAmountKey, createAmountInput, evaluateAmountInput } from './amount-input';

describe('applyAmountKey', () => {
  it.each([
    ['a digit replaces a prefilled amount', 60000, ['7', '5'], '75'],
    ['an operator continues from a prefilled amount', 60050, ['+', '5'], '600.50+5'],
    ['backspace edits a prefilled amount', 60000, ['backspace', '5'], '605'],
    ['a second operator replaces the first', 0, ['1', '+', '×', '2'], '1×2'],
    ['a second decimal point in one number is ignored', 0, ['1', '.', '5', '.'], '1.5'],
    ['a leading decimal point gets a zero', 0, ['1', '+', '.', '5'], '1+0.5'],
    ['a leading × is ignored', 0, ['×', '2'], '2'],
    ['the sign key adds a minus', 0, ['4', 'sign'], '−4'],
    ['the sign key removes a minus', -4000, ['sign'], '40'],
  ])('%s', (_title, initialAmount, keys, expectedExpression) => {
    expect(keys.reduce(applyAmountKey, createAmountInput(initialAmount)).expression).toBe(expectedExpression);
  });
});

describe('evaluateAmountInput', () => {
  it('reads an empty field as zero', () => {
    expect(evaluateAmountInput(createAmountInput())).toEqual({ status: 'valid', amount: 0 });
  });
});
