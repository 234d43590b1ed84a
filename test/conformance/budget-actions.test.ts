import BetterSqlite3 from 'better-sqlite3';
import crypto from 'node:crypto';
import path from 'node:path';
import { openNodeSqliteConnection } from '../../dev/node/open-node-sqlite-connection';
import { seedHousehold } from '../../dev/seed/seed-household';
import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { isBudgetable, setBudgetType } from '../../src/core/domain/budget/budget-type';
import { deleteCategory } from '../../src/core/domain/budget/delete-categories';
import { getBudgetMonth } from '../../src/core/domain/budget/get-budget-month';
import { holdForNextMonth } from '../../src/core/domain/budget/hold-money';
import { moveMoney } from '../../src/core/domain/budget/move-money';
import { calculateActualSavings, calculateUnassignedAmount } from '../../src/core/domain/budget/unassigned-amount';
import { setCarryover } from '../../src/core/domain/budget/write-budget-rows';
import { createCategory } from '../../src/core/domain/categories/category-commands';
import { createCategoryGroup } from '../../src/core/domain/categories/category-group-commands';
import { addMonths } from '../../src/core/foundation/dates/month';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { createBudget } from '../../src/core/storage/changes/budget';
import { createCryptoProvider } from '../../src/platform/security/create-crypto-provider';
import { openSnapshot } from '../support/open-snapshot';
import { registerCleanup } from '../support/register-cleanup';
import { runCommand } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';
import { openInClient, setUpTestServer } from '../support/test-server';
import { ENVELOPE_ACTIONS, ids, month, SHARED_ACTIONS } from './budget-action-cases';

const server = setUpTestServer();

const STRUCTURE_SQL = `
  SELECT g.name AS groupName, g.hidden AS isGroupHidden, g.is_income AS isIncomeGroup, c.name, c.hidden, c.is_income
  FROM category_groups g LEFT JOIN categories c ON c.cat_group = g.id AND c.tombstone = 0
  WHERE g.tombstone = 0 ORDER BY g.is_income, g.sort_order, c.sort_order`;
const NOTES_SQL = 'SELECT id, note FROM notes ORDER BY id';

const COMPARED_MONTHS = [-1, 0, 1, 11].map((offset) => addMonths(month, offset));

// Categories are compared by position, because each side gives a new category its own random id.
function readClientState({ database }) {
  const months = COMPARED_MONTHS.map((comparedMonth) => getBudgetMonth(database, comparedMonth, month));
  return {
    toBudget: months.map(({ envelope }) => envelope?.toBudget ?? 0),
    amounts: months.flatMap(({ budgetType, groups }) =>
      groups
        .flatMap((group) => group.categories)
        .map(({ budgeted, spent, balance, isIncome }) =>
          isBudgetable(budgetType, { isIncome }) ? { budgeted, spent, balance } : { spent },
        ),
    ),
    structure: database.selectRows(STRUCTURE_SQL),
    notes: database.selectRows(NOTES_SQL),
  };
}

async function readOfficialState({ api, selectRows }) {
  const months = await Promise.all(COMPARED_MONTHS.map((comparedMonth) => api.getBudgetMonth(comparedMonth)));
  return {
    toBudget: months.map(({ toBudget }) => toBudget ?? 0),
    amounts: months
      .flatMap(({ categoryGroups }) => categoryGroups.flatMap((group) => group.categories))
      .map(({ budgeted, spent, received, balance }) => ({ budgeted, spent: spent ?? received, balance })),
    structure: await selectRows(STRUCTURE_SQL),
    notes: await selectRows(NOTES_SQL),
  };
}

let engine;
beforeAll(async () => {
  engine = await startOfficialEngine(server.url);
});
afterAll(() => engine.stop());

const callOfficial = ([handler, args]) => engine.callHandler(handler, { month, currencyCode: 'USD', ...args });

