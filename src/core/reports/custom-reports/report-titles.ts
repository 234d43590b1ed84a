import type { LazyText } from '../../foundation/i18n/translator';
import type { CustomReport } from './custom-report';
import type { ReportOptions } from './report-options';

/** A setting of a report that has a list of values. */
export type ChoiceKey = keyof ReportOptions | 'sortOrder';

export const VALUE_TITLES: { [Key in ChoiceKey]: Record<CustomReport[Key], LazyText> } = {
  graphType: {
    BarGraph: (t) => t('Bars'),
    DonutGraph: (t) => t('Donut'),
    AreaGraph: (t) => t('Area'),
    StackedBarGraph: (t) => t('Stacked Bars'),
    LineGraph: (t) => t('Lines', { context: 'chart' }),
    TableGraph: (t) => t('Table'),
  },
  grouping: {
    Category: (t) => t('Category'),
    Group: (t) => t('Group'),
    CategoryGroup: (t) => t('Group and Category'),
    Payee: (t) => t('Payee'),
    Account: (t) => t('Account'),
    Tag: (t) => t('Tag'),
    Interval: (t) => t('Interval'),
  },
  balanceType: {
    Payment: (t) => t('Payments'),
    Deposit: (t) => t('Deposits'),
    Net: (t) => t('Net'),
    'Net Payment': (t) => t('Net Payments'),
    'Net Deposit': (t) => t('Net Deposits'),
    Budgeted: (t) => t('Budgeted'),
  },
  interval: {
    Daily: (t) => t('Daily'),
    Weekly: (t) => t('Weekly'),
    Monthly: (t) => t('Monthly'),
    Quarterly: (t) => t('Quarterly'),
    Yearly: (t) => t('Yearly'),
  },
  dateRange: {
    'This week': (t) => t('This Week'),
    'Last week': (t) => t('Last Week'),
    'This month': (t) => t('This Month'),
    'Last month': (t) => t('Last Month'),
    'Current quarter': (t) => t('This Quarter'),
    'Previous quarter': (t) => t('Last Quarter'),
    'Last 30 days': (t) => t('Last 30 Days'),
    'Last 3 months': (t) => t('Last 3 Months'),
    'Last 6 months': (t) => t('Last 6 Months'),
    'Last 12 months': (t) => t('Last 12 Months'),
    'Year to date': (t) => t('Year to Date'),
    'Last year': (t) => t('Last Year'),
    'Prior year to date': (t) => t('Last Year to Date'),
    'All time': (t) => t('All Time'),
  },
  sortOrder: {
    desc: (t) => t('Largest First'),
    asc: (t) => t('Smallest First'),
    name: (t) => t('Name'),
    budget: (t) => t('Budget Order'),
  },
};
