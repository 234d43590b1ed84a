import { useRouter, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/runtime/use-services';

const TAB_PATH_PATTERN = /^\/(budget|accounts|calendar|reports|more)(\/|\?|$)/;

/** Opens the route of a tapped notification, also of the one that launched the app. Mount it once a budget is open. */
export function NotificationTapHandler(): null {
  const router = useRouter();
  const areTabsShown = useSegments().includes('(tabs)');
  const { notificationScheduler } = useServices();
  const openPath = useEffectEvent((path: string) => {
    if (!TAB_PATH_PATTERN.test(path)) {
      // `navigate` would give new parameters to a form that is already open, and lose its input.
      router.push(path, { withAnchor: true });
    } else if (areTabsShown) {
      router.navigate(path, { withAnchor: true });
    } else {
      // `navigate` would mount the tabs a second time.
      router.dismissTo(path, { withAnchor: true });
    }
  });
  useEffect(() => notificationScheduler.subscribeToTaps((path) => openPath(path)), [notificationScheduler]);
  return null;
}
