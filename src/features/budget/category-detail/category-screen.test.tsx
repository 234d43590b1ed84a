import { screen } from '@testing-library/react-native';
import { insertPayee, insertTransaction } from '../../../../test/support/builders';
import { getButton, renderBudget, selectRowAction } from '../../../../test/support/create-budget-with-overspending';
import { fillField, pressButton, renderApp } from '../../../../test/support/render-app';
import { createTemplateBudget } from '../../../../test/support/template-builders';
import { getNote } from '../../../core/domain/preferences/notes';

describe('CategoryScreen', () => {
  it('lists the transactions of the month', async () => {
    await renderBudget({
      arrange: ({ budget, groceriesId }) =>
        insertTransaction(budget, {
          categoryId: groceriesId,
          amount: -425,
          payeeId: insertPayee(budget, { name: 'Bakery' }),
        }),
    });

    await pressButton(/^Groceries/);
    await pressButton('Transactions');

    expect(getButton(/^Bakery, −4.25/)).toBeOnTheScreen();
  });

  it('lists the spending of recent months', async () => {
    await renderBudget({
      arrange: ({ budget, groceriesId }) =>
        insertTransaction(budget, { categoryId: groceriesId, date: '2026-12-05', amount: -1000 }),
    });

    await pressButton(/^Groceries/);
    await pressButton('Transactions');

    expect(screen.getByLabelText('Recent Months')).toHaveAccessibilityValue({
      text: 'December 2026, Spent 10.00, Average 10.00, Budgeted 0.00',
    });
  });

  it.each([
    ['#template 12000 by 2027-12', '73.72 of 12,000.00 by December, Needs 926.28, Edit'],
    ['#goal 500', '73.72 of 500.00, 426.28 to go, Edit'],
    ['#template 50', '50.00 every month, Funded, Edit'],
  ])('opens the editor from the target of %j', async (note, expectedLabel) => {
    const budget = createTemplateBudget(0, { Roof: { note, budgeted: { '2027-01': 7372 } } });
    const { getPathname } = await renderApp(budget, '/budget');
    await selectRowAction(/^Roof/, 'Transactions and Notes');

    await pressButton(expectedLabel);

    expect(getPathname()).toBe('/edit-template');
  });

  it('saves the note for the month where Actual reads it', async () => {
    const { budget, groceriesId } = await renderBudget();
    await selectRowAction(/^Groceries/, 'Transactions and Notes');

    await pressButton('Note for January, empty');
    await fillField('Note', 'Guests');
    await pressButton('Save');

    expect(getNote(budget.database, `${groceriesId}-2027-01`)).toBe('Guests');
  });

  it('explains a link to a category that does not exist', async () => {
    await renderBudget({ url: '/category?categoryId=missing' });

    expect(screen.getByText('This category was deleted')).toBeOnTheScreen();
  });
});
