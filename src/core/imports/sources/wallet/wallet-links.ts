import { type } from 'arktype';
import { createAccount } from '../../../domain/accounts/create-account';
import { notifyCommit, type Budget } from '../../../storage/changes/budget';
import type { Change } from '../../../storage/changes/change';
import type { Setting } from '../../../storage/settings/settings-store';
import { removeQueuedEntriesByPrefix } from '../../queue/transitions';
import { getUnusedAccountName } from '../bank/linked-accounts';
import type { WalletAccount } from './wallet-source';

const walletLinkSchema = type({ walletAccountId: 'string', accountId: 'string' });

export type WalletLink = typeof walletLinkSchema.infer;

/** Not synced, because a wallet account exists only on this phone. */
export const WALLET_LINKS: Setting<WalletLink[]> = {
  key: 'walletLinks',
  schema: walletLinkSchema.array(),
  defaultValue: [],
};

export function getWalletRecordIdPrefix(walletAccountId: string): string {
  return `wallet:${walletAccountId}:`;
}

/** Links `walletAccountId` to `accountId`. Null unlinks it and removes the pending imports that only it reported. */
export function setWalletLink(budget: Budget, walletAccountId: string, accountId: string | null): void {
  const otherLinks = budget.settings.getValue(WALLET_LINKS).filter((link) => link.walletAccountId !== walletAccountId);
  if (accountId !== null) {
    return budget.settings.setValue(WALLET_LINKS, [...otherLinks, { walletAccountId, accountId }]);
  }
  budget.settings.setValue(WALLET_LINKS, otherLinks);
  removeQueuedEntriesByPrefix(budget.database, getWalletRecordIdPrefix(walletAccountId));
  notifyCommit(budget, 'device');
}

/** Creates an on-budget account for `walletAccount`, and returns its id. */
export function createAccountForWallet(change: Change, { name, isLiability }: WalletAccount): string {
  return createAccount(change, {
    name: getUnusedAccountName(change.database, name),
    kind: isLiability ? 'credit' : 'checking',
  });
}
