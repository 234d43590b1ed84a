import { screen } from '@testing-library/react-native';
import { readMonth } from '../../../../test/support/builders';
import { getButton, renderBudget } from '../../../../test/support/create-budget-with-overspending';
import { pressButton, selectMenuItem } from '../../../../test/support/render-app';

describe('SetAmountsScreen', () => {
  it('previews the To Budget of a preset without writing', async () => {
    const { budget } = await renderBudget({ income: 88800, groceries: { budgeted: 63800 }, url: '/set-amounts' });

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
