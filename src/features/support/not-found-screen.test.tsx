import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { pressButton, renderApp } from '../../../test/support/render-app';

describe('NotFoundScreen', () => {
  it('opens the Budget tab after Continue', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/no/such/screen');

    await pressButton('Continue');

    expect(getPathname()).toBe('/budget');
  });
});
