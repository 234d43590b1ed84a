import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { toAppError } from '../../core/foundation/errors/app-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { loadCredentials } from '../../core/runtime/auth/stored-credentials';
import { findServerUrl } from '../../core/runtime/budget-origin';
import { findServer, type FoundServer } from '../../core/server/find-server';
import { retryAfterLocalNetworkPrompt } from '../../core/server/local-network-prompt';
import type { ProxyHeader } from '../../core/server/proxy-headers';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';

interface ServerSearch {
  address: string;
  proxyHeaders: ProxyHeader[];
  isSearching: boolean;
  /** At most one of `server`, `certificate` and `error` is set. */
  server: FoundServer | undefined;
  /** A certificate that the user must trust before the search can continue. */
  certificate: { fingerprint: string; hasChanged: boolean } | null;
  error: Error | null;
  changeAddress: (address: string) => void;
  changeProxyHeaders: (proxyHeaders: ProxyHeader[]) => void;
  submitAddress: () => void;
  trustCertificate: () => void;
}

export function useServerSearch(): ServerSearch {
  const runtime = useRuntime();
  const { httpClient, secureStore, localNetworkPrompt } = runtime.services;
  const openBudgetUrl = useRuntimeState(({ session }) => session && findServerUrl(session.localBudget));
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [address, setAddress] = useState(openBudgetUrl ?? serverProfile?.serverUrl ?? '');
  const { data: credentials } = useQuery({ queryKey: ['credentials'], queryFn: () => loadCredentials(secureStore) });

  // The stored headers, edited or not, are secrets of the stored address. Another address has a list of its own.
  const storedEndpoint = credentials?.serverUrl === address ? credentials : null;
  const headerScope = storedEndpoint === null ? 'newAddress' : 'storedAddress';
  const [editedHeaders, setEditedHeaders] = useState<{ newAddress?: ProxyHeader[]; storedAddress?: ProxyHeader[] }>({});
  const proxyHeaders = editedHeaders[headerScope] ?? storedEndpoint?.proxyHeaders ?? [];

  const search = useMutation({
    mutationFn: (trustedFingerprint: string | undefined) =>
      retryAfterLocalNetworkPrompt(localNetworkPrompt, () =>
        findServer(httpClient, address, { proxyHeaders, trustedFingerprint }),
      ),
    onError: (error) => recordError(runtime, 'Sign-in', error),
  });
  const fingerprint = search.isError ? toAppError(search.error).details.certificateFingerprint : undefined;

  return {
    address,
    proxyHeaders,
    isSearching: search.isPending,
    server: search.data,
    certificate: fingerprint === undefined ? null : { fingerprint, hasChanged: storedEndpoint !== null },
    error: fingerprint === undefined ? search.error : null,
    changeAddress(newAddress) {
      setAddress(newAddress);
      search.reset();
    },
    changeProxyHeaders(newHeaders) {
      setEditedHeaders({ ...editedHeaders, [headerScope]: newHeaders });
      search.reset();
    },
    submitAddress: () => search.mutate(storedEndpoint?.trustedFingerprint),
    trustCertificate: () => search.mutate(fingerprint),
  };
}
