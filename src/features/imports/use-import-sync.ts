import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sumImportCounts } from '../../core/imports/import-download';
import type { BankSyncResult } from '../../core/imports/sync-bank-accounts';
import { syncWallet, type WalletSyncResult } from '../../core/imports/sync-wallet';
import { syncBanks } from '../../core/runtime/sync-banks';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useRuntime } from '../../hooks/use-runtime';

interface SyncScope {
  includesWallet?: boolean;
  includesBanks?: boolean;
  /** Limits bank sync to one account. */
  accountId?: string;
}

/** Syncs run one after another. The wallet is first, because it needs no network. */
export function useImportSync(): UseMutationResult<BankSyncResult & WalletSyncResult, Error, SyncScope> {
  const runtime = useRuntime();
  const session = useBudgetSession();
  return useMutation({
    scope: { id: 'importSync' },
    async mutationFn({ includesWallet, includesBanks, accountId }) {
      const walletResult = includesWallet ? await syncWallet(session.budget, runtime.services.walletSource) : null;
      const bankResult = includesBanks ? await syncBanks(runtime, session, accountId) : null;
      const failedWalletAccountIds = walletResult?.failedWalletAccountIds ?? [];
      return {
        ...sumImportCounts([walletResult, bankResult].filter((result) => result !== null)),
        failedWalletAccountIds,
        failedCount: failedWalletAccountIds.length + (bankResult?.failedCount ?? 0),
      };
    },
  });
}
