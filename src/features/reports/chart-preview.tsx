import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createChartLayout, type ChartData } from '../../components/charts/chart-layout';
import { ChartMarks } from '../../components/charts/chart-marks';
import { LegendRow } from '../../components/charts/legend-row';
import { sumAmounts } from '../../core/foundation/money/amount';
import { SPACING } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';

const HEIGHT = 72;

interface ChartPreviewProps {
  data: ChartData;
  /** Adds a legend with the sum of each series. */
  showsTotals?: boolean;
}

/** A small chart without axes. */
export function ChartPreview({ data, showsTotals }: ChartPreviewProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ gap: SPACING.xs }}>
      <Svg width={width} height={HEIGHT}>
        <ChartMarks data={data} layout={createChartLayout(data, width, HEIGHT)} />
      </Svg>
      {showsTotals &&
        data.series.map(({ name, amounts, color }, index) => (
          <LegendRow key={index} name={name} amount={sumAmounts(amounts, (amount) => amount)} color={colors[color]} />
        ))}
    </View>
  );
}
