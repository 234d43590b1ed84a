import { type } from 'arktype';
import { AppError } from '../../foundation/errors/app-error';
import {
  fetchServerVersion,
  fetchSignedInUser,
  logInWithApiKey,
  logInWithHeader,
  logInWithPassword,
  signedInUserSchema,
} from '../../server/account-requests';
import { logInWithOpenId } from '../../server/log-in-with-openid';
import { addServerId, createServerIdentity, type ServerIdentity } from '../../server/server-identity';
import type { ServerConnection } from '../../server/send-server-request';
import type { ServerEndpoint } from '../../server/server-endpoint';
import type { Setting } from '../../storage/settings/settings-store';
import { isFromServer } from '../budget-origin';
import { recordError } from '../logging/error-log';
import type { Runtime } from '../runtime';
import type { CoreServices } from '../services';
import { loadCredentials, saveCredentials } from './stored-credentials';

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
  | { method: 'password'; password: string }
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
 * The connection for requests that concern no budget. Reads the token on each use, because the secure store is
 * unreadable until the phone's first unlock.
 */
export async function getAccountConnection({ services, settings }: Runtime): Promise<AccountConnection> {
  const credentials = await loadCredentials(services.secureStore);
  if (credentials === null || credentials.serverId !== settings.getValue(SERVER_PROFILE)?.serverId) {
    throw new AppError('unauthorized', 'No token is stored for the server profile');
  }
  return { ...credentials, httpClient: services.httpClient };
}

/** Replaces any earlier sign-in. Budgets on the phone stay, each bound to the server that it came from. */
export async function signIn(runtime: Runtime, endpoint: ServerEndpoint, login: Login): Promise<void> {
  const token = await requestToken(runtime.services, endpoint, login);
  const server = createServerIdentity(endpoint.serverUrl);
  await saveCredentials(runtime.services.secureStore, { ...endpoint, ...server, token });
  runtime.settings.setValue(SERVER_PROFILE, server);
  await refreshServerVersion(runtime);
  await identifyUser(runtime);
}

function requestToken(services: CoreServices, endpoint: ServerEndpoint, login: Login): Promise<string> {
  const connection = { ...endpoint, httpClient: services.httpClient, token: null };
  switch (login.method) {
    case 'password':
      return logInWithPassword(connection, login.password);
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
