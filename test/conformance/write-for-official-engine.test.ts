import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { getMonth } from '../../src/core/foundation/dates/month';
import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
  setBudgetRow,
} from '../support/builders';
import { readBudgetDumps } from '../support/read-budget-dumps';
import { openInOfficialEngine, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

function writeSampleMonth(budget) {
  const date = getToday(budget.clock);
  const accountId = insertAccount(budget);
  const categoryId = insertCategory(budget);
  insertTransaction(budget, {
    date,
    amount: 250000,
    categoryId: insertCategory(budget, { name: 'Salary', isIncome: true }),
  });
  insertTransaction(budget, {
    date,
    amount: -1850,
    categoryId,
    payeeId: insertPayee(budget, { name: 'Café “日本”' }),
    notes: "it's #lunch 🍜",
  });
  insertTransaction(budget, { date, amount: -9000, children: [{ amount: -5000, categoryId }, { amount: -4000 }] });
  insertTransfer(budget, { date, fromAccountId: accountId });
  setBudgetRow(budget, { month: getMonth(date), categoryId, amount: 60000 });
}

describe('a budget written by the app', () => {
  it.each([
    ['without encryption', undefined],
    ['with encryption', 'key-password'],
  ])('has the same amounts in the official engine %s', async (_title, keyPassword) => {
    const remoteBudget = await uploadBudget(server, { keyPassword });
    const { budget, syncNow } = await openInClient(server, remoteBudget, { keyPassword });
    writeSampleMonth(budget);

    await syncNow();

    const { client, official } = await readBudgetDumps(
      budget,
      await openInOfficialEngine(server, remoteBudget, keyPassword),
    );
    expect(official).toEqual(client);
  });
});
