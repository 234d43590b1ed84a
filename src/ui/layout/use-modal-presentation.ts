import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS cannot present a modal until the route above has finished its closing animation. */
const REMOUNT_DELAY_MS = 700;

/**
 * Returns the `key` and `visible` props that make a `Modal` give way to a route that a link opens above its screen, and
 * return afterwards. Android would keep it on top. iOS dismisses it without an event, and needs a remount.
 */
export function useModalPresentation(): { key: number; isVisible: boolean } {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [focusCount, setFocusCount] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = navigation.addListener('focus', () => {
      clearTimeout(timer);
      timer = setTimeout(() => setFocusCount((count) => count + 1), REMOUNT_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [navigation]);
  return Platform.OS === 'ios' ? { key: focusCount, isVisible: true } : { key: 0, isVisible: isFocused };
}
