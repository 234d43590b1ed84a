import { SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { saveCredentials } from '../../src/core/runtime/auth/stored-credentials';
import { openInClient } from './test-server';

export function toEndpoint({ url, fingerprint }, options = {}) {
  return { serverUrl: url, trustedFingerprint: fingerprint, ...options };
}

/** Like `openInClient`, for a synced client whose later requests reach `server` only through `endpoints`. */
export async function openThroughEndpoints(server, remoteBudget, endpoints) {
  const client = await openInClient(server, remoteBudget);
  const { services, settings } = client.runtime;
  await client.syncNow();
  const { serverId } = settings.getValue(SERVER_PROFILE);
  await saveCredentials(services.secureStore, { serverId, token: server.connection.token, endpoints });
  return client;
}
