import { learnCategories } from '../../src/core/domain/rules/learn-categories';
import { listRules } from '../../src/core/domain/rules/rule-queries';
import { deleteRule } from '../../src/core/domain/rules/save-rule';
import { listSchedules } from '../../src/core/domain/schedules/list-schedules';
import { listOccurrences } from '../../src/core/foundation/dates/occurrences';
import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
} from '../support/builders';
import { createSetAction, insertRule, runRules } from '../support/rule-builders';
import { runCommand } from '../support/test-budget';
import {
  openInOfficialEngine,
  openInClient,
  setUpTestServer,
  startTestEngine,
  uploadBudget,
} from '../support/test-server';
import { FORMULAS } from './formula-cases';
import { generateScenario, recurrence, TEMPLATES } from './rule-arbitraries';

import * as fc from 'fast-check';

const SEED = 20270107;
const OCCURRENCE_COUNT = 12;

const server = setUpTestServer();

async function openOnBothSides() {
  const remoteBudget = await uploadBudget(server);
  const { budget, syncNow } = await openInClient(server, remoteBudget);
  const groupIds = ['Bills', 'Fun'].map((name) => insertCategoryGroup(budget, { name }));
  const ids = {
    account: [insertAccount(budget), insertAccount(budget, { name: 'Loan', isOffBudget: true })],
    payee: ['Pine', 'Café 7', 'Oak'].map((name) => insertPayee(budget, { name })),
    category: groupIds.map((groupId) => insertCategory(budget, { groupId })),
    category_group: groupIds,
  };
  await syncNow();
  return { budget, syncNow, ids, engine: await openInOfficialEngine(server, remoteBudget) };
}

function runInClient(budget, draft) {
  const {
    accountId,
    date,
    amount,
    payeeId,
    categoryId,
    notes,
    isCleared,
    scheduleId,
    isDeleted,
    children = [],
  } = runRules(budget, draft);
  const lines = children.map((line) => [line.amount, line.payeeId, line.categoryId, line.notes]);
  return { accountId, date, amount, payeeId, categoryId, notes, isCleared, scheduleId, isDeleted, lines };
}

async function runInOfficialEngine(engine, draft) {
  const { accountId, payeeId = null, categoryId = null, importedPayee, isCleared = false, ...fields } = draft;
  const transaction = {
    ...fields,
    id: 'draft',
    account: accountId,
    payee: payeeId,
    category: categoryId,
    imported_payee: importedPayee,
    cleared: isCleared,
    reconciled: false,
  };
  // JSON turns the -0 that the official engine can return into 0.
  const result = JSON.parse(JSON.stringify(await engine.callHandler('rules-run', { transaction })));
  return {
    accountId: result.account,
    date: result.date,
    amount: result.amount,
    payeeId: result.payee,
    categoryId: result.is_parent ? null : result.category,
    notes: result.notes ?? null,
    isCleared: result.cleared,
    scheduleId: result.schedule ?? null,
    isDeleted: result.tombstone === 1,
    lines: (result.subtransactions ?? []).map((line) => [line.amount, line.payee, line.category, line.notes ?? null]),
  };
}

/** Saves each scenario's rules in this client, syncs them to the official engine, and runs its drafts on both sides. */
async function runScenarios({ budget, syncNow, engine }, scenarios) {
  const results = { client: [], official: [] };
  for (const { rules, drafts } of scenarios) {
    runCommand(budget, (change) => listRules(budget.database).forEach((rule) => deleteRule(change, rule.id)));
    rules.forEach((rule) => insertRule(budget, rule));
    await syncNow();
    await engine.api.sync();
    for (const draft of drafts) {
      results.client.push(runInClient(budget, draft));
      results.official.push(await runInOfficialEngine(engine, draft));
    }
  }
  return results;
}

