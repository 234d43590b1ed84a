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
import { useTranslator } from '../../ui/use-translator';
import { DEFAULT_NET_WORTH_MONTH_COUNT, MonthCountControl } from './month-count-control';
import { toNetWorthChart } from './report-charts';
import { getNetWorthHeadline, ReportHeadline } from './report-headline';
import { ReportList } from './cards/report-list';

const MONTH_COUNTS = [6, 12, 60, null];

export function NetWorthScreen(): ReactElement {
  const t = useTranslator();
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_NET_WORTH_MONTH_COUNT);
  const { data: report, error } = useBudgetScan(calculateNetWorthReport, getMonth(useToday()), monthCount);
  return (
    <ReportList
      rows={report && [...report.months].reverse()}
      error={error}
      getRowKey={({ month }) => month}
      renderRow={(row) => <NetWorthRow {...row} />}
      headings={[t('Month'), t('Net Worth')]}
      footer={t('The balance of all accounts at the end of each month, including off-budget and closed accounts.')}
    >
      <MonthCountControl monthCounts={MONTH_COUNTS} selectedCount={monthCount} onSelect={setMonthCount} />
      {report && (
        <ChartCard>
          <ReportHeadline title={t('Net Worth')} values={getNetWorthHeadline(t, report)} />
          <MonthChart
            label={t('Net worth chart')}
            data={toNetWorthChart(t, report)}
            details={[
              { name: t('Assets'), amounts: report.months.map(({ assets }) => assets) },
              { name: t('Debts'), amounts: report.months.map(({ debts }) => debts) },
            ]}
          />
        </ChartCard>
      )}
    </ReportList>
  );
}

function NetWorthRow({ month, netWorth, difference }: NetWorthMonth): ReactElement {
  const t = useTranslator();
  const { describeAmount } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const title = formatMonth(t, month);
  return (
    <ListRow
      title={title}
      aria-label={t('{{month}}, {{netWorth}}, changed by {{difference}}', {
        month: title,
        netWorth: describeAmount(netWorth),
        difference: describeAmount(difference),
      })}
      value={
        <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
          <AmountText amount={netWorth} />
          <AmountText
            amount={difference}
            variant="caption"
            color={difference > 0 ? 'positive' : 'textSecondary'}
            showPlusSign
          />
        </View>
      }
    />
  );
}
