import {
  insertCategory,
  insertTransaction,
  readCategoryMonth,
  readMonth,
  setBudgetRow,
  setPreferences,
} from '../../../../test/support/builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { addCalendarDays, getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { deleteFundingAutomation, saveFundingAutomation } from './funding-automation';
import { listFundingStatuses } from './list-funding-statuses';
import { runDueFunding, runFundingNow } from './run-funding';

/** Saves the automation on the last day of the previous month, so that every run day of this month is after it. */
function insertAutomation(budget, terms) {
  const today = getToday(budget.clock);
  budget.clock.setToday(addCalendarDays(`${getMonth(today)}-01`, -1));
  const automationId = runCommand(budget, (change) => saveFundingAutomation(change, null, terms));
  budget.clock.setToday(today);
  return automationId;
}

function createFundedBudget({ today = '2027-01-15', sourceBalance = 50000, targetBalance = 0, ...termOverrides } = {}) {
  const budget = createTestBudget({ today });
  const sourceCategoryId = insertCategory(budget, { name: 'Buffer' });
  const targetCategoryId = insertCategory(budget, { name: 'Gifts' });
  setBudgetRow(budget, { categoryId: sourceCategoryId, amount: sourceBalance });
  setBudgetRow(budget, { categoryId: targetCategoryId, amount: targetBalance });
  const terms = { sourceCategoryId, targetCategoryId, mode: 'fixed', amount: 10000, runDay: 15, ...termOverrides };
  const automationId = insertAutomation(budget, terms);
  const readBalances = (month = '2027-01', client = budget) =>
    [sourceCategoryId, targetCategoryId].map((id) => readCategoryMonth(client, id, month).balance);
  return { budget, terms, automationId, readBalances };
}

function createSecondClient(budget) {
  const secondClient = createTestBudget();
  mergeBudgets(budget, secondClient);
  return secondClient;
}

async function undoLatestHistoryEntry(budget) {
  await undoHistoryEntry(budget, budget.database.selectRow('SELECT max(id) AS id FROM client_history').id);
}

