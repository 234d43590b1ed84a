import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { canStorePayeeLocations } from '../../core/domain/payees/payee-locations';
import { isServerAtLeast } from '../../core/foundation/text/is-server-at-least';
import { NEARBY_PAYEES } from '../../core/domain/transactions/transaction-settings';
import { useBudgetQuery } from '../data/use-budget-query';
import { useServices } from '../runtime/use-services';
import { useSetting } from '../runtime/use-setting';
import { useServerVersion } from '../runtime/use-server-version';

interface NearbyPayees {
  /** `needsPermission`: the system prompt has not been answered. `denied`: only the system Settings can grant access. */
  status: 'on' | 'off' | 'needsPermission' | 'denied' | 'unsupported';
  /** Turning the feature on shows the system prompt. */
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
}

/** An older web app stops syncing when it receives a row of `payee_locations`. */
const MIN_SERVER_VERSION = '26.4';

const STATUS_BY_PERMISSION = { granted: 'on', denied: 'denied', undetermined: 'needsPermission' } as const;

/** Returns whether the app may suggest nearby payees and record their locations. */
export function useNearbyPayees(): NearbyPayees {
  const { locationProvider, appLifecycle } = useServices();
  const [isEnabled, storeIsEnabled] = useSetting(NEARBY_PAYEES);
  const serverVersion = useServerVersion();
  const hasLocationTable = useBudgetQuery(canStorePayeeLocations);
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => locationProvider.getPermissionStatus(),
  });
  // The permission can change in the system Settings.
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  async function setIsEnabled(shouldEnable: boolean): Promise<void> {
    storeIsEnabled(shouldEnable);
    if (shouldEnable) {
      await locationProvider.requestPermission();
      await refetch();
    }
  }

  if (!hasLocationTable || !isServerAtLeast(serverVersion ?? MIN_SERVER_VERSION, MIN_SERVER_VERSION)) {
    return { status: 'unsupported', setIsEnabled };
  }
  return { status: isEnabled && permissionStatus ? STATUS_BY_PERMISSION[permissionStatus] : 'off', setIsEnabled };
}
