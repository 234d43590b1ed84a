import { screen } from '@testing-library/react-native';
import { insertTransaction } from '../../../test/support/builders';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { pressButton, renderApp } from '../../../test/support/render-app';

describe('a screen that crashes', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  function failReads(budget) {
    return jest.spyOn(budget.database, 'selectRows').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
  }

  async function openCrashingRegister() {
    const { budget, accountId } = createBudgetWithCurrency();
    insertTransaction(budget, { accountId });
    const app = await renderApp(budget, '/accounts');
    const failingRead = failReads(budget);
    await pressButton(/^Checking/);
    await screen.findByText('This screen ran into a problem');
    return { ...app, failingRead };
  }

  it('lists the crash in the report by its route pattern, without the id', async () => {
    await openCrashingRegister();

    expect(await screen.findByText(/^Screen accounts\/\[accountId\], /)).toBeOnTheScreen();
  });

  it('returns to the previous screen with Go Back', async () => {
    const { getPathname } = await openCrashingRegister();

    await pressButton('Go Back');

    expect(getPathname()).toBe('/accounts');
  });

  it('returns to the tabs from a screen above them with Go Back', async () => {
    const { budget } = createBudgetWithCurrency();
    const { getPathname } = await renderApp(budget, '/more');
    failReads(budget);
    await pressButton('History');

    await pressButton('Go Back');

    expect(getPathname()).toBe('/more');
  });

  it('recovers with Try Again once reads succeed', async () => {
    const { failingRead } = await openCrashingRegister();
    failingRead.mockRestore();

    await pressButton('Try Again');

    expect(screen.getByRole('button', { name: /^Reconcile/ })).toBeOnTheScreen();
  });
});
