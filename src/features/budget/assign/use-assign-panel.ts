import { useCallback, useRef, useState, type RefObject } from 'react';
import type { Month } from '../../../core/foundation/dates/month';
import type { AssignPanelHandle } from './assign-panel';
import { useLocalSearchParams } from 'expo-router';
import { getMonth } from '../../../core/foundation/dates/month';
import { useToday } from '../../../hooks/runtime/use-today';

interface KeypadTarget {
  categoryId: string;
  month: Month;
}

interface AssignPanelState {
  panelRef: RefObject<AssignPanelHandle | null>;
  /** Null while the keypad is closed. */
  keypadTarget: KeypadTarget | null;
  setKeypadTarget: (target: KeypadTarget | null) => void;
  /** Saves the typed amount first. The action does not run when that would lose the input. */
  runAfterSave: (runAction: () => void) => Promise<void>;
  /** Like `runAfterSave`, and also closes the keypad. */
  runAfterClose: (runAction: () => void) => Promise<void>;
}

/** The route parameter `assignCategoryId` opens the keypad once. */
export function useAssignPanel(): AssignPanelState {
  const panelRef = useRef<AssignPanelHandle>(null);
  const [keypadTarget, setKeypadTarget] = useState<KeypadTarget | null>(null);
  const currentMonth = getMonth(useToday());
  const { assignCategoryId } = useLocalSearchParams<{ assignCategoryId?: string }>();
  const [linkedCategoryId, setLinkedCategoryId] = useState<string>();
  if (typeof assignCategoryId === 'string' && assignCategoryId !== linkedCategoryId) {
    setLinkedCategoryId(assignCategoryId);
    setKeypadTarget({ categoryId: assignCategoryId, month: currentMonth });
  }

  const runAfterSave = useCallback(async (runAction: () => void) => {
    if (panelRef.current === null || (await panelRef.current.finishInput())) {
      runAction();
    }
  }, []);

  const runAfterClose = useCallback(
    (runAction: () => void) =>
      runAfterSave(() => {
        setKeypadTarget(null);
        runAction();
      }),
    [runAfterSave],
  );

  return { panelRef, keypadTarget, setKeypadTarget, runAfterSave, runAfterClose };
}
