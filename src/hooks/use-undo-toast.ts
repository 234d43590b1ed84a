import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { showActionToast } from '../ui/action-toast';
import { useUndo } from './use-undo';

/** Returns a function that shows a history entry's description in a toast with Undo, under an optional popup. */
export function useUndoToast(): (description: string, entryId: number, popup?: ReactNode) => void {
  const undoEntry = useUndo();

  function undoOrShowReason(entryId: number): void {
    const failureReason = undoEntry(entryId);
    if (failureReason !== null) {
      toast.error(failureReason);
      AccessibilityInfo.announceForAccessibility(failureReason);
    }
  }

  return (description, entryId, popup) => {
    showActionToast({
      message: description,
      action: { label: 'Undo', onPress: () => undoOrShowReason(entryId) },
      popup,
    });
    AccessibilityInfo.announceForAccessibility(description);
  };
}
