import { screen } from '@testing-library/react-native';
import { createBudgetWithCurrency } from '../../../../test/support/create-budget-with-currency';
import { pressButton, renderApp } from '../../../../test/support/render-app';

const US_DEVICE = {
  deviceInfo: {
    appVersion: '1.2.3',
    systemVersion: 'iOS 18.2',
    getCurrencyCode: () => 'USD',
    getLocale: () => ({ languageTag: 'en-US', uses24HourClock: false }),
  },
};

/** Unmounts the app and renders it again on the same device storage. */
async function restartApp({ runtime }, url) {
  await screen.unmount();
  return renderApp(runtime.state.getState().session.budget, url, runtime.services);
}

describe('the currency mismatch banner', () => {
  it('opens Currency Settings', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency('EUR').budget, '/budget', US_DEVICE);

    await pressButton('Currency Settings');

    expect(getPathname()).toBe('/currency');
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderApp(createBudgetWithCurrency('EUR').budget, '/budget', US_DEVICE);
    await pressButton('Dismiss currency notice');

    await restartApp(app, '/budget');

    expect(screen.queryByText('Currency Settings')).toBeNull();
  });

  it.each(['USD', ''])('is absent when the budget’s currency is "%s" on a USD device', async (currencyCode) => {
    await renderApp(createBudgetWithCurrency(currencyCode).budget, '/budget', US_DEVICE);

    expect(screen.queryByText('Currency Settings')).toBeNull();
  });
});
