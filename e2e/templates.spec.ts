import { expect } from '@playwright/test';
import { enterAmount, getButton, getVisibleText, openHousehold, selectMenuItem, test } from './support/fixtures';

test('an edited template is applied to the month', async ({ page, server }) => {
  await openHousehold(page, server);
  await selectMenuItem(page, 'Budget actions', 'Apply Templates');
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  await getButton(page, /^Groceries, 680\.00/).click();
  await enterAmount(page, /^Each Month/, '712.50');
  await getButton(page, 'Save').click();

  await getButton(page, /^Apply to \d+ Categories/).click();

  await expect(getButton(page, /^Groceries,.* 712\.50/)).toBeVisible();
});

test('a new funding automation moves money', async ({ page, server }) => {
  await openHousehold(page, server);
  await selectMenuItem(page, 'Budget actions', 'Funding Automation');
  await getButton(page, 'New Automation').click();
  await getButton(page, /^From/).click();
  await page.getByLabel('Search', { exact: true }).last().fill('Emergency');
  await getButton(page, /^Emergency Fund/).click();
  await getButton(page, /^To\b/).click();
  await getButton(page, /^Coffee/).click();
  await enterAmount(page, /^Amount/, '12.34');
  await getButton(page, 'Save').click();

  await getButton(page, 'Run Now').click();

  await expect(getVisibleText(page, /^Moved 12\.34 this month/)).toBeVisible();
});
