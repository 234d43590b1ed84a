import { act, screen, waitFor } from '@testing-library/react-native';
import { nodeHttpClient } from '../../../dev/node/node-http-client';
import { startOpenIdProvider } from '../../../dev/server/start-openid-provider';
import { SERVER_PASSWORD } from '../../../dev/server/start-sync-server';
import { countUnsentChanges } from '../../core/storage/changes/outbox';
import { closeBudgetSession } from '../../core/runtime/session/budget-session';
import { getServerConnection, signIn } from '../../core/runtime/auth/server-profile';
import { revokeToken } from '../../core/server/account-requests';
import { insertPayee } from '../../../test/support/builders';
import {
  CERTIFICATE_PASSWORD,
  getCertificatePath,
  readClientCertificate,
} from '../../../test/support/client-certificates';
import { createTestAuthBrowser } from '../../../test/support/create-test-auth-browser';
import { openThroughEndpoints, toEndpoint } from '../../../test/support/open-through-endpoints';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, launchApp, pressButton, selectMenuItem } from '../../../test/support/render-app';
import { startReverseProxy } from '../../../test/support/start-reverse-proxy';
import { createTestRuntime, renewServerToken, setUpTestServer, uploadBudget } from '../../../test/support/test-server';

const ACCESS_HEADER = { name: 'X-Access-Key', value: 'proxy-secret' };

const server = setUpTestServer();
let provider;
let uploadedBudget;

beforeAll(async () => {
  provider = await startOpenIdProvider(server.connection);
  await renewServerToken(server);
  uploadedBudget = await uploadBudget(server, { name: 'Household' });
  await uploadBudget(server, { name: 'Business' });
});
beforeEach(() => renewServerToken(server));
afterAll(() => provider.stop());

async function submitAddress(address) {
  await fillField('Server address', address);
  await pressButton('Continue');
}

async function submitPassword(password) {
  await pressButton('Use Password');
  await fillField('Password', password);
  await pressButton('Sign In');
}

function signInThroughProxy(runtime, proxy) {
  const endpoint = { serverUrl: proxy.url, trustedFingerprint: proxy.fingerprint, proxyHeaders: [ACCESS_HEADER] };
  return signIn(runtime, endpoint, { method: 'password', password: SERVER_PASSWORD });
}

/** Returns a runtime that is not started, and whose last budget has one unsent change. */
async function createRuntimeWithUnsentChange(endpoints = [{ serverUrl: server.url }]) {
  const { runtime, budget } = await openThroughEndpoints(server, uploadedBudget, endpoints);
  insertPayee(budget);
  await closeBudgetSession(runtime);
  return createTestRuntime(runtime.services);
}

describe('a fresh install and a server with OpenID', () => {
  it('lists the budgets after the first OpenID login', async () => {
    await launchApp(createTestRuntime({ authBrowser: createTestAuthBrowser() }), '/connect');
    await submitAddress(server.url);

    await pressButton('Sign In with OpenID');
    await fillField('Server password', SERVER_PASSWORD);
    await pressButton('Continue with OpenID');

    expect(await screen.findByRole('button', { name: 'Household' })).toBeOnTheScreen();
  });

  async function fillApiKey(runtime) {
    await launchApp(runtime, '/connect');
    await submitAddress(server.url);
    await pressButton('Use API Key');
    await fillField('API key', 'actual_unknown');
  }

  it('shows the error for a rejected API key beside its field', async () => {
    await fillApiKey(createTestRuntime());

    await pressButton('Sign In');

    expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t accept this API key/);
  });

  it('makes one attempt for a double tap on Sign In', async () => {
    const sendRequest = jest.fn(nodeHttpClient.sendRequest);
    await fillApiKey(createTestRuntime({ httpClient: { sendRequest } }));
    sendRequest.mockClear();

    await pressButtonTwice('Sign In');
    await screen.findByRole('alert');

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe('an access proxy with a self-signed certificate', () => {
  async function launchSignedIn() {
    const proxy = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER });
    const runtime = createTestRuntime();
    await signInThroughProxy(runtime, proxy);
    await launchApp(runtime);
    await pressButton(/^Change Server/);
    await screen.findByRole('button', { name: /^Proxy Headers\s*1$/ });
    return proxy;
  }

  it('signs in a user who adds its header and trusts its certificate', async () => {
    const proxy = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER });
    await launchApp(createTestRuntime(), '/connect');

    await pressButton(/^Proxy Headers/);
    await fillField('Header 1 name', ACCESS_HEADER.name);
    await fillField('Header 1 value', ACCESS_HEADER.value);
    await pressButton('Save');
    await submitAddress(proxy.url);
    await pressButton('Trust Certificate');
    await submitPassword(SERVER_PASSWORD);

    expect(await screen.findByRole('button', { name: 'Household' })).toBeOnTheScreen();
  });

  it('asks again after its certificate changes', async () => {
    const proxy = await launchSignedIn();
    await act(() => proxy.replaceCertificate());

    await pressButton('Continue');

    expect(await screen.findByText('The certificate has changed')).toBeOnTheScreen();
  });

  it('does not share its stored header with another address', async () => {
    await launchSignedIn();
    const otherProxy = await act(() => startReverseProxy(server, { requiredHeader: ACCESS_HEADER }));

    await submitAddress(otherProxy.url);
    await pressButton('Trust Certificate');

    expect(await screen.findByText(/proxy or login page/)).toBeOnTheScreen();
  });
});

