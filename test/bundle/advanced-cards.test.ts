import { DEVICE_MODELS, createTestDevice, launchSharedApp } from './launch-app';
import { findInaccessibleControls } from './view-checks';
import { createDefaultReport } from '../../src/core/reports/custom-reports/custom-report';
import { createCustomReport } from '../../src/core/reports/custom-reports/stored-reports';
import { insertCategory, insertCategoryGroup, insertTransaction } from '../support/builders';
import { createBudgetWithoutCards, insertCard } from '../support/card-builders';
import { insertSchedule } from '../support/schedule-builders';
import { runCommand, TEST_TODAY } from '../support/test-budget';

/** A type, its meta, and a text of its full view. */
const CARDS = [
  ['custom-report', {}, 'Untagged'],
  ['budget-analysis-card', {}, 'Balance in January 2027'],
  ['age-of-money-card', {}, '34 days'],
  ['crossover-card', {}, 'Investment income'],
  ['balance-forecast-card', { conditions: [{ field: 'amount', op: 'lt', value: 0 }] }, '−640.00'],
  ['sankey-card', {}, 'Food → Dining'],
  ['formula-card', { formula: '=PROPER("pay ") & PMT(0, 4, -100)' }, 'Pay 25'],
];

describe.each(DEVICE_MODELS)('on $name', (model) => {
  let app, cardIds;

  beforeAll(async () => {
    const budget = createBudgetWithoutCards();
    const categoryId = insertCategory(budget, {
      name: 'Dining',
      groupId: insertCategoryGroup(budget, { name: 'Food' }),
    });
    insertTransaction(budget, { date: '2026-11-01', amount: 90000 });
    insertTransaction(budget, { date: '2026-12-05', amount: -4000, categoryId });
    insertSchedule(budget, { amount: -5000 });
    const report = { ...createDefaultReport(TEST_TODAY), name: 'Tags', grouping: 'Tag', graphType: 'DonutGraph' };
    const id = runCommand(budget, (change) => createCustomReport(change, report));
    cardIds = Object.fromEntries(
      CARDS.map(([typeId, meta]) => [typeId, insertCard(budget, { typeId, meta: { id, ...meta } })]),
    );
    app = await launchSharedApp(createTestDevice(model, budget));
  });

  afterEach(() => app.goBackToRoot());

  afterAll(() => app.terminate());

  it.each(CARDS)('%s shows its full view', async (typeId, _meta, expectedText) => {
    await app.openLink(`budgetclient://reports/cards/${cardIds[typeId]}`);

    expect(app.listTexts()).toContain(expectedText);
    expect(findInaccessibleControls(app.viewTree.root)).toEqual([]);
  });

  it.each(CARDS.slice(1))('%s has an accessible editor', async (typeId) => {
    await app.openLink(`budgetclient://edit-card?cardId=${cardIds[typeId]}`);

    expect(app.listTexts()).toContain('Preview');
    expect(findInaccessibleControls(app.viewTree.root)).toEqual([]);
  });
});
