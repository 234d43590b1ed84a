import { expect } from '@playwright/test';
import { toCalendarDate } from '../src/core/foundation/dates/calendar-date';
import { getDateInMonth } from '../src/core/foundation/dates/get-date-in-month';
import { addMonths, getMonth } from '../src/core/foundation/dates/month';
import {
  DOUBLE_TAP,
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  pressKeys,
  selectSyncedRows,
  test,
} from './support/fixtures';

const PURCHASE_SQL = "SELECT id, amount FROM v_transactions WHERE notes = 'Team lunch'";
const OWED_AMOUNTS_SQL = `
  SELECT t.amount FROM v_transactions t JOIN categories c ON c.id = t.category JOIN payees p ON p.id = t.payee
  WHERE c.name = 'Owed to Me' AND p.name = 'Roommate' ORDER BY t.amount`;

async function openHistory(page) {
  await openTab(page, 'More');
  await getButton(page, 'History').click();
}

test('two clients and the official engine see and restore each other’s changes', async ({
  page,
  secondPage,
  server,
  engine,
}) => {
  const readPurchases = () => selectSyncedRows(engine, PURCHASE_SQL);
  await Promise.all([openSampleBudget(page, server), openSampleBudget(secondPage, server)]);
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '48.77');
  await getButton(page, 'Café Lumière').click();
  await page.getByLabel('Notes', { exact: true }).fill('Team lunch');
  await getButton(page, 'Save').click();
  await expect.poll(readPurchases).toHaveLength(1);
  const [{ id }] = await readPurchases();

  await engine.api.updateTransaction(id, { amount: -14800 });
  await expect.poll(readPurchases).toEqual([{ id, amount: -14800 }]);
  await engine.api.sync();
  await secondPage.reload();
  await getButton(secondPage, /^\d+ changes from 2 devices/).click();
  await expect(getVisibleText(secondPage, 'Amount: −48.77 → −148.00')).toBeVisible();
  await getButton(secondPage, 'Restore, Edited transaction').click();
  await expect.poll(readPurchases).toEqual([{ id, amount: -4877 }]);

  await engine.api.deleteTransaction(id);
  await expect.poll(readPurchases).toEqual([]);
  await engine.api.sync();
  await page.reload();
  await openHistory(page);
  await getButton(page, 'Restore, Deleted transaction').click();
  await expect.poll(readPurchases).toEqual([{ id, amount: -4877 }]);
});

test('a detected bill on the Calendar', async ({ page, server, engine }) => {
  const today = toCalendarDate(Date.now());
  const charges = [-3900, -3900, -3900, -3900, -4500, -4500].map((amount, index) => ({
    date: getDateInMonth(addMonths(getMonth(today), index - 6), Number(today.slice(8))),
    payee_name: 'Summit Climbing',
    amount,
  }));
  await engine.api.addTransactions(await engine.api.getIDByName('accounts', 'Checking'), charges);
  await engine.api.sync();
  await openSampleBudget(page, server);
  await openTab(page, 'Calendar');

  await getButton(page, /^\d+ recurring payments?, \$[\d,]+ a year/).click();
  await expect(getVisibleText(page, /^Up from 39.00/)).toBeVisible();
  await getButton(page, 'Track, Summit Climbing').click(DOUBLE_TAP);
  await page.goBack();

  await expect(getButton(page, /^Summit Climbing, −45.00, Due today/)).toBeVisible();
  const payeeId = await engine.api.getIDByName('payees', 'Summit Climbing');
  const readSchedules = async () => {
    await engine.api.sync();
    return (await engine.api.getSchedules()).filter(({ payee }) => payee === payeeId);
  };
  await expect.poll(readSchedules).toMatchObject([{ amount: -4500, next_date: today, posts_transaction: false }]);
});

test('a repayment that clears a debt', async ({ page, secondPage, server, engine }) => {
  const readOwedAmounts = () => selectSyncedRows(engine, OWED_AMOUNTS_SQL);
  await openSampleBudget(page, server);
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '85');
  await getButton(page, 'Café Lumière').click();
  await getButton(page, 'Owed to Me').click();
  await page.getByPlaceholder('Search or create').fill('Roommate');
  await getButton(page, 'Create “Roommate”').click();
  await getButton(page, /^Half/).click();
  await getButton(page, 'Save').click();
  await expect.poll(readOwedAmounts).toEqual([{ amount: -4250 }]);

  await openSampleBudget(secondPage, server);
  await openTab(secondPage, 'Accounts');
  // Until the tab has changed, the next selector matches the Budget tab's category.
  await expect(getButton(secondPage, /^All Accounts/)).toBeVisible();
  await getButton(secondPage, /^Owed to Me.*42\.50/).click();
  await getButton(secondPage, 'Record Repayment').click();
  await getButton(secondPage, 'Save').click();

  await expect(getVisibleText(secondPage, 'Nobody owes you anything')).toBeVisible();
  await expect.poll(readOwedAmounts).toEqual([{ amount: -4250 }, { amount: 4250 }]);
});
