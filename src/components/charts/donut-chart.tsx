import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import type { DonutSlice } from './combine-small-items';
import { formatPercent } from './format-percent';
import { useChartSelection } from './use-chart-selection';

const RADIUS = 66;
const INNER_RADIUS = 42;
const UNSELECTED_RADIUS = 60;
const FULL_TURN = 2 * Math.PI;

const layOutArcs = pie<DonutSlice>()
  .sort(null)
  .value((slice) => slice.amount);

function buildArcPath(datum: PieArcDatum<DonutSlice>, outerRadius: number): string {
  return arc().cornerRadius(3)({ ...datum, innerRadius: INNER_RADIUS, outerRadius, padAngle: 0.03 }) ?? '';
}

interface DonutRingProps {
  slices: DonutSlice[];
  size: number;
  selectedIndex?: number;
}

export function DonutRing({ slices, size, selectedIndex }: DonutRingProps): ReactElement {
  const getColor = useChartPalette();
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      {layOutArcs(slices).map((datum, index) => (
        <Path
          key={index}
          d={buildArcPath(datum, index === selectedIndex ? RADIUS : UNSELECTED_RADIUS)}
          fill={getColor(index)}
        />
      ))}
    </Svg>
  );
}

/** Renders a ring with the name, amount and share of the touched slice. Without slices it renders nothing. */
export function DonutChart({ label, slices }: { label: string; slices: DonutSlice[] }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const getColor = useChartPalette();
  const isLargeText = useIsLargeText();
  const { formatAmount } = useMoneyFormatter();
  const arcs = layOutArcs(slices);
  const { selectedIndex, chartProps } = useChartSelection({
    itemCount: arcs.length,
    initialIndex: 0,
    getIndexAt(x, y) {
      // d3 measures angles clockwise from the top.
      const angle = (Math.atan2(x - RADIUS, RADIUS - y) + FULL_TURN) % FULL_TURN;
      return arcs.findLastIndex(({ startAngle }) => startAngle <= angle);
    },
  });
  const selectedArc = arcs[selectedIndex];
  if (selectedArc === undefined) {
    return null;
  }
  const { name, amount } = selectedArc.data;
  const total = sumAmounts(slices, (slice) => slice.amount);
  const amountText = t('{{amount}} of {{total}}', { amount: formatAmount(amount), total: formatAmount(total) });
  const shareText = formatPercent((amount / total) * 100);
  return (
    <View style={[styles.chart, !isLargeText && styles.inlineChart]}>
      <View {...chartProps} aria-label={label} aria-valuetext={`${name}, ${amountText}, ${shareText}`}>
        <DonutRing slices={slices} size={2 * RADIUS} selectedIndex={selectedIndex} />
        <View style={styles.center}>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {shareText}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.selection}>
        <View style={[styles.swatch, { backgroundColor: getColor(selectedIndex) }]} />
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {amountText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { alignItems: 'center', gap: SPACING.lg },
  inlineChart: { flexDirection: 'row' },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  selection: { flexShrink: 1, gap: SPACING.xs },
  swatch: { width: 24, height: 4, borderRadius: 2 },
}));
