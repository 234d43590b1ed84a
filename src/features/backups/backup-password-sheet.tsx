import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { NewPasswordFields, useNewPassword } from '../../components/forms/new-password-fields';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useServices } from '../../hooks/runtime/use-services';
import { ErrorText } from '../../ui/elements/error-text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Text } from '../../ui/elements/text';
import { MIN_BACKUP_PASSWORD_LENGTH, saveBackupPassword } from '../../core/sync/backups/backup-settings';
import { useTranslator } from '../../ui/use-translator';
import { useForm } from '../../hooks/input/use-form';
import { HAS_PASSWORD_QUERY_KEY } from './use-backup-status';

interface BackupPasswordSheetProps {
  /** Runs before the sheet closes, because iOS cannot present the share sheet while another one is closing. */
  onSaved?: (password: string) => Promise<void>;
  onClose: () => void;
}

export function BackupPasswordSheet({ onSaved, onClose }: BackupPasswordSheetProps): ReactElement {
  const t = useTranslator();
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const newPassword = useNewPassword(MIN_BACKUP_PASSWORD_LENGTH);
  const { cancelForm } = useForm(newPassword.hasInput, onClose);
  const { mutate, isPending, error } = useExclusiveMutation({
    async mutationFn(password: string) {
      await saveBackupPassword(secureStore, password);
      await queryClient.invalidateQueries({ queryKey: HAS_PASSWORD_QUERY_KEY });
      await onSaved?.(password);
    },
    onSuccess: onClose,
  });

  function savePassword(): void {
    if (newPassword.validateInput()) {
      mutate(newPassword.password);
    }
  }

  return (
    <Sheet title={t('Backup Password')} onClose={cancelForm}>
      <ScrollScreen>
        <Text color="textSecondary">
          {t(
            'Use at least {{count}} characters, and keep the password somewhere other than this phone. Nobody can open the backups without it.',
            {
              count: MIN_BACKUP_PASSWORD_LENGTH,
              defaultValue_one:
                'Use at least {{count}} character, and keep the password somewhere other than this phone. Nobody can open the backups without it.',
            },
          )}
        </Text>
        <NewPasswordFields label={t('New backup password')} newPassword={newPassword} onSubmit={savePassword} />
        {error && <ErrorText message={describeError(t, error)} />}
        <Text variant="caption" color="textSecondary">
          {t('Backups that have already left the app keep the password that they were made with.')}
        </Text>
      </ScrollScreen>
      <SavePanel isLoading={isPending} onSave={savePassword} />
    </Sheet>
  );
}
