import { screen } from '@testing-library/react-native';
import { insertAccount, insertPayee } from '../../../test/support/builders';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { createTestBudget } from '../../../test/support/test-budget';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

describe('ScheduleListScreen', () => {
  it('finds a schedule by its payee', async () => {
    insertRent({ payeeId: insertPayee(budget, { name: 'Maple Court' }) });
    insertSchedule(budget, { name: 'Gym' });
    await renderApp(budget, '/schedules');

    await fillField('Search schedules', 'maple');

    expect(screen.getByLabelText(/Due today/)).toHaveAccessibleName('Rent, −50.00, Due today, Every month on the 15th');
  });

  it.each([
    ['Complete Schedule', 'Ended'],
    ['Delete Schedule', 'No schedules yet'],
  ])('after %s shows "%s"', async (menuTitle, expectedText) => {
    insertRent();
    await renderApp(budget, '/schedules');
    await pressButton(/^Rent/);

    await selectMenuItem('Schedule actions', menuTitle);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
