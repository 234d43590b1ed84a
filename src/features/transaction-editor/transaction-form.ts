import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { RuleInput } from '../../core/domain/transactions/rule-result';
import { createAmountField, getFieldAmount, type AmountField } from './amount-field';

export interface PayeeChoice {
  payeeId: string | null;
  /** A payee that is created when the transaction is saved. */
  newPayeeName: string | null;
}

export interface SplitLineForm {
  /** A saved line's row id, or a key that is unique within the form. */
  id: string;
  amount: AmountField;
  categoryId: string | null;
  /** Absent when the line has the transaction's payee. */
  payee?: PayeeChoice;
  /** Null hides the field. */
  notes: string | null;
}

export interface TransactionForm {
  amount: AmountField;
  /** Empty when the budget has no open account. */
  accountId: string;
  date: CalendarDate;
  payee: PayeeChoice;
  categoryId: string | null;
  notes: string;
  /** The typed `notes` with the text that a rule adds on saving. Null when no rule adds any. */
  ruleNotes: string | null;
  isCleared: boolean;
  isReconciled: boolean;
  scheduleId: string | null;
  lines: SplitLineForm[];
}

/** The fields that the user has set. */
export type FormEdits = Partial<TransactionForm>;

export const MAX_NOTES_LENGTH = 10_000;

export function toPayeeChoice(payeeId: string | null): PayeeChoice {
  return { payeeId, newPayeeName: null };
}

export function hasPayee({ payeeId, newPayeeName }: PayeeChoice): boolean {
  return payeeId !== null || newPayeeName !== null;
}

export function createTransactionForm(accountId: string, date: CalendarDate): TransactionForm {
  return {
    amount: createAmountField(),
    accountId,
    date,
    payee: toPayeeChoice(null),
    categoryId: null,
    notes: '',
    ruleNotes: null,
    isCleared: false,
    isReconciled: false,
    scheduleId: null,
    lines: [],
  };
}

export function toTransactionDraft(form: TransactionForm): RuleInput {
  const { accountId, date, payee, isCleared, isReconciled, scheduleId, lines } = form;
  return {
    accountId,
    date,
    amount: getFieldAmount(form.amount),
    ...payee,
    categoryId: lines.length === 0 ? form.categoryId : null,
    notes: form.notes.trim() || null,
    isCleared,
    isReconciled,
    scheduleId,
    children: lines.map((line) => ({
      id: line.id,
      amount: getFieldAmount(line.amount),
      ...(line.payee ?? payee),
      categoryId: line.categoryId,
      notes: line.notes?.trim() || null,
    })),
  };
}
