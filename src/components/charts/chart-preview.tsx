import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { HiddenChart } from './chart-card';
import { createChartLayout, type ChartData } from './chart-layout';
import { ChartMarks } from './chart-marks';

const CHART_HEIGHT = 72;

/** Renders a small chart without axes. */
export function ChartPreview({ data }: { data: ChartData }): ReactElement {
  const { isHidden } = useMoneyFormatter();
  const [width, setWidth] = useState(0);
  if (isHidden) {
    return <HiddenChart />;
  }
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <ChartMarks data={data} layout={createChartLayout(data, width, CHART_HEIGHT, { hasAxis: false })} />
      </Svg>
    </View>
  );
}
