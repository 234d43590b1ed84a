import { parseJson } from '../../foundation/text/parse-json';
import type { SecureStore } from '../../server/secure-store';
import { serverEndpointSchema } from '../../server/server-endpoint';
import { addServerId } from '../../server/server-identity';

const SECRET_KEY = 'credentials';

const credentialsSchema = serverEndpointSchema
  .and({ 'serverId?': 'string', token: 'string' })
  .pipe((value) => addServerId(value));

/** Stored as one secret, so that an interrupted sign-in cannot pair a token with another server's address. */
export type Credentials = typeof credentialsSchema.infer;

export async function loadCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  return parseJson(await secureStore.getSecret(SECRET_KEY), credentialsSchema);
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.setSecret(SECRET_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_KEY);
}
