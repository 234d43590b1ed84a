import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertAccount, insertTransaction } from '../../../test/support/builders';
import { fillField, pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { writeRow } from '../../../test/support/transaction-builders';
import { saveAccountTerms } from '../../core/planning/calculators/saved-terms';

const LOAN_TERMS = { kind: 'loan', annualRatePercent: 12, monthlyPayment: 40000, extraPayment: 0 };

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

async function enterAmount(rowName, keys) {
  await pressButton(rowName);
  await pressKeys(keys);
  await pressButton('Done');
}

describe('CalculatorScreen for a loan', () => {
  function insertLoan() {
    const accountId = insertAccount(budget, { name: 'Car Loan', isOffBudget: true });
    writeRow(budget, 'accounts', accountId, { type: 'debt' });
    insertTransaction(budget, { accountId, amount: -100000 });
    return accountId;
  }

  function openLoan(terms) {
    const accountId = insertLoan();
    runCommand(budget, (change) => saveAccountTerms(change, accountId, terms));
    return renderApp(budget, `/loan-payoff?accountId=${accountId}`);
  }

  it("shows the estimate on the account's row after the terms are saved", async () => {
    insertLoan();
    await renderApp(budget, '/reports/calculators');
    await pressButton(/^Car Loan/);
    await fillField('Interest Rate', '12');
    await enterAmount(/^Monthly Payment/, '400');

    await pressButton('Save');
    await act(() => router.back());

    expect(await screen.findByLabelText('Car Loan, Paid off in April 2027, 18.26 interest to go')).toBeOnTheScreen();
  });

  it("counts this month's payment before it is entered", async () => {
    const accountId = insertAccount(budget, { name: 'Car Loan', isOffBudget: true });
    insertTransaction(budget, { accountId, date: '2026-12-01', amount: -100000 });
    runCommand(budget, (change) => saveAccountTerms(change, accountId, LOAN_TERMS));

    await renderApp(budget, `/loan-payoff?accountId=${accountId}`);

    expect(screen.getByText('Paid off in 3 months').parent).toHaveTextContent(/March 2027/);
  });

  it('shows the saved terms of an account that is chosen after an edit', async () => {
    const accountId = insertLoan();
    runCommand(budget, (change) => saveAccountTerms(change, accountId, LOAN_TERMS));
    await renderApp(budget, '/loan-payoff');
    await fillField('Interest Rate', '3');

    await pressButton(/^Account/);
    await userEvent.press(screen.getByText('Car Loan'));

    expect(screen.getByLabelText('Interest Rate')).toHaveDisplayValue('12');
  });

  it('shows "Never paid off" when the payment equals the interest', async () => {
    await openLoan({ ...LOAN_TERMS, monthlyPayment: 1000 });

    expect(screen.getByText('Never paid off')).toBeOnTheScreen();
  });

  it('shows the interest that an extra payment saves', async () => {
    await openLoan(LOAN_TERMS);

    await enterAmount(/^Extra Each Month/, '200');

    expect(screen.getByText('4.16')).toBeOnTheScreen();
  });

  it('rejects saving an invalid rate', async () => {
    await openLoan(LOAN_TERMS);

    await fillField('Interest Rate', '1.2.3');

    expect(screen.getByText('Enter a rate from 0 to 500.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it discards unsaved terms', async () => {
    const { services } = await openLoan(LOAN_TERMS);
    await fillField('Interest Rate', '3');

    await act(() => router.back());

    expect(services.controls.confirmAction).toHaveBeenCalledTimes(1);
  });

  it('has no estimate after the terms are removed', async () => {
    await openLoan(LOAN_TERMS);

    await pressButton('Remove Saved Terms');

    expect(screen.getByText('No estimate yet')).toBeOnTheScreen();
  });
});

describe('CalculatorScreen for savings', () => {
  it('estimates from an entered balance when the link has an unknown account', async () => {
    await renderApp(budget, '/savings-growth?accountId=unknown');
    await enterAmount(/^Starting Balance/, '1000');
    await fillField('Length', '2');

    await fillField('Interest Rate', '12');

    expect(screen.getByText('20.10')).toBeOnTheScreen();
  });
});
