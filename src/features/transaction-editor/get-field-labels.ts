import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels, type TransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { isOutflowResult } from './amount-field';
import type { TransactionForm } from './transaction-form';

/** The labels of a form or of one of its lines. A row that a sync has deleted is named as such. */
export function getFieldLabels(
  { accountId, amount, payee, categoryId }: Pick<TransactionForm, 'accountId' | 'amount' | 'payee' | 'categoryId'>,
  names: DisplayNames,
): TransactionLabels {
  const { payeeId, newPayeeName } = payee;
  const labels = getTransactionLabels(
    { accountId, amount: isOutflowResult(amount) ? -1 : 1, payeeId, categoryId },
    names,
  );
  // The form of an off-budget account edits the category of the transfer's other side.
  const transferAccountId = names.payees[payeeId ?? '']?.transferAccountId;
  const { category, isUncategorized } =
    transferAccountId && names.accounts[accountId]?.isOffBudget
      ? getTransactionLabels({ accountId: transferAccountId, amount: 0, payeeId: null, categoryId }, names)
      : labels;
  return {
    isUncategorized,
    payee: newPayeeName ?? (payeeId !== null && !names.payees[payeeId] ? 'Deleted payee' : labels.payee),
    category: isUncategorized && categoryId !== null ? 'Deleted category' : category,
    account: accountId === '' ? 'None' : labels.account,
  };
}
