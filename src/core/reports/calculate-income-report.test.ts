import { insertDelayedTransfer, insertReportTransactions } from '../../../test/support/insert-report-transactions';
import { createTestBudget } from '../../../test/support/test-budget';
import { insertCategory, insertTransaction } from '../../../test/support/builders';
import { listFilteredTransactions } from '../domain/registers/list-filtered-transactions';
import { calculateIncomeReport } from './calculate-income-report';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const readIncome = (monthCount = 6) => calculateIncomeReport(budget.database, undefined, '2027-01-15', monthCount);

async function readListTotal({ filter }) {
  return (await listFilteredTransactions(budget.database, undefined, filter)).total;
}

describe('calculateIncomeReport on 15 January 2027', () => {
  it('lists each month from the first transaction', async () => {
    const salaryId = insertCategory(budget, { name: 'Salary', isIncome: true });
    insertTransaction(budget, { date: '2026-11-30', amount: -1100 });
    insertTransaction(budget, { date: '2026-12-01', amount: 5000, categoryId: salaryId });
    insertTransaction(budget, { date: '2026-12-02', amount: -800, categoryId: insertCategory(budget) });

    expect((await readIncome()).months).toMatchObject([
      { month: '2026-11', income: { amount: 0 }, spending: { amount: 1100 }, net: -1100 },
      { month: '2026-12', income: { amount: 5000 }, spending: { amount: 800 }, net: 4200 },
      { month: '2027-01', income: { amount: 0 }, spending: { amount: 0 }, net: 0 },
    ]);
  });

  it('ignores a transaction after today', async () => {
    const categoryId = insertCategory(budget);
    insertTransaction(budget, { date: '2027-01-15', amount: -2200, categoryId });
    insertTransaction(budget, { date: '2027-01-16', amount: -330, categoryId });

    expect((await readIncome()).spending.amount).toBe(2200);
  });

  it('counts an uncategorized deposit as income', async () => {
    insertTransaction(budget, { date: '2026-12-18', amount: 700 });

    expect((await readIncome()).income.amount).toBe(700);
  });

  it('counts each side of a transfer in the spending of its own month', async () => {
    insertDelayedTransfer(budget, { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

    expect((await readIncome()).months).toMatchObject([
      { spending: { amount: 2500 } },
      { spending: { amount: -2500 } },
    ]);
  });

  it.each([
    ['income', 1],
    ['spending', -1],
  ])('gives the %s of each month and of all months a filter with the same total', async (flow, sign) => {
    insertReportTransactions(budget);
    const report = await readIncome(2);
    const reportAmounts = [report, ...report.months].map((row) => row[flow]);

    const listTotals = await Promise.all(reportAmounts.map(readListTotal));

    expect(listTotals).toEqual(reportAmounts.map(({ amount }) => sign * amount));
  });
});
