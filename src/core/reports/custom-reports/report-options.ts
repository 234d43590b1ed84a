import { hasExactDays } from '../intervals';
import { BALANCE_TYPES, DATE_RANGES, GROUPINGS, INTERVALS, type CustomReport } from './custom-report';

type DateRange = CustomReport['dateRange'];

/** The values that Actual's editor allows beside the report's other settings. */
export type ReportOptions = {
  [Key in 'graphType' | 'grouping' | 'balanceType' | 'interval' | 'dateRange']: CustomReport[Key][];
};

const GRAPH_TYPES: Record<CustomReport['mode'], CustomReport['graphType'][]> = {
  total: ['BarGraph', 'DonutGraph', 'AreaGraph', 'TableGraph'],
  time: ['StackedBarGraph', 'LineGraph', 'TableGraph'],
};

function listDateRanges(first: DateRange, last: DateRange): DateRange[] {
  return DATE_RANGES.slice(DATE_RANGES.indexOf(first), DATE_RANGES.indexOf(last) + 1);
}

const DATE_RANGES_BY_INTERVAL: Record<CustomReport['interval'], { ranges: DateRange[]; defaultRange: DateRange }> = {
  Daily: { ranges: listDateRanges('This week', 'Last 3 months'), defaultRange: 'This month' },
  Weekly: {
    ranges: [...listDateRanges('This week', 'Last 3 months'), ...listDateRanges('Year to date', 'All time')],
    defaultRange: 'Last 3 months',
  },
  Monthly: { ranges: listDateRanges('This month', 'All time'), defaultRange: 'Last 6 months' },
  Quarterly: {
    ranges: ['Current quarter', 'Previous quarter', ...listDateRanges('Last 6 months', 'All time')],
    defaultRange: 'Last 12 months',
  },
  Yearly: { ranges: listDateRanges('Year to date', 'All time'), defaultRange: 'Year to date' },
};

/** Each list depends only on the settings before it. */
export function listReportOptions(report: CustomReport): ReportOptions {
  return {
    graphType: GRAPH_TYPES[report.mode],
    grouping: GROUPINGS.filter((grouping) => isGroupingAllowed({ ...report, grouping })),
    balanceType: BALANCE_TYPES.filter((balanceType) => isBalanceTypeAllowed({ ...report, balanceType })),
    interval: INTERVALS.filter((interval) => report.balanceType !== 'Budgeted' || !hasExactDays(interval)),
    dateRange: DATE_RANGES_BY_INTERVAL[report.interval].ranges,
  };
}

/** Returns `report` with `patch`, and with a default for each setting that is then no longer allowed. */
export function changeReport(report: CustomReport, patch: Partial<CustomReport>): CustomReport {
  const previousOptions = listReportOptions(report);
  const changedReport = { ...report, ...patch };

  function resetDisallowed<Key extends keyof ReportOptions>(key: Key, defaultValue: CustomReport[Key]): void {
    const options = listReportOptions(changedReport)[key];
    // A stored value that was not allowed before stays until a setting that it depends on changes.
    if (!options.includes(changedReport[key]) && options.join() !== previousOptions[key].join()) {
      changedReport[key] = options.includes(defaultValue) ? defaultValue : (options[0] ?? defaultValue);
    }
  }

  resetDisallowed('graphType', 'BarGraph');
  resetDisallowed('grouping', 'Category');
  resetDisallowed('balanceType', 'Payment');
  resetDisallowed('interval', 'Monthly');
  resetDisallowed('dateRange', DATE_RANGES_BY_INTERVAL[changedReport.interval].defaultRange);
  return changedReport;
}

/** Returns the settings of `report` that differ from those of `baseReport`. */
export function diffReports(baseReport: CustomReport, report: CustomReport): Partial<CustomReport> {
  const baseValues = new Map(Object.entries(baseReport));
  return Object.fromEntries(
    Object.entries(report).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(baseValues.get(key))),
  );
}

function isGroupingAllowed({ mode, graphType, grouping }: CustomReport): boolean {
  if (grouping === 'Interval') {
    return mode === 'total';
  }
  return grouping === 'CategoryGroup' ? graphType === 'DonutGraph' : graphType !== 'AreaGraph';
}

function isBalanceTypeAllowed({ mode, graphType, grouping, balanceType }: CustomReport): boolean {
  switch (balanceType) {
    case 'Net':
      return graphType !== 'DonutGraph';
    case 'Net Payment':
    case 'Net Deposit':
      return mode === 'total' || graphType !== 'TableGraph';
    case 'Budgeted':
      return grouping !== 'Payee' && grouping !== 'Account' && grouping !== 'Tag';
    default:
      return true;
  }
}
