import type { Change } from '../core/changes/change';
import { commitChange, type CommittedChange } from '../core/changes/commit-change';
import { describeError } from '../core/errors/describe-error';
import { recordError } from '../core/runtime/diagnostics/error-log';
import { showErrorToast } from '../ui/show-toast';
import { useBudgetSession } from './use-budget-session';
import { useRuntime } from './use-runtime';

export type RunCommand = <Result>(
  description: string,
  command: (change: Change) => Result,
) => CommittedChange<Result> | null;

/** Returns a function that commits a change. When the command fails, it shows the reason and returns null. */
export function useBudgetCommand(): RunCommand {
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  return (description, command) => {
    try {
      return commitChange(budget, description, command);
    } catch (error) {
      recordError(runtime, 'Edit', error);
      const message = `Not saved. ${describeError(error)}`;
      showErrorToast(message);
      return null;
    }
  };
}
