import type { ImportRecord } from '../../core/imports/import-entry';
import { discardPendingImport } from '../../core/imports/pending-import-commands';
import { useServices } from '../../hooks/use-services';
import { useUndoableCommand } from '../../hooks/use-undoable-command';

const CONFIRMATION = {
  title: 'Discard this import?',
  message: 'This can’t be undone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Returns a function that resolves with whether the import was discarded. */
export function useDiscardImport(): (record: ImportRecord) => Promise<boolean> {
  const { confirmAction } = useServices().controls;
  const runCommand = useUndoableCommand();
  return async ({ id, importedId, merchant }) => {
    // Without an imported id no synced row changes, so there is no history entry to undo.
    const isConfirmed = importedId !== null || (await confirmAction(CONFIRMATION));
    return (
      isConfirmed &&
      runCommand(`Discarded ${merchant ?? 'an import'}`, (change) => discardPendingImport(change, id)) !== null
    );
  };
}
