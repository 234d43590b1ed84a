import { expect } from '@playwright/test';
import { SERVER_PASSWORD, startSyncServer } from '../dev/server/start-sync-server';
import {
  DOUBLE_TAP,
  enterAmount,
  enterNewPassword,
  getButton,
  getVisibleText,
  pressKeys,
  submitServerAddress,
  test as baseTest,
} from './support/fixtures';
import { addOfficialPayment, openOfficialRegister } from './support/official-web-app';

const KEY_PASSWORD = 'a key pässword';

const test = baseTest.extend({
  /** A server without a password or a budget. */
  server: async ({}, provideFixture, testInfo) => {
    const server = await startSyncServer({ dataDirectory: testInfo.outputPath('server'), hasPassword: false });
    await provideFixture(server);
    await server.stop();
  },

  /** A desktop browser that reaches only `server`. */
  officialPage: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 }, serviceWorkers: 'block' });
    // The official app compiles SQLite and derives its key in the browser.
    context.setDefaultTimeout(45_000);
    await context.route(
      (url) => url.origin !== server.url,
      (route) => route.abort(),
    );
    await provideFixture(await context.newPage());
    await context.close();
  },
});

async function setUpServer(page, server) {
  await submitServerAddress(page, server);
  await enterNewPassword(page, 'New server password', SERVER_PASSWORD);
  await getButton(page, 'Set Password').click();
}

/** Leaves encryption off when `keyPassword` is undefined. */
async function chooseEncryption(page, keyPassword) {
  if (keyPassword !== undefined) {
    await page.getByRole('switch', { name: 'End-to-End Encryption' }).click();
    await enterNewPassword(page, 'New key password', keyPassword);
  }
}

/** Submits New Budget with 1,200.00 in Checking, assigns 300.00 to Groceries and spends 18.50. */
async function createBudgetWithPurchase(page) {
  await enterAmount(page, /^Starting Balance/, '1200');
  await getButton(page, 'Create Budget').click(DOUBLE_TAP);
  await getButton(page, 'Start Budgeting').click();
  await pressKeys(page, '300');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Groceries, 300\.00/)).toBeVisible();
  await getButton(page, 'Add Transaction').click();
  await pressKeys(page, '18.50');
  await getButton(page, 'Save').click();
}

async function uploadOpenBudget(page, server, keyPassword) {
  await getButton(page, 'Options').click();
  await getButton(page, 'Upload to Your Server').click();
  await setUpServer(page, server);
  await chooseEncryption(page, keyPassword);
  await getButton(page, 'Upload').click(DOUBLE_TAP);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
}

/** Adds a payment in the official app, and waits until the phone lists that payment. */
async function expectOfficialPaymentOnPhone(page, officialPage) {
  await addOfficialPayment(officialPage, '987.65');
  await expect(async () => {
    await page.goto('/accounts/all');
    await expect(getButton(page, /987\.65/)).toBeVisible({ timeout: 10_000 });
  }).toPass();
}

for (const [title, keyPassword] of [
  ['plain', undefined],
  ['encrypted', KEY_PASSWORD],
]) {
  test.describe(`${title} budget`, () => {
    test.slow();

    test('an empty phone and an empty server lead to a synced purchase', async ({ page, server, officialPage }) => {
      await page.goto('/');
      await setUpServer(page, server);
      await getButton(page, 'Create a Budget').click();
      await chooseEncryption(page, keyPassword);

      await createBudgetWithPurchase(page);

      await openOfficialRegister(officialPage, server, { name: 'My Budget', keyPassword });
      await expect(officialPage.getByTestId('account-balance')).toContainText('1,181.50');
      await expectOfficialPaymentOnPhone(page, officialPage);
    });
  });
}

test('a budget that started on the phone is uploaded with encryption', async ({ page, server, officialPage }) => {
  test.slow();
  await page.goto('/');
  await getButton(page, 'Start on This Phone').click();
  await createBudgetWithPurchase(page);

  await uploadOpenBudget(page, server, KEY_PASSWORD);

  await openOfficialRegister(officialPage, server, { name: 'My Budget', keyPassword: KEY_PASSWORD });
  await expect(officialPage.getByTestId('account-balance')).toContainText('1,181.50');
  await expectOfficialPaymentOnPhone(page, officialPage);
});

test('the demo is uploaded without encryption', async ({ page, server, officialPage }) => {
  test.slow();
  await page.goto('/');
  await getButton(page, 'Try a Demo').click();

  await uploadOpenBudget(page, server, undefined);

  await openOfficialRegister(officialPage, server, { name: 'Demo Budget' });
  await expectOfficialPaymentOnPhone(page, officialPage);
});
