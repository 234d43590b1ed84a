import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** iOS cannot present a modal until the route above has finished its closing animation. */
const REMOUNT_DELAY_MS = 700;

/**
 * A `key` for a `Modal`, which changes after its screen regains the focus. When a link opens a route above an open modal,
 * both platforms dismiss the modal without an event, and only a remount presents it again.
 */
export function useModalKey(): number {
  const navigation = useNavigation();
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
  return focusCount;
}
