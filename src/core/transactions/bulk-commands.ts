// Each command writes its rows in one batch, and skips ids that are no longer live.
import type { Change } from '../changes/change';
import type { Database } from '../database/database';
import { parseTags } from '../encoding/parse-tags';
import { getCategorySide } from './category-side';
import { listCounterparts, listOwnRows, listTransactionsById, listWholeTransactions } from './list-transactions-by-id';
import type { Transaction } from './transaction';
import { deleteTransferCounterpart } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';

/** The largest number of transactions that one change can write without a noticeable pause. */
export const MAX_BULK_TRANSACTION_COUNT = 500;

/** The ids of the rows that hold the transactions' categories. Splits and transfers within the budget have none. */
export function listCategoryRowIds(database: Database, transactions: Transaction[]): string[] {
  const { own = [], counterpart = [] } = Object.groupBy(transactions, ({ accountId, payeeId, children }) =>
    children.length > 0 ? 'none' : getCategorySide(database, accountId, payeeId),
  );
  return [...new Set([...own, ...listCounterparts(database, counterpart)].map((row) => row.id))];
}

export function categorizeTransactions(change: Change, transactionIds: string[], categoryId: string | null): void {
  const { database } = change;
  validateTransactionPatch(database, { categoryId });
  const rowIds = listCategoryRowIds(database, listTransactionsById(database, transactionIds));
  const updates = rowIds.map((id) => ({ id, category: categoryId }));
  change.writeRows('transactions', updates);
}

/** Appends `#tagName` to the notes, on both sides of a transfer. It never creates a `tags` row, which could stop sync. */
export function tagTransactions(change: Change, transactionIds: string[], tagName: string): void {
  const counterpartIds = listTransactionsById(change.database, transactionIds).flatMap((row) => row.transferId ?? []);
  const updates = listTransactionsById(change.database, [...transactionIds, ...counterpartIds])
    .filter(({ notes }) => !parseTags(notes).includes(tagName))
    .map(({ id, notes }) => ({ id, notes: notes ? `${notes} #${tagName}` : `#${tagName}` }));
  change.writeRows('transactions', updates);
}

/** Deletes split lines and transfer counterparts too. The id of a split line deletes its whole split. */
export function deleteTransactions(change: Change, transactionIds: string[]): void {
  const rows = listWholeTransactions(change.database, transactionIds).flatMap(listOwnRows);
  rows.forEach((row) => deleteTransferCounterpart(change, row));
  const updates = rows.map(({ id }) => ({ id, tombstone: 1 as const }));
  change.writeRows('transactions', updates);
}
