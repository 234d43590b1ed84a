import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

/** Like `useMutation`, but `mutate` does nothing while it is running: a double tap arrives before `isPending` renders. */
export function useSingleMutation<Result>(
  options: UseMutationOptions<Result>,
): Pick<UseMutationResult<Result>, 'data' | 'error' | 'isPending'> & { mutate: () => void } {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { data, error, isPending, mutate } = useMutation({ ...options, mutationKey });

  function mutateIfIdle(): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate();
    }
  }

  return { data, error, isPending, mutate: mutateIfIdle };
}
