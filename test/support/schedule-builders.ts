import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { saveCardDays } from '../../src/core/planning/credit-cards/card-details';
import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { listLinkedTransactions } from '../../src/core/domain/schedules/linked-transactions';
import { listScheduleStates } from '../../src/core/domain/schedules/list-schedule-states';
import { createSchedule } from '../../src/core/domain/schedules/save-schedule';
import { createEmptyDraft, createRecurrence } from '../../src/core/domain/schedules/schedule-draft';
import { insertAccount, insertTransaction } from './builders';
import { runCommand } from './test-budget';

/**
 * By default a monthly outflow of 50.00 from today, in the first account. `recurrence` overrides properties of the
 * recurrence, and `date` makes a one-time schedule. Other fields are those of `ScheduleDraft`.
 */
export function insertSchedule(
  budget,
  {
    amount = -5000,
    recurrence = {},
    date = { ...createRecurrence(getToday(budget.clock)), ...recurrence },
    accountId = listAccounts(budget.database)[0]?.id ?? insertAccount(budget),
    actions = [],
    ...fields
  } = {},
) {
  const draft = {
    ...createEmptyDraft(accountId, getToday(budget.clock)),
    amountCondition: { op: 'is', value: amount },
    dateCondition: { op: 'isapprox', value: date },
    ...fields,
  };
  return runCommand(budget, (change) => createSchedule(change, draft, actions));
}

export function readSchedule(budget, scheduleId) {
  return listScheduleStates(budget.database, getToday(budget.clock)).find(({ id }) => id === scheduleId);
}

/** Oldest first. */
export function listPostedTransactions(budget, scheduleId) {
  return listLinkedTransactions(budget.database, scheduleId, 1000).reverse();
}

export function listPostedDates(budget, scheduleId) {
  return listPostedTransactions(budget, scheduleId).map(({ date }) => date);
}

/** `amountsByDate` are its transactions. `days` is null for a card that is not set up. */
export function insertCreditCard(budget, { days = { statementDay: 28, dueDay: 25 }, amountsByDate = {} } = {}) {
  const accountId = insertAccount(budget, { name: 'Visa' });
  runCommand(budget, (change) => {
    change.updateRow('accounts', accountId, { type: 'credit' });
    if (days !== null) {
      saveCardDays(change, accountId, days);
    }
  });
  Object.entries(amountsByDate).forEach(([date, amount]) => insertTransaction(budget, { accountId, date, amount }));
  return accountId;
}
