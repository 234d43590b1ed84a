import { AccessibilityInfo } from 'react-native';
import { describeError } from '../core/errors/describe-error';
import { undoHistoryEntryInChunks } from '../core/history/undo-history-entry';
import { describeUndoRefusal } from '../core/history/undo-refusal';
import { recordError } from '../core/runtime/diagnostics/error-log';
import { useBudgetSession } from './use-budget-session';
import { useRuntime } from './use-runtime';

/** Returns a function that undoes a history entry. It resolves with null, or the reason for a refusal or a failure. */
export function useUndo(): (entryId: number) => Promise<string | null> {
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  return async (entryId) => {
    try {
      const result = await undoHistoryEntryInChunks(budget, entryId);
      if (result.status === 'refused') {
        return describeUndoRefusal(result.reason);
      }
    } catch (error) {
      recordError(runtime, 'Edit', error);
      return `Not undone. ${describeError(error)}`;
    }
    AccessibilityInfo.announceForAccessibility('Undone');
    return null;
  };
}
