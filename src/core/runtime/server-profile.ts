import { type } from 'arktype';
import { AppError } from '../errors/app-error';
import { fetchServerVersion, logInWithApiKey, logInWithPassword } from '../server/account-requests';
import { logInWithOpenId } from '../server/log-in-with-openid';
import type { ServerConnection, ServerEndpoint } from '../server/send-server-request';
import type { Setting } from '../settings/settings-store';
import type { Runtime } from './runtime';
import type { CoreServices } from './services';
import { loadCredentials, saveCredentials } from './stored-credentials';

const serverProfileSchema = type({ serverUrl: 'string', 'serverVersion?': 'string' });

/** The server that the user signed in to. */
export const SERVER_PROFILE: Setting<typeof serverProfileSchema.infer | null> = {
  key: 'serverProfile',
  schema: serverProfileSchema,
  defaultValue: null,
};

export type Login =
  | { method: 'password'; password: string }
  | { method: 'openId'; password?: string }
  | { method: 'apiKey'; apiKey: string };

/**
 * The connection for the open budget's requests. Throws `unauthorized` when that budget came from another server than
 * the one that the user is signed in to, so that its data never reaches the wrong server.
 */
export async function getServerConnection(runtime: Runtime): Promise<ServerConnection> {
  const { session } = runtime.state.getState();
  const connection = await getAccountConnection(runtime);
  if (session !== null && session.localBudget.serverUrl !== connection.serverUrl) {
    throw new AppError('unauthorized', 'The stored token belongs to another server than the open budget');
  }
  return connection;
}

/**
 * The connection for requests that concern no budget. Reads the token on each use, because the secure store is
 * unreadable until the phone's first unlock.
 */
export async function getAccountConnection({ services, settings }: Runtime): Promise<ServerConnection> {
  const credentials = await loadCredentials(services.secureStore);
  if (credentials === null || credentials.serverUrl !== settings.getValue(SERVER_PROFILE)?.serverUrl) {
    throw new AppError('unauthorized', 'No token is stored for the server profile');
  }
  return { ...credentials, httpClient: services.httpClient };
}

/** Replaces any earlier sign-in. Budgets on the phone stay, each bound to the server that it came from. */
export async function signIn(runtime: Runtime, endpoint: ServerEndpoint, login: Login): Promise<void> {
  const token = await requestToken(runtime.services, endpoint, login);
  await saveCredentials(runtime.services.secureStore, { ...endpoint, token });
  runtime.settings.setValue(SERVER_PROFILE, { serverUrl: endpoint.serverUrl });
  await refreshServerVersion(runtime);
}

function requestToken(services: CoreServices, endpoint: ServerEndpoint, login: Login): Promise<string> {
  const connection = { ...endpoint, httpClient: services.httpClient, token: null };
  switch (login.method) {
    case 'password':
      return logInWithPassword(connection, login.password);
    case 'openId':
      return logInWithOpenId(services, connection, login.password);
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
