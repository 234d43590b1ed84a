import { explainDifference } from './explain-difference';

const UNCLEARED_ROWS = [
  { id: 'newCoffee', amount: -450 },
  { id: 'refund', amount: 2000 },
  { id: 'dinner', amount: -1650 },
  { id: 'lunch', amount: -1200 },
  { id: 'oldCoffee', amount: -450 },
  { id: 'returnedItem', amount: -2000 },
];

describe('explainDifference', () => {
  it.each([
    ['prefers one transaction to a pair', -1650, ['dinner']],
    ['prefers the older of two equal transactions', -450, ['oldCoffee']],
    ['finds two equal transactions', -900, ['newCoffee', 'oldCoffee']],
    ['finds an inflow and an outflow', 800, ['refund', 'lunch']],
    ['never uses one transaction twice', -2400, []],
    ['suggests nothing for a difference of zero', 0, []],
  ])('%s', (_title, difference, expectedIds) => {
    expect(explainDifference(UNCLEARED_ROWS, difference)).toEqual(expectedIds);
  });
});
