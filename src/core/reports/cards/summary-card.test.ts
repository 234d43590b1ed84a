import { insertAccount, insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { calculateCardData, sumLinkedTransactions } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

const PAYMENTS = [{ field: 'amount', op: 'lt', value: 0 }];
const DEPOSITS = [{ field: 'amount', op: 'gt', value: 0 }];
const NO_ROWS = [{ field: 'amount', op: 'is', value: 1 }];

let budget;

beforeEach(() => {
  budget = createTestBudget();
  insertTransaction(budget, { date: '2026-01-05', amount: 30000 });
  insertTransaction(budget, { date: '2026-12-01', amount: 30000 });
  insertTransaction(budget, { date: '2026-12-02', amount: -4000, children: [{ amount: -3000 }, { amount: -1000 }] });
  insertTransaction(budget, { date: '2027-01-15', amount: -600 });
  insertTransaction(budget, { date: '2027-01-16', amount: -50 });
});

function calculateSummary(content, meta = {}) {
  const timeFrame = { mode: 'static', start: '2026-12-20', end: '2027-01' };
  return calculateCardData(budget, 'summary-card', {
    content: JSON.stringify(content),
    conditions: PAYMENTS,
    timeFrame,
    ...meta,
  });
}

describe('a summary card of the payments from December to January 15', () => {
  it.each([
    [{ type: 'sum' }, -4600],
    [{ type: 'avgPerTransact' }, -1533],
    [{ type: 'avgPerMonth' }, -3100],
    [{ type: 'avgPerYear' }, -36525],
    [{ type: 'percentage', divisorConditions: DEPOSITS }, -1533],
    [{ type: 'percentage', divisorConditions: DEPOSITS, divisorAllTimeDateRange: true }, -767],
  ])('calculates %j as %d', async (content, value) => {
    expect((await calculateSummary(content)).value).toBe(value);
  });

  it('has no percentage when the divisor is 0', async () => {
    expect((await calculateSummary({ type: 'percentage', divisorConditions: NO_ROWS })).value).toBeNull();
  });

  it('has an average of 0 without transactions', async () => {
    expect((await calculateSummary({ type: 'avgPerTransact' }, { conditions: NO_ROWS })).value).toBe(0);
  });

  it('counts the days after today when the range ends in a later month', async () => {
    const timeFrame = { mode: 'currentQuarter' };

    expect((await calculateSummary({ type: 'sum' }, { timeFrame })).value).toBe(-650);
  });

  it('links to the transactions of its total', async () => {
    const { total } = await calculateSummary({ type: 'avgPerMonth' });

    expect(await sumLinkedTransactions(budget, total)).toBe(-4600);
  });
});

describe('the omitted transfers of a total', () => {
  const NOT_A_TRANSFER = { field: 'transfer', op: 'is', value: false };

  beforeEach(() => {
    insertTransfer(budget, { amount: 2000, toAccountId: insertAccount(budget, { name: 'Loan', isOffBudget: true }) });
    insertTransfer(budget, { amount: 700 });
  });

  it('are those to off-budget accounts', async () => {
    const { notes } = await calculateSummary({ type: 'sum' }, { conditions: [...PAYMENTS, NOT_A_TRANSFER] });

    expect(notes.omittedTransfers).toBe(-2000);
  });

  it('match the other conditions of the filter', async () => {
    const { notes } = await calculateSummary({ type: 'sum' }, { conditions: [...DEPOSITS, NOT_A_TRANSFER] });

    expect(notes.omittedTransfers).toBe(0);
  });

  it('are 0 when the filter includes transfers', async () => {
    expect((await calculateSummary({ type: 'sum' })).notes.omittedTransfers).toBe(0);
  });
});
