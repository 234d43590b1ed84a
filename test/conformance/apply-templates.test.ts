import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { applyCleanup } from '../../src/core/planning/cleanup/apply-cleanup';
import { calculateNeeds } from '../../src/core/planning/needs/calculate-needs';
import { fetchFileInfo } from '../../src/core/server/file-requests';
import { setNote } from '../../src/core/domain/preferences/notes';
import { applyTemplates } from '../../src/core/planning/templates/apply-templates';
import { saveTemplateForm } from '../../src/core/planning/templates/save-template-form';
import { partitionTemplates } from '../../src/core/planning/templates/template-form';
import { setBudgetRow, setPreferences } from '../support/builders';
import { insertIncome, insertTemplateCategory } from '../support/template-builders';
import { CASE_INCOME, COMPETING_CATEGORIES, REMAINDER_CATEGORIES, STABLE_CASES } from '../support/template-cases';
import { createTestBudget, listMessages, receiveMessages, runCommand, TEST_MONTH } from '../support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const applyMode = (mode) => (budget) =>
  runCommand(budget, (change) => applyTemplates(change, { month: TEST_MONTH, mode }));
const readNeeds = async (budget) =>
  (await calculateNeeds(budget.database, undefined, TEST_MONTH, getToday(budget.clock))).needs;

/** The app's function and the official handler of each action. */
const ACTIONS = {
  fillEmpty: [applyMode('fillEmpty'), 'budget/apply-goal-template'],
  overwrite: [applyMode('overwrite'), 'budget/overwrite-goal-template'],
  readNeeds: [readNeeds, 'budget/overwrite-goal-template'],
  cleanup: [
    (budget) => runCommand(budget, (change) => applyCleanup(change, TEST_MONTH)),
    'budget/cleanup-goal-template',
  ],
};

// The official engine also creates an empty row for each category without a template.
const BUDGET_ROWS_SQL = `
  SELECT c.name, b.month, b.amount, b.goal, b.long_goal
  FROM (SELECT * FROM zero_budgets UNION ALL SELECT * FROM reflect_budgets) b JOIN categories c ON c.id = b.category
  WHERE b.amount != 0 OR b.goal IS NOT NULL
  ORDER BY c.name, b.month`;

const CASE_CATEGORIES = STABLE_CASES.map(([name, options]) => ({ name, ...options }));

const server = setUpTestServer();

describe('templates in the app and in the official engine', () => {
  let engine;
  beforeAll(async () => (engine = await startOfficialEngine(server.url)));
  afterAll(() => engine.stop());

  /** Runs `action` on one budget on both sides, each on its own copy, and returns their budget rows. */
  async function runOnBothSides(writeBudget, action) {
    const [runInApp, officialHandler] = ACTIONS[action];
    const remoteBudget = await uploadBudget(server);
    const client = await openInClient(server, remoteBudget);
    client.budget.database.runTransaction(() => writeBudget(client.budget));
    await client.syncNow();
    const offlineCopy = createTestBudget({ today: getToday(client.budget.clock) });
    receiveMessages(offlineCopy, listMessages(client.budget));
    await engine.api.downloadBudget((await fetchFileInfo(server.connection, remoteBudget.fileId)).groupId);
    // The engine built its cells from the empty snapshot, so it must add the synced months and reload their amounts.
    await engine.api.getBudgetMonths();
    await engine.callHandler('reset-budget-cache');

    const clientResult = await runInApp(offlineCopy);
    await engine.callHandler(officialHandler, { month: TEST_MONTH });
    return {
      clientResult,
      clientRows: offlineCopy.database.selectRows(BUDGET_ROWS_SQL),
      officialRows: await engine.selectRows(BUDGET_ROWS_SQL),
    };
  }

  it.each([
    ['priorities that exhaust the funds', COMPETING_CATEGORIES, {}, 'overwrite'],
    ['remainders, filling only empty categories', REMAINDER_CATEGORIES, {}, 'fillEmpty'],
    ['hidden decimals', REMAINDER_CATEGORIES, { hideFraction: 'true' }, 'overwrite'],
    ['a tracking budget', COMPETING_CATEGORIES, { budgetType: 'tracking' }, 'overwrite'],
  ])('write the same amounts and goals with %s', async (_title, categories, preferences, mode) => {
    const { clientRows, officialRows } = await runOnBothSides((budget) => {
      setPreferences(budget, preferences);
      insertIncome(budget, CASE_INCOME);
      [...CASE_CATEGORIES, ...categories].forEach((category) => insertTemplateCategory(budget, category));
    }, mode);

    expect(clientRows).toEqual(officialRows);
  });

  it('write the same amounts and goals for what the editor saves', async () => {
    const { clientRows, officialRows } = await runOnBothSides(saveEditorTemplates, 'overwrite');

    expect(officialRows.filter(({ amount }) => amount > 0)).toHaveLength(6);
    expect(clientRows).toEqual(officialRows);
  });

  it('both apply a note that was written after the editor removed its template', async () => {
    const { clientRows, officialRows } = await runOnBothSides((budget) => {
      const { form } = partitionTemplates([], TEST_MONTH);
      const categoryId = insertTemplateCategory(budget, {});
      runCommand(budget, (change) => {
        saveTemplateForm(change, categoryId, { ...form, kind: 'monthly', amount: 900 }, '27.1.0');
        saveTemplateForm(change, categoryId, form, '27.1.0');
        setNote(change, categoryId, '#template 50');
      });
    }, 'overwrite');

    expect(clientRows).toMatchObject([{ amount: 5000 }]);
    expect(officialRows).toMatchObject([{ amount: 5000 }]);
  });

  it('agree on the needs, which the official engine stores as goals', async () => {
    const { clientResult: needs } = await runOnBothSides((budget) => {
      insertIncome(budget, CASE_INCOME);
      [...CASE_CATEGORIES, ...COMPETING_CATEGORIES].forEach((category) => insertTemplateCategory(budget, category));
    }, 'readNeeds');

    const officialGoals = await engine.selectRows('SELECT category, goal FROM zero_budgets WHERE goal IS NOT NULL');
    const clientGoals = needs
      .map(({ categoryId, amount, balanceGoal }) => ({ category: categoryId, goal: balanceGoal ?? amount }))
      .filter(({ goal }) => goal !== null);
    expect(officialGoals.length).toBeGreaterThan(20);
    expect(new Set(clientGoals)).toEqual(new Set(officialGoals));
  });

  it.each([
    ['money left for the sinks', 100000, { name: 'Vacation', amount: 63000 }],
    ['too little money to cover the overspending', 13000, { name: 'Dining', amount: 2000 }],
  ])('write the same amounts and goals in a cleanup with %s', async (_title, income, expectedRow) => {
    const { clientRows, officialRows } = await runOnBothSides(
      (budget) => insertCleanupCategories(budget, income),
      'cleanup',
    );

    expect(clientRows).toEqual(officialRows);
    expect(officialRows).toContainEqual(expect.objectContaining(expectedRow));
  });
});

