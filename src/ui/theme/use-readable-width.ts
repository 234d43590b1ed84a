import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_READABLE_WIDTH = 680;

/** Centers content on a wide window, clear of the cutout and the navigation bar of a phone in landscape. */
export function useReadableWidth(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - 2 * Math.max(left, right);
  return { width: '100%', maxWidth: Math.min(MAX_READABLE_WIDTH, safeWidth), alignSelf: 'center' };
}
