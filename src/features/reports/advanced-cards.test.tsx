import { act, screen, userEvent } from '@testing-library/react-native';
import { insertCategory, insertPayee, insertTransaction } from '../../../test/support/builders';
import { createBudgetWithoutCards, insertCard, readCardMeta, readFirstPage } from '../../../test/support/card-builders';
import { findShownAmounts } from '../../../test/support/find-shown-amounts';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { runCommand, TEST_TODAY } from '../../../test/support/test-budget';
import { createDefaultReport } from '../../core/reports/custom-reports/custom-report';
import {
  createCustomReport,
  listReportNames,
  readCustomReport,
  updateCustomReport,
} from '../../core/reports/custom-reports/stored-reports';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

const QUERY_META = { formula: '=QUERY("all")', queries: { all: {} } };

let budget;

beforeEach(() => {
  budget = createBudgetWithoutCards();
  const categoryId = insertCategory(budget, { name: 'Dining' });
  insertTransaction(budget, {
    date: '2026-11-01',
    amount: 90000,
    categoryId: insertCategory(budget, { isIncome: true }),
  });
  insertTransaction(budget, {
    date: '2026-12-05',
    amount: -4000,
    categoryId,
    payeeId: insertPayee(budget, { name: 'Bistro' }),
  });
  insertTransaction(budget, { amount: -5000, categoryId });
});

const findButton = (name) => screen.findByRole('button', { name });

function insertReport(settings = {}) {
  return runCommand(budget, (change) =>
    createCustomReport(change, { ...createDefaultReport(TEST_TODAY), name: 'Meals', ...settings }),
  );
}

function renderCard(typeId, meta = {}) {
  return renderApp(budget, `/reports/cards/${insertCard(budget, { typeId, meta })}`);
}

describe.each([
  ['custom-report', () => ({ id: insertReport({ graphType: 'DonutGraph' }) }), /^Dining.*90\.00/],
  ['budget-analysis-card', () => ({}), /^December 2026.*40\.00/],
  ['age-of-money-card', () => ({}), /^December 2026.*34 days/],
  ['crossover-card', () => ({}), /^December 2026.*40\.00/],
  ['balance-forecast-card', () => ({ startDate: '2026-12' }), /^Already Entered.*−90\.00/],
  ['sankey-card', () => ({}), /→ Dining.*90\.00/],
  ['formula-card', () => QUERY_META, /^all.*810\.00/],
])('the full view of %s', (typeId, createMeta, figureName) => {
  it('opens the transactions of a figure', async () => {
    await renderCard(typeId, createMeta());

    await userEvent.press(await findButton(figureName));

    expect(await screen.findByText('Bistro')).toBeOnTheScreen();
  });

  it('shows no amount or chart with Hide Balances on', async () => {
    const { runtime } = await renderCard(typeId, createMeta());
    await findButton(figureName);

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    const charts = screen.container.queryAll(({ type }) => type.startsWith('RNSVG'));
    expect([...findShownAmounts(screen.container), ...charts]).toEqual([]);
  });
});

it.each([
  ['custom-report', () => ({ id: insertReport() })],
  ['sankey-card', () => ({})],
])('orders the rows of %s by name with Hide Balances on', async (typeId, createMeta) => {
  insertTransaction(budget, { amount: -100, categoryId: insertCategory(budget, { name: 'Books' }) });
  const { runtime } = await renderCard(typeId, createMeta());

  await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

  expect((await screen.findAllByText(/Books$|Dining$/))[0]).toHaveTextContent(/Books$/);
});

describe('a custom report', () => {
  it('is added once after a double tap on Save', async () => {
    await renderApp(budget, '/reports');
    await pressButton('Add Card');
    await pressButton('Custom Report');
    await fillField('Name', 'Meals');

    await pressButtonTwice('Save');

    expect(await findButton(/^Meals.*90\.00.*Dining/)).toBeOnTheScreen();
    expect(listReportNames(budget.database)).toHaveLength(1);
  });

  it('cannot be saved under the name of another', async () => {
    insertReport();
    await renderApp(budget, '/edit-custom-report');

    await fillField('Name', 'Meals');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps a synced change to a setting that the user did not edit', async () => {
    const reportId = insertReport();
    await renderApp(budget, `/edit-custom-report?reportId=${reportId}`);
    await act(() => runCommand(budget, (change) => updateCustomReport(change, reportId, { grouping: 'Payee' })));

    await fillField('Name', 'Food');
    await pressButton('Save');

    expect(readCustomReport(budget.database, reportId).value).toMatchObject({ name: 'Food', grouping: 'Payee' });
  });

  it('is deleted with its card', async () => {
    const id = insertReport();
    insertCard(budget, { typeId: 'custom-report', meta: { id } });
    await renderApp(budget, `/edit-custom-report?reportId=${id}`);

    await pressButton('Delete Report');

    expect([listReportNames(budget.database), readFirstPage(budget).cards]).toEqual([[], []]);
  });

  it('limits the rows of a report over time to the chosen interval', async () => {
    await renderCard('custom-report', { id: insertReport({ mode: 'time', graphType: 'LineGraph' }) });

    await userEvent.press(await findButton(/^Period/));
    await pressButton('December 2026');

    expect(await findButton(/^Dining.*40\.00/)).toBeOnTheScreen();
  });
});

describe('the card editor', () => {
  it('previews the first query of a new formula card', async () => {
    await renderApp(budget, `/edit-card?cardId=${insertCard(budget, { typeId: 'formula-card' })}`);

    await pressButton('Add Query');
    await userEvent.paste(screen.getAllByLabelText('Name').at(-1), 'all');
    await pressButton('Done');

    expect(await screen.findByText('810.00')).toBeOnTheScreen();
  });

  it('stores a percentage of the crossover card as a rate', async () => {
    const cardId = insertCard(budget, { typeId: 'crossover-card' });
    await renderApp(budget, `/edit-card?cardId=${cardId}`);

    await fillField('Yearly Return (%)', '2,5');
    await pressButton('Save');

    expect(readCardMeta(budget, cardId)).toEqual({ estimatedReturn: 0.025 });
  });

  it('does not save a percentage that is not a number', async () => {
    await renderApp(budget, `/edit-card?cardId=${insertCard(budget, { typeId: 'crossover-card' })}`);

    await fillField('Yearly Withdrawal Rate (%)', '4..');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
