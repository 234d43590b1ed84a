import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  pressKeys,
  selectSyncedRows,
  test,
} from './support/fixtures';

const PURCHASE_SQL = "SELECT id, amount FROM v_transactions WHERE notes = 'Team lunch'";

async function openHistory(page) {
  await openTab(page, 'More');
  await getButton(page, 'History').click();
}

test('two clients and the official engine see and restore each other’s changes', async ({
  page,
  browser,
  server,
  engine,
}) => {
  const readPurchases = () => selectSyncedRows(engine, PURCHASE_SQL);
  const secondPage = await browser.newPage();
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
  await secondPage.close();
});
