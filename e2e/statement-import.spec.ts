import { expect } from '@playwright/test';
import { createCsv, createOfx } from '../test/support/statement-files';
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

// These dates precede the sample budget's history, so nothing in it matches by chance.
const FIRST_CSV = createCsv(
  '03/04/2020,Ferry Ticket,-7.31',
  '03/04/2020,Ferry Ticket,-7.31',
  '05/04/2020,Kite Shop,-41.17',
);
const SECOND_CSV = createCsv('05/04/2020,Kite Shop,-41.17', '06/04/2020,Lighthouse Cafe,-9.83');

async function openChecking(page, server) {
  await openSampleBudget(page, server);
  await openTab(page, 'Accounts');
  await getButton(page, /^Checking/).click();
}

async function chooseFile(page, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await selectMenuItem(page, 'Register options', 'Import File');
  await (
    await chooserPromise
  ).setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('two overlapping CSV files need one answer, and reach Actual without a duplicate', async ({
  page,
  server,
  engine,
}) => {
  await openChecking(page, server);
  await page.context().setOffline(true);

  await chooseFile(page, FIRST_CSV);
  await expect(getVisibleText(page, 'Is 03/04/2020 3 April or March 4?')).toBeVisible();
  await getButton(page, '3 April').click();
  await expect(getVisibleText(page, '0 matched, 3 new')).toBeVisible();
  await getButton(page, 'Import').click(DOUBLE_TAP);
  await expect(getVisibleText(page, 'Added 3 transactions')).toBeVisible();
  await getButton(page, 'Done').click();
  await page.context().setOffline(false);

  await chooseFile(page, SECOND_CSV);
  await expect(getVisibleText(page, '1 matched, 1 new')).toBeVisible();
  await getButton(page, 'Import').click();
  await getButton(page, 'Done').click();

  const sql = 'SELECT date, amount FROM v_transactions WHERE date < 20210101 ORDER BY date';
  await expect
    .poll(() => selectSyncedRows(engine, sql))
    .toEqual([
      { date: 20200403, amount: -731 },
      { date: 20200403, amount: -731 },
      { date: 20200405, amount: -4117 },
      { date: 20200406, amount: -983 },
    ]);
  expect(await engine.selectRows("SELECT value FROM preferences WHERE id LIKE 'parse-date-%'")).toEqual([
    { value: 'dd mm yyyy' },
  ]);
});

test('an OFX file with two accounts asks where each goes, and offers its closing balance', async ({ page, server }) => {
  const transactions = [{ date: '20200403' }];
  await openChecking(page, server);

  await chooseFile(
    page,
    createOfx({ account: '1001', balance: '1234.56', transactions }, { account: '2002', transactions }),
  );
  await getButton(page, /^1001/).click();
  await getButton(page, 'Checking').click();
  await getButton(page, /^2002/).click();
  await getButton(page, 'Don’t Import').click();
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, '0 matched, 1 new')).toBeVisible();
  await getButton(page, 'Import').click();
  await getButton(page, 'Reconcile Checking').click();

  await expect(getButton(page, /^Statement.*1,234\.56/)).toBeVisible();
});
