import { act, screen, userEvent } from '@testing-library/react-native';
import { readMonth } from '../../../test/support/builders';
import { getButton, renderBudget } from '../../../test/support/create-budget-with-overspending';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTemplateBudget, readBudgetedAmounts } from '../../../test/support/template-builders';
import { TEST_MONTH, TEST_TODAY } from '../../../test/support/test-budget';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

describe('Needs', () => {
  it('funds the shortfalls of the alert once after a double tap', async () => {
    const budget = createTemplateBudget(100000, {
      Fuel: { note: '#template 150', budgeted: { [TEST_MONTH]: 2000 } },
      Rent: { note: '#template 600' },
    });
    await renderApp(budget, '/budget');
    await pressButton('2 underfunded, 730.00, Fund');
    await screen.findByRole('button', { name: 'Fund 2 Categories' });

    await pressButtonTwice('Fund 2 Categories');

    expect(readBudgetedAmounts(budget)).toEqual({ Fuel: 15000, Rent: 60000 });
  });

  it('shows what stays unfunded when To Budget runs out', async () => {
    await renderApp(createTemplateBudget(10000, { Fuel: { note: '#template 150' } }), '/fund-month');

    expect(await screen.findByRole('button', { name: 'Fuel, 100.00, Was 0.00, 50.00 short' })).toBeOnTheScreen();
  });

  it('names the templates that it skips, and can fund the others', async () => {
    const budget = createTemplateBudget(100000, {
      Fuel: { note: '#template 15 weekly' },
      Lease: { note: '#template schedule Lease' },
      Rent: { note: '#template 600' },
    });
    await renderApp(budget, '/budget');

    await pressButton('2 templates skipped, Review');

    expect(await screen.findByRole('button', { name: 'Fuel, Can’t read “#template 15 weekly”' })).toBeOnTheScreen();
    expect(getButton('Lease, There’s no schedule named “Lease”.')).toBeOnTheScreen();
    expect(getButton('Fund 1 Category')).toBeEnabled();
  });
});

describe('Set All', () => {
  it('previews the To Budget of a preset without writing', async () => {
    const { budget } = await renderBudget({ income: 88800, groceries: { budgeted: 63800 }, url: '/fund-month' });

    await pressButton('Set All');
    await pressButton('Set to Zero');

    expect(screen.getByLabelText('from 250.00 to 888.00')).toBeOnTheScreen();
    expect(readMonth(budget).envelope.toBudget).toBe(25000);
  });

  it('copies last month into the month on screen', async () => {
    await renderBudget({ groceries: { budgeted: 60000, spent: 8750 } });
    await pressButton('Next month');

    await selectMenuItem('Budget actions', 'Set All Amounts');
    await pressButton('Apply');

    expect(getButton('Groceries, 1,112.50 available, 0.00 spent of 600.00')).toBeOnTheScreen();
  });
});

describe('Cleanup', () => {
  async function runCleanup() {
    const budget = createTemplateBudget(6000, {
      Fuel: { note: '#cleanup source', budgeted: { [TEST_MONTH]: 5000 } },
      Savings: { note: '#cleanup sink' },
    });
    await renderApp(budget, '/budget');
    await selectMenuItem('Budget actions', 'Fund January');
    await pressButton('Cleanup');
    await pressButton('Clean Up');
    return budget;
  }

  it('moves the balance of a source and To Budget to a sink', async () => {
    expect(readBudgetedAmounts(await runCleanup())).toEqual({ Fuel: 0, Savings: 6000 });
  });

  it('omits the warning of an overspent source with Hide Balances', async () => {
    const budget = createTemplateBudget(0, { Fuel: { note: '#cleanup source', spent: { [TEST_TODAY]: -700 } } });
    const { runtime } = await renderApp(budget, '/fund-month?method=cleanup');
    await screen.findByText('It has no money to give.');

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(screen.queryByText('It has no money to give.')).toBeNull();
  });

  it('is reverted by one Undo', async () => {
    const budget = await runCleanup();

    await userEvent.press(await screen.findByText('Undo'));

    expect(readBudgetedAmounts(budget)).toEqual({ Fuel: 5000, Savings: 0 });
  });
});
