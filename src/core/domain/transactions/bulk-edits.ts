// Each command writes in one batch what `updateTransaction` would write row by row, and skips ids that are not live.
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { listTransferPayees } from '../payees/payee-queries';
import { getCategorySide } from './category-side';
import { listParentAndSplitLines, listTransactionsById, listWholeTransactions } from './list-transactions-by-id';
import type { Transaction } from './transaction';
import { listSameDateCounterparts } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';

/** A transfer is skipped, because a new payee or account would delete or change its counterpart. */
export interface BulkEditTargets {
  transactions: Transaction[];
  skippedTransferCount: number;
}

/** Returns the transactions and split lines that `setTransactionPayees` changes. */
export function getPayeeTargets(database: Database, transactionIds: string[]): BulkEditTargets {
  return excludeTransfers(database, listTransactionsById(database, transactionIds), listRowsWithSamePayee);
}

/** Returns the transactions that `moveTransactions` moves. The id of a split line stands for its whole split. */
export function getMoveTargets(database: Database, transactionIds: string[], accountId: string): BulkEditTargets {
  const transactions = listWholeTransactions(database, transactionIds).filter((row) => row.accountId !== accountId);
  return excludeTransfers(database, transactions, listParentAndSplitLines);
}

/** Sets the ordinary payee `payeeId`, also on the split lines that had their parent's payee. */
export function setTransactionPayees(change: Change, transactionIds: string[], payeeId: string): void {
  validateTransactionPatch(change.database, { payeeId });
  const rows = getPayeeTargets(change.database, transactionIds).transactions.flatMap(listRowsWithSamePayee);
  change.writeRows(
    'transactions',
    listDistinctIds(rows).map((id) => ({ id, description: payeeId })),
  );
}

/** The id of a split line changes the date of its whole split. */
export function setTransactionDates(change: Change, transactionIds: string[], date: CalendarDate): void {
  validateTransactionPatch(change.database, { date });
  const rows = listWholeTransactions(change.database, transactionIds).flatMap(listParentAndSplitLines);
  const ids = listDistinctIds([...rows, ...listSameDateCounterparts(change.database, rows)]);
  change.writeRows(
    'transactions',
    ids.map((id) => ({ id, date: toStoredDate(date) })),
  );
}

/** As in Actual, a moved transaction is no longer reconciled, and has no category in an off-budget account. */
export function moveTransactions(change: Change, transactionIds: string[], accountId: string): void {
  const { database } = change;
  validateTransactionPatch(database, { accountId });
  const category = getCategorySide(database, accountId, null) === 'own' ? undefined : null;
  const rows = getMoveTargets(database, transactionIds, accountId).transactions.flatMap(listParentAndSplitLines);
  change.writeRows(
    'transactions',
    rows.map(({ id }) => ({ id, acct: accountId, category, reconciled: 0 })),
  );
}

function excludeTransfers(
  database: Database,
  candidates: Transaction[],
  listChangedRows: (transaction: Transaction) => Transaction[],
): BulkEditTargets {
  const transferPayees = listTransferPayees(database);
  const isTransfer = (row: Transaction): boolean =>
    row.transferId !== null || transferPayees.some(({ id }) => id === row.payeeId);
  const transactions = candidates.filter((candidate) => !listChangedRows(candidate).some(isTransfer));
  return { transactions, skippedTransferCount: candidates.length - transactions.length };
}

function listRowsWithSamePayee(transaction: Transaction): Transaction[] {
  return listParentAndSplitLines(transaction).filter((row) => row.payeeId === transaction.payeeId);
}

function listDistinctIds(rows: Transaction[]): string[] {
  return [...new Set(rows.map(({ id }) => id))];
}
