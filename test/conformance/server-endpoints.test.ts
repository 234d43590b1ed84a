import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import {
  activateEndpoint,
  addEndpoint,
  moveEndpointFirst,
  removeEndpoint,
  replaceClientCertificate,
} from '../../src/core/runtime/lifecycle/edit-endpoints';
import { getAccountConnection, getCredentials, signIn } from '../../src/core/runtime/auth/server-profile';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { insertPayee } from '../support/builders';
import { readClientCertificate } from '../support/client-certificates';
import { openThroughEndpoints, toEndpoint } from '../support/open-through-endpoints';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { startSilentServer } from '../support/start-silent-server';
import { setUpTestServer, uploadBudget } from '../support/test-server';

const LOGIN = { method: 'password', password: SERVER_PASSWORD };
const ACCESS_HEADER = { name: 'X-Access-Key', value: 'proxy-secret' };

const server = setUpTestServer();
let remoteBudget, home, away;

beforeAll(async () => {
  remoteBudget = await uploadBudget(server);
});
beforeEach(async () => {
  home = await startReverseProxy(server);
  away = await startReverseProxy(server);
});

const openClient = (...endpoints) => openThroughEndpoints(server, remoteBudget, endpoints);

async function listStoredUrls(runtime) {
  return (await getCredentials(runtime)).endpoints.map(({ serverUrl }) => serverUrl);
}

describe('two HTTPS addresses', () => {
  it('sync within 3 s after the address in use stops answering', async () => {
    const { budget, syncNow } = await openClient(toEndpoint(home), toEndpoint(away));
    await syncNow();
    home.stop();
    await startSilentServer(Number(new URL(home.url).port));
    insertPayee(budget);
    const startTime = performance.now();

    await syncNow();

    expect(performance.now() - startTime).toBeLessThan(3000);
    expect(countUnsentChanges(budget.database)).toBe(0);
  });

  it('do not wait for the dead one again on the same network', async () => {
    const silentServer = await startSilentServer();
    const { syncNow } = await openClient(toEndpoint(silentServer), toEndpoint(away));
    await syncNow();

    await syncNow();

    expect(silentServer.sockets).toHaveLength(1);
  });

  it('return to the first after a change of network', async () => {
    const { runtime, syncNow } = await openClient(toEndpoint(home), toEndpoint(away));
    activateEndpoint(runtime, away.url);

    runtime.services.networkMonitor.emitEvent(true);
    await syncNow();

    expect(home.requestPaths).toContain('/sync/sync');
  });

  it('each use their own header and client certificate', async () => {
    const guardedProxy = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER, clientAuth: 'close' });
    const options = { proxyHeaders: [ACCESS_HEADER], clientCertificate: readClientCertificate() };
    const { syncNow } = await openClient(toEndpoint(await startSilentServer()), toEndpoint(guardedProxy, options));

    await syncNow();

    expect(guardedProxy.requestPaths).toContain('/sync/sync');
  });

  it('send no token to one that answers with a login page', async () => {
    const portal = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER });
    const { syncNow } = await openClient(toEndpoint(portal), toEndpoint(away, { proxyHeaders: [ACCESS_HEADER] }));

    await syncNow();

    expect([...portal.receivedTokens]).toEqual([]);
  });

  it('send nothing to a machine with another certificate', async () => {
    const { syncNow } = await openClient(toEndpoint(home), toEndpoint(away));
    await home.replaceCertificate();

    await syncNow();

    expect(home.requestPaths).toEqual([]);
  });

  it('do not repeat a failed request at the other one', async () => {
    const { runtime } = await openClient(toEndpoint(home), toEndpoint(away));
    const connection = await getAccountConnection(runtime);
    await listRemoteBudgets(connection);
    await home.replaceCertificate();

    await expect(listRemoteBudgets(connection)).rejects.toMatchObject({ code: 'untrustedCertificate' });

    expect(away.requestPaths).toEqual([]);
  });

  it('both stay after a sign-in at the second', async () => {
    const { runtime } = await openClient(toEndpoint(home), toEndpoint(away));

    await signIn(runtime, toEndpoint(away), LOGIN);

    expect(await listStoredUrls(runtime)).toEqual([home.url, away.url]);
  });

  it('are both forgotten after a sign-in at a new address', async () => {
    const { runtime } = await openClient(toEndpoint(home), toEndpoint(away));

    await signIn(runtime, { serverUrl: server.url }, LOGIN);

    expect(await listStoredUrls(runtime)).toEqual([server.url]);
  });

  it('change their order', async () => {
    const { runtime } = await openClient(toEndpoint(home), toEndpoint(away));

    await moveEndpointFirst(runtime, away.url);

    expect(await listStoredUrls(runtime)).toEqual([away.url, home.url]);
  });
});

