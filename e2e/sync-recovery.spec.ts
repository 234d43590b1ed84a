import { expect } from '@playwright/test';
import { getButton, getVisibleText, openSampleBudget, pressKeys, selectSyncedRows, test } from './support/fixtures';

async function addTransaction(page, keys) {
  await pressKeys(page, keys);
  await getButton(page, 'Save').click();
}

test('after a sync reset, one unsent transaction is delivered and one for a deleted account is listed', async ({
  page,
  server,
  engine,
}) => {
  const accountId = await engine.api.createAccount({ name: 'Gift Card' });
  await engine.api.sync();
  await openSampleBudget(page, server);
  await engine.api.deleteAccount(accountId);
  await engine.callHandler('sync-reset');
  await getButton(page, 'Add Transaction').click();
  await addTransaction(page, '7654.32');
  await expect(getButton(page, 'Review')).toBeVisible();
  await page.goto(`/add-transaction?accountId=${accountId}`);
  await addTransaction(page, '12.34');

  await getButton(page, 'Review').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Download Again').click();

  await expect(getVisibleText(page, '1 change applied again')).toBeVisible();
  await expect(page.getByLabel(/12\.34.*Gift Card.*was deleted/)).toBeVisible();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  expect(await selectSyncedRows(engine, 'SELECT id FROM v_transactions WHERE amount = -765432')).toHaveLength(1);
});

test('after a key change, the new password recovers the budget with its unsent transaction', async ({
  page,
  server,
  engine,
}) => {
  await openSampleBudget(page, server);
  await engine.callHandler('key-make', { password: 'new password' });
  await getButton(page, 'Add Transaction').click();
  await addTransaction(page, '7654.32');

  await getButton(page, 'Review').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Download Again').click();
  await page.getByLabel('New key password').fill('wrong');
  await getButton(page, 'Unlock and Download').click();
  await expect(getVisibleText(page, 'Key incorrect')).toBeVisible();
  await page.getByLabel('New key password').fill('new password');
  await getButton(page, 'Unlock and Download').click();

  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  expect(await selectSyncedRows(engine, 'SELECT id FROM v_transactions WHERE amount = -765432')).toHaveLength(1);
});
