import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { negateAmount } from '../../foundation/money/amount';
import type { TransactionFields } from '../transactions/transaction';
import type { SplitLineDraft } from '../transactions/transaction-draft';
import type { PendingStatus } from './list-schedule-states';

/** One occurrence of a schedule: a preview after the rules, or a saved transaction when `status` is `paid`. */
export interface ScheduledTransaction extends Pick<
  TransactionFields,
  'date' | 'amount' | 'payeeId' | 'categoryId' | 'notes'
> {
  id: string;
  scheduleId: string;
  /** Shown instead of the payee. */
  name: string | null;
  /** Empty when the schedule has no account. */
  accountId: string;
  /** The schedule's own date. A rule can give the transaction another `date`. */
  occurrenceDate: CalendarDate;
  status: PendingStatus | 'paid';
  isEstimate: boolean;
  children: SplitLineDraft[];
  /** Set when a rule has an action that this app could not run. */
  hasSkippedAction?: true;
}

const TRANSFER_PAYEES_SQL =
  'SELECT id, transfer_acct AS accountId FROM payees WHERE transfer_acct IS NOT NULL AND tombstone = 0';

/** Returns a function that lists a transaction and the counterpart of each of its transfers. */
export function createSideLister(database: Database): (transaction: ScheduledTransaction) => ScheduledTransaction[] {
  const transferPayees = database.selectRows<{ id: string; accountId: string }>(TRANSFER_PAYEES_SQL);
  return (transaction) => {
    const lines = transaction.children.length > 0 ? transaction.children : [transaction];
    const counterparts = lines.flatMap((line, index) => {
      const accountId = transferPayees.find(({ id }) => id === line.payeeId)?.accountId;
      if (accountId === undefined) {
        return [];
      }
      return {
        ...transaction,
        id: `${transaction.id}/${index}`,
        accountId,
        amount: negateAmount(line.amount),
        payeeId: transferPayees.find((payee) => payee.accountId === transaction.accountId)?.id ?? null,
        categoryId: line.categoryId ?? null,
        children: [],
      };
    });
    return [transaction, ...counterparts];
  };
}
