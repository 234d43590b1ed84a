import { type } from 'arktype';
import { waitWithTimeout } from '../foundation/async/wait-with-timeout';
import { toAppError } from '../foundation/errors/app-error';
import { selectReportedError } from './find-server';
import type { HttpClient } from './http-client';
import { fetchJson } from './send-server-request';
import { usesHttps, type ServerEndpoint } from './server-endpoint';

/** How long an endpoint has to answer before the next one is probed as well. */
const PROBE_STAGGER_MS = 1000;
const PROBE_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

type EndpointCandidates = [ServerEndpoint, ...ServerEndpoint[]];

const probeSchema = type({ data: { bootstrapped: 'boolean' } });

/** Resolves when an Actual server answers at `endpoint`. It sends no token. */
export async function probeEndpoint(
  httpClient: HttpClient,
  endpoint: ServerEndpoint,
  signal?: AbortSignal,
): Promise<void> {
  const request = { path: '/account/needs-bootstrap', idleTimeoutMs: PROBE_TIMEOUT_MS, signal };
  await fetchJson({ ...endpoint, httpClient, token: null }, request, probeSchema);
}

/**
 * Returns the `endpoints` that a request may use, in order of preference, with `activeServerUrl` first. Only TLS
 * identifies a server, so an HTTP endpoint is never a fallback: on another network its address is another machine.
 */
export function listCandidateEndpoints(
  endpoints: ServerEndpoint[],
  activeServerUrl: string | null,
): EndpointCandidates {
  const preferredEndpoint =
    endpoints.find(({ serverUrl }) => serverUrl === activeServerUrl) ?? endpoints.find(usesHttps) ?? endpoints[0];
  if (preferredEndpoint === undefined) {
    throw new Error('endpoints must not be empty');
  }
  const fallbacks = endpoints.filter((endpoint) => endpoint !== preferredEndpoint && usesHttps(endpoint));
  return usesHttps(preferredEndpoint) ? [preferredEndpoint, ...fallbacks] : [preferredEndpoint];
}

/** Returns the first of `candidates` that answers a probe. The probes overlap, so a slow endpoint can still be selected. */
export async function selectEndpoint(
  httpClient: HttpClient,
  candidates: EndpointCandidates,
  signal?: AbortSignal,
): Promise<ServerEndpoint> {
  if (candidates.length === 1 && identifiesServer(candidates[0])) {
    return candidates[0];
  }
  const controller = new AbortController();
  const probeSignal = AbortSignal.any(signal === undefined ? [controller.signal] : [controller.signal, signal]);
  const probes: Promise<ServerEndpoint>[] = [];
  try {
    for (const candidate of candidates) {
      probes.push(probeEndpoint(httpClient, candidate, probeSignal).then(() => candidate));
      const endpoint = await waitWithTimeout(Promise.any(probes), PROBE_STAGGER_MS).catch(() => undefined);
      if (endpoint !== undefined) {
        return endpoint;
      }
    }
    return await Promise.any(probes).catch(({ errors }: AggregateError) => {
      throw selectReportedError(errors.map(toAppError));
    });
  } finally {
    controller.abort();
  }
}

/** Returns whether `endpoint` leads to the same machine on every network, or else to none. */
function identifiesServer(endpoint: ServerEndpoint): boolean {
  return usesHttps(endpoint) || LOOPBACK_HOSTNAMES.includes(new URL(endpoint.serverUrl).hostname);
}
