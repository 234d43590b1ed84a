import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels, type TransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { MIN_TRANSACTION_DATE } from '../../core/domain/transactions/validate-transaction-patch';
import { validateName } from '../../core/foundation/errors/validate-name';
import type { Translator } from '../../core/foundation/i18n/translator';
import { evaluateAmountField, isAmountFieldEmpty, isOutflowResult } from './amount-field';
import { calculateRemainder } from './split-lines';
import { MAX_NOTES_LENGTH, type TransactionForm } from './transaction-form';

/** Returns the labels of a form or of one of its lines. A row that a sync has deleted is named as such. */
export function getFieldLabels(
  t: Translator,
  { accountId, amount, payee, categoryId }: Pick<TransactionForm, 'accountId' | 'amount' | 'payee' | 'categoryId'>,
  names: DisplayNames,
): TransactionLabels {
  const { payeeId, newPayeeName } = payee;
  const labels = getTransactionLabels(
    t,
    { accountId, amount: isOutflowResult(amount) ? -1 : 1, payeeId, categoryId },
    names,
  );
  // The form of an off-budget account edits the category of the transfer's counterpart.
  const transferAccountId = names.payees[payeeId ?? '']?.transferAccountId;
  const { category, isUncategorized } =
    transferAccountId && names.accounts[accountId]?.isOffBudget
      ? getTransactionLabels(t, { accountId: transferAccountId, amount: 0, payeeId: null, categoryId }, names)
      : labels;
  return {
    isUncategorized,
    payee: newPayeeName ?? (payeeId !== null && !names.payees[payeeId] ? t('Deleted payee') : labels.payee),
    category: isUncategorized && categoryId !== null ? t('Deleted category') : category,
    account: accountId === '' ? t('None') : labels.account,
  };
}

/** Returns why `form` cannot be saved, short enough to fit beside Save. A split's remainder is reported separately. */
export function findFormError(t: Translator, form: TransactionForm, names: DisplayNames): string | null {
  const rows = [form, ...form.lines];
  const payees = rows.flatMap((row) => row.payee ?? []);
  const payeeIds = payees.flatMap(({ payeeId }) => payeeId ?? []);
  const checks: [isBlocked: boolean, reason: string][] = [
    [isAmountFieldEmpty(form.amount), t('Enter an amount')],
    [rows.some(({ amount }) => !evaluateAmountField(amount).isOk), t('Not a valid amount')],
    [
      form.lines.some(({ amount }) => isAmountFieldEmpty(amount)) && calculateRemainder(form) === 0,
      t('A line has no amount'),
    ],
    [form.accountId === '', t('Add an account first')],
    [names.accounts[form.accountId] === undefined, t('The account was deleted')],
    [
      rows.some(({ categoryId }) => categoryId !== null && !names.categories[categoryId]),
      t('The category was deleted'),
    ],
    [payeeIds.some((id) => names.payees[id] === undefined), t('The payee was deleted')],
    [payeeIds.some((id) => names.payees[id]?.transferAccountId === form.accountId), t('Choose two different accounts')],
    [
      payees.some(({ newPayeeName }) => newPayeeName && !validateName(newPayeeName, []).isOk),
      t('The payee name is too long'),
    ],
    [form.date < MIN_TRANSACTION_DATE, t('Choose a date from 1995 on')],
    [rows.some(({ notes }) => (notes?.length ?? 0) > MAX_NOTES_LENGTH), t('The notes are too long')],
  ];
  return checks.find(([isBlocked]) => isBlocked)?.[1] ?? null;
}
