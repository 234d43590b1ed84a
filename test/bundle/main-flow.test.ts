import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { insertAccount } from '../support/builders';
import { getKeyLabels } from '../support/keypad-labels';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { openInOfficialEngine, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';
import { IOS_26 } from './host/device';
import { createTestDevice, DEVICE_MODELS, launchApp } from './launch-app';

const KEY_PASSWORD = 'pässword';

const server = setUpTestServer();

/** Uploads an encrypted budget with one account, under a unique name. */
async function uploadEncryptedBudget() {
  const remoteBudget = await uploadBudget(server, { name: `Budget ${crypto.randomUUID()}`, keyPassword: KEY_PASSWORD });
  const client = await openInClient(server, remoteBudget, { keyPassword: KEY_PASSWORD });
  insertAccount(client.budget);
  await client.syncNow();
  return remoteBudget;
}

async function submitServerAddress(app, serverUrl) {
  await app.press('Connect to Your Server');
  await app.fillField('Server address', serverUrl);
  await app.press('Continue');
}

async function signInAndOpenBudget(app, remoteBudget) {
  await app.fillField('Password', SERVER_PASSWORD);
  await app.press('Sign In');
  await app.press(new RegExp(`^${remoteBudget.name}`));
  await app.fillField('Key password', KEY_PASSWORD);
  await app.press('Unlock');
}

async function openEncryptedBudget(model) {
  const remoteBudget = await uploadEncryptedBudget();
  const app = await launchApp(createTestDevice(model));
  await submitServerAddress(app, server.url);
  await signInAndOpenBudget(app, remoteBudget);
  return { app, remoteBudget };
}

async function enterTransaction(app, keys) {
  await app.press('Add Transaction');
  for (const label of getKeyLabels(keys)) {
    await app.press(label);
  }
}

async function listOfficialAmounts(remoteBudget) {
  const engine = await openInOfficialEngine(server, remoteBudget, KEY_PASSWORD);
  const [account] = await engine.api.getAccounts();
  return (await engine.api.getTransactions(account.id)).map(({ amount }) => amount);
}

describe.each(DEVICE_MODELS)('a new installation on $name', (model) => {
  it('saves "12.50+3×2" offline in an encrypted budget, and syncs it to the official engine', async () => {
    const { app, remoteBudget } = await openEncryptedBudget(model);
    await app.setOnline(false);
    await enterTransaction(app, '12.50+3×2');
    await app.press('Save');
    expect(app.listTexts()).toContain('Offline. 1 change will sync later.');

    await app.setOnline(true);

    expect(await listOfficialAmounts(remoteBudget)).toEqual([-1850]);
  });

  it('sends an offline edit from the background task of a later launch', async () => {
    const { app, remoteBudget } = await openEncryptedBudget(model);
    await app.setOnline(false);
    await enterTransaction(app, '7.25');
    await app.press('Save');
    app.terminate();
    app.device.isOnline = true;

    const backgroundApp = await launchApp(app.device, { isHeadless: true });
    await backgroundApp.runBackgroundTask();

    expect(await listOfficialAmounts(remoteBudget)).toEqual([-725]);
  });

  it('opens the link that launched the app once a budget is open', async () => {
    const remoteBudget = await uploadEncryptedBudget();
    const app = await launchApp(createTestDevice(model), { url: 'budgetclient://add-transaction?payee=Bakery' });
    await submitServerAddress(app, server.url);

    await signInAndOpenBudget(app, remoteBudget);

    expect(app.listTexts()).toEqual(expect.arrayContaining(['New Transaction', 'Bakery']));
  });

  it('opens a link that arrives during the sign-in once a budget is open', async () => {
    const remoteBudget = await uploadEncryptedBudget();
    const app = await launchApp(createTestDevice(model));
    await submitServerAddress(app, server.url);

    await app.openLink('budgetclient://add-transaction?payee=Bakery');
    await signInAndOpenBudget(app, remoteBudget);

    expect(app.listTexts()).toEqual(expect.arrayContaining(['New Transaction', 'Bakery']));
  });

  it('opens a budget through a self-signed certificate that the user trusts', async () => {
    const remoteBudget = await uploadEncryptedBudget();
    const proxy = await startReverseProxy(server);
    const app = await launchApp(createTestDevice(model));
    await submitServerAddress(app, proxy.url);

    await app.press(/^Trust/);
    await signInAndOpenBudget(app, remoteBudget);

    expect(app.listTexts()).toContain('To Budget');
  });
});

describe('on iOS', () => {
  it('keeps the screen on only during a download', async () => {
    const { host } = (await openEncryptedBudget(IOS_26)).app;

    expect(host.listCalls('ExpoKeepAwake.activate')).not.toEqual([]);
    expect(host.listCalls('ExpoKeepAwake.deactivate')).toEqual(host.listCalls('ExpoKeepAwake.activate'));
  });

  it('sends an edit within background time when the user leaves at once', async () => {
    const { app } = await openEncryptedBudget(IOS_26);
    await enterTransaction(app, '3');
    app.host.calls.length = 0;

    await app.press('Save', { durationMs: 0 });
    await app.setAppState('background', 0);

    expect(app.host.listCallNames(/^BackgroundTime|^NativeRequest\.start/).join(' ')).toMatch(
      /^BackgroundTime.beginTask( NativeRequest.start)+ BackgroundTime.endTask$/,
    );
  });

  it('connects again after the Local Network prompt has failed the first request', async () => {
    const app = await launchApp(createTestDevice(IOS_26));
    await app.press('Connect to Your Server');
    await app.fillField('Server address', server.url);
    app.device.isOnline = false;
    await app.press('Continue', { durationMs: 100 });
    await app.setAppState('inactive');

    app.device.isOnline = true;
    await app.setAppState('active');

    expect(app.listTexts()).toContain('Sign In');
  });
});
