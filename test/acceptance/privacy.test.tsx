import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startIntegrations } from '../../src/core/runtime/background/start-integrations';
import { HIDE_BALANCES } from '../../src/core/storage/settings/display-settings';
import { createFullBudget } from '../support/create-full-budget';
import { findShownAmounts } from '../support/find-shown-amounts';
import { registerCleanup } from '../support/register-cleanup';
import { pressButton, renderApp } from '../support/render-app';

const turnOnSwitch = (label) => fireEvent(screen.getByLabelText(label), 'valueChange', true);

describe('turning Hide Balances on', () => {
  it('replaces the amounts that the Budget tab was showing', async () => {
    await renderApp(createFullBudget().budget, '/budget');
    await act(() => router.push('/privacy'));

    await turnOnSwitch('Hide Balances');
    await act(() => router.back());

    expect(screen.getAllByText(/•••/).length).toBeGreaterThan(3);
    expect(screen.queryAllByText(/\d\.\d\d/)).toEqual([]);
  });

  it('removes the category impact of the last save', async () => {
    const { budget, routeParameters } = createFullBudget();
    const { runtime } = await renderApp(budget, `/add-transaction?amount=1&categoryId=${routeParameters.categoryId}`);
    await pressButton('Save');
    await screen.findByText('Added transaction');

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(findShownAmounts(screen.toJSON())).toEqual([]);
  });

  it('replaces the amounts that the widgets are given', async () => {
    const { runtime, services } = await renderApp(createFullBudget().budget, '/privacy');
    registerCleanup(startIntegrations(runtime));

    await turnOnSwitch('Hide Balances');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const rows = Object.values(services.widgetHost.contents).flatMap(({ headline = [], rows }) =>
      rows.concat(headline),
    );
    expect(new Set(rows.map(({ amountText }) => amountText))).toEqual(new Set(['•••']));
  });
});
