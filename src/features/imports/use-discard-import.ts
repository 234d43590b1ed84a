import type { Change } from '../../core/storage/changes/change';
import type { ImportRecord } from '../../core/imports/import-entry';
import { discardPendingImport } from '../../core/imports/pending-import-commands';
import { useServices } from '../../hooks/runtime/use-services';

const CONFIRMATION = {
  title: 'Discard this import?',
  message: 'This can’t be undone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Returns a function that discards an import through `runCommand`, and asks first when that cannot be undone. */
export function useDiscardImport(
  runCommand: (description: string, command: (change: Change) => void) => void,
): (record: ImportRecord) => Promise<void> {
  const { confirmAction } = useServices().controls;
  return async ({ id, importedId, merchant }) => {
    // Without an imported id no synced row changes, so there is no history entry to undo.
    const isConfirmed = importedId !== null || (await confirmAction(CONFIRMATION));
    if (isConfirmed) {
      runCommand(`Discarded ${merchant ?? 'an import'}`, (change) => discardPendingImport(change, id));
    }
  };
}
