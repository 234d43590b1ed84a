import { AppError, toAppError, type ErrorCode } from '../../foundation/errors/app-error';
import { fetchSignedInUser } from '../../server/account-requests';
import type { ClientCertificate } from '../../server/client-certificate';
import { listRemoteBudgets } from '../../server/file-requests';
import { listCandidateEndpoints, probeEndpoint, selectEndpoint } from '../../server/select-endpoint';
import type { ServerEndpoint } from '../../server/server-endpoint';
import { findLocalCopy } from '../local-budgets/local-budgets';
import type { Runtime } from '../runtime';
import { getCredentials, requestToken, SERVER_PROFILE, storeSignIn, type Login } from '../auth/server-profile';
import { saveCredentials, type Credentials } from '../auth/stored-credentials';

/** The user waits for a check that is skipped when its endpoint is unreachable. */
const CHECK_TIMEOUT_MS = 3000;

/**
 * Signs in at `endpoint`, and adds it to the server's endpoints. A server publishes no id, so `endpoint` gets no stored
 * token: it must issue its own, and list a budget of this phone, whose id is random. Otherwise throws `differentServer`.
 */
export async function addEndpoint(runtime: Runtime, endpoint: ServerEndpoint, login: Login): Promise<void> {
  if (login.method === 'firstPassword') {
    throw new AppError('differentServer', 'endpoint leads to a server that is not bootstrapped');
  }
  const { services, settings } = runtime;
  const credentials = { ...(await getCredentials(runtime)), token: await requestToken(services, endpoint, login) };
  const budgets = await listRemoteBudgets({ ...endpoint, httpClient: services.httpClient, token: credentials.token });
  if (budgets.every(({ fileId }) => findLocalCopy(settings, credentials.serverId, fileId) === undefined)) {
    throw new AppError('differentServer', 'endpoint lists no budget that this phone has from the server');
  }
  // A copy of the server's data has the same budgets, but not a token that is issued later.
  if ((await findTokenError(runtime, credentials)) === 'unauthorized') {
    throw new AppError('differentServer', 'A stored endpoint rejects the token that endpoint issued');
  }
  await storeSignIn(runtime, credentials, endpoint);
}

async function findTokenError(
  { services, state }: Runtime,
  { endpoints, token }: Credentials,
): Promise<ErrorCode | null> {
  const { httpClient } = services;
  const candidates = listCandidateEndpoints(endpoints, state.getState().activeServerUrl);
  return findErrorCode(async (signal) =>
    fetchSignedInUser({ ...(await selectEndpoint(httpClient, candidates, signal)), httpClient, token }),
  );
}

/** Replaces the client certificate of `endpoint`. Keeps the previous one, and throws, when the server rejects it. */
export async function replaceClientCertificate(
  runtime: Runtime,
  endpoint: ServerEndpoint,
  clientCertificate: ClientCertificate,
): Promise<void> {
  const errorCode = await findErrorCode((signal) =>
    probeEndpoint(runtime.services.httpClient, { ...endpoint, clientCertificate }, signal),
  );
  if (errorCode === 'clientCertificateRejected') {
    throw new AppError(errorCode, 'The server rejects clientCertificate');
  }
  await updateEndpoint(runtime, endpoint.serverUrl, { clientCertificate });
}

function findErrorCode(runCheck: (signal: AbortSignal) => Promise<unknown>): Promise<ErrorCode | null> {
  return runCheck(AbortSignal.timeout(CHECK_TIMEOUT_MS)).then(
    () => null,
    (error: unknown) => toAppError(error).code,
  );
}

/** The address and the fingerprint decide who receives the token, so only a sign-in changes those. */
export function updateEndpoint(
  runtime: Runtime,
  serverUrl: string,
  patch: Pick<ServerEndpoint, 'proxyHeaders' | 'clientCertificate'>,
): Promise<void> {
  return editEndpoints(runtime, (endpoints) =>
    endpoints.map((endpoint) => (endpoint.serverUrl === serverUrl ? { ...endpoint, ...patch } : endpoint)),
  );
}

export function removeEndpoint(runtime: Runtime, serverUrl: string): Promise<void> {
  return editEndpoints(runtime, (endpoints) => endpoints.filter((endpoint) => endpoint.serverUrl !== serverUrl));
}

export async function moveEndpointFirst(runtime: Runtime, serverUrl: string): Promise<void> {
  await editEndpoints(runtime, (endpoints) => [
    ...endpoints.filter((endpoint) => endpoint.serverUrl === serverUrl),
    ...endpoints.filter((endpoint) => endpoint.serverUrl !== serverUrl),
  ]);
  activateEndpoint(runtime, serverUrl);
}

/** Prefers the endpoint at `serverUrl`, also an HTTP one, until the network changes or the process ends. */
export function activateEndpoint({ state }: Runtime, serverUrl: string): void {
  state.setState({ activeServerUrl: serverUrl });
}

async function editEndpoints(runtime: Runtime, edit: (endpoints: ServerEndpoint[]) => ServerEndpoint[]): Promise<void> {
  const { services, settings } = runtime;
  const credentials = await getCredentials(runtime);
  const endpoints = edit(credentials.endpoints);
  const [firstEndpoint] = endpoints;
  if (firstEndpoint === undefined) {
    throw new Error('edit must leave at least one endpoint');
  }
  await saveCredentials(services.secureStore, { ...credentials, endpoints });
  const profile = settings.getValue(SERVER_PROFILE);
  if (profile !== null) {
    settings.setValue(SERVER_PROFILE, { ...profile, serverUrl: firstEndpoint.serverUrl });
  }
}
