import { expect } from '@playwright/test';
import { getButton, openSampleBudget, openTab, test } from './support/fixtures';

const AMOUNT_PATTERN = /[\d,]+\.\d\d/;

test.beforeEach(async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Reports');
});

test("opens the transactions that add up to a payee's spending", async ({ page }) => {
  await getButton(page, 'Spending').click();
  await getButton(page, /choose period$/).click();
  await page.getByText('Last 3 Months').click();
  await page.getByRole('radio', { name: 'Payee' }).click();
  const payeeRow = getButton(page, /^Maple Court Apartments, /);
  const [amountText] = (await payeeRow.getAttribute('aria-label')).match(AMOUNT_PATTERN);

  await payeeRow.click();

  await expect(page.getByText(new RegExp(`^−\\$?${amountText}$`))).toBeVisible();
});

test('shows the net worth of the touched month', async ({ page }) => {
  await getButton(page, 'Net Worth').click();
  const chart = page.getByRole('slider', { name: 'Net worth chart' });
  const latestValue = await chart.getAttribute('aria-valuetext');

  await chart.click({ position: { x: 200, y: 60 } });

  await expect(chart).not.toHaveAttribute('aria-valuetext', latestValue);
  const [, month, amountText] = (await chart.getAttribute('aria-valuetext')).match(/^(.+?), Net worth (\S+),/);
  await expect(page.getByLabel(`${month}, ${amountText}, changed by`)).toBeAttached();
});
