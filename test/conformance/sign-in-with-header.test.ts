import { nodeHttpClient } from '../../dev/node/node-http-client';
import { SERVER_PASSWORD, startSyncServer } from '../../dev/server/start-sync-server';
import { logInWithHeader } from '../../src/core/server/account-requests';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { registerCleanup } from '../support/register-cleanup';
import { createTestDirectory } from '../support/test-paths';

const HEADER_LOGIN = { ACTUAL_LOGIN_METHOD: 'header', ACTUAL_TRUSTED_AUTH_PROXIES: '127.0.0.1/32' };
/** The header that an authenticating proxy adds. */
const PASSWORD_HEADER = { name: 'X-Actual-Password', value: SERVER_PASSWORD };

async function connectToServer(env, proxyHeaders) {
  const server = await startSyncServer({ dataDirectory: createTestDirectory(), env });
  registerCleanup(() => server.stop());
  return { httpClient: nodeHttpClient, serverUrl: server.url, token: null, proxyHeaders };
}

describe('a header login', () => {
  it('returns a valid token', async () => {
    const connection = await connectToServer(HEADER_LOGIN, [PASSWORD_HEADER]);

    const token = await logInWithHeader(connection);

    expect(await listRemoteBudgets({ ...connection, token })).toEqual([]);
  });

  it.each([
    ['passwordHeaderMissing', HEADER_LOGIN, []],
    ['proxyNotTrusted', { ...HEADER_LOGIN, ACTUAL_TRUSTED_AUTH_PROXIES: '127.0.0.2/32' }, [PASSWORD_HEADER]],
    ['headerLoginUnavailable', {}, []],
  ])('fails with %s', async (code, env, proxyHeaders) => {
    const connection = await connectToServer(env, proxyHeaders);

    await expect(logInWithHeader(connection)).rejects.toMatchObject({ code });
  });
});
