import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import { ENVELOPE_BUDGET_NAME } from '../dev/seed/seed-server';
import { SERVER_PASSWORD } from '../dev/server/start-sync-server';
import { dragRow } from './support/drag-row';
import {
  DOUBLE_TAP,
  getButton,
  getVisibleText,
  openSampleBudget,
  openTab,
  selectMenuItem,
  selectSyncedRows,
  test,
} from './support/fixtures';

const LAST_YEAR = new Date().getFullYear() - 1;

test.describe('filters and exports', () => {
  test.beforeEach(async ({ page, server, engine }) => {
    const [{ id: accountId }] = await engine.selectRows("SELECT id FROM accounts WHERE name = 'Checking'");
    await engine.api.addTransactions(accountId, [
      { date: `${LAST_YEAR}-12-31`, amount: -25000, notes: '=Hotel #vacation' },
      { date: `${LAST_YEAR}-01-01`, amount: -1250, notes: 'Hotel bar #vacation' },
      { date: `${LAST_YEAR - 1}-12-31`, amount: -30000, notes: 'Hotel #vacation' },
    ]);
    await engine.api.sync();
    await openSampleBudget(page, server);
  });

  test('exporting a year of one tag takes 6 taps', async ({ page }) => {
    const downloadPromise = page.waitForEvent('download');

    await openTab(page, 'More');
    await getButton(page, 'Tags').click();
    await getButton(page, /^#vacation/).click();
    await selectMenuItem(page, 'Date', 'Last Year');
    await getButton(page, 'Share CSV').click();

    const download = await downloadPromise;
    expect(download.suggestedFilename()).toBe('vacation.csv');
    expect(
      parse(readFileSync(await download.path(), 'utf8'), { header: true, skipEmptyLines: true }).data,
    ).toMatchObject([
      { Date: `${LAST_YEAR}-12-31`, Notes: "'=Hotel #vacation", Amount: '-250' },
      { Date: `${LAST_YEAR}-01-01`, Notes: 'Hotel bar #vacation', Amount: '-12.5' },
    ]);
  });

  test('typed filters become chips, and one that is saved offline reaches the official app', async ({
    page,
    context,
    engine,
  }) => {
    await context.setOffline(true);
    await getButton(page, 'Search transactions').click();
    await page.getByLabel('Search all accounts').last().fill(`hotel >100 ${LAST_YEAR}`);
    await getButton(page, 'Outflow > 100.00').click();
    await getButton(page, String(LAST_YEAR)).click();
    await expect(getVisibleText(page, '1 match')).toBeVisible();

    await selectMenuItem(page, 'Save Filter', 'Save This Filter…');
    await page.getByLabel('Name', { exact: true }).fill('Large purchases');
    await getButton(page, 'Save').click(DOUBLE_TAP);
    await context.setOffline(false);

    const savedFiltersSql = 'SELECT name, json_array_length(conditions) AS conditionCount FROM transaction_filters';
    await expect
      .poll(() => selectSyncedRows(engine, savedFiltersSql))
      .toEqual([{ name: 'Large purchases', conditionCount: 2 }]);
  });
});

/** Opens the Reports page of the official web app, which the sync server hosts, in a desktop window. */
async function openOfficialReports(browser, server) {
  const context = await browser.newContext({ viewport: { width: 1400, height: 2000 }, serviceWorkers: 'block' });
  // Blocks the official app's requests to other hosts.
  await context.route(
    (url) => url.origin !== server.url,
    (route) => route.abort(),
  );
  const page = await context.newPage();
  await page.goto(server.url);
  await page.getByPlaceholder('Password').fill(SERVER_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText(ENVELOPE_BUDGET_NAME, { exact: true }).click();
  // The link appears after the app has applied every message of the sample budget.
  await page.getByRole('link', { name: 'Reports' }).click({ timeout: 120_000 });
  return page;
}

test('the official web app shows a dashboard that was edited offline', async ({
  page,
  context,
  browser,
  server,
  engine,
}) => {
  test.slow();
  await openSampleBudget(page, server);
  await openTab(page, 'Reports');
  await context.setOffline(true);

  await getButton(page, /^Total Income/).click();
  await selectMenuItem(page, 'Card actions', 'Edit Card');
  await page.getByLabel('Name', { exact: true }).fill('Pay last month');
  await getButton(page, /^Period/).click();
  await getButton(page, 'Last Month').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Pay last month' })).toBeVisible();
  await page.goBack();
  await getButton(page, /^Avg Per Transaction/).click();
  await selectMenuItem(page, 'Card actions', 'Remove Card');
  await selectMenuItem(page, 'Page actions', 'Reorder Cards');
  await dragRow(page, 'Cash Flow', 'Total Expenses (YTD)');
  await expect(page.getByRole('listitem').nth(1)).toHaveText(/Cash Flow/);
  await getButton(page, 'Done').click();
  const [payText] = (await getButton(page, /^Pay last month/).innerText()).match(/[\d,]+\.\d\d/);
  await getButton(page, 'Add Card').click();
  await getButton(page, 'Custom Report').click();
  await page.getByLabel('Name', { exact: true }).fill('Half a year');
  await getButton(page, /^Chart/).click();
  await getButton(page, 'Table').click();
  await getButton(page, 'Save').click();
  const [reportTotalText] = (await getButton(page, /^Half a year.*Payments/).innerText()).match(/[\d,]+\.\d\d/);
  await getButton(page, 'Add Card').click();
  await getButton(page, 'Text').click();
  await page.getByLabel('Text in Markdown').fill('Saving for **Lisbon**');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saving for Lisbon')).toBeInViewport();
  await context.setOffline(false);
  await expect
    .poll(() => selectSyncedRows(engine, "SELECT id FROM dashboard WHERE meta LIKE '%Lisbon%'"))
    .toHaveLength(1);

  const officialPage = await openOfficialReports(browser, server);

  const cards = officialPage.locator('.react-grid-item');
  const getCard = (text) => cards.filter({ hasText: text });
  await expect(getCard('Pay last month')).toContainText(payText);
  await expect(getCard('Half a year')).toContainText(reportTotalText);
  await expect(cards).toHaveCount(12);
  await expect(getCard('Saving for Lisbon')).toBeVisible();
  await expect(getCard('Avg Per Transaction')).toHaveCount(0);
  const [cashFlowBox, expensesBox] = await Promise.all(
    ['Cash Flow', 'Total Expenses'].map((text) => getCard(text).boundingBox()),
  );
  expect(cashFlowBox.y).toBe(expensesBox.y);
  expect(cashFlowBox.x).toBeLessThan(expensesBox.x);
  await officialPage.context().close();
});
