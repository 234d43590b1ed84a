import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
  setBudgetRow,
  setPreferences,
} from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createSetAction } from '../../../../test/support/rule-builders';
import { insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
  insertTransaction(budget, { accountId, date: '2026-12-01', amount: 100000 });
});

function calculateForecast(meta = {}) {
  return calculateCardData(budget, 'balance-forecast-card', { startDate: '2027-01', endDate: '2027-02', ...meta });
}

async function listBalances(meta = {}) {
  return (await calculateForecast(meta)).lines[0].balances;
}

describe('the balance forecast card', () => {
  it('adds the occurrences and the future transactions', async () => {
    insertSchedule(budget, { amount: -5000 });
    insertTransaction(budget, { date: '2027-02-01', amount: -100 });

    expect(await listBalances()).toEqual([95000, 89900]);
  });

  it('omits an overdue occurrence', async () => {
    insertSchedule(budget, { date: '2027-01-10' });

    expect(await listBalances()).toEqual([100000, 100000]);
  });

  it('does not repeat a posted occurrence', async () => {
    insertTransaction(budget, { amount: -5000, scheduleId: insertSchedule(budget, { amount: -5000 }) });

    expect(await listBalances()).toEqual([95000, 90000]);
  });

  it('adds the other side of a transfer to its account', async () => {
    const savingsId = insertAccount(budget, { name: 'Savings' });
    insertSchedule(budget, { accountId, amount: -5000, payeeId: getTransferPayeeId(budget, savingsId) });

    expect(await listBalances({ accounts: [savingsId] })).toEqual([5000, 10000]);
  });

  it('filters the occurrences after the rules have run', async () => {
    insertSchedule(budget, { amount: -5000, actions: [createSetAction('notes', 'Café')] });
    insertSchedule(budget, { amount: -700 });

    expect(await listBalances({ conditions: [{ field: 'notes', op: 'contains', value: 'cafe' }] })).toEqual([
      -5000, -10000,
    ]);
  });

  it('counts a schedule without an account as on budget', async () => {
    const deletedAccountId = insertAccount(budget, { name: 'Old' });
    insertSchedule(budget, { accountId: deletedAccountId, amount: -5000 });
    runCommand(budget, (change) => change.deleteRow('accounts', deletedAccountId));

    expect(await listBalances({ conditions: [{ field: 'account', op: 'onBudget', value: null }] })).toEqual([
      95000, 90000,
    ]);
  });

  it('ends on the day before the same day monthsFromToday later', async () => {
    expect((await calculateForecast({ monthsFromToday: 1 })).period).toEqual({
      startDate: '2027-01-15',
      endDate: '2027-02-14',
    });
  });

  it('has one line for each series', async () => {
    const { lines } = await calculateForecast({ series: [{ name: 'All' }, { name: ' ', accounts: [] }] });

    expect(lines).toMatchObject([
      { name: 'All', balances: [100000, 100000] },
      { name: 'Line 2', balances: [0, 0] },
    ]);
  });

  it('has no line when an occurrence needs an unsupported formula', async () => {
    insertSchedule(budget, { actions: [createSetAction('amount', null, { formula: '=RAND()' })] });

    expect((await calculateForecast()).lines).toEqual([]);
  });

  it('adds the budgeted income and expenses of a tracking budget', async () => {
    setPreferences(budget, { budgetType: 'tracking' });
    setBudgetRow(budget, { categoryId: insertCategory(budget, { isIncome: true }), amount: 3000 });
    setBudgetRow(budget, { categoryId: insertCategory(budget), month: '2027-02', amount: 1000 });

    expect(await listBalances({ source: 'tracking-budget' })).toEqual([103000, 102000]);
  });
});
