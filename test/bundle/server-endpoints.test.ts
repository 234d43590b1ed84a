import { copyFileSync, existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { CERTIFICATE_PASSWORD, getCertificatePath, readClientCertificate } from '../support/client-certificates';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { setUpTestServer, uploadBudget } from '../support/test-server';
import { ANDROID, IOS_26 } from './host/device';
import { createTestDevice, launchApp } from './launch-app';

const server = setUpTestServer();

beforeAll(async () => {
  await uploadBudget(server, { name: 'Household' });
  await uploadBudget(server, { name: 'Business' });
});

/** Returns the path of the copy that the system's picker hands to the app. */
async function importCertificateFile(app) {
  const copyPath = `${app.device.cacheDirectory}/phone.p12`;
  copyFileSync(getCertificatePath('valid'), copyPath);
  const pickedFile = { uri: pathToFileURL(copyPath).href, hasRequestedType: true };
  app.host.replacements.set('RNDocumentPicker.pick', async () => [pickedFile]);
  await app.press(/^Client Certificate/);
  await app.press('Choose Certificate');
  await app.fillField('File password', CERTIFICATE_PASSWORD);
  await app.press('Import');
  return copyPath;
}

async function chooseKeyChainCertificate(app) {
  app.device.keyChain.set('phone', readClientCertificate().identity);
  await app.press(/^Client Certificate/);
  await app.press('Choose Certificate');
}

const launchAtServerConnect = (model) => launchApp(createTestDevice(model), { url: 'budgetclient://connect' });

async function submitProxyAddress(app, proxy) {
  await app.fillField('Server address', proxy.url);
  await app.press('Continue');
  await app.press('Trust Certificate');
}

async function submitPassword(app) {
  await app.fillField('Password', SERVER_PASSWORD);
  await app.press('Sign In');
}

describe.each([
  { model: IOS_26, addCertificate: importCertificateFile },
  { model: ANDROID, addCertificate: chooseKeyChainCertificate },
])('on $model.name', ({ model, addCertificate }) => {
  it('reports a server that asks for a client certificate', async () => {
    const app = await launchAtServerConnect(model);

    await submitProxyAddress(app, await startReverseProxy(server, { clientAuth: 'close' }));

    expect(app.listTexts()).toContain('This server asks for a client certificate. Add one to connect.');
  });

  it('shows the subject and the expiry of a client certificate', async () => {
    const app = await launchAtServerConnect(model);

    await addCertificate(app);

    expect(app.listTexts()).toEqual(expect.arrayContaining(['Phone, Alex', expect.stringMatching(/^Expires Jun/)]));
  });

  it('syncs in the background through a second address that requires a client certificate', async () => {
    const home = await startReverseProxy(server);
    const away = await startReverseProxy(server, { clientAuth: 'close' });
    const app = await launchAtServerConnect(model);
    await submitProxyAddress(app, home);
    await submitPassword(app);
    await app.press(/^Household/);
    await app.openLink('budgetclient://add-server-address');
    await addCertificate(app);
    await app.press('Done');
    await submitProxyAddress(app, away);
    await submitPassword(app);
    app.terminate();
    await home.replaceCertificate();
    away.requestPaths.length = 0;

    await (await launchApp(app.device, { isHeadless: true })).runBackgroundTask();

    expect(away.requestPaths).toContain('/sync/sync');
  });
});

describe('a PKCS#12 file', () => {
  it('has its temporary copy deleted', async () => {
    const copyPath = await importCertificateFile(await launchAtServerConnect(IOS_26));

    expect(existsSync(copyPath)).toBe(false);
  });
});
