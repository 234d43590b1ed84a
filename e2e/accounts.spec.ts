import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  pressKeys,
  selectMenuItem,
  test,
} from './support/fixtures';

// Uncategorized and uncleared transactions of the sample credit card.
const MARKET_ROW = /^Corner Market, −23\.18,/;
const LUNCH_ROW = /^Noodle House, −31\.50,/;

async function openCreditCard(page) {
  await openTab(page, 'Accounts');
  await getButton(page, /^Credit Card/).click();
}

function getClearedMark(page, rowName) {
  return getButton(page, rowName).locator('..').getByRole('checkbox');
}

async function readClearedDebt(page) {
  const label = await page
    .getByLabel(/^Cleared, −/)
    .last()
    .getAttribute('aria-label');
  return Number(label.replace(/[^\d.]/g, ''));
}

async function swipeRow(page, rowName, distance) {
  await getButton(page, rowName).hover();
  const { x, y, width, height } = await getButton(page, rowName).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('finding a transaction takes 2 taps', async ({ page, server }) => {
  await openSampleBudget(page, server);

  await getButton(page, 'Search transactions').click();
  await expect(page.getByLabel('Search all accounts').last()).toBeFocused();
  await page.keyboard.type('NOODLE team 31.5');
  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await getButton(page, LUNCH_ROW).click();

  await expect(page.getByLabel('Notes', { exact: true })).toHaveValue('Team lunch #work');
});

test('a swipe clears a transaction, and the opposite swipe deletes one', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openCreditCard(page);

  await swipeRow(page, LUNCH_ROW, 140);
  await expect(getClearedMark(page, LUNCH_ROW)).toBeChecked();
  await swipeRow(page, MARKET_ROW, -140);
  await page
    .getByTestId('swipe-actions')
    .filter({ has: getButton(page, MARKET_ROW) })
    .getByText('Delete')
    .click();

  await expect(getButton(page, MARKET_ROW)).toBeHidden();
  await expect(getVisibleText(page, 'Deleted 1 transaction')).toBeVisible();
});

test('a register stays at its balance when a transaction is added', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openCreditCard(page);

  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '77.77');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /, −77\.77,/)).toBeVisible();
  await expect(page.getByTestId('transaction-list')).toHaveJSProperty('scrollTop', 0);
});

test('a new filter scrolls a register to its top', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openCreditCard(page);
  await getButton(page, LUNCH_ROW).evaluate((row) => row.scrollIntoView());

  await selectMenuItem(page, 'Register options', 'Hide Reconciled');

  await expect(page.getByText(/^\d+ transactions$/)).toBeInViewport();
  await expect(page.getByTestId('transaction-list')).toHaveJSProperty('scrollTop', 0);
});

test('reconciling with two rows to clear takes 6 taps', async ({ page, server }) => {
  await openSampleBudget(page, server);

  await openCreditCard(page);
  await getButton(page, 'Reconcile').click();
  await pressKeys(page, ((await readClearedDebt(page)) + 54.68).toFixed(2));
  await expect(page.getByLabel('Difference, −54.68')).toBeVisible();
  await getClearedMark(page, LUNCH_ROW).click();
  await getClearedMark(page, MARKET_ROW).click();
  await getButton(page, 'Lock Transactions').click();

  await expect(getVisibleText(page, 'Reconciled Credit Card')).toBeVisible();
  await expect(getClearedMark(page, MARKET_ROW)).toHaveAccessibleName('Reconciled');
});
