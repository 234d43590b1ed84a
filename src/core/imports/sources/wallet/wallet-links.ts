import { type } from 'arktype';
import { notifyCommit, type Budget } from '../../../storage/changes/budget';
import type { Setting } from '../../../storage/settings/settings-store';
import { removeQueuedEntriesByPrefix } from '../../queue/transitions';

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

/** A null `accountId` unlinks the wallet account and removes its pending imports. */
export function setWalletLink(budget: Budget, walletAccountId: string, accountId: string | null): void {
  const otherLinks = budget.settings.getValue(WALLET_LINKS).filter((link) => link.walletAccountId !== walletAccountId);
  if (accountId !== null) {
    return budget.settings.setValue(WALLET_LINKS, [...otherLinks, { walletAccountId, accountId }]);
  }
  budget.settings.setValue(WALLET_LINKS, otherLinks);
  removeQueuedEntriesByPrefix(budget.database, getWalletRecordIdPrefix(walletAccountId));
  notifyCommit(budget, 'device');
}
