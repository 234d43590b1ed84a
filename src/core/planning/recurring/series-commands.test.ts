import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
} from '../../../../test/support/builders';
import { createConflictFixture, listNoticeReasons } from '../../../../test/support/conflict-builders';
import { insertSchedule, listPostedDates } from '../../../../test/support/schedule-builders';
import {
  detectSeries,
  insertSeries,
  listMonthlyDates,
  readSuggestions,
} from '../../../../test/support/series-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { listHistoryEntries } from '../../domain/history/list-history-entries';
import { listSchedules } from '../../domain/schedules/list-schedules';
import { completeSchedule, deleteSchedule } from '../../domain/schedules/save-schedule';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { ignoreSeries, restoreSuggestion, trackSeries, updateTrackedAmount } from './series-commands';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

async function runOnSeries(targetBudget, command, seriesIndex = 0) {
  const series = (await detectSeries(targetBudget))[seriesIndex];
  runCommand(targetBudget, (change) => command(change, series));
}

function runOnSchedule(command) {
  runCommand(budget, (change) => command(change, listSchedules(budget.database)[0].id));
}

function insertTwoSeries(targetBudget) {
  const dates = listMonthlyDates(5, 20, '2026-12');
  insertSeries(targetBudget, { payeeId: insertSeries(targetBudget), amount: -1099, dates });
}

describe('trackSeries', () => {
  it('creates a manual schedule with the payee, amount and next date', async () => {
    const payeeId = insertSeries(budget);

    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)).toMatchObject([
      { payeeId, amount: -999, nextDate: '2027-02-05', postsTransaction: false },
    ]);
  });

  it('gives the schedule the category of the payments', async () => {
    const categoryId = insertCategory(budget);
    insertSeries(budget, { categoryId });

    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)[0].actions).toContainEqual(expect.objectContaining({ value: categoryId }));
  });

  it('links the payments', async () => {
    insertSeries(budget, { dates: listMonthlyDates(3) });

    await runOnSeries(budget, trackSeries);

    expect(listPostedDates(budget, listSchedules(budget.database)[0].id)).toEqual(listMonthlyDates(3));
  });

  it('does not schedule an occurrence that was paid early', async () => {
    insertSeries(budget, { dates: [...listMonthlyDates(6, 18, '2026-12'), '2027-01-14'] });

    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)).toMatchObject([{ nextDate: '2027-02-18' }]);
  });

  it('creates one schedule when it runs twice', async () => {
    insertSeries(budget);

    await runOnSeries(budget, trackSeries);
    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)).toHaveLength(1);
  });

  it('works again after an undo', async () => {
    insertSeries(budget);
    await runOnSeries(budget, trackSeries);
    await undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);
    expect(listSchedules(budget.database)).toEqual([]);

    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)).toHaveLength(1);
  });

  it('works again after the schedule was completed and deleted', async () => {
    insertSeries(budget);
    await runOnSeries(budget, trackSeries);
    runOnSchedule(completeSchedule);
    runOnSchedule(deleteSchedule);

    await runOnSeries(budget, trackSeries);

    expect(listSchedules(budget.database)).toMatchObject([{ isCompleted: false }]);
  });
});

describe('two offline clients', () => {
  const countRows = ({ database }, table) => database.selectRows(`SELECT id FROM ${table} WHERE tombstone = 0`).length;

  async function trackOnBoth(prepareSecond = () => undefined) {
    const { first, second, syncClients } = createConflictFixture();
    const payeeId = insertSeries(first, { dates: listMonthlyDates(6, 5, '2026-12') });
    syncClients(first, second);
    prepareSecond(second, payeeId);
    await runOnSeries(first, trackSeries);
    await runOnSeries(second, trackSeries);
    syncClients(first, second);
    return { first, second };
  }

  it.each(['schedules', 'rules', 'schedules_next_date'])(
    'that track one series create one row in %s',
    async (table) => {
      const { first } = await trackOnBoth();

      expect(countRows(first, table)).toBe(1);
    },
  );

  it('that track one series see no conflict', async () => {
    const { second } = await trackOnBoth();

    expect(listNoticeReasons(second)).toEqual([]);
  });

  it('create one schedule when only one has a payment at a new price', async () => {
    const { first } = await trackOnBoth((second, payeeId) =>
      insertTransaction(second, { payeeId, date: '2027-01-05', amount: -1299 }),
    );

    expect(listSchedules(first.database)).toHaveLength(1);
  });

  it('that track different series of one payee keep both schedules', async () => {
    const { first, second, syncClients } = createConflictFixture();
    insertTwoSeries(first);
    syncClients(first, second);

    await runOnSeries(first, trackSeries, 0);
    await runOnSeries(second, trackSeries, 1);
    syncClients(first, second);

    expect(listSchedules(first.database)).toMatchObject([{ amount: -1099 }, { amount: -999 }]);
  });

  it('both ignore a series that one has ignored', async () => {
    const { first, second, syncClients } = createConflictFixture();
    insertSeries(first);

    await runOnSeries(first, ignoreSeries);
    syncClients(first, second);

    expect(await readSuggestions(second)).toMatchObject({ payments: [], ignored: [{ series: { amount: -999 } }] });
  });
});

