import type { Translator } from '../../foundation/i18n/translator';
import type { Transaction, TransactionFields } from '../transactions/transaction';
import type { DisplayNames } from './get-display-names';

export interface TransactionLabels {
  payee: string;
  /** The category's name, or the reason why there is none. */
  category: string;
  account: string;
  isUncategorized: boolean;
}

type LabeledTransaction = Pick<TransactionFields, 'accountId' | 'amount' | 'payeeId' | 'categoryId'> & {
  children?: readonly unknown[];
};

export function getTransactionLabels(
  t: Translator,
  transaction: LabeledTransaction,
  names: DisplayNames,
): TransactionLabels {
  const exemption = describeCategoryExemption(t, transaction, names);
  const categoryName = names.categories[transaction.categoryId ?? '']?.name;
  return {
    payee: getPayeeLabel(t, transaction, names),
    category: exemption ?? categoryName ?? t('Uncategorized'),
    account: names.accounts[transaction.accountId]?.name ?? t('Deleted account'),
    isUncategorized: exemption === null && categoryName === undefined,
  };
}

/** Returns the transaction's payee, or else that of its first split line, to which Actual's editor moves it. */
export function getDisplayedPayeeId({ payeeId, children }: Transaction): string | null {
  return payeeId ?? children.find((line) => line.payeeId !== null && line.transferId === null)?.payeeId ?? null;
}

function getPayeeLabel(t: Translator, { payeeId, amount }: LabeledTransaction, names: DisplayNames): string {
  const payee = names.payees[payeeId ?? ''];
  if (!payee?.transferAccountId) {
    return payee?.name ?? t('No payee');
  }
  const { name } = payee;
  return amount < 0 ? t('Transfer to {{name}}', { name }) : t('Transfer from {{name}}', { name });
}

/** Returns the reason why the transaction needs no category, or null when it needs one. */
function describeCategoryExemption(
  t: Translator,
  { accountId, payeeId, children = [] }: LabeledTransaction,
  names: DisplayNames,
): string | null {
  if (children.length > 0) {
    return t('Split');
  }
  if (names.accounts[accountId]?.isOffBudget) {
    return t('Off budget');
  }
  const transferAccount = names.accounts[names.payees[payeeId ?? '']?.transferAccountId ?? ''];
  return transferAccount?.isOffBudget === false ? t('Transfer') : null;
}
