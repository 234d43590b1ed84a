import type { ReactNode } from 'react';
import { showActionToast } from '../../ui/feedback/action-toast';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useUndo } from './use-undo';

/** Returns a function that shows a history entry's description in a toast with Undo, under an optional popup. */
export function useUndoToast(): (description: string, entryId: number, popup?: ReactNode) => void {
  const undoEntry = useUndo();

  async function undoOrShowReason(entryId: number): Promise<void> {
    const failureReason = await undoEntry(entryId);
    if (failureReason !== null) {
      showErrorToast(failureReason);
    }
  }

  return (description, entryId, popup) => {
    showActionToast({
      message: description,
      action: { label: 'Undo', onPress: () => undoOrShowReason(entryId) },
      popup,
    });
  };
}
