import { type } from 'arktype';
import { AppError } from '../errors/app-error';
import { logInWithPassword } from '../server/account-requests';
import type { ServerConnection } from '../server/send-server-request';
import type { Setting } from '../settings/settings-store';
import type { Runtime } from './runtime';

const serverProfileSchema = type({ serverUrl: 'string' });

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
}
