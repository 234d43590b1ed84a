import { createHttpResponse } from '../../../test/support/create-http-response';
import { t } from '../../../test/support/test-translator';
import { describeError } from '../foundation/errors/describe-error';
import { sendServerRequest } from './send-server-request';

const SERVER_URL = 'https://budget.example.com';
const LOGIN_REQUEST = { path: '/account/login', json: { password: 'secret' } };
const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };

/** Returns a connection whose server answers the first request with `firstResponse`, and each later one with status 200. */
function createConnection(firstResponse) {
  const sendRequest = jest.fn().mockResolvedValueOnce(firstResponse).mockResolvedValue(createHttpResponse(200));
  return { httpClient: { sendRequest }, serverUrl: SERVER_URL, token: 'token' };
}

function getFailure(connection, request = LOGIN_REQUEST) {
  return sendServerRequest(connection, request).catch((error) => error);
}

describe('an error response', () => {
  it.each([
    [401, { reason: 'token-expired' }, 'unauthorized'],
    [401, { reason: 'unauthorized', details: 'token-not-found' }, 'unauthorized'],
    [401, 'Unauthorized', 'unexpectedResponse'],
    [403, { reason: 'not-admin' }, 'accessDenied'],
    [403, 'file-access-not-allowed', 'accessDenied'],
    [403, 'Forbidden', 'unexpectedResponse'],
    [400, { reason: 'openid-enforced' }, 'openIdRequired'],
    [400, { reason: 'openid-provider-unreachable' }, 'openIdUnavailable'],
    [413, '<html>Too large</html>', 'requestTooLarge'],
  ])('with status %i and body %j is %s', async (status, body, expectedCode) => {
    const error = await getFailure(createConnection(createHttpResponse(status, body)));

    expect(error.code).toBe(expectedCode);
  });

  it.each([200, 401, 403, 404, 502])('names a proxy for an HTML page with status %i', async (status) => {
    const error = await getFailure(createConnection(createHttpResponse(status, '\n<!DOCTYPE html>', HTML_HEADERS)));

    expect(describeError(t, error)).toContain('proxy');
  });

  it.each([
    [{ 'retry-after': '61' }, 'Too many attempts. Try again in 2 minutes.'],
    [{ 'retry-after': '5' }, 'Too many attempts. Try again in 1 minute.'],
    [{}, 'Too many attempts. Wait up to 15 minutes and try again.'],
  ])('states the retry delay for status 429 with %j', async (headers, expectedText) => {
    const error = await getFailure(createConnection(createHttpResponse(429, '', headers)));

    expect(describeError(t, error)).toBe(expectedText);
  });
});

describe('a redirect', () => {
  const createRedirectingConnection = (status, location) =>
    createConnection(createHttpResponse(status, '', { location }));

  it.each([301, 302, 307, 308])('with status %i on the same origin repeats the request', async (status) => {
    const connection = createRedirectingConnection(status, '/actual/account/login');

    await sendServerRequest(connection, LOGIN_REQUEST);

    expect(connection.httpClient.sendRequest.mock.lastCall[0]).toMatchObject({
      url: `${SERVER_URL}/actual/account/login`,
      method: 'POST',
      body: '{"password":"secret"}',
    });
  });

  it('with status 303 is followed without the body', async () => {
    const connection = createRedirectingConnection(303, '/portal');

    await sendServerRequest(connection, LOGIN_REQUEST);

    expect(connection.httpClient.sendRequest.mock.lastCall[0]).toMatchObject({ method: 'GET', body: undefined });
  });

  it.each(['https://other.example.com/', '//other.example.com/', 'http://budget.example.com/', `${SERVER_URL}:8443/`])(
    'to %s is not followed',
    async (location) => {
      const connection = createRedirectingConnection(307, location);

      await getFailure(connection);

      expect(connection.httpClient.sendRequest).toHaveBeenCalledTimes(1);
    },
  );

  it('to another origin asks the user to sign in with that address', async () => {
    const error = await getFailure(createRedirectingConnection(307, 'https://new.example.com/account/login?state=1'));

    expect(describeError(t, error)).toContain(
      'redirects to https://new.example.com. If your server has moved there, sign in',
    );
  });

  it('that loops ends in an error', async () => {
    const httpClient = { sendRequest: async () => createHttpResponse(302, '', { location: '/again' }) };

    expect(await getFailure({ httpClient, serverUrl: SERVER_URL, token: null })).toMatchObject({
      code: 'unexpectedResponse',
    });
  });
});

describe('maxResponseByteCount', () => {
  function downloadWithLimit(receivedByteCount, totalByteCount) {
    async function sendRequest({ signal, onDownloadProgress }) {
      onDownloadProgress(receivedByteCount, totalByteCount);
      signal.throwIfAborted();
      return createHttpResponse(200);
    }
    const connection = { httpClient: { sendRequest }, serverUrl: SERVER_URL, token: null };
    return sendServerRequest(connection, { path: '/file', maxResponseByteCount: 100 });
  }

  it('aborts when the announced size exceeds it', async () => {
    await expect(downloadWithLimit(1, 101)).rejects.toMatchObject({ code: 'downloadTooLarge' });
  });

  it('aborts when the received size exceeds it', async () => {
    await expect(downloadWithLimit(101, null)).rejects.toMatchObject({ code: 'downloadTooLarge' });
  });

  it('accepts a response of exactly that size', async () => {
    await expect(downloadWithLimit(100, 100)).resolves.toMatchObject({ status: 200 });
  });
});
