import { usePreventRemove } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useServices } from '../../hooks/use-services';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (selectedIds: string[] | null) => void;
  /** Starts selection mode if necessary. Its identity is stable, so that rows do not re-render. */
  toggleId: (transactionId: string) => void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  // On Android, Back ends selection mode before it leaves the screen.
  usePreventRemove(Platform.OS === 'android' && selectedIds !== null, () => setSelectedIds(null));

  const toggleId = useCallback(
    (transactionId: string) => {
      haptics.playFeedback('selection');
      // The keyboard would cover the selection bar.
      Keyboard.dismiss();
      setSelectedIds((ids) =>
        ids?.includes(transactionId) ? ids.filter((id) => id !== transactionId) : [...(ids ?? []), transactionId],
      );
    },
    [haptics],
  );
  return { selectedIds, setSelectedIds, toggleId };
}
