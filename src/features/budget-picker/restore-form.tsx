import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { NewPasswordFields, useNewPassword } from '../../components/forms/new-password-fields';
import { formatBackupTime } from '../../core/sync/backups/backup-file-name';
import type { BackupFile } from '../../core/sync/backups/open-backup-file';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { restoreBackup, restoreBackupToPhone } from '../../core/runtime/backups/restore-backup';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { useTranslator } from '../../ui/use-translator';
import { useForm } from '../../hooks/input/use-form';
import { BudgetNameField, isNameError } from '../../components/forms/budget-name-field';
import { DestinationSection, useDefaultDestination } from '../../components/forms/destination-section';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import type { BudgetChoice } from '../../core/runtime/lifecycle/open-budget';
import { useUnmountSignal } from '../../hooks/data/use-unmount-signal';

interface RestoreFormProps {
  file: BackupFile;
  onRestored: (choice: BudgetChoice) => void;
}

export function RestoreForm({ file, onRestored }: RestoreFormProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const suggestedName = t('{{name}} (Restored)', { name: file.budgetName });
  const [name, setName] = useState(suggestedName);
  const keyPassword = useNewPassword();
  const defaultDestination = useDefaultDestination();
  const hasLocalOnlySession = useRuntimeState(({ session }) => session !== null && isLocalOnly(session.localBudget));
  const [destination, setDestination] = useState(hasLocalOnlySession ? 'phone' : defaultDestination);
  const needsKey = file.wasEncrypted && destination === 'server';
  const createSignal = useUnmountSignal();
  const { mutate, error, isPending } = useExclusiveMutation({
    async mutationFn(): Promise<BudgetChoice> {
      if (destination === 'phone') {
        return { source: 'local', budget: await restoreBackupToPhone(runtime, file, name) };
      }
      const options = { name, keyPassword: keyPassword.password, signal: createSignal() };
      return { source: 'remote', budget: await restoreBackup(runtime, file, options) };
    },
    onSuccess(choice) {
      void queryClient.invalidateQueries({ queryKey: ['remoteBudgets'] });
      onRestored(choice);
    },
    onError: (cause) => recordError(runtime, 'Backup', cause),
  });
  useKeepScreenOn(isPending);
  useForm(name !== suggestedName || keyPassword.hasInput || isPending);

  function submitForm(): void {
    if (!needsKey || keyPassword.validateInput()) {
      mutate();
    }
  }

  return (
    <ScrollScreen>
      <Section footer={t('This backup becomes a new budget. Your existing budgets stay as they are.')}>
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
      <BudgetNameField label={t('New budget name')} name={name} onChange={setName} submitError={error} />
      <DestinationSection destination={destination} onChange={setDestination} />
      {file.wasEncrypted && !needsKey && (
        <Text variant="caption" color="textSecondary">
          {t(
            'The original was end-to-end encrypted. A budget on this phone has no key, so its backups have no password.',
          )}
        </Text>
      )}
      {needsKey && (
        <>
          <NewPasswordFields label={t('New key password')} newPassword={keyPassword} onSubmit={submitForm} />
          <Text variant="caption" color="textSecondary">
            {t(
              'The new budget is end-to-end encrypted, like the original. Every device needs this password to open it. You can reuse the original’s.',
            )}
          </Text>
        </>
      )}
      {error && !isNameError(error) && <ErrorText message={describeError(t, error)} />}
      <Button label={t('Restore as New Budget')} isLoading={isPending} onPress={submitForm} />
    </ScrollScreen>
  );
}
