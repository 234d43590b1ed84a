import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertAccount, insertCategory, insertPayee, insertTransaction } from '../../../test/support/builders';
import { insertDailyRows } from '../../../test/support/insert-daily-rows';
import { renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { getTransactionListHref } from '../../components/transactions/get-transaction-list-href';
import { createFilter } from '../../core/domain/filters/filter';

/** FlashList's estimate for an item that it has not measured. */
const ESTIMATED_ITEM_HEIGHT = 200;

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const findRow = (payeeName) => screen.findByLabelText(new RegExp(`^${payeeName},`));

function insertPurchase(payeeName, fields = {}) {
  return insertTransaction(budget, { payeeId: insertPayee(budget, { name: payeeName }), ...fields });
}

async function scrollToIndex(index) {
  await fireEvent.scroll(screen.getByTestId('transaction-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ESTIMATED_ITEM_HEIGHT },
      contentSize: { width: 400, height: 50 * ESTIMATED_ITEM_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('a filtered list', () => {
  it('lists the matching split line instead of its parent', async () => {
    const categoryId = insertCategory(budget);
    insertPurchase('Market', { amount: -1000, children: [{ amount: -600, categoryId }, { amount: -400 }] });

    await renderApp(budget, `/transactions?categoryId=${categoryId}&startDate=2027-01-01&endDate=2027-01-31`);

    expect(await findRow('Market')).toHaveAccessibleName('Market, −6.00, Groceries, Split, Checking');
  });

  it("shows a tag's months with their average", async () => {
    insertPurchase('Hotel', { date: '2026-11-02', amount: -9000, notes: '#trip' });

    await renderApp(budget, '/transactions?tag=trip');

    expect(await screen.findByLabelText('Totals by month')).toHaveAccessibilityValue({
      text: 'January 2027, Spent 0.00, Average of 3 months 30.00',
    });
  });

  it("lets the user remove the link's dates", async () => {
    insertPurchase('Hotel', { date: '2026-11-02' });
    await renderApp(budget, '/transactions?startDate=2027-01-01&endDate=2027-01-31');

    await selectMenuItem('January 2027', 'Any Date');

    expect(await findRow('Hotel')).toBeOnTheScreen();
  });

  it('keeps a percent sign in the conditions of a link', async () => {
    insertPurchase('Market', { notes: '%20 & more' });
    const filter = createFilter([{ field: 'notes', op: 'is', value: '%20 & more' }]);
    await renderApp(budget, '/more');

    await act(() => router.navigate(getTransactionListHref('Sale', { filters: [filter] })));

    expect(await findRow('Market')).toBeOnTheScreen();
  });

  it('scrolls past the first 5,000 matches', async () => {
    insertDailyRows(budget, accountId, 5010);
    await renderApp(budget, '/transactions');
    await screen.findByLabelText(/row-1$/);

    await scrollToIndex(4995);

    expect(await screen.findByLabelText(/row-5001$/)).toBeOnTheScreen();
  });

  it.each(['startDate=soon', 'tag=a&tag=b', 'filters=[1', 'filters=[1]'])(
    'rejects the link parameters %s',
    async (query) => {
      await renderApp(budget, `/transactions?${query}`);

      expect(screen.getByText('This link isn’t valid')).toBeOnTheScreen();
    },
  );
});
