import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PasswordForm } from '../../components/forms/password-form';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { DownloadProgress } from '../../core/sync/download/download-budget';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Separator } from '../../ui/elements/separator';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import type { BudgetRecovery } from './use-budget-recovery';

const STEP_LABELS: Record<DownloadProgress['step'], LazyText> = {
  download: (t) => t('Step 1 of 3: Downloading'),
  unpack: (t) => t('Step 2 of 3: Unpacking'),
  sync: (t) => t('Step 3 of 3: Applying changes'),
};

interface RecoveryControlsProps {
  recovery: BudgetRecovery;
  /** Says in the confirmation what becomes of the copy on the phone. */
  oldCopyText: string;
}

export function RecoveryControls({ recovery, oldCopyText }: RecoveryControlsProps): ReactElement {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const [shouldApplyChanges, setShouldApplyChanges] = useState(true);
  const { isRunning, progress, needsKeyPassword, error, startRecovery, cancelRecovery } = recovery;

  async function confirmRecovery(): Promise<void> {
    const changesText = shouldApplyChanges
      ? t(
          'Your unsent changes are applied again. Any that may clash with another device’s are listed for you to decide.',
        )
      : t('Changes that only this phone has are listed, but not applied.');
    const isConfirmed = await confirmAction({
      title: t('Download this budget again?'),
      message: `${changesText} ${oldCopyText}`,
      confirmLabel: t('Download'),
    });
    if (isConfirmed) {
      startRecovery({ shouldApplyChanges });
    }
  }

  const cancelButton = <Button variant="plain" label={t('Cancel')} onPress={cancelRecovery} />;
  if (progress !== null) {
    return (
      <>
        <Text variant="secondary">{STEP_LABELS[progress.step](t)}</Text>
        <ProgressBar label={t('Download progress')} fraction={progress.fraction} />
        {cancelButton}
      </>
    );
  }
  if (needsKeyPassword) {
    return (
      <>
        <PasswordForm
          label={t('New key password')}
          submitLabel={t('Unlock and Download')}
          error={error}
          isSubmitting={isRunning}
          onSubmit={(keyPassword) => startRecovery({ shouldApplyChanges, keyPassword })}
        />
        {cancelButton}
      </>
    );
  }
  return (
    <>
      <View style={{ marginHorizontal: -SPACING.lg }}>
        <Separator />
        <SwitchRow
          title={t('Keep This Phone’s Changes')}
          subtitle={t('Turn off if the budget was restored to an earlier date on purpose.')}
          value={shouldApplyChanges}
          onValueChange={setShouldApplyChanges}
        />
      </View>
      {error !== null && <ErrorText message={describeError(t, error)} />}
      <Button label={t('Download Again')} isLoading={isRunning} onPress={() => void confirmRecovery()} />
    </>
  );
}
