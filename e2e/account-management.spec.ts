import { expect } from '@playwright/test';
import { dragRow } from './support/drag-row';
import {
  enterAmount,
  getButton,
  getVisibleText,
  LONG_PRESS,
  openSampleBudget,
  openTab,
  selectMenuItem,
  selectSyncedRows,
  test,
} from './support/fixtures';

test('an account is created, closed with a balance transfer and reopened', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Accounts');

  await selectMenuItem(page, 'Manage accounts', 'Add Account');
  await page.getByLabel('Name', { exact: true }).fill('Holiday Jar');
  await enterAmount(page, /^Starting Balance/, '137.25');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Holiday Jar/)).toContainText('137.25');

  await getButton(page, /^Holiday Jar/).click(LONG_PRESS);
  await getButton(page, 'Close Account').click();
  await getButton(page, /^Transfer To/).click();
  await getButton(page, /^Checking/).click();
  await getButton(page, 'Transfer and Close').click();
  await getButton(page, /^Closed \(/).click();
  await expect(getButton(page, /^Holiday Jar/)).toContainText('0.00');

  await getButton(page, /^Holiday Jar/).click(LONG_PRESS);
  await getButton(page, 'Reopen Account').click();
  await expect(getVisibleText(page, 'Reopened Holiday Jar')).toBeVisible();
});

test('a dragged account keeps its position on the Accounts tab', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Accounts');
  await selectMenuItem(page, 'Manage accounts', 'Reorder');

  await dragRow(page, 'Cash', 'Checking');

  const names = /^(Cash|Checking)/;
  await expect(page.getByRole('listitem', { name: names })).toHaveText([/Cash/, /Checking/]);
  await page.goBack();
  await expect(page.getByRole('button', { name: names })).toHaveText([/Cash/, /Checking/]);
});

test('a tag renamed offline is shown at once and renamed in the notes after the next sync', async ({
  page,
  context,
  server,
  engine,
}) => {
  await openSampleBudget(page, server);
  await page.goto('/tags');
  await getButton(page, 'Edit #work').click();
  await context.setOffline(true);

  await page.getByLabel('Name', { exact: true }).fill('office');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^#office,/)).toContainText('Waiting to sync');

  await context.setOffline(false);
  await expect(getButton(page, /^#office,/)).not.toContainText('Waiting to sync');
  await expect
    .poll(() => selectSyncedRows(engine, 'SELECT notes FROM v_transactions'))
    .toContainEqual({ notes: 'Team lunch #office' });
});
