import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { insertCategory, insertTransaction } from '../../../test/support/builders';
import { createBudgetWithoutCards, insertCard, readCardMeta, readFirstPage } from '../../../test/support/card-builders';
import { findShownAmounts } from '../../../test/support/find-shown-amounts';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { runCommand } from '../../../test/support/test-budget';
import { writeRow } from '../../../test/support/transaction-builders';
import { SUMMARY_CARD } from '../../core/reports/cards/summary-card';
import { removeCard, updateCardMeta } from '../../core/reports/dashboards/card-commands';
import { listPages } from '../../core/reports/dashboards/list-pages';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { MARKDOWN_VIEW } from './cards/markdown-view';

let budget;

beforeEach(() => {
  budget = createBudgetWithoutCards();
  const categoryId = insertCategory(budget);
  const salaryId = insertCategory(budget, { name: 'Salary', isIncome: true });
  insertTransaction(budget, { date: '2026-12-01', amount: 90000, categoryId: salaryId });
  insertTransaction(budget, { date: '2026-12-05', amount: -4000, categoryId });
  insertTransaction(budget, { date: '2026-12-20', amount: -300, categoryId });
  insertTransaction(budget, { amount: -5000, categoryId });
  insertTransaction(budget, { amount: -9570 });
});

const findButton = (name) => screen.findByRole('button', { name });

describe('the dashboard', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows the dates and the figure of a card', async () => {
    insertCard(budget);

    await renderApp(budget, '/reports');

    expect(await findButton(/^Summary.*Jan 1 – Jan 15, 2027.*−145\.70/)).toBeOnTheScreen();
  });

  it('says that a monthly average counts part of the current month', async () => {
    insertCard(budget, { meta: { content: JSON.stringify({ type: 'avgPerMonth' }) } });

    await renderApp(budget, '/reports');

    expect(await screen.findByText(/^This month counts only by the share of its days/)).toBeOnTheScreen();
  });

  it('updates a card after a commit', async () => {
    insertCard(budget);
    await renderApp(budget, '/reports');
    await screen.findByText('−145.70');

    await act(() => insertTransaction(budget, { amount: -430 }));

    expect(await screen.findByText('−150.00')).toBeOnTheScreen();
  });

  it('calculates the cards beside an unsupported and a corrupt one', async () => {
    insertCard(budget, { type: 'monte-carlo-card' });
    writeRow(budget, 'dashboard', insertCard(budget), { meta: '{"unclosed' });
    insertCard(budget);

    await renderApp(budget, '/reports');

    expect(await screen.findByText('−145.70')).toBeOnTheScreen();
    expect(await findButton(/^Monte Carlo Analysis.*Open it in Actual/)).toBeOnTheScreen();
    expect(await findButton(/settings can’t be read/)).toBeOnTheScreen();
  });

  it('shows the cards beside one that fails to render', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(MARKDOWN_VIEW, 'Body').mockImplementation(() => {
      throw new Error('Rendering failed');
    });
    insertCard(budget, { typeId: 'markdown-card' });
    insertCard(budget);

    await renderApp(budget, '/reports');

    expect(await screen.findByText('−145.70')).toBeOnTheScreen();
    expect(screen.getByText('This card can’t be shown. Open it in Actual.')).toBeOnTheScreen();
  });

  it('shows a skeleton during a long calculation', async () => {
    jest.spyOn(SUMMARY_CARD, 'calculateData').mockReturnValue(new Promise(() => undefined));
    insertCard(budget);

    await renderApp(budget, '/reports');

    expect(await screen.findByLabelText('Calculating')).toBeOnTheScreen();
  });

  it('adds one card after a double tap on Save', async () => {
    await renderApp(budget, '/reports');
    await pressButton('Add Card');
    await pressButton('Cash Flow');

    await pressButtonTwice('Save');

    expect(readFirstPage(budget).cards).toMatchObject([{ typeId: 'cash-flow-card' }]);
  });

  it('adds and opens one page after a double tap on Save', async () => {
    await renderApp(budget, '/reports');
    await selectMenuItem('Main, choose page', 'New Page');
    await fillField('Name', 'Trips');

    await pressButtonTwice('Save');

    expect(await findButton('Trips, choose page')).toBeOnTheScreen();
    expect(listPages(budget.database)).toHaveLength(2);
  });

  it("moves a card by a screen reader's action", async () => {
    insertCard(budget);
    const id = insertCard(budget, { meta: { name: 'Second' } });
    await renderApp(budget, '/reports');
    await selectMenuItem('Page actions', 'Reorder Cards');

    await fireEvent(screen.getByLabelText('Second'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

    expect(readFirstPage(budget).cards[0].id).toBe(id);
  });

  it('restores a removed card with Undo', async () => {
    insertCard(budget);
    await renderApp(budget, '/reports');
    await pressButton(/^Summary/);
    await selectMenuItem('Card actions', 'Remove Card');
    await screen.findByText('No cards yet');

    await pressButton('Undo');

    expect(await screen.findByText('−145.70')).toBeOnTheScreen();
  });
});

