import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';

/** The part of a transaction, or of one split line, that rules read and write. */
export interface RuleTransaction {
  id: string | null;
  accountId: string;
  date: CalendarDate;
  amount: Amount;
  payeeId: string | null;
  /** The name of a payee that does not exist yet. `payeeId` is then null. */
  newPayeeName: string | null;
  /** What `payee_name` reads. As in Actual, setting the payee by id does not update it. */
  payeeName: string | null;
  categoryId: string | null;
  notes: string | null;
  isCleared: boolean;
  isReconciled: boolean;
  importedId: string | null;
  importedPayee: string | null;
  scheduleId: string | null;
  sortOrder: number | null;
  /** False for a split line and for a transaction that was already split. */
  canSplit: boolean;
  /** The lines that a rule created. They may not add up to `amount`. */
  lines: RuleTransaction[];
  isDeleted: boolean;
  /** A matching rule has an action that this app could not run, so Actual's result may differ. */
  hasSkippedAction: boolean;
}
