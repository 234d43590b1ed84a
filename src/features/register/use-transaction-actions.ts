import { getAccount } from '../../core/domain/accounts/list-accounts';
import { findOrCreatePayee } from '../../core/domain/payees/create-payee';
import { deleteTransactionsAndRestoreDates } from '../../core/domain/schedules/restore-prepaid-dates';
import {
  categorizeTransactions,
  listCategoryRowIds,
  tagTransactions,
} from '../../core/domain/transactions/bulk-commands';
import {
  getMoveTargets,
  getPayeeTargets,
  moveTransactions,
  setTransactionDates,
  setTransactionPayees,
  type BulkEditTargets,
} from '../../core/domain/transactions/bulk-edits';
import { linkTransfer, type LinkRejection } from '../../core/domain/transactions/link-transfer';
import {
  countReconciledTransactions,
  listParentAndSplitLines,
  listWholeTransactions,
} from '../../core/domain/transactions/list-transactions-by-id';
import { mergeTransactions, type MergeRejection } from '../../core/domain/transactions/merge-transactions';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { getTransactionStatus, setTransactionStatus } from '../../core/domain/transactions/transaction-status';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Result } from '../../core/foundation/errors/result';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import type { Confirmation } from '../../ui/controls/controls';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';

type ActionRejection =
  MergeRejection | LinkRejection | 'notTwoTransactions' | 'nothingToCategorize' | 'onlyTransfers' | 'alreadyInAccount';

const REJECTION_TEXTS: Record<ActionRejection, LazyText> = {
  notTwoTransactions: (t) => t('Select exactly two transactions.'),
  nothingToCategorize: (t) =>
    t('Splits, off-budget transactions and transfers within the budget don’t take a category.'),
  onlyTransfers: (t) => t('To change the payee or account of a transfer, open it.'),
  alreadyInAccount: (t) => t('Everything you selected is already in that account.'),
  accountsDiffer: (t) => t('To merge, both transactions must be in the same account.'),
  amountsDiffer: (t) => t('To merge, both transactions must have the same amount.'),
  destinationsDiffer: (t) => t('Transfers to different accounts can’t be merged.'),
  splitLine: (t) => t('A line of a split, or a transfer from one, can’t be merged.'),
  splitAndTransfer: (t) => t('A split can’t be merged with a transfer.'),
  alreadyTransfer: (t) => t('One of these is already a transfer.'),
  sameAccount: (t) => t('A transfer needs two different accounts.'),
  amountsNotOpposite: (t) => t('A transfer needs an outflow and an inflow of the same amount.'),
  split: (t) => t('A split can’t be linked as a transfer.'),
};

/** Shows `rejection` in a toast. Returns false, which is the result of a rejected action. */
function showRejection(t: Translator, rejection: ActionRejection): false {
  showErrorToast(REJECTION_TEXTS[rejection](t));
  return false;
}

function describeSkippedTransfers(t: Translator, { skippedTransferCount: count }: BulkEditTargets): string | false {
  return (
    count > 0 &&
    t('{{count}} transfers stay as they are.', { count, defaultValue_one: '{{count}} transfer stays as it is.' })
  );
}

/** Each action resolves to false when the user cancels it, or when it is rejected or fails. */
export interface TransactionActions {
  setCategory: (categoryId: string | null) => Promise<boolean>;
  addTag: (tagName: string) => Promise<boolean>;
  /** Creates the payee when it is given by `name`. */
  setPayee: (payee: { id: string } | { name: string }) => Promise<boolean>;
  setDate: (date: CalendarDate) => Promise<boolean>;
  moveToAccount: (accountId: string) => Promise<boolean>;
  /** Clears the uncleared transactions. When there are none, it unclears all. */
  toggleCleared: () => Promise<boolean>;
  unlockAll: () => Promise<boolean>;
  deleteAll: () => Promise<boolean>;
  mergePair: () => Promise<boolean>;
  linkPair: () => Promise<boolean>;
}

/**
 * Returns the commands for one row or a selection. Each asks before it changes a reconciled transaction, and offers
 * Undo.
 */
