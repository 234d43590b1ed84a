import { createSchedule } from '../../domain/schedules/save-schedule';
import type { ScheduleAmountCondition } from '../../domain/schedules/schedule';
import { createEmptyDraft } from '../../domain/schedules/schedule-draft';
import { getDateInMonth } from '../../foundation/dates/get-date-in-month';
import { getMonth } from '../../foundation/dates/month';
import { AMOUNT_SCALE } from '../../foundation/money/amount';
import type { SampleTransaction } from './generate-household-transactions';
import { MONTHLY_TRANSACTIONS } from './household-plan';
import { resolvePayeeId, type SampleContext } from './sample-context';
import { translateSampleName } from './translate-sample-name';

const NAMES_BY_PAYEE: Record<string, string> = {
  'Northfield Payroll': 'Paycheck',
  'Maple Court Apartments': 'Rent',
  'Keystone Insurance': 'Car Insurance',
  'City Power': 'Power Bill',
};

/** Adds one bill that is due today, and a schedule for each monthly transaction. Returns the ids of those by payee id. */
export function addSampleSchedules(context: SampleContext): Map<string, string> {
  const { today } = context.change;
  const scheduleIdsByPayeeId = new Map<string, string>();
  for (const { day, amount, ...fields } of MONTHLY_TRANSACTIONS) {
    const scheduleId = addSchedule(
      context,
      { ...fields, date: getDateInMonth(getMonth(today), day) },
      { op: 'is', value: Math.round(amount * AMOUNT_SCALE) },
    );
    scheduleIdsByPayeeId.set(resolvePayeeId(context, fields), scheduleId);
  }
  addSchedule(
    context,
    { date: today, account: 'Checking', payee: 'City Power', category: 'Electricity' },
    { op: 'isbetween', value: { num1: -13200, num2: -8800 } },
  );
  return scheduleIdsByPayeeId;
}

function addSchedule(
  context: SampleContext,
  transaction: Omit<SampleTransaction, 'amount'>,
  amountCondition: ScheduleAmountCondition,
): string {
  const { change, getAccountId, getCategoryId } = context;
  const { date, account, payee = '', category } = transaction;
  return createSchedule(change, {
    ...createEmptyDraft(getAccountId(account), date),
    name: translateSampleName(context.t, NAMES_BY_PAYEE[payee] ?? ''),
    payeeId: resolvePayeeId(context, transaction),
    categoryId: category === undefined ? null : getCategoryId(category),
    amountCondition,
    // Nothing posts today, so opening the budget changes no balance.
    postsTransaction: account === 'Credit Card' && date !== change.today,
  });
}
