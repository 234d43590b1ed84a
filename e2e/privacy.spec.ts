import { expect } from '@playwright/test';
import { WIDGET_NAMES } from '../src/core/integrations/widgets/widget-content';
import { getButton, getVisibleText, openSampleBudget, openTab, test } from './support/fixtures';

const AMOUNT_PATTERN = /\d\.\d\d/;

/** The distinct amounts that the fake widget host was last given. */
async function readWidgetAmounts(page) {
  const contents = await page.evaluate(
    (names) => names.map((name) => JSON.parse(localStorage.getItem(`widget:${name}`))),
    WIDGET_NAMES,
  );
  const allRows = contents.flatMap(({ headline = [], rows }) => rows.concat(headline));
  return [...new Set(allRows.map(({ amountText }) => amountText))];
}

async function expectHiddenAmounts(page, rowName) {
  await expect(getButton(page, rowName)).toContainText('•••');
  await expect(getVisibleText(page, AMOUNT_PATTERN)).toHaveCount(0);
}

test('Hide Balances shows "•••" on Budget, Accounts and the widgets', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await expect.poll(() => readWidgetAmounts(page)).toContainEqual(expect.stringMatching(AMOUNT_PATTERN));

  await openTab(page, 'More');
  await page.getByRole('switch', { name: 'Hide Balances' }).click();

  await openTab(page, 'Budget');
  await expectHiddenAmounts(page, /^To Budget/);
  await openTab(page, 'Accounts');
  await expectHiddenAmounts(page, /^Checking/);
  await expect.poll(() => readWidgetAmounts(page)).toEqual(['•••']);
});
