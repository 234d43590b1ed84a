import { expect } from '@playwright/test';
import { ENCRYPTED_BUDGET_NAME, KEY_PASSWORD } from '../dev/seed/seed-server';
import {
  getButton,
  getVisibleText,
  openSampleBudget,
  pressKeys,
  selectSyncedRows,
  signIn,
  test,
} from './support/fixtures';

test('a transaction added offline reaches the server when the connection returns', async ({
  page,
  context,
  server,
  engine,
}) => {
  await openSampleBudget(page, server);
  await context.setOffline(true);

  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '12.50+3×2');
  await expect(getVisibleText(page, '−$18.50')).toBeVisible();
  await page.getByLabel('Notes', { exact: true }).fill('Added offline');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Offline. 1 change will sync later.')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => selectSyncedRows(engine, "SELECT amount FROM v_transactions WHERE notes = 'Added offline'"))
    .toEqual([{ amount: -1850 }]);
});

test('an encrypted budget opens only with the correct key password', async ({ page, server }) => {
  await signIn(page, server);
  await getButton(page, new RegExp(ENCRYPTED_BUDGET_NAME)).click();

  await page.getByLabel('Key password').fill('wrong');
  await getButton(page, 'Unlock').click();
  await expect(getVisibleText(page, 'Key incorrect')).toBeVisible();

  await page.getByLabel('Key password').fill(KEY_PASSWORD);
  await getButton(page, 'Unlock').click();
  await expect(getButton(page, /^Groceries,/)).toBeVisible();
});

test('a later launch shows the Budget tab while the server is down', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await server.stop();

  await page.goto('/');

  await expect(getButton(page, /^Groceries,/)).toBeVisible();
});
