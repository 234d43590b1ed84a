import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
  setPreferences,
} from '../../../../test/support/builders';
import { insertDailyRows } from '../../../../test/support/insert-daily-rows';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { createFilter } from '../filters/filter';
import { findPageStartDate, listRegisterTransactions } from './list-register-transactions';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

async function listField(field, filter = {}) {
  const items = await listRegisterTransactions(budget.database, undefined, { accountId, ...filter });
  return items.map((item) => item[field]);
}

const searchIds = (searchText) => listField('id', { searchText });

describe('running balances', () => {
  it('count a split once', async () => {
    insertTransaction(budget, { date: '2027-01-01', amount: 20000 });
    insertTransaction(budget, { amount: -9000, children: [{ amount: -5000 }, { amount: -4000 }] });

    expect(await listField('runningBalance')).toEqual([11000, 20000]);
  });

  it('include the transactions before startDate', async () => {
    insertDailyRows(budget, accountId, 10);

    expect(await listField('runningBalance', { startDate: '2027-01-13' })).toEqual([-1000, -900]);
  });

  it('continue across chunks', async () => {
    insertDailyRows(budget, accountId, 4500);

    expect((await listField('runningBalance')).at(-1)).toBe(-100);
  });

  it('are absent from search results', async () => {
    insertTransaction(budget, { notes: 'lunch' });

    expect(await listField('runningBalance', { searchText: 'lunch' })).toEqual([undefined]);
  });

  it('ignore an amount that is not a number', async () => {
    insertTransaction(budget, { amount: 500 });
    const corruptId = insertTransaction(budget);
    runCommand(budget, (change) => change.updateRow('transactions', corruptId, { amount: 'abc' }));

    expect(await listField('runningBalance')).toEqual([500, 500]);
  });
});

describe('the status filter', () => {
  it.each([
    ['uncleared', [1]],
    ['cleared', [2]],
    ['reconciled', [3]],
    ['unreconciled', [2, 1]],
  ])('lists %s transactions', async (status, expectedAmounts) => {
    insertTransaction(budget, { amount: 1 });
    insertTransaction(budget, { amount: 2, isCleared: true });
    insertTransaction(budget, { amount: 3, isCleared: true, isReconciled: true });

    expect(await listField('amount', { status })).toEqual(expectedAmounts);
  });
});

describe('a filter', () => {
  const listAmounts = (condition, searchText = '') =>
    listField('amount', { filters: [createFilter([condition])], searchText });
  let categoryId;

  beforeEach(() => {
    categoryId = insertCategory(budget);
    const children = [{ amount: -8000, categoryId }, { amount: -7000 }];
    insertTransaction(budget, { date: '2026-12-31', amount: -15000, notes: 'party', children });
  });

  it('tests the amount of a whole split', async () => {
    expect(await listAmounts({ field: 'amount', op: 'lt', value: -10000 })).toEqual([-15000]);
  });

  it('lists only the line that has its category', async () => {
    expect(await listAmounts({ field: 'category', op: 'is', value: categoryId })).toEqual([-8000]);
  });

  it("finds that line by its parent's notes", async () => {
    expect(await listAmounts({ field: 'category', op: 'is', value: categoryId }, 'party')).toEqual([-8000]);
  });

  it('lists the dates of both conditions with "or"', async () => {
    insertTransaction(budget, { date: '2025-01-01', amount: 1 });
    const conditions = ['2026-12', '2025'].map((value) => ({ field: 'date', op: 'is', value }));

    expect(await listField('amount', { filters: [{ conditions, conditionsOp: 'or' }] })).toEqual([-15000, 1]);
  });
});

describe('a search with an operator', () => {
  it.each([
    ['>100', [25000, -10001]],
    ['> 100', [25000, -10001]],
    ['>=100', [25000, -10001, -10000]],
    ['100+', [25000, -10001, -10000]],
    ['=100', [-10000]],
    ['<100', [-5000]],
    ['<-100', [-10001]],
    ['50-100', [-10000, -5000]],
    ['$50 - $100', [-10000, -5000]],
    ['2026-12', []],
    ['!=100', []],
    ['~100', []],
    ['>>100', []],
    ['100<', []],
  ])('"%s" finds %j', async (searchText, expectedAmounts) => {
    [-5000, -10000, -10001, 25000].forEach((amount) => insertTransaction(budget, { amount }));

    expect(await listField('amount', { searchText })).toEqual(expectedAmounts);
  });

  it('also finds its text', async () => {
    const id = insertTransaction(budget, { amount: -9900, payeeId: insertPayee(budget, { name: '7-11' }) });

    expect(await searchIds('7-11')).toEqual([id]);
  });
});

