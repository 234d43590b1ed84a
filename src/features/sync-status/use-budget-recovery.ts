import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { toAppError } from '../../core/errors/app-error';
import { recoverBudget, type RecoveryOptions } from '../../core/runtime/recover-budget';
import type { DownloadProgress } from '../../core/sync/download-budget';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useRuntime } from '../../hooks/use-runtime';

type RecoveryRequest = Pick<RecoveryOptions, 'shouldApplyChanges' | 'keyPassword'>;

export interface BudgetRecovery {
  isRunning: boolean;
  /** Null until the download starts. */
  progress: DownloadProgress | null;
  needsKeyPassword: boolean;
  error: Error | null;
  startRecovery: (request: RecoveryRequest) => void;
  cancelRecovery: () => void;
}

export function useBudgetRecovery(): BudgetRecovery {
  const router = useRouter();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const { isPending, error, variables, mutate, reset } = useExclusiveMutation({
    mutationFn: (request: RecoveryRequest) => {
      abortController.current = new AbortController();
      setProgress(null);
      const { signal } = abortController.current;
      return recoverBudget(runtime, session, { ...request, signal, onProgress: setProgress });
    },
    // The new copy remounts every screen, and the user must see which changes were not applied.
    onSuccess: () => router.navigate('/server-and-sync'),
  });
  const cancelRecovery = useCallback(() => {
    abortController.current?.abort();
    reset();
  }, [reset]);
  // That remount would discard a form that the user had opened meanwhile, so leaving this screen cancels the recovery.
  useFocusEffect(useCallback(() => cancelRecovery, [cancelRecovery]));

  const isKeyRequired = error !== null && toAppError(error).code === 'keyRequired';
  return {
    isRunning: isPending,
    progress: isPending ? progress : null,
    needsKeyPassword: isKeyRequired || variables?.keyPassword !== undefined,
    error: isKeyRequired ? null : error,
    startRecovery: mutate,
    cancelRecovery,
  };
}