/** Seeds one budget for the enclosing describe block, and leaves it open in the engine. */
function setUpBudget(budgetType, historyMonthCount) {
  const remoteBudget = {};
  beforeAll(async () => {
    const budgetName = crypto.randomUUID();
    await seedHousehold(engine, { budgetName, budgetType, historyMonthCount });
    Object.assign(
      remoteBudget,
      (await listRemoteBudgets(server.connection)).find(({ name }) => name === budgetName),
    );
    const rows = await engine.selectRows(
      'SELECT name, id FROM category_groups UNION ALL SELECT name, id FROM categories',
    );
    rows.forEach(({ name, id }) => (ids[name] = id));
  });
  return remoteBudget;
}

/** Runs the calls, and opens a copy of the engine's file. The copy does not sync, so both sides act independently. */
async function copyOfficialBudget(setupCalls) {
  for (const call of setupCalls) {
    await callOfficial(call);
  }
  const [{ file }] = await engine.selectRows('PRAGMA database_list');
  const copyPath = path.join(createTestDirectory(), 'db.sqlite');
  new BetterSqlite3(file, { readonly: true }).exec(`VACUUM INTO '${copyPath}'`).close();
  const cryptoProvider = createCryptoProvider(crypto);
  const identity = { fileId: 'copy', groupId: 'copy', keyId: null, budgetName: 'Copy' };
  const database = openSnapshot(openNodeSqliteConnection(copyPath), identity, cryptoProvider);
  registerCleanup(() => database.close());
  return createBudget(database, { clock: { getCurrentTime: Date.now }, cryptoProvider });
}

describe.each([
  ['envelope', 7, [...ENVELOPE_ACTIONS, ...SHARED_ACTIONS]],
  ['tracking', 4, SHARED_ACTIONS],
])('in a budget of type %s', (budgetType, historyMonthCount, actions) => {
  setUpBudget(budgetType, historyMonthCount);

  it.each(actions)('$title has the official result', async ({ setup = () => [], official, client }) => {
    const budget = await copyOfficialBudget(setup());
    const initialState = readClientState(budget);

    await callOfficial(official());
    runCommand(budget, client);

    expect(readClientState(budget)).toEqual(await readOfficialState(engine));
    expect(readClientState(budget)).not.toEqual(initialState);
  });
});

describe('a tracking budget', () => {
  const remoteBudget = setUpBudget('tracking', 1);

  it.each([
    ['projected', 'total-saved', calculateUnassignedAmount],
    ['actual', 'real-saved', calculateActualSavings],
  ])('has the official %s savings', async (_kind, cellName, calculateSavings) => {
    const budget = await copyOfficialBudget([]);
    const readCell = async (name) =>
      (await callOfficial(['get-cell', { sheetName: `budget${month.replace('-', '')}`, name }])).value;

    const budgetMonth = getBudgetMonth(budget.database, month, month);

    expect(calculateSavings(budgetMonth)).toEqual(await readCell(cellName));
  });

  it('has the same amounts in the official engine after the app switches its type and edits it', async () => {
    const { budget, syncNow } = await openInClient(server, remoteBudget);
    runCommand(budget, (change) => {
      setBudgetType(change, 'envelope');
      const categoryId = createCategory(change, { name: 'Pets', groupId: createCategoryGroup(change, 'Family') });
      moveMoney(change, { month, sourceCategoryId: null, targetCategoryId: categoryId, amount: 9000 });
      deleteCategory(change, ids.Groceries, categoryId);
      setCarryover(change, { month, categoryId, hasCarryover: true });
      holdForNextMonth(change, { month, amount: 1000 });
    });

    await syncNow();

    await engine.api.sync();
    // API 26.10 keeps the previous type's cells in its cache after a switch. Actual 27.1 clears them itself.
    await callOfficial(['reset-budget-cache']);
    expect(await readOfficialState(engine)).toEqual(readClientState(budget));
  });
});
