import type { SyncedTableName } from '../../storage/database/synced-tables';
import type { LazyText, Translator } from '../../foundation/i18n/translator';

const REJECTION_TEXTS = {
  alreadyUndone: (t) => t('This was already undone.'),
  partlyUndone: (t) => t('Only part of this was undone. The rest has been changed since.'),
  changedSince: (t) => t('Can’t undo: this has been changed since.'),
  deletedSince: (t) => t('Can’t undo: this has been deleted since.'),
  reconciledSince: (t) => t('Can’t undo: this transaction has been reconciled since.'),
  refersToDeletedRow: (t) =>
    t('Can’t undo: an account, category, payee or group that this needs has been deleted since.'),
  stillInUse: (t) => t('Can’t undo: something that this added is now in use.'),
  breaksTransfer: (t) => t('Can’t undo: the two sides of a transfer would no longer match.'),
  breaksSplit: (t) => t('Can’t undo: the lines of a split would no longer match their transaction.'),
  previousValueUnknown: (t) => t('Can’t undo: the previous value is not known.'),
  importedAgain: (t) => t('Can’t undo: this payment has been imported again since.'),
  tooLarge: (t) => t('Can’t undo: this changed too many items at once. A backup may still have them.'),
  locationErased: (t) => t('Can’t undo: the location’s coordinates were erased.'),
  renamesTag: (t) => t('Can’t undo: another device may be using the tag’s old name. Rename it in Tags instead.'),
  changesWholeBudget: (t) => t('Can’t undo: rename or remove the budget instead.'),
} satisfies Record<string, LazyText>;

export type UndoRejection = keyof typeof REJECTION_TEXTS;

/** An inconsistency between rows. A write to any of `rowIds` can have caused it. */
export interface IntegrityViolation {
  /** Identifies the same violation before and after an undo. */
  key: string;
  rejection: UndoRejection;
  table: SyncedTableName;
  rowIds: string[];
  /** Of `stillInUse`: the deleted row to which `rowIds` refer. */
  deletedRowId?: string;
}

export function describeUndoRejection(t: Translator, rejection: UndoRejection): string {
  return REJECTION_TEXTS[rejection](t);
}
