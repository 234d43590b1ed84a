import { act, screen } from '@testing-library/react-native';
import { insertPayee, insertTransaction } from '../../../test/support/builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { createBudgetFixture } from '../../../test/support/transaction-builders';

describe('the review of uncategorized transactions', () => {
  async function renderReview() {
    const { budget } = createBudgetFixture();
    insertTransaction(budget, { payeeId: insertPayee(budget, { name: 'Fuel Stop' }), date: '2027-01-02' });
    insertTransaction(budget, { payeeId: insertPayee(budget, { name: 'Pine Florist' }), date: '2027-01-01' });
    await renderApp(budget, '/review-uncategorized');
    return budget;
  }

  it('returns to the previous transaction after Undo', async () => {
    await renderReview();
    await pressButton('Groceries');

    await pressButton('Undo');

    expect(screen.getByText('Fuel Stop')).toBeOnTheScreen();
  });

  it('shows the next transaction after Skip', async () => {
    await renderReview();

    await pressButton('Skip');

    expect(screen.getByText('Pine Florist')).toBeOnTheScreen();
  });

  it('stays on its transaction when a newer one arrives', async () => {
    const budget = await renderReview();

    await act(() => insertTransaction(budget));

    expect(screen.getByText('Fuel Stop')).toBeOnTheScreen();
  });
});
