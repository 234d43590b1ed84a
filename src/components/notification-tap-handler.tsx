import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../hooks/use-services';

/** Opens the route of a tapped notification, also of the one that launched the app. Mount it once a budget is open. */
export function NotificationTapHandler(): null {
  const router = useRouter();
  const { notificationScheduler } = useServices();
  // `navigate` would give new parameters to a form that is already open, and lose its input.
  useEffect(
    () => notificationScheduler.subscribeToTaps((path) => router.push(path, { withAnchor: true })),
    [notificationScheduler, router],
  );
  return null;
}
