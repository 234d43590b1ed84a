import { applyFieldKey, createAmountField, getFieldAmount, isOutflowResult } from './amount-field';

const MODE = { isCentsFirst: false, minorUnit: 1, isHidden: false };

const applyKeys = (keys, field = createAmountField()) =>
  keys.reduce((currentField, key) => applyFieldKey(currentField, key, MODE), field);

describe('applyFieldKey', () => {
  it.each([
    ['starts as an outflow', ['5'], -500],
    ['reverses the direction with the sign key', ['5', 'sign'], 500],
    ['reads a leading minus as an outflow', ['−', '5'], -500],
    ['reads a leading minus as an outflow after the sign key', ['sign', '−', '5'], -500],
    ['reads a leading plus as an inflow', ['+', '5'], 500],
    ['applies the direction to the whole expression', ['−', '5', '+', '3'], -800],
  ])('%s', (_title, keys, expectedAmount) => {
    expect(getFieldAmount(applyKeys(keys))).toBe(expectedAmount);
  });

  it('adds to a prefilled outflow', () => {
    expect(getFieldAmount(applyKeys(['+', '3'], createAmountField(-500)))).toBe(-800);
  });
});

describe('isOutflowResult', () => {
  it.each([
    [[], true],
    [['sign'], false],
    [['5', '−'], true],
    [['5', '−', '8'], false],
  ])('after the keys %j is %s', (keys, expected) => {
    expect(isOutflowResult(applyKeys(keys))).toBe(expected);
  });
});
