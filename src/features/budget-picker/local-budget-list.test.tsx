import { screen, waitFor } from '@testing-library/react-native';
import { SERVER_PASSWORD } from '../../../dev/server/start-sync-server';
import { signIn } from '../../core/runtime/auth/server-profile';
import { closeBudgetSession } from '../../core/runtime/session/budget-session';
import { countUnsentChanges } from '../../core/storage/changes/outbox';
import { insertPayee } from '../../../test/support/builders';
import { launchApp, pressButton } from '../../../test/support/render-app';
import { startReverseProxy } from '../../../test/support/start-reverse-proxy';
import {
  createTestRuntime,
  openInClient,
  renewServerToken,
  setUpTestServer,
  uploadBudget,
} from '../../../test/support/test-server';

const OFFLINE_SERVICES = { httpClient: { sendRequest: () => Promise.reject(new Error('Offline')) } };

const server = setUpTestServer();
let uploadedBudget;

beforeAll(async () => {
  uploadedBudget = await uploadBudget(server, { name: 'Household' });
  await uploadBudget(server, { name: 'Business' });
});
beforeEach(() => renewServerToken(server));

function signInThroughProxy(runtime, proxy) {
  const endpoint = { serverUrl: proxy.url, trustedFingerprint: proxy.fingerprint, proxyHeaders: [] };
  return signIn(runtime, endpoint, { method: 'password', password: SERVER_PASSWORD });
}

/** Returns a runtime that is not started, and whose last budget has one unsent change. */
async function createRuntimeWithUnsentChange(serviceOverrides = {}) {
  const { runtime, budget } = await openInClient(server, uploadedBudget);
  insertPayee(budget);
  await closeBudgetSession(runtime);
  return createTestRuntime({ ...runtime.services, ...serviceOverrides });
}

describe('the budget picker', () => {
  async function openPicker(serviceOverrides = OFFLINE_SERVICES) {
    const runtime = await createRuntimeWithUnsentChange(serviceOverrides);
    const { services } = await launchApp(runtime, '/budgets');
    return { runtime, confirmAction: services.controls.confirmAction };
  }

  async function openPickerAtNewAddress() {
    const runtime = await createRuntimeWithUnsentChange();
    await signInThroughProxy(runtime, await startReverseProxy(server));
    const { services } = await launchApp(runtime, '/budgets');
    await screen.findByText('On the Server');
    return { runtime, confirmAction: services.controls.confirmAction };
  }

  it('opens a local budget while offline', async () => {
    await openPicker();

    await pressButton(/^Household/);

    expect(await screen.findByRole('button', { name: 'Add Transaction' })).toBeOnTheScreen();
  });

  it('shows an error when the last budget failed to open', async () => {
    await openPicker({ ...OFFLINE_SERVICES, openSqliteConnection: () => Promise.reject(new Error('Disk I/O error')) });

    expect(await screen.findByText(/^Your last budget didn’t open\./)).toBeOnTheScreen();
  });

  describe.each(['Remove Household from this phone', 'Sign Out'])('"%s"', (buttonName) => {
    async function declineAction() {
      const { runtime, confirmAction } = await openPicker();
      confirmAction.mockResolvedValue(false);
      await pressButton(buttonName);
      return { runtime, confirmAction };
    }

    it('warns about unsent changes', async () => {
      const { confirmAction } = await declineAction();

      expect(confirmAction.mock.lastCall[0].message).toContain('1 unsent change in “Household” will be lost.');
    });

    it('keeps unsent changes when the user declines', async () => {
      const { runtime } = await declineAction();

      expect(countUnsentChanges(runtime.state.getState().session.budget.database)).toBe(1);
    });
  });

  it('no longer lists a removed budget', async () => {
    await openPicker();

    await pressButton('Remove Household from this phone');

    await waitFor(() => expect(screen.queryByText('On This Phone')).not.toBeOnTheScreen());
  });

  it('shows an empty Server Connect after signing out offline', async () => {
    await openPicker();

    await pressButton('Sign Out');
    await screen.findByText(/^Signed out on this phone/);

    await pressButton('Connect to Your Server');
    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('');
  });

  it('warns about unsent changes before a switch', async () => {
    const { confirmAction } = await openPickerAtNewAddress();
    confirmAction.mockResolvedValue(false);

    await pressButton('Business');

    expect(confirmAction.mock.lastCall[0].title).toBe('“Household” has 1 unsent change');
  });

  it('sends unsent changes to a server that moved', async () => {
    const { runtime } = await openPickerAtNewAddress();

    await pressButton(/^Household\s*Not syncing/);
    await pressButton(/^Yes, Sync with the New Address/);

    await waitFor(() => expect(countUnsentChanges(runtime.state.getState().session.budget.database)).toBe(0));
  });
});
