import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { NewPasswordFields, useNewPassword } from '../../components/forms/new-password-fields';
import { formatBackupTime } from '../../core/sync/backups/backup-file-name';
import type { BackupFile } from '../../core/sync/backups/open-backup-file';
import { toAppError, type ErrorCode } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { restoreBackup } from '../../core/runtime/backups/restore-backup';
import type { RemoteBudget } from '../../core/server/file-requests';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { TextField } from '../../ui/controls/text-field';
import { useTranslator } from '../../ui/use-translator';
import { useForm } from '../../hooks/input/use-form';

interface RestoreFormProps {
  file: BackupFile;
  onRestored: (budget: RemoteBudget) => void;
}

const NAME_ERROR_CODES: ErrorCode[] = ['emptyName', 'duplicateName', 'textTooLong'];

export function RestoreForm({ file, onRestored }: RestoreFormProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const suggestedName = t('{{name}} (Restored)', { name: file.budgetName });
  const [name, setName] = useState(suggestedName);
  const keyPassword = useNewPassword();
  const abortController = useRef<AbortController>(null);
  const { mutate, error, isPending } = useExclusiveMutation({
    mutationFn() {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return restoreBackup(runtime, file, { name, keyPassword: keyPassword.password, signal });
    },
    onSuccess(budget) {
      void queryClient.invalidateQueries({ queryKey: ['remoteBudgets'] });
      onRestored(budget);
    },
    onError: (cause) => recordError(runtime, 'Backup', cause),
  });
  useKeepScreenOn(isPending);
  useEffect(() => () => abortController.current?.abort(), []);
  useForm(name !== suggestedName || keyPassword.hasInput || isPending);
  const isNameError = error !== null && NAME_ERROR_CODES.includes(toAppError(error).code);

  function submitForm(): void {
    if (!file.wasEncrypted || keyPassword.validateInput()) {
      mutate();
    }
  }

  return (
    <ScrollScreen>
      <Section footer={t('This backup becomes a new budget on your server. Your existing budgets stay as they are.')}>
        <ListRow
          title={file.budgetName}
          subtitle={
            file.createdAt === null
              ? t('This backup has no date')
              : t('As of {{time}}', { time: formatBackupTime(t, file.createdAt) })
          }
          icon={ICONS.restore}
        />
      </Section>
      <TextField
        label={t('New budget name')}
        value={name}
        onChangeText={setName}
        error={isNameError ? describeError(t, error) : null}
      />
      {file.wasEncrypted && (
        <>
          <NewPasswordFields label={t('New key password')} newPassword={keyPassword} onSubmit={submitForm} />
          <Text variant="caption" color="textSecondary">
            {t(
              'The new budget is end-to-end encrypted, like the original. Every device needs this password to open it. You can reuse the original’s.',
            )}
          </Text>
        </>
      )}
      {error && !isNameError && <ErrorText message={describeError(t, error)} />}
      <Button label={t('Restore as New Budget')} isLoading={isPending} onPress={submitForm} />
    </ScrollScreen>
  );
}