describe('the suggestions', () => {
  it('have the yearly amount of each series', async () => {
    insertSeries(budget);

    expect((await readSuggestions(budget)).payments).toMatchObject([{ yearlyAmount: -11_988 }]);
  });

  it('omit a series that has an unlinked schedule', async () => {
    insertSchedule(budget, { payeeId: insertSeries(budget), amount: -1000 });

    expect((await readSuggestions(budget)).payments).toEqual([]);
  });

  it('omit a loan payment that is scheduled in the loan account', async () => {
    const checkingId = insertAccount(budget, { name: 'Joint' });
    const loanId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
    insertSeries(budget, { accountId: checkingId, payeeId: getTransferPayeeId(budget, loanId) });

    insertSchedule(budget, { accountId: loanId, payeeId: getTransferPayeeId(budget, checkingId), amount: 999 });

    expect((await readSuggestions(budget)).payments).toEqual([]);
  });

  it('omit a series whose schedule the user has completed', async () => {
    insertSeries(budget);
    await runOnSeries(budget, trackSeries);

    runOnSchedule(completeSchedule);

    expect((await readSuggestions(budget)).payments).toEqual([]);
  });

  it.each([
    ['tracked', trackSeries],
    ['ignored', ignoreSeries],
  ])('keep the second series of a payee after the first is %s', async (_title, command) => {
    insertTwoSeries(budget);

    await runOnSeries(budget, command);

    expect((await readSuggestions(budget)).payments).toMatchObject([{ series: { amount: -1099 } }]);
  });

  it('have an ignored series again once it is restored', async () => {
    insertSeries(budget);
    await runOnSeries(budget, ignoreSeries);
    const { ignored } = await readSuggestions(budget);

    runCommand(budget, (change) => restoreSuggestion(change, ignored[0]));

    expect((await readSuggestions(budget)).payments).toHaveLength(1);
  });
});

describe('after a price rise', () => {
  async function raisePriceAfter(command) {
    const payeeId = insertSeries(budget, { dates: listMonthlyDates(6, 5, '2026-12') });
    await runOnSeries(budget, command);
    insertTransaction(budget, { payeeId, date: '2027-01-05', amount: -1299 });
    return payeeId;
  }

  it('an ignored series stays ignored', async () => {
    await raisePriceAfter(ignoreSeries);

    expect((await readSuggestions(budget)).ignored).toHaveLength(1);
  });

  it('a tracked series is flagged', async () => {
    await raisePriceAfter(trackSeries);

    expect((await readSuggestions(budget)).priceRises).toMatchObject([{ series: { amount: -1299 } }]);
  });

  it('updateTrackedAmount gives the schedule the new price', async () => {
    await raisePriceAfter(trackSeries);
    const [series] = await detectSeries(budget);

    runOnSchedule((change, scheduleId) => updateTrackedAmount(change, series, scheduleId));

    expect(listSchedules(budget.database)).toMatchObject([{ amount: -1299 }]);
  });

  it('that was ignored, the next one is flagged', async () => {
    const payeeId = await raisePriceAfter(trackSeries);
    await runOnSeries(budget, ignoreSeries);

    budget.clock.setToday('2027-03-10');
    insertSeries(budget, { payeeId, dates: ['2027-02-05', '2027-03-05'], amounts: [-1299, -1499] });

    expect((await readSuggestions(budget)).priceRises).toHaveLength(1);
  });
});
