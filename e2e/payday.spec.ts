import { expect } from '@playwright/test';
import { addCategories, MONTH, TODAY } from './support/add-categories';
import {
  DOUBLE_TAP,
  getButton,
  getMenuItem,
  openSampleBudget,
  openTab,
  pressKeys,
  selectMenuItem,
  test,
} from './support/fixtures';

const TEMPLATES = { Groceries: '#template 750', Water: '#template 45', Daycare: '#template-1 300' };

async function findCategoryId(engine, name) {
  return (await engine.api.getCategories()).find((category) => category.name === name).id;
}

/** Returns this month's category `name`, as the official engine has it after a sync. */
async function readCategory(engine, name) {
  await engine.api.sync();
  const { categoryGroups } = await engine.api.getBudgetMonth(MONTH);
  return categoryGroups.flatMap((group) => group.categories).find((category) => category.name === name);
}

/** Adds a transaction in the official engine. Without `categoryName` it is uncategorized. */
async function addTransaction(engine, amount, categoryName = undefined) {
  const account = (await engine.api.getAccounts()).find(({ name }) => name === 'Checking');
  const category = categoryName && (await findCategoryId(engine, categoryName));
  await engine.api.addTransactions(account.id, [{ date: TODAY, amount, category }]);
  await engine.api.sync();
}

/** Counts the category rows that end above the tab bar. */
async function countVisibleCategories(page) {
  const tabBarTop = (await page.getByLabel('Budget tab').boundingBox()).y;
  const rowBottoms = await page
    .getByRole('button', { name: / spent of / })
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().bottom));
  return rowBottoms.filter((bottom) => bottom <= tabBarTop).length;
}

test.beforeEach(async ({ engine }) => {
  await addCategories(engine, TEMPLATES);
  await addTransaction(engine, 500000, 'Income');
});

test('two taps fund the month offline, and the official engine receives the amounts', async ({
  page,
  context,
  server,
  engine,
}) => {
  await openSampleBudget(page, server);
  await context.setOffline(true);

  await getButton(page, '3 underfunded, 415.00, Fund').click();
  await getButton(page, 'Fund 3 Categories').click(DOUBLE_TAP);
  // The tab bar has no tap filter, so the second tap can select the tab under the button.
  await openTab(page, 'Budget');

  await expect(getButton(page, /^Groceries,.* of 750\.00$/)).toBeVisible();
  await expect(getButton(page, /underfunded/)).toBeHidden();
  await context.setOffline(false);
  await expect.poll(() => readCategory(engine, 'Daycare')).toMatchObject({ budgeted: 30000 });
});

test('two taps fund the month from the toast after income', async ({ page, server, engine }) => {
  await openSampleBudget(page, server);
  await page.goto(`/add-transaction?amount=%2B2000&categoryId=${await findCategoryId(engine, 'Income')}`);
  await getButton(page, 'Save').click();

  await getButton(page, 'Fund 3 Underfunded, 415.00').click();
  await getButton(page, 'Fund 3 Categories').click();

  await expect(getButton(page, /^Groceries,.* of 750\.00$/)).toBeVisible();
});

test('two taps find a category, and two more cover a purchase that overspends it', async ({ page, server, engine }) => {
  await openSampleBudget(page, server);
  await getButton(page, 'Search transactions').click();
  await page.getByLabel('Search all accounts').fill('pets');
  await getButton(page, 'Pets in Personal, 0.00 available').click();
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '85');
  await getButton(page, 'Save').click();

  await getButton(page, 'Cover Pets').click();
  await getButton(page, /^To Budget /).click();

  await expect.poll(() => readCategory(engine, 'Pets')).toMatchObject({ budgeted: 8500, balance: 0 });
});

test('the alerts leave room for 6 categories in the Clean view and 9 in the Compact view', async ({
  page,
  server,
  engine,
}) => {
  await engine.api.setBudgetAmount(MONTH, await findCategoryId(engine, 'Camp'), 2000000);
  await engine.callHandler('notes-save', { id: `budget-${MONTH}`, note: 'Ski trip' });
  await addTransaction(engine, -9570);
  await addTransaction(engine, -8500, 'Pets');
  await openSampleBudget(page, server);
  await expect(
    page.getByRole('button', { name: /^(Overbudgeted|\d+ (overspent|underfunded|uncategorized)),/ }),
  ).toHaveCount(4);

  await expect.poll(() => countVisibleCategories(page)).toBeGreaterThanOrEqual(6);

  await selectMenuItem(page, 'Budget actions', 'View Options');
  await getMenuItem(page, 'Compact').click();
  await expect.poll(() => countVisibleCategories(page)).toBeGreaterThanOrEqual(9);
});
