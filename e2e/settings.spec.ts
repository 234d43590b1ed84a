import { expect } from '@playwright/test';
import { getButton, getVisibleText, openSampleBudget, openTab, pressKeys, test } from './support/fixtures';

test('the dong, its dismissed banner and the dark appearance survive a restart', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'More');
  await getButton(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.goBack();
  await getButton(page, 'Currency').click();
  await getButton(page, /US Dollar/).click();
  await page.getByLabel('Search', { exact: true }).fill('dong');
  await getButton(page, /Vietnamese Dong/).click();
  await page.goBack();
  await openTab(page, 'Budget');
  await getButton(page, 'Dismiss currency notice').click();

  await page.reload();

  await expect(page.getByText(/^−?[\d.]+\s₫$/).first()).toBeVisible();
  await expect(getButton(page, 'Currency Settings')).toBeHidden();
  await expect(getVisibleText(page, 'Groceries')).toHaveCSS('color', 'rgb(243, 243, 247)');
});

test('a tablet shows lists beside their details, and keeps input through a rotation', async ({ page, server }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openSampleBudget(page, server);
  await getButton(page, /^Groceries/).click();
  await pressKeys(page, '4321');
  await expect(page.getByRole('heading', { name: 'Groceries' })).toBeVisible();
  await openTab(page, 'Accounts');
  await page
    .getByRole('button', { name: /^Checking/ })
    .first()
    .click();
  await getButton(page, 'Search').click();
  await page.getByLabel('Search Checking').fill('coffee');
  await expect(getButton(page, 'Manage accounts')).toBeVisible();

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(getButton(page, 'Manage accounts')).toBeHidden();
  await expect(page.getByLabel('Search Checking')).toHaveValue('coffee');
  await openTab(page, 'Budget');
  await expect(getVisibleText(page, '$4,321.00')).toBeVisible();
});
