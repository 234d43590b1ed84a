import { formatCompactMoney } from './format-compact-money';

describe('formatCompactMoney', () => {
  it.each([
    [0, '0'],
    [50000, '500'],
    [-1250000, '−12,5K'],
    [12345678901200, '123,5B'],
  ])('formats %d as "%s"', (amount, expectedText) => {
    expect(formatCompactMoney(amount, { numberFormat: 'dot-comma', isHidden: false })).toBe(expectedText);
  });

  it('masks the amount with Hide Balances on', () => {
    expect(formatCompactMoney(-50000, { numberFormat: 'dot-comma', isHidden: true })).toBe('•••');
  });
});
