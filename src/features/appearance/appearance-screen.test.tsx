import { screen, userEvent } from '@testing-library/react-native';
import { COLORS } from '../../ui/theme/theme';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { renderApp } from '../../../test/support/render-app';

/** Unmounts the app and renders it again on the same device storage. */
async function restartApp({ runtime }, url) {
  await screen.unmount();
  return renderApp(runtime.state.getState().session.budget, url, runtime.services);
}

describe('Appearance', () => {
  it('keeps Dark after a restart', async () => {
    const app = await renderApp(createBudgetWithCurrency().budget, '/appearance');
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    await restartApp(app, '/more');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });
  });

  it('applies the choice to native controls', async () => {
    const setNativeAppearance = jest.fn();
    await renderApp(createBudgetWithCurrency().budget, '/appearance', { setNativeAppearance });

    await userEvent.press(screen.getByRole('radio', { name: 'Light' }));

    expect(setNativeAppearance.mock.calls).toEqual([['system'], ['light']]);
  });
});
