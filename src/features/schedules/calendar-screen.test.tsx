import { act, screen, userEvent } from '@testing-library/react-native';
import { insertAccount, setPreferences } from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { insertSeries } from '../../../test/support/series-builders';
import { createTestBudget } from '../../../test/support/test-budget';
import { listSchedules } from '../../core/domain/schedules/list-schedules';
import { PAYMENTS_SQL } from '../../core/planning/recurring/scan-payments';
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

    await userEvent.press(await screen.findByLabelText('Monday, January 4, 1 item, 1 missed'));

    expect(screen.getByLabelText(/^Rent, −50.00, Missed Jan 4/)).toBeOnTheScreen();
  });

  it('shows the agenda of the first day of another month', async () => {
    insertRent({ date: '2027-02-01' });
    await renderApp(budget, '/calendar');

    await pressButton('Next month');

    expect(await screen.findByRole('heading', { name: 'Monday, February 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing is scheduled for this day.')).toBeNull();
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

describe('a recurring payment', () => {
  it('is offered on the Calendar with its yearly cost', async () => {
    insertSeries(budget);

    await renderApp(budget, '/calendar');

    expect(await screen.findByText('1 recurring payment, 120 a year')).toBeOnTheScreen();
  });

  it('gets one schedule for a double tap on Track', async () => {
    insertSeries(budget);
    await renderApp(budget, '/recurring-payments');

    await pressButtonTwice('Track, StreamBox');

    expect(listSchedules(budget.database)).toHaveLength(1);
  });

  it('can be tracked after it was ignored and restored', async () => {
    insertSeries(budget);
    await renderApp(budget, '/recurring-payments');

    await pressButton('Ignore, StreamBox');
    await pressButton('Restore, StreamBox');

    expect(screen.getByRole('button', { name: 'Track, StreamBox' })).toBeOnTheScreen();
  });

  it('updates its schedule after a price rise', async () => {
    insertRent({ payeeId: insertSeries(budget, { amounts: [-5000, -5000, -5000, -5500] }) });
    await renderApp(budget, '/schedules');
    await pressButton(/^1 price rise/);

    await pressButton('Update, Rent');

    expect(listSchedules(budget.database)).toMatchObject([{ amount: -5500 }]);
  });

  it('shows no amount under Hide Balances', async () => {
    insertSeries(budget, { amounts: [-999, -999, -999, -1299] });
    const { runtime } = await renderApp(budget, '/recurring-payments');
    await screen.findByText('Up from 9.99 on Jan 5');

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(screen.queryAllByText(/\d\.\d\d/)).toEqual([]);
  });

  it('is not looked for on the Budget tab', async () => {
    const selectRows = jest.spyOn(budget.database, 'selectRows');

    await renderApp(budget, '/budget');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(selectRows.mock.calls.map(([sql]) => sql)).not.toContain(PAYMENTS_SQL);
  });
});
