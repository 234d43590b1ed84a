import { insertAccount, insertCategory, insertTransaction } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  const categoryId = insertCategory(budget);
  insertTransaction(budget, { categoryId, date: '2026-09-05', amount: -9000 });
  insertTransaction(budget, { categoryId, date: '2026-10-05', amount: -10000 });
  insertTransaction(budget, { categoryId, date: '2026-11-05', amount: -11000 });
  insertTransaction(budget, { categoryId, date: '2026-12-05', amount: -90000 });
  accountId = insertAccount(budget, { name: 'Fund', isOffBudget: true });
  insertTransaction(budget, { accountId, date: '2026-09-01', amount: 1_000_000 });
});

const calculateCrossover = (meta = {}) =>
  calculateCardData(budget, 'crossover-card', { incomeAccountIds: [accountId], ...meta });

describe('the crossover card', () => {
  it.each([
    ['hampel', 10000],
    ['median', 10500],
    ['mean', 30000],
  ])('estimates the expenses by %s as %i', async (projectionType, expectedTarget) => {
    expect((await calculateCrossover({ projectionType })).targetIncome).toBe(expectedTarget);
  });

  it('counts the complete months until the contributions reach the target', async () => {
    const data = await calculateCrossover({ expectedContribution: 100_000 });

    expect([data.projection.at(-1).month, data.remainingMonthCount]).toEqual(['2028-08', 18]);
  });

  it('compounds the estimated return monthly', async () => {
    expect((await calculateCrossover({ estimatedReturn: 0.1 })).projection[11].investedBalance).toBe(1_100_000);
  });

  it('continues the past growth without an estimated return', async () => {
    insertTransaction(budget, { accountId, date: '2026-12-01', amount: 331_000 });

    expect((await calculateCrossover()).projection[0].investedBalance).toBe(1_464_100);
  });

  it('has no crossover when the balance never grows', async () => {
    expect((await calculateCrossover()).remainingMonthCount).toBeNull();
  });

  it.each([
    [undefined, { start: '2026-09', end: '2026-12' }],
    [
      { start: '2020-01', end: '2020-02', mode: 'sliding-window' },
      { start: '2026-11', end: '2026-12' },
    ],
    [
      { start: '2020-01', end: '2026-10', mode: 'static' },
      { start: '2026-09', end: '2026-10' },
    ],
  ])('limits the time frame %j to complete months', async (timeFrame, expectedRange) => {
    expect((await calculateCrossover({ timeFrame })).range).toEqual(expectedRange);
  });
});
