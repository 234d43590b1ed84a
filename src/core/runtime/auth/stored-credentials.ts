import { type } from 'arktype';
import { parseJson } from '../../foundation/text/parse-json';
import type { SecureStore } from '../../server/secure-store';
import { serverEndpointSchema } from '../../server/server-endpoint';
import { createServerIdentity } from '../../server/server-identity';

const SECRET_KEY = 'credentials';

const credentialsSchema = type({
  serverId: 'string',
  token: 'string',
  // In order of preference.
  endpoints: serverEndpointSchema.array().atLeastLength(1),
});

/** Stored as one secret, so that an interrupted sign-in cannot pair a token with another server's address. */
export type Credentials = typeof credentialsSchema.infer;

/** Storage format 1 has the fields of one endpoint beside the token. */
const format1Schema = serverEndpointSchema.and({ token: 'string' }).pipe(({ token, ...endpoint }): Credentials => ({
  serverId: createServerIdentity(endpoint.serverUrl).serverId,
  token,
  endpoints: [endpoint],
}));

export async function loadCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const secret = await secureStore.getSecret(SECRET_KEY);
  return parseJson(secret, credentialsSchema) ?? parseJson(secret, format1Schema);
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.setSecret(SECRET_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_KEY);
}
