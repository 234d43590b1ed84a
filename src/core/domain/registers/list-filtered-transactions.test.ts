import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
} from '../../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { listFilteredTransactions } from './list-filtered-transactions';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

async function readTotal(filter) {
  return (await listFilteredTransactions(budget.database, undefined, filter)).total;
}

describe('listFilteredTransactions', () => {
  it('counts only the split line that has the category', async () => {
    const categoryId = insertCategory(budget);
    insertTransaction(budget, { amount: -9000, children: [{ amount: -5000, categoryId }, { amount: -4000 }] });

    expect(await readTotal({ categoryId })).toBe(-5000);
  });

  it("counts a payee's split once", async () => {
    const payeeId = insertPayee(budget);
    insertTransaction(budget, { payeeId, amount: -9000, children: [{ amount: -5000 }, { amount: -4000 }] });
    insertTransaction(budget);

    expect(await readTotal({ payeeId })).toBe(-9000);
  });

  it('includes a category that was deleted into this one', async () => {
    const categoryId = insertCategory(budget);
    const snacksId = insertCategory(budget, { name: 'Snacks' });
    insertTransaction(budget, { amount: -1200, categoryId: snacksId });
    runCommand(budget, (change) => change.updateRow('category_mapping', snacksId, { transferId: categoryId }));

    expect(await readTotal({ categoryId })).toBe(-1200);
  });

  it('leaves out an off-budget row that has the category', async () => {
    const categoryId = insertCategory(budget);
    const id = insertTransaction(budget, { accountId: insertAccount(budget, { isOffBudget: true }) });
    runCommand(budget, (change) => change.updateRow('transactions', id, { category: categoryId }));

    expect(await readTotal({ categoryId })).toBe(0);
  });

  it("sums a group's categories", async () => {
    insertTransaction(budget, { categoryId: insertCategory(budget) });
    const groupId = insertCategoryGroup(budget, { name: 'Bills' });
    insertTransaction(budget, { amount: -300, categoryId: insertCategory(budget, { name: 'Rent', groupId }) });

    expect(await readTotal({ groupId })).toBe(-300);
  });

  it.each([
    ['hotel #trip', -1000],
    ['#Trip', 0],
    ['#trips', 0],
    ['##trip', 0],
  ])('gives notes "%s" a total of %d for the tag trip', async (notes, expectedTotal) => {
    insertTransaction(budget, { amount: -1000, notes });

    expect(await readTotal({ tag: 'trip' })).toBe(expectedTotal);
  });

  it("applies a parent's tag to each line once", async () => {
    const children = [{ amount: -600, notes: '#trip' }, { amount: -400 }];
    insertTransaction(budget, { amount: -1000, notes: '#trip', children });

    expect(await readTotal({ tag: 'trip' })).toBe(-1000);
  });

  it('leaves out transactions outside the date range', async () => {
    insertTransaction(budget, { date: '2026-11-30', amount: 1 });
    insertTransaction(budget, { date: '2026-12-31', amount: 20 });
    insertTransaction(budget, { date: '2027-01-01', amount: 300 });

    expect(await readTotal({ startDate: '2026-12-01', endDate: '2026-12-31' })).toBe(20);
  });
});
