import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
  setBudgetRow,
  setPreferences,
} from '../../../../test/support/builders';
import { calculateCardData, sumLinkedTransactions } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;
let accountId;
let categoryId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
  categoryId = insertCategory(budget, { name: 'Dining', groupId: insertCategoryGroup(budget, { name: 'Food' }) });
});

const listFlows = async (meta = {}) => (await calculateCardData(budget, 'sankey-card', meta)).flows;

async function describeFlows(meta = {}) {
  return (await listFlows(meta)).map(({ source, target, amount }) => `${source.name} > ${target.name} ${amount}`);
}

describe('the Sankey card of spending', () => {
  it('nets the payments and refunds of one payee', async () => {
    const payeeId = insertPayee(budget);
    insertTransaction(budget, { categoryId, payeeId, amount: -1000 });
    insertTransaction(budget, { categoryId, payeeId, amount: 300 });

    expect(await describeFlows()).toEqual(['Checking > Food 700', 'Food > Dining 700']);
  });

  it('leads a positive net from its payee into the account', async () => {
    insertTransaction(budget, { categoryId, payeeId: insertPayee(budget, { name: 'Sam' }), amount: 300 });

    expect(await describeFlows()).toEqual(['Sam > Dining 300', 'Dining > Checking 300']);
  });

  it('opens only the transactions of each flow', async () => {
    insertTransaction(budget, { categoryId, amount: -1000 });
    insertTransaction(budget, { categoryId, payeeId: insertPayee(budget), amount: 300 });

    const totals = (await listFlows()).map((flow) =>
      sumLinkedTransactions(budget, { filter: { filters: flow.createFilters() } }),
    );

    expect(await Promise.all(totals)).toEqual([-1000, -1000, 300, 300]);
  });

  it('nets across the accounts when they are merged', async () => {
    insertTransaction(budget, { categoryId, accountId, amount: -1000 });
    insertTransaction(budget, { categoryId, accountId: insertAccount(budget, { name: 'Card' }), amount: 300 });

    expect(await describeFlows({ groupAccounts: true })).toEqual(['Income > Food 700', 'Food > Dining 700']);
  });

  it('crops the layers', async () => {
    insertTransaction(budget, { categoryId });

    expect(await describeFlows({ layerFrom: 'category_group', layerTo: 'category' })).toEqual(['Food > Dining 1000']);
  });

  it('cancels a cycle of transfers', async () => {
    const [savingsId, cashId] = ['Savings', 'Cash'].map((name) => insertAccount(budget, { name }));
    insertTransfer(budget, { fromAccountId: accountId, toAccountId: savingsId, amount: 500 });
    insertTransfer(budget, { fromAccountId: savingsId, toAccountId: cashId, amount: 200 });
    insertTransfer(budget, { fromAccountId: cashId, toAccountId: accountId, amount: 200 });

    expect(await describeFlows({ showTransfers: true })).toEqual(['Checking > Savings 300']);
  });
});

describe('the Sankey card of the budget', () => {
  it('covers the budgeted amounts from the funds and the overbudgeted amount', async () => {
    insertTransaction(budget, { categoryId: insertCategory(budget, { name: 'Pay', isIncome: true }), amount: 600 });
    setBudgetRow(budget, { categoryId, amount: 1000 });

    expect(await describeFlows({ mode: 'budgeted' })).toEqual([
      'Budgeted > Food 1000',
      'Food > Dining 1000',
      'Pay > Available funds 600',
      'Available funds > Budgeted 600',
      'Overbudgeted > Budgeted 400',
    ]);
  });

  it('has no flows in a tracking budget', async () => {
    setPreferences(budget, { budgetType: 'tracking' });

    expect(await listFlows({ mode: 'budgeted' })).toBeNull();
  });
});
