import { useWindowDimensions } from 'react-native';

/** With large text a row has no room for a name and a value side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
