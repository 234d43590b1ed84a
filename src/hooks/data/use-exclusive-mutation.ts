import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

interface ExclusiveMutation<Value, Variables> {
  mutate: (variables: Variables) => void;
  /** Clears the state. The next `mutate` runs even if the previous one has not settled. */
  reset: () => void;
  isPending: boolean;
  data: Value | undefined;
  error: Error | null;
  variables: Variables | undefined;
}

/**
 * Returns a mutation that ignores `mutate` while it runs. Disabling a button by `isPending` is not enough when a row, a
 * menu item or the keyboard's return key starts the same work.
 */
export function useExclusiveMutation<Value, Variables = void>(
  options: Omit<UseMutationOptions<Value, Error, Variables>, 'onSettled'>,
): ExclusiveMutation<Value, Variables> {
  const isRunningRef = useRef(false);
  const { mutate, reset, isPending, data, error, variables } = useMutation({
    ...options,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startMutation(newVariables: Variables): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(newVariables);
    }
  }

  const resetMutation = useCallback(() => {
    isRunningRef.current = false;
    reset();
  }, [reset]);

  return { mutate: startMutation, reset: resetMutation, isPending, data, error, variables };
}
