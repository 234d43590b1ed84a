import { getMarkShape } from './mark-appearance';

const INCOME = { kind: 'schedule', status: 'upcoming', amount: 5000 };

describe('getMarkShape', () => {
  it.each([
    ['triangle', 'income', INCOME],
    ['dot', 'a bill', { ...INCOME, amount: -5000 }],
    ['rectangle', 'a card', { kind: 'card', status: 'open' }],
    ['diamond', 'a missed date', { ...INCOME, status: 'missed' }],
  ])('returns a %s for %s', (expectedShape, _title, item) => {
    expect(getMarkShape(item, false)).toBe(expectedShape);
  });

  it('does not reveal income under Hide Balances', () => {
    expect(getMarkShape(INCOME, true)).toBe('dot');
  });
});
