import { useCallback, useRef, useState, type RefObject } from 'react';
import type { AssignPanelHandle } from './assign-panel';

interface AssignPanelState {
  panelRef: RefObject<AssignPanelHandle | null>;
  /** Null while the keypad is closed. */
  selectedCategoryId: string | null;
  selectCategory: (categoryId: string | null) => void;
  /** Saves the typed amount first. The action does not run when that would lose the input. */
  runAfterSave: (runAction: () => void) => Promise<void>;
  /** Like `runAfterSave`, and also closes the keypad. */
  runAfterClose: (runAction: () => void) => Promise<void>;
}

export function useAssignPanel(): AssignPanelState {
  const panelRef = useRef<AssignPanelHandle>(null);
  const [selectedCategoryId, selectCategory] = useState<string | null>(null);

  const runAfterSave = useCallback(async (runAction: () => void) => {
    if (panelRef.current === null || (await panelRef.current.finishInput())) {
      runAction();
    }
  }, []);

  const runAfterClose = useCallback(
    (runAction: () => void) =>
      runAfterSave(() => {
        selectCategory(null);
        runAction();
      }),
    [runAfterSave],
  );

  return { panelRef, selectedCategoryId, selectCategory, runAfterSave, runAfterClose };
}
