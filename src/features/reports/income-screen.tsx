import { useState, type ReactElement } from 'react';
import { ChartCard } from '../../components/charts/chart-card';
import { MonthChart } from '../../components/charts/month-chart';
import { SyncBanner } from '../../components/status/sync-banner';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import { calculateIncomeReport, type IncomeReport } from '../../core/reports/calculate-income-report';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useToday } from '../../hooks/runtime/use-today';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { NetAmountRow } from './cards/net-amount-row';
import { ReportAmountRow } from './cards/report-amount-link';
import { ReportList } from './cards/report-list';
import { ReportHeadline } from './report-headline';

/** Null means all months. */
const MONTH_COUNTS = [6, 12, 24, null];

export function IncomeScreen(): ReactElement {
  const t = useTranslator();
  const [monthCount, setMonthCount] = useState<number | null>(6);
  const { data: report, error } = useBudgetScan(calculateIncomeReport, useToday(), monthCount);
  return (
    <>
      <SyncBanner />
      <ReportList
        rows={report && [...report.months].reverse()}
        error={error}
        getRowKey={({ month }) => month}
        renderRow={({ month, net, income, spending }) => (
          <NetAmountRow
            title={formatMonth(t, month)}
            net={net}
            parts={[
              { title: t('Income'), reportAmount: income },
              { title: t('Spending'), reportAmount: spending },
            ]}
          />
        )}
        headings={[t('Month'), t('Net')]}
        footer={t('On-budget accounts, up to today. Income includes uncategorized deposits. Refunds reduce spending.')}
      >
        <SegmentedControl
          label={t('Period')}
          options={MONTH_COUNTS.map((count) => ({
            id: String(count),
            title: count === null ? t('All') : formatMonthCount(t, count),
          }))}
          selectedId={String(monthCount)}
          onSelect={(id) => setMonthCount(MONTH_COUNTS.find((count) => String(count) === id) ?? null)}
        />
        {report && <IncomeSummary report={report} />}
      </ReportList>
    </>
  );
}

function IncomeSummary({ report: { months, net, income, spending } }: { report: IncomeReport }): ReactElement {
  const t = useTranslator();
  return (
    <>
      <ChartCard>
        <ReportHeadline
          title={t('Net')}
          amount={net}
          caption={t('Income minus spending in {{count}} months', {
            count: months.length,
            defaultValue_one: 'Income minus spending in {{count}} month',
          })}
        />
        <MonthChart
          label={t('Income and spending chart')}
          data={{
            type: 'bar',
            months: months.map(({ month }) => month),
            series: [
              { name: t('Income'), color: 'positive', amounts: months.map((item) => item.income.amount) },
              { name: t('Spending'), color: 'accent', amounts: months.map((item) => item.spending.amount) },
            ],
          }}
        />
      </ChartCard>
      <Section
        footer={t(
          'A Cash Flow card differs: it counts refunds as income, and leaves out transfers to off-budget accounts.',
        )}
      >
        <ReportAmountRow title={t('Total Income')} reportAmount={income} />
        <ReportAmountRow title={t('Total Spending')} reportAmount={spending} />
      </Section>
    </>
  );
}
