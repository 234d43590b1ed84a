import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountProjectionRow } from '../../components/accounts/account-projection-row';
import { CALCULATORS } from '../../components/accounts/projection-displays';
import { SyncBanner } from '../../components/status/sync-banner';
import { getMonth } from '../../core/foundation/dates/month';
import { calculateIncomeReport } from '../../core/reports/calculate-income-report';
import { calculateNetWorthReport } from '../../core/reports/calculate-net-worth-report';
import { calculateSpendingReport } from '../../core/reports/calculate-spending-report';
import { createMonthPeriod } from '../../core/reports/period';
import { hasProjection, listAccountsWithTerms } from '../../core/planning/calculators/saved-terms';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { ChartPreview } from './chart-preview';
import { getIncomeFigures, getNetWorthFigures, getSpendingFigures } from './headline-figures';
import { DEFAULT_INCOME_MONTH_COUNT, DEFAULT_NET_WORTH_MONTH_COUNT } from './month-count-control';
import { ReportCard } from './report-card';
import { toIncomeChart, toNetWorthChart } from './report-charts';
import { SpendingPreview } from './spending-preview';

export function ReportsScreen(): ReactElement {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const today = useToday();
  const currentMonth = getMonth(today);
  const period = createMonthPeriod(currentMonth);
  const spending = useBudgetScan(calculateSpendingReport, { field: 'category', period, today });
  const netWorth = useBudgetScan(calculateNetWorthReport, currentMonth, DEFAULT_NET_WORTH_MONTH_COUNT);
  const income = useBudgetScan(calculateIncomeReport, today, DEFAULT_INCOME_MONTH_COUNT);
  const projectedAccounts = useBudgetQuery(listAccountsWithTerms).filter(hasProjection);
  return (
    <>
      <SyncBanner />
      <ScrollScreen refresh={refresh}>
        <ReportCard
          title="Spending This Month"
          pathname="/reports/spending"
          figures={spending.data && getSpendingFigures(spending.data, 'vs. this time last month')}
          error={spending.error}
        >
          {spending.data && <SpendingPreview report={spending.data} />}
        </ReportCard>
        <ReportCard
          title="Net Worth"
          pathname="/reports/net-worth"
          figures={netWorth.data && getNetWorthFigures(netWorth.data)}
          error={netWorth.error}
        >
          {netWorth.data && <ChartPreview data={toNetWorthChart(netWorth.data)} />}
        </ReportCard>
        <ReportCard
          title="Income & Spending"
          pathname="/reports/income"
          figures={income.data && getIncomeFigures(income.data)}
          error={income.error}
        >
          {income.data && <ChartPreview data={toIncomeChart(income.data)} showsTotals />}
        </ReportCard>
        {projectedAccounts.length > 0 && (
          <Section title="Estimates">
            {projectedAccounts.map(({ id }) => (
              <AccountProjectionRow key={id} accountId={id} showsAccountName />
            ))}
          </Section>
        )}
        <Section title="Calculators">
          {Object.values(CALCULATORS).map(({ title, icon, pathname }) => (
            <ListRow key={title} title={title} icon={icon} onPress={() => router.navigate(pathname)} />
          ))}
        </Section>
      </ScrollScreen>
    </>
  );
}
