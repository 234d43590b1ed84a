import { insertAccount, setPreferences } from '../../../../test/support/builders';
import { createTestBudget, mergeBudgets, runCommand, TEST_CHANGE } from '../../../../test/support/test-budget';
import { commitChange } from '../../storage/changes/commit-change';
import { listAccountsWithTerms, removeAccountTerms, saveAccountTerms } from './saved-terms';

const LOAN_TERMS = { kind: 'loan', annualRatePercent: 5.9, monthlyPayment: 34500, extraPayment: 1000 };
const ACTUALI_LOAN = { originalBalance: 900000, annualRatePercent: 4, minimumPayment: 50000, escrowOrFees: 8000 };
const ACTUALI_DEPOSIT = {
  kind: 'recurring',
  amount: 3000,
  annualRatePercent: 7,
  compounding: 4,
  openedOn: 20260115,
  termMonths: 24,
};

let budget, accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const readTerms = ({ database }) => listAccountsWithTerms(database)[0].terms;
const saveTerms = (terms) => runCommand(budget, (change) => saveAccountTerms(change, accountId, terms));
const writeJson = (keyPrefix, value) =>
  setPreferences(budget, { [`${keyPrefix}:${accountId}`]: JSON.stringify(value) });

describe('account terms', () => {
  it('syncs to another client', () => {
    const otherBudget = createTestBudget();
    saveTerms(LOAN_TERMS);

    mergeBudgets(budget, otherBudget);

    expect(readTerms(otherBudget)).toEqual(LOAN_TERMS);
  });

  it('makes no history entry when a double tap saves the same terms again', () => {
    saveTerms(LOAN_TERMS);

    const { historyEntryId } = commitChange(budget, TEST_CHANGE, (change) =>
      saveAccountTerms(change, accountId, LOAN_TERMS),
    );

    expect(historyEntryId).toBeNull();
  });

  it("reads Actuali's loan without its escrow", () => {
    writeJson('actuali:loan', ACTUALI_LOAN);

    expect(readTerms(budget)).toEqual({ kind: 'loan', annualRatePercent: 4, monthlyPayment: 42000, extraPayment: 0 });
  });

  it.each([
    [{}, 3000],
    [{ contributionFrequency: 'weekly' }, 13000],
    [{ kind: 'fixed' }, 0],
  ])("reads Actuali's deposit with %j as a monthly deposit of %d", (fields, monthlyDeposit) => {
    writeJson('actuali:deposit', { ...ACTUALI_DEPOSIT, ...fields });

    expect(readTerms(budget)).toEqual({
      kind: 'savings',
      annualRatePercent: 7,
      compoundingsPerYear: 4,
      monthlyDeposit,
      endMonth: '2028-01',
    });
  });

  it("prefers saved terms to Actuali's", () => {
    saveTerms(LOAN_TERMS);
    writeJson('actuali:loan', ACTUALI_LOAN);

    expect(readTerms(budget)).toEqual(LOAN_TERMS);
  });

  it("does not fall back to Actuali's terms after a removal", () => {
    writeJson('actuali:loan', ACTUALI_LOAN);

    runCommand(budget, (change) => removeAccountTerms(change, accountId));

    expect(readTerms(budget)).toBeNull();
  });

  it.each([
    ['budgetclient:account_terms', { ...LOAN_TERMS, annualRatePercent: -1 }],
    ['actuali:loan', { ...ACTUALI_LOAN, minimumPayment: 1e30 }],
    ['actuali:deposit', { ...ACTUALI_DEPOSIT, termMonths: -99999 }],
  ])('ignores an invalid value of %s', (keyPrefix, value) => {
    writeJson(keyPrefix, value);

    expect(readTerms(budget)).toBeNull();
  });
});
