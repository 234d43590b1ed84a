import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  ClosedBalanceError,
  guardClosedAccounts,
  reopenAffectedAccounts,
} from '../../core/domain/account-closing/closed-balances';
import { describeUndoRejection } from '../../core/domain/history/undo-rejection';
import { describeError } from '../../core/foundation/errors/describe-error';
import { createRejection, createSuccess, type Result } from '../../core/foundation/errors/result';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { Translator } from '../../core/foundation/i18n/translator';
import { recordError } from '../../core/runtime/logging/error-log';
import type { Change } from '../../core/storage/changes/change';
import { describeChange, type ChangeDescription } from '../../core/storage/changes/change-description';
import { commitChange, type CommittedChange } from '../../core/storage/changes/commit-change';
import { undoHistoryEntry } from '../../core/sync/undo/undo-history-entry';
import type { Confirmation } from '../../ui/controls/controls';
import { showActionToast } from '../../ui/feedback/action-toast';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';
import { useConfirmAction } from '../input/use-confirm-action';

/** `onConfirmedCommit` receives the change when it is committed later, after a confirmation. */
export type RunCommand = <Value>(
  description: ChangeDescription,
  command: (change: Change) => Value,
  onConfirmedCommit?: (committedChange: CommittedChange<Value>) => void,
) => CommittedChange<Value> | null;

interface BudgetCommands {
  /**
   * Commits `command` as one change. When it throws, shows the reason in a toast and returns null. Also returns null
   * while it asks for confirmation of a change to the balance of a closed account.
   */
  runCommand: RunCommand;
  /** Like `runCommand`, and then shows the title of `description` in a toast with Undo. */
  runUndoableCommand: RunCommand;
  /** Shows `text` in a toast, under an optional `popup`, with a button that undoes the entry `historyEntryId`. */
  showUndoToast: (text: string, historyEntryId: number, popup?: ReactNode) => void;
  /** Undoes the entry `historyEntryId`. The rejection is the text to show, also for an unexpected failure. */
  undoEntry: (historyEntryId: number) => Promise<Result<void, string>>;
}

type ClosedAccountPolicy = typeof guardClosedAccounts;

/** Returns the functions through which screens write to the open budget. */
export function useBudgetCommands(): BudgetCommands {
  const t = useTranslator();
  const runCommand = useRunCommand();
  const undoEntry = useUndoEntry();

  function showUndoToast(text: string, historyEntryId: number, popup?: ReactNode): void {
    const undoOrShowRejection = async (): Promise<void> => {
      const result = await undoEntry(historyEntryId);
      if (!result.isOk) {
        showErrorToast(result.rejection);
      }
    };
    showActionToast({ message: text, action: { label: t('Undo'), onPress: undoOrShowRejection }, popup });
  }

  const runUndoableCommand: RunCommand = (description, command, onConfirmedCommit) => {
    const offerUndo = (committedChange: CommittedChange<unknown> | null): void => {
      if (committedChange?.historyEntryId) {
        showUndoToast(describeChange(t, description), committedChange.historyEntryId);
      }
    };
    const committedChange = runCommand(description, command, (confirmedChange) => {
      offerUndo(confirmedChange);
      onConfirmedCommit?.(confirmedChange);
    });
    offerUndo(committedChange);
    return committedChange;
  };

  return { runCommand, runUndoableCommand, showUndoToast, undoEntry };
}

function useRunCommand(): RunCommand {
  const t = useTranslator();
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  const confirmAction = useConfirmAction();
  return (description, command, onConfirmedCommit) => {
    const commitCommand = (applyPolicy: ClosedAccountPolicy): CommittedChange<ReturnType<typeof command>> | null => {
      try {
        return commitChange(budget, description, (change) => applyPolicy(change, command));
      } catch (error) {
        if (error instanceof ClosedBalanceError) {
          void commitAfterConfirmation(error);
        } else {
          recordError(runtime, 'Edit', error);
          showErrorToast(t('Not saved. {{reason}}', { reason: describeError(t, error) }));
        }
        return null;
      }
    };
    const commitAfterConfirmation = async (error: ClosedBalanceError): Promise<void> => {
      const isConfirmed = await confirmAction(createReopenConfirmation(t, error));
      const committedChange = isConfirmed ? commitCommand(reopenAffectedAccounts) : null;
      if (committedChange !== null) {
        onConfirmedCommit?.(committedChange);
      }
    };
    return commitCommand(guardClosedAccounts);
  };
}

function useUndoEntry(): BudgetCommands['undoEntry'] {
  const t = useTranslator();
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  const confirmAction = useConfirmAction();

  async function undoWithPolicy(historyEntryId: number, policy: ClosedAccountPolicy): Promise<Result<void, string>> {
    const result = await undoHistoryEntry(budget, historyEntryId, policy);
    if (!result.isOk) {
      return createRejection(describeUndoRejection(t, result.rejection));
    }
    AccessibilityInfo.announceForAccessibility(t('Undone'));
    return createSuccess();
  }

  async function undoOrConfirmReopening(historyEntryId: number): Promise<Result<void, string>> {
    try {
      return await undoWithPolicy(historyEntryId, guardClosedAccounts);
    } catch (error) {
      if (!(error instanceof ClosedBalanceError)) {
        throw error;
      }
      const isConfirmed = await confirmAction(createReopenConfirmation(t, error));
      return isConfirmed
        ? undoWithPolicy(historyEntryId, reopenAffectedAccounts)
        : createRejection(t('Not undone. It would leave a balance in a closed account.'));
    }
  }

  return async (historyEntryId) => {
    try {
      return await undoOrConfirmReopening(historyEntryId);
    } catch (error) {
      recordError(runtime, 'Edit', error);
      return createRejection(t('Not undone. {{reason}}', { reason: describeError(t, error) }));
    }
  };
}

function createReopenConfirmation(t: Translator, { accounts }: ClosedBalanceError): Confirmation {
  const accountNames = accounts.map(({ name }) => name);
  return {
    title: t('Reopen {{names}}?', { names: formatList(t, accountNames) }),
    message: t('This change leaves a balance in a closed account, where no total would count it.'),
    confirmLabel: t('Reopen and Continue'),
  };
}
