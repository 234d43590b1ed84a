import type { LinkRejection } from '../../core/domain/transactions/link-transfer';
import type { MergeRejection } from '../../core/domain/transactions/merge-transactions';
import { showErrorToast } from '../../ui/feedback/show-toast';

export type Rejection =
  MergeRejection | LinkRejection | 'notTwoTransactions' | 'nothingToCategorize' | 'balanceDiffers' | 'deletedByRule';

const REJECTION_TEXTS: Record<Rejection, string> = {
  notTwoTransactions: 'Select exactly two transactions.',
  nothingToCategorize: 'Splits, off-budget transactions and transfers within the budget don’t take a category.',
  balanceDiffers: 'The cleared balance changed and no longer matches your statement.',
  deletedByRule: 'Not added. One of your rules deletes this adjustment.',
  accountsDiffer: 'To merge, both transactions must be in the same account.',
  amountsDiffer: 'To merge, both transactions must have the same amount.',
  destinationsDiffer: 'Transfers to different accounts can’t be merged.',
  splitLine: 'A line of a split, or a transfer from one, can’t be merged.',
  splitAndTransfer: 'A split can’t be merged with a transfer.',
  alreadyTransfer: 'One of these is already a transfer.',
  sameAccount: 'A transfer needs two different accounts.',
  amountsNotOpposite: 'A transfer needs an outflow and an inflow of the same amount.',
  split: 'A split can’t be linked as a transfer.',
};

/** Returns false, which is the result of a refused action. */
export function showRejection(rejection: Rejection): false {
  showErrorToast(REJECTION_TEXTS[rejection]);
  return false;
}
