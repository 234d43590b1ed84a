import { fireEvent, screen } from '@testing-library/react-native';
import { insertCategoryGroup, readMonth } from '../../../../test/support/builders';
import { renderBudget } from '../../../../test/support/create-budget-with-overspending';

describe('ReorderCategoriesScreen', () => {
  it('moves a category to the next group with the Move Down action', async () => {
    const { budget } = await renderBudget({
      url: '/reorder-categories',
      arrange: ({ budget }) => insertCategoryGroup(budget, { name: 'Fun' }),
    });

    await fireEvent(screen.getByLabelText('Dining'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(readMonth(budget).groups[1]).toMatchObject({ name: 'Fun', categories: [{ name: 'Dining' }] });
  });
});