export function useTransactionActions(transactions: Transaction[]): TransactionActions {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  const confirmAction = useConfirmAction();
  const { runUndoableCommand } = useBudgetCommands();
  const ids = transactions.map((transaction) => transaction.id);
  const count = ids.length;
  const hasSplitLine = transactions.some((transaction) => transaction.parentId !== null);

  async function runAction(
    confirmLabel: string,
    description: ChangeDescription,
    command: (change: Change) => Result<void, ActionRejection> | void,
    reconciledCount = countReconciledTransactions(database, transactions),
  ): Promise<boolean> {
    const title = t('Change {{count}} reconciled transactions?', {
      count: reconciledCount,
      defaultValue_one: 'Change {{count}} reconciled transaction?',
    });
    const message = t('The account may no longer match the statement that you reconciled it with.');
    if (reconciledCount > 0 && !(await confirmAction({ title, message, confirmLabel }))) {
      return false;
    }
    const committedChange = runUndoableCommand(description, command);
    const result = committedChange?.result;
    return result && !result.isOk ? showRejection(t, result.rejection) : committedChange !== null;
  }

  async function runPairAction(
    confirmLabel: string,
    description: ChangeDescription,
    command: (change: Change, firstId: string, secondId: string) => Result<void, ActionRejection>,
  ): Promise<boolean> {
    const [firstId, secondId, ...otherIds] = ids;
    return firstId === undefined || secondId === undefined || otherIds.length > 0
      ? showRejection(t, 'notTwoTransactions')
      : runAction(confirmLabel, description, (change) => command(change, firstId, secondId));
  }

  async function setCategory(categoryId: string | null): Promise<boolean> {
    const rowCount = listCategoryRowIds(database, ids).length;
    const description: ChangeDescription = { type: 'categorizeTransactions', count: rowCount };
    return rowCount === 0
      ? showRejection(t, 'nothingToCategorize')
      : runAction(t('Categorize'), description, (change) => categorizeTransactions(change, ids, categoryId));
  }

  /** Asks before an edit that has any of `sideEffects`. */
  async function confirmSideEffects(title: string, sideEffects: (string | false)[]): Promise<boolean> {
    const message = sideEffects.filter((text) => text !== false).join('\n\n');
    return message === '' || confirmAction({ title, message, confirmLabel: t('Continue') });
  }

  async function setPayee(payee: { id: string } | { name: string }): Promise<boolean> {
    const targets = getPayeeTargets(database, ids);
    if (targets.transactions.length === 0) {
      return showRejection(t, 'onlyTransfers');
    }
    const title = t('Change Payee');
    const writePayee = (change: Change): void =>
      setTransactionPayees(change, ids, 'id' in payee ? payee.id : findOrCreatePayee(change, payee.name));
    return (
      (await confirmSideEffects(title, [describeSkippedTransfers(t, targets)])) &&
      runAction(
        title,
        { type: 'setTransactionPayees', count: targets.transactions.length },
        writePayee,
        countReconciledTransactions(database, targets.transactions),
      )
    );
  }

  async function setDate(date: CalendarDate): Promise<boolean> {
    const title = t('Change Date');
    const description: ChangeDescription = {
      type: 'setTransactionDates',
      count: listWholeTransactions(database, ids).length,
    };
    return (
      (await confirmSideEffects(title, [hasSplitLine && t('The other lines of a split change too.')])) &&
      runAction(title, description, (change) => setTransactionDates(change, ids, date))
    );
  }

  async function moveToAccount(accountId: string): Promise<boolean> {
    const targets = getMoveTargets(database, ids, accountId);
    if (targets.transactions.length === 0) {
      return showRejection(t, targets.skippedTransferCount > 0 ? 'onlyTransfers' : 'alreadyInAccount');
    }
    const { name, isOffBudget } = getAccount(database, accountId);
    const hasCategory = targets.transactions.flatMap(listParentAndSplitLines).some((row) => row.categoryId !== null);
    const title = t('Move to Account');
    const isConfirmed = await confirmSideEffects(title, [
      describeSkippedTransfers(t, targets),
      hasSplitLine && t('The other lines of a split change too.'),
      isOffBudget && hasCategory && t('{{name}} is off budget, so the categories are removed.', { name }),
    ]);
    return (
      isConfirmed &&
      runAction(
        title,
        { type: 'moveTransactions', count: targets.transactions.length, name },
        (change) => moveTransactions(change, ids, accountId),
        countReconciledTransactions(database, targets.transactions),
      )
    );
  }

  // Each side of a transfer has its own status, so a reconciled counterpart is not counted here.
  function toggleCleared(): Promise<boolean> {
    const { uncleared = [], reconciled = [] } = Object.groupBy(transactions, getTransactionStatus);
    if (uncleared.length === 0) {
      const unclearAll = (change: Change): void => setTransactionStatus(change, ids, 'uncleared');
      return runAction(t('Mark Uncleared'), { type: 'unclearTransactions', count }, unclearAll, reconciled.length);
    }
    const unclearedIds = uncleared.map((transaction) => transaction.id);
    const description: ChangeDescription = { type: 'clearTransactions', count: unclearedIds.length };
    return runAction(
      t('Mark Cleared'),
      description,
      (change) => setTransactionStatus(change, unclearedIds, 'cleared'),
      0,
    );
  }

  async function deleteAll(): Promise<boolean> {
    const confirmation: Confirmation = {
      title: t('Delete the whole split?'),
      message: t('Its other lines are deleted too. To remove one line, open the transaction.'),
      confirmLabel: t('Delete'),
      isDestructive: true,
    };
    if (hasSplitLine && !(await confirmAction(confirmation))) {
      return false;
    }
    const wholeTransactions = listWholeTransactions(database, ids);
    return runAction(
      t('Delete'),
      { type: 'deleteTransactions', count: wholeTransactions.length },
      (change) => deleteTransactionsAndRestoreDates(change, ids),
      countReconciledTransactions(database, wholeTransactions),
    );
  }

  return {
    setCategory,
    addTag: (tagName) =>
      runAction(t('Tag', { context: 'verb' }), { type: 'tagTransactions', count }, (change) =>
        tagTransactions(change, ids, tagName),
      ),
    setPayee,
    setDate,
    moveToAccount,
    toggleCleared,
    unlockAll: () =>
      runAction(
        t('Unlock'),
        { type: 'unlockTransactions', count },
        (change) => setTransactionStatus(change, ids, 'cleared'),
        ids.length,
      ),
    deleteAll,
    mergePair: () => runPairAction(t('Merge'), { type: 'mergeTransactions', count }, mergeTransactions),
    linkPair: () => runPairAction(t('Link', { context: 'verb' }), { type: 'linkTransfer', count }, linkTransfer),
  };
}
