import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { addMonths, getMonth, listMonths, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getCardFilter, timeFrameMetaSchema } from '../cards/card-filter';
import { ON_BUDGET_FILTER } from '../cards/card-sums';
import type { CardContext, CardType } from '../cards/card-type';
import type { Period } from '../period';
import { getDefaultTimeFrame, resolveTimeFrameToPresent, widenToMonths, type TimeRange } from '../time-frame';
import { filterBudgetCategories, sumCategoryMonths } from './category-months';

const metaSchema = timeFrameMetaSchema.merge({
  'graphType?': "'Bar' | 'Line'",
  'showBalance?': 'boolean',
  'balanceOnly?': 'boolean',
  'showHiddenCategories?': 'boolean',
});

export type BudgetAnalysisMeta = typeof metaSchema.infer;

export interface BudgetAnalysisPoint {
  month: Month;
  budgeted: Amount;
  /** Negative for spending. */
  spent: Amount;
  balance: Amount;
  /** The previous month's overspending that was not carried over. */
  overspendingAdjustment: Amount;
}

export interface BudgetAnalysisData {
  range: TimeRange;
  period: Period;
  /** Oldest first. */
  points: BudgetAnalysisPoint[];
  balance: Amount;
  /** Selects the transactions of `spent`. */
  filters: Filter[];
}

const DUMPED_FIELDS = ['budgeted', 'spent', 'balance', 'overspendingAdjustment'] as const;

export const BUDGET_ANALYSIS_CARD: CardType<BudgetAnalysisMeta, BudgetAnalysisData> = {
  getDefaultName: (t) => t('Budget Analysis'),
  metaSchema,
  featureFlag: 'budgetAnalysisReport',
  getDefaultTimeFrame,
  calculateData: calculateBudgetAnalysis,
  createDump: ({ range, points, balance }) => ({
    range,
    figures: { balance },
    series: Object.fromEntries(
      points.flatMap((point) => DUMPED_FIELDS.map((field) => [`${field}/${point.month}`, point[field]])),
    ),
  }),
};

async function calculateBudgetAnalysis(context: CardContext, meta: BudgetAnalysisMeta): Promise<BudgetAnalysisData> {
  const { database, today } = context;
  const range = resolveTimeFrameToPresent(database, today, meta.timeFrame);
  const expenseCategories = listCategoryGroups(database).flatMap((group) =>
    group.categories.filter(
      ({ isIncome, isHidden }) => !isIncome && (meta.showHiddenCategories || !(isHidden || group.isHidden)),
    ),
  );
  const categoryIds = filterBudgetCategories(database, expenseCategories, getCardFilter(meta)).map(({ id }) => id);
  const months = listMonths(addMonths(getMonth(range.start), -1), getMonth(range.end));

  const points: BudgetAnalysisPoint[] = [];
  let carried = 0;
  let overspendingAdjustment = 0;
  for (const totals of await sumCategoryMonths(context, categoryIds, months)) {
    const { month, budgeted, spent } = totals;
    if (month !== months[0]) {
      points.push({ month, budgeted, spent, balance: carried + budgeted + spent, overspendingAdjustment });
    }
    carried = totals.hasAmounts ? totals.carriedOut : carried;
    overspendingAdjustment = totals.overspent;
  }
  return {
    range,
    period: widenToMonths(range),
    points,
    balance: points.at(-1)?.balance ?? 0,
    filters: [ON_BUDGET_FILTER, createFilter([{ field: 'category', op: 'oneOf', value: categoryIds }])],
  };
}
