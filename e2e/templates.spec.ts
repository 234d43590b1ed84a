import { expect } from '@playwright/test';
import { enterAmount, getButton, openSampleBudget, selectMenuItem, test } from './support/fixtures';

test('an edited template is applied to the month', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await selectMenuItem(page, 'Budget actions', 'Apply Templates');
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  await getButton(page, /^Groceries, 680\.00/).click();
  await enterAmount(page, /^Each Month/, '712.50');
  await getButton(page, 'Save').click();

  await getButton(page, /^Apply to \d+ Categories/).click();

  await expect(getButton(page, /^Groceries,.* 712\.50/)).toBeVisible();
});
