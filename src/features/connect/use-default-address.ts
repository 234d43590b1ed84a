import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { findServerUrl, isFromServer } from '../../core/runtime/budget-origin';
import { listCandidateEndpoints } from '../../core/server/select-endpoint';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useStoredEndpoints } from './use-stored-endpoints';

/** Returns the address to sign in at. A link can choose it only among the stored endpoints, by `endpointIndex`. */
export function useDefaultAddress(endpointIndex: number | undefined): string {
  const session = useRuntimeState((state) => state.session);
  const activeServerUrl = useRuntimeState((state) => state.activeServerUrl);
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const endpoints = useStoredEndpoints() ?? [];

  const isFromOtherServer = session !== null && !isFromServer(session.localBudget, serverProfile?.serverId);
  const otherServerUrl = isFromOtherServer ? findServerUrl(session.localBudget) : null;
  if (otherServerUrl !== null || endpoints.length === 0) {
    return otherServerUrl ?? serverProfile?.serverUrl ?? '';
  }
  const requestedServerUrl = endpointIndex === undefined ? undefined : endpoints[endpointIndex]?.serverUrl;
  const untrustedServerUrl = session?.syncScheduler.status.getState().error?.details.serverUrl;
  const [endpoint] = listCandidateEndpoints(endpoints, requestedServerUrl ?? untrustedServerUrl ?? activeServerUrl);
  return endpoint.serverUrl;
}
