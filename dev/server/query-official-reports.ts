// Calculates reports from the official engine's query results, in the way that the official report screens do.
import type { CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { getMonth, type Month } from '../../src/core/foundation/dates/month';
import { sumAmounts, type Amount } from '../../src/core/foundation/money/amount';
import { createMonthPeriod, type Period } from '../../src/core/reports/period';
import type { OfficialEngine } from './start-official-engine';

export type CallHandler = OfficialEngine['callHandler'];

export interface OfficialSum {
  /** A month or a day, by the interval. */
  date: string;
  categoryId: string | null;
  groupId: string | null;
  payeeId: string | null;
  transferAccountId: string | null;
  isIncome: boolean;
  isOffBudget: boolean;
  amount: Amount;
}

interface TransferSide {
  id: string;
  transfer_id: string;
  date: CalendarDate;
  amount: Amount;
}

interface RowQuery {
  table?: string;
  filters: object[];
  groups?: unknown[];
  columns: unknown[];
}

export const SUM_COLUMN = { amount: { $sum: '$amount' } };
const MONTH_EXPRESSION = { $month: '$date' };

export async function queryRows<Row>(
  callHandler: CallHandler,
  { table = 'transactions', filters, groups = [], columns }: RowQuery,
): Promise<Row[]> {
  const { data } = await callHandler<{ data: Row[] }>('query', {
    table,
    tableOptions: {},
    filterExpressions: filters,
    groupExpressions: groups,
    selectExpressions: columns,
    orderExpressions: [],
    validateRefs: true,
  });
  return data;
}

/** The on-budget sums of a report, which queries deposits and payments separately. */
export async function queryOfficialSums(
  callHandler: CallHandler,
  period: Period,
  interval: 'Monthly' | 'Daily' = 'Monthly',
): Promise<OfficialSum[]> {
  const dateExpression = interval === 'Monthly' ? MONTH_EXPRESSION : { $day: '$date' };
  const results = await Promise.all(
    [{ $gt: 0 }, { $lt: 0 }].map((amount) =>
      queryRows<OfficialSum>(callHandler, {
        filters: [{ date: { $gte: period.startDate } }, { date: { $lte: period.endDate } }, { amount }],
        groups: [dateExpression, { $id: '$account' }, { $id: '$payee' }, { $id: '$category' }],
        columns: [
          { date: dateExpression },
          { categoryId: { $id: '$category.id' } },
          { groupId: { $id: '$category.group.id' } },
          { payeeId: { $id: '$payee.id' } },
          { transferAccountId: { $id: '$payee.transfer_acct.id' } },
          { isIncome: { $id: '$category.is_income' } },
          { isOffBudget: { $id: '$account.offbudget' } },
          SUM_COLUMN,
        ],
      }),
    ),
  );
  return results.flat().filter((sum) => !sum.isOffBudget);
}

/** The net worth at the end of each of the consecutive `months`. */
export async function queryOfficialNetWorth(callHandler: CallHandler, months: Month[]): Promise<Amount[]> {
  const { startDate, endDate } = createMonthPeriod(months[0] ?? '', months.at(-1));
  const sums: { month?: Month; amount: Amount | null }[] = [];
  for (const { id: account } of await callHandler<{ id: string }[]>('accounts-get')) {
    const startingSums = await queryRows<{ amount: Amount | null }>(callHandler, {
      filters: [{ account }, { date: { $lt: startDate } }],
      columns: [SUM_COLUMN],
    });
    const monthlySums = await queryRows<{ month: Month; amount: Amount }>(callHandler, {
      filters: [{ account }, { date: { $gte: startDate } }, { date: { $lte: endDate } }],
      groups: [MONTH_EXPRESSION],
      columns: [{ month: MONTH_EXPRESSION }, SUM_COLUMN],
    });
    sums.push(...startingSums, ...monthlySums);
  }
  sums.push(...(await queryTransferCorrections(callHandler)));
  return months.map((month) => sumAmounts(sums, (sum) => ((sum.month ?? '') <= month ? (sum.amount ?? 0) : 0)));
}

/** The amounts that move the earlier side of each transfer to the date of the later side. */
async function queryTransferCorrections(callHandler: CallHandler): Promise<{ month: Month; amount: Amount }[]> {
  const sides = await queryRows<TransferSide>(callHandler, {
    filters: [{ transfer_id: { $ne: null } }],
    columns: ['id', 'transfer_id', 'date', 'amount'],
  });
  const sidesById = new Map(sides.map((side) => [side.id, side]));
  return sides.flatMap(({ transfer_id, date, amount }) => {
    const counterpart = sidesById.get(transfer_id);
    if (counterpart?.amount !== -amount || counterpart.date <= date) {
      return [];
    }
    return [
      { month: getMonth(date), amount: -amount },
      { month: getMonth(counterpart.date), amount },
    ];
  });
}
