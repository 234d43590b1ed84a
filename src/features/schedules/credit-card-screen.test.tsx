import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeNotificationScheduler } from '../../../dev/fakes/fake-notification-scheduler';
import { insertAccount, readAccount } from '../../../test/support/builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertCreditCard } from '../../../test/support/schedule-builders';
import { createTestBudget } from '../../../test/support/test-budget';
import { REMINDER_DAYS } from '../../core/integrations/notifications/reminder-settings';

let budget, checkingId;
beforeEach(() => {
  budget = createTestBudget();
  checkingId = insertAccount(budget);
});

const turnOnSwitch = (label) => fireEvent(screen.getByLabelText(label), 'valueChange', true);

async function chooseOption(rowTitle, optionTitle) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressButton(optionTitle);
}

describe('CreditCardScreen', () => {
  const insertCard = (options) =>
    insertCreditCard(budget, {
      amountsByDate: { '2027-01-01': -30050 },
      days: { statementDay: 2, dueDay: 1 },
      ...options,
    });

  it('is set up from its register', async () => {
    await renderApp(budget, `/accounts/${insertCard({ days: null })}`);
    await pressButton(/^Statement/);

    await chooseOption('Statement Day', '2nd');
    await chooseOption('Due Day', '1st');

    expect(screen.getByLabelText('Left to pay, 300.50, In 17 days, Due Monday, February 1')).toBeOnTheScreen();
  });

  it('records the payment as a transfer', async () => {
    await renderApp(budget, `/credit-card?accountId=${insertCard()}`);

    await pressButton('Record Payment');
    await pressButton('Save');

    expect(await screen.findByLabelText(/^Left to pay, 0.00, Paid/)).toBeOnTheScreen();
    expect(readAccount(budget, checkingId).balance).toBe(-30050);
  });

  it("opens a statement's own transactions", async () => {
    const accountId = insertCard({ amountsByDate: { '2026-12-02': -100, '2026-12-03': -2000, '2027-01-03': -400 } });
    await renderApp(budget, `/credit-card?accountId=${accountId}`);

    await pressButton(/^January 2027, −21.00/);

    expect(screen.getByLabelText('Charges, 20.00')).toBeOnTheScreen();
  });

  it('stores the number of days before a reminder', async () => {
    const accountId = insertCard();
    await renderApp(budget, `/credit-card?accountId=${accountId}`);

    await turnOnSwitch('Remind Me');
    await chooseOption('When', '5 days before');

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [accountId]: 5 });
  });

  it('offers the system Settings when notifications are denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const notificationScheduler = Object.assign(new FakeNotificationScheduler(), { permissionStatus: 'denied' });
    await renderApp(budget, `/credit-card?accountId=${insertCard()}`, { notificationScheduler });
    await turnOnSwitch('Remind Me');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
