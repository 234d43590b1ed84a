import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { fetchFileInfo } from '../../src/core/server/file-requests';
import { setNote } from '../../src/core/domain/preferences/notes';
import { applyTemplates } from '../../src/core/planning/templates/apply-templates';
import { saveTemplateForm } from '../../src/core/planning/templates/save-template-form';
import { partitionTemplates } from '../../src/core/planning/templates/template-form';
import { setPreferences } from '../support/builders';
import { insertIncome, insertTemplateCategory } from '../support/template-builders';
import { CASE_INCOME, COMPETING_CATEGORIES, REMAINDER_CATEGORIES, STABLE_CASES } from '../support/template-cases';
import { createTestBudget, listMessages, receiveMessages, runCommand, TEST_MONTH } from '../support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const HANDLERS = { fillEmpty: 'budget/apply-goal-template', overwrite: 'budget/overwrite-goal-template' };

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

  /** Runs the templates of one budget on both sides, each on its own copy, and returns their budget rows. */
  async function runOnBothSides(writeBudget, mode) {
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

    runCommand(offlineCopy, (change) => applyTemplates(change, { month: TEST_MONTH, mode }));
    await engine.callHandler(HANDLERS[mode], { month: TEST_MONTH });
    return {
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
});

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
