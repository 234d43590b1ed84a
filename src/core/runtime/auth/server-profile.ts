import { type } from 'arktype';
import { AppError } from '../../foundation/errors/app-error';
import {
  bootstrapServer,
  fetchServerVersion,
  fetchSignedInUser,
  logInWithApiKey,
  logInWithHeader,
  logInWithPassword,
  signedInUserSchema,
} from '../../server/account-requests';
import { logInWithOpenId } from '../../server/log-in-with-openid';
import { addServerId, createServerIdentity, type ServerIdentity } from '../../server/server-identity';
import { listCandidateEndpoints, selectEndpoint } from '../../server/select-endpoint';
import type { ServerConnection } from '../../server/send-server-request';
import type { ServerEndpoint } from '../../server/server-endpoint';
import type { Setting } from '../../storage/settings/settings-store';
import { isFromServer } from '../budget-origin';
import { recordError } from '../logging/error-log';
import type { Runtime } from '../runtime';
import type { CoreServices } from '../services';
import { loadCredentials, saveCredentials, type Credentials } from './stored-credentials';

const serverProfileSchema = type({
  'serverId?': 'string',
  serverUrl: 'string',
  'serverVersion?': 'string',
  'user?': signedInUserSchema,
}).pipe((value) => addServerId(value));

/** The server that the user signed in to. */
export const SERVER_PROFILE: Setting<typeof serverProfileSchema.infer | null> = {
  key: 'serverProfile',
  schema: serverProfileSchema,
  defaultValue: null,
};

export type AccountConnection = ServerConnection & ServerIdentity;

export type Login =
  | { method: 'password' | 'firstPassword'; password: string }
  | { method: 'openId'; password?: string }
  | { method: 'header' }
  | { method: 'apiKey'; apiKey: string };

/**
 * The connection for the requests of `localBudget`, by default the open budget. Throws `unauthorized` unless its origin
 * is the server that the user is signed in to, so that its data never reaches the wrong server.
 */
export async function getServerConnection(
  runtime: Runtime,
  localBudget = runtime.state.getState().session?.localBudget,
): Promise<AccountConnection> {
  const connection = await getAccountConnection(runtime);
  if (localBudget !== undefined && !isFromServer(localBudget, connection.serverId)) {
    throw new AppError('unauthorized', 'The stored token belongs to another server than localBudget');
  }
  return connection;
}

/**
 * The connection for requests that concern no budget. Its first request selects one of the server's endpoints, and its
 * later requests use the same one.
 */
export async function getAccountConnection(runtime: Runtime): Promise<AccountConnection> {
  const { serverId, token, endpoints } = await getCredentials(runtime);
  const [preferredEndpoint] = listCandidateEndpoints(endpoints, runtime.state.getState().activeServerUrl);
  let selectedEndpoint: ServerEndpoint | undefined;
  return {
    ...preferredEndpoint,
    serverId,
    token,
    httpClient: runtime.services.httpClient,
    resolveEndpoint: async (signal) => (selectedEndpoint ??= await selectActiveEndpoint(runtime, endpoints, signal)),
  };
}

async function selectActiveEndpoint(
  { services, state }: Runtime,
  endpoints: ServerEndpoint[],
  signal: AbortSignal | undefined,
): Promise<ServerEndpoint> {
  const { activeServerUrl } = state.getState();
  const endpoint = await selectEndpoint(
    services.httpClient,
    listCandidateEndpoints(endpoints, activeServerUrl),
    signal,
  );
  // A change of network or a choice of the user during the probe takes precedence.
  if (state.getState().activeServerUrl === activeServerUrl && endpoint.serverUrl !== activeServerUrl) {
    state.setState({ activeServerUrl: endpoint.serverUrl });
  }
  return endpoint;
}

/** Reads the token on each use, because the secure store is unreadable until the phone's first unlock. */
export async function getCredentials({ services, settings }: Runtime): Promise<Credentials> {
  const credentials = await loadCredentials(services.secureStore);
  if (credentials === null || credentials.serverId !== settings.getValue(SERVER_PROFILE)?.serverId) {
    throw new AppError('unauthorized', 'No token is stored for the server profile');
  }
  return credentials;
}

/**
 * Replaces any earlier sign-in. An `endpoint` with a stored address keeps its server's id and other endpoints, and any
 * other starts a new server. Budgets on the phone stay, each bound to the server that it came from.
 */
export async function signIn(runtime: Runtime, endpoint: ServerEndpoint, login: Login): Promise<void> {
  const token = await requestToken(runtime.services, endpoint, login);
  // A sign-in must also replace a secret that the secure store can no longer decrypt.
  const credentials = await loadCredentials(runtime.services.secureStore).catch(() => null);
  const server = credentials?.endpoints.some(({ serverUrl }) => serverUrl === endpoint.serverUrl)
    ? credentials
    : { serverId: createServerIdentity(endpoint.serverUrl).serverId, endpoints: [] };
  await storeSignIn(runtime, { ...server, token }, endpoint);
}

/** Stores `credentials` with `endpoint`, which replaces the one at its address or becomes the last. */
export async function storeSignIn(runtime: Runtime, credentials: Credentials, endpoint: ServerEndpoint): Promise<void> {
  const endpointsByUrl = new Map([...credentials.endpoints, endpoint].map((item) => [item.serverUrl, item]));
  const { serverUrl } = credentials.endpoints[0] ?? endpoint;
  await saveCredentials(runtime.services.secureStore, { ...credentials, endpoints: [...endpointsByUrl.values()] });
  runtime.settings.setValue(SERVER_PROFILE, { serverId: credentials.serverId, serverUrl });
  runtime.state.setState({ activeServerUrl: endpoint.serverUrl });
  await refreshServerVersion(runtime);
  await identifyUser(runtime);
}

export function requestToken(services: CoreServices, endpoint: ServerEndpoint, login: Login): Promise<string> {
  const connection = { ...endpoint, httpClient: services.httpClient, token: null };
  switch (login.method) {
    case 'password':
      return logInWithPassword(connection, login.password);
    case 'firstPassword':
      return bootstrapServer(connection, login.password);
    case 'openId':
      return logInWithOpenId(services, connection, login.password);
    case 'header':
      return logInWithHeader(connection);
    case 'apiKey':
      return logInWithApiKey(connection, login.apiKey);
  }
}

/** Never rejects: while the server is unreachable, the last known version stays. */
export async function refreshServerVersion(runtime: Runtime): Promise<void> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  if (profile === null) {
    return;
  }
  const serverVersion = await getAccountConnection(runtime)
    .then(fetchServerVersion)
    .catch(() => profile.serverVersion);
  const isSameSignIn = runtime.settings.getValue(SERVER_PROFILE) === profile;
  if (isSameSignIn && serverVersion !== profile.serverVersion) {
    runtime.settings.setValue(SERVER_PROFILE, { ...profile, serverVersion });
  }
}

/** Stores who is signed in, unless that is known. Never rejects: the next launch tries again. */
export async function identifyUser(runtime: Runtime): Promise<void> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  if (profile === null || profile.user !== undefined) {
    return;
  }
  try {
    const user = await fetchSignedInUser(await getAccountConnection(runtime));
    if (runtime.settings.getValue(SERVER_PROFILE) === profile) {
      runtime.settings.setValue(SERVER_PROFILE, { ...profile, user });
    }
  } catch (error) {
    recordError(runtime, 'Sign-in', error);
  }
}
