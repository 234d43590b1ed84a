import { act, screen } from '@testing-library/react-native';
import { insertCategory, insertTransaction } from '../../../test/support/builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('ReportsScreen', () => {
  it('reports a net refund in a month with only a refund', async () => {
    insertTransaction(budget, { amount: 2000, categoryId: insertCategory(budget) });

    await renderApp(budget, '/reports');

    expect(await screen.findByText('More refunded than spent this month')).toBeOnTheScreen();
  });

  describe('with Hide Balances on', () => {
    const AMOUNT_OR_PERCENT = /\d\.\d\d|%/;

    beforeEach(() => {
      const categoryId = insertCategory(budget);
      insertTransaction(budget, {
        date: '2026-12-01',
        amount: 90000,
        categoryId: insertCategory(budget, { name: 'Salary', isIncome: true }),
      });
      insertTransaction(budget, { date: '2026-12-05', amount: -4000, categoryId });
      insertTransaction(budget, { date: '2026-12-20', amount: -300, categoryId });
      insertTransaction(budget, { amount: -5000, categoryId });
      insertTransaction(budget, { amount: -7000 });
    });

    async function renderHidden(url) {
      const { runtime } = await renderApp(budget, url);
      await screen.findAllByText(AMOUNT_OR_PERCENT);
      await act(() => runtime.settings.setValue(HIDE_BALANCES, true));
    }

    it.each(['/reports', '/reports/spending', '/reports/income'])(
      'shows no amount, percentage or chart on %s',
      async (url) => {
        await renderHidden(url);

        expect(screen.queryByText(AMOUNT_OR_PERCENT, { includeHiddenElements: true })).toBeNull();
        expect(screen.queryByLabelText(AMOUNT_OR_PERCENT)).toBeNull();
        expect(screen.container.queryAll(({ type }) => type.startsWith('RNSVG'))).toHaveLength(0);
      },
    );

    it('orders spending by name', async () => {
      await renderHidden('/reports');

      await pressButton(/^Spending This Month/);

      expect((await screen.findAllByText(/^(Groceries|Uncategorized)$/))[0]).toHaveTextContent('Groceries');
    });
  });
});
