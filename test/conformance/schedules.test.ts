import { addCalendarDays, toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { advanceSchedules } from '../../src/core/domain/schedules/advance-schedules';
import { skipOccurrence } from '../../src/core/domain/schedules/post-occurrence';
import { deleteSchedule, updateSchedule } from '../../src/core/domain/schedules/save-schedule';
import { createRecurrence } from '../../src/core/domain/schedules/schedule-draft';
import { getTransferPayeeId, insertAccount, insertCategory, insertPayee } from '../support/builders';
import { openSyncClient } from '../support/open-sync-client';
import { insertSchedule, listPostedDates } from '../support/schedule-builders';
import { runCommand } from '../support/test-budget';
import { openInOfficialEngine, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

let today, remoteBudget;
beforeEach(async () => {
  today = toCalendarDate(Date.now());
  remoteBudget = await uploadBudget(server);
});

/** The transactions after the official engine has run its own automatic posting. */
async function listOfficialTransactions(engine) {
  await engine.api.sync();
  await engine.callHandler('schedule/force-run-service');
  return engine.selectRows('SELECT amount, payee, category, schedule FROM v_transactions ORDER BY amount');
}

describe('schedules made in this client', () => {
  it('have the same terms and next dates in the official engine after an edit, a skip and a deletion', async () => {
    const { budget, runSync } = await openSyncClient(server, remoteBudget);
    const accountId = insertAccount(budget);
    const payeeId = insertPayee(budget);
    const date = createRecurrence(today, 'weekly');
    const range = { num1: -9000, num2: -7000 };
    const editedDate = { ...createRecurrence('2090-01-01'), patterns: [{ type: 'FR', value: -1 }], skipWeekend: true };
    const [editedId, skippedId, deletedId] = ['Edited', 'Skipped', 'Deleted'].map((name) =>
      insertSchedule(budget, { name, payeeId, date }),
    );
    runCommand(budget, (change) => {
      updateSchedule(change, editedId, {
        amountCondition: { op: 'isbetween', value: range },
        dateCondition: { op: 'isapprox', value: editedDate },
      });
      skipOccurrence(change, skippedId, today);
      deleteSchedule(change, deletedId);
    });
    await runSync();

    const schedules = await (await openInOfficialEngine(server, remoteBudget)).api.getSchedules();

    expect(schedules.sort((first, second) => first.name.localeCompare(second.name))).toMatchObject([
      { name: 'Edited', amount: range, amountOp: 'isbetween', date: editedDate, next_date: '2090-01-27' },
      {
        name: 'Skipped',
        account: accountId,
        payee: payeeId,
        amount: -5000,
        date,
        next_date: addCalendarDays(today, 7),
      },
    ]);
  });

  it('are posted by the official engine with their category', async () => {
    const { budget, runSync } = await openSyncClient(server, remoteBudget);
    const payeeId = insertPayee(budget);
    const categoryId = insertCategory(budget);
    const scheduleId = insertSchedule(budget, { payeeId, categoryId, postsTransaction: true });
    await runSync();

    const transactions = await listOfficialTransactions(await openInOfficialEngine(server, remoteBudget));

    expect(transactions).toEqual([{ amount: -5000, payee: payeeId, category: categoryId, schedule: scheduleId }]);
  });
});

describe('automatic posting in this client', () => {
  it("posts and uploads the official engine's schedule after a sync", async () => {
    const engine = await openInOfficialEngine(server, remoteBudget);
    const account = await engine.api.createAccount({ name: 'Checking' });
    const date = createRecurrence(today, 'weekly');
    const scheduleId = await engine.api.createSchedule({
      account,
      date,
      amount: -5000,
      amountOp: 'is',
      posts_transaction: false,
    });
    await engine.api.sync();
    const { budget, syncNow } = await openInClient(server, remoteBudget);
    runCommand(budget, (change) => updateSchedule(change, scheduleId, { postsTransaction: true }));

    await syncNow();
    await syncNow();

    expect(listPostedDates((await openSyncClient(server, remoteBudget)).budget, scheduleId)).toEqual([today]);
  });

  it('gives one transfer when two clients post at once, and the official engine adds none', async () => {
    const first = await openSyncClient(server, remoteBudget);
    insertAccount(first.budget);
    const payeeId = getTransferPayeeId(first.budget, insertAccount(first.budget, { name: 'Savings' }));
    insertSchedule(first.budget, { payeeId, postsTransaction: true });
    await first.runSync();
    const second = await openSyncClient(server, remoteBudget);

    await advanceSchedules(first.budget);
    await advanceSchedules(second.budget);
    await Promise.all([first.runSync(), second.runSync()]);

    expect(await listOfficialTransactions(await openInOfficialEngine(server, remoteBudget))).toMatchObject([
      { amount: -5000 },
      { amount: 5000 },
    ]);
  });
});
