import { addCalendarDays, toLocalDate, toStoredDate } from '../../../src/core/foundation/dates/calendar-date';
import type { SeedContext } from '../seed-context';

const STATEMENT_AGE_DAYS = 10;

/** Reconciles the bank accounts with recent statements. */
export async function seedFeature({ engine, today, getId }: SeedContext): Promise<void> {
  const statementDate = addCalendarDays(today, -STATEMENT_AGE_DAYS);
  for (const name of ['Checking', 'Credit Card', 'Savings']) {
    const accountId = await getId('accounts', name);
    const rows = await engine.selectRows<{ id: string }>(
      'SELECT id FROM v_transactions WHERE account = ? AND date <= ?',
      [accountId, toStoredDate(statementDate)],
    );
    await engine.callHandler('transactions-batch-update', {
      updated: rows.map(({ id }) => ({ id, cleared: true, reconciled: true })),
      runTransfers: false,
    });
    await engine.callHandler('account-update', {
      id: accountId,
      name,
      last_reconciled: String(toLocalDate(statementDate).getTime()),
    });
  }
}
