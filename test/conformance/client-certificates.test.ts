import { nodeHttpClient } from '../../dev/node/node-http-client';
import { createNodeIdentityProvider } from '../../dev/node/node-identity-provider';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { signIn } from '../../src/core/runtime/auth/server-profile';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { signOut } from '../../src/core/runtime/lifecycle/sign-out';
import { loadClientCertificate } from '../../src/core/server/client-certificate';
import { findServer } from '../../src/core/server/find-server';
import { CERTIFICATE_PASSWORD, readClientCertificate } from '../support/client-certificates';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { createTestRuntime, setUpTestServer, uploadBudget } from '../support/test-server';

describe('loadClientCertificate', () => {
  const loadFile = (name, overrides = {}) =>
    loadClientCertificate(createNodeIdentityProvider(), { ...readClientCertificate(name).identity, ...overrides });

  it('returns the common name and the expiry', async () => {
    expect(await loadFile('valid')).toMatchObject({
      subject: 'Phone, Alex',
      expiresAt: Date.parse('2120-06-15T12:00:00Z'),
    });
  });

  it('rejects a wrong password', async () => {
    await expect(loadFile('valid', { password: 'wrong' })).rejects.toMatchObject({
      code: 'invalidCertificatePassword',
    });
  });

  it('rejects an expired certificate', async () => {
    await expect(loadFile('expired')).rejects.toMatchObject({ code: 'clientCertificateExpired' });
  });

  it('rejects a file of another format', async () => {
    await expect(loadFile('valid', { pkcs12Base64: btoa('text') })).rejects.toMatchObject({
      code: 'invalidClientCertificate',
    });
  });
});

describe('a proxy that requests a client certificate', () => {
  const server = setUpTestServer();

  async function findThroughProxy(clientAuth, clientCertificate) {
    const proxy = await startReverseProxy(server, { clientAuth });
    return findServer(nodeHttpClient, proxy.url, { trustedFingerprint: proxy.fingerprint, clientCertificate });
  }

  async function signInThroughProxy(clientAuth) {
    const runtime = createTestRuntime();
    const { endpoint } = await findThroughProxy(clientAuth, readClientCertificate());
    await signIn(runtime, endpoint, { method: 'password', password: SERVER_PASSWORD });
    return runtime;
  }

  describe.each(['close', 'errorPage'])('with the rejection %s', (clientAuth) => {
    it('allows login, download and sync with a valid certificate', async () => {
      const runtime = await signInThroughProxy(clientAuth);

      const { syncScheduler } = await openRemoteBudget(runtime, await uploadBudget(server));

      expect(await syncScheduler.syncNow()).toBeNull();
    });

    it.each([
      ['clientCertificateRequired', undefined],
      ['clientCertificateRejected', readClientCertificate('unknown')],
      ['clientCertificateExpired', readClientCertificate('expired')],
    ])('reports %s', async (code, clientCertificate) => {
      await expect(findThroughProxy(clientAuth, clientCertificate)).rejects.toMatchObject({ code });
    });
  });

  it('is found without a certificate when that is optional', async () => {
    expect(await findThroughProxy('optional', undefined)).toMatchObject({ offersPassword: true });
  });

  it('reports its own untrusted certificate first', async () => {
    const proxy = await startReverseProxy(server, { clientAuth: 'close' });

    await expect(findServer(nodeHttpClient, proxy.url)).rejects.toMatchObject({ code: 'untrustedCertificate' });
  });

  it('has the file password stored only in the secure store', async () => {
    const { services } = await signInThroughProxy('close');

    expect([...services.keyValueStore.values.values()].join()).not.toContain(CERTIFICATE_PASSWORD);
  });

  it('revokes the token at sign-out, after the certificate is erased', async () => {
    const runtime = await signInThroughProxy('close');

    expect(await signOut(runtime)).toEqual({ isTokenRevoked: true });
  });
});
