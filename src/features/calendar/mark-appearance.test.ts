import { t } from '../../../test/support/test-translator';
import { describeMark, getMarkShape } from './mark-appearance';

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

describe('describeMark', () => {
  it.each([
    ['Income', INCOME],
    ['Received', { ...INCOME, status: 'paid' }],
    ['Bill', { ...INCOME, amount: -5000 }],
    ['Card due', { kind: 'card', status: 'open' }],
  ])('returns "%s" for %j', (expectedText, item) => {
    expect(describeMark(t, item, false)).toBe(expectedText);
  });
});
