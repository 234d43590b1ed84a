import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { RuleAction } from '../../core/domain/rules/rule';
import { applyRuleToExisting, type ApplyProgress } from '../../core/domain/transactions/apply-rule-to-existing';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useUndoToast } from '../../hooks/data/use-undo-toast';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';

interface RuleApplication {
  /** From 0 to 1 while the actions are being applied, and otherwise null. */
  progress: number | null;
  applyRule: (request: { actions: RuleAction[]; transactionIds: string[] }) => void;
  stopApplying: () => void;
}

/** Runs Apply to Existing, and reports the outcome in a toast with Undo. */
export function useApplyRule(): RuleApplication {
  const { budget } = useBudgetSession();
  const showUndoToast = useUndoToast();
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
    onSuccess: (outcome) =>
      outcome.historyEntryId === null
        ? showToast(describeOutcome(outcome))
        : showUndoToast(describeOutcome(outcome), outcome.historyEntryId),
    onError: (error) => showErrorToast(`Stopped before the end. ${describeError(error)}`),
  });
  return {
    progress: mutation.isPending ? progress : null,
    applyRule: mutation.mutate,
    stopApplying: () => abortController.current?.abort(),
  };
}

function describeOutcome({ changedCount, skippedCount }: ApplyProgress): string {
  const summary = changedCount === 0 ? 'Nothing was changed' : `Changed ${formatCount(changedCount, 'transaction')}`;
  return skippedCount === 0
    ? summary
    : `${summary}. Skipped ${skippedCount} to keep reconciled balances, closed accounts and splits intact.`;
}
