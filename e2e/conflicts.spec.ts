import { expect } from '@playwright/test';
import { lightFormat } from 'date-fns';
import {
  DOUBLE_TAP,
  enterAmount,
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  pressKeys,
  selectSyncedRows,
  test,
} from './support/fixtures';

const TODAY = lightFormat(new Date(), 'yyyy-MM-dd');
const MONTH = TODAY.slice(0, 7);

async function findId(engine, table, name) {
  const [{ id }] = await engine.selectRows(`SELECT id FROM ${table} WHERE name = ? AND tombstone = 0`, [name]);
  return id;
}

async function readGroceriesAmount(engine) {
  const id = `${MONTH.replace('-', '')}-${await findId(engine, 'categories', 'Groceries')}`;
  const [{ amount }] = await selectSyncedRows(engine, `SELECT amount FROM zero_budgets WHERE id = '${id}'`);
  return amount;
}

test('a double tap on Done in Reconcile adds no adjustment', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Accounts');
  await getButton(page, /^Credit Card/).click();
  await getButton(page, 'Reconcile').click();
  await pressKeys(page, '25');

  await getButton(page, 'Done').click(DOUBLE_TAP);

  await expect(getButton(page, 'Add Adjustment')).toBeVisible();
  await expect(page.getByText('Reconciliation balance adjustment')).toHaveCount(0);
});

test('an offline addition and a move in the official app both apply', async ({ page, context, server, engine }) => {
  const [from, to] = [await findId(engine, 'categories', 'Groceries'), await findId(engine, 'categories', 'Rent')];
  const initialAmount = await readGroceriesAmount(engine);
  await openSampleBudget(page, server);
  await context.setOffline(true);
  await enterAmount(page, /^Groceries,/, '+50');
  await enterAmount(page, /^Coffee,/, '70');
  await engine.callHandler('budget/transfer-category', { month: MONTH, amount: 2000, from, to, currencyCode: 'USD' });
  await engine.api.setBudgetAmount(MONTH, await findId(engine, 'categories', 'Coffee'), 8000);
  await engine.api.sync();

  await context.setOffline(false);

  await expect.poll(() => readGroceriesAmount(engine)).toBe(initialAmount + 5000 - 2000);
  await getButton(page, '1 conflict, Review').click();
  await expect(page.getByLabel(/^Budgeted Coffee.*70\.00.*kept instead of yours/)).toBeVisible();
});

test('a split that the official app unbalanced is listed, and one tap repairs it', async ({ page, server, engine }) => {
  const subtransactions = [{ amount: -3000 }, { amount: -2000 }];
  const accountId = await findId(engine, 'accounts', 'Checking');
  await engine.api.addTransactions(accountId, [{ date: TODAY, amount: -770432, subtransactions }]);
  await engine.api.sync();
  await openSampleBudget(page, server);
  await getButton(page, '1 conflict, Review').click();
  await expect(getVisibleText(page, 'A split’s lines don’t add up')).toBeVisible();

  await getButton(page, 'Repair').click(DOUBLE_TAP);

  await expect(getVisibleText(page, 'No conflicts')).toBeVisible();
  const remainderSql = 'SELECT id FROM v_transactions WHERE is_child = 1 AND amount = -765432';
  await expect.poll(() => selectSyncedRows(engine, remainderSql)).toHaveLength(1);
});

test('Download Again lists a synced amount that the resetting device set back', async ({ page, server, engine }) => {
  const initialAmount = await readGroceriesAmount(engine);
  await openSampleBudget(page, server);
  await enterAmount(page, /^Groceries,/, '900');
  await expect.poll(() => readGroceriesAmount(engine)).toBe(90000);
  await engine.api.setBudgetAmount(MONTH, await findId(engine, 'categories', 'Groceries'), initialAmount);
  await engine.callHandler('sync-reset');
  await page.reload();

  await getButton(page, 'Review').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Download Again').click();

  await expect(getVisibleText(page, '1 change not applied')).toBeVisible();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  expect(await readGroceriesAmount(engine)).toBe(initialAmount);
  await getButton(page, 'Apply Again').click();
  await expect.poll(() => readGroceriesAmount(engine)).toBe(90000);
});
