import { createFilter, type FilterCondition } from '../../domain/filters/filter';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Translator } from '../../foundation/i18n/translator';
import type { Change } from '../../storage/changes/change';
import type { CardSize } from '../cards/card-type';
import type { SummaryType } from '../cards/summary-card';
import { addCard } from './card-commands';
import type { CardDefinition } from './card-definition';

const RECENT_DAY_COUNT = 91;
const NOT_A_TRANSFER: FilterCondition = { field: 'transfer', op: 'is', value: false };

type DefaultCard = CardDefinition & { size?: CardSize };

/** Adds the cards of Actual's default page, apart from its tips for the desktop, to the page `pageId`. */
export function addDefaultCards(change: Change, t: Translator, pageId: string): void {
  listDefaultCards(t, change.today).forEach(({ typeId, meta, size }) => addCard(change, pageId, typeId, meta, size));
}

export function listDefaultCards(t: Translator, today: CalendarDate): DefaultCard[] {
  const recentDays = { start: addCalendarDays(today, 1 - RECENT_DAY_COUNT), end: today, mode: 'sliding-window' };
  const createYearSummary = (name: string, type: SummaryType, amountOperator: 'gt' | 'lt'): DefaultCard => ({
    typeId: 'summary-card',
    size: { width: 3, height: 2 },
    meta: {
      name,
      content: JSON.stringify({ type }),
      timeFrame: { ...recentDays, mode: 'yearToDate' },
      ...createFilter([
        { field: 'amount', op: amountOperator, value: 0 },
        { field: 'account', op: 'onBudget', value: '' },
        NOT_A_TRANSFER,
      ]),
    },
  });
  return [
    createYearSummary(t('Total Income (YTD)'), 'sum', 'gt'),
    createYearSummary(t('Total Expenses (YTD)'), 'sum', 'lt'),
    createYearSummary(t('Avg Per Month'), 'avgPerMonth', 'lt'),
    createYearSummary(t('Avg Per Transaction'), 'avgPerTransact', 'lt'),
    { typeId: 'net-worth-card', size: { width: 6, height: 2 }, meta: {} },
    { typeId: 'cash-flow-card', size: { width: 6, height: 2 }, meta: {} },
    { typeId: 'spending-card', meta: { name: t('This Month'), mode: 'single-month' } },
    { typeId: 'spending-card', meta: { name: t('Budget Overview'), mode: 'budget' } },
    { typeId: 'spending-card', meta: { name: t('3-Month Average'), mode: 'average' } },
    {
      typeId: 'calendar-card',
      size: { width: 8, height: 4 },
      meta: { name: t('Transaction Calendar'), timeFrame: recentDays, ...createFilter([NOT_A_TRANSFER]) },
    },
    { typeId: 'summary-card', meta: { name: t('Recent Net Worth Change'), timeFrame: recentDays } },
  ];
}
