import { getBudgetView } from '../../domain/budget/get-budget-view';
import type { Budget } from '../../storage/changes/budget';
import type { Database } from '../../storage/database/database';
import { getToday } from '../../foundation/dates/calendar-date';
import { formatMonth } from '../../foundation/dates/format-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { formatPath } from '../../foundation/links/format-path';
import { negateAmount, type Amount } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import { getDisplayPreferences } from '../../domain/preferences/get-display-preferences';
import type { WidgetContent, WidgetName, WidgetRow } from './widget-content';
import { listWidgetAccounts, listWidgetCategories, WIDGET_ACCOUNT_IDS, WIDGET_CATEGORY_IDS } from './widget-items';

type WidgetContents = Record<WidgetName, WidgetContent>;

const toUrl = (path: string): string => `budgetclient:/${path}`;

const NO_BUDGET_CONTENT = { title: 'Budget', url: toUrl('/'), rows: [], message: 'Open a budget to see it here.' };

export const NO_BUDGET_CONTENTS: WidgetContents = {
  MonthOverview: NO_BUDGET_CONTENT,
  CategoryBalances: NO_BUDGET_CONTENT,
  AccountBalances: NO_BUDGET_CONTENT,
};

/** With `areBalancesHidden`, neither the text nor the tone of a row depends on its amount. */
export function buildWidgetContents({ database, settings, clock }: Budget, areBalancesHidden: boolean): WidgetContents {
  const month = getMonth(getToday(clock));
  const { moneyFormat } = getDisplayPreferences(database, areBalancesHidden);
  const categories = listWidgetCategories(database, settings.getValue(WIDGET_CATEGORY_IDS), month);
  const categoryRows = categories.map(({ id, name, balance }) => ({
    label: name,
    amountText: formatMoney(balance, moneyFormat),
    tone: getTone(balance, moneyFormat, 'positive'),
    url: toUrl(formatPath('/category', { categoryId: id, month })),
  }));
  const accounts = listWidgetAccounts(database, settings.getValue(WIDGET_ACCOUNT_IDS));
  const accountRows = accounts.map(({ id, name, balance }) => ({
    label: name,
    amountText: formatMoney(balance, moneyFormat),
    tone: getTone(balance, moneyFormat, 'neutral'),
    url: toUrl(`/accounts/${encodeURIComponent(id)}`),
  }));
  return {
    MonthOverview: buildMonthOverview(database, month, moneyFormat),
    CategoryBalances: buildList(`Left in ${formatMonth(month, 'MMMM')}`, '/budget', categoryRows),
    AccountBalances: buildList('Accounts', '/accounts', accountRows),
  };
}

function buildMonthOverview(database: Database, month: Month, moneyFormat: MoneyFormat): WidgetContent {
  const { envelope, expenseTotals, displayedSpent } = getBudgetView(database, month, month);
  const url = toUrl('/budget');
  const buildTotal = (label: string, amount: Amount): WidgetRow => ({
    label,
    amountText: formatMoney(amount, moneyFormat, { showSymbol: true }),
    tone: 'neutral',
    url,
  });
  const headlineAmount = envelope?.toBudget ?? expenseTotals.balance;
  return {
    title: formatMonth(month, 'MMMM'),
    url,
    headline: {
      ...buildTotal(envelope === null ? 'Left to Spend' : 'To Budget', headlineAmount),
      tone: getTone(headlineAmount, moneyFormat, 'positive'),
    },
    rows: [buildTotal('Budgeted', expenseTotals.budgeted), buildTotal('Spent', negateAmount(displayedSpent))],
  };
}

function buildList(title: string, path: string, rows: WidgetRow[]): WidgetContent {
  return rows.length === 0
    ? { title, url: toUrl('/widgets'), rows, message: 'Tap to choose what to show.' }
    : { title, url: toUrl(path), rows };
}

function getTone(amount: Amount, { isHidden }: MoneyFormat, toneAboveZero: WidgetRow['tone']): WidgetRow['tone'] {
  if (isHidden || amount === 0) {
    return 'neutral';
  }
  return amount < 0 ? 'negative' : toneAboveZero;
}
