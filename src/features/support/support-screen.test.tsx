import { screen, waitFor } from '@testing-library/react-native';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { pressButton, renderApp } from '../../../test/support/render-app';

const DEVICE_SERVICES = {
  deviceInfo: {
    appVersion: '1.2.3',
    systemVersion: 'iOS 18.2',
    getCurrencyCode: () => 'USD',
    getLocale: () => ({ languageTag: 'en-US', uses24HourClock: false }),
  },
};

describe('Support & Diagnostics', () => {
  it('shows the app version', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/support', DEVICE_SERVICES);

    expect(await screen.findByText('1.2.3')).toBeOnTheScreen();
  });

  it('shares the report as text', async () => {
    const shareText = jest.fn();
    await renderApp(createBudgetWithCurrency().budget, '/support', { ...DEVICE_SERVICES, shareText });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share Report' })).toBeEnabled());

    await pressButton('Share Report');

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('- App version: 1.2.3'));
  });

  it('links the certificate help', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/support');

    await pressButton('Self-Signed Certificates');

    expect(getPathname()).toBe('/certificate-help');
  });
});
