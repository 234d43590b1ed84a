import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { toFlag } from '../../storage/database/synced-tables';
import { deleteTransaction } from './delete-transaction';
import { writeTransferLink } from './link-transfer';
import type { Transaction } from './transaction';
import { toTransactionColumns } from './transaction-draft';
import { findTransaction, getTransaction } from './transaction-queries';

export type MergeRejection =
  'accountsDiffer' | 'amountsDiffer' | 'destinationsDiffer' | 'splitLine' | 'splitAndTransfer';

/** Merges the duplicates `firstId` and `secondId`, and their transfer counterparts. A rejection writes nothing. */
export function mergeTransactions(change: Change, firstId: string, secondId: string): Result<void, MergeRejection> {
  const { database } = change;
  const first = getTransaction(database, firstId);
  const second = getTransaction(database, secondId);
  const rejection = findMergeRejection(database, first, second);
  if (rejection !== null) {
    return createRejection(rejection);
  }

  const firstCounterpart = findTransaction(database, first.transferId);
  const secondCounterpart = findTransaction(database, second.transferId);
  const retained = mergeRows(change, first, second);
  const counterpart =
    firstCounterpart && secondCounterpart
      ? mergeRows(change, firstCounterpart, secondCounterpart)
      : (firstCounterpart ?? secondCounterpart);
  if (counterpart !== null) {
    writeTransferLink(change, retained, counterpart);
  }
  return createSuccess();
}

function findMergeRejection(database: Database, first: Transaction, second: Transaction): MergeRejection | null {
  const pair = [first, second];
  if (first.accountId !== second.accountId) {
    return 'accountsDiffer';
  }
  if (first.amount !== second.amount) {
    return 'amountsDiffer';
  }
  if (pair.some(({ parentId }) => parentId !== null)) {
    return 'splitLine';
  }
  if (pair.some(({ children }) => children.length > 0) && pair.some(({ transferId }) => transferId !== null)) {
    return 'splitAndTransfer';
  }
  const counterparts = pair.flatMap(({ transferId }) => findTransaction(database, transferId) ?? []);
  if (counterparts.length < 2) {
    return null;
  }
  if (first.payeeId !== second.payeeId) {
    return 'destinationsDiffer';
  }
  return counterparts.some(({ parentId }) => parentId !== null) ? 'splitLine' : null;
}

/**
 * Fills the retained row's empty fields from the other row, joins their notes, and deletes the other row. Returns the
 * retained row as it was.
 */
function mergeRows(change: Change, first: Transaction, second: Transaction): Transaction {
  const [retained, removed] = isFirstRetained(first, second) ? [first, second] : [second, first];
  const lines = retained.children.length > 0 ? retained.children : removed.children;
  const sharedColumns = toTransactionColumns({
    date: retained.date,
    isCleared: retained.isCleared || removed.isCleared,
    isReconciled: retained.isReconciled || removed.isReconciled,
  });
  change.writeRows('transactions', [
    {
      ...sharedColumns,
      id: retained.id,
      isParent: toFlag(lines.length > 0),
      description: retained.payeeId ?? removed.payeeId,
      category: lines.length > 0 ? null : (retained.categoryId ?? removed.categoryId),
      schedule: retained.scheduleId ?? removed.scheduleId,
    },
    ...lines.map(({ id }) => ({ ...sharedColumns, id, parent_id: retained.id })),
    // Without its link, the removed row is deleted without its transfer counterpart.
    { id: removed.id, transferred_id: null },
  ]);
  appendNotes(change, retained.id, removed.notes);
  for (const removedLine of removed.children.filter((line) => !lines.includes(line))) {
    const target = lines.find(({ amount }) => amount === removedLine.amount) ?? retained;
    appendNotes(change, target.id, removedLine.notes);
  }
  deleteTransaction(change, removed.id);
  return retained;
}

/** Adds `addedNotes` to the notes of row `transactionId`. When one text contains the other, the longer one is kept. */
function appendNotes(change: Change, transactionId: string, addedNotes: string | null): void {
  const { notes } = getTransaction(change.database, transactionId);
  if (!addedNotes || (notes && containsWords(notes, addedNotes))) {
    return;
  }
  const joinedNotes = !notes || containsWords(addedNotes, notes) ? addedNotes : `${notes} ${addedNotes}`;
  change.updateRow('transactions', transactionId, { notes: joinedNotes });
}

/** Returns whether `text` contains `words` as whole words, so "#trips" does not contain "#trip". */
function containsWords(text: string, words: string): boolean {
  return ` ${text} `.includes(` ${words} `);
}

/**
 * Returns whether `first` is kept. Actual prefers a row from bank sync, then from a file import, then the earlier one.
 */
function isFirstRetained(first: Transaction, second: Transaction): boolean {
  for (const field of ['importedId', 'importedPayee'] as const) {
    if (Boolean(first[field]) !== Boolean(second[field])) {
      return Boolean(first[field]);
    }
  }
  return first.date < second.date;
}
