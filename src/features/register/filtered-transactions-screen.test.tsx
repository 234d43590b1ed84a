import { fireEvent, screen } from '@testing-library/react-native';
import { insertAccount, insertCategory, insertPayee, insertTransaction } from '../../../test/support/builders';
import { insertDailyRows } from '../../../test/support/insert-daily-rows';
import { renderApp } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';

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

  it('scrolls past the first 5,000 matches', async () => {
    insertDailyRows(budget, accountId, 5010);
    await renderApp(budget, '/transactions');
    await screen.findByLabelText(/row-1$/);

    await scrollToIndex(4995);

    expect(await screen.findByLabelText(/row-5001$/)).toBeOnTheScreen();
  });

  it.each(['startDate=soon', 'tag=a&tag=b'])('rejects the link parameters %s', async (query) => {
    await renderApp(budget, `/transactions?${query}`);

    expect(screen.getByText('This link isn’t valid')).toBeOnTheScreen();
  });
});
