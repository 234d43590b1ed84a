import {
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
  readAccount,
  readCategoryMonth,
  readMonth,
} from '../../../../test/support/builders';
import { createConflictFixture, listNoticeReasons, listViolations } from '../../../../test/support/conflict-builders';
import { insertSharedPurchase, readDebtBalances } from '../../../../test/support/debt-builders';
import { createTestBudget, runCommand, TEST_MONTH, TEST_TODAY } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { getCategoryStatus } from '../budget/category-progress';
import { getBudgetView } from '../budget/get-budget-view';
import { listOverspentCategories } from '../budget/move-endpoints';
import { findCategory, listCategoryGroups } from '../categories/list-category-groups';
import { suggestPayees } from '../payees/suggest-payees';
import { learnCategories } from '../rules/learn-categories';
import { listRules } from '../rules/rule-queries';
import { findLastCategoryId } from '../transactions/suggest-categories';
import { recordRepayment, writeOffDebt } from './debt-commands';
import { listDebts } from './list-debts';
import { acceptRepaymentOffer, declineRepaymentOffer, listRepaymentOffers } from './repayment-offers';

function insertRepayment(budget, { debtorId, accountId }, amount, date = TEST_TODAY) {
  runCommand(budget, (change) => recordRepayment(change, { debtorId, accountId, amount, date }));
}

function writeOffFirstDebt(budget, categoryId) {
  runCommand(budget, (change) => writeOffDebt(change, listDebts(budget.database)[0], categoryId));
}

const listOffers = ({ database }) => listRepaymentOffers(database, TEST_TODAY);

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('listDebts', () => {
  it('totals the lines of each debtor', () => {
    insertSharedPurchase(budget, { amount: 1000 });
    insertSharedPurchase(budget, { amount: 2000 });
    insertSharedPurchase(budget, { amount: 500, debtorName: 'Employer' });

    expect(readDebtBalances(budget)).toEqual({ Employer: 500, Sam: 3000 });
  });

  it('gives an item the merchant and the notes of its purchase', () => {
    insertSharedPurchase(budget, { notes: 'Birthday' });

    expect(listDebts(budget.database)[0].items).toMatchObject([{ merchantName: 'Noodle House', notes: 'Birthday' }]);
  });

  it('omits the items before the balance was last 0', () => {
    insertRepayment(budget, insertSharedPurchase(budget, { date: '2027-01-02' }), 4250, '2027-01-03');

    insertSharedPurchase(budget, { amount: 700 });

    expect(listDebts(budget.database)[0].items).toMatchObject([{ amount: 700 }]);
  });
});

describe('the owed category', () => {
  it('is not overspent', () => {
    insertSharedPurchase(budget);

    expect(listOverspentCategories(readMonth(budget))).toEqual([]);
  });

  it('has a neutral status on the Budget tab', () => {
    const { owedCategoryId } = insertSharedPurchase(budget);

    const { groups } = getBudgetView(budget.database, TEST_MONTH, TEST_MONTH);

    expect(getCategoryStatus(findCategory(groups, owedCategoryId))).toBe('neutral');
  });

  it.each(['2027-01', '2030-01'])('carries a purchase of 2026 to %s', (month) => {
    const { owedCategoryId } = insertSharedPurchase(budget, { date: '2026-10-05' });

    expect(readCategoryMonth(budget, owedCategoryId, month).balance).toBe(-4250);
  });

  it('is created again after a deletion', () => {
    writeRow(budget, 'categories', insertSharedPurchase(budget).owedCategoryId, { tombstone: 1 });

    insertSharedPurchase(budget, { amount: 700 });

    expect(readDebtBalances(budget)).toEqual({ Sam: 700 });
  });

  it('is not learned as a rule for the debtor', () => {
    insertSharedPurchase(budget);
    insertSharedPurchase(budget);
    const { transactionId } = insertSharedPurchase(budget);

    runCommand(budget, (change) => learnCategories(change, [transactionId]));

    expect(listRules(budget.database)).toEqual([]);
  });

  it('is not the default category of the debtor', () => {
    expect(findLastCategoryId(budget.database, insertSharedPurchase(budget).debtorId, true)).toBeNull();
  });

  it('does not make the debtor a suggested payee', () => {
    insertSharedPurchase(budget);

    expect(suggestPayees(budget.database, null)).toMatchObject([{ name: 'Noodle House' }]);
  });
});

describe('recordRepayment', () => {
  it('counts two equal repayments that one device records', () => {
    const purchase = insertSharedPurchase(budget);

    insertRepayment(budget, purchase, 1000);
    insertRepayment(budget, purchase, 1000);

    expect(readDebtBalances(budget)).toEqual({ Sam: 2250 });
  });
});

