import { insertAccount, insertCategory, insertTransaction, setPreferences } from '../../../../test/support/builders';
import { createDiningBudget } from '../../../../test/support/start-test-client';
import { t } from '../../../../test/support/test-translator';
import { buildWidgetContents } from './build-widget-contents';
import { WIDGET_ACCOUNT_IDS, WIDGET_CATEGORY_IDS } from './widget-items';

const listLabels = ({ rows }) => rows.map(({ label }) => label);

describe('buildWidgetContents', () => {
  it('shows To Budget and the totals of the current month', () => {
    const { budget, categoryId } = createDiningBudget();
    insertTransaction(budget, {
      amount: 10000,
      categoryId: insertCategory(budget, { name: 'Salary', isIncome: true }),
    });
    insertTransaction(budget, { amount: -1850, categoryId });
    setPreferences(budget, { defaultCurrencyCode: 'USD' });

    expect(buildWidgetContents(t, budget, false).MonthOverview).toMatchObject({
      title: 'January',
      url: 'budgetclient://budget',
      headline: { label: 'To Budget', amountText: '$16.00', tone: 'positive' },
      rows: [
        { label: 'Budgeted', amountText: '$84.00' },
        { label: 'Spent', amountText: '$18.50' },
      ],
    });
  });

  it('shows Left to Spend in a tracking budget', () => {
    const { budget } = createDiningBudget();
    setPreferences(budget, { budgetType: 'tracking' });

    expect(buildWidgetContents(t, budget, false).MonthOverview.headline.label).toBe('Left to Spend');
  });

  it('links an overspent category to its screen', () => {
    const { budget, categoryId } = createDiningBudget();
    insertTransaction(budget, { amount: -9600, categoryId });

    expect(buildWidgetContents(t, budget, false).CategoryBalances.rows).toEqual([
      {
        label: 'Dining',
        amountText: '−12.00',
        tone: 'negative',
        url: `budgetclient://category?categoryId=${categoryId}&month=2027-01`,
      },
    ]);
  });

  it('links an account to its register', () => {
    const { budget, accountId } = createDiningBudget();
    insertTransaction(budget, { amount: 243118 });

    expect(buildWidgetContents(t, budget, false).AccountBalances.rows).toEqual([
      { label: 'Checking', amountText: '2,431.18', tone: 'neutral', url: `budgetclient://accounts/${accountId}` },
    ]);
  });

  it('lists the selected categories in their selected order', () => {
    const { budget, categoryId } = createDiningBudget();
    insertCategory(budget, { name: 'Rent' });
    budget.settings.setValue(WIDGET_CATEGORY_IDS, [insertCategory(budget, { name: 'Fuel' }), categoryId]);

    expect(listLabels(buildWidgetContents(t, budget, false).CategoryBalances)).toEqual(['Fuel', 'Dining']);
  });

  it('leaves out a selected account that is closed', () => {
    const { budget, accountId } = createDiningBudget();
    budget.settings.setValue(WIDGET_ACCOUNT_IDS, [insertAccount(budget, { name: 'Old', isClosed: true }), accountId]);

    expect(listLabels(buildWidgetContents(t, budget, false).AccountBalances)).toEqual(['Checking']);
  });

  it('links an empty widget to the Widgets screen', () => {
    const { budget } = createDiningBudget();
    budget.settings.setValue(WIDGET_CATEGORY_IDS, []);

    expect(buildWidgetContents(t, budget, false).CategoryBalances.url).toBe('budgetclient://widgets');
  });

  it('replaces every amount with dots when balances are hidden', () => {
    const { budget } = createDiningBudget();

    const { MonthOverview, CategoryBalances, AccountBalances } = buildWidgetContents(t, budget, true);

    const rows = [MonthOverview.headline, ...MonthOverview.rows, ...CategoryBalances.rows, ...AccountBalances.rows];
    expect(rows.map(({ amountText }) => amountText)).toEqual(['•••', '•••', '•••', '•••', '•••']);
  });

  it('does not depend on any amount when balances are hidden', () => {
    const { budget, categoryId } = createDiningBudget();
    const previousContents = buildWidgetContents(t, budget, true);

    insertTransaction(budget, { amount: -9600, categoryId });

    expect(buildWidgetContents(t, budget, true)).toEqual(previousContents);
  });
});
