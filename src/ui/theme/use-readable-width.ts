import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_READABLE_WIDTH = 680;

/** Returns a style that centers content on a wide window, inside the left and right safe area insets. */
export function useReadableWidth(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - 2 * Math.max(left, right);
  return { width: '100%', maxWidth: Math.min(MAX_READABLE_WIDTH, safeWidth), alignSelf: 'center' };
}
