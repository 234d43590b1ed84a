import { createHttpResponse } from '../../../test/support/create-http-response';
import { sendServerRequest } from './send-server-request';

/** Returns a connection whose requests fail, and whose second connection has the result `trace`. */
function createFailingConnection(trace, serverUrl = 'https://nas.local') {
  const httpClient = {
    sendRequest: () => Promise.reject(new Error('The connection was closed')),
    traceRequest: jest.fn(async () => trace),
  };
  return { httpClient, serverUrl, token: 'session-token', proxyHeaders: [{ name: 'X-Key', value: 'key' }] };
}

const sendLogin = (connection) =>
  sendServerRequest(connection, { path: '/account/login', json: { password: 'secret' } }).catch((error) => error);

describe('the diagnosis of a failed request', () => {
  it('sends neither the token nor the body again', async () => {
    const connection = createFailingConnection(createHttpResponse(200));

    await sendLogin(connection);

    expect(connection.httpClient.traceRequest.mock.calls).toEqual([
      [{ url: 'https://nas.local/health', method: 'GET', headers: { 'X-Key': 'key' }, signal: expect.anything() }],
    ]);
  });

  it('reports a network fault when the server requests a certificate and then answers', async () => {
    const connection = createFailingConnection({ ...createHttpResponse(200), isClientCertificateRequested: true });

    expect(await sendLogin(connection)).toMatchObject({ code: 'serverUnreachable' });
  });

  it('reports a network fault when the connection fails before a certificate is requested', async () => {
    const connection = createFailingConnection({ errorMessage: 'Refused', isClientCertificateRequested: false });

    expect(await sendLogin(connection)).toMatchObject({ code: 'serverUnreachable' });
  });

  it('makes no second connection over plain HTTP', async () => {
    const connection = createFailingConnection(createHttpResponse(200), 'http://nas.local');

    await sendLogin(connection);

    expect(connection.httpClient.traceRequest).not.toHaveBeenCalled();
  });
});
