import { useBudgetCommand, type RunCommand } from './use-budget-command';
import { useUndoToast } from './use-undo-toast';

/** Like `useBudgetCommand`, and then shows the change's description in a toast with Undo. */
export function useUndoableCommand(): RunCommand {
  const runCommand = useBudgetCommand();
  const showUndoToast = useUndoToast();
  return (description, command) => {
    const committedChange = runCommand(description, command);
    if (committedChange?.historyEntryId) {
      showUndoToast(description, committedChange.historyEntryId);
    }
    return committedChange;
  };
}
