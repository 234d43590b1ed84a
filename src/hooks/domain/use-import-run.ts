import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { sumImportCounts } from '../../core/imports/import-download';
import type { BankSyncResult } from '../../core/imports/sources/bank/sync-bank-accounts';
import { syncWallet, type WalletSyncResult } from '../../core/imports/sources/wallet/sync-wallet';
import { syncBanks } from '../../core/runtime/background/sync-banks';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';

interface ImportRunScope {
  includesWallet?: boolean;
  includesBanks?: boolean;
  /** Limits bank sync to one account. */
  accountId?: string;
}

type ImportRunResult = BankSyncResult & WalletSyncResult;

interface ImportRunCallbacks {
  onSuccess?: (result: ImportRunResult) => void;
  onError?: (error: Error) => void;
}

interface ImportRun extends Pick<UseMutationResult<ImportRunResult>, 'data' | 'error' | 'isPending'> {
  /** Does nothing while a run with the same `scope` is pending, because providers allow few requests a day. */
  startImportRun: (scope: ImportRunScope) => void;
}

const MUTATION_KEY = ['importRun'];

/**
 * Returns a mutation that runs the wallet import and bank sync. Runs are serialized. The wallet is first, because it also
 * works offline.
 */
export function useImportRun(callbacks: ImportRunCallbacks = {}): ImportRun {
  const queryClient = useQueryClient();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { data, error, isPending, mutate } = useMutation<ImportRunResult, Error, ImportRunScope>({
    ...callbacks,
    mutationKey: MUTATION_KEY,
    scope: { id: 'importRun' },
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

  function startImportRun(scope: ImportRunScope): void {
    const runningCount = queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => JSON.stringify(state.variables) === JSON.stringify(scope),
    });
    if (runningCount === 0) {
      mutate(scope);
    }
  }

  return { data, error, isPending, startImportRun };
}
