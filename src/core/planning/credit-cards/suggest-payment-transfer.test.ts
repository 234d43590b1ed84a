import { insertAccount, insertTransfer } from '../../../../test/support/builders';
import { insertCreditCard } from '../../../../test/support/schedule-builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { suggestPaymentTransfer } from './suggest-payment-transfer';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('suggestPaymentTransfer', () => {
  it('prefers the account that paid last', () => {
    insertAccount(budget);
    const toAccountId = insertCreditCard(budget);
    const { fromAccountId } = insertTransfer(budget, { toAccountId });

    expect(suggestPaymentTransfer(budget.database, toAccountId).accountId).toBe(fromAccountId);
  });

  it('does not suggest another card', () => {
    insertCreditCard(budget);

    expect(suggestPaymentTransfer(budget.database, insertCreditCard(budget))).toBeNull();
  });
});
