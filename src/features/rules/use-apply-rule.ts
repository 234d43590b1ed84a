import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { formatCount } from '../../core/encoding/format-count';
import { describeError } from '../../core/errors/describe-error';
import type { RuleAction } from '../../core/rules/rule';
import { yieldToEventLoop } from '../../core/scheduling/yield-to-event-loop';
import { applyRuleToExisting, type ApplyProgress } from '../../core/transactions/apply-rule-to-existing';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useUndo } from '../../hooks/use-undo';
import { showActionToast } from '../../ui/action-toast';
import { showErrorToast, showToast } from '../../ui/show-toast';

type UndoEntry = ReturnType<typeof useUndo>;

interface RuleApplication {
  /** From 0 to 1 while the actions are being applied, and otherwise null. */
  progress: number | null;
  applyRule: (request: { actions: RuleAction[]; transactionIds: string[] }) => void;
  stopApplying: () => void;
}

/** Runs Apply to Existing, and reports the outcome in a toast whose Undo reverts every chunk. */
export function useApplyRule(): RuleApplication {
  const { budget } = useBudgetSession();
  const undoEntry = useUndo();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: (request: { actions: RuleAction[]; transactionIds: string[] }) => {
      abortController.current = new AbortController();
      setProgress(0);
      return applyRuleToExisting(budget, {
        ...request,
        signal: abortController.current.signal,
        onProgress: ({ processedCount }) => setProgress(processedCount / request.transactionIds.length),
      });
    },
    networkMode: 'always',
    onSuccess: (outcome) => showOutcome(outcome, undoEntry),
    onError: (error) => showErrorToast(`Stopped before the end. ${describeError(error)}`),
  });
  return {
    progress: mutation.isPending ? progress : null,
    applyRule: mutation.mutate,
    stopApplying: () => abortController.current?.abort(),
  };
}

function showOutcome({ changedCount, skippedCount, historyEntryIds }: ApplyProgress, undoEntry: UndoEntry): void {
  const summary = changedCount === 0 ? 'Nothing was changed' : `Changed ${formatCount(changedCount, 'transaction')}`;
  const message =
    skippedCount === 0 ? summary : `${summary}. Skipped ${skippedCount} to keep reconciled balances and splits intact.`;
  if (changedCount === 0) {
    showToast(message);
  } else {
    showActionToast({ message, action: { label: 'Undo', onPress: () => undoEntries(historyEntryIds, undoEntry) } });
  }
}

async function undoEntries(entryIds: readonly number[], undoEntry: UndoEntry): Promise<void> {
  let failureReason: string | null = null;
  for (const entryId of [...entryIds].reverse()) {
    failureReason = (await undoEntry(entryId)) ?? failureReason;
    await yieldToEventLoop();
  }
  if (failureReason !== null) {
    showErrorToast(`Some transactions weren’t restored. ${failureReason}`);
  }
}
