import { insertCreditCard, insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { addDefaultReminders, REMINDER_DAYS, setRemindersEnabled } from './reminder-settings';

describe('addDefaultReminders when one of two schedules has a reminder', () => {
  let budget, rentId;
  beforeEach(() => {
    budget = createTestBudget();
    rentId = insertSchedule(budget);
    insertSchedule(budget);
    budget.settings.setValue(REMINDER_DAYS, { [rentId]: 7 });
    addDefaultReminders(budget);
  });

  it('adds a reminder only for a new schedule', () => {
    const newId = insertSchedule(budget);

    addDefaultReminders(budget);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [rentId]: 7, [newId]: 3 });
  });

  it('adds none for a new card', () => {
    insertCreditCard(budget);

    addDefaultReminders(budget);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [rentId]: 7 });
  });

  it('does not add a reminder again after it was turned off', () => {
    insertSchedule(budget);
    addDefaultReminders(budget);
    budget.settings.setValue(REMINDER_DAYS, { [rentId]: 7 });

    addDefaultReminders(budget);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [rentId]: 7 });
  });

  it('adds none while Bills is off', () => {
    setRemindersEnabled(budget.settings, [rentId], false);
    insertSchedule(budget);

    addDefaultReminders(budget);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({});
  });

  it('includes a schedule that was added while Bills was off once it is on again', () => {
    setRemindersEnabled(budget.settings, [rentId], false);
    const newId = insertSchedule(budget);
    addDefaultReminders(budget);

    setRemindersEnabled(budget.settings, [rentId, newId], true);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [rentId]: 7, [newId]: 3 });
  });
});
