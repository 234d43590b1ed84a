import type { Change } from '../../core/storage/changes/change';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { restorePrepaidDates } from '../../core/domain/schedules/restore-prepaid-dates';
import {
  categorizeTransactions,
  deleteTransactions,
  listCategoryRowIds,
  tagTransactions,
} from '../../core/domain/transactions/bulk-commands';
import { linkTransfer } from '../../core/domain/transactions/link-transfer';
import {
  countReconciledTransactions,
  listWholeTransactions,
} from '../../core/domain/transactions/list-transactions-by-id';
import { mergeTransactions } from '../../core/domain/transactions/merge-transactions';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { getTransactionStatus, setTransactionStatus } from '../../core/domain/transactions/transaction-status';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { Confirmation } from '../../ui/controls/controls';
import { showRejection, type Rejection } from './show-rejection';

const SPLIT_DELETION_CONFIRMATION: Confirmation = {
  title: 'Delete the whole split?',
  message: 'Its other lines are deleted too. To remove one line, open the transaction.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Each action resolves to false when the user cancels it, or when it is refused or fails. */
interface TransactionActions {
  setCategory: (categoryId: string | null) => Promise<boolean>;
  addTag: (tagName: string) => Promise<boolean>;
  /** Clears the uncleared transactions. When there are none, it unclears all. */
  toggleCleared: () => Promise<boolean>;
  unlockAll: () => Promise<boolean>;
  deleteAll: () => Promise<boolean>;
  mergePair: () => Promise<boolean>;
  linkPair: () => Promise<boolean>;
}

/** The commands for one row or a selection. Each asks before it changes a reconciled transaction, and offers Undo. */
export function useTransactionActions(transactions: Transaction[]): TransactionActions {
  const { database } = useBudgetSession().budget;
  const { confirmAction } = useServices().controls;
  const runUndoableCommand = useUndoableCommand();
  const ids = transactions.map((transaction) => transaction.id);
  const countText = formatCount(ids.length, 'transaction');

  async function runAction(
    confirmLabel: string,
    description: string,
    command: (change: Change) => Rejection | null | void,
    reconciledCount = countReconciledTransactions(database, transactions),
  ): Promise<boolean> {
    const title = `Change ${formatCount(reconciledCount, 'reconciled transaction')}?`;
    const message = 'The account may no longer match the statement that you reconciled it with.';
    if (reconciledCount > 0 && !(await confirmAction({ title, message, confirmLabel }))) {
      return false;
    }
    const committedChange = runUndoableCommand(description, command);
    return committedChange?.result ? showRejection(committedChange.result) : committedChange !== null;
  }

  async function runPairAction(
    confirmLabel: string,
    description: string,
    command: (change: Change, firstId: string, secondId: string) => Rejection | null,
  ): Promise<boolean> {
    const [firstId, secondId, ...otherIds] = ids;
    return firstId === undefined || secondId === undefined || otherIds.length > 0
      ? showRejection('notTwoTransactions')
      : runAction(confirmLabel, description, (change) => command(change, firstId, secondId));
  }

  async function setCategory(categoryId: string | null): Promise<boolean> {
    const rowCount = listCategoryRowIds(database, ids).length;
    const description = `Categorized ${formatCount(rowCount, 'transaction')}`;
    return rowCount === 0
      ? showRejection('nothingToCategorize')
      : runAction('Categorize', description, (change) => categorizeTransactions(change, ids, categoryId));
  }

  // Each side of a transfer has its own status, so a reconciled counterpart is not counted here.
  function toggleCleared(): Promise<boolean> {
    const { uncleared = [], reconciled = [] } = Object.groupBy(transactions, getTransactionStatus);
    if (uncleared.length === 0) {
      const unclearAll = (change: Change): void => setTransactionStatus(change, ids, 'uncleared');
      return runAction('Unclear', `Uncleared ${countText}`, unclearAll, reconciled.length);
    }
    const unclearedIds = uncleared.map((transaction) => transaction.id);
    const description = `Cleared ${formatCount(unclearedIds.length, 'transaction')}`;
    return runAction('Clear', description, (change) => setTransactionStatus(change, unclearedIds, 'cleared'), 0);
  }

  async function deleteAll(): Promise<boolean> {
    const hasSplitLine = transactions.some((transaction) => transaction.parentId !== null);
    if (hasSplitLine && !(await confirmAction(SPLIT_DELETION_CONFIRMATION))) {
      return false;
    }
    const wholeTransactions = listWholeTransactions(database, ids);
    return runAction(
      'Delete',
      `Deleted ${formatCount(wholeTransactions.length, 'transaction')}`,
      (change) => {
        deleteTransactions(change, ids);
        restorePrepaidDates(change);
      },
      countReconciledTransactions(database, wholeTransactions),
    );
  }

  return {
    setCategory,
    addTag: (tagName) => runAction('Tag', `Tagged ${countText}`, (change) => tagTransactions(change, ids, tagName)),
    toggleCleared,
    unlockAll: () =>
      runAction(
        'Unlock',
        `Unlocked ${countText}`,
        (change) => setTransactionStatus(change, ids, 'cleared'),
        ids.length,
      ),
    deleteAll,
    mergePair: () => runPairAction('Merge', `Merged ${countText}`, mergeTransactions),
    linkPair: () => runPairAction('Link', `Linked ${countText} as a transfer`, linkTransfer),
  };
}
