import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { CHART_CARD_STYLE, HiddenChart } from '../../components/charts/chart-card';
import { DonutChart } from '../../components/charts/donut-chart';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { calculateSpendingNotes, NO_UNCATEGORIZED_DEPOSITS } from '../../core/reports/cards/spending-notes';
import { formatPeriod, getComparedPeriods, type Period } from '../../core/reports/period';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { hasOverlappingRows, listSpendingSlices, sumNetRefunds } from './report-charts';
import { ReportHeadline } from './report-headline';
import { AmountNoteList } from './cards/amount-notes';
import { ReportAmountLink, ReportAmountRow } from './cards/report-amount-link';

/** `period` is the chosen one, which can end later than the report does. */
export function SpendingSummary({ report, period }: { report: SpendingReport; period: Period }): ReactElement {
  const t = useTranslator();
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  const today = useToday();
  const { current } = report;
  const { data: notes } = useBudgetScan(calculateSpendingNotes, {
    period: getComparedPeriods(period, today).current,
    budgetEndDate: period.endDate,
    filter: NO_UNCATEGORIZED_DEPOSITS,
  });
  const title = current.filter.endDate === today ? t('Total Spent up to Today') : t('Total Spent');
  const netRefunds = sumNetRefunds(report);
  const hasDonut = !moneyFormat.isHidden && !hasOverlappingRows(report);
  return (
    <Section>
      <View style={CHART_CARD_STYLE}>
        <ReportAmountLink reportAmount={current} title={t('Spending')}>
          <ReportHeadline
            title={title}
            amount={current.amount}
            difference={current.amount - report.previous.amount}
            caption={t('vs. previous period')}
            hasChevron
          />
          {notes && <AmountNoteList notes={notes} />}
        </ReportAmountLink>
        {moneyFormat.isHidden && <HiddenChart />}
        {hasDonut && (
          <DonutChart key={report.field} label={t('Spending chart')} slices={listSpendingSlices(t, report)} />
        )}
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
