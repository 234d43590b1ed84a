import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Schedule } from '../../domain/schedules/schedule';
import { forecastOutflows } from './forecast-outflows';
import { calculateDueAmount, calculateMonthlyRate, createScheduledBill } from './scheduled-bill';
import type { TemplateOfType } from './template';
import type { CategoryContext } from './template-context';

/** Finds the template's schedule by `scheduleId`, which Actual's editor stores, or else by `name`. */
export function findTemplateSchedule(
  schedules: Schedule[],
  { scheduleId, name }: TemplateOfType<'schedule'>,
): Schedule | undefined {
  return schedules.find(
    (schedule) =>
      schedule.name !== null && (scheduleId ? schedule.id === scheduleId : schedule.name.trim() === name?.trim()),
  );
}

/** Returns the combined request of a category's schedule `templates`, which share its `balance`. */
export function calculateScheduleAmount(
  context: CategoryContext,
  templates: TemplateOfType<'schedule'>[],
  balance: Amount,
): Amount {
  const bills = templates.flatMap((template) => {
    const schedule = findTemplateSchedule(context.getSchedules(), template);
    return schedule === undefined ? [] : createScheduledBill(context, schedule, template);
  });
  const fullBills = bills.filter(
    ({ isFull, dueDate, schedule }) => isFull && dueDate !== null && !schedule.isCompleted,
  );
  // The forecast also covers the last payment of a full bill whose schedule is completed.
  const savedBills = bills.filter(({ isFull, schedule }) => !isFull || schedule.isCompleted);
  const dueAmount = sumAmounts(fullBills, (bill) => calculateDueAmount(bill, context.month));
  if (savedBills.length === 0 || context.budgetMonth.budgetType === 'tracking') {
    return dueAmount;
  }
  const monthlyRate = Math.max(
    0,
    Math.ceil(sumAmounts(savedBills, (bill) => calculateMonthlyRate(bill, context.month))),
  );
  return dueAmount + calculateContribution(balance, forecastOutflows(context, { savedBills, fullBills }), monthlyRate);
}

/**
 * Returns the smallest amount for the first month that keeps `balance` from going negative in any month. The amount
 * either consumes a surplus, or stays constant until some month, after which `monthlyRate` is enough.
 */
function calculateContribution(balance: Amount, outflows: Amount[], monthlyRate: Amount): Amount {
  // requiredBalances[index] is the balance at the start of that month from which monthlyRate is enough.
  const requiredBalances = [0];
  for (const outflow of [...outflows].reverse()) {
    requiredBalances.unshift(Math.max(0, outflow - monthlyRate + (requiredBalances[0] ?? 0)));
  }
  const surplus = balance - (requiredBalances[0] ?? 0);
  const preferredAmounts = surplus > 0 ? [Math.max(0, monthlyRate - surplus)] : [];
  const fallbackAmounts: Amount[] = [];

  let deficit = -balance;
  let minAmount = 0;
  outflows.forEach((outflow, index) => {
    const monthCount = index + 1;
    deficit += outflow;
    minAmount = Math.max(minAmount, Math.ceil(deficit / monthCount));
    const amount = Math.max(minAmount, Math.ceil((deficit + (requiredBalances[monthCount] ?? 0)) / monthCount));
    // A constant amount that ends in a month with small bills would only postpone the saving.
    (outflow >= monthlyRate ? preferredAmounts : fallbackAmounts).push(amount);
  });
  return Math.min(...(preferredAmounts.length > 0 ? preferredAmounts : fallbackAmounts));
}
