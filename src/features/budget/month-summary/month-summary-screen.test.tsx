import { act } from '@testing-library/react-native';
import { readMonth } from '../../../../test/support/builders';
import { queryButton, renderBudget } from '../../../../test/support/create-budget-with-overspending';
import { pressButtonTwice } from '../../../../test/support/press-button-twice';
import { pressButton, pressKeys } from '../../../../test/support/render-app';
import { runCommand } from '../../../../test/support/test-budget';
import { HIDE_BALANCES } from '../../../core/storage/settings/display-settings';

describe('MonthSummaryScreen', () => {
  it('holds money once after a double tap', async () => {
    const { budget } = await renderBudget({ income: 25000 });
    await pressButton(/^To Budget/);
    await pressButton('Hold for February');
    await pressKeys('9');

    await pressButtonTwice('Done');

    expect(readMonth(budget).envelope.heldForNextMonth).toBe(900);
  });

  it('releases held money', async () => {
    const { budget } = await renderBudget({
      url: '/month-summary',
      arrange: ({ budget }) =>
        runCommand(budget, (change) => change.updateRow('zero_budget_months', '2027-01', { buffered: 900 })),
    });

    await pressButton('Release Held Money');

    expect(readMonth(budget).envelope.heldForNextMonth).toBe(0);
  });

  it("does not flag an overbudgeted month's summary with Hide Balances on", async () => {
    const { runtime } = await renderBudget({ income: 50000, groceries: { budgeted: 60000 }, url: '/month-summary' });

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(queryButton('Cover from a Category')).toBeNull();
  });
});
