import { useRef } from 'react';

/**
 * Returns a function that runs `saveInput` and, when that returns true, `onSaved`. It ignores every later call, so that a
 * double tap in a sheet saves once. A form that is a route uses `useFormSubmission`.
 */
export function useSingleSave(onSaved: () => void): (saveInput: () => boolean) => void {
  const isSavedRef = useRef(false);
  return (saveInput) => {
    if (!isSavedRef.current && saveInput()) {
      isSavedRef.current = true;
      onSaved();
    }
  };
}
