import { addCalendarDays, toStoredDate } from '../../../src/core/foundation/dates/calendar-date';
import { getDateInMonth } from '../../../src/core/foundation/dates/get-date-in-month';
import { getMonth } from '../../../src/core/foundation/dates/month';
import { AMOUNT_SCALE } from '../../../src/core/foundation/money/amount';
import type { ScheduleAmountCondition } from '../../../src/core/domain/schedules/schedule';
import { createRecurrence } from '../../../src/core/domain/schedules/schedule-draft';
import { MONTHLY_TRANSACTIONS } from '../household-plan';
import type { SeedContext } from '../seed-context';

const NAMES_BY_PAYEE: Record<string, string> = {
  'Northfield Payroll': 'Paycheck',
  'Maple Court Apartments': 'Rent',
  'Keystone Insurance': 'Car Insurance',
  'City Power': 'Power Bill',
};

const LINKED_DAY_COUNT = 92;

interface SeedSchedule extends Omit<(typeof MONTHLY_TRANSACTIONS)[number], 'amount'> {
  amountCondition: ScheduleAmountCondition;
}

/** Adds the card's billing cycle, a schedule for each monthly transaction, and one bill that is due today. */
export async function seedFeature(context: SeedContext): Promise<void> {
  const { engine, today, getId } = context;
  for (const { amount, ...fields } of MONTHLY_TRANSACTIONS) {
    await addSchedule(context, { ...fields, amountCondition: { op: 'is', value: Math.round(amount * AMOUNT_SCALE) } });
  }
  await addSchedule(context, {
    day: Number(today.slice(8)),
    account: 'Checking',
    payee: 'City Power',
    category: 'Electricity',
    amountCondition: { op: 'isbetween', value: { num1: -13200, num2: -8800 } },
  });
  await engine.callHandler('preferences/save', {
    id: `budgetclient:credit_card:${await getId('accounts', 'Credit Card')}`,
    value: JSON.stringify({ statementDay: 28, dueDay: 26 }),
  });
}

async function addSchedule(context: SeedContext, schedule: SeedSchedule): Promise<void> {
  const { engine, today, getId, getTransferPayeeId } = context;
  const { day, account, payee = '', transferTo, category, amountCondition } = schedule;
  const payeeId = await (transferTo === undefined ? getId('payees', payee) : getTransferPayeeId(transferTo));
  const accountId = await getId('accounts', account);
  const startDate = getDateInMonth(getMonth(today), day);
  const conditions = [
    { field: 'payee', op: 'is', value: payeeId },
    { field: 'account', op: 'is', value: accountId },
    { field: 'date', op: 'isapprox', value: createRecurrence(startDate) },
    { field: 'amount', ...amountCondition },
  ];
  // Nothing posts today, so opening the sample budget changes no balance.
  const fields = { name: NAMES_BY_PAYEE[payee], posts_transaction: account === 'Credit Card' && startDate !== today };
  const scheduleId = await engine.callHandler<string>('schedule/create', { schedule: fields, conditions });

  if (category !== undefined) {
    const [row] = await engine.selectRows<{ rule: string }>('SELECT rule FROM schedules WHERE id = ?', [scheduleId]);
    const actions = [
      { op: 'link-schedule', value: scheduleId },
      { op: 'set', field: 'category', value: await getId('categories', category) },
    ];
    await engine.callHandler('rule-update', { id: row?.rule, stage: null, conditionsOp: 'and', conditions, actions });
  }
  if (amountCondition.op === 'is') {
    const rows = await engine.selectRows<{ id: string }>(
      'SELECT id FROM transactions WHERE acct = ? AND description = ? AND date >= ? AND tombstone = 0',
      [accountId, payeeId, toStoredDate(addCalendarDays(today, -LINKED_DAY_COUNT))],
    );
    const updated = rows.map(({ id }) => ({ id, schedule: scheduleId }));
    await engine.callHandler('transactions-batch-update', { updated, runTransfers: false });
  }
}
