import { useEffect, useRef, useState } from 'react';
import { countUnsentChanges } from '../../core/storage/changes/outbox';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { toAppError } from '../../core/foundation/errors/app-error';
import { recordError } from '../../core/runtime/logging/error-log';
import type { BudgetSession } from '../../core/runtime/runtime';
import type { DownloadProgress } from '../../core/sync/download/download-budget';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import type { Confirmation } from '../../ui/controls/controls';
import { type BudgetChoice, switchBudget } from '../../core/runtime/lifecycle/open-budget';
import { useTranslator } from '../../ui/use-translator';
import type { Translator } from '../../core/foundation/i18n/translator';
import { usesServer } from '../../core/runtime/local-budgets/local-budgets';
import { useShowBudget } from '../../hooks/runtime/use-show-budget';

interface OpenRequest {
  choice: BudgetChoice;
  keyPassword?: string;
}

interface BudgetOpener {
  /** The choice of the latest attempt, until it is cancelled. */
  choice: BudgetChoice | undefined;
  needsKeyPassword: boolean;
  isOpening: boolean;
  /** Null unless a download is running. */
  progress: DownloadProgress | null;
  error: Error | null;
  /** Asks first when the open budget has unsent changes. */
  openBudget: (choice: BudgetChoice) => Promise<void>;
  submitKeyPassword: (keyPassword: string) => void;
  cancelOpening: () => void;
}

export function useOpenBudget(): BudgetOpener {
  const t = useTranslator();
  const runtime = useRuntime();
  const showBudget = useShowBudget();
  const confirmAction = useConfirmAction();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const mutation = useExclusiveMutation({
    mutationFn: ({ choice, keyPassword }: OpenRequest) => {
      abortController.current = new AbortController();
      setProgress(null);
      return switchBudget(runtime, choice, {
        keyPassword,
        signal: abortController.current.signal,
        onProgress: setProgress,
      });
    },
    onSuccess: () => showBudget(),
    onError(error) {
      if (!abortController.current?.signal.aborted && toAppError(error).code !== 'keyRequired') {
        recordError(runtime, 'Download', error);
      }
    },
  });
  useKeepScreenOn(mutation.isPending);
  // After Back, a download that continued would replace the budget that the user has returned to.
  useEffect(() => () => abortController.current?.abort(), []);
  const request = mutation.variables;
  const isKeyRequired = mutation.error !== null && toAppError(mutation.error).code === 'keyRequired';

  return {
    choice: request?.choice,
    needsKeyPassword: isKeyRequired || request?.keyPassword !== undefined,
    isOpening: mutation.isPending,
    progress: mutation.isPending ? progress : null,
    error: isKeyRequired ? null : mutation.error,
    async openBudget(choice) {
      const confirmation = getSwitchConfirmation(t, runtime.state.getState().session, choice);
      if (confirmation === null || (await confirmAction(confirmation))) {
        mutation.mutate({ choice });
      }
    },
    submitKeyPassword: (keyPassword) => request && mutation.mutate({ ...request, keyPassword }),
    cancelOpening() {
      abortController.current?.abort();
      mutation.reset();
    },
  };
}

function getSwitchConfirmation(
  t: Translator,
  session: BudgetSession | null,
  choice: BudgetChoice,
): Confirmation | null {
  if (session === null || (choice.source !== 'remote' && choice.budget.directory === session.localBudget.directory)) {
    return null;
  }
  const unsentCount = countUnsentChanges(session.budget.database);
  if (unsentCount === 0 || !usesServer(session.localBudget)) {
    return null;
  }
  return {
    title: t('“{{name}}” has {{count}} unsent changes', {
      name: getSyncState(session.budget.database).budgetName,
      count: unsentCount,
      defaultValue_one: '“{{name}}” has {{count}} unsent change',
    }),
    message: t('Unsent changes stay on this phone, but won’t sync until you open that budget again.'),
    confirmLabel: t('Switch'),
  };
}
