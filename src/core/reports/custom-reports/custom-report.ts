import { type } from 'arktype';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../foundation/dates/month';
import { isRecurrence } from '../../foundation/dates/recurrence';
import { cardConditionsSchema } from '../cards/card-filter';
import { isReportDate } from '../period';

// Each list has the values that Actual stores, in the order of its editor.
export const DATE_RANGES = [
  'This week',
  'Last week',
  'This month',
  'Last month',
  'Current quarter',
  'Previous quarter',
  'Last 30 days',
  'Last 3 months',
  'Last 6 months',
  'Last 12 months',
  'Year to date',
  'Last year',
  'Prior year to date',
  'All time',
] as const;
export const GROUPINGS = ['Category', 'Group', 'CategoryGroup', 'Payee', 'Account', 'Tag', 'Interval'] as const;
export const BALANCE_TYPES = ['Payment', 'Deposit', 'Net', 'Net Payment', 'Net Deposit', 'Budgeted'] as const;
export const INTERVALS = ['Daily', 'Weekly', 'Monthly', 'Quarterly', 'Yearly'] as const;
export const SORT_ORDERS = ['desc', 'asc', 'name', 'budget'] as const;

const dateSchema = type('string').narrow(isReportDate);

export const customReportSchema = type({
  name: 'string',
  mode: "'total' | 'time'",
  graphType: "'TableGraph' | 'BarGraph' | 'AreaGraph' | 'DonutGraph' | 'StackedBarGraph' | 'LineGraph'",
  grouping: type.enumerated(...GROUPINGS),
  balanceType: type.enumerated(...BALANCE_TYPES),
  interval: type.enumerated(...INTERVALS),
  sortOrder: type.enumerated(...SORT_ORDERS),
  hasStaticDates: 'boolean',
  startDate: dateSchema,
  endDate: dateSchema,
  dateRange: type.enumerated(...DATE_RANGES),
  includesCurrentInterval: 'boolean',
  showsEmptyRows: 'boolean',
  showsOffBudget: 'boolean',
  showsHiddenCategories: 'boolean',
  showsUncategorized: 'boolean',
  trimsIntervals: 'boolean',
  // The average depends on the dates that the conditions allow, which this app reads as ranges.
  conditions: cardConditionsSchema.narrow((conditions) => !conditions.some(({ value }) => isRecurrence(value))),
  conditionsOp: "'and' | 'or'",
  /** The tags that a report by tag distinguishes. Empty for all of them. */
  tagIds: 'string[]',
});

export type CustomReport = typeof customReportSchema.infer;

/** Returns the settings with which Actual's editor starts. */
export function createDefaultReport(today: CalendarDate): CustomReport {
  return {
    name: '',
    mode: 'total',
    graphType: 'BarGraph',
    grouping: 'Category',
    balanceType: 'Payment',
    interval: 'Monthly',
    sortOrder: 'desc',
    hasStaticDates: false,
    startDate: `${addMonths(getMonth(today), -5)}-01`,
    endDate: today,
    dateRange: 'Last 6 months',
    includesCurrentInterval: true,
    showsEmptyRows: false,
    showsOffBudget: false,
    showsHiddenCategories: true,
    showsUncategorized: true,
    trimsIntervals: false,
    conditions: [],
    conditionsOp: 'and',
    tagIds: [],
  };
}

/** Returns whether the report's amounts are at most 0. Charts and sorting use their magnitudes. */
export function isPaymentReport({ balanceType }: CustomReport): boolean {
  return balanceType === 'Payment' || balanceType === 'Net Payment';
}

/** Returns whether the report counts a net amount only when it has one sign. */
export function hasOneSidedNets({ balanceType }: Pick<CustomReport, 'balanceType'>): boolean {
  return balanceType === 'Net Payment' || balanceType === 'Net Deposit';
}
