import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import type { Budget } from '../../core/changes/budget';
import { formatCount } from '../../core/encoding/format-count';
import { describeError } from '../../core/errors/describe-error';
import { undoHistoryEntry } from '../../core/history/undo-history-entry';
import type { RuleAction } from '../../core/rules/rule';
import { yieldToEventLoop } from '../../core/scheduling/yield-to-event-loop';
import { applyRuleToExisting, type ApplyProgress } from '../../core/transactions/apply-rule-to-existing';
import { useBudgetSession } from '../../hooks/use-budget-session';

interface RuleApplication {
  /** From 0 to 1 while the actions are being applied, and otherwise null. */
  progress: number | null;
  applyRule: (request: { actions: RuleAction[]; transactionIds: string[] }) => void;
  stopApplying: () => void;
}

/** Runs Apply to Existing, and reports the outcome in a toast whose Undo reverts every chunk. */
export function useApplyRule(): RuleApplication {
  const { budget } = useBudgetSession();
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
    onSuccess: (outcome) => showOutcome(budget, outcome),
    onError: (error) => toast.error(`Stopped before the end. ${describeError(error)}`),
  });
  return {
    progress: mutation.isPending ? progress : null,
    applyRule: mutation.mutate,
    stopApplying: () => abortController.current?.abort(),
  };
}

function showOutcome(budget: Budget, { changedCount, skippedCount, historyEntryIds }: ApplyProgress): void {
  const message = changedCount === 0 ? 'Nothing was changed' : `Changed ${formatCount(changedCount, 'transaction')}`;
  const description =
    skippedCount === 0 ? undefined : `Skipped ${skippedCount} to keep reconciled balances and splits intact.`;
  const undoChanges = (): void => {
    toast.dismiss(toastId);
    undoEntries(budget, historyEntryIds).catch((error: unknown) => toast.error(describeError(error)));
  };
  const action = changedCount === 0 ? undefined : { label: 'Undo', onClick: undoChanges };
  const toastId = toast(message, { description, action });
  AccessibilityInfo.announceForAccessibility([message, description].join('. '));
}

async function undoEntries(budget: Budget, entryIds: readonly number[]): Promise<void> {
  let refusalCount = 0;
  for (const entryId of [...entryIds].reverse()) {
    refusalCount += undoHistoryEntry(budget, entryId).status === 'refused' ? 1 : 0;
    await yieldToEventLoop();
  }
  if (refusalCount > 0) {
    toast.error('Some transactions weren’t restored: they have been changed since.');
  }
}
