import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, pressButton } from '../../../test/support/render-app';
import { createTestRuntime } from '../../../test/support/test-server';

describe('CertificateHelpScreen', () => {
  it('opens from Server Connect', async () => {
    await launchApp(createTestRuntime(), '/connect');

    await pressButton('Self-Signed Certificates');

    expect(await screen.findByText('Install It on This Phone')).toBeOnTheScreen();
  });

  it('shows the installation steps of the platform', async () => {
    const expectedStep = Platform.select({
      ios: /Certificate Trust Settings/,
      android: /Search Settings for “CA certificate”/,
    });

    await launchApp(createTestRuntime(), '/certificate-help');

    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });
});
