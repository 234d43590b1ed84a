import { expect } from '@playwright/test';
import {
  DOUBLE_TAP,
  getButton,
  getVisibleText,
  LONG_PRESS,
  openSampleBudget,
  openTab,
  pressKeys,
  selectMenuItem,
  test,
} from './support/fixtures';

async function openBankSync(page) {
  await openTab(page, 'Accounts');
  await selectMenuItem(page, 'Manage accounts', 'Bank Sync');
}

/** The fake bank reports the charge as pending at 40.00 in its first download, and as settled at 48.00 afterwards. */
async function approveFuelCharge(page, server) {
  await openSampleBudget(page, server);
  await openBankSync(page);
  await getButton(page, 'Sync All').click();
  await getButton(page, /^Pending Imports/).click();
  await expect(getButton(page, /^Fuel Stop 22, .40\.00, .*Pending charge/)).toBeVisible();
  await getButton(page, 'Approve Fuel Stop 22').click();
  await getButton(page, 'Dismiss message').click();
  await page.goBack();
}

async function openRegister(page) {
  await page.goBack();
  await getButton(page, /^Checking/).click();
  await expect(getButton(page, 'Reconcile')).toBeVisible();
}

const getFuelRows = (page) => page.getByRole('button', { name: /^Fuel Stop 22,/ });

test('a pending import of 40.00 that settles at 48.00 is one transaction of 48.00', async ({ page, server }) => {
  await approveFuelCharge(page, server);

  await getButton(page, 'Sync All').click();
  await expect(getVisibleText(page, '1 updated')).toBeVisible();

  await openRegister(page);
  await expect(getFuelRows(page)).toHaveAccessibleName(/^Fuel Stop 22, .48\.00/);
});

test('a deleted import stays deleted after another bank sync', async ({ page, server }) => {
  await approveFuelCharge(page, server);
  await openRegister(page);
  await getFuelRows(page).click(LONG_PRESS);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Dismiss message').click();
  await page.goBack();

  await openBankSync(page);
  await getButton(page, 'Sync All').click();
  await expect(getVisibleText(page, 'No new transactions')).toBeVisible();

  await openRegister(page);
  await expect(getFuelRows(page)).toHaveCount(0);
});

/** Enters 18.73 for today. The fake bank has a record of 18.73 from another merchant, two days earlier. */
async function openQuestion(page, server) {
  await openSampleBudget(page, server);
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '18.73');
  await getButton(page, 'Café Lumière').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Dismiss message').click();
  await openBankSync(page);
  await getButton(page, 'Sync All').click();
  await getButton(page, /^Pending Imports/).click();
}

test('a record that conflicts with an entry is a question, whose answer can be undone', async ({ page, server }) => {
  await openQuestion(page, server);
  const question = getVisibleText(page, 'Is this the same payment?');
  await expect(question).toBeVisible();
  await expect(getVisibleText(page, 'Maple Hardware')).toBeVisible();
  await expect(getVisibleText(page, 'Café Lumière')).toBeVisible();

  await getButton(page, 'Same Payment').click(DOUBLE_TAP);
  await expect(question).toBeHidden();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Keep Both').click();
  await getButton(page, 'Dismiss message').last().click();

  await page.goBack();
  await openRegister(page);
  await expect(page.getByRole('button', { name: /^(Café Lumière|Maple Hardware), .18\.73/ })).toHaveCount(2);
});

test('denied wallet access shows a message and a button for Settings', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openBankSync(page);
  page.once('dialog', (dialog) => dialog.dismiss());

  await getButton(page, 'Connect Wallet').click();

  await expect(page.getByText('Wallet access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
