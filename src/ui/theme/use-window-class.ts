import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 700;
const MIN_WIDE_WIDTH = 1000;

/** From `regular`, forms are centered sheets. A `wide` window also shows a list and its detail side by side. */
export function useWindowClass(): 'compact' | 'regular' | 'wide' {
  const { width } = useWindowDimensions();
  if (width >= MIN_WIDE_WIDTH) {
    return 'wide';
  }
  return width >= MIN_REGULAR_WIDTH ? 'regular' : 'compact';
}
