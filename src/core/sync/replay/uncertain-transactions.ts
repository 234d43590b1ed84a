import type { Budget } from '../../changes/budget';
import { commitChange } from '../../changes/commit-change';
import { formatCount } from '../../encoding/format-count';
import { getHistoryDetails } from '../../history/get-history-details';
import { readStoredRow } from '../../history/read-stored-row';
import { deleteTransactions } from '../../transactions/bulk-commands';
import { listOwnRows, listTransactionsById } from '../../transactions/list-transactions-by-id';
import type { Transaction } from '../../transactions/transaction';
import type { PastChange } from './list-replay-candidates';
import type { RefusedChange } from './replay-report';

/** A reset removes no row from these tables, so a missing row proves that its change was never received. */
const UNPURGED_TABLES = ['category_mapping', 'payee_locations', 'payee_mapping'];

/**
 * A reset purges deleted rows. When the download lacks a synced transaction, the resetting device has either never
 * received it or deleted it, and only the user knows which. Such a transaction is replayed with its later edits and then
 * deleted, so that it changes no balance until the user undoes that deletion.
 */
export class UncertainTransactions {
  private readonly newBudget: Budget;
  private readonly missingIds = new Set<string>();
  private readonly uncertainIdsByChange = new Map<PastChange, string[]>();
  private hasUnreceivedChange = false;

  constructor(newBudget: Budget) {
    this.newBudget = newBudget;
  }

  /** Call it for each change, oldest first, before the change is replayed. */
  inspectChange(pastChange: PastChange): void {
    const missingRows = pastChange.rowChanges.filter(
      ({ table, rowId }) => !('id' in readStoredRow(this.newBudget.database, table, rowId)),
    );
    // A row that this change itself deleted is expected to be missing.
    const transactionIds = missingRows
      .filter(
        ({ table, cells }) =>
          table === 'transactions' && !cells.some(({ column, value }) => column === 'tombstone' && value === 1),
      )
      .map(({ rowId }) => rowId);
    transactionIds.forEach((id) => this.missingIds.add(id));
    // Changes reach other devices in order, so no change after an unreceived one was received.
    this.hasUnreceivedChange ||=
      pastChange.isSynced && missingRows.some(({ table }) => UNPURGED_TABLES.includes(table));
    if (pastChange.isSynced && !this.hasUnreceivedChange && transactionIds.length > 0) {
      this.uncertainIdsByChange.set(pastChange, transactionIds);
    }
  }

  /** Call it after the replay. Returns one entry for each change whose transactions were deleted. */
  deleteTransactions(): RefusedChange[] {
    const { database } = this.newBudget;
    return [...this.uncertainIdsByChange].flatMap(([{ description, timeMs }, uncertainIds]): RefusedChange[] => {
      const ids = listTransactionsById(database, uncertainIds)
        .filter((transaction) => this.isWhollyMissing(transaction))
        .map(({ id }) => id);
      const { historyEntryId } = commitChange(
        this.newBudget,
        `Left out ${formatCount(ids.length, 'transaction')} after a reset`,
        (change) => deleteTransactions(change, ids),
      );
      if (historyEntryId === null) {
        return [];
      }
      const details = getHistoryDetails(database, historyEntryId);
      return [{ description, timeMs, reason: 'possiblyDeleted', details, deletionEntryId: historyEntryId }];
    });
  }

  /** False for a new split line or transfer side of a transaction that the download has. */
  private isWhollyMissing(transaction: Transaction): boolean {
    return (
      transaction.parentId === null &&
      listOwnRows(transaction).every(({ transferId }) => transferId === null || this.missingIds.has(transferId))
    );
  }
}
