import { act, screen, waitFor } from '@testing-library/react-native';
import { nodeHttpClient } from '../../dev/node/node-http-client';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { insertAccount } from '../support/builders';
import { fillField, launchApp, pressButton, pressKeys } from '../support/render-app';
import { createSignedInRuntime, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

describe('a first launch', () => {
  it('leads from the server address to the Budget tab', async () => {
    await uploadBudget(server, { name: 'Household' });
    await launchApp();

    await pressButton('Connect to Your Server');
    await fillField('Server address', server.url);
    await pressButton('Continue');
    await fillField('Password', SERVER_PASSWORD);
    await pressButton('Sign In');
    await pressButton('Household');

    expect(await screen.findByText('To Budget')).toBeOnTheScreen();
  });
});

describe('an encrypted budget', () => {
  beforeAll(() => uploadBudget(server, { name: 'Private', keyPassword: 'secret' }));

  async function submitKeyPassword(keyPassword) {
    await launchApp(await createSignedInRuntime(server));
    await pressButton(/^Private/);
    await fillField('Key password', keyPassword);
    await pressButton('Unlock');
  }

  it('shows "Key incorrect" for a wrong key password', async () => {
    await submitKeyPassword('wrong');

    expect(await screen.findByText('Key incorrect')).toBeOnTheScreen();
  });

  it('opens with the correct key password', async () => {
    await submitKeyPassword('secret');

    expect(await screen.findByText('To Budget')).toBeOnTheScreen();
  });
});

describe('a transaction added offline', () => {
  async function addTransactionOffline() {
    const httpClient = { sendRequest: jest.fn(nodeHttpClient.sendRequest) };
    const { runtime, budget, syncNow } = await openInClient(server, await uploadBudget(server), { httpClient });
    const setConnected = (isConnected) => {
      httpClient.sendRequest.mockImplementation(
        isConnected ? nodeHttpClient.sendRequest : () => Promise.reject(new Error('Offline')),
      );
      return act(() => runtime.services.networkMonitor.emitEvent(isConnected));
    };
    insertAccount(budget);
    await syncNow();
    await launchApp(runtime);
    await setConnected(false);
    await pressButton('Add Transaction');
    await pressKeys('12.50+3×2');
    await screen.findByText('−18.50');
    await pressButton('Save');
    return { budget, setConnected };
  }

  it('is counted in the offline banner', async () => {
    await addTransactionOffline();

    expect(await screen.findByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
  });

  it('is sent when the connection returns', async () => {
    const { budget, setConnected } = await addTransactionOffline();

    await setConnected(true);

    await waitFor(() => expect(countUnsentChanges(budget.database)).toBe(0), { timeout: 10_000 });
  });
});
