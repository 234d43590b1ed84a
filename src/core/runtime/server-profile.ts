import { type } from 'arktype';
import { AppError } from '../errors/app-error';
import { fetchServerVersion, logInWithPassword } from '../server/account-requests';
import type { ServerConnection } from '../server/send-server-request';
import type { Setting } from '../settings/settings-store';
import type { Runtime } from './runtime';

const serverProfileSchema = type({ serverUrl: 'string', 'serverVersion?': 'string' });

/** The server that the user signed in to. */
export const SERVER_PROFILE: Setting<typeof serverProfileSchema.infer | null> = {
  key: 'serverProfile',
  schema: serverProfileSchema,
  defaultValue: null,
};

const TOKEN_SECRET_KEY = 'token';

export function createAnonymousConnection({ services }: Runtime, serverUrl: string): ServerConnection {
  return { httpClient: services.httpClient, serverUrl, token: null };
}

/** Reads the token on each use, because the secure store is unreadable until the phone's first unlock. */
export async function getServerConnection(runtime: Runtime): Promise<ServerConnection> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  const token = await runtime.services.secureStore.getSecret(TOKEN_SECRET_KEY);
  if (profile === null || token === null) {
    throw new AppError('unauthorized', 'No server profile or token is stored');
  }
  return { ...createAnonymousConnection(runtime, profile.serverUrl), token };
}

export async function signInWithPassword(runtime: Runtime, serverUrl: string, password: string): Promise<void> {
  const token = await logInWithPassword(createAnonymousConnection(runtime, serverUrl), password);
  await runtime.services.secureStore.setSecret(TOKEN_SECRET_KEY, token);
  runtime.settings.setValue(SERVER_PROFILE, { serverUrl });
  await refreshServerVersion(runtime);
}

/** Never rejects: while the server is unreachable, the last known version stays. */
export async function refreshServerVersion(runtime: Runtime): Promise<void> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  const serverVersion = await getServerConnection(runtime)
    .then(fetchServerVersion)
    .catch(() => null);
  if (profile !== null && serverVersion !== null && runtime.settings.getValue(SERVER_PROFILE) === profile) {
    runtime.settings.setValue(SERVER_PROFILE, { ...profile, serverVersion });
  }
}
