import { usePreventRemove, useRouter } from 'expo-router';
import { useState } from 'react';
import { DISCARD_CONFIRMATION } from '../../ui/controls/discard-confirmation';
import { useServices } from '../runtime/use-services';

/**
 * Asks before Cancel, a swipe or the back button closes a form route that has unsaved input. Returns a function that
 * closes the route without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { confirmAction } = useServices().controls;
  const router = useRouter();
  const [isClosing, setIsClosing] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isClosing, async ({ repeat }) => {
    if (await confirmAction(DISCARD_CONFIRMATION)) {
      setIsClosing(true);
      repeat();
    }
  });
  return () => {
    setIsClosing(true);
    disablePrevention();
    router.back();
  };
}
