import type { SyncedTableName } from '../../storage/database/synced-tables';

const REJECTION_TEXTS = {
  alreadyUndone: 'This was already undone.',
  partlyUndone: 'Only part of this was undone. The rest has been changed since.',
  changedSince: 'Can’t undo: this has been changed since.',
  deletedSince: 'Can’t undo: this has been deleted since.',
  reconciledSince: 'Can’t undo: this transaction has been reconciled since.',
  refersToDeletedRow: 'Can’t undo: an account, category, payee or group that this needs has been deleted since.',
  stillInUse: 'Can’t undo: something that this added is now in use.',
  breaksTransfer: 'Can’t undo: the two sides of a transfer would no longer match.',
  breaksSplit: 'Can’t undo: the lines of a split would no longer match their transaction.',
  locationErased: 'Can’t undo: the location’s coordinates were erased.',
  renamesTag: 'Can’t undo: another device may be using the tag’s old name. Rename it in Tags instead.',
};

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

export function describeUndoRejection(rejection: UndoRejection): string {
  return REJECTION_TEXTS[rejection];
}
