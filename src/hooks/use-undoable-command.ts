import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { undoHistoryEntry, type UndoRefusal } from '../core/history/undo-history-entry';
import { useBudgetCommand, type RunCommand } from './use-budget-command';
import { useBudgetSession } from './use-budget-session';

const REFUSAL_TEXTS: Record<UndoRefusal, string> = {
  alreadyUndone: 'This was already undone.',
  changedSince: 'Can’t undo: this has been changed since.',
};

/** Like `useBudgetCommand`, and then shows the change's description in a toast with Undo. */
export function useUndoableCommand(): RunCommand {
  const { budget } = useBudgetSession();
  const runCommand = useBudgetCommand();

  function showUndoToast(description: string, entryId: number): void {
    const undoEntry = (): void => {
      toast.dismiss(toastId);
      const result = undoHistoryEntry(budget, entryId);
      if (result.status === 'refused') {
        toast.error(REFUSAL_TEXTS[result.reason]);
      }
    };
    const toastId = toast(description, { action: { label: 'Undo', onClick: undoEntry } });
    AccessibilityInfo.announceForAccessibility(description);
  }

  return (description, command) => {
    const committedChange = runCommand(description, command);
    if (committedChange?.historyEntryId) {
      showUndoToast(description, committedChange.historyEntryId);
    }
    return committedChange;
  };
}