describe('rules made in this client', () => {
  it('give the official results for 240 random rules and 300 transactions', async () => {
    const sides = await openOnBothSides();
    const scenarios = await fc.sample(generateScenario(sides.ids), { seed: SEED, numRuns: 30 });

    const { client, official } = await runScenarios(sides, scenarios);

    expect(client).toEqual(official);
  });

  it('give the official results for each template function', async () => {
    const sides = await openOnBothSides();
    const draft = {
      accountId: sides.ids.account[0],
      payeeId: sides.ids.payee[1],
      date: '2027-01-31',
      amount: -1234,
      notes: 'No. 42 #a #b',
      importedPayee: 'A&B',
    };
    const scenarios = TEMPLATES.map(([field, template]) => ({
      rules: [{ actions: [createSetAction(field, null, { template })] }],
      drafts: [draft],
    }));

    const { client, official } = await runScenarios(sides, scenarios);

    expect(client).toEqual(official);
  });

  it('give the official results for each formula', async () => {
    const sides = await openOnBothSides();
    const draft = {
      accountId: sides.ids.account[0],
      payeeId: sides.ids.payee[1],
      categoryId: sides.ids.category[0],
      date: '2027-01-31',
      amount: -1234,
      notes: 'No. 42 #a #b',
      importedPayee: '0012',
    };
    const scenarios = FORMULAS.map(([field, formula]) => ({
      rules: [{ actions: [createSetAction(field, null, { formula })] }],
      drafts: [draft],
    }));

    const { client, official } = await runScenarios(sides, scenarios);

    expect(client).toEqual(official);
  });

  it('include a learned category', async () => {
    const { budget, syncNow, engine, ids } = await openOnBothSides();
    const draft = { accountId: ids.account[0], payeeId: ids.payee[0], date: '2026-01-15', amount: -100 };
    const transactionIds = Array.from({ length: 3 }, () =>
      insertTransaction(budget, { ...draft, categoryId: ids.category[1] }),
    );

    runCommand(budget, (change) => learnCategories(change, transactionIds));
    await syncNow();
    await engine.api.sync();

    expect(await runInOfficialEngine(engine, draft)).toMatchObject({ categoryId: ids.category[1] });
  });
});

describe('a schedule made by the official engine', () => {
  it('is listed with the official next date', async () => {
    const { budget, syncNow, engine, ids } = await openOnBothSides();
    const [payeeId, accountId] = [ids.payee[0], ids.account[0]];
    const date = { start: '2026-01-05', frequency: 'monthly' };
    await engine.api.createSchedule({
      name: 'Rent',
      payee: payeeId,
      account: accountId,
      amount: -900,
      amountOp: 'is',
      date,
    });
    await engine.api.sync();

    await syncNow();

    const [{ next_date: nextDate }] = await engine.api.getSchedules();
    expect(listSchedules(budget.database)).toMatchObject([
      { name: 'Rent', payeeId, accountId, amount: -900, nextDate },
    ]);
  });
});

/** 60 is a multiple of 4, so February 29 stays valid. */
function addSixtyYears(date) {
  return `${Number(date.slice(0, 4)) + 60}${date.slice(4)}`;
}

function listFirstOccurrences(config) {
  return listOccurrences(config, '2086-01-01', config.frequency === 'yearly' ? '2150-01-01' : '2094-01-01').slice(
    0,
    OCCURRENCE_COUNT,
  );
}

describe('recurrences', () => {
  it('give the official dates for 300 random recurrences', async () => {
    const engine = await startTestEngine();
    // The official handler lists dates from today, so the recurrences are moved far into the future.
    const samples = await fc.sample(recurrence, { seed: SEED, numRuns: 300 });
    const recurrences = samples.map((config) => ({
      ...config,
      start: addSixtyYears(config.start),
      endDate: addSixtyYears(config.endDate),
    }));

    const officialDates = await Promise.all(
      recurrences.map((config) =>
        engine.callHandler('schedule/get-upcoming-dates', { config, count: 2 * OCCURRENCE_COUNT }),
      ),
    );

    expect(recurrences.map(listFirstOccurrences)).toEqual(
      officialDates.map((dates) => [...new Set(dates)].slice(0, OCCURRENCE_COUNT)),
    );
  });
});
