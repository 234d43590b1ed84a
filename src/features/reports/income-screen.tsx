import { useState, type ReactElement } from 'react';
import { ChartCard } from '../../components/charts/chart-card';
import { MonthChart } from '../../components/charts/month-chart';
import { calculateIncomeReport } from '../../core/reports/calculate-income-report';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useToday } from '../../hooks/runtime/use-today';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ReportAmountRow } from './figure-row';
import { getIncomeHeadline } from './headline-figures';
import { IncomeMonthRow } from './income-month-row';
import { DEFAULT_INCOME_MONTH_COUNT, MonthCountControl } from './month-count-control';
import { toIncomeChart } from './report-charts';
import { ReportHeadline } from './report-headline';
import { ReportList } from './report-list';

const MONTH_COUNTS = [6, 12, 24, null];

export function IncomeScreen(): ReactElement {
  const t = useTranslator();
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_INCOME_MONTH_COUNT);
  const { data: report, error } = useBudgetScan(calculateIncomeReport, useToday(), monthCount);
  return (
    <ReportList
      rows={report && [...report.months].reverse()}
      error={error}
      getRowKey={({ month }) => month}
      renderRow={(row) => <IncomeMonthRow {...row} />}
      headings={[t('Month'), t('Net')]}
      footer={t('On-budget accounts, up to today. Income includes uncategorized deposits. Refunds reduce spending.')}
    >
      <MonthCountControl monthCounts={MONTH_COUNTS} selectedCount={monthCount} onSelect={setMonthCount} />
      {report && (
        <>
          <ChartCard>
            <ReportHeadline title={t('Net')} values={getIncomeHeadline(t, report)} />
            <MonthChart label={t('Income and spending chart')} data={toIncomeChart(t, report)} />
          </ChartCard>
          <Section>
            <ReportAmountRow title={t('Total Income')} reportAmount={report.income} />
            <ReportAmountRow title={t('Total Spending')} reportAmount={report.spending} />
          </Section>
        </>
      )}
    </ReportList>
  );
}
