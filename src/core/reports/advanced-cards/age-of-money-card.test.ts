import { insertAccount, insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
  insertTransaction(budget, { accountId, date: '2026-12-01', amount: 10000 });
});

const calculateAge = (meta = {}) => calculateCardData(budget, 'age-of-money-card', meta);

describe('the age of money card', () => {
  it('measures an outflow from the last inflow that it consumes', async () => {
    insertTransaction(budget, { date: '2027-01-01', amount: 10000 });
    insertTransaction(budget, { date: '2027-01-11', amount: -15000 });

    expect((await calculateAge()).dayCount).toBe(10);
  });

  it('averages only the last ten outflows', async () => {
    insertTransaction(budget, { date: '2026-12-01', amount: -100 });
    Array.from({ length: 10 }, () => insertTransaction(budget, { date: '2026-12-31', amount: -100 }));

    expect((await calculateAge()).dayCount).toBe(30);
  });

  it('has no age when the only outflow is in the future', async () => {
    insertTransaction(budget, { date: '2027-01-20' });

    expect((await calculateAge()).dayCount).toBeNull();
  });

  it('is incomplete when the outflows exceed the inflows', async () => {
    insertTransaction(budget, { amount: -10001 });

    expect((await calculateAge()).isIncomplete).toBe(true);
  });

  it('ignores a transfer between two on-budget accounts', async () => {
    insertTransfer(budget, { fromAccountId: accountId });

    expect((await calculateAge()).dayCount).toBeNull();
  });

  it('counts a transfer to an account that the filter excludes', async () => {
    insertTransfer(budget, { fromAccountId: accountId });

    expect((await calculateAge({ conditions: [{ field: 'account', op: 'is', value: accountId }] })).dayCount).toBe(45);
  });

  it('starts weeks on Monday in a budget with Sunday weeks', async () => {
    insertTransaction(budget, { date: '2027-01-10' });

    expect((await calculateAge({ granularity: 'weekly' })).points.map(({ key }) => key)).toEqual([
      '2027-01-04',
      '2027-01-11',
    ]);
  });
});
