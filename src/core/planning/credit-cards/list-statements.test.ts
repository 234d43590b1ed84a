import { insertAccount, insertTransaction, setPreferences } from '../../../../test/support/builders';
import { insertCreditCard } from '../../../../test/support/schedule-builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { findCardSummary } from './find-card-summary';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

const readStatements = (accountId, today = TEST_TODAY) => findCardSummary(budget.database, accountId, today).statements;

describe('a statement of 300.00 that closed on 28 December and is due on 25 January', () => {
  const insertCard = (laterAmounts) =>
    insertCreditCard(budget, {
      days: { statementDay: 28, dueDay: 25 },
      amountsByDate: { '2026-12-28': -30000, ...laterAmounts },
    });

  it.each([
    ['a later charge', 30000, { '2026-12-29': -5000 }],
    ['a partial payment', 20000, { '2027-01-05': 10000 }],
    ['an overpayment', 0, { '2027-01-05': 40000 }],
    ['a payment entered for the due date', 0, { '2027-01-25': 30000 }],
    ['a payment entered for a later date', 30000, { '2027-01-26': 30000 }],
  ])('after %s has %i left to pay', (_title, remainingAmount, laterAmounts) => {
    expect(readStatements(insertCard(laterAmounts))[0]).toMatchObject({ owedAmount: 30000, remainingAmount });
  });

  it('counts a later split once', () => {
    const accountId = insertCard();
    insertTransaction(budget, { accountId, amount: -2000, children: [{ amount: -3000 }, { amount: 1000 }] });

    expect(readStatements(accountId)[0].remainingAmount).toBe(30000);
  });

  it.each([
    ['2027-01-24', 'unpaid'],
    ['2027-01-25', 'due'],
    ['2027-01-28', 'overdue'],
    ['2027-01-29', 'carriedOver'],
  ])('on %s is %s', (today, status) => {
    expect(readStatements(insertCard(), today)).toContainEqual(
      expect.objectContaining({ closeDate: '2026-12-28', status }),
    );
  });
});

describe('card details from Actuali', () => {
  it.each([
    ['apply by default', null, '2027-01-25'],
    ["are overridden by this app's", { statementDay: 10, dueDay: 5 }, '2027-02-05'],
  ])('%s', (_title, days, expectedDueDate) => {
    const accountId = insertCreditCard(budget, { days });
    setPreferences(budget, { [`actuali:credit_card:${accountId}`]: '{"statementDay":10,"dueOffsetDays":15}' });

    expect(readStatements(accountId)[0].dueDate).toBe(expectedDueDate);
  });

  it('apply to an account of any kind', () => {
    const accountId = insertAccount(budget);
    setPreferences(budget, { [`actuali:credit_card:${accountId}`]: '{"statementDay":10,"dueDay":28}' });

    expect(findCardSummary(budget.database, accountId, TEST_TODAY).days).toEqual({ statementDay: 10, dueDay: 28 });
  });

  it('are ignored when invalid', () => {
    const accountId = insertCreditCard(budget, { days: null });
    setPreferences(budget, { [`actuali:credit_card:${accountId}`]: '{"statementDay":32}' });

    expect(findCardSummary(budget.database, accountId, TEST_TODAY)).toBeNull();
  });
});
