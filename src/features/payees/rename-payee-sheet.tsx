import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import { describeError } from '../../core/foundation/errors/describe-error';
import { findPayeeNameError, renamePayee } from '../../core/domain/payees/edit-payees';
import type { Payee } from '../../core/domain/payees/payee-queries';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';

export function RenamePayeeSheet({ payee, onClose }: { payee: Payee; onClose: () => void }): ReactElement {
  const { database } = useBudgetSession().budget;
  const runCommand = useUndoableCommand();

  function validateName(name: string): string | null {
    const error = findPayeeNameError(database, name, payee.id);
    return error?.code === 'duplicateName'
      ? 'Another payee has this name. Merge the two instead.'
      : error && describeError(error);
  }

  function saveName(name: string): boolean {
    const description = `Renamed ${payee.name} to ${name.trim()}`;
    return runCommand(description, (change) => renamePayee(change, payee.id, name)) !== null;
  }

  return (
    <TextPromptSheet
      title="Rename Payee"
      label="Name"
      initialText={payee.name}
      validateText={validateName}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
