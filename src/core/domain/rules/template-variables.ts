import type { Database } from '../../storage/database/database';
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import type { TemplateVariables } from './interpreters/compile-template';
import type { RuleLookups } from './rule-lookups';
import type { RuleTransaction } from './rule-transaction';

/** What an action can read besides the row that it changes. */
export interface ActionContext {
  database: Database;
  lookups: RuleLookups;
  today: CalendarDate;
  /** The transaction before any rule ran. */
  original: RuleTransaction;
  /** Set while an action changes a split line. */
  parent?: RuleTransaction;
}

/** Returns the variables of a template, under Actual's names. Amounts are stored integers. */
export function getTemplateVariables(transaction: RuleTransaction, context: ActionContext): TemplateVariables {
  const { database, today, original, parent } = context;
  let balance: Amount | undefined;
  return {
    id: transaction.id,
    account: transaction.accountId,
    date: transaction.date,
    amount: transaction.amount,
    payee: transaction.payeeId,
    payee_name: transaction.payeeName,
    category: transaction.categoryId,
    notes: transaction.notes,
    cleared: transaction.isCleared,
    reconciled: transaction.isReconciled,
    imported_id: transaction.importedId,
    imported_payee: transaction.importedPayee,
    schedule: transaction.scheduleId,
    today,
    parent_amount: parent?.amount,
    parent_notes: parent?.notes,
    parent_imported_payee: parent?.importedPayee,
    parent_payee: parent?.payeeId,
    parent_account: parent?.accountId,
    // A getter, so that the query runs only for a template that reads the balance.
    get balance() {
      return (balance ??= getBalanceBefore(database, original));
    },
  };
}

/** Returns the account's balance before a transaction: the stored sum minus the later rows, which are usually few. */
export function getBalanceBefore(database: Database, { id, accountId, date, sortOrder }: RuleTransaction): Amount {
  const storedDate = toStoredDate(date);
  const row = database.selectRow<{ balance: Amount }>(
    `SELECT leaf_balance - (
       SELECT IFNULL(SUM(amount), 0) FROM client_live_transactions
       WHERE accountId = account_id AND isParent = 0 AND date >= ?
         AND (date > ? OR id = ? OR sortOrder >= IFNULL(?, (SELECT sort_order FROM transactions WHERE id = ?)))
     ) AS balance
     FROM client_account_sums WHERE account_id = ?`,
    [storedDate, storedDate, id, sortOrder, id, accountId],
  );
  return row?.balance ?? 0;
}
