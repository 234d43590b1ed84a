import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { toAppError } from '../../core/foundation/errors/app-error';
import { recordError } from '../../core/runtime/logging/error-log';
import type { RecoveryOptions } from '../../core/runtime/lifecycle/recover-budget';
import type { DownloadProgress } from '../../core/sync/download/download-budget';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useRuntime } from '../../hooks/runtime/use-runtime';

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

interface RecoveryCallbacks {
  runRecovery: (options: RecoveryOptions) => Promise<unknown>;
  /** The new copy remounts every screen, so this must open the list of changes that were not applied. */
  onRecovered: () => void;
}

export function useBudgetRecovery({ runRecovery, onRecovered }: RecoveryCallbacks): BudgetRecovery {
  const runtime = useRuntime();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const { isPending, error, variables, mutate, reset } = useExclusiveMutation({
    mutationFn: (request: RecoveryRequest) => {
      abortController.current = new AbortController();
      setProgress(null);
      const { signal } = abortController.current;
      return runRecovery({ ...request, signal, onProgress: setProgress });
    },
    onSuccess: onRecovered,
    onError(cause) {
      if (!abortController.current?.signal.aborted) {
        recordError(runtime, 'Recovery', cause);
      }
    },
  });
  useKeepScreenOn(isPending);
  const cancelRecovery = useCallback(() => {
    abortController.current?.abort();
    reset();
  }, [reset]);
  // The remount would discard a form that the user had opened meanwhile, so leaving this screen cancels the recovery.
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
