import { screen } from '@testing-library/react-native';
import { insertAccount } from '../../../test/support/builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { createTestBudget } from '../../../test/support/test-budget';

let budget, checkingId;
beforeEach(() => {
  budget = createTestBudget();
  checkingId = insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

describe('a register', () => {
  it('collapses its upcoming transactions', async () => {
    insertRent();
    await renderApp(budget, `/accounts/${checkingId}`);

    await pressButton('Upcoming (1)');

    expect(screen.queryByText('Rent')).not.toBeOnTheScreen();
  });
});
