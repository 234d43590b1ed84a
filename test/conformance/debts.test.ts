import { setBudgetType } from '../../src/core/domain/budget/budget-type';
import { ensureDebtor, recordRepayment, writeOffDebt } from '../../src/core/domain/debts/debt-commands';
import { listDebts } from '../../src/core/domain/debts/list-debts';
import { addCalendarDays, getToday } from '../../src/core/foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../src/core/foundation/dates/month';
import { insertCategory, insertTransaction } from '../support/builders';
import { insertSharedPurchase, readDebtBalances } from '../support/debt-builders';
import { readBudgetDumps } from '../support/read-budget-dumps';
import { runCommand } from '../support/test-budget';
import { openInClient, openInOfficialEngine, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

/** Leaves 32.50 owed by Sam after a partial repayment, 120.00 by Employer in a split of one line, and one write-off. */
function insertDebts(budget) {
  const date = getToday(budget.clock);
  insertTransaction(budget, {
    date,
    amount: 100000,
    categoryId: insertCategory(budget, { name: 'Salary', isIncome: true }),
  });
  const categoryId = insertCategory(budget, { name: 'Dining' });
  insertSharedPurchase(budget, { date, categoryId, debtorName: 'Neighbor', amount: 700 });
  runCommand(budget, (change) => writeOffDebt(change, listDebts(budget.database)[0], categoryId));
  const { debtorId, accountId, owedCategoryId } = insertSharedPurchase(budget, {
    date: addCalendarDays(date, -70),
    categoryId,
  });
  runCommand(budget, (change) => recordRepayment(change, { debtorId, accountId, date, amount: 1000 }));
  const employerId = runCommand(budget, (change) => ensureDebtor(change, 'Employer'));
  insertTransaction(budget, {
    date,
    amount: -12000,
    children: [{ amount: -12000, payeeId: employerId, categoryId: owedCategoryId }],
  });
  return owedCategoryId;
}

describe.each(['envelope', 'tracking'])('the official engine, in a budget of type %s', (budgetType) => {
  async function syncDebts() {
    const remoteBudget = await uploadBudget(server);
    const { budget, syncNow } = await openInClient(server, remoteBudget);
    runCommand(budget, (change) => setBudgetType(change, budgetType));
    const owedCategoryId = insertDebts(budget);
    await syncNow();
    return { budget, owedCategoryId, engine: await openInOfficialEngine(server, remoteBudget) };
  }

  it('has the same balances, months and transactions', async () => {
    const { budget, engine } = await syncDebts();

    const { client, official } = await readBudgetDumps(budget, engine);

    expect(client).toEqual(official);
  });

  it('has the same total for each debtor', async () => {
    const { budget, engine, owedCategoryId } = await syncDebts();

    const rows = await engine.selectRows(`
      SELECT p.name, -sum(t.amount) AS balance FROM v_transactions t JOIN payees p ON p.id = t.payee
      WHERE t.category = '${owedCategoryId}' GROUP BY p.name HAVING balance != 0`);

    const expectedBalances = { Employer: 12000, Sam: 3250 };
    expect(Object.fromEntries(rows.map(({ name, balance }) => [name, balance]))).toEqual(expectedBalances);
    expect(readDebtBalances(budget)).toEqual(expectedBalances);
  });

  it('carries the total into the next month as the balance of the category', async () => {
    const { budget, engine, owedCategoryId } = await syncDebts();

    const { categoryGroups } = await engine.api.getBudgetMonth(addMonths(getMonth(getToday(budget.clock)), 1));

    const category = categoryGroups.flatMap(({ categories }) => categories).find(({ id }) => id === owedCategoryId);
    expect(category.balance).toBe(-15250);
  });
});
