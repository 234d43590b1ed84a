import type { DisplayNames } from '../../core/accounts/get-display-names';
import { getTransactionLabels, type TransactionLabels } from '../../core/accounts/get-transaction-labels';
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
  return {
    ...labels,
    payee: newPayeeName ?? (payeeId !== null && !names.payees[payeeId] ? 'Deleted payee' : labels.payee),
    category: labels.isUncategorized && categoryId !== null ? 'Deleted category' : labels.category,
    account: accountId === '' ? 'None' : labels.account,
  };
}
