import { screen, userEvent } from '@testing-library/react-native';
import { insertAccount } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { createTestBudget } from '../../../test/support/test-budget';

let budget, checkingId;
beforeEach(() => {
  budget = createTestBudget();
  checkingId = insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

describe('ForecastScreen', () => {
  it("lists the steps of an account's forecast", async () => {
    insertRent({ date: '2027-03-01' });
    await renderApp(budget, `/forecast?accountId=${checkingId}`);

    await userEvent.press(await screen.findByRole('radio', { name: '60 Days' }));

    expect(await screen.findByLabelText('Rent, Mar 1, −50.00, balance −50.00')).toBeOnTheScreen();
  });
});
