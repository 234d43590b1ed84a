import { test as baseTest, expect } from '@playwright/test';
import { cpSync, rmSync } from 'node:fs';
import { ENVELOPE_BUDGET_NAME } from '../../dev/seed/seed-server';
import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { SERVER_PASSWORD, startSyncServer } from '../../dev/server/start-sync-server';
import { getKeyLabels } from '../../test/support/keypad-labels';

export const LONG_PRESS = { delay: 700 };
/** Options of `click`. The second tap hits whatever is then at the position of the first. */
export const DOUBLE_TAP = { clickCount: 2, delay: 100 };

/**
 * Runs in the page, and dates each click one second after the previous one, or 200 ms in a double tap. The speed of the
 * machine then has no effect on which clicks the app takes for a double tap.
 */
function installClickClock() {
  let timeStamp = 0;
  const setTimeStamp = (event) => {
    timeStamp += event.detail === 2 ? 200 : 1000;
    Object.defineProperty(event, 'timeStamp', { value: timeStamp });
  };
  window.addEventListener('click', setTimeStamp, { capture: true });
}

/**
 * Runs in the page. Playwright takes a sliding sheet for stationary when a frame is late. The button then moves between
 * the mouse's down and up events, and the browser reports no click on it.
 */
function skipCssAnimations() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('* { animation-duration: 0s !important }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Those of the iPhone whose window is the tests' viewport. */
export const PORTRAIT_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

async function setSafeAreaInsets(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Gives `page` a notch and a home indicator. Fails the test on an uncaught error, or on a request to any other origin. */
async function providePage(page, allowedOrigins, provideFixture) {
  const violations = [];
  page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
  await page.context().route(
    (url) => !allowedOrigins.includes(url.origin),
    (route) => {
      violations.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await page.context().addInitScript(installClickClock);
  await page.context().addInitScript(skipCssAnimations);
  await setSafeAreaInsets(page, PORTRAIT_INSETS);
  await provideFixture(page);
  expect(violations).toEqual([]);
}

export const test = baseTest.extend({
  baseURL: ({}, provideFixture) => provideFixture(process.env.PREVIEW_URL),

  /** Each test has its own server with a fresh copy of the sample budgets. */
  server: async ({}, provideFixture, testInfo) => {
    const dataDirectory = testInfo.outputPath('server');
    cpSync(process.env.SEED_DIRECTORY, dataDirectory, { recursive: true });
    const server = await startSyncServer({ dataDirectory });
    await provideFixture(server);
    await server.stop();
    rmSync(dataDirectory, { recursive: true });
  },

  /** The official engine, with the sample envelope budget open. */
  engine: async ({ server }, provideFixture) => {
    const engine = await startOfficialEngine(server.url);
    const budgets = await engine.api.getBudgets();
    await engine.api.downloadBudget(budgets.find(({ name }) => name === ENVELOPE_BUDGET_NAME).groupId);
    await provideFixture(engine);
    await engine.stop();
  },

  /** The origins that the app may contact. A test adds those of any further server that it starts. */
  allowedOrigins: ({ baseURL, server }, provideFixture) => provideFixture([baseURL, server.url]),

  page: ({ page, allowedOrigins }, provideFixture) => providePage(page, allowedOrigins, provideFixture),

  /** A second client, with its own storage. */
  secondPage: async ({ browser, allowedOrigins }, provideFixture) => {
    const page = await browser.newPage();
    await providePage(page, allowedOrigins, provideFixture);
    await page.close();
  },
});

/**
 * `name` is a whole label or a regular expression. The last match is the topmost one when a sheet is open. An unselected
 * tab stays in the page, but is inert.
 */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).and(page.locator(':not([inert] *)')).last();
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressKeys(page, keys) {
  for (const label of getKeyLabels(keys)) {
    await getButton(page, label).click();
  }
}

export async function enterAmount(page, rowName, keys) {
  await getButton(page, rowName).click();
  await pressKeys(page, keys);
  await getButton(page, 'Done').click();
}

export function getMenuItem(page, title) {
  return page.getByRole('menuitem', { name: title, exact: true });
}

export async function selectMenuItem(page, menuLabel, itemTitle) {
  await getButton(page, menuLabel).click();
  await getMenuItem(page, itemTitle).click();
}

export function openTab(page, title) {
  return page.getByLabel(`${title} tab`).click();
}

export async function enterNewPassword(page, label, password) {
  await page.getByLabel(label).fill(password);
  await page.getByLabel('Repeat password').fill(password);
}

export async function submitServerAddress(page, server) {
  await getButton(page, 'Connect to Your Server').click();
  await page.getByLabel('Server address').fill(server.url);
  await getButton(page, 'Continue').click();
}

export async function signIn(page, server) {
  await page.goto('/');
  await submitServerAddress(page, server);
  await page.getByLabel('Password', { exact: true }).fill(SERVER_PASSWORD);
  await getButton(page, 'Sign In').click();
}

/** Signs in and opens the sample envelope budget on its Budget tab. */
export async function openSampleBudget(page, server) {
  await signIn(page, server);
  await getButton(page, new RegExp(`^${ENVELOPE_BUDGET_NAME}`)).click();
  await expect(getButton(page, 'Add Transaction')).toBeVisible();
}

/** Queries the official engine after it has received the server's changes. */
export async function selectSyncedRows(engine, sql) {
  await engine.api.sync();
  return engine.selectRows(sql);
}