describe('runDueFunding', () => {
  it.each([
    ['a fixed amount regardless of the target balance', { targetBalance: 30000 }, [40000, 40000]],
    ['only what the source has', { sourceBalance: 2500 }, [0, 2500]],
    ['nothing from an overspent source', { sourceBalance: -100 }, [-100, 0]],
    ['what an up-to target needs', { mode: 'upTo', targetBalance: 7000 }, [47000, 10000]],
    ['nothing to an up-to target above the amount', { mode: 'upTo', targetBalance: 12000 }, [50000, 12000]],
    ['at most the amount to an overspent up-to target', { mode: 'upTo', targetBalance: -4000 }, [40000, 6000]],
    ['nothing before the run day', { runDay: 16 }, [50000, 0]],
    ['the amount when the run day was missed', { runDay: 2 }, [40000, 10000]],
  ])('moves %s', (_title, options, expectedBalances) => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000, ...options });

    runDueFunding(budget);

    expect(readBalances()).toEqual(expectedBalances);
  });

  it.each([
    ['2027-02-27', [50000, 0]],
    ['2027-02-28', [40000, 10000]],
  ])('treats day 31 as the last day of February (%s)', (today, expectedBalances) => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000, today, runDay: 31 });

    runDueFunding(budget);

    expect(readBalances('2027-02')).toEqual(expectedBalances);
  });

  it('catches up once on a missed last day of the previous month', () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 31 });
    budget.clock.setToday('2027-02-01');

    runDueFunding(budget);
    runDueFunding(budget);

    expect(readBalances('2027-02')).toEqual([40000, 10000]);
  });

  it('still runs on its day in a month in which it caught up', () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 31 });
    budget.clock.setToday('2027-02-01');
    runDueFunding(budget);
    budget.clock.setToday('2027-02-28');

    runDueFunding(budget);

    expect(readBalances('2027-02')).toEqual([30000, 20000]);
  });

  it('catches up with no more than the source has now', () => {
    const { budget, terms, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 31 });
    insertTransaction(budget, { categoryId: terms.sourceCategoryId, date: '2027-02-01', amount: -47000 });
    budget.clock.setToday('2027-02-02');

    runDueFunding(budget);

    expect(readBalances('2027-02')).toEqual([0, 3000]);
  });

  it.each([1, 15])('moves nothing in the month in which an automation is saved on or after its day %i', (runDay) => {
    const { budget, terms, automationId, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runCommand(budget, (change) => saveFundingAutomation(change, automationId, { ...terms, runDay }));

    runDueFunding(budget);

    expect(readBalances()).toEqual([50000, 0]);
  });

  it('records a missed run in the month in which the money moved', () => {
    const { budget } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 31 });
    budget.clock.setToday('2027-02-01');

    runDueFunding(budget);

    expect(listFundingStatuses(budget.database, '2027-02-01')).toMatchObject([{ catchUpAmount: 10000, hasRun: false }]);
  });

  it('leaves To Budget unchanged', () => {
    const { budget } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });

    runDueFunding(budget);

    expect(readMonth(budget).envelope.toBudget).toBe(-50000);
  });

  it('does not commit when nothing is due', () => {
    const { budget } = createFundedBudget();
    runDueFunding(budget);
    const { revision } = budget.lastCommit.getState();

    runDueFunding(budget);

    expect(budget.lastCommit.getState().revision).toBe(revision);
  });

  it('runs again in the next month', () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runDueFunding(budget);
    budget.clock.setToday('2027-02-15');

    runDueFunding(budget);

    expect(readBalances('2027-02')).toEqual([30000, 20000]);
  });

  it('does not top up later in a month whose run needed nothing', () => {
    const { budget, terms, readBalances } = createFundedBudget({
      sourceBalance: 50000,
      amount: 10000,
      mode: 'upTo',
      targetBalance: 10000,
    });
    runDueFunding(budget);
    insertTransaction(budget, { categoryId: terms.targetCategoryId, amount: -3000 });

    runDueFunding(budget);

    expect(readBalances()).toEqual([50000, 7000]);
  });

  it('never overdraws a source that two automations share', () => {
    const { budget, terms, readBalances } = createFundedBudget({ amount: 10000, sourceBalance: 15000 });
    insertAutomation(budget, terms);

    runDueFunding(budget);

    expect(readBalances()).toEqual([0, 15000]);
  });

  it('passes on the money that an earlier automation of the same run moved', () => {
    const { budget, terms } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 1 });
    const targetCategoryId = insertCategory(budget, { name: 'Travel' });
    const laterTerms = { ...terms, sourceCategoryId: terms.targetCategoryId, targetCategoryId, runDay: 2 };
    insertAutomation(budget, laterTerms);

    runDueFunding(budget);

    expect(readCategoryMonth(budget, targetCategoryId).balance).toBe(10000);
  });

  it('does not repeat the run of another client', () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runDueFunding(budget);
    const secondClient = createSecondClient(budget);

    runDueFunding(secondClient);

    expect(readBalances('2027-01', secondClient)).toEqual([40000, 10000]);
  });

  it('moves the money once when two clients run before either uploads', () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    const secondClient = createSecondClient(budget);
    runDueFunding(budget);
    runDueFunding(secondClient);

    mergeBudgets(budget, secondClient);

    expect(readBalances()).toEqual([40000, 10000]);
  });

  it('does not repeat a scheduled run that was undone', async () => {
    const { budget, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runDueFunding(budget);
    await undoLatestHistoryEntry(budget);

    runDueFunding(budget);

    expect(readBalances()).toEqual([50000, 0]);
  });

  it('skips a deleted automation', () => {
    const { budget, automationId, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runCommand(budget, (change) => deleteFundingAutomation(change, automationId));

    runDueFunding(budget);

    expect(readBalances()).toEqual([50000, 0]);
  });

  it('skips an automation whose target was deleted', () => {
    const { budget, terms } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    runCommand(budget, (change) => change.deleteRow('categories', terms.targetCategoryId));

    runDueFunding(budget);

    expect(readCategoryMonth(budget, terms.sourceCategoryId).balance).toBe(50000);
  });

  it('skips a corrupt automation and runs the others', () => {
    const { budget, terms, readBalances } = createFundedBudget({ sourceBalance: 50000, amount: 10000 });
    setPreferences(budget, { 'budgetclient:funding:corrupt': JSON.stringify({ ...terms, amount: 0.5 }) });

    runDueFunding(budget);

    expect(readBalances()).toEqual([40000, 10000]);
  });
});