describe('search', () => {
  function insertPurchase() {
    insertTransaction(budget, { amount: -99900, notes: 'Other purchase' });
    return insertTransaction(budget, {
      amount: -123456,
      payeeId: insertPayee(budget, { name: 'CAFÉ Lumière' }),
      categoryId: insertCategory(budget, { name: 'Dining Out' }),
      notes: 'Аптека Crème #Work',
    });
  }

  it('finds a payee that sorts after 6,000 others', async () => {
    const id = insertPurchase();
    budget.database.runStatement("INSERT INTO payees (id, name) SELECT key, 'Bakery' FROM json_each(?)", [
      JSON.stringify(Array.from({ length: 6000 })),
    ]);

    expect(await searchIds('lumiere')).toEqual([id]);
  });

  it.each([
    'cafe',
    'DINING',
    'аптека',
    'creme',
    '#work',
    '1234',
    '1234.5',
    '1,234.56',
    '-$1234.56',
    '١٢٣٤',
    'out cafe 1234',
  ])('finds the purchase by "%s"', async (searchText) => {
    const purchaseId = insertPurchase();

    expect(await searchIds(searchText)).toEqual([purchaseId]);
  });

  it.each(['cafe other', '1234.57', '123', '+1234.56', '%', '_', "' OR 1 --", '.*'])(
    'finds nothing for "%s"',
    async (searchText) => {
      insertPurchase();

      expect(await searchIds(searchText)).toEqual([]);
    },
  );

  it('ignores the letter case of ASCII notes', async () => {
    const id = insertTransaction(budget, { notes: '50% OFF' });

    expect(await searchIds('0% off')).toEqual([id]);
  });

  it("reads an amount in the budget's number format", async () => {
    setPreferences(budget, { numberFormat: 'dot-comma' });
    const purchaseId = insertPurchase();

    expect(await searchIds('1.234')).toEqual([purchaseId]);
  });

  it('finds a split by terms from its parent and its lines', async () => {
    const children = [
      { amount: -600, categoryId: insertCategory(budget) },
      { amount: -400, notes: 'Piñata' },
    ];
    const splitId = insertTransaction(budget, { amount: -1000, notes: 'party', children });

    expect(await searchIds('party groceries pinata')).toEqual([splitId]);
  });

  it("finds a transfer by the other account's name", async () => {
    const { sourceId } = insertTransfer(budget, { fromAccountId: accountId });

    expect(await searchIds('savings')).toEqual([sourceId]);
  });

  it("finds a merged payee's transaction by the remaining name", async () => {
    const payeeId = insertPayee(budget, { name: 'SQ 0042' });
    const targetId = insertPayee(budget, { name: 'Pine Florist' });
    const id = insertTransaction(budget, { payeeId });
    runCommand(budget, (change) => change.updateRow('payee_mapping', payeeId, { targetId }));

    expect(await searchIds('florist')).toEqual([id]);
  });

  it('reads the distinct notes once for several keystrokes', async () => {
    insertPurchase();
    await searchIds('cr');
    const selectRows = jest.spyOn(budget.database, 'selectRows');

    await searchIds('cre');

    expect(selectRows).not.toHaveBeenCalledWith(expect.stringContaining('DISTINCT'), expect.anything());
  });

  it('finds notes that changed after an earlier search', async () => {
    const id = insertPurchase();
    await searchIds('creme');

    runCommand(budget, (change) => change.updateRow('transactions', id, { notes: 'Éclair' }));

    expect(await searchIds('eclair')).toEqual([id]);
  });

  it('leaves out other accounts', async () => {
    insertTransaction(budget, { accountId: insertAccount(budget, { name: 'Cash' }), notes: 'lunch' });

    expect(await searchIds('lunch')).toEqual([]);
  });

  it('matches nothing when the text is too long', async () => {
    insertTransaction(budget, { notes: 'a' });

    expect(await searchIds('a '.repeat(5000))).toEqual([]);
  });
});

describe('findPageStartDate', () => {
  beforeEach(() => insertDailyRows(budget, accountId, 10));

  it.each([
    [undefined, '2027-01-11'],
    ['2027-01-11', '2027-01-07'],
    ['2027-01-07', undefined],
  ])('continues from %s to %s', (currentStartDate, expectedDate) => {
    expect(findPageStartDate(budget.database, accountId, 4, currentStartDate)).toBe(expectedDate);
  });
});
