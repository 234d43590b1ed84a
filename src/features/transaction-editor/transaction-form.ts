import type { Change } from '../../core/changes/change';
import type { CalendarDate } from '../../core/dates/calendar-date';
import { negateAmount, type Amount } from '../../core/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  type AmountInput,
  type AmountKey,
} from '../../core/money/amount-input';
import type { AmountEvaluation } from '../../core/money/evaluate-amount-expression';
import { findOrCreatePayee } from '../../core/payees/create-payee';
import { createTransaction } from '../../core/transactions/create-transaction';

export interface TransactionForm {
  amountInput: AmountInput;
  isOutflow: boolean;
  accountId: string | null;
  date: CalendarDate;
  payeeId: string | null;
  /** A payee that is created when the transaction is saved. */
  newPayeeName: string | null;
  categoryId: string | null;
  notes: string;
}

export function createTransactionForm(accountId: string | null, date: CalendarDate): TransactionForm {
  return {
    amountInput: createAmountInput(),
    isOutflow: true,
    accountId,
    date,
    payeeId: null,
    newPayeeName: null,
    categoryId: null,
    notes: '',
  };
}

/** The sign key reverses the whole result, so "12.50+3" is an outflow of 15.50 until it is pressed. */
export function applyFormAmountKey(form: TransactionForm, key: AmountKey): TransactionForm {
  return key === 'sign'
    ? { ...form, isOutflow: !form.isOutflow }
    : { ...form, amountInput: applyAmountKey(form.amountInput, key) };
}

export function evaluateFormAmount({ amountInput, isOutflow }: TransactionForm): AmountEvaluation {
  const evaluation = evaluateAmountInput(amountInput);
  return evaluation.status === 'valid' && isOutflow
    ? { status: 'valid', amount: negateAmount(evaluation.amount) }
    : evaluation;
}

export function saveTransactionForm(change: Change, form: TransactionForm, accountId: string, amount: Amount): string {
  const payeeId = form.newPayeeName === null ? form.payeeId : findOrCreatePayee(change, form.newPayeeName);
  return createTransaction(change, {
    accountId,
    amount,
    payeeId,
    date: form.date,
    categoryId: form.categoryId,
    notes: form.notes.trim() || null,
  });
}
