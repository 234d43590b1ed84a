import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { PasswordForm } from '../../components/forms/password-form';
import type { BackupFile, BackupFileRejection, OpenBackupResult } from '../../core/sync/backups/open-backup-file';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { StatusSummary } from '../../ui/elements/status-summary';
import { Text } from '../../ui/elements/text';
import { unlockPickedBackup, pickBackup, openInternalBackup } from '../../core/runtime/backups/restore-backup';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';

interface BackupFileChooserProps {
  /** A backup in the app, which is opened at once. */
  internalFileName: string | undefined;
  onOpened: (file: BackupFile) => void;
}

const REJECTION_TEXTS: Record<BackupFileRejection, LazyText> = {
  notABackup: (t) => t('That file is damaged, or isn’t a backup of an Actual budget.'),
  tooLarge: (t) => t('That backup is too large for the phone. Import it in Actual on a computer.'),
  tooOld: (t) => t('That backup is from an old version of Actual. Import it in Actual instead.'),
  passwordRequired: (t) => t('This backup is protected. Enter the backup password that it was made with.'),
};

export function BackupFileChooser({ internalFileName, onOpened }: BackupFileChooserProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const [rejection, setRejection] = useState<BackupFileRejection | null>(null);

  function handleResult(result: OpenBackupResult | null): void {
    if (result?.isOk) {
      onOpened(result.value);
    } else {
      setRejection(result?.rejection ?? null);
    }
  }

  const unlocking = useMutation({
    mutationFn: (password: string) => unlockPickedBackup(runtime, password),
    onSuccess: handleResult,
  });
  const opening = useMutation({
    mutationFn: (fileName: string | null) =>
      fileName === null ? pickBackup(runtime) : openInternalBackup(runtime, fileName),
    onSuccess: handleResult,
    onError: (error) => recordError(runtime, 'Backup', error),
  });
  const openBackup = opening.mutate;
  useEffect(() => {
    if (internalFileName !== undefined) {
      openBackup(internalFileName);
    }
  }, [internalFileName, openBackup]);

  function chooseFile(): void {
    setRejection(null);
    unlocking.reset();
    openBackup(null);
  }

  if (rejection === 'passwordRequired') {
    return (
      <ScrollScreen>
        <Text color="textSecondary">{REJECTION_TEXTS[rejection](t)}</Text>
        <PasswordForm
          label={t('Backup password')}
          submitLabel={t('Open')}
          error={unlocking.error}
          isSubmitting={unlocking.isPending}
          onSubmit={unlocking.mutate}
        />
        <Button variant="plain" label={t('Choose Another File')} onPress={chooseFile} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <StatusSummary
        tone="accent"
        icon={{ ios: 'doc.zipper', material: 'folder_zip' }}
        title={opening.isPending ? t('Opening the backup') : t('Choose a backup')}
        message={t('A zip from this app or from Actual’s export becomes a new budget.')}
      >
        <Button label={t('Choose File')} isLoading={opening.isPending} onPress={chooseFile} />
      </StatusSummary>
      {rejection && <ErrorText message={REJECTION_TEXTS[rejection](t)} />}
      {opening.error && <ErrorText message={describeError(t, opening.error)} />}
    </ScrollScreen>
  );
}