describe('a revoked token', () => {
  async function openServerConnect() {
    const runtime = await createRuntimeWithUnsentChange();
    await revokeToken(await getServerConnection(runtime));
    await launchApp(runtime);
    await pressButton('Sign In');
    return runtime.state.getState().session.budget;
  }

  it('lets the user continue offline', async () => {
    await openServerConnect();

    await pressButton('Continue Offline');

    expect(await screen.findByRole('button', { name: 'Add Transaction' })).toBeOnTheScreen();
  });

  it('sends the unsent change after a new sign-in at the prefilled address', async () => {
    const { database } = await openServerConnect();

    await pressButton('Continue');
    await submitPassword(SERVER_PASSWORD);

    await waitFor(() => expect(countUnsentChanges(database)).toBe(0));
  });
});

describe('a proxy that requires a client certificate', () => {
  async function importCertificate(runtime, buttonName, fileName, password = CERTIFICATE_PASSWORD) {
    runtime.services.clientIdentityProvider.pickedPath = getCertificatePath(fileName);
    await pressButton(/^Client Certificate/);
    await pressButton(buttonName);
    await fillField('File password', password);
    await pressButton('Import');
  }

  it.each([
    ['valid', 'wrong', /Wrong password for this file/],
    ['expired', CERTIFICATE_PASSWORD, /has expired/],
  ])('refuses the %s file with the password %s', async (fileName, password, expectedPattern) => {
    const { runtime } = await launchApp(createTestRuntime(), '/connect');

    await importCertificate(runtime, 'Choose Certificate', fileName, password);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedPattern);
  });

  it('sends the unsent change after the user replaces an expired certificate', async () => {
    const proxy = await startReverseProxy(server, { clientAuth: 'close' });
    const endpoint = toEndpoint(proxy, { clientCertificate: readClientCertificate('expired') });
    const { runtime } = await launchApp(await createRuntimeWithUnsentChange([endpoint]));
    await pressButton('Review');

    await importCertificate(runtime, 'Replace Certificate', 'valid');

    await waitFor(() => expect(countUnsentChanges(runtime.state.getState().session.budget.database)).toBe(0));
  });
});

describe('Server Addresses', () => {
  it('lists an address after the user has signed in at it', async () => {
    const proxy = await startReverseProxy(server);
    await launchApp(await createRuntimeWithUnsentChange(), '/server-addresses');
    await pressButton('Add Address');

    await submitAddress(proxy.url);
    await pressButton('Trust Certificate');
    await submitPassword(SERVER_PASSWORD);

    expect(await screen.findByText(new URL(proxy.url).host)).toBeOnTheScreen();
  });

  it('asks before it uses an HTTP address', async () => {
    const endpoints = [toEndpoint(await startReverseProxy(server)), { serverUrl: server.url }];
    const { services } = await launchApp(await createRuntimeWithUnsentChange(endpoints), '/server-addresses');

    await selectMenuItem(`Options for ${server.url}`, 'Use on This Network');

    expect(services.controls.confirmAction.mock.lastCall[0].title).toBe('Is this your own network?');
  });

  it('fills in the address at which the user signs in again', async () => {
    const endpoints = [toEndpoint(await startReverseProxy(server)), { serverUrl: server.url }];
    await launchApp(await createRuntimeWithUnsentChange(endpoints), '/server-addresses');

    await selectMenuItem(`Options for ${server.url}`, 'Sign In Again');

    expect(await screen.findByDisplayValue(server.url)).toBeOnTheScreen();
  });
});
