import { type } from 'arktype';
import { getAccount } from '../../domain/accounts/list-accounts';
import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { getFormulaFormat } from '../../domain/preferences/get-formula-format';
import { findFormulaAccountId } from '../../domain/rules/formula-action';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addMonths, getMonth, listMonths, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Result } from '../../foundation/errors/result';
import { defineFunction, type FunctionTable } from '../../foundation/formulas/define-function';
import { describeFormulaRejection } from '../../foundation/formulas/describe-formula-rejection';
import { evaluateFormula } from '../../foundation/formulas/evaluate-formula';
import { assertArgument, throwError, type FormulaRejection } from '../../foundation/formulas/formula-error';
import { toText, type FormulaValue, type Scalar } from '../../foundation/formulas/formula-value';
import type { Translator } from '../../foundation/i18n/translator';
import { AMOUNT_SCALE, isValidAmount, roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { getCardFilter, timeFrameMetaSchema } from '../cards/card-filter';
import { sumRows } from '../cards/card-sums';
import type { CardContext, CardData, CardDump, CardType } from '../cards/card-type';
import { isReportDate, type Period } from '../period';
import type { LinkedAmount } from '../report-amount';
import { resolveTimeFrameToPresent, toExactPeriod, type TimeRange } from '../time-frame';
import { filterBudgetCategories, sumCategoryMonths } from './category-months';

export const DEFAULT_FORMULA = '=SUM(1, 2, 3)';

const BUDGET_DIMENSIONS = ['budgeted', 'spent', 'goal', 'balance_start', 'balance_end'] as const;

const metaSchema = type({ 'formula?': 'string', 'queries?': type({ '[string]': timeFrameMetaSchema }) });

export type FormulaMeta = typeof metaSchema.infer;
export type FormulaQuery = typeof timeFrameMetaSchema.infer;

export interface QueryResult extends LinkedAmount {
  name: string;
  rowCount: number;
  /** Null when the query covers all dates. */
  period: Period | null;
  range: TimeRange | null;
  categoryIds: string[];
}

/** Actual shows every number as money. */
export type FormulaOutput =
  | { kind: 'amount'; amount: Amount }
  | { kind: 'text'; text: string }
  | { kind: 'rejection'; rejection: FormulaRejection };

export interface FormulaData extends CardData {
  output: FormulaOutput;
  queries: QueryResult[];
}

interface BudgetQuery {
  dimension: (typeof BUDGET_DIMENSIONS)[number];
  categoryIds: string[];
  firstMonth: Month;
  lastMonth: Month;
}

export const FORMULA_CARD: CardType<FormulaMeta, FormulaData> = {
  getDefaultName: (t) => t('Formula'),
  metaSchema,
  featureFlag: 'formulaMode',
  calculateData: calculateFormulaCard,
  createDump: dumpFormulaCard,
};

async function calculateFormulaCard(context: CardContext, meta: FormulaMeta): Promise<FormulaData> {
  const { database, today } = context;
  const queries: QueryResult[] = [];
  for (const [name, query] of Object.entries(meta.queries ?? {})) {
    queries.push(await runQuery(context, name, query));
    await yieldToEventLoop(context.signal);
  }

  // The arguments of a budget query are calculated, so the formula runs again until it requests nothing new.
  const budgetAmounts = new Map<string, Amount>();
  const pendingQueries = new Map<string, BudgetQuery>();
  const functions = createQueryFunctions(context, queries, (query) => {
    const key = JSON.stringify(query);
    if (!budgetAmounts.has(key)) {
      pendingQueries.set(key, query);
    }
    return budgetAmounts.get(key) ?? 0;
  });
  const environment = { today, functions, getFormat: () => getFormulaFormat(database), findVariable: () => undefined };
  let result: Result<Scalar, FormulaRejection>;
  do {
    for (const [key, query] of pendingQueries) {
      budgetAmounts.set(key, await runBudgetQuery(context, query));
      await yieldToEventLoop(context.signal);
    }
    pendingQueries.clear();
    result = evaluateFormula(meta.formula || DEFAULT_FORMULA, environment);
  } while (pendingQueries.size > 0);
  return { period: null, output: toOutput(result), queries };
}

function toOutput(result: Result<Scalar, FormulaRejection>): FormulaOutput {
  if (!result.isOk) {
    return { kind: 'rejection', rejection: result.rejection };
  }
  if (typeof result.value !== 'number') {
    return { kind: 'text', text: String(result.value ?? '') };
  }
  const amount = roundAmount(result.value * AMOUNT_SCALE, 1);
  return isValidAmount(amount)
    ? { kind: 'amount', amount }
    : { kind: 'rejection', rejection: { code: 'error', errorType: 'NUM' } };
}

async function runQuery(context: CardContext, name: string, query: FormulaQuery): Promise<QueryResult> {
  const range = resolveQueryRange(context, query);
  const period = range && query.timeFrame?.mode ? toExactPeriod(range) : null;
  const filter = { ...period, filters: [getCardFilter(query)] };
  const categoryIds = listQueryCategoryIds(context.database, query);
  return { ...(await sumRows(context, filter)), name, range, period, filter, categoryIds };
}

/** In a query, a sliding window has whole months. */
function resolveQueryRange({ database, today }: CardContext, { timeFrame }: FormulaQuery): TimeRange | null {
  if (timeFrame === undefined) {
    return null;
  }
  const { start, end, mode } = timeFrame;
  const monthBounds = mode === 'sliding-window' && start && end ? { start: getMonth(start), end: getMonth(end) } : {};
  return resolveTimeFrameToPresent(database, today, { ...timeFrame, ...monthBounds });
}

/** Without a condition on the category or its group, a query has the expense categories that are not hidden. */
function listQueryCategoryIds(database: Database, query: FormulaQuery): string[] {
  const categories = listCategoryGroups(database).flatMap((group) => group.categories);
  const hasCondition = query.conditions?.some(({ field, customName }) => !customName && field.startsWith('category'));
  const selectedCategories = hasCondition
    ? filterBudgetCategories(database, categories, getCardFilter(query))
    : categories.filter(({ isIncome, isHidden }) => !isIncome && !isHidden);
  return selectedCategories.map(({ id }) => id);
}

function createQueryFunctions(
  { database, today }: CardContext,
  queries: QueryResult[],
  getBudgetAmount: (query: BudgetQuery) => Amount,
): FunctionTable {
  const findQuery = (name: FormulaValue): QueryResult | undefined =>
    queries.find((query) => query.name === toText(name));
  return {
    QUERY: defineFunction([findQuery], ([query]) => (query?.amount ?? 0) / AMOUNT_SCALE),
    QUERY_COUNT: defineFunction([findQuery], ([query]) => query?.rowCount ?? 0),
    QUERY_EXTRACT_CATEGORIES: defineFunction([findQuery], ([query]) => query?.categoryIds ?? []),
    QUERY_EXTRACT_TIMEFRAME_START: defineFunction([findQuery], ([query]) => query?.range?.start ?? getMonth(today)),
    QUERY_EXTRACT_TIMEFRAME_END: defineFunction([findQuery], ([query]) => query?.range?.end ?? getMonth(today)),
    BALANCE_OF: defineFunction([toText], ([name]) => {
      const accountId = findFormulaAccountId(database, name);
      return accountId === null ? 0 : getAccount(database, accountId).leafBalance / AMOUNT_SCALE;
    }),
    BUDGET_QUERY: defineFunction(
      [toDimension, toCategoryIds, toMonth, toMonth],
      ([dimension, categoryIds, firstMonth, lastMonth]) =>
        getBudgetAmount({ dimension, categoryIds, firstMonth, lastMonth }) / AMOUNT_SCALE,
    ),
  };
}

function toDimension(value: FormulaValue): BudgetQuery['dimension'] {
  return BUDGET_DIMENSIONS.find((dimension) => dimension === toText(value).toLowerCase()) ?? throwError('VALUE');
}

/** Accepts a list of ids, and ids that are separated by commas. */
function toCategoryIds(value: FormulaValue): string[] {
  return [value].flat().flatMap((item) => toText(item).match(/[^,\s]+/g) ?? []);
}

function toMonth(value: FormulaValue): Month {
  const month = getMonth(toText(value));
  assertArgument(isReportDate(`${month}-01`), 'VALUE');
  return month;
}

async function runBudgetQuery(context: CardContext, query: BudgetQuery): Promise<Amount> {
  const { dimension, categoryIds, firstMonth, lastMonth } = query;
  if (dimension === 'goal') {
    return sumGoals(context.database, query);
  }
  if (dimension === 'budgeted' || dimension === 'spent') {
    const totals = await sumCategoryMonths(context, categoryIds, listMonths(firstMonth, lastMonth));
    return sumAmounts(totals, (monthTotals) => monthTotals[dimension]);
  }
  const month = dimension === 'balance_start' ? firstMonth : lastMonth;
  const [previous, current] = await sumCategoryMonths(context, categoryIds, [addMonths(month, -1), month]);
  if (previous === undefined || current === undefined || lastMonth < firstMonth) {
    return 0;
  }
  return previous.carriedOut + (dimension === 'balance_end' ? current.budgeted + current.spent : 0);
}

function sumGoals(database: Database, { categoryIds, firstMonth, lastMonth }: BudgetQuery): Amount {
  const row = database.selectRow<{ amount: Amount }>(
    `SELECT CAST(total(b.goal) AS INTEGER) AS amount
     FROM ${getBudgetTable(getBudgetType(database))} b JOIN categories c ON c.id = b.category
     WHERE c.tombstone = 0 AND c.is_income IS NOT 1 AND b.month BETWEEN ? AND ? AND c.id IN (${VALUE_LIST_SQL})`,
    [toStoredMonth(firstMonth), toStoredMonth(lastMonth), JSON.stringify(categoryIds)],
  );
  return row?.amount ?? 0;
}

function dumpFormulaCard({ output }: FormulaData, t: Translator): CardDump {
  if (output.kind === 'amount') {
    return { figures: { value: output.amount }, series: {} };
  }
  return { figures: {}, series: {}, text: output.kind === 'text' ? output.text : dumpRejection(t, output.rejection) };
}

/** Returns Actual's text for an error that it reports too. */
function dumpRejection(t: Translator, rejection: FormulaRejection): string {
  if (rejection.code === 'error' || rejection.code === 'invalidSyntax') {
    return t('Formula error: {{type}}', { type: rejection.code === 'error' ? rejection.errorType : 'ERROR' });
  }
  return describeFormulaRejection(t, rejection);
}
