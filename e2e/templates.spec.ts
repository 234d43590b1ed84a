import { expect } from '@playwright/test';
import { getButton, getVisibleText, openHousehold, pressKeys, test } from './support/fixtures';

async function selectBudgetAction(page, name) {
  await getButton(page, 'Budget actions').click();
  await page.getByRole('menuitem', { name }).click();
}

async function enterAmount(page, rowName, keys) {
  await getButton(page, rowName).click();
  await pressKeys(page, keys);
  await getButton(page, 'Done').click();
}

test('an edited template is applied to the month', async ({ page, server }) => {
  await openHousehold(page, server);
  await selectBudgetAction(page, 'Apply Templates');
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  await getButton(page, /^Groceries, 680\.00/).click();
  await enterAmount(page, /^Each Month/, '712.50');
  await getButton(page, 'Save').click();

  await getButton(page, /^Apply to \d+ Categories/).click();

  await expect(getButton(page, /^Groceries,.* 712\.50/)).toBeVisible();
});

test('a new funding automation moves money', async ({ page, server }) => {
  await openHousehold(page, server);
  await selectBudgetAction(page, 'Funding Automation');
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
