import { screen, userEvent } from '@testing-library/react-native';
import { insertCategory, insertTransaction, readCategoryMonth } from '../../../../test/support/builders';
import {
  getButton,
  overbudgetMonth,
  queryButton,
  renderBudgetWithOverspending,
} from '../../../../test/support/create-budget-with-overspending';
import { pressButtonTwice } from '../../../../test/support/press-button-twice';
import { pressButton } from '../../../../test/support/render-app';

describe('CoverOverspendingScreen', () => {
  it('covers one of several overspent categories', async () => {
    const { budget, diningId } = await renderBudgetWithOverspending({
      arrange: ({ budget }) => insertTransaction(budget, { categoryId: insertCategory(budget, { name: 'Fuel' }) }),
    });

    await pressButton('2 overspent, Cover');
    await pressButton(/^Dining/);
    await pressButton(/^Groceries/);

    expect(readCategoryMonth(budget, diningId).balance).toBe(0);
  });

  it('undoes a cover from the toast', async () => {
    await renderBudgetWithOverspending();
    await pressButton('1 overspent, Cover');
    await pressButton(/^To Budget/);

    await userEvent.press(await screen.findByText('Undo'));

    expect(getButton(/^Dining, −12.00 available/)).toBeOnTheScreen();
  });

  it('opens one form after a double tap', async () => {
    await renderBudgetWithOverspending();
    await pressButtonTwice('1 overspent, Cover');

    await pressButton('Cancel');

    expect(queryButton('Cancel')).toBeNull();
  });
});

describe('CoverOverbudgetedScreen', () => {
  it('covers an overbudgeted month', async () => {
    await renderBudgetWithOverspending({ arrange: overbudgetMonth });

    await pressButton('Overbudgeted by 100.00, Cover');
    await pressButton(/^Groceries/);

    expect(getButton(/^To Budget, 0.00,/)).toBeOnTheScreen();
  });

  it('closes only the form after a double tap on the source of a cover', async () => {
    const { getPathname } = await renderBudgetWithOverspending({ url: '/month-summary', arrange: overbudgetMonth });
    await pressButton('Cover from a Category');

    await pressButtonTwice(/^Groceries/);

    expect(getPathname()).toBe('/month-summary');
  });
});
