import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { sumImportCounts } from '../../core/imports/import-download';
import type { BankSyncResult } from '../../core/imports/sources/bank/sync-bank-accounts';
import { syncWallet, type WalletSyncResult } from '../../core/imports/sources/wallet/sync-wallet';
import { syncBanks } from '../../core/runtime/background/sync-banks';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';

interface SyncScope {
  includesWallet?: boolean;
  includesBanks?: boolean;
  /** Limits bank sync to one account. */
  accountId?: string;
}

type SyncResult = BankSyncResult & WalletSyncResult;

interface SyncCallbacks {
  onSuccess?: (result: SyncResult) => void;
  onError?: (error: Error) => void;
}

interface ImportSync extends Pick<UseMutationResult<SyncResult>, 'data' | 'error' | 'isPending'> {
  /** Does nothing while a sync of the same scope runs, because providers allow few requests a day. */
  startSync: (scope: SyncScope) => void;
}

const MUTATION_KEY = ['importSync'];

/** Syncs run one after another. The wallet is first, because it also works offline. */
export function useImportSync(callbacks: SyncCallbacks = {}): ImportSync {
  const queryClient = useQueryClient();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { data, error, isPending, mutate } = useMutation<SyncResult, Error, SyncScope>({
    ...callbacks,
    mutationKey: MUTATION_KEY,
    scope: { id: 'importSync' },
    async mutationFn({ includesWallet, includesBanks, accountId }) {
      if (includesWallet) {
        // A record can then match a transaction from another device. After a failed sync the import still runs.
        await session.syncScheduler.syncNow();
      }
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

  function startSync(scope: SyncScope): void {
    const runningCount = queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => JSON.stringify(state.variables) === JSON.stringify(scope),
    });
    if (runningCount === 0) {
      mutate(scope);
    }
  }

  return { data, error, isPending, startSync };
}
