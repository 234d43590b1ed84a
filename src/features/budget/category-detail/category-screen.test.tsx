import { screen } from '@testing-library/react-native';
import { insertPayee, insertTransaction } from '../../../../test/support/builders';
import { getButton, renderBudget, selectRowAction } from '../../../../test/support/create-budget-with-overspending';
import { fillField, pressButton } from '../../../../test/support/render-app';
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

    expect(getButton('December 2026, Spent 10.00, budgeted 0.00')).toBeOnTheScreen();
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
