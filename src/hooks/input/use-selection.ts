import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { dismissToast } from '../../ui/feedback/show-toast';
import { useBackButton } from './use-back-button';
import { useServices } from '../runtime/use-services';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (selectedIds: string[] | null) => void;
  /** Starts selection mode if necessary. Its identity is stable, so that rows do not re-render. */
  toggleId: (rowId: string) => void;
}

/** Returns the selected rows of a list. On Android, Back ends selection mode before it leaves the screen. */
export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  useBackButton(() => setSelectedIds(null), isSelecting);
  useEffect(() => {
    // A toast would cover the selection bar.
    if (isSelecting) {
      dismissToast();
    }
  }, [isSelecting]);

  const toggleId = useCallback(
    (rowId: string) => {
      haptics.playFeedback('selection');
      // The keyboard would cover the selection bar.
      Keyboard.dismiss();
      setSelectedIds((ids) => (ids?.includes(rowId) ? ids.filter((id) => id !== rowId) : [...(ids ?? []), rowId]));
    },
    [haptics],
  );
  return { selectedIds, setSelectedIds, toggleId };
}
