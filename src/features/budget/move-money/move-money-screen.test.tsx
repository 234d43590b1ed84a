import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { readCategoryMonth } from '../../../../test/support/builders';
import { getButton, renderBudget } from '../../../../test/support/create-budget-with-overspending';
import { pressButtonTwice } from '../../../../test/support/press-button-twice';
import { pressButton, pressKeys } from '../../../../test/support/render-app';

describe('MoveMoneyScreen', () => {
  it('moves money from the pill', async () => {
    await renderBudget({ groceries: { budgeted: 60000, spent: 8750 }, dining: { budgeted: 3800, spent: 5000 } });

    await userEvent.press(screen.getByText('512.50'));
    await pressButton('To, Choose a Category');
    await pressButton(/^Dining/);
    await pressKeys('20');
    await pressButton('Move');

    expect(getButton(/^Dining, 8.00 available/)).toBeOnTheScreen();
  });

  it('moves money once after a double tap', async () => {
    const { budget, diningId } = await renderBudget({
      income: 88800,
      groceries: { budgeted: 60000 },
      dining: { spent: 1200 },
    });
    await userEvent.press(screen.getByText('−12.00'));

    await pressButtonTwice('Move');

    expect(readCategoryMonth(budget, diningId).balance).toBe(0);
  });

  it('rejects a move of more than To Budget', async () => {
    await renderBudget({ income: 25000, dining: { spent: 1200 } });
    await fireEvent(getButton(/^Dining/), 'accessibilityAction', { nativeEvent: { actionName: 'moveMoney' } });

    await pressKeys('251');

    expect(screen.getByText('That’s more than is left to budget.')).toBeOnTheScreen();
    expect(getButton('Move')).toBeDisabled();
  });
});
