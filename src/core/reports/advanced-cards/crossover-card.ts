import { type } from 'arktype';
import { listAccounts } from '../../domain/accounts/list-accounts';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter } from '../../domain/filters/filter';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import {
  addMonths,
  countMonthsBetween,
  getMonth,
  listMonths,
  toStoredMonth,
  type Month,
} from '../../foundation/dates/month';
import { isValidAmount, negateAmount, roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { scanMatchingRows } from '../cards/card-filter';
import { AMOUNT_SUM_SQL, calculateBalances } from '../cards/card-sums';
import type { CardContext, CardDump, CardType } from '../cards/card-type';
import { getFirstReportMonth, type Period } from '../period';
import {
  clampToMonths,
  resolveTimeFrame,
  timeFrameSchema,
  widenToMonths,
  type TimeFrame,
  type TimeRange,
} from '../time-frame';

export const PROJECTION_TYPES = ['hampel', 'median', 'mean'] as const;
export type ProjectionType = (typeof PROJECTION_TYPES)[number];

export const DEFAULT_WITHDRAWAL_RATE = 0.04;

const MAX_PROJECTED_MONTH_COUNT = 600;
/** Three standard deviations of a normal distribution, in median absolute deviations. */
const OUTLIER_DISTANCE = 3 * 1.4826;

const metaSchema = type({
  'timeFrame?': timeFrameSchema,
  'expenseCategoryIds?': 'string[]',
  'incomeAccountIds?': 'string[]',
  'showHiddenCategories?': 'boolean',
  'safeWithdrawalRate?': 'number',
  'estimatedReturn?': 'number >= -1',
  'expectedContribution?': 'number',
  'projectionType?': type.enumerated(...PROJECTION_TYPES),
  'expenseAdjustmentFactor?': 'number',
});

export type CrossoverMeta = typeof metaSchema.infer;

export interface CrossoverPoint {
  month: Month;
  investedBalance: Amount;
  /** What the withdrawal rate allows in one month. */
  investmentIncome: Amount;
  expenses: Amount;
}

export interface CrossoverData {
  range: TimeRange;
  period: Period;
  history: CrossoverPoint[];
  /** Ends with the month in which the income reaches `targetIncome`, if there is one. */
  projection: CrossoverPoint[];
  targetIncome: Amount;
  /** The complete months from today to the crossover. Null when it is not within the projection. */
  remainingMonthCount: number | null;
  expenseFilter: Filter;
}

export const CROSSOVER_CARD: CardType<CrossoverMeta, CrossoverData> = {
  getDefaultName: (t) => t('Crossover Point'),
  metaSchema,
  getDefaultTimeFrame: getFullTimeFrame,
  calculateData: calculateCrossover,
  createDump: dumpCrossover,
};

/** Returns the time frame of all the budget's complete months. */
function getFullTimeFrame(today: CalendarDate, database: Database): TimeFrame {
  const end = addMonths(getMonth(today), -1);
  return { start: getFirstReportMonth(database, end), end, mode: 'full' };
}

function resolveRange({ database, today }: CardContext, { timeFrame }: CrossoverMeta): TimeRange {
  const fullFrame = getFullTimeFrame(today, database);
  if ((timeFrame?.mode ?? 'full') === 'full') {
    return { start: fullFrame.start, end: fullFrame.end };
  }
  const { start, end } = resolveTimeFrame(database, today, timeFrame, fullFrame);
  const monthOffset = timeFrame?.mode === 'sliding-window' ? -1 : 0;
  return clampToMonths({ start: addMonths(start, monthOffset), end: addMonths(end, monthOffset) }, fullFrame);
}

/** Returns the categories whose spending counts. As in Actual, a hidden group does not exclude its categories. */
function listExpenseCategoryIds(database: Database, meta: CrossoverMeta): string[] {
  return listCategoryGroups(database)
    .flatMap((group) => group.categories)
    .filter(({ id, isIncome }) => meta.expenseCategoryIds?.includes(id) ?? !isIncome)
    .filter(({ isHidden }) => meta.showHiddenCategories || !isHidden)
    .map(({ id }) => id);
}

async function calculateCrossover(context: CardContext, meta: CrossoverMeta): Promise<CrossoverData> {
  const { database, today } = context;
  const range = resolveRange(context, meta);
  const period = widenToMonths(range);
  const accountIds = meta.incomeAccountIds ?? listAccounts(database).map(({ id }) => id);
  const expenseFilter = createFilter([
    { field: 'category', op: 'oneOf', value: listExpenseCategoryIds(database, meta) },
  ]);
  if (accountIds.length === 0) {
    return { range, period, history: [], projection: [], targetIncome: 0, remainingMonthCount: null, expenseFilter };
  }

  const spentAmounts = await sumRowsByMonth(context, expenseFilter, range);
  const deltas = await sumRowsByMonth(
    context,
    createFilter([{ field: 'account', op: 'oneOf', value: accountIds }]),
    range,
  );
  const endBalances = await calculateBalances(context, createFilter([]), period.endDate);
  let investedBalance = sumAmounts(accountIds, (id) => endBalances.get(id) ?? 0) - sumAmounts(deltas, (delta) => delta);
  const history = listMonths(range.start, range.end).map((month, index) => {
    investedBalance += deltas[index] ?? 0;
    return createPoint(month, investedBalance, negateAmount(spentAmounts[index] ?? 0), meta);
  });

  const { projection, targetIncome } = projectHistory(history, range.end, meta);
  const crossover = projection.find(({ investmentIncome }) => investmentIncome >= targetIncome);
  // The current month has begun, so it is not a complete one.
  const remainingMonthCount = crossover ? Math.max(0, countMonthsBetween(getMonth(today), crossover.month) - 1) : null;
  return { range, period, history, projection, targetIncome, remainingMonthCount, expenseFilter };
}

/** Returns one sum for each month of `range`, oldest first. */
async function sumRowsByMonth(context: CardContext, filter: Filter, range: TimeRange): Promise<Amount[]> {
  const sums = await scanMatchingRows<{ storedMonth: number; amount: Amount }>(context, {
    ...widenToMonths(range),
    filters: [filter],
    columnsSql: `txn.date / 100 AS storedMonth, ${AMOUNT_SUM_SQL}`,
    clausesSql: 'GROUP BY storedMonth',
  });
  const sumsByMonth = Object.groupBy(sums, ({ storedMonth }) => storedMonth);
  return listMonths(range.start, range.end).map((month) =>
    sumAmounts(sumsByMonth[toStoredMonth(month)] ?? [], ({ amount }) => amount),
  );
}

function createPoint(month: Month, investedBalance: number, expenses: number, meta: CrossoverMeta): CrossoverPoint {
  const monthlyRate = (meta.safeWithdrawalRate ?? DEFAULT_WITHDRAWAL_RATE) / 12;
  return {
    month,
    investedBalance: roundAmount(investedBalance, 1),
    investmentIncome: roundAmount(investedBalance * monthlyRate, 1),
    expenses: roundAmount(expenses, 1),
  };
}

function projectHistory(
  history: CrossoverPoint[],
  lastMonth: Month,
  meta: CrossoverMeta,
): Pick<CrossoverData, 'projection' | 'targetIncome'> {
  const { estimatedReturn, expectedContribution = 0, projectionType = 'hampel', expenseAdjustmentFactor = 1 } = meta;
  const balances = history.map((point) => point.investedBalance);
  const monthlyFactor =
    estimatedReturn === undefined ? calculateGrowthFactor(balances) : (1 + estimatedReturn) ** (1 / 12);
  const expenses = Math.max(0, EXPENSE_ESTIMATORS[projectionType](history.map((point) => point.expenses)));
  const targetIncome = roundAmount(expenses * expenseAdjustmentFactor, 1);

  const projection: CrossoverPoint[] = [];
  let investedBalance = balances.at(-1) ?? 0;
  for (let monthOffset = 1; monthOffset <= MAX_PROJECTED_MONTH_COUNT; monthOffset += 1) {
    investedBalance = (investedBalance + expectedContribution) * monthlyFactor;
    const point = createPoint(addMonths(lastMonth, monthOffset), investedBalance, expenses, meta);
    // A growing debt leaves the range of amounts, and never reaches the target.
    if (!isValidAmount(point.investedBalance)) {
      break;
    }
    projection.push(point);
    if (point.investmentIncome >= targetIncome) {
      break;
    }
  }
  return { projection, targetIncome };
}

/** Returns the mean monthly growth from the first balance that is not 0 to the last, or 1 unless both are positive. */
function calculateGrowthFactor(balances: Amount[]): number {
  const firstBalance = balances.find((balance) => balance !== 0) ?? 0;
  const lastBalance = balances.at(-1) ?? 0;
  const hasGrowth = balances.length > 1 && firstBalance > 0 && lastBalance > 0;
  return hasGrowth ? (lastBalance / firstBalance) ** (1 / (balances.length - 1)) : 1;
}

const EXPENSE_ESTIMATORS: Record<ProjectionType, (values: number[]) => number> = {
  mean: (values) => sumAmounts(values, (value) => value) / values.length,
  median: calculateMedian,
  hampel(values) {
    const median = calculateMedian(values);
    const maxDistance = OUTLIER_DISTANCE * calculateMedian(values.map((value) => Math.abs(value - median)));
    return calculateMedian(values.filter((value) => Math.abs(value - median) <= maxDistance));
  },
};

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? 0) + (sortedValues[Math.ceil(middleIndex)] ?? 0)) / 2;
}

function dumpCrossover({ range, history, projection, remainingMonthCount }: CrossoverData): CardDump {
  const points = [...history, ...projection.slice(0, 1), ...projection.slice(-1)];
  return {
    range,
    figures: { ...(remainingMonthCount !== null && { yearsHundredths: Math.round((remainingMonthCount / 12) * 100) }) },
    series: Object.fromEntries(
      points.flatMap(({ month, investedBalance, investmentIncome, expenses }) => [
        [`nestEgg/${month}`, investedBalance],
        [`investmentIncome/${month}`, investmentIncome],
        [`expenses/${month}`, expenses],
      ]),
    ),
  };
}
