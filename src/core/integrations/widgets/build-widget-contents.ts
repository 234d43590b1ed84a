import { getBudgetView } from '../../domain/budget/get-budget-view';
import { getDisplayPreferences } from '../../domain/preferences/get-display-preferences';
import { getToday } from '../../foundation/dates/calendar-date';
import { formatMonth } from '../../foundation/dates/format-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import type { Translator } from '../../foundation/i18n/translator';
import { formatPath } from '../../foundation/links/format-path';
import { negateAmount, type Amount } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { Budget } from '../../storage/changes/budget';
import type { Database } from '../../storage/database/database';
import type { WidgetContent, WidgetName, WidgetRow } from './widget-content';
import { listWidgetAccounts, listWidgetCategories, WIDGET_ACCOUNT_IDS, WIDGET_CATEGORY_IDS } from './widget-items';

type WidgetContents = Record<WidgetName, WidgetContent>;

const toUrl = (path: string): string => `budgetclient:/${path}`;

export function buildNoBudgetContents(t: Translator): WidgetContents {
  const content = {
    title: t('Budget', { context: 'app name' }),
    url: toUrl('/'),
    rows: [],
    message: t('Open a budget to see it here.'),
  };
  return { MonthOverview: content, CategoryBalances: content, AccountBalances: content };
}

/** Returns the content of each widget. With `areBalancesHidden`, no text or tone depends on an amount. */
export function buildWidgetContents(
  t: Translator,
  { database, settings, clock }: Budget,
  areBalancesHidden: boolean,
): WidgetContents {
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
    MonthOverview: buildMonthOverview(t, database, month, moneyFormat),
    CategoryBalances: buildList(
      t,
      t('Left in {{month}}', { month: formatMonth(t, month, 'month') }),
      '/budget',
      categoryRows,
    ),
    AccountBalances: buildList(t, t('Accounts'), '/accounts', accountRows),
  };
}

function buildMonthOverview(t: Translator, database: Database, month: Month, moneyFormat: MoneyFormat): WidgetContent {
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
    title: formatMonth(t, month, 'month'),
    url,
    headline: {
      ...buildTotal(envelope === null ? t('Left to Spend') : t('To Budget'), headlineAmount),
      tone: getTone(headlineAmount, moneyFormat, 'positive'),
    },
    rows: [buildTotal(t('Budgeted'), expenseTotals.budgeted), buildTotal(t('Spent'), negateAmount(displayedSpent))],
  };
}

function buildList(t: Translator, title: string, path: string, rows: WidgetRow[]): WidgetContent {
  return rows.length === 0
    ? { title, url: toUrl('/widgets'), rows, message: t('Tap to choose what to show.') }
    : { title, url: toUrl(path), rows };
}

function getTone(amount: Amount, { isHidden }: MoneyFormat, toneAboveZero: WidgetRow['tone']): WidgetRow['tone'] {
  if (isHidden || amount === 0) {
    return 'neutral';
  }
  return amount < 0 ? 'negative' : toneAboveZero;
}
