import { expect } from '@playwright/test';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';

/** Signs in to the web app that `server` hosts, and opens the register of Checking in the budget `name`. */
export async function openOfficialRegister(officialPage, server, { name, keyPassword = undefined }) {
  await officialPage.goto(server.url);
  await officialPage.getByPlaceholder('Password').fill(SERVER_PASSWORD);
  await officialPage.getByRole('button', { name: 'Sign in' }).click();
  await officialPage.getByText(name, { exact: true }).click();
  if (keyPassword !== undefined) {
    await officialPage.locator('input[type=password]').fill(keyPassword);
    await officialPage.getByRole('button', { name: 'Unlock budget file' }).click();
  }
  await officialPage.getByRole('row', { name: 'Checking', exact: true }).click();
}

export async function addOfficialPayment(officialPage, amountText) {
  await officialPage.getByRole('button', { name: 'Add New' }).click();
  const debitCell = officialPage.getByTestId('new-transaction').getByTestId('debit');
  await debitCell.click();
  await debitCell.getByRole('textbox').fill(amountText);
  await officialPage.keyboard.press('Tab');
  await expect(debitCell).toHaveText(new RegExp(amountText));
  await officialPage.getByTestId('add-button').click();
}