describe('writeOffDebt', () => {
  it('spends the rest from the category in the current month', () => {
    const categoryId = insertCategory(budget, { name: 'Gifts' });
    insertRepayment(budget, insertSharedPurchase(budget, { date: '2026-12-05' }), 4000);

    writeOffFirstDebt(budget, categoryId);

    expect(readCategoryMonth(budget, categoryId).spent).toBe(-250);
    expect(readDebtBalances(budget)).toEqual({});
  });

  it('changes no account balance', () => {
    const { accountId } = insertSharedPurchase(budget);

    writeOffFirstDebt(budget, insertCategory(budget));

    expect(readAccount(budget, accountId).balance).toBe(-8500);
  });
});

describe('listRepaymentOffers, for items of 42.50 and 10.00', () => {
  beforeEach(() => {
    insertSharedPurchase(budget, { date: '2027-01-05' });
    insertSharedPurchase(budget, { date: '2027-01-06', amount: 1000 });
  });

  it.each([
    [1, 'equals the balance', { amount: 5250 }],
    [1, 'equals an item', { amount: 1000 }],
    [1, 'names the debtor', { amount: 2000, importedPayee: 'ZELLE FROM SAM*0042' }],
    [0, 'has the name inside a word', { amount: 2000, importedPayee: 'SAMSUNG' }],
    [0, 'exceeds the balance', { amount: 300000, importedPayee: 'SAM' }],
    [0, 'precedes the debt', { amount: 5250, date: '2027-01-04' }],
  ])('returns %i offers for an uncategorized deposit that %s', (expectedCount, _title, fields) => {
    insertTransaction(budget, fields);

    expect(listOffers(budget)).toHaveLength(expectedCount);
  });

  it('does not offer a transfer', () => {
    insertTransfer(budget, { amount: 5250 });

    expect(listOffers(budget)).toEqual([]);
  });

  it('offers the deposit of one debtor to no other', () => {
    const { debtorId } = insertSharedPurchase(budget, { debtorName: 'Employer', amount: 5250 });

    insertTransaction(budget, { amount: 5250, payeeId: debtorId });

    expect(listOffers(budget)).toMatchObject([{ debtorName: 'Employer' }]);
  });

  it('leaves the debt open until the offer is accepted', () => {
    insertTransaction(budget, { amount: 5250, notes: 'Sam' });

    expect(readDebtBalances(budget)).toEqual({ Sam: 5250 });
  });

  it('reduces the debt by an accepted deposit', () => {
    insertTransaction(budget, { amount: 1000, payeeId: insertPayee(budget, { name: 'Payment App' }) });

    runCommand(budget, (change) => acceptRepaymentOffer(change, listOffers(budget)[0]));

    expect(readDebtBalances(budget)).toEqual({ Sam: 4250 });
  });

  it('does not repeat a declined offer', () => {
    insertTransaction(budget, { amount: 5250 });

    runCommand(budget, (change) => declineRepaymentOffer(change, listOffers(budget)[0]));

    expect(listOffers(budget)).toEqual([]);
  });
});

describe('two offline devices', () => {
  function createSyncedDebt() {
    const fixture = createConflictFixture();
    const purchase = insertSharedPurchase(fixture.first);
    fixture.syncClients(fixture.first, fixture.second);
    return { ...fixture, purchase };
  }

  it('create one category and one debtor, without a notice', () => {
    const { first, second, syncClients } = createConflictFixture();
    insertSharedPurchase(first, { amount: 1000 });
    insertSharedPurchase(second, { amount: 2000 });

    syncClients(first, second);

    const owedGroups = listCategoryGroups(first.database).filter(({ name }) => name === 'Owed to Me');
    expect(owedGroups).toMatchObject([{ categories: [{ name: 'Owed to Me' }] }]);
    expect(listDebts(first.database)).toMatchObject([{ balance: 3000 }]);
    expect(listNoticeReasons(second)).toEqual([]);
  });

  it('record one of two equal repayments', () => {
    const { first, second, syncClients, purchase } = createSyncedDebt();
    insertRepayment(first, purchase, 4250);
    insertRepayment(second, purchase, 4250);

    syncClients(first, second);

    expect(readDebtBalances(first)).toEqual({});
  });

  it('keep both of two different repayments, as an overpayment', () => {
    const { first, second, syncClients, purchase } = createSyncedDebt();
    insertRepayment(first, purchase, 4250);
    insertRepayment(second, purchase, 4000);

    syncClients(first, second);

    expect(readDebtBalances(first)).toEqual({ Sam: -4000 });
  });

  it('write a debt off once, with a notice about the other category', () => {
    const { first, second, syncClients, foodId, funId } = createSyncedDebt();
    writeOffFirstDebt(first, foodId);
    writeOffFirstDebt(second, funId);

    syncClients(first, second);

    expect(readDebtBalances(second)).toEqual({});
    expect(listViolations(second)).toEqual([]);
    expect(listNoticeReasons(second)).toEqual(['overwritten']);
  });
});
