import { DISCARD_CONFIRMATION } from '../../ui/controls/discard-confirmation';
import { useServices } from '../runtime/use-services';

/**
 * Returns the `onClose` of a `Sheet`, which asks before it discards input. A form that is a route uses
 * `useDiscardConfirmation`.
 */
export function useSheetCancellation(hasUnsavedInput: boolean, onClose: () => void): () => Promise<void> {
  const { confirmAction } = useServices().controls;
  return async () => {
    if (!hasUnsavedInput || (await confirmAction(DISCARD_CONFIRMATION))) {
      onClose();
    }
  };
}
