import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { findNameError } from '../../core/foundation/errors/find-name-error';
import { MIN_TRANSACTION_DATE } from '../../core/domain/transactions/validate-transaction-patch';
import { evaluateAmountField, isAmountFieldEmpty } from './amount-field';
import { calculateRemainder } from './split-lines';
import { MAX_NOTES_LENGTH, type TransactionForm } from './transaction-form';

/** Why the form cannot be saved, in few enough words to fit beside Save. A split's remainder is reported separately. */
export function findFormError(form: TransactionForm, names: DisplayNames): string | null {
  const rows = [form, ...form.lines];
  const payees = rows.flatMap((row) => row.payee ?? []);
  const payeeIds = payees.flatMap(({ payeeId }) => payeeId ?? []);
  const checks: [isBlocked: boolean, reason: string][] = [
    [isAmountFieldEmpty(form.amount), 'Enter an amount'],
    [rows.some(({ amount }) => evaluateAmountField(amount).status === 'invalid'), 'Not a valid amount'],
    [
      form.lines.some(({ amount }) => isAmountFieldEmpty(amount)) && calculateRemainder(form) === 0,
      'A line has no amount',
    ],
    [form.accountId === '', 'Add an account first'],
    [names.accounts[form.accountId] === undefined, 'The account was deleted'],
    [rows.some(({ categoryId }) => categoryId !== null && !names.categories[categoryId]), 'The category was deleted'],
    [payeeIds.some((id) => names.payees[id] === undefined), 'The payee was deleted'],
    [payeeIds.some((id) => names.payees[id]?.transferAccountId === form.accountId), 'Choose two different accounts'],
    [payees.some(({ newPayeeName }) => newPayeeName && findNameError(newPayeeName, [])), 'The payee name is too long'],
    [form.date < MIN_TRANSACTION_DATE, 'Choose a date from 1995 on'],
    [rows.some(({ notes }) => (notes?.length ?? 0) > MAX_NOTES_LENGTH), 'The notes are too long'],
  ];
  return checks.find(([isBlocked]) => isBlocked)?.[1] ?? null;
}
