import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import type { Change } from '../../core/storage/changes/change';
import type { Database } from '../../core/storage/database/database';
import type { AppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';

interface NameSheetProps {
  title: string;
  /** Absent when the category or group is new. */
  currentName?: string;
  findError: (database: Database, name: string) => AppError | null;
  saveName: (change: Change, name: string) => unknown;
  onClose: () => void;
}

export function NameSheet({ title, currentName, findError, saveName, onClose }: NameSheetProps): ReactElement {
  const { database } = useBudgetSession().budget;
  const runCommand = useUndoableCommand();

  function validateName(name: string): string | null {
    const error = findError(database, name);
    return error && describeError(error);
  }

  function commitName(name: string): boolean {
    const description =
      currentName === undefined ? `Created ${name.trim()}` : `Renamed ${currentName} to ${name.trim()}`;
    return runCommand(description, (change) => saveName(change, name)) !== null;
  }

  return (
    <TextPromptSheet
      title={title}
      label="Name"
      initialText={currentName}
      validateText={validateName}
      onSave={commitName}
      onClose={onClose}
    />
  );
}
