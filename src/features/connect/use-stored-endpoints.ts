import { useQuery } from '@tanstack/react-query';
import { loadCredentials } from '../../core/runtime/auth/stored-credentials';
import type { ServerEndpoint } from '../../core/server/server-endpoint';
import { useServices } from '../../hooks/runtime/use-services';

export const ENDPOINTS_QUERY_KEY = ['endpoints'];

/** Returns the endpoints of the server that the user is signed in to, or undefined until the secure store has answered. */
export function useStoredEndpoints(): ServerEndpoint[] | undefined {
  const { secureStore } = useServices();
  const { data, isPending } = useQuery({
    queryKey: ENDPOINTS_QUERY_KEY,
    queryFn: () => loadCredentials(secureStore),
  });
  return isPending ? undefined : (data?.endpoints ?? []);
}
