import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { saveAccountTerms } from '../../core/planning/calculators/saved-terms';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { insertAccount, insertCategory, insertTransaction } from '../../../test/support/builders';
import { fillField, pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { writeRow } from '../../../test/support/transaction-builders';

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

describe('reports', () => {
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

  it.each([
    ['/reports/spending', 'Groceries, 50.00, up 25%', '1 transaction · 01/01/2027 – 01/15/2027'],
    ['/reports/spending', 'Groceries in the previous period, 40.00', '1 transaction · 12/01/2026 – 12/15/2026'],

    ['/reports/income', 'Spending in December 2026, 43.00', '2 transactions · 12/01/2026 – 12/31/2026'],
  ])('opens from %s the transactions of "%s"', async (url, buttonName, expectedText) => {
    await renderApp(budget, url);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('steps back to the whole previous month', async () => {
    await renderApp(budget, '/reports/spending');

    await pressButton('Earlier period');

    expect(await screen.findByLabelText('Groceries, 43.00')).toBeOnTheScreen();
  });

  it('says when custom dates have no spending', async () => {
    await renderApp(budget, '/reports/spending');
    await selectMenuItem(/choose period$/, 'Custom Dates…');
    await pressButton(/^To ?01\/31/);
    await fillField('Choose a date', '2027-01-03');

    await pressButton('Done');

    expect(await screen.findByText('No spending')).toBeOnTheScreen();
  });

  it("reads the previous month of a chart after a screen reader's gesture", async () => {
    await renderApp(budget, '/reports/net-worth');
    const chart = await screen.findByLabelText('Net worth chart');

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'December 2026, Net worth 857.00, Assets 857.00, Debts 0.00' });
  });

  describe('with Hide Balances on', () => {
    const AMOUNT_OR_PERCENT = /\d\.\d\d|%/;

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

describe('spending', () => {
  it('is not reduced by an uncategorized deposit', async () => {
    insertTransaction(budget, { amount: -8000 });
    insertTransaction(budget, { amount: 300000 });

    await renderApp(budget, '/reports/spending');

    expect(await screen.findByLabelText('Spending chart')).toHaveAccessibilityValue({
      text: 'Uncategorized, 80.00 of 80.00, 100%',
    });
  });

  it('is not called nothing in a month with only a refund', async () => {
    insertTransaction(budget, { amount: 2000, categoryId: insertCategory(budget) });

    await renderApp(budget, '/reports');

    expect(await screen.findByText('More refunded than spent this month')).toBeOnTheScreen();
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
});

describe('Loan Payoff', () => {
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
    await renderApp(budget, '/reports');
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

  it('says "Never paid off" when the payment equals the interest', async () => {
    await openLoan({ ...LOAN_TERMS, monthlyPayment: 1000 });

    expect(screen.getByText('Never paid off')).toBeOnTheScreen();
  });

  it('shows the interest that an extra payment saves', async () => {
    await openLoan(LOAN_TERMS);

    await enterAmount(/^Extra Each Month/, '200');

    expect(screen.getByText('4.16')).toBeOnTheScreen();
  });

  it('refuses to save an invalid rate', async () => {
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

describe('Savings Growth', () => {
  it('estimates from an entered balance when the link has an unknown account', async () => {
    await renderApp(budget, '/savings-growth?accountId=unknown');
    await enterAmount(/^Starting Balance/, '1000');
    await fillField('Length', '2');

    await fillField('Interest Rate', '12');

    expect(screen.getByText('20.10')).toBeOnTheScreen();
  });
});
