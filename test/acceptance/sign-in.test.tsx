import { screen } from '@testing-library/react-native';
import { startOpenIdProvider } from '../../dev/server/start-openid-provider';
import { registerCleanup } from '../support/register-cleanup';
import { fillField, launchApp, pressButton } from '../support/render-app';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

describe('a fresh install and a server with OpenID', () => {
  it('shows the OpenID button before any password field', async () => {
    const provider = await startOpenIdProvider(server.connection);
    registerCleanup(provider.stop);
    await launchApp();

    await pressButton('Connect to Your Server');
    await fillField('Server address', server.url);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Sign In with OpenID' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Server )?password$/i)).not.toBeOnTheScreen();
  });
});
