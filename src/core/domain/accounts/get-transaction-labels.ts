import type { Transaction, TransactionFields } from '../transactions/transaction';
import type { DisplayNames } from './get-display-names';

export interface TransactionLabels {
  payee: string;
  /** The category's name, or the reason why there is none. */
  category: string;
  account: string;
  isUncategorized: boolean;
}

type LabelledTransaction = Pick<TransactionFields, 'accountId' | 'amount' | 'payeeId' | 'categoryId'> & {
  children?: readonly unknown[];
};

const UNCATEGORIZED_LABEL = 'Uncategorized';

export function getTransactionLabels(transaction: LabelledTransaction, names: DisplayNames): TransactionLabels {
  const payee = names.payees[transaction.payeeId ?? ''];
  const transferPrefix = transaction.amount < 0 ? 'Transfer to' : 'Transfer from';
  const exemption = getCategoryExemption(transaction, names);
  const categoryName = names.categories[transaction.categoryId ?? '']?.name;
  return {
    payee: payee?.transferAccountId ? `${transferPrefix} ${payee.name}` : (payee?.name ?? 'No payee'),
    category: exemption ?? categoryName ?? UNCATEGORIZED_LABEL,
    account: names.accounts[transaction.accountId]?.name ?? 'Deleted account',
    isUncategorized: exemption === null && categoryName === undefined,
  };
}

/** Actual's editor moves a split's payee to its lines, so a parent without one shows that of its first line. */
export function getDisplayedPayeeId({ payeeId, children }: Transaction): string | null {
  return payeeId ?? children.find((line) => line.payeeId !== null && line.transferId === null)?.payeeId ?? null;
}

function getCategoryExemption(
  { accountId, payeeId, children = [] }: LabelledTransaction,
  names: DisplayNames,
): string | null {
  if (children.length > 0) {
    return 'Split';
  }
  if (names.accounts[accountId]?.isOffBudget) {
    return 'Off budget';
  }
  const transferAccount = names.accounts[names.payees[payeeId ?? '']?.transferAccountId ?? ''];
  return transferAccount?.isOffBudget === false ? 'Transfer' : null;
}
