import { createBudgetDump } from '../../dev/dump/create-budget-dump';
import { fromStoredDate } from '../../src/core/foundation/dates/calendar-date';

/** Returns every balance, budget cell and transaction of `budget` and of `engine`, in the format of `dump-budget`. */
export async function readBudgetDumps(budget, engine) {
  const official = {
    accounts: await readAccounts(engine),
    months: await readMonths(engine),
    transactions: await readTransactions(engine),
  };
  const client = createBudgetDump(budget);
  // The API lists months up to 11 ahead, and the official app up to 12.
  return { official, client: { ...client, months: client.months.slice(0, official.months.length) } };
}

async function readAccounts({ api, callHandler }) {
  const accounts = await api.getAccounts();
  // The official account list includes future-dated transactions.
  return Promise.all(
    accounts.map(async ({ id }) => ({
      id,
      balance: await callHandler('account-balance', { id, cutoff: '9999-12-31' }),
    })),
  );
}

async function readMonths({ api, selectRows }) {
  const [trackingPreference] = await selectRows(
    "SELECT 1 FROM preferences WHERE id = 'budgetType' AND value = 'tracking'",
  );
  const budgetMonths = await Promise.all((await api.getBudgetMonths()).map((month) => api.getBudgetMonth(month)));
  return budgetMonths.map(({ month, toBudget, categoryGroups }) => ({
    month,
    toBudget: trackingPreference ? null : toBudget,
    categories: categoryGroups
      .flatMap((group) => group.categories)
      .map(({ id, budgeted = null, spent, received, balance = null }) => ({
        id,
        budgeted,
        spent: spent ?? received,
        balance,
      })),
  }));
}

async function readTransactions({ selectRows }) {
  const rows = await selectRows(`
    SELECT id, account AS accountId, date, amount, payee AS payeeId, category AS categoryId, parent_id AS parentId,
      transfer_id AS transferId, notes, cleared
    FROM v_transactions ORDER BY id`);
  return rows.map((row) => ({ ...row, date: fromStoredDate(row.date), cleared: row.cleared === 1 }));
}
