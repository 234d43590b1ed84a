import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegendRow } from '../../components/charts/legend-row';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { listSpendingSlices, sumNetRefunds } from './report-charts';

const LEGEND_ROW_COUNT = 3;

/** A stacked bar, and the names of its largest parts. */
export function SpendingPreview({ report }: { report: SpendingReport }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const getColor = useChartPalette();
  const slices = listSpendingSlices(t, report);
  return (
    <View style={styles.preview}>
      <View style={styles.bar}>
        {slices.map(({ amount }, index) => (
          <View key={index} style={{ flexGrow: amount, backgroundColor: getColor(index) }} />
        ))}
      </View>
      {slices.slice(0, LEGEND_ROW_COUNT).map((slice, index) => (
        <LegendRow key={index} {...slice} color={getColor(index)} />
      ))}
      {slices.length === 0 && (
        <Text variant="secondary" color="textSecondary">
          {sumNetRefunds(report) === 0 ? t('Nothing spent yet this month') : t('More refunded than spent this month')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { gap: SPACING.xs },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