describe('runFundingNow', () => {
  it('returns what it moved before the run day', () => {
    const { budget, terms } = createFundedBudget({ sourceBalance: 50000, amount: 10000, runDay: 28 });

    expect(runCommand(budget, runFundingNow)).toMatchObject([
      { targetCategoryId: terms.targetCategoryId, amount: 10000, month: '2027-01' },
    ]);
  });

  it('replaces the scheduled run of the month', () => {
    const { budget } = createFundedBudget({ runDay: 28 });

    runCommand(budget, runFundingNow);

    expect(listFundingStatuses(budget.database, '2027-01-15')).toMatchObject([{ nextRunDate: '2027-02-28' }]);
  });

  it('keeps the scheduled run when it moves nothing', () => {
    const { budget } = createFundedBudget({ runDay: 28, sourceBalance: 0 });

    runCommand(budget, runFundingNow);

    expect(listFundingStatuses(budget.database, '2027-01-15')).toMatchObject([{ nextRunDate: '2027-01-28' }]);
  });

  it('keeps the scheduled run when it is undone', async () => {
    const { budget } = createFundedBudget({ runDay: 28 });
    runCommand(budget, runFundingNow);

    await undoLatestHistoryEntry(budget);

    expect(listFundingStatuses(budget.database, '2027-01-15')).toMatchObject([{ nextRunDate: '2027-01-28' }]);
  });

  it.each([
    ['a fixed amount', {}],
    ['a top-up of an overspent target', { mode: 'upTo', targetBalance: -4000 }],
  ])('moves nothing after the scheduled run of %s', (_title, options) => {
    const { budget } = createFundedBudget(options);
    runDueFunding(budget);

    expect(runCommand(budget, runFundingNow)).toEqual([]);
  });

  it('does not top a target up again after spending', () => {
    const { budget, terms } = createFundedBudget({ mode: 'upTo' });
    runDueFunding(budget);
    insertTransaction(budget, { categoryId: terms.targetCategoryId, amount: -3000 });

    expect(runCommand(budget, runFundingNow)).toEqual([]);
  });

  it('moves the amount after a scheduled run that found the source empty', () => {
    const { budget, terms } = createFundedBudget({ amount: 10000, sourceBalance: 0 });
    runDueFunding(budget);
    setBudgetRow(budget, { categoryId: terms.sourceCategoryId, amount: 50000 });

    expect(runCommand(budget, runFundingNow)).toMatchObject([{ amount: 10000 }]);
  });

  it("also makes last month's missed run", () => {
    const { budget } = createFundedBudget({ runDay: 31 });
    budget.clock.setToday('2027-02-01');

    expect(runCommand(budget, runFundingNow)).toMatchObject([{ runMonth: '2027-01' }, { runMonth: '2027-02' }]);
  });

  describe.each([
    ["fills an earlier one's source", { runDay: 2 }, { runDay: 1 }],
    ["drains an earlier top-up's target", { runDay: 1, mode: 'upTo', targetBalance: 10000 }, { runDay: 2 }],
  ])('when a later automation %s', (_title, options, travelTerms) => {
    function createChainedBudget() {
      const { budget, terms } = createFundedBudget({ sourceBalance: 50000, amount: 10000, ...options });
      const categoryIds = {
        sourceCategoryId: terms.targetCategoryId,
        targetCategoryId: insertCategory(budget, { name: 'Travel' }),
      };
      insertAutomation(budget, { ...terms, ...categoryIds, mode: 'fixed', ...travelTerms });
      return budget;
    }

    it('makes both moves in the first run', () => {
      expect(runCommand(createChainedBudget(), runFundingNow)).toMatchObject([{ amount: 10000 }, { amount: 10000 }]);
    });

    it('moves nothing in the second run', () => {
      const budget = createChainedBudget();
      runCommand(budget, runFundingNow);

      expect(runCommand(budget, runFundingNow)).toEqual([]);
    });
  });
});
