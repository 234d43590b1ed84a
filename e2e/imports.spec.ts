import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  LONG_PRESS,
  openHousehold,
  openTab,
  selectMenuItem,
  test,
} from './support/fixtures';

async function openBankSync(page) {
  await openTab(page, 'Accounts');
  await selectMenuItem(page, 'Manage accounts', 'Bank Sync');
}

/** The fake bank reports the charge as pending at 40.00 in its first download, and as settled at 48.00 afterwards. */
async function approveFuelCharge(page, server) {
  await openHousehold(page, server);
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

test('denied wallet access shows a message and a button for Settings', async ({ page, server }) => {
  await openHousehold(page, server);
  await openBankSync(page);
  page.once('dialog', (dialog) => dialog.dismiss());

  await getButton(page, 'Connect Wallet').click();

  await expect(page.getByText('Wallet access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
