import { expect } from '@playwright/test';
import { getButton, getVisibleText, openSampleBudget, openTab, pressKeys, test } from './support/fixtures';

function getRegisterRows(page, name) {
  return page.getByRole('button', { name });
}

async function openAllAccounts(page) {
  await openTab(page, 'Accounts');
  await getButton(page, /^All Accounts/).click();
}

async function clickAndSync(page, buttonName) {
  await getButton(page, buttonName).click();
  await page.waitForResponse((response) => response.request().postDataBuffer()?.includes('transactions'));
}

test('a saved purchase shows its category impact, and Undo removes it', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openAllAccounts(page);
  const purchaseRows = getRegisterRows(page, /^Café Lumière, −123\.45/);

  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '123.45');
  await getButton(page, 'Café Lumière').click();
  await getButton(page, 'Save').click();
  await expect(page.getByLabel(/^Coffee, from −?[\d,.]+ to −?[\d,.]+$/)).toBeVisible();
  await expect(purchaseRows).toHaveCount(1);

  await clickAndSync(page, 'Undo');
  await expect(purchaseRows).toHaveCount(0);

  await page.goto('/history');
  await expect(getVisibleText(page, 'Undone')).toBeVisible();
});

test('deleting one side of a transfer deletes both', async ({ page, server }) => {
  await openSampleBudget(page, server);
  const transferRows = getRegisterRows(page, /^Transfer (to Savings, −|from Checking, )43\.21/);

  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '43.21');
  await getButton(page, /^Payee/).click();
  await getButton(page, 'Savings').click();
  await clickAndSync(page, 'Save');
  await openAllAccounts(page);
  await expect(transferRows).toHaveCount(2);

  await transferRows.first().click();
  await getButton(page, 'Delete Transfer').click();

  await expect(getRegisterRows(page, /^Grand Cinema/).first()).toBeVisible();
  await expect(transferRows).toHaveCount(0);
});

test('a split on a small phone is saved only once it balances', async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSampleBudget(page, server);

  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '100');
  await getButton(page, 'Café Lumière').click();
  await getButton(page, 'Split').click();
  await pressKeys(page, '60');
  await getButton(page, /^Line 2 amount/).click();
  await pressKeys(page, '30');
  await expect(getVisibleText(page, '10.00 left')).toBeInViewport();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, /Spread Over Lines/).click();
  await expect(getVisibleText(page, 'Total −$100.00')).toBeInViewport();
  await expect(getButton(page, 'Line 2 amount, −33.33')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Added transaction')).toBeVisible();
});
