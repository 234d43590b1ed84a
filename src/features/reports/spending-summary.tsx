import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHART_CARD_STYLE } from '../../components/charts/chart-card';
import { HiddenChart } from '../../components/charts/hidden-chart';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { formatPeriod } from '../../core/reports/period';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { Section } from '../../ui/section';
import { FigureLink } from './figure-link';
import { FigureRow } from './figure-row';
import { getSpendingFigures } from './headline-figures';
import { listSpendingSlices } from './report-charts';
import { ReportHeadline } from './report-headline';
import { SpendingDonut } from './spending-donut';

export function SpendingSummary({ report }: { report: SpendingReport }): ReactElement {
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  return (
    <Section>
      <View style={CHART_CARD_STYLE}>
        <FigureLink figure={report.current} title="Spending">
          <ReportHeadline title="Total Spent" figures={getSpendingFigures(report, 'vs. previous period')} hasChevron />
        </FigureLink>
        {moneyFormat.isHidden ? (
          <HiddenChart />
        ) : (
          <SpendingDonut key={report.field} slices={listSpendingSlices(report)} />
        )}
      </View>
      <FigureRow
        title="Previous Period"
        subtitle={formatPeriod(report.previous.filter, dateFormat)}
        figure={report.previous}
      />
    </Section>
  );
}
