import { screen, userEvent } from '@testing-library/react-native';
import { insertCategory, insertTransaction } from '../../../test/support/builders';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('SpendingScreen', () => {
  it('does not subtract an uncategorized deposit', async () => {
    insertTransaction(budget, { amount: -8000 });
    insertTransaction(budget, { amount: 300000 });

    await renderApp(budget, '/reports/spending');

    expect(await screen.findByLabelText('Spending chart')).toHaveAccessibilityValue({
      text: 'Uncategorized, 80.00 of 80.00, 100%',
    });
  });

  it('lists the refunds by which the total differs from the ring', async () => {
    insertTransaction(budget, { amount: -8000 });
    insertTransaction(budget, { amount: 2000, categoryId: insertCategory(budget) });

    await renderApp(budget, '/reports/spending');

    expect(await screen.findByText('Net Refunds')).toBeOnTheScreen();
  });

  it('has no ring for tags that share a transaction', async () => {
    insertTransaction(budget, { amount: -8000, notes: '#trip #food' });
    await renderApp(budget, '/reports/spending');

    await userEvent.press(screen.getByText('Tag'));
    await screen.findAllByText('#trip');

    expect(screen.queryByLabelText('Spending chart')).toBeNull();
  });

  describe('with spending in December and January', () => {
    beforeEach(() => {
      const categoryId = insertCategory(budget, { name: 'Groceries' });
      insertTransaction(budget, { date: '2026-12-05', amount: -4000, categoryId });
      insertTransaction(budget, { date: '2026-12-20', amount: -300, categoryId });
      insertTransaction(budget, { date: '2027-01-15', amount: -5000, categoryId });
      insertTransaction(budget, { date: '2027-01-15', amount: -7000 });
    });

    it.each([
      ['Groceries, 50.00, up 25%', 'Jan 1 – Jan 15, 2027'],
      ['Groceries in the previous period, 40.00', 'Dec 1 – Dec 15, 2026'],
    ])('opens the transactions of "%s"', async (buttonName, expectedText) => {
      await renderApp(budget, '/reports/spending');

      await pressButton(buttonName);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('steps back to the whole previous month', async () => {
      await renderApp(budget, '/reports/spending');

      await pressButton('Earlier period');

      expect(await screen.findByLabelText('Groceries, 43.00')).toBeOnTheScreen();
    });

    it('shows an empty state when custom dates have no spending', async () => {
      await renderApp(budget, '/reports/spending');
      await selectMenuItem(/choose period$/, 'Custom Dates…');
      await pressButton(/^To ?01\/31/);
      await fillField('Choose a date', '2027-01-03');

      await pressButton('Done');

      expect(await screen.findByText('No spending')).toBeOnTheScreen();
    });
  });
});
