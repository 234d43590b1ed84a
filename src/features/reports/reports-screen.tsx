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
import { useTranslator } from '../../ui/use-translator';
import { DEFAULT_INCOME_MONTH_COUNT, DEFAULT_NET_WORTH_MONTH_COUNT } from './month-count-control';
import { MonthPreview, ReportCard, SpendingPreview } from './report-card';
import { toIncomeChart, toNetWorthChart } from './report-charts';
import { getIncomeHeadline, getNetWorthHeadline, getSpendingHeadline } from './report-headline';

export function ReportsScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const refresh = useSyncRefresh();
  const today = useToday();
  const currentMonth = getMonth(today);
  const period = createMonthPeriod(currentMonth);
  const spending = useBudgetScan(calculateSpendingReport, t, { field: 'category', period, today });
  const netWorth = useBudgetScan(calculateNetWorthReport, currentMonth, DEFAULT_NET_WORTH_MONTH_COUNT);
  const income = useBudgetScan(calculateIncomeReport, today, DEFAULT_INCOME_MONTH_COUNT);
  const projectedAccounts = useBudgetQuery(listAccountsWithTerms).filter(hasProjection);
  return (
    <>
      <SyncBanner />
      <ScrollScreen refresh={refresh}>
        <ReportCard
          title={t('Spending This Month')}
          pathname="/reports/spending"
          values={spending.data && getSpendingHeadline(spending.data, t('vs. this time last month'))}
          error={spending.error}
        >
          {spending.data && <SpendingPreview report={spending.data} />}
        </ReportCard>
        <ReportCard
          title={t('Net Worth')}
          pathname="/reports/net-worth"
          values={netWorth.data && getNetWorthHeadline(t, netWorth.data)}
          error={netWorth.error}
        >
          {netWorth.data && <MonthPreview data={toNetWorthChart(t, netWorth.data)} />}
        </ReportCard>
        <ReportCard
          title={t('Income & Spending')}
          pathname="/reports/income"
          values={income.data && getIncomeHeadline(t, income.data)}
          error={income.error}
        >
          {income.data && <MonthPreview data={toIncomeChart(t, income.data)} showsTotals />}
        </ReportCard>
        {projectedAccounts.length > 0 && (
          <Section title={t('Estimates')}>
            {projectedAccounts.map(({ id }) => (
              <AccountProjectionRow key={id} accountId={id} showsAccountName />
            ))}
          </Section>
        )}
        <Section title={t('Calculators')}>
          {Object.values(CALCULATORS).map(({ getTitle, icon, pathname }) => (
            <ListRow key={pathname} title={getTitle(t)} icon={icon} onPress={() => router.navigate(pathname)} />
          ))}
        </Section>
      </ScrollScreen>
    </>
  );
}