describe("a card's full view", () => {
  let cardId;

  beforeEach(async () => {
    cardId = insertCard(budget);
    await renderApp(budget, `/reports/cards/${cardId}`);
    await selectMenuItem(/choose period$/, 'Last Month');
    await screen.findByText('December 2026');
  });

  it('shows another period without changing the card', () => {
    expect(readCardMeta(budget, cardId).timeFrame).toBeUndefined();
  });

  it('saves the period to the card', async () => {
    await pressButton('Save to Card');

    expect(readCardMeta(budget, cardId).timeFrame).toEqual({ mode: 'lastMonth', start: '2026-12', end: '2026-12' });
  });

  it('opens the transactions of its figure', async () => {
    await pressButton(/^Transactions/);

    expect(await screen.findByText(/^3 transactions/)).toBeOnTheScreen();
  });
});

describe('the card editor', () => {
  let cardId;

  beforeEach(async () => {
    cardId = insertCard(budget, { typeId: 'net-worth-card' });
    await renderApp(budget, `/edit-card?cardId=${cardId}`);
    await fillField('Name', 'Ours');
  });

  it('saves the name and an option', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Weekly' }));
    await pressButton('Save');

    expect(readCardMeta(budget, cardId)).toEqual({ name: 'Ours', interval: 'Weekly' });
  });

  it('keeps an option that changed while the form was open', async () => {
    await act(() => runCommand(budget, (change) => updateCardMeta(change, cardId, { mode: 'stacked' })));

    await pressButton('Save');

    expect(readCardMeta(budget, cardId)).toEqual({ name: 'Ours', mode: 'stacked' });
  });

  it('keeps its input when the card was removed meanwhile', async () => {
    await act(() => runCommand(budget, (change) => removeCard(change, cardId)));

    await pressButton('Save');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ours');
  });
});

describe('the built-in reports', () => {
  it('says how the spending total differs from the Budget tab', async () => {
    await renderApp(budget, '/reports/spending');

    expect(await screen.findByText('Includes 95.70 uncategorized')).toBeOnTheScreen();
  });

  it("opens the transactions of a month's spending", async () => {
    await renderApp(budget, '/reports/income');

    await pressButton('Spending, December 2026, 43.00');

    expect(await screen.findByText(/^2 transactions/)).toBeOnTheScreen();
  });

  it("reads the previous month of the net worth chart after a screen reader's gesture", async () => {
    await renderApp(budget, '/reports/net-worth');
    const chart = await screen.findByLabelText('Net worth chart');

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'December 2026, Net worth 857.00, Assets 857.00, Debts 0.00' });
  });
});

describe('with Hide Balances on', () => {
  async function renderHidden(url) {
    const { runtime } = await renderApp(budget, url);
    await screen.findAllByText(/\d\.\d\d|%/);
    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));
  }

  function listAmountsAndCharts() {
    return [
      ...findShownAmounts(screen.container),
      ...screen.container.queryAll(({ type }) => type.startsWith('RNSVG')),
    ];
  }

  it.each(['/reports/spending', '/reports/income'])('shows no amount, percentage or chart on %s', async (url) => {
    await renderHidden(url);

    expect(listAmountsAndCharts()).toEqual([]);
  });

  describe.each([
    { typeId: 'summary-card', meta: { content: '{"type":"percentage"}' } },
    { typeId: 'net-worth-card' },
    { typeId: 'cash-flow-card' },
    { typeId: 'spending-card' },
    { typeId: 'calendar-card' },
    { typeId: 'markdown-card', meta: { content: 'Save **250.00**' } },
  ])('a $typeId', (card) => {
    it('shows no amount, percentage or chart on the dashboard', async () => {
      insertCard(budget, card);

      await renderHidden('/reports');

      expect(listAmountsAndCharts()).toEqual([]);
    });

    it('shows no amount, percentage or chart in its full view', async () => {
      await renderHidden(`/reports/cards/${insertCard(budget, card)}`);

      expect(listAmountsAndCharts()).toEqual([]);
    });
  });

  it('orders spending by name', async () => {
    insertCard(budget);
    await renderHidden('/reports');

    await pressButton('Spending');

    expect((await screen.findAllByText(/^(Groceries|Uncategorized)$/))[0]).toHaveTextContent('Groceries');
  });
});
