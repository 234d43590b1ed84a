import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { insertAccount, insertPayee, insertTransaction } from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { listSchedules } from '../../core/domain/schedules/list-schedules';
import { updateSchedule } from '../../core/domain/schedules/save-schedule';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

const turnOnSwitch = (label) => fireEvent(screen.getByLabelText(label), 'valueChange', true);

async function chooseOption(rowTitle, optionTitle) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressButton(optionTitle);
}

async function enterAmount(rowTitle, keys) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressKeys(keys);
  await pressButton('Done');
}

describe('ScheduleEditorScreen', () => {
  async function saveSchedule() {
    await pressButton('Save');
    return listSchedules(budget.database)[0];
  }

  it('saves a full recurrence', async () => {
    await renderApp(budget, '/edit-schedule?date=2027-02-01');
    await fillField('Name', 'Tuition');
    await chooseOption('Every', '2 months');
    await chooseOption('Add a Specific Day', 'The 3rd');
    await chooseOption('On Weekends', 'Move to Friday');
    await chooseOption('Ends', 'After a number of times');
    await chooseOption('In Total', '4 times');

    expect((await saveSchedule()).dateCondition.value).toMatchObject({
      start: '2027-02-01',
      interval: 2,
      patterns: [{ type: 'day', value: 3 }],
      skipWeekend: true,
      weekendSolveMode: 'before',
      endMode: 'after_n_occurrences',
      endOccurrences: 4,
    });
  });

  it('creates one schedule after a double tap on Save', async () => {
    const transactionId = insertTransaction(budget, { payeeId: insertPayee(budget) });
    await renderApp(budget, `/edit-schedule?transactionId=${transactionId}`);

    await pressButtonTwice('Save');

    expect(listSchedules(budget.database)).toHaveLength(1);
  });

  it('saves a deposit range', async () => {
    await renderApp(budget, `/edit-schedule?scheduleId=${insertRent()}`);
    await userEvent.press(screen.getByRole('radio', { name: 'Deposit' }));
    await chooseOption('Match', 'Range');
    await enterAmount('At Most', '80');

    expect((await saveSchedule()).amountCondition).toEqual({ op: 'isbetween', value: { num1: 5000, num2: 8000 } });
  });

  it('keeps an edit that arrives while it is open', async () => {
    const scheduleId = insertRent();
    await renderApp(budget, `/edit-schedule?scheduleId=${scheduleId}`);
    await turnOnSwitch('Post Automatically');

    await act(() => runCommand(budget, (change) => updateSchedule(change, scheduleId, { name: 'Lease' })));

    expect(await saveSchedule()).toMatchObject({ name: 'Lease', postsTransaction: true });
  });

  it('rejects the name of another schedule', async () => {
    insertRent();
    await renderApp(budget, '/edit-schedule');

    await fillField('Name', 'Rent');

    expect(screen.getByRole('alert')).toHaveTextContent('That name is already in use.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it("opens prefilled from a transaction's menu", async () => {
    const transactionId = insertTransaction(budget, {
      amount: -1799,
      date: '2027-01-05',
      payeeId: insertPayee(budget, { name: 'Corner Market' }),
    });
    await renderApp(budget, `/edit-transaction?transactionId=${transactionId}`);

    await selectMenuItem('Transaction actions', 'Create Schedule');

    expect(await saveSchedule()).toMatchObject({ title: 'Corner Market', amount: -1799, nextDate: '2027-02-05' });
  });
});
