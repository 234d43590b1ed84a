import { useRouter, useSegments, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { isRecentInvocation } from '../../core/integrations/shortcuts/invocation';
import { useServices } from '../../hooks/runtime/use-services';

const TAB_PATH_PATTERN = /^\/(budget|accounts|calendar|reports|more)(\/|\?|$)/;

/** Opens the route of a tapped notification, also of the one that launched the app. Mount it once a budget is open. */
export function NotificationTapHandler(): null {
  const router = useRouter();
  const segments: string[] = useSegments();
  const areTabsShown = segments.includes('(tabs)');
  const { notificationScheduler } = useServices();
  const openPath = useEffectEvent((path: string) => {
    const href = path as Href;
    if (!TAB_PATH_PATTERN.test(path)) {
      // `navigate` would give new parameters to a form that is already open, and lose its input.
      router.push(href, { withAnchor: true });
    } else if (areTabsShown) {
      router.navigate(href, { withAnchor: true });
    } else {
      // `navigate` would mount the tabs a second time.
      router.dismissTo(href, { withAnchor: true });
    }
  });
  useEffect(() => notificationScheduler.subscribeToTaps((path) => openPath(path)), [notificationScheduler]);
  return null;
}

/** Opens Add Transaction for the iOS quick action and intent, also when one of them launched the app. */
export function QuickActionHandler(): null {
  const router = useRouter();
  const { invocationQueue, clock } = useServices();
  useEffect(() => {
    async function openRequestedForm(): Promise<void> {
      const requests = (await invocationQueue.listInvocations()).filter(({ name }) => name === 'openAddTransaction');
      await Promise.all(requests.map(({ id }) => invocationQueue.removeInvocation(id)));
      if (requests.some((request) => isRecentInvocation(request, clock.getCurrentTime()))) {
        router.navigate('/add-transaction');
      }
    }
    void openRequestedForm();
    return invocationQueue.subscribe(openRequestedForm);
  }, [invocationQueue, clock, router]);
  return null;
}
