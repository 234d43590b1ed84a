import * as fc from 'fast-check';
import { sumAmounts } from './amount';
import { distributeAmount } from './distribute-amount';

describe('distributeAmount', () => {
  it.each([
    [800, [5000, 3000, 2000], 1, [400, 240, 160]],
    [-10000, [1, 1, 1], 1, [-3333, -3334, -3333]],
    [10000, [1, 1, 1], 100, [3300, 3400, 3300]],
    [-400, [-5000, 1000], 1, [-500, 100]],
  ])('divides %i by the weights %j with the minor unit %i', (amount, weights, minorUnit, expectedShares) => {
    expect(distributeAmount(amount, weights, minorUnit)).toEqual(expectedShares);
  });

  it('returns shares that add up to the amount', async () => {
    const weightLists = fc.array(fc.integer({ min: 1 }), { minLength: 1 });

    await fc.assert(
      fc.property(fc.integer(), weightLists, fc.constantFrom(1, 100), (amount, weights, minorUnit) => {
        expect(sumAmounts(distributeAmount(amount, weights, minorUnit), (share) => share)).toBe(amount);
      }),
    );
  });
});
