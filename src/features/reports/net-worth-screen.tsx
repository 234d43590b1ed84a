import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { ChartCard } from '../../components/charts/chart-card';
import { MonthChart } from '../../components/charts/month-chart';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { calculateNetWorthReport, type NetWorthMonth } from '../../core/reports/calculate-net-worth-report';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { getNetWorthFigures } from './headline-figures';
import { DEFAULT_NET_WORTH_MONTH_COUNT, MonthCountControl } from './month-count-control';
import { toNetWorthChart } from './report-charts';
import { ReportHeadline } from './report-headline';
import { ReportList } from './report-list';

const MONTH_COUNTS = [6, 12, 60, null];

export function NetWorthScreen(): ReactElement {
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_NET_WORTH_MONTH_COUNT);
  const { data: report, error } = useBudgetScan(calculateNetWorthReport, getMonth(useToday()), monthCount);
  return (
    <ReportList
      rows={report && [...report.months].reverse()}
      error={error}
      getRowKey={({ month }) => month}
      renderRow={(row) => <NetWorthRow {...row} />}
      headings={['Month', 'Net Worth']}
      footer="The balance of all accounts at the end of each month, including off-budget and closed accounts."
    >
      <MonthCountControl monthCounts={MONTH_COUNTS} selectedCount={monthCount} onSelect={setMonthCount} />
      {report && (
        <ChartCard>
          <ReportHeadline title="Net Worth" figures={getNetWorthFigures(report)} />
          <MonthChart
            label="Net worth chart"
            data={toNetWorthChart(report)}
            details={[
              { name: 'Assets', amounts: report.months.map(({ assets }) => assets) },
              { name: 'Debts', amounts: report.months.map(({ debts }) => debts) },
            ]}
          />
        </ChartCard>
      )}
    </ReportList>
  );
}

function NetWorthRow({ month, netWorth, change }: NetWorthMonth): ReactElement {
  const { describeAmount } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const title = formatMonth(month);
  return (
    <ListRow
      title={title}
      aria-label={`${title}, ${describeAmount(netWorth)}, changed by ${describeAmount(change)}`}
      value={
        <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
          <AmountText amount={netWorth} />
          <AmountText
            amount={change}
            variant="caption"
            color={change > 0 ? 'positive' : 'textSecondary'}
            showPlusSign
          />
        </View>
      }
    />
  );
}