describe('an HTTP address beside a failing HTTPS one', () => {
  async function openMixedClient() {
    const client = await openClient({ serverUrl: server.url }, toEndpoint(away));
    await away.replaceCertificate();
    activateEndpoint(client.runtime, server.url);
    return client;
  }

  it('is used once the user has chosen it', async () => {
    const { syncNow } = await openMixedClient();

    await expect(syncNow()).resolves.toBeUndefined();
  });

  it('is not used after a change of network', async () => {
    const { runtime, syncNow } = await openMixedClient();

    runtime.services.networkMonitor.emitEvent(true);

    await expect(syncNow()).rejects.toMatchObject({ code: 'untrustedCertificate' });
  });
});

describe('addEndpoint', () => {
  const otherServer = setUpTestServer();

  it('keeps the open budget syncing after the first address is removed', async () => {
    const { runtime, syncNow } = await openClient(toEndpoint(home));

    await addEndpoint(runtime, toEndpoint(away), LOGIN);
    await removeEndpoint(runtime, home.url);
    await syncNow();

    expect(away.requestPaths).toContain('/sync/sync');
  });

  it('does not list an address twice', async () => {
    const { runtime } = await openClient(toEndpoint(home), toEndpoint(away));

    await addEndpoint(runtime, toEndpoint(away), LOGIN);

    expect(await listStoredUrls(runtime)).toEqual([home.url, away.url]);
  });

  it('refuses another server without sending it the stored token', async () => {
    const { runtime } = await openClient(toEndpoint(home));
    const otherProxy = await startReverseProxy(otherServer);

    await expect(addEndpoint(runtime, toEndpoint(otherProxy), LOGIN)).rejects.toThrow(/lists no budget/);

    expect(otherProxy.receivedTokens).not.toContain(server.connection.token);
  });

  it('sends no first password, which only another server can need', async () => {
    const { runtime } = await openClient(toEndpoint(home));

    await addEndpoint(runtime, toEndpoint(away), { ...LOGIN, method: 'firstPassword' }).catch(() => undefined);

    expect(away.requestPaths).toEqual([]);
  });

  it('refuses another server that has a copy of the budget', async () => {
    const copiedBudget = await uploadBudget(server);
    const { runtime } = await openThroughEndpoints(server, copiedBudget, [toEndpoint(home)]);
    await sendServerRequest(otherServer.connection, {
      path: '/sync/upload-user-file',
      headers: {
        'Content-Type': 'application/encrypted-file',
        'X-ACTUAL-FILE-ID': copiedBudget.fileId,
        'X-ACTUAL-NAME': 'Copy',
        'X-ACTUAL-FORMAT': '2',
      },
      body: new Uint8Array([1]),
    });

    await expect(addEndpoint(runtime, { serverUrl: otherServer.url }, LOGIN)).rejects.toThrow(/rejects the token/);
  });
});

describe('replaceClientCertificate', () => {
  async function openWithCertificate(name) {
    const proxy = await startReverseProxy(server, { clientAuth: 'close' });
    const endpoint = toEndpoint(proxy, { clientCertificate: readClientCertificate(name) });
    return { ...(await openClient(endpoint)), endpoint };
  }

  it('resumes sync without a new sign-in', async () => {
    const { runtime, endpoint, syncNow } = await openWithCertificate('expired');

    await replaceClientCertificate(runtime, endpoint, readClientCertificate('valid'));

    await expect(syncNow()).resolves.toBeUndefined();
  });

  it('keeps the previous certificate when the server rejects the new one', async () => {
    const { runtime, endpoint } = await openWithCertificate('valid');

    await replaceClientCertificate(runtime, endpoint, readClientCertificate('unknown')).catch(() => undefined);

    expect((await getCredentials(runtime)).endpoints).toEqual([endpoint]);
  });
});
