import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { CHART_CARD_STYLE, HiddenChart } from '../../components/charts/chart-card';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { formatPeriod } from '../../core/reports/period';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { hasOverlappingRows, listSpendingSlices, sumNetRefunds } from './report-charts';
import { getSpendingHeadline, ReportHeadline } from './report-headline';
import { ReportAmountLink, ReportAmountRow } from './cards/report-amount-link';
import { SpendingDonut } from './spending-donut';

export function SpendingSummary({ report }: { report: SpendingReport }): ReactElement {
  const t = useTranslator();
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  const title = report.current.filter.endDate === useToday() ? t('Total Spent up to Today') : t('Total Spent');
  const netRefunds = sumNetRefunds(report);
  const hasDonut = !moneyFormat.isHidden && !hasOverlappingRows(report);
  return (
    <Section>
      <View style={CHART_CARD_STYLE}>
        <ReportAmountLink reportAmount={report.current} title={t('Spending')}>
          <ReportHeadline title={title} values={getSpendingHeadline(report, t('vs. previous period'))} hasChevron />
        </ReportAmountLink>
        {moneyFormat.isHidden && <HiddenChart />}
        {hasDonut && <SpendingDonut key={report.field} slices={listSpendingSlices(t, report)} />}
      </View>
      {hasDonut && netRefunds !== 0 && (
        <ListRow
          title={t('Net Refunds')}
          subtitle={t('In the total, but not in the ring')}
          value={<AmountText amount={netRefunds} />}
        />
      )}
      {report.uncategorizedDeposits.amount !== 0 && (
        <ReportAmountRow
          title={t('Uncategorized Deposits')}
          subtitle={t('Counted as income')}
          reportAmount={report.uncategorizedDeposits}
        />
      )}
      <ReportAmountRow
        title={t('Previous Period')}
        subtitle={formatPeriod(t, report.previous.filter, dateFormat)}
        reportAmount={report.previous}
      />
    </Section>
  );
}
