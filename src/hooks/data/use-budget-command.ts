import {
  ClosedBalanceError,
  guardClosedAccounts,
  reopenAffectedAccounts,
} from '../../core/domain/accounts/closed-balances';
import type { Change } from '../../core/storage/changes/change';
import { commitChange, type CommittedChange } from '../../core/storage/changes/commit-change';
import { formatList } from '../../core/foundation/i18n/format-list';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import type { Confirmation } from '../../ui/controls/controls';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';
import { useServices } from '../runtime/use-services';

/** `onConfirmedCommit` receives the change when it is committed later, after the user has answered a question. */
export type RunCommand = <Result>(
  description: string,
  command: (change: Change) => Result,
  onConfirmedCommit?: (committedChange: CommittedChange<Result>) => void,
) => CommittedChange<Result> | null;

/**
 * Returns a function that commits a change. When the command fails, it shows the reason and returns null. It also
 * returns null while it asks about a change to the balance of a closed account.
 */
export function useBudgetCommand(): RunCommand {
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  const { confirmAction } = useServices().controls;
  return (description, command, onConfirmedCommit) => {
    const commitCommand = (
      wrapCommand: typeof guardClosedAccounts,
    ): CommittedChange<ReturnType<typeof command>> | null => {
      try {
        return commitChange(budget, description, (change) => wrapCommand(change, command));
      } catch (error) {
        if (error instanceof ClosedBalanceError) {
          void commitAfterConfirmation(error);
        } else {
          recordError(runtime, 'Edit', error);
          showErrorToast(`Not saved. ${describeError(error)}`);
        }
        return null;
      }
    };
    const commitAfterConfirmation = async (error: ClosedBalanceError): Promise<void> => {
      const isConfirmed = await confirmAction(createReopenConfirmation(error));
      const committedChange = isConfirmed ? commitCommand(reopenAffectedAccounts) : null;
      if (committedChange !== null) {
        onConfirmedCommit?.(committedChange);
      }
    };
    return commitCommand(guardClosedAccounts);
  };
}

export function createReopenConfirmation({ accounts }: ClosedBalanceError): Confirmation {
  return {
    title: `Reopen ${formatList(accounts.map(({ name }) => name))}?`,
    message: 'This change leaves a balance in a closed account, where no total would count it.',
    confirmLabel: 'Reopen and Continue',
  };
}
