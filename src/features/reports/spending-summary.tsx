import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { CHART_CARD_STYLE } from '../../components/charts/chart-card';
import { HiddenChart } from '../../components/charts/hidden-chart';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { formatPeriod } from '../../core/reports/period';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { FigureLink } from './figure-link';
import { FigureRow } from './figure-row';
import { getSpendingFigures } from './headline-figures';
import { hasOverlappingRows, listSpendingSlices, sumNetRefunds } from './report-charts';
import { ReportHeadline } from './report-headline';
import { SpendingDonut } from './spending-donut';

export function SpendingSummary({ report }: { report: SpendingReport }): ReactElement {
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  const title = report.current.filter.endDate === useToday() ? 'Total Spent up to Today' : 'Total Spent';
  const netRefunds = sumNetRefunds(report);
  const hasRing = !moneyFormat.isHidden && !hasOverlappingRows(report);
  return (
    <Section>
      <View style={CHART_CARD_STYLE}>
        <FigureLink figure={report.current} title="Spending">
          <ReportHeadline title={title} figures={getSpendingFigures(report, 'vs. previous period')} hasChevron />
        </FigureLink>
        {moneyFormat.isHidden && <HiddenChart />}
        {hasRing && <SpendingDonut key={report.field} slices={listSpendingSlices(report)} />}
      </View>
      {hasRing && netRefunds !== 0 && (
        <ListRow
          title="Net Refunds"
          subtitle="In the total, but not in the ring"
          value={<AmountText amount={netRefunds} />}
        />
      )}
      {report.uncategorizedDeposits.amount !== 0 && (
        <FigureRow title="Uncategorized Deposits" subtitle="Counted as income" figure={report.uncategorizedDeposits} />
      )}
      <FigureRow
        title="Previous Period"
        subtitle={formatPeriod(report.previous.filter, dateFormat)}
        figure={report.previous}
      />
    </Section>
  );
}
