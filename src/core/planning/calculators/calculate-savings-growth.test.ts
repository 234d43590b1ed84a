import { TEST_MONTH } from '../../../../test/support/test-budget';
import { calculateSavingsGrowth } from './calculate-savings-growth';

function calculateGrowth(terms) {
  const defaults = { annualRatePercent: 6, compoundingsPerYear: 12, monthlyDeposit: 10000, endMonth: '2037-01' };
  return calculateSavingsGrowth(100000, { kind: 'savings', ...defaults, ...terms }, TEST_MONTH);
}

describe('calculateSavingsGrowth', () => {
  it('grows 1,000.00 and 100.00 a month to 18,207.33 in 10 years at 6%', () => {
    expect(calculateGrowth({})).toMatchObject({ finalBalance: 1820733, totalInterest: 520733 });
  });

  it('adds only the deposits at a zero rate', () => {
    expect(calculateGrowth({ annualRatePercent: 0 })).toMatchObject({ finalBalance: 1300000, totalInterest: 0 });
  });

  it('earns the nominal rate in one year of yearly compounding', () => {
    expect(calculateGrowth({ compoundingsPerYear: 1, monthlyDeposit: 0, endMonth: '2028-01' }).totalInterest).toBe(
      6000,
    );
  });

  it.each([
    ['ended', { endMonth: TEST_MONTH }],
    ['outOfRange', { annualRatePercent: 500 }],
    ['outOfRange', { annualRatePercent: 0, endMonth: '9999-01' }],
  ])('returns %s for %j', (status, terms) => {
    expect(calculateGrowth(terms)).toEqual({ status });
  });
});
