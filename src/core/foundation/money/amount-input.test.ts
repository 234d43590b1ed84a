import { applyAmountKey, createAmountInput, evaluateAmountInput, setPrefilledAmount } from './amount-input';

const DEFAULT_MODE = { isCentsFirst: false, minorUnit: 1, isHidden: false };

const applyKeys = (initialAmount, keys, mode) =>
  keys.reduce(
    (input, key) => applyAmountKey(input, key, { ...DEFAULT_MODE, ...mode }),
    createAmountInput(initialAmount),
  );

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
    ['a number replaces a prefilled amount and keeps the chosen minus', 22369, ['sign', '2', '5'], '−25'],
    ['a number replaces the minus of a prefilled amount', -22369, ['2', '5'], '25'],
  ])('%s', (_title, initialAmount, keys, expectedExpression) => {
    expect(applyKeys(initialAmount, keys).expression).toBe(expectedExpression);
  });

  it.each([
    [['2', '5'], '−25'],
    [['sign', '2', '5'], '25'],
  ])('with isNegativeByDefault, turns the keys %j into "%s"', (keys, expectedExpression) => {
    expect(applyKeys(-22369, keys, { isNegativeByDefault: true }).expression).toBe(expectedExpression);
  });

  it('clears a hidden prefilled amount on backspace', () => {
    expect(applyKeys(22369, ['backspace'], { isHidden: true }).expression).toBe('');
  });
});

describe('setPrefilledAmount', () => {
  it('keeps the text that was typed after the old amount', () => {
    expect(setPrefilledAmount(applyKeys(60050, ['+', '5']), -700).expression).toBe('−7+5');
  });
});

describe('evaluateAmountInput', () => {
  it('reads an empty field as zero', () => {
    expect(evaluateAmountInput(createAmountInput())).toEqual({ isOk: true, value: 0 });
  });

  it('rounds a calculation to the minor unit', () => {
    const input = applyKeys(0, ['1', '00', '000', '÷', '3'], { minorUnit: 100 });

    expect(evaluateAmountInput(input).value).toBe(33_333_00);
  });

  it('does not round a prefilled amount', () => {
    expect(evaluateAmountInput(applyKeys(33, ['sign'], { minorUnit: 100 })).value).toBe(-33);
  });
});

describe('applyAmountKey with isCentsFirst', () => {
  it.each([
    ['the first digit is a cent', 0, ['5'], '0.05'],
    ['digits shift in from the right', 0, ['1', '2', '5', '0'], '12.50'],
    ['the double zero shifts twice', 0, ['7', '00'], '7.00'],
    ['a leading zero is an amount of zero', 0, ['0'], '0.00'],
    ['backspace shifts a digit out', 0, ['1', '2', '5', 'backspace'], '0.12'],
    ['backspace on the last digit empties the field', 0, ['5', 'backspace'], ''],
    ['backspace removes an operator', 0, ['5', '+', 'backspace'], '0.05'],
    ['backspace shifts a prefilled whole amount', 60000, ['backspace'], '60.00'],
    ['a digit replaces a prefilled amount', 60000, ['7'], '0.07'],
    ['an added amount is entered cents first', 0, ['5', '+', '2', '5'], '0.05+0.25'],
    ['a multiplier is a plain number', 0, ['3', '5', '0', '×', '2'], '3.50×2'],
  ])('%s', (_title, initialAmount, keys, expectedExpression) => {
    expect(applyKeys(initialAmount, keys, { isCentsFirst: true }).expression).toBe(expectedExpression);
  });
});
