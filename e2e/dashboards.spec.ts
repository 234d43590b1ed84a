import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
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
    await getButton(page, /^Outflow > .?100\.00/).click();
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
