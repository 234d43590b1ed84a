import { startOpenIdProvider } from '../../dev/server/start-openid-provider';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { describeError } from '../../src/core/foundation/errors/describe-error';
import { getServerConnection, signIn } from '../../src/core/runtime/auth/server-profile';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { probeServer } from '../../src/core/server/probe-server';
import { createTestAuthBrowser } from '../support/create-test-auth-browser';
import { createTestRuntime, setUpTestServer, uploadBudget } from '../support/test-server';
import { t } from '../support/test-translator';

const server = setUpTestServer();
let provider;
let probeBeforeFirstLogin;
let firstLoginConnection;

async function signInWithOpenId(authBrowser, password = undefined) {
  const runtime = createTestRuntime({ authBrowser });
  await signIn(runtime, { serverUrl: server.url }, { method: 'openId', password });
  return getServerConnection(runtime);
}

beforeAll(async () => {
  await uploadBudget(server, { name: 'Household' });
  provider = await startOpenIdProvider(server.connection);
  probeBeforeFirstLogin = await probeServer(server.connection);
  firstLoginConnection = await signInWithOpenId(createTestAuthBrowser(), SERVER_PASSWORD);
});
afterAll(() => provider.stop());

describe('the first OpenID login', () => {
  it('needs the server password', () => {
    expect(probeBeforeFirstLogin).toEqual({ offersOpenId: true, offersPassword: true, openIdNeedsPassword: true });
  });

  it('gives access to the existing budgets', async () => {
    expect(await listRemoteBudgets(firstLoginConnection)).toMatchObject([{ name: 'Household' }]);
  });
});

describe('a later OpenID login', () => {
  it('is offered without a password', async () => {
    expect(await probeServer(server.connection)).toMatchObject({ offersOpenId: true, openIdNeedsPassword: false });
  });

  it('gives access to the budgets', async () => {
    const connection = await signInWithOpenId(createTestAuthBrowser());

    expect(await listRemoteBudgets(connection)).toMatchObject([{ name: 'Household' }]);
  });

  it('returns to a URL that ends in a nonce', async () => {
    const authBrowser = createTestAuthBrowser();

    await signInWithOpenId(authBrowser);

    expect(authBrowser.openAuthSession.mock.lastCall[1]).toMatch(
      /^actualbudget:\/\/localhost\/budgetclient\/[\da-f-]{36}$/,
    );
  });

  it('rejects the callback of an earlier login', async () => {
    const authBrowser = createTestAuthBrowser();
    await signInWithOpenId(authBrowser);
    authBrowser.openAuthSession.mockResolvedValue(await authBrowser.openAuthSession.mock.results[0].value);

    await expect(signInWithOpenId(authBrowser)).rejects.toMatchObject({ code: 'invalidOpenIdCallback' });
  });

  it.each([
    ['a nonce', () => 'actualbudget://localhost/openid-cb?token=abc'],
    ['a token', (returnUrl) => `${returnUrl}/openid-cb?token=`],
  ])('rejects a callback without %s', async (_, getCallbackUrl) => {
    const authBrowser = createTestAuthBrowser();
    authBrowser.openAuthSession.mockImplementation(async (_authorizationUrl, returnUrl) => getCallbackUrl(returnUrl));

    await expect(signInWithOpenId(authBrowser)).rejects.toMatchObject({ code: 'invalidOpenIdCallback' });
  });

  it('is incomplete for a user whom no administrator has added', async () => {
    await expect(signInWithOpenId(createTestAuthBrowser('guest'))).rejects.toMatchObject({ code: 'openIdIncomplete' });
  });
});

// This comes last, because it blocks every later login to the server.
describe('the login rate limit', () => {
  it('allows five attempts and then states the retry delay', async () => {
    const attemptLogin = () =>
      signIn(createTestRuntime(), { serverUrl: server.url }, { method: 'password', password: 'wrong' }).catch((error) =>
        describeError(t, error),
      );

    const errorTexts = [...(await Promise.all(Array.from({ length: 5 }, attemptLogin))), await attemptLogin()];

    expect(errorTexts).toEqual([...Array(5).fill('Wrong password.'), 'Too many attempts. Try again in 15 minutes.']);
  });
});
