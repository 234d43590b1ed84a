import { type } from 'arktype';
import { clientCertificateSchema } from './client-certificate';
import type { HttpRequest } from './http-client';
import { proxyHeaderSchema } from './proxy-headers';

export const serverEndpointSchema = type({
  // Without a trailing slash. It may have a path.
  serverUrl: 'string',
  'proxyHeaders?': proxyHeaderSchema.array(),
  'trustedFingerprint?': 'string',
  'clientCertificate?': clientCertificateSchema,
});

/** One address of a server, with the connection parameters of that address. It has no token. */
export type ServerEndpoint = typeof serverEndpointSchema.infer;

export function usesHttps({ serverUrl }: ServerEndpoint): boolean {
  return serverUrl.startsWith('https:');
}

/** Returns the fields that every request for `path` at an endpoint has. */
export function getRequestOptions(
  { serverUrl, proxyHeaders = [], trustedFingerprint, clientCertificate }: ServerEndpoint,
  path: string,
): Pick<HttpRequest, 'url' | 'headers' | 'trustedFingerprint' | 'clientIdentity'> {
  return {
    url: serverUrl + path,
    headers: Object.fromEntries(proxyHeaders.map(({ name, value }) => [name, value])),
    trustedFingerprint,
    clientIdentity: clientCertificate?.identity,
  };
}
