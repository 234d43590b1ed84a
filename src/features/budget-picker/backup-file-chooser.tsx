import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { PasswordForm } from '../../components/password-form';
import type { BackupFile, BackupFileRefusal, OpenBackupResult } from '../../core/backups/open-backup-file';
import { describeError } from '../../core/errors/describe-error';
import { openInternalBackup, pickBackup, unlockPickedBackup } from '../../core/runtime/choose-backup';
import { recordError } from '../../core/runtime/diagnostics/error-log';
import { useRuntime } from '../../hooks/use-runtime';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StatusSummary } from '../../ui/status-summary';
import { Text } from '../../ui/text';

interface BackupFileChooserProps {
  /** A backup in the app, which is opened at once. */
  internalFileName: string | undefined;
  onOpened: (file: BackupFile) => void;
}

const REFUSAL_TEXTS: Record<BackupFileRefusal, string> = {
  notABackup: 'That file is damaged, or isn’t a backup of an Actual budget.',
  tooLarge: 'That backup is too large for the phone. Import it in Actual on a computer.',
  tooOld: 'That backup is from an old version of Actual. Import it in Actual instead.',
  passwordRequired: 'This backup is protected. Enter the backup password that it was made with.',
};

export function BackupFileChooser({ internalFileName, onOpened }: BackupFileChooserProps): ReactElement {
  const runtime = useRuntime();
  const [refusal, setRefusal] = useState<BackupFileRefusal | null>(null);

  function handleResult(result: OpenBackupResult | null): void {
    if (result?.status === 'opened') {
      onOpened(result.file);
    } else {
      setRefusal(result?.status ?? null);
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
    setRefusal(null);
    unlocking.reset();
    openBackup(null);
  }

  if (refusal === 'passwordRequired') {
    return (
      <ScrollScreen>
        <Text color="textSecondary">{REFUSAL_TEXTS[refusal]}</Text>
        <PasswordForm
          label="Backup password"
          submitLabel="Open"
          error={unlocking.error}
          isSubmitting={unlocking.isPending}
          onSubmit={unlocking.mutate}
        />
        <Button variant="plain" label="Choose Another File" onPress={chooseFile} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <StatusSummary
        tone="accent"
        icon={{ ios: 'doc.zipper', material: 'folder_zip' }}
        title={opening.isPending ? 'Opening the backup' : 'Choose a backup'}
        message="A zip from this app or from Actual’s export becomes a new budget on your server."
      >
        <Button label="Choose File" isLoading={opening.isPending} onPress={chooseFile} />
      </StatusSummary>
      {refusal && <ErrorText message={REFUSAL_TEXTS[refusal]} />}
      {opening.error && <ErrorText message={describeError(opening.error)} />}
    </ScrollScreen>
  );
}
