import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../components/text-prompt-sheet';
import { describeError } from '../../core/errors/describe-error';
import { findPayeeNameError, renamePayee } from '../../core/payees/edit-payees';
import type { Payee } from '../../core/payees/payee-queries';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useUndoableCommand } from '../../hooks/use-undoable-command';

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
