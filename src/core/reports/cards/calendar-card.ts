import type { Filter } from '../../domain/filters/filter';
import { getMonth, listMonths, type Month } from '../../foundation/dates/month';
import { sumAmounts } from '../../foundation/money/amount';
import { createMonthPeriod, type Period } from '../period';
import type { AmountNotes } from '../report-amount';
import { createOpenEndedTimeFrame, resolveTimeFrame, widenToMonths, type TimeRange } from '../time-frame';
import { getCardFilter, timeFrameMetaSchema } from './card-filter';
import { getIncomeAndExpenses, sumRowsByDay, type DaySum, type IncomeAndExpenses } from './card-sums';
import type { CardContext, CardDump, CardType } from './card-type';

export type CalendarMeta = typeof timeFrameMetaSchema.infer;

export interface CalendarCardMonth extends IncomeAndExpenses {
  month: Month;
  /** The days that have a matching row. */
  days: DaySum[];
  /** How `net` differs from the figures of the cards that end today. */
  notes: AmountNotes;
}

export interface CalendarData {
  range: TimeRange;
  period: Period;
  filter: Filter;
  /** Oldest first. */
  months: CalendarCardMonth[];
}

export const CALENDAR_CARD: CardType<CalendarMeta, CalendarData> = {
  getDefaultName: (t) => t('Calendar'),
  metaSchema: timeFrameMetaSchema,
  getDefaultTimeFrame: createOpenEndedTimeFrame,
  calculateData: calculateCalendar,
  createDump: dumpCalendar,
};

async function calculateCalendar(context: CardContext, meta: CalendarMeta): Promise<CalendarData> {
  const { database, today } = context;
  const filter = getCardFilter(meta);
  const range = resolveTimeFrame(database, today, meta.timeFrame, createOpenEndedTimeFrame(today));
  const period = widenToMonths(range);
  const daysByMonth = Object.groupBy(await sumRowsByDay(context, { ...period, filters: [filter] }), ({ date }) =>
    getMonth(date),
  );
  const months = listMonths(getMonth(range.start), getMonth(range.end)).map((month) => {
    const days = daysByMonth[month] ?? [];
    const includedLater = sumAmounts(days, ({ date, amount }) => (date > today ? amount : 0));
    return { month, days, notes: { includedLater }, ...getIncomeAndExpenses(days, createMonthPeriod(month), [filter]) };
  });
  return { range, period, filter, months };
}

function dumpCalendar({ range, months }: CalendarData): CardDump {
  const figures: CardDump['figures'] = {};
  const series: CardDump['series'] = {};
  for (const { month, income, expenses, days } of months) {
    figures[`income/${month}`] = income.amount;
    figures[`expenses/${month}`] = expenses.amount;
    days.filter(({ inflow }) => inflow > 0).forEach(({ date, inflow }) => (series[`income/${date}`] = inflow));
    days.filter(({ outflow }) => outflow > 0).forEach(({ date, outflow }) => (series[`expenses/${date}`] = outflow));
  }
  return { range, figures, series };
}
