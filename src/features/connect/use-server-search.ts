import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { toAppError } from '../../core/foundation/errors/app-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { findServer, type FoundServer } from '../../core/server/find-server';
import { retryAfterLocalNetworkPrompt } from '../../core/server/local-network-prompt';
import type { ServerEndpoint } from '../../core/server/server-endpoint';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useStoredEndpoints } from './use-stored-endpoints';

type ConnectionOptions = Pick<ServerEndpoint, 'proxyHeaders' | 'clientCertificate'>;

export interface ServerSearch {
  address: string;
  options: ConnectionOptions;
  isSearching: boolean;
  /** At most one of `server`, `certificate` and `error` is set. */
  server: FoundServer | undefined;
  /** A certificate that the user must trust before the search can continue. */
  certificate: { fingerprint: string; hasChanged: boolean } | null;
  error: Error | null;
  changeAddress: (address: string) => void;
  changeOptions: (patch: ConnectionOptions) => void;
  submitAddress: () => void;
  trustCertificate: () => void;
}

/** `defaultAddress` applies until the user edits the address. */
export function useServerSearch(defaultAddress: string): ServerSearch {
  const runtime = useRuntime();
  const { httpClient, localNetworkPrompt } = runtime.services;
  const [typedAddress, setTypedAddress] = useState<string | null>(null);
  const address = typedAddress ?? defaultAddress;

  // The options of a stored address, edited or not, are its secrets. Any other address has options of its own.
  const storedEndpoint = useStoredEndpoints()?.find(({ serverUrl }) => serverUrl === address);
  const optionsKey = storedEndpoint?.serverUrl ?? 'newAddress';
  const [editedOptions, setEditedOptions] = useState<Record<string, ConnectionOptions>>({});
  const { proxyHeaders, clientCertificate } = editedOptions[optionsKey] ?? storedEndpoint ?? {};
  const options = { proxyHeaders, clientCertificate };
  const [acceptedFingerprint, setAcceptedFingerprint] = useState<string>();

  const search = useMutation({
    mutationFn: (trustedFingerprint: string | undefined) =>
      retryAfterLocalNetworkPrompt(localNetworkPrompt, () =>
        findServer(httpClient, address, { ...options, trustedFingerprint }),
      ),
    // A later `defaultAddress` must not replace the address that the result belongs to.
    onMutate: () => setTypedAddress(address),
    onError: (error) => recordError(runtime, 'Sign-in', error),
  });
  const fingerprint = search.isError ? toAppError(search.error).details.certificateFingerprint : undefined;

  return {
    address,
    options,
    isSearching: search.isPending,
    server: search.data,
    certificate: fingerprint === undefined ? null : { fingerprint, hasChanged: storedEndpoint !== undefined },
    error: fingerprint === undefined ? search.error : null,
    changeAddress(newAddress) {
      setTypedAddress(newAddress);
      setAcceptedFingerprint(undefined);
      search.reset();
    },
    changeOptions(patch) {
      setEditedOptions({ ...editedOptions, [optionsKey]: { ...options, ...patch } });
      search.reset();
    },
    submitAddress: () => search.mutate(acceptedFingerprint ?? storedEndpoint?.trustedFingerprint),
    trustCertificate() {
      setAcceptedFingerprint(fingerprint);
      search.mutate(fingerprint);
    },
  };
}
