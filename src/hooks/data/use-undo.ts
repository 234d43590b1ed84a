import { AccessibilityInfo } from 'react-native';
import {
  ClosedBalanceError,
  guardClosedAccounts,
  reopenAffectedAccounts,
} from '../../core/domain/accounts/closed-balances';
import { describeError } from '../../core/foundation/errors/describe-error';
import { undoHistoryEntryInChunks } from '../../core/sync/undo/undo-history-entry';
import { describeUndoRejection } from '../../core/domain/history/undo-rejection';
import { recordError } from '../../core/runtime/logging/error-log';
import { createReopenConfirmation } from './use-budget-command';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';
import { useServices } from '../runtime/use-services';

/** Returns a function that undoes a history entry. It resolves with null, or the reason for a rejection or a failure. */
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
        return describeUndoRejection(result.reason);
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