/** Every share is a whole number of cents, because API 26.10 rounds shares differently from Actual 27.1. */
function insertCleanupCategories(budget, income) {
  const insertCategory = (name, note, budgeted, spent, options = {}) =>
    insertTemplateCategory(budget, {
      name,
      note,
      budgeted: { [TEST_MONTH]: budgeted },
      spent: { '2027-01-05': spent },
      ...options,
    });
  insertIncome(budget, { '2027-01-01': income });
  insertCategory('Utility Buffer', '#cleanup Utilities source', 5000, 0);
  insertCategory('Power', '#cleanup UTILITIES', 1000, -3000);
  insertCategory('Water', '#cleanup utilities sink', 0, 0);
  insertCategory('Heating', '#cleanup Utilities sink 2', 0, 0);
  insertCategory('No Recipient', '#cleanup Garden source', 500, 0);
  insertCategory('Fuel', '#template 90\n#cleanup source', 9000, -4000);
  insertCategory('Hidden Source', '#cleanup source', 2000, 0, { isHidden: true });
  insertCategory('Overspent Source', '#cleanup source', 100, -300);
  insertCategory('Unreadable', '#cleanup sources', 200, 0);
  setBudgetRow(budget, { categoryId: insertCategory('Rolls Over', '', 0, -800), hasCarryover: true });
  insertCategory('Dining', '', 1000, -5000);
  insertCategory('Savings', '#cleanup sink', 0, 0);
  const vacationId = insertCategory('Vacation', '#cleanup source', 0, 0, { goalDef: [] });
  const cleanupDef = JSON.stringify([{ role: 'sink', groupId: null, weight: 3 }]);
  runCommand(budget, (change) => change.updateRow('categories', vacationId, { cleanup_def: cleanupDef }));
}

/** Saves each kind once to `goal_def` and once to a note. */
function saveEditorTemplates(budget) {
  const { form } = partitionTemplates([], TEST_MONTH);
  for (const kind of ['monthly', 'refill', 'by']) {
    for (const serverVersion of ['27.1.0', '26.10.0']) {
      const categoryId = insertTemplateCategory(budget, { name: `${kind} ${serverVersion}` });
      const fields = { kind, amount: 12345, goalAmount: 500000, repeatsYearly: true };
      runCommand(budget, (change) => saveTemplateForm(change, categoryId, { ...form, ...fields }, serverVersion));
    }
  }
}
