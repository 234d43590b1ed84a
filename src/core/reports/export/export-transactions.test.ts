import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { insertDailyRows } from '../../../../test/support/insert-daily-rows';
import { createTestBudget } from '../../../../test/support/test-budget';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import { exportTransactions } from './export-transactions';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

async function exportLines(...ids) {
  return (await exportTransactions(budget.database, ids)).split('\n').slice(1, -1);
}

function insertSplit() {
  const children = [{ amount: -600, notes: 'cake' }, { amount: -400 }];
  return insertTransaction(budget, { date: '2027-01-02', amount: -1000, notes: 'party', children });
}

function insertManyRows() {
  insertDailyRows(budget, accountId, 1000);
  return Array.from({ length: 1000 }, (_, index) => `row-${index + 1}`);
}

describe('exportTransactions', () => {
  it("writes Actual's columns", async () => {
    const id = insertTransaction(budget, {
      date: '2027-01-02',
      amount: -1250,
      payeeId: insertPayee(budget, { name: 'Café "Sol", Inc.' }),
      categoryId: insertCategory(budget, { name: 'Dining', groupId: insertCategoryGroup(budget, { name: 'Fun' }) }),
      isCleared: true,
    });

    expect(await exportTransactions(budget.database, [id])).toBe(
      'Account,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared\n' +
        'Checking,2027-01-02,"Café ""Sol"", Inc.",,Fun,Dining,-12.5,0,Cleared\n',
    );
  });

  it("puts a split's total in Split_Amount and numbers its lines", async () => {
    expect(await exportLines(insertSplit())).toEqual([
      'Checking,2027-01-02,,(SPLIT INTO 2) party,,,0,-10,Not cleared',
      'Checking,2027-01-02,,(SPLIT 1 OF 2) cake,,,-6,0,Not cleared',
      'Checking,2027-01-02,,"(SPLIT 2 OF 2) ",,,-4,0,Not cleared',
    ]);
  });

  it('exports a listed split line without the other lines', async () => {
    const [line] = getTransaction(budget.database, insertSplit()).children;

    expect(await exportLines(line.id)).toEqual(['Checking,2027-01-02,,(SPLIT 1 OF 2) cake,,,-6,0,Not cleared']);
  });

  it("names the other account as a transfer's payee", async () => {
    const { sourceId } = insertTransfer(budget, { fromAccountId: accountId });

    expect(await exportLines(sourceId)).toEqual([expect.stringContaining(',Savings,')]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+1'])('keeps the notes %j as text', async (notes) => {
    const id = insertTransaction(budget, { notes });

    expect(await exportTransactions(budget.database, [id])).toContain(`,"'${notes}",`);
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();

    await exportTransactions(budget.database, insertManyRows(), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  it('stops when it is cancelled', async () => {
    const result = exportTransactions(budget.database, insertManyRows(), { signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });
});
