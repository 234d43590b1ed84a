import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import {
  activateEndpoint,
  moveEndpointFirst,
  removeEndpoint,
  replaceClientCertificate,
  updateEndpoint,
} from '../../core/runtime/lifecycle/edit-endpoints';
import { recordError } from '../../core/runtime/logging/error-log';
import { hasNoResponse } from '../../core/server/find-server';
import { formatServerAddress } from '../../core/server/format-server-address';
import { listCandidateEndpoints, probeEndpoint } from '../../core/server/select-endpoint';
import { usesHttps, type ServerEndpoint } from '../../core/server/server-endpoint';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ClientCertificateRow } from './client-certificate-row';
import { ProxyHeadersRow } from './proxy-headers-row';
import { ENDPOINTS_QUERY_KEY } from './use-stored-endpoints';

interface EndpointSectionProps {
  endpoint: ServerEndpoint;
  /** All endpoints of the server, including `endpoint`. */
  endpoints: ServerEndpoint[];
}

/** Shows one address of the server with its status and options. Each change is saved at once. */
export function EndpointSection({ endpoint, endpoints }: EndpointSectionProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const confirmAction = useConfirmAction();
  const { syncScheduler } = useBudgetSession();
  const activeServerUrl = useRuntimeState((state) => state.activeServerUrl);
  const { serverUrl } = endpoint;
  const address = formatServerAddress(serverUrl);
  const endpointIndex = endpoints.indexOf(endpoint);
  const isCandidate = listCandidateEndpoints(endpoints, activeServerUrl).includes(endpoint);
  const isManualOnly = !usesHttps(endpoint) && endpoints.some(usesHttps);
  const statusText = useEndpointStatus(endpoint, isCandidate);
  const task = useExclusiveMutation({
    mutationFn: (runTask: () => Promise<void>) => runTask().then(reconnectToServer),
    onError(error) {
      recordError(runtime, 'Sign-in', error);
      showErrorToast(describeError(t, error));
    },
  });

  async function reconnectToServer(): Promise<void> {
    void syncScheduler.syncNow();
    await queryClient.invalidateQueries({ queryKey: ENDPOINTS_QUERY_KEY });
  }

  async function confirmActivation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('Is this your own network?'),
      message: t('On any other network, {{address}} is a stranger’s machine, which could take your sign-in.', {
        address,
      }),
      confirmLabel: t('Use Address'),
    });
    if (isConfirmed) {
      activateEndpoint(runtime, serverUrl);
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('Remove {{address}}?', { address }),
      message: t('Its headers and certificates are removed too. Your budgets stay.'),
      confirmLabel: t('Remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeEndpoint(runtime, serverUrl);
    }
  }

  const actions: (MenuAction | false)[] = [
    isManualOnly && !isCandidate && { title: t('Use on This Network'), onSelect: () => task.mutate(confirmActivation) },
    !isManualOnly &&
      (endpointIndex > 0 || !isCandidate) && {
        title: t('Use First'),
        onSelect: () => task.mutate(() => moveEndpointFirst(runtime, serverUrl)),
      },
    { title: t('Sign In Again'), onSelect: () => router.navigate({ pathname: '/connect', params: { endpointIndex } }) },
    endpoints.length > 1 && { title: t('Remove'), isDestructive: true, onSelect: () => task.mutate(confirmRemoval) },
  ];
  return (
    <Section
      footer={
        isManualOnly ? t('Not encrypted, so it’s used only when you choose it, until the network changes.') : undefined
      }
    >
      <ListRow
        title={address}
        subtitle={statusText}
        icon={usesHttps(endpoint) ? ICONS.lock : ICONS.unlocked}
        accessory={
          <MenuButton
            label={t('Options for {{name}}', { name: address })}
            sections={[actions.filter((action) => action !== false)]}
          />
        }
      />
      <ProxyHeadersRow
        headers={endpoint.proxyHeaders ?? []}
        onChange={(proxyHeaders) => task.mutate(() => updateEndpoint(runtime, serverUrl, { proxyHeaders }))}
      />
      {usesHttps(endpoint) && (
        <ClientCertificateRow
          certificate={endpoint.clientCertificate}
          onReplace={(certificate) => replaceClientCertificate(runtime, endpoint, certificate).then(reconnectToServer)}
          onRemove={() => updateEndpoint(runtime, serverUrl, { clientCertificate: undefined }).then(reconnectToServer)}
        />
      )}
    </Section>
  );
}

/** Probes only a candidate, because a probe carries the proxy headers. */
function useEndpointStatus(endpoint: ServerEndpoint, isCandidate: boolean): string {
  const t = useTranslator();
  const { httpClient } = useRuntime().services;
  const isConnected = useRuntimeState((state) => state.isConnected);
  const isActive = useRuntimeState((state) => state.activeServerUrl === endpoint.serverUrl);
  const { isPending, error } = useQuery({
    queryKey: ['endpointStatus', endpoint, isConnected],
    queryFn: ({ signal }) => probeEndpoint(httpClient, endpoint, signal).then(() => true),
    enabled: isCandidate,
  });
  if (!isCandidate) {
    return t('Not in use');
  }
  if (isPending) {
    return t('Checking…');
  }
  if (error !== null) {
    return hasNoResponse(toAppError(error)) ? t('Not reachable from this network') : describeError(t, error);
  }
  return isActive ? t('In use') : t('Reachable');
}
