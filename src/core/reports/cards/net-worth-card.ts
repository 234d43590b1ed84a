import { type } from 'arktype';
import { listAccounts } from '../../domain/accounts/list-accounts';
import type { Filter } from '../../domain/filters/filter';
import { getFirstWeekdayIndex } from '../../domain/preferences/get-display-preferences';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { getIntervalPeriod, hasExactDays, listIntervalKeys, type Interval, type IntervalKey } from '../intervals';
import { endPeriodBy, findEarliestDate, type Period } from '../period';
import type { AmountNotes } from '../report-amount';
import { getDefaultTimeFrame, resolveTimeFrame, widenToMonths, type TimeRange } from '../time-frame';
import { calculateBalanceHistory, type AccountHistory } from './calculate-balance-history';
import { getCardFilter, timeFrameMetaSchema } from './card-filter';
import { matchesAllRows } from './card-sums';
import type { CardContext, CardDump, CardType } from './card-type';

export const NET_WORTH_INTERVALS = ['Daily', 'Weekly', 'Monthly', 'Yearly'] as const;

const metaSchema = timeFrameMetaSchema.merge({
  'interval?': type.enumerated(...NET_WORTH_INTERVALS),
  'mode?': "'trend' | 'stacked'",
});

export type NetWorthMeta = typeof metaSchema.infer;

/** The totals at the end of `period`. An account is a debt while its balance is negative. */
export interface NetWorthPoint {
  key: IntervalKey;
  period: Period;
  assets: Amount;
  /** Zero or negative. */
  debts: Amount;
  netWorth: Amount;
}

export interface NetWorthData {
  range: TimeRange;
  period: Period;
  interval: Interval;
  isStacked: boolean;
  filter: Filter;
  /** Oldest first. */
  points: NetWorthPoint[];
  /** The accounts that have a balance at any point. */
  accounts: AccountHistory[];
  netWorth: Amount;
  /** From the first point to the last. */
  difference: Amount;
  /** How `netWorth` differs from the total of the Accounts tab. */
  notes: AmountNotes;
}

export const NET_WORTH_CARD: CardType<NetWorthMeta, NetWorthData> = {
  getDefaultName: (t) => t('Net Worth'),
  metaSchema,
  getDefaultTimeFrame,
  calculateData: calculateNetWorth,
  createDump: dumpNetWorth,
};

async function calculateNetWorth(context: CardContext, meta: NetWorthMeta): Promise<NetWorthData> {
  const { database, signal, today } = context;
  const { interval = 'Monthly' } = meta;
  const filter = getCardFilter(meta);
  const range = resolveTimeFrame(database, today, meta.timeFrame);
  const period = hasExactDays(interval) ? endPeriodBy(widenToMonths(range), today) : widenToMonths(range);
  const startDate = getFirstPointDate(period.startDate, findEarliestDate(database), interval);
  const intervals = listIntervalKeys({ ...period, startDate }, interval, getFirstWeekdayIndex(database)).map((key) => ({
    key,
    period: endPeriodBy(getIntervalPeriod(key, interval), period.endDate),
  }));
  await yieldToEventLoop(signal);

  const endDates = intervals.map((item) => item.period.endDate);
  const accounts = await calculateBalanceHistory(context, filter, endDates, hasExactDays(interval) ? 'day' : 'month');
  await yieldToEventLoop(signal);

  const points = intervals.map((item, index) => {
    const netWorth = sumAmounts(accounts, ({ balances }) => balances[index] ?? 0);
    const debts = sumAmounts(accounts, ({ balances }) => Math.min(0, balances[index] ?? 0));
    return { ...item, assets: netWorth - debts, debts, netWorth };
  });
  const netWorth = points.at(-1)?.netWorth ?? 0;
  const isCurrentTotal = matchesAllRows(filter) && period.endDate >= today && points.length > 0;
  const accountsTotal = sumAmounts(listAccounts(database), ({ leafBalance }) => leafBalance);
  return {
    range,
    period,
    interval,
    isStacked: meta.mode === 'stacked',
    filter,
    points,
    accounts,
    netWorth,
    difference: netWorth - (points[0]?.netWorth ?? 0),
    notes: isCurrentTotal ? { omittedLater: accountsTotal - netWorth } : {},
  };
}

/**
 * Returns a date in the first point's interval. As in Actual, that is the day before the range, unless the budget has
 * nothing before the range: its starting balances are not growth.
 */
function getFirstPointDate(
  startDate: CalendarDate,
  earliestDate: CalendarDate | null,
  interval: Interval,
): CalendarDate {
  if (earliestDate === null || earliestDate < startDate) {
    return addCalendarDays(startDate, -1);
  }
  return hasExactDays(interval) ? earliestDate : startDate;
}

function dumpNetWorth({ range, points, accounts, isStacked, netWorth, difference }: NetWorthData): CardDump {
  const series: CardDump['series'] = {};
  points.forEach((point, index) => {
    series[`netWorth/${point.key}`] = point.netWorth;
    series[`assets/${point.key}`] = point.assets;
    series[`debt/${point.key}`] = point.debts;
    for (const { name, balances } of isStacked ? accounts : []) {
      series[`account/${name}/${point.key}`] = balances[index] ?? 0;
    }
  });
  return { range, figures: { netWorth, change: difference }, series };
}
