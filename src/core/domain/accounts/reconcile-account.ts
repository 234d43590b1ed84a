import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { createBatchCommitter, type CommittedChange } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { toCalendarDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import { limitBulkSelection } from '../transactions/limit-bulk-selection';
import { listRegisterTransactions } from '../registers/list-register-transactions';
import { runRulesOnDraft } from '../transactions/run-rules-on-draft';
import { setTransactionStatus } from '../transactions/transaction-status';
import { addTransaction } from '../transactions/add-transaction';
import { listAccounts } from './list-accounts';

interface Statement {
  accountId: string;
  balance: Amount;
}

type ReconcileResult = Result<void, 'balanceDiffers'>;

/** Adds a cleared transaction for `difference`, dated today. Returns its id, or null when a rule deleted it. */
export function createReconcileAdjustment(change: Change, accountId: string, difference: Amount): string | null {
  const draft = {
    accountId,
    date: change.today,
    amount: difference,
    notes: 'Reconciliation balance adjustment',
    isCleared: true,
  };
  const ruleResult = runRulesOnDraft(change.database, draft, change.today);
  return ruleResult.isDeleted ? null : addTransaction(change, ruleResult);
}

/**
 * Locks the account's cleared transactions and stores the time, unless its cleared balance differs from the
 * statement's. A first reconciliation can cover more transactions than one change may write, so it commits chunks.
 */
export async function reconcileAccount(
  budget: Budget,
  description: ChangeDescription,
  statement: Statement,
): Promise<CommittedChange<ReconcileResult>> {
  const { database } = budget;
  const commitChunk = createBatchCommitter(budget, description);
  const filter = { accountId: statement.accountId, status: 'cleared' } as const;
  const clearedRows = await listRegisterTransactions(database, undefined, filter);
  const idsOldestFirst = clearedRows.map((row) => row.id).reverse();
  let chunkIds = limitBulkSelection(database, idsOldestFirst);
  while (chunkIds.length < idsOldestFirst.length && isBalanced(database, statement)) {
    commitChunk((change) => lockTransactions(change, statement, chunkIds));
    idsOldestFirst.splice(0, chunkIds.length);
    await yieldToEventLoop();
    chunkIds = limitBulkSelection(database, idsOldestFirst);
  }
  return commitChunk((change) => finishReconciliation(change, statement, idsOldestFirst));
}

/** Locks the transactions and stores the time, unless the cleared balance differs from the statement's. */
function finishReconciliation(change: Change, statement: Statement, transactionIds: string[]): ReconcileResult {
  if (!isBalanced(change.database, statement)) {
    return createRejection('balanceDiffers');
  }
  lockTransactions(change, statement, transactionIds);
  change.updateRow('accounts', statement.accountId, { last_reconciled: String(change.time) });
  return createSuccess();
}

export function findLastReconciledDate(database: Database, accountId: string): CalendarDate | null {
  const sql = 'SELECT last_reconciled AS time FROM accounts WHERE id = ?';
  const timeText = database.selectRow<{ time: string | null }>(sql, [accountId])?.time ?? '';
  return /^\d{1,14}$/.test(timeText) ? toCalendarDate(Number(timeText)) : null;
}

function isBalanced(database: Database, { accountId, balance }: Statement): boolean {
  return listAccounts(database).some((account) => account.id === accountId && account.clearedBalance === balance);
}

/** Marks `transactionIds` as reconciled, except those that a sync has uncleared or moved since they were read. */
function lockTransactions(change: Change, { accountId }: Statement, transactionIds: string[]): void {
  const clearedRows = change.database.selectRows<{ id: string }>(
    `SELECT id FROM client_live_transactions
     WHERE id IN (${VALUE_LIST_SQL}) AND +accountId = ? AND isCleared = 1`,
    [JSON.stringify(transactionIds), accountId],
  );
  const clearedIds = clearedRows.map((row) => row.id);
  setTransactionStatus(change, clearedIds, 'reconciled');
}

/** Returns the part of the cleared balance of `accountId` that is dated after `date`. */
export function sumClearedAfter(database: Database, accountId: string, date: CalendarDate): Amount {
  const sql = `SELECT CAST(total(amount) AS INTEGER) AS amount FROM client_live_transactions
    WHERE accountId = ? AND date > ? AND isChild = 0 AND isCleared = 1`;
  return database.selectRow<{ amount: Amount }>(sql, [accountId, toStoredDate(date)])?.amount ?? 0;
}
