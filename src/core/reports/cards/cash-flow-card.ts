import { listAccounts } from '../../domain/accounts/list-accounts';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { getMonth } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import { getIntervalPeriod, listIntervalKeys, type Interval, type IntervalKey } from '../intervals';
import { countDays, endPeriodBy, type Period } from '../period';
import type { ReportAmount } from '../report-amount';
import { createSlidingTimeFrame, resolveTimeFrame, widenToMonths, type TimeFrame, type TimeRange } from '../time-frame';
import { getCardFilter, timeFrameMetaSchema } from './card-filter';
import {
  calculateBalances,
  createExclusionFilter,
  getIncomeAndExpenses,
  ON_BUDGET_FILTER,
  sumRowsByDay,
  type DaySum,
  type IncomeAndExpenses,
} from './card-sums';
import type { CardContext, CardType } from './card-type';

/** A longer period has one point for each month. */
const MAX_DAILY_POINT_COUNT = 93;

const metaSchema = timeFrameMetaSchema.merge({ 'showBalance?': 'boolean' });

export type CashFlowMeta = typeof metaSchema.infer;

interface CashFlow extends IncomeAndExpenses {
  /** The signed sum of the rows with a transfer payee, which are neither income nor expenses. */
  transfers: ReportAmount;
}

export interface CashFlowPoint extends CashFlow {
  key: IntervalKey;
  /** The sum of the matching on-budget rows through the point's last day. */
  balance: Amount;
}

export interface CashFlowData extends CashFlow {
  range: TimeRange;
  period: Period;
  interval: Interval;
  /** Oldest first. */
  points: CashFlowPoint[];
}

export const CASH_FLOW_CARD: CardType<CashFlowMeta, CashFlowData> = {
  getDefaultName: (t) => t('Cash Flow'),
  metaSchema,
  getDefaultTimeFrame: getCurrentMonthTimeFrame,
  calculateData: calculateCashFlow,
  createDump: ({ range, income, expenses, net }) => ({
    range,
    figures: { income: income.amount, expenses: expenses.amount, change: net },
    series: {},
  }),
};

function getCurrentMonthTimeFrame(today: CalendarDate): TimeFrame {
  return createSlidingTimeFrame(today, 1);
}

async function calculateCashFlow(context: CardContext, meta: CashFlowMeta): Promise<CashFlowData> {
  const { database, today } = context;
  const filter = getCardFilter(meta);
  const range = resolveTimeFrame(database, today, meta.timeFrame, getCurrentMonthTimeFrame(today));
  const period = endPeriodBy(widenToMonths(range), today);
  const { ordinaryFilters, transferFilters } = splitByTransferPayee(database, filter);
  const ordinarySums = await sumRowsByDay(context, { ...period, filters: ordinaryFilters });
  const transferSums = await sumRowsByDay(context, { ...period, filters: transferFilters });
  const endBalances = await calculateBalances(context, filter, period.endDate);

  const getCashFlow = (flowPeriod: Period, ordinary: DaySum[] = [], transfers: DaySum[] = []): CashFlow => ({
    ...getIncomeAndExpenses(ordinary, flowPeriod, ordinaryFilters),
    transfers: {
      amount: sumAmounts(transfers, ({ amount }) => amount),
      filter: { ...flowPeriod, filters: transferFilters },
    },
  });
  const total = getCashFlow(period, ordinarySums, transferSums);

  const interval = countDays(period) > MAX_DAILY_POINT_COUNT ? 'Monthly' : 'Daily';
  const getKey = ({ date }: DaySum): IntervalKey => (interval === 'Daily' ? date : getMonth(date));
  const ordinarySumsByKey = Object.groupBy(ordinarySums, getKey);
  const transferSumsByKey = Object.groupBy(transferSums, getKey);
  const endBalance = sumAmounts(listAccounts(database), ({ id, isOffBudget }) =>
    isOffBudget ? 0 : (endBalances.get(id) ?? 0),
  );
  let balance = endBalance - total.net - total.transfers.amount;
  const points = listIntervalKeys(period, interval, 0).map((key) => {
    const pointPeriod = endPeriodBy(getIntervalPeriod(key, interval), period.endDate);
    const flow = getCashFlow(pointPeriod, ordinarySumsByKey[key], transferSumsByKey[key]);
    balance += flow.net + flow.transfers.amount;
    return { ...flow, key, balance };
  });
  return { ...total, range, period, interval, points };
}

/** Divides the on-budget rows that match `filter` by whether their payee is an account. */
function splitByTransferPayee(
  database: Database,
  filter: Filter,
): { ordinaryFilters: Filter[]; transferFilters: Filter[] } {
  const payeeIds = database
    .selectRows<{ id: string }>('SELECT id FROM payees WHERE transfer_acct IS NOT NULL AND tombstone = 0')
    .map(({ id }) => id);
  return {
    ordinaryFilters: [filter, ON_BUDGET_FILTER, createExclusionFilter('payee', payeeIds)],
    transferFilters: [filter, ON_BUDGET_FILTER, createFilter([{ field: 'payee', op: 'oneOf', value: payeeIds }])],
  };
}
