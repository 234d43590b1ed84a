import { useRef } from 'react';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useServices } from '../runtime/use-services';

/** `saveForm` returns null when nothing was saved, which leaves the form open. */
type SubmitForm = <Result>(saveForm: () => Result | null) => Result | null;

/**
 * Adds to `useDiscardConfirmation` a function that saves the form and closes its route. After a successful save it
 * returns null without running `saveForm`, because buttons still receive taps while the route closes.
 */
export function useFormSubmission(hasUnsavedInput: boolean): SubmitForm {
  const { haptics } = useServices();
  const closeForm = useDiscardConfirmation(hasUnsavedInput);
  const isSavedRef = useRef(false);

  return (saveForm) => {
    const result = isSavedRef.current ? null : saveForm();
    if (result !== null) {
      isSavedRef.current = true;
      haptics.playFeedback('success');
      closeForm();
    }
    return result;
  };
}
