import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { toAppError } from '../../core/errors/app-error';
import { openRemoteBudget } from '../../core/runtime/open-budget';
import type { RemoteBudget } from '../../core/server/file-requests';
import type { DownloadProgress } from '../../core/sync/download-budget';
import { useRuntime } from '../../hooks/use-runtime';

interface OpenRequest {
  remoteBudget: RemoteBudget;
  keyPassword?: string;
}

interface BudgetOpener {
  /** The budget of the latest attempt, until it is cancelled. */
  selectedBudget: RemoteBudget | undefined;
  needsKeyPassword: boolean;
  isOpening: boolean;
  /** Null unless a download is running. */
  progress: DownloadProgress | null;
  error: Error | null;
  openBudget: (request: OpenRequest) => void;
  cancelOpening: () => void;
}

export function useOpenBudget(): BudgetOpener {
  const runtime = useRuntime();
  const router = useRouter();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const mutation = useMutation({
    mutationFn: ({ remoteBudget, keyPassword }: OpenRequest) => {
      abortController.current = new AbortController();
      setProgress(null);
      return openRemoteBudget(runtime, remoteBudget, {
        keyPassword,
        signal: abortController.current.signal,
        onProgress: setProgress,
      });
    },
    onSuccess: () => router.dismissTo('/budget'),
  });
  const isKeyRequired = mutation.isError && toAppError(mutation.error).code === 'keyRequired';

  return {
    selectedBudget: mutation.variables?.remoteBudget,
    needsKeyPassword: isKeyRequired || mutation.variables?.keyPassword !== undefined,
    isOpening: mutation.isPending,
    progress: mutation.isPending ? progress : null,
    error: isKeyRequired ? null : mutation.error,
    openBudget: mutation.mutate,
    cancelOpening() {
      abortController.current?.abort();
      mutation.reset();
    },
  };
}
