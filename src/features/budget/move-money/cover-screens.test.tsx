import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertCategory, insertTransaction, readCategoryMonth } from '../../../../test/support/builders';
import { getButton, queryButton, renderBudget } from '../../../../test/support/create-budget-with-overspending';
import { pressButtonTwice } from '../../../../test/support/press-button-twice';
import { pressButton } from '../../../../test/support/render-app';

describe('CoverOverspendingScreen', () => {
  it('covers one of several overspent categories', async () => {
    const { budget, diningId } = await renderBudget({
      groceries: { budgeted: 60000 },
      dining: { spent: 1200 },
      arrange: ({ budget }) => insertTransaction(budget, { categoryId: insertCategory(budget, { name: 'Fuel' }) }),
    });

    await pressButton('2 overspent, 22.00, Cover');
    await pressButton(/^Dining/);
    await pressButton(/^Groceries/);

    expect(readCategoryMonth(budget, diningId).balance).toBe(0);
  });

  it('covers every category once after a double tap on Cover All', async () => {
    await renderBudget({ income: 25000, groceries: { budgeted: 1000, spent: 4000 }, dining: { spent: 1200 } });
    await pressButton(/^2 overspent/);

    await pressButtonTwice('Cover All from To Budget');

    expect(getButton(/^To Budget, 198.00,/)).toBeOnTheScreen();
    expect(queryButton(/overspent/)).toBeNull();
  });

  it('disables Cover All when To Budget has too little', async () => {
    await renderBudget({ income: 5199, groceries: { spent: 4000 }, dining: { spent: 1200 } });

    await pressButton(/^2 overspent/);

    expect(getButton('Cover All from To Budget')).toBeDisabled();
  });

  it('closes after covering the category of its link', async () => {
    const { diningId } = await renderBudget({ income: 25000, groceries: { spent: 4000 }, dining: { spent: 1200 } });
    await act(() => router.navigate(`/cover-overspending?categoryId=${diningId}`));

    await pressButton(/^To Budget/);

    expect(getButton(/^Dining, 0.00 available/)).toBeOnTheScreen();
  });

  it('undoes a cover from the toast', async () => {
    await renderBudget({ income: 25000, dining: { spent: 1200 } });
    await pressButton('1 overspent, 12.00, Cover');
    await pressButton(/^To Budget/);

    await userEvent.press(await screen.findByText('Undo'));

    expect(getButton(/^Dining, −12.00 available/)).toBeOnTheScreen();
  });

  it('opens one form after a double tap', async () => {
    await renderBudget({ dining: { spent: 1200 } });
    await pressButtonTwice('1 overspent, 12.00, Cover');

    await pressButton('Cancel');

    expect(queryButton('Cancel')).toBeNull();
  });
});

describe('CoverOverbudgetedScreen', () => {
  it('covers an overbudgeted month', async () => {
    await renderBudget({ income: 50000, groceries: { budgeted: 60000 } });

    await pressButton('Overbudgeted, 100.00, Cover');
    await pressButton(/^Groceries/);

    expect(getButton(/^To Budget, 0.00,/)).toBeOnTheScreen();
  });

  it('closes only the form after a double tap on the source of a cover', async () => {
    const { getPathname } = await renderBudget({
      income: 50000,
      groceries: { budgeted: 60000 },
      url: '/month-summary',
    });
    await pressButton('Cover from a Category');

    await pressButtonTwice(/^Groceries/);

    expect(getPathname()).toBe('/month-summary');
  });
});
