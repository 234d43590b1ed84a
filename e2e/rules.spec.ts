import { expect } from '@playwright/test';
import { getButton, getVisibleText, openSampleBudget, selectSyncedRows, test } from './support/fixtures';

async function openRules(page, server) {
  await openSampleBudget(page, server);
  await page.goto('/rules');
}

async function chooseOption(page, rowTitle, optionTitle) {
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
  await getButton(page, optionTitle).click();
}

test('a rule made on the phone runs in the official engine', async ({ page, server, engine }) => {
  await openRules(page, server);

  await getButton(page, 'Add Rule').click();
  await getButton(page, 'Add Condition').click();
  await chooseOption(page, 'Field', 'Imported payee');
  await page.getByRole('textbox', { name: 'Imported payee' }).fill('METRO TRANSIT');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add Action').click();
  await chooseOption(page, 'Action', 'Set notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('#commute');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => selectSyncedRows(engine, "SELECT 1 FROM rules WHERE instr(actions, '#commute')"))
    .toHaveLength(1);
  const transaction = { imported_payee: 'Metro Transit 0317' };
  expect(await engine.callHandler('rules-run', { transaction })).toMatchObject({ notes: '#commute' });
});

test('Apply to Existing changes the previewed transactions, and Undo restores them', async ({ page, server }) => {
  await openRules(page, server);
  await page.getByLabel('Search rules').fill('oak street');
  await getButton(page, /^If payee is Oak Street Hardware/).click();
  await getButton(page, 'set category to Household').click();
  await getButton(page, /^Category/).click();
  await page.getByLabel('Search', { exact: true }).fill('Gifts');
  await getButton(page, 'Gifts').click();
  await getButton(page, 'Done').click();
  page.once('dialog', (dialog) => dialog.accept());

  await getButton(page, 'Apply to Existing').click();
  await expect(getVisibleText(page, /· Gifts/)).toHaveCount(5);

  await getVisibleText(page, 'Undo').click();
  await expect(getVisibleText(page, /· Gifts/)).toHaveCount(0);
});
