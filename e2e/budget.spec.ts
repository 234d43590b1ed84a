import { expect } from '@playwright/test';
import {
  getButton,
  getMenuItem,
  LONG_PRESS,
  openSampleBudget,
  pressKeys,
  selectMenuItem,
  selectSyncedRows,
  test,
} from './support/fixtures';

/** Creates the category Pets in the first group, with 50.00 spent today. */
async function createOverspentCategory(page) {
  await selectMenuItem(page, 'Budget actions', 'New Category');
  await getMenuItem(page, 'In Everyday').click();
  await page.getByLabel('Name', { exact: true }).fill('Pets');
  await getButton(page, 'Save').click();
  await getButton(page, /^Pets,/).click();
  await getButton(page, 'Transactions').click();
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '50');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /−50\.00, Pets/)).toBeVisible();
  await page.goBack();
  await getButton(page, 'Done').click();
}

async function readSpentTotal(page) {
  const label = await getButton(page, /^To Budget,/).getAttribute('aria-label');
  return Number(label.split('Spent ')[1].replace(/\D/g, ''));
}

test('excluding a category with 50 spent drops the Spent total by 50, and it can still be covered', async ({
  page,
  server,
}) => {
  await openSampleBudget(page, server);
  await createOverspentCategory(page);
  const initialTotal = await readSpentTotal(page);

  await getButton(page, /^Pets,/).click(LONG_PRESS);
  await getMenuItem(page, 'Exclude from Spent').click();
  await expect.poll(() => readSpentTotal(page)).toBe(initialTotal - 5000);

  await getButton(page, /overspent, .+, Cover$/).click();
  await getButton(page, /^Pets /).click();
  await getButton(page, /^To Budget /).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Pets, 0.00 available, 50.00 spent of 50.00')).toBeVisible();
});

test('the keypad keeps its row visible, and the amount reaches the server', async ({ page, server, engine }) => {
  await openSampleBudget(page, server);

  await getButton(page, /^Household,/).click();
  await getButton(page, 'Next').click();
  await expect(getButton(page, /^Rent,/)).toBeInViewport({ ratio: 1 });

  await pressKeys(page, '1234.56');
  const syncResponse = page.waitForResponse((response) => response.request().postDataBuffer()?.includes('N:123456'));
  await getButton(page, 'Done').click();
  await syncResponse;

  expect(await selectSyncedRows(engine, 'SELECT id FROM zero_budgets WHERE amount = 123456')).toHaveLength(1);
});

test('dragging a category under another heading moves it to that group', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await selectMenuItem(page, 'Budget actions', 'Reorder');

  await getButton(page, 'Reorder Fuel').hover();
  const { x, y } = await getButton(page, 'Reorder Electricity').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 60 });
  await page.mouse.up();
  await expect(page.getByRole('listitem')).toContainText(['Rent', 'Fuel']);

  await page.goBack();
  await getButton(page, /^Group Everyday,/).click();
  await expect(getButton(page, /^Groceries,/)).toBeHidden();
  await expect(getButton(page, /^Fuel,/)).toBeVisible();
});
