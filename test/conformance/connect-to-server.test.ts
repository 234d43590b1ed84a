import { nodeHttpClient } from '../../dev/node/node-http-client';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { describeError } from '../../src/core/foundation/errors/describe-error';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import {
  getServerConnection,
  refreshServerVersion,
  SERVER_PROFILE,
  signIn,
} from '../../src/core/runtime/auth/server-profile';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { fetchFileInfo, listRemoteBudgets } from '../../src/core/server/file-requests';
import { findServer } from '../../src/core/server/find-server';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { insertPayee } from '../support/builders';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { createSignedInRuntime, createTestRuntime, setUpTestServer, uploadBudget } from '../support/test-server';
import { t } from '../support/test-translator';

const ACCESS_HEADER = { name: 'CF-Access-Client-Secret', value: 'proxy-secret' };

const server = setUpTestServer();

async function openThroughProxy(proxy, proxyHeaders = []) {
  const runtime = createTestRuntime();
  const endpoint = { serverUrl: proxy.url, trustedFingerprint: proxy.fingerprint, proxyHeaders };
  await signIn(runtime, endpoint, { method: 'password', password: SERVER_PASSWORD });
  const { syncScheduler } = await openRemoteBudget(runtime, await uploadBudget(server));
  return { runtime, syncScheduler };
}

describe('a server on plain HTTP', () => {
  it('is found from an address without a scheme', async () => {
    const { endpoint } = await findServer(nodeHttpClient, new URL(server.url).host);

    expect(endpoint.serverUrl).toBe(server.url);
  });

  it.each(['/budget', '/settings/payees', '/tags', '/bootstrap'])(
    'is found from its web app’s page %s',
    async (path) => {
      const { endpoint } = await findServer(nodeHttpClient, server.url + path);

      expect(endpoint.serverUrl).toBe(server.url);
    },
  );
});

describe('the server version', () => {
  it('is stored at sign-in', async () => {
    const { settings } = await createSignedInRuntime(server);

    expect(settings.getValue(SERVER_PROFILE).serverVersion).toBe('27.1.0');
  });

  it('is kept while the server is unreachable', async () => {
    const { services } = await createSignedInRuntime(server);
    const runtime = createTestRuntime({
      ...services,
      httpClient: { sendRequest: () => Promise.reject(new Error('Offline')) },
    });

    await refreshServerVersion(runtime);

    expect(runtime.settings.getValue(SERVER_PROFILE).serverVersion).toBe('27.1.0');
  });
});

describe('a self-signed certificate', () => {
  it('is reported with its fingerprint', async () => {
    const proxy = await startReverseProxy(server);

    await expect(findServer(nodeHttpClient, proxy.url)).rejects.toMatchObject({
      details: { certificateFingerprint: proxy.fingerprint },
    });
  });

  it('stays trusted in a later launch without screens', async () => {
    const { runtime } = await openThroughProxy(await startReverseProxy(server));
    await closeBudgetSession(runtime);
    const restartedRuntime = createTestRuntime(runtime.services);

    await startRuntime(restartedRuntime);

    expect(await restartedRuntime.state.getState().session.syncScheduler.syncNow()).toBeNull();
  });

  it('stops sync after it changes', async () => {
    const proxy = await startReverseProxy(server);
    const { syncScheduler } = await openThroughProxy(proxy);

    await proxy.replaceCertificate();

    expect(await syncScheduler.syncNow()).toMatchObject({ code: 'untrustedCertificate' });
  });

  it('receives no password when it differs from the trusted one', async () => {
    const proxy = await startReverseProxy(server);

    await openThroughProxy({ ...proxy, fingerprint: 'AB:CD' }).catch(() => undefined);

    expect(proxy.requestPaths).toEqual([]);
  });
});

describe('a reverse proxy', () => {
  it('serves a budget under a sub-path', async () => {
    const { syncScheduler } = await openThroughProxy(await startReverseProxy(server, { pathPrefix: '/actual' }));

    expect(await syncScheduler.syncNow()).toBeNull();
  });

  it('is named when it answers with its login page', async () => {
    const proxy = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER });

    const errorText = await findServer(nodeHttpClient, proxy.url, { trustedFingerprint: proxy.fingerprint }).catch(
      (error) => describeError(t, error),
    );

    expect(errorText).toContain('proxy or login page');
  });

  it('allows login, download and sync with its header', async () => {
    const proxy = await startReverseProxy(server, { requiredHeader: ACCESS_HEADER });

    const { syncScheduler } = await openThroughProxy(proxy, [ACCESS_HEADER]);

    expect(await syncScheduler.syncNow()).toBeNull();
  });

  it('has its header stored only in the secure store', async () => {
    const { runtime } = await openThroughProxy(await startReverseProxy(server), [ACCESS_HEADER]);

    expect([...runtime.services.keyValueStore.values.values()].join()).not.toContain(ACCESS_HEADER.value);
  });
});

describe('an API key', () => {
  const submitApiKey = (runtime, apiKey) => signIn(runtime, { serverUrl: server.url }, { method: 'apiKey', apiKey });

  async function signInWithNewKey() {
    const remoteBudget = await uploadBudget(server);
    const json = { name: 'Phone', fileIds: [remoteBudget.fileId] };
    const { data } = JSON.parse((await sendServerRequest(server.connection, { path: '/api-keys', json })).body);
    const runtime = createTestRuntime();
    await submitApiKey(runtime, ` ${data.key}\n`);
    return { runtime, remoteBudget, apiKeyId: data.id, connection: await getServerConnection(runtime) };
  }

  it('opens and syncs its budget', async () => {
    const { runtime, remoteBudget } = await signInWithNewKey();
    const { budget, syncScheduler } = await openRemoteBudget(runtime, remoteBudget);

    insertPayee(budget);

    expect(await syncScheduler.syncNow()).toBeNull();
  });

  it.each(['not a key', 'actual_truncated', 'actual_é'])('is rejected when it is %j', async (apiKey) => {
    await expect(submitApiKey(createTestRuntime(), apiKey)).rejects.toMatchObject({ code: 'invalidApiKey' });
  });

  it('is denied access to another budget', async () => {
    const { connection } = await signInWithNewKey();
    const { fileId } = await uploadBudget(server);

    await expect(fetchFileInfo(connection, fileId)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('is denied access, and not reported as expired, by a route that takes no API keys', async () => {
    const { connection } = await signInWithNewKey();

    await expect(uploadBudget({ connection })).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('needs a new sign-in after it is revoked', async () => {
    const { connection, apiKeyId } = await signInWithNewKey();

    await sendServerRequest(server.connection, { path: `/api-keys/${apiKeyId}`, method: 'DELETE' });

    await expect(listRemoteBudgets(connection)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
