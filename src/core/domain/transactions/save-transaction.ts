import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { Coordinates } from '../payees/location-provider';
import { recordPayeeLocation } from '../payees/payee-locations';
import { learnCategories } from '../rules/learn-categories';
import { addTransaction, createNewPayees } from './add-transaction';
import { getCategorySide } from './category-side';
import type { RuleInput } from './rule-result';
import type { Transaction } from './transaction';
import type { SplitLineDraft, TransactionDraft, TransactionPatch } from './transaction-draft';
import { getTransaction } from './transaction-queries';
import { updateTransaction } from './update-transaction';

interface TransactionVersions {
  /** When the form opened. */
  initial: TransactionDraft;
  edited: TransactionDraft;
  /** As stored now, which a sync may have changed. */
  current: Transaction;
}

const LINE_FIELDS = ['payeeId', 'categoryId', 'notes'] as const;
const TRANSACTION_FIELDS = [...LINE_FIELDS, 'accountId', 'date', 'amount', 'isCleared', 'isReconciled'] as const;

/** Adds the `draft` that the user entered, and learns from it. `payeeLocation` is where the purchase is made, if known. */
export function saveNewTransaction(change: Change, draft: RuleInput, payeeLocation: Coordinates | null): void {
  const transactionId = addTransaction(change, draft);
  learnCategories(change, [transactionId]);
  if (payeeLocation !== null) {
    recordPayeeLocation(change, getTransaction(change.database, transactionId).payeeId, payeeLocation);
  }
}

/** Writes only what differs between `initialDraft` and `editedDraft`, so that a concurrent synced edit is preserved. */
export function saveEditedTransaction(
  change: Change,
  transactionId: string,
  initialDraft: RuleInput,
  editedDraft: RuleInput,
): void {
  const patch = diffTransactionDrafts(change.database, {
    initial: initialDraft,
    edited: createNewPayees(change, editedDraft),
    current: getTransaction(change.database, transactionId),
  });
  if (Object.keys(patch).length > 0) {
    saveTransactionPatch(change, transactionId, patch);
  }
}

/** Applies the user's `patch` to transaction `transactionId`, and learns from the categories that it sets. */
export function saveTransactionPatch(change: Change, transactionId: string, patch: TransactionPatch): void {
  updateTransaction(change, transactionId, patch);
  if ([patch, ...(patch.children ?? [])].some((row) => row.categoryId)) {
    learnCategories(change, [transactionId]);
  }
}

/** Returns the patch that applies the differences between `initial` and `edited` to `current`. */
function diffTransactionDrafts(database: Database, versions: TransactionVersions): TransactionPatch {
  const { initial, edited } = versions;
  const getSide = ({ accountId, payeeId = null }: TransactionDraft): string =>
    getCategorySide(database, accountId, payeeId);
  return {
    ...pickChangedFields(initial, edited, TRANSACTION_FIELDS),
    // The category moves to the counterpart of the transfer.
    ...(getSide(initial) !== getSide(edited) && { categoryId: edited.categoryId }),
    // A transaction is reconciled against the statement of one account.
    ...(initial.accountId !== edited.accountId && { isReconciled: false }),
    // A sync can lock the transaction while the form is open, and a reconciled transaction must be cleared.
    ...(initial.isCleared && !edited.isCleared && { isReconciled: false }),
    ...diffSplit(versions),
  };
}

function diffSplit({ initial, edited, current }: TransactionVersions): TransactionPatch {
  const { children: initialLines = [] } = initial;
  const { children: editedLines = [] } = edited;
  const diffLine = (lineId: string | undefined): Partial<SplitLineDraft> => {
    const initialLine = initialLines.find(({ id }) => id === lineId);
    const editedLine = editedLines.find(({ id }) => id === lineId);
    return initialLine && editedLine ? pickChangedFields(initialLine, editedLine, LINE_FIELDS) : {};
  };

  const isEdited = (line: SplitLineDraft): boolean => Object.keys(diffLine(line.id)).length > 0;
  const isStored = (line: SplitLineDraft): boolean => current.children.some(({ id }) => id === line.id);
  // A sync can remove an edited line, or split a transaction whose amount or category was edited. `edited` then applies.
  const hasConflict =
    editedLines.length === 0
      ? current.children.length > 0 && (edited.amount !== initial.amount || edited.categoryId !== initial.categoryId)
      : editedLines.some((line) => isEdited(line) && !isStored(line));

  if (hasSameAmounts(initialLines, editedLines) && !hasConflict) {
    return current.children.some(isEdited)
      ? { children: current.children.map(({ id, amount }) => ({ id, amount, ...diffLine(id) })) }
      : {};
  }
  if (editedLines.length === 0) {
    return { children: [], payeeId: edited.payeeId, categoryId: edited.categoryId };
  }
  // The amounts balance only as a set, so all of them are written.
  return {
    // The official editor stores the payee on the lines only, so it moves to the parent when no line keeps it.
    ...(current.payeeId === null &&
      editedLines.every(({ payeeId }) => payeeId !== edited.payeeId) && { payeeId: edited.payeeId }),
    amount: edited.amount,
    children: editedLines.map((line) =>
      isStored(line) ? { id: line.id, amount: line.amount, ...diffLine(line.id) } : line,
    ),
  };
}

function hasSameAmounts(first: readonly SplitLineDraft[], second: readonly SplitLineDraft[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, amount }, index) => id === second[index]?.id && amount === second[index]?.amount)
  );
}

function pickChangedFields<Row>(initial: Row, edited: Row, fields: readonly (keyof Row)[]): Partial<Row> {
  const changedFields: Partial<Row> = {};
  for (const field of fields) {
    if (edited[field] !== initial[field]) {
      changedFields[field] = edited[field];
    }
  }
  return changedFields;
}
