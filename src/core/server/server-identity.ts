import { type } from 'arktype';
import { deriveId } from '../storage/changes/row-id';

export const serverIdentitySchema = type({
  /** Identifies the server on this phone, whichever of its addresses is in use. A server publishes no id of its own. */
  serverId: 'string',
  /** One of the server's addresses, for display and as the default of a sign-in. */
  serverUrl: 'string',
});

export type ServerIdentity = typeof serverIdentitySchema.infer;

/** Returns the identity of a server whose first address is `serverUrl`. A later sign-in there gets the same id. */
export function createServerIdentity(serverUrl: string): ServerIdentity {
  return { serverId: deriveId('server', serverUrl), serverUrl };
}

/** Adds `serverId` to a value of storage format 1, which identified a server by its URL. */
export function addServerId<Value extends { serverId?: string; serverUrl: string }>(
  value: Value,
): Value & ServerIdentity {
  return { ...value, serverId: value.serverId ?? createServerIdentity(value.serverUrl).serverId };
}
