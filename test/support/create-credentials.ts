import { createServerIdentity } from '../../src/core/server/server-identity';

export function createCredentials(endpoints, token = 'test-token') {
  return { serverId: createServerIdentity(endpoints[0].serverUrl).serverId, token, endpoints };
}
