import { act, screen, userEvent } from '@testing-library/react-native';
import { insertAccount, setPreferences } from '../../../test/support/builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { createTestBudget } from '../../../test/support/test-budget';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

describe('CalendarScreen', () => {
  it('posts a due bill in two taps', async () => {
    insertRent();
    await renderApp(budget, '/calendar');

    await pressButton(/^Rent/);
    await pressButton('Post Transaction');

    expect(await screen.findByLabelText(/^Rent, −50.00, Paid/)).toBeOnTheScreen();
  });

  it('shows the agenda of the selected day', async () => {
    insertRent({ date: '2027-01-04' });
    await renderApp(budget, '/calendar');

    await userEvent.press(screen.getByLabelText('Monday, January 4, 1 item, 1 missed'));

    expect(screen.getByLabelText(/^Rent, −50.00, Missed Jan 4/)).toBeOnTheScreen();
  });

  it("starts the week on the budget's first day", async () => {
    setPreferences(budget, { firstDayOfWeekIdx: '1' });

    await renderApp(budget, '/calendar');

    expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent('Mon');
  });

  it('removes the shortfall warning under Hide Balances', async () => {
    insertRent({ date: '2027-02-01' });
    const { runtime } = await renderApp(budget, '/calendar');
    const warning = await screen.findByText('Checking would go below zero on Feb 1');

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(warning).not.toBeOnTheScreen();
  });
});
