import { expect } from '@playwright/test';
import { addCalendarDays, toCalendarDate } from '../src/core/foundation/dates/calendar-date';
import { enterAmount, getButton, getVisibleText, openSampleBudget, openTab, test } from './support/fixtures';

test('a due bill is posted from the calendar, and Undo makes it due again', async ({ page, server }) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Calendar');

  await getButton(page, /^Power Bill, about −110.00, Due today/).click();
  await getButton(page, 'Post Transaction').click();
  await expect(getButton(page, 'Power Bill, −110.00, Paid, Electricity · Checking')).toBeVisible();

  await getVisibleText(page, 'Undo').click();
  await expect(getButton(page, /^Power Bill, about −110.00, Due today/)).toBeVisible();
});

test('a new automatic schedule posts after the sync and reaches the official engine', async ({
  page,
  server,
  engine,
}) => {
  await openSampleBudget(page, server);
  await openTab(page, 'Calendar');
  await getButton(page, 'Schedules').click();

  await getButton(page, 'Add Schedule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gym');
  await enterAmount(page, /^Amount/, '42');
  await page.getByLabel('Post Automatically').click();
  await getButton(page, 'Save').click();
  await page.getByLabel('Search schedules').fill('gym');

  await expect(getButton(page, /^Gym, −42.00, Paid/)).toBeVisible();
  await engine.api.sync();
  expect(await engine.api.getSchedules()).toContainEqual(
    expect.objectContaining({ name: 'Gym', amount: -4200, posts_transaction: true }),
  );
});

test("Record Payment settles a card's statement", async ({ page, server, engine }) => {
  const charge = { date: addCalendarDays(toCalendarDate(Date.now()), -40), amount: -500000 };
  await engine.api.addTransactions(await engine.api.getIDByName('accounts', 'Credit Card'), [charge]);
  await engine.api.sync();
  await openSampleBudget(page, server);
  await openTab(page, 'Accounts');
  await getButton(page, /^Credit Card/).click();
  await getButton(page, /^Statement (Due|Was due)/).click();

  await getButton(page, 'Record Payment').click();
  await getButton(page, 'Save').click();

  await expect(page.getByLabel(/^Left to pay, 0.00, Paid/)).toBeVisible();
});
