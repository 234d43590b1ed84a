import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createChartLayout, type ChartData } from '../../components/charts/chart-layout';
import { ChartMarks } from '../../components/charts/chart-marks';

const HEIGHT = 72;

/** A small chart without axes. */
export function ChartPreview({ data }: { data: ChartData }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <ChartMarks data={data} layout={createChartLayout(data, width, HEIGHT)} />
      </Svg>
    </View>
  );
}
