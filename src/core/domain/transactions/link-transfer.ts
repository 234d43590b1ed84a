import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Change } from '../../storage/changes/change';
import { getTransferPayee } from '../payees/payee-queries';
import { getCategorySide } from './category-side';
import type { Transaction } from './transaction';
import { getTransaction } from './transaction-queries';

export type LinkRejection = 'alreadyTransfer' | 'sameAccount' | 'amountsNotOpposite' | 'split';

/** Makes `firstId` and `secondId` each other's transfer counterpart. A rejection writes nothing. */
export function linkTransfer(change: Change, firstId: string, secondId: string): Result<void, LinkRejection> {
  const first = getTransaction(change.database, firstId);
  const second = getTransaction(change.database, secondId);
  const rejection = findLinkRejection(first, second);
  if (rejection !== null) {
    return createRejection(rejection);
  }
  writeTransferLink(change, first, second);
  return createSuccess();
}

/** Points each row at the other, and removes its category unless the transfer enters or leaves the budget there. */
export function writeTransferLink(change: Change, first: Transaction, second: Transaction): void {
  linkToCounterpart(change, first, second);
  linkToCounterpart(change, second, first);
}

function findLinkRejection(first: Transaction, second: Transaction): LinkRejection | null {
  if (first.transferId !== null || second.transferId !== null) {
    return 'alreadyTransfer';
  }
  if (first.accountId === second.accountId) {
    return 'sameAccount';
  }
  if (first.amount + second.amount !== 0) {
    return 'amountsNotOpposite';
  }
  return [first, second].some(({ parentId, children }) => parentId !== null || children.length > 0) ? 'split' : null;
}

function linkToCounterpart(change: Change, transaction: Transaction, counterpart: Transaction): void {
  const payee = getTransferPayee(change.database, counterpart.accountId);
  change.updateRow('transactions', transaction.id, {
    description: payee.id,
    transferred_id: counterpart.id,
    ...(getCategorySide(change.database, transaction.accountId, payee.id) !== 'own' && { category: null }),
  });
}
