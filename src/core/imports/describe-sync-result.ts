import { formatCount } from '../foundation/i18n/format-count';
import type { BankSyncResult } from './sources/bank/sync-bank-accounts';

export function describeSyncResult({ addedCount, updatedCount, queuedCount, failedCount }: BankSyncResult): string {
  const parts = [
    addedCount > 0 && `${addedCount} added`,
    updatedCount > 0 && `${updatedCount} updated`,
    queuedCount > 0 && `${queuedCount} new to review`,
    failedCount > 0 && `${formatCount(failedCount, 'account')} failed`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No new transactions';
}
