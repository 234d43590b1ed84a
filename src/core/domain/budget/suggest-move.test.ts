import { suggestMove } from './suggest-move';

describe('suggestMove', () => {
  it.each([
    [500, 1000, { sourceId: 'food', amount: 500 }],
    [0, 1000, { sourceId: null, targetId: 'food', amount: 0 }],
    [-300, 1000, { sourceId: null, targetId: 'food', amount: 300 }],
    [-3000, 1000, { sourceId: null, targetId: 'food', amount: 1000 }],
    [-300, 0, { targetId: 'food', amount: 300 }],
  ])('for a balance of %i and a To Budget of %i is %j', (balance, toBudget, expectedMove) => {
    const endpoints = [
      { id: null, balance: toBudget },
      { id: 'food', balance },
    ];

    expect(suggestMove(endpoints, 'food')).toEqual(expectedMove);
  });
});
