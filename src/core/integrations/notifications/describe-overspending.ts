import { getBudgetMonth, type CategoryMonth } from '../../domain/budget/get-budget-month';
import { listOverspentCategories } from '../../domain/budget/move-endpoints';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { formatList } from '../../foundation/i18n/format-list';
import type { Translator } from '../../foundation/i18n/translator';
import { sumAmounts } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { Budget } from '../../storage/changes/budget';
import type { ActivityNotice } from './activity-notice';

export function listCurrentOverspending({ database, clock }: Budget): CategoryMonth[] {
  const month = getMonth(getToday(clock));
  return listOverspentCategories(getBudgetMonth(database, month, month));
}

/** Describes the categories that are overspent now and are not among `previousCategories`. */
export function describeNewOverspending(
  t: Translator,
  budget: Budget,
  previousCategories: CategoryMonth[],
  moneyFormat: MoneyFormat,
): ActivityNotice | null {
  const previousIds = new Set(previousCategories.map(({ id }) => id));
  const categories = listCurrentOverspending(budget).filter(({ id }) => !previousIds.has(id));
  if (categories.length === 0) {
    return null;
  }
  const names = formatList(
    t,
    categories.map(({ name }) => name),
  );
  // The word "overspent" would reveal the sign of a hidden balance.
  if (moneyFormat.isHidden) {
    return {
      kind: 'overspending',
      title: t('Check {{names}}', { names }),
      body: t('Open Budget to see what changed.'),
      path: '/budget',
    };
  }
  const deficit = sumAmounts(categories, ({ balance }) => -balance);
  return {
    kind: 'overspending',
    title: t('{{names}} are overspent', {
      names,
      count: categories.length,
      defaultValue_one: '{{names}} is overspent',
    }),
    body: t('Tap to cover {{amount}}.', { amount: formatMoney(deficit, moneyFormat, { showSymbol: true }) }),
    path: '/cover-overspending',
  };
}
