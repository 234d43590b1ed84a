import { evaluateAmountExpression } from './evaluate-amount-expression';

describe('evaluateAmountExpression', () => {
  it.each([
    ['12.50+3×2', 1850],
    ['12,50+3×2', 1850],
    ['0.1+0.2', 30],
    ['10.10÷4', 253],
    ['−10.10÷4', -253],
    ['8.', 800],
    ['.5', 50],
    ['007', 700],
    ['9,4', 940],
    ['۴۷٫۵', 4750],
    ['٤٥.٠٠', 4500],
    ['10−2−3', 500],
    ['100÷5÷2', 1000],
    ['1÷3×3', 100],
    ['5×−2', -1000],
    [' 2 * 3 - 1 ', 500],
    ['−0.001', 0],
  ])('evaluates "%s" to %i', (text, amount) => {
    expect(evaluateAmountExpression(text)).toEqual({ isOk: true, value: amount });
  });

  it.each([
    '5÷0',
    '5÷0.00',
    '7+',
    '',
    '.',
    '×2',
    '1.2.3',
    '1 2',
    'abc',
    '1e3',
    '99999999999999999',
    '1+'.repeat(200) + '1',
  ])('rejects "%s"', (text) => {
    expect(evaluateAmountExpression(text).isOk).toBe(false);
  });

  it.each([
    ['5+', 'malformed'],
    ['5÷0', 'divisionByZero'],
    ['9'.repeat(20), 'tooLarge'],
  ])('rejects "%s" with the error %s', (text, expectedError) => {
    expect(evaluateAmountExpression(text).rejection).toBe(expectedError);
  });
});
