import { insertAccount, insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { calculateCardData, sumLinkedTransactions } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;

beforeEach(() => {
  budget = createTestBudget();
  const accountId = insertAccount(budget);
  const loanId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
  insertTransaction(budget, { accountId, date: '2026-12-31', amount: 50000 });
  insertTransaction(budget, { accountId, date: '2027-01-02', amount: 9000 });
  insertTransaction(budget, { accountId, date: '2027-01-02', amount: -700 });
  insertTransaction(budget, { accountId, date: '2027-01-16', amount: -40 });
  insertTransaction(budget, { accountId: loanId, amount: -5 });
  insertTransfer(budget, { fromAccountId: accountId, toAccountId: loanId, amount: 2000 });
});

describe('a cash flow card on January 15, 2027', () => {
  it('sums the on-budget rows up to today, without transfers', async () => {
    expect(await calculateCardData(budget, 'cash-flow-card')).toMatchObject({
      income: { amount: 9000 },
      expenses: { amount: 700 },
      net: 8300,
    });
  });

  it.each([
    ['income', 9000],
    ['expenses', -700],
    ['transfers', -2000],
  ])('links to the transactions of its %s', async (figure, total) => {
    const data = await calculateCardData(budget, 'cash-flow-card');

    expect(await sumLinkedTransactions(budget, data[figure])).toBe(total);
  });

  it('includes earlier rows and transfers in the daily balance', async () => {
    const { points } = await calculateCardData(budget, 'cash-flow-card');

    expect([points[0], points[1], points.at(-1)]).toMatchObject([
      { key: '2027-01-01', balance: 50000 },
      { key: '2027-01-02', balance: 58300 },
      { key: '2027-01-15', balance: 56300 },
    ]);
  });

  it('has monthly points for a year', async () => {
    const { points } = await calculateCardData(budget, 'cash-flow-card', { timeFrame: { mode: 'lastYear' } });

    expect(points.at(-1)).toMatchObject({ key: '2026-12', net: 50000, balance: 50000 });
  });
});
