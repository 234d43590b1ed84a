import { createHttpResponse } from '../../../test/support/create-http-response';
import { findServer } from './find-server';

const HTTPS_PROBE_URL = 'https://nas.local/account/needs-bootstrap';
const HTTP_PROBE_URL = 'http://nas.local/account/needs-bootstrap';

const createProbeResponse = (data = {}) => createHttpResponse(200, { data: { bootstrapped: true, ...data } });

/** `results` maps each URL to its response or error. Any other URL is unreachable. */
function createHttpClient(results) {
  return {
    sendRequest({ url }) {
      const result = results[url] ?? new Error('Connection rejected');
      return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
    },
  };
}

describe('findServer', () => {
  it('prefers HTTPS', async () => {
    const httpClient = createHttpClient({
      [HTTPS_PROBE_URL]: createProbeResponse(),
      [HTTP_PROBE_URL]: createProbeResponse(),
    });

    expect((await findServer(httpClient, 'nas.local')).endpoint.serverUrl).toBe('https://nas.local');
  });

  it('falls back to HTTP for a private host', async () => {
    const httpClient = createHttpClient({ [HTTP_PROBE_URL]: createProbeResponse() });

    expect((await findServer(httpClient, 'nas.local')).endpoint.serverUrl).toBe('http://nas.local');
  });

  it.each([
    ['untrustedCertificate', { untrustedFingerprint: 'AB:CD' }],
    ['clientCertificateRequired', { isClientCertificateRequested: true }],
  ])('does not fall back to HTTP after %s', async (code, handshake) => {
    const httpClient = {
      ...createHttpClient({ [HTTP_PROBE_URL]: createProbeResponse() }),
      traceRequest: async () => ({ errorMessage: 'The handshake failed', ...handshake }),
    };

    await expect(findServer(httpClient, 'nas.local')).rejects.toMatchObject({ code });
  });

  it('reports the failure of the URL that answered', async () => {
    const httpClient = createHttpClient({ [HTTP_PROBE_URL]: createProbeResponse({ bootstrapped: null }) });

    await expect(findServer(httpClient, 'nas.local')).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'reads owner-created = %s of a server before 27.1 as openIdNeedsPassword = %s',
    async (hasOwner, expectedValue) => {
      const httpClient = createHttpClient({
        [HTTPS_PROBE_URL]: createProbeResponse({
          availableLoginMethods: [{ method: 'password' }, { method: 'openid' }],
        }),
        'https://nas.local/admin/owner-created/': createHttpResponse(200, hasOwner),
      });

      expect((await findServer(httpClient, 'nas.local')).openIdNeedsPassword).toBe(expectedValue);
    },
  );
});
