import { useCallback, useSyncExternalStore } from 'react';
import { getToday, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useServices } from './use-services';

const POLL_INTERVAL_MS = 60_000;

/** Returns the current day. It changes at midnight, and when the app returns to the foreground on a later day. */
export function useToday(): CalendarDate {
  const { clock, appLifecycle } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribeToTime, () => getToday(clock));
}
