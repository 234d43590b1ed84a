import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Coordinates } from '../../core/domain/payees/location-provider';
import { useServices } from '../../hooks/runtime/use-services';

/** Null until the device has a position, and when it cannot find one. Nothing waits for it. */
export function useCurrentLocation(isEnabled: boolean): Coordinates | null {
  const { locationProvider, appLifecycle } = useServices();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['currentLocation'],
    queryFn: () => locationProvider.getCurrentLocation(),
    enabled: isEnabled,
  });
  // The phone can be somewhere else when the app returns to the foreground.
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground && isEnabled) {
          void refetch();
        }
      }),
    [appLifecycle, isEnabled, refetch],
  );
  return isEnabled && isSuccess && !isFetching ? data : null;
}
