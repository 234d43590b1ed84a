import type { ImportRecord } from '../../core/imports/import-entry';
import { discardPendingImport } from '../../core/imports/pending-import-commands';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useTranslator } from '../../ui/use-translator';

/** Returns a function that discards an import through `runCommand`, and asks first when that cannot be undone. */
export function useDiscardImport(
  runCommand: (description: ChangeDescription, command: (change: Change) => void) => void,
): (record: ImportRecord) => Promise<void> {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const confirmDiscard = (): Promise<boolean> =>
    confirmAction({
      title: t('Discard this import?'),
      message: t('This can’t be undone.'),
      confirmLabel: t('Discard'),
      isDestructive: true,
    });
  return async ({ id, importedId, merchant }) => {
    // Without an imported id no synced row changes, so there is no history entry to undo.
    const isConfirmed = importedId !== null || (await confirmDiscard());
    if (isConfirmed) {
      runCommand({ type: 'discardImport', name: merchant }, (change) => discardPendingImport(change, id));
    }
  };
}
