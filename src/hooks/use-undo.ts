import { AccessibilityInfo } from 'react-native';
import { ClosedBalanceError, guardClosedAccounts, reopenAffectedAccounts } from '../core/accounts/closed-balances';
import { describeError } from '../core/errors/describe-error';
import { undoHistoryEntryInChunks } from '../core/history/undo-history-entry';
import { describeUndoRefusal } from '../core/history/undo-refusal';
import { recordError } from '../core/runtime/diagnostics/error-log';
import { createReopenConfirmation } from './use-budget-command';
import { useBudgetSession } from './use-budget-session';
import { useRuntime } from './use-runtime';
import { useServices } from './use-services';

/** Returns a function that undoes a history entry. It resolves with null, or the reason for a refusal or a failure. */
export function useUndo(): (entryId: number) => Promise<string | null> {
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  const { confirmAction } = useServices().controls;

  async function undoEntry(
    entryId: number,
    wrapCommand: typeof guardClosedAccounts,
  ): Promise<string | ClosedBalanceError | null> {
    try {
      const result = await undoHistoryEntryInChunks(budget, entryId, wrapCommand);
      if (result.status === 'refused') {
        return describeUndoRefusal(result.reason);
      }
    } catch (error) {
      if (error instanceof ClosedBalanceError) {
        return error;
      }
      recordError(runtime, 'Edit', error);
      return `Not undone. ${describeError(error)}`;
    }
    AccessibilityInfo.announceForAccessibility('Undone');
    return null;
  }

  return async (entryId) => {
    let failure = await undoEntry(entryId, guardClosedAccounts);
    if (failure instanceof ClosedBalanceError && (await confirmAction(createReopenConfirmation(failure)))) {
      failure = await undoEntry(entryId, reopenAffectedAccounts);
    }
    return failure instanceof ClosedBalanceError
      ? 'Not undone. It would leave a balance in a closed account.'
      : failure;
  };
}
