import { createHttpResponse } from '../../../test/support/create-http-response';
import { createDeviceHttpClient } from './create-device-http-client';

const FETCH_ERROR = new Error('fetch failed');

const createRequest = (overrides = {}) => ({
  url: 'https://nas.local/account/login',
  method: 'POST',
  headers: { 'X-Key': 'secret' },
  body: 'ab',
  signal: new AbortController().signal,
  ...overrides,
});

function createClient(nativeResult = createHttpResponse(200)) {
  const nativeRequest = {
    send: jest.fn(async () => nativeResult),
    cancel: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  return { nativeRequest, httpClient: createDeviceHttpClient({ PinnedRequest: jest.fn(() => nativeRequest) }) };
}

beforeEach(() => jest.spyOn(globalThis, 'fetch').mockRejectedValue(FETCH_ERROR));

describe('a request with a trusted fingerprint', () => {
  const trustedFingerprint = 'AB:CD';

  it('reaches the native module with its body as bytes', async () => {
    const { httpClient, nativeRequest } = createClient();

    await httpClient.sendRequest(createRequest({ trustedFingerprint }));

    expect(nativeRequest.send).toHaveBeenCalledWith(
      {
        url: 'https://nas.local/account/login',
        method: 'POST',
        headers: { 'X-Key': 'secret' },
        trustedFingerprint,
        clientIdentity: null,
      },
      new TextEncoder().encode('ab'),
    );
  });

  it('rejects with the native failure', async () => {
    const { httpClient } = createClient({ errorMessage: 'The handshake failed' });

    await expect(httpClient.sendRequest(createRequest({ trustedFingerprint }))).rejects.toThrow('The handshake failed');
  });

  it('cancels the native request on an abort', () => {
    const { httpClient, nativeRequest } = createClient();
    const controller = new AbortController();
    void httpClient.sendRequest(createRequest({ trustedFingerprint, signal: controller.signal }));

    controller.abort();

    expect(nativeRequest.cancel).toHaveBeenCalledTimes(1);
  });

  it('reports an unknown total size as null', () => {
    const { httpClient, nativeRequest } = createClient();
    const onDownloadProgress = jest.fn();
    void httpClient.sendRequest(createRequest({ trustedFingerprint, onDownloadProgress }));
    const [, emitProgress] = nativeRequest.addListener.mock.lastCall;

    emitProgress({ receivedByteCount: 10, totalByteCount: -1 });

    expect(onDownloadProgress).toHaveBeenCalledWith(10, null);
  });
});

describe('a request without a trusted fingerprint', () => {
  it('forbids the caching of its response', async () => {
    fetch.mockResolvedValue(new Response('ok'));

    await createClient().httpClient.sendRequest(createRequest());

    const [, { headers }] = fetch.mock.lastCall;
    expect(headers).toEqual({ 'X-Key': 'secret', 'Cache-Control': 'no-store' });
  });
});

describe('a request with a client identity', () => {
  it('reaches the native module with that identity', async () => {
    const { httpClient, nativeRequest } = createClient();

    await httpClient.sendRequest(createRequest({ clientIdentity: { keyChainAlias: 'phone' } }));

    expect(nativeRequest.send.mock.lastCall[0].clientIdentity).toEqual({ keyChainAlias: 'phone' });
  });
});

describe('a build without the native module', () => {
  it('sends a request with a trusted fingerprint through fetch', async () => {
    const request = createRequest({ trustedFingerprint: 'AB:CD' });

    await expect(createDeviceHttpClient(null).sendRequest(request)).rejects.toBe(FETCH_ERROR);
  });
});
