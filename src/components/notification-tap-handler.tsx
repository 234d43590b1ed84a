import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../hooks/use-services';

/** Opens the route of a tapped notification, also of the one that launched the app. Mount it once a budget is open. */
export function NotificationTapHandler(): null {
  const router = useRouter();
  const { notificationScheduler } = useServices();
  useEffect(() => notificationScheduler.subscribeToTaps((path) => router.push(path)), [notificationScheduler, router]);
  return null;
}
