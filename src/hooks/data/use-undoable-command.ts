import type { CommittedChange } from '../../core/storage/changes/commit-change';
import { useBudgetCommand, type RunCommand } from './use-budget-command';
import { useUndoToast } from './use-undo-toast';

/** Like `useBudgetCommand`, and then shows the change's description in a toast with Undo. */
export function useUndoableCommand(): RunCommand {
  const runCommand = useBudgetCommand();
  const showUndoToast = useUndoToast();
  return (description, command, onConfirmedCommit) => {
    const offerUndo = (committedChange: CommittedChange<unknown> | null): void => {
      if (committedChange?.historyEntryId) {
        showUndoToast(description, committedChange.historyEntryId);
      }
    };
    const committedChange = runCommand(description, command, (confirmedChange) => {
      offerUndo(confirmedChange);
      onConfirmedCommit?.(confirmedChange);
    });
    offerUndo(committedChange);
    return committedChange;
  };
}
