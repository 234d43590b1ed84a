import { type } from 'arktype';
import { listAccounts } from '../../domain/accounts/list-accounts';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { findTransferPayee } from '../../domain/payees/payee-queries';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { countMonthsBetween, getMonth } from '../../foundation/dates/month';
import { roundAmount, type Amount } from '../../foundation/money/amount';
import { parseJson } from '../../foundation/text/parse-json';
import { countDays, createMonthPeriod, type Period } from '../period';
import type { AmountNotes, LinkedAmount } from '../report-amount';
import { createOpenEndedTimeFrame, resolveTimeFrame, widenToMonths, type TimeRange } from '../time-frame';
import { cardConditionsSchema, getCardFilter, timeFrameMetaSchema } from './card-filter';
import { sumRows } from './card-sums';
import type { CardContext, CardDump, CardType } from './card-type';

export const SUMMARY_TYPES = ['sum', 'avgPerMonth', 'avgPerYear', 'avgPerTransact', 'percentage'] as const;
export type SummaryType = (typeof SUMMARY_TYPES)[number];

const DAYS_PER_YEAR = 365.25;
const HUNDREDTHS_OF_A_PERCENT = 10_000;

const contentSchema = type({
  type: type.enumerated(...SUMMARY_TYPES),
  'divisorConditions?': cardConditionsSchema,
  'divisorConditionsOp?': "'and' | 'or'",
  'divisorAllTimeDateRange?': 'boolean',
});

export type SummaryContent = typeof contentSchema.infer;

const metaSchema = timeFrameMetaSchema.merge({
  'content?': type('string').narrow((json) => json === '' || parseJson(json, contentSchema) !== null),
});

export type SummaryMeta = typeof metaSchema.infer & { fontSizeMode?: unknown };

export interface SummaryData {
  range: TimeRange;
  period: Period;
  summaryType: SummaryType;
  /** An amount, or hundredths of a percent. Null when `divisor` is 0. */
  value: number | null;
  total: LinkedAmount;
  /** The number of months, years or transactions, or the amount, by which `total` is divided. */
  divisor: number;
  /** The total that a percentage refers to. */
  baseTotal: LinkedAmount | null;
  notes: AmountNotes;
}

/** Returns the options in `meta.content`, which is JSON within the JSON of the meta. Unknown keys stay. */
export function getSummaryContent({ content }: SummaryMeta): SummaryContent {
  return parseJson(content ?? null, contentSchema) ?? { type: 'sum' };
}

export const SUMMARY_CARD: CardType<SummaryMeta, SummaryData> = {
  getDefaultName: (t) => t('Summary'),
  metaSchema,
  initialMeta: { fontSizeMode: 'matched' },
  getDefaultTimeFrame: createOpenEndedTimeFrame,
  calculateData: calculateSummary,
  createDump: ({ range, value }, t): CardDump =>
    value === null ? { range, figures: {}, series: {}, text: t('N/A') } : { range, figures: { value }, series: {} },
};

async function calculateSummary(context: CardContext, meta: SummaryMeta): Promise<SummaryData> {
  const { database, today } = context;
  const content = getSummaryContent(meta);
  const range = resolveTimeFrame(database, today, meta.timeFrame, createOpenEndedTimeFrame(today));
  const period = getSummaryPeriod(range, today);
  const filter = getCardFilter(meta);
  const selection = { ...period, filters: [filter] };
  const { amount, rowCount } = await sumRows(context, selection);
  const baseTotal = content.type === 'percentage' ? await sumBaseRows(context, content, period) : null;
  const divisor = {
    sum: 1,
    avgPerMonth: countFractionalMonths(period),
    avgPerYear: countDays(period) / DAYS_PER_YEAR,
    avgPerTransact: rowCount,
    percentage: baseTotal?.amount ?? 0,
  }[content.type];
  const value =
    content.type === 'percentage' ? calculatePercentage(amount, divisor) : calculateAverage(amount, divisor);
  const total = { amount, filter: selection };
  const notes = content.type === 'sum' ? { omittedTransfers: await sumOmittedTransfers(context, filter, period) } : {};
  return { range, period, summaryType: content.type, value, total, divisor, baseTotal, notes };
}

/**
 * Sums the transfers to and from off-budget accounts that fail only the `transfer` condition of `filter`. The Budget tab
 * and the Spending report count them.
 */
async function sumOmittedTransfers(context: CardContext, filter: Filter, period: Period): Promise<Amount> {
  const conditions = filter.conditions.filter(({ field, value }) => field !== 'transfer' || value !== false);
  const payeeIds = listAccounts(context.database)
    .filter(({ isOffBudget }) => isOffBudget)
    .flatMap(({ id }) => findTransferPayee(context.database, id)?.id ?? []);
  if (filter.conditionsOp === 'or' || conditions.length === filter.conditions.length || payeeIds.length === 0) {
    return 0;
  }
  const filters = [createFilter([...conditions, { field: 'payee', op: 'oneOf', value: payeeIds }])];
  return (await sumRows(context, { ...period, filters })).amount;
}

/** As in Actual, the period ends `today` only when its last month is the current one. */
function getSummaryPeriod(range: TimeRange, today: CalendarDate): Period {
  return { ...widenToMonths(range), ...(getMonth(range.end) === getMonth(today) && { endDate: today }) };
}

/** Counts the months of a period that starts on a 1st. Its last month counts by the share of its days. */
function countFractionalMonths({ startDate, endDate }: Period): number {
  const lastMonthFraction = Number(endDate.slice(8)) / countDays(createMonthPeriod(getMonth(endDate)));
  return countMonthsBetween(getMonth(startDate), getMonth(endDate)) + lastMonthFraction;
}

async function sumBaseRows(context: CardContext, content: SummaryContent, period: Period): Promise<LinkedAmount> {
  const filter = getCardFilter({ conditions: content.divisorConditions, conditionsOp: content.divisorConditionsOp });
  const selection = { ...(!content.divisorAllTimeDateRange && period), filters: [filter] };
  return { amount: (await sumRows(context, selection)).amount, filter: selection };
}

function calculateAverage(amount: number, divisor: number): number {
  return amount === 0 ? 0 : roundAmount(amount / divisor, 1);
}

function calculatePercentage(amount: number, divisor: number): number | null {
  return divisor === 0 ? null : roundAmount((amount / divisor) * HUNDREDTHS_OF_A_PERCENT, 1);
}
