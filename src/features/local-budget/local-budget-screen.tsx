import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackupDirectorySection } from '../../components/status/backup-directory-section';
import { RenameBudgetRow } from '../../components/status/rename-budget-row';
import { describeError } from '../../core/foundation/errors/describe-error';
import { requiresSignIn } from '../../core/foundation/errors/requires-sign-in';
import { cancelUpload } from '../../core/runtime/local-budgets/pending-upload';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRemoveBudget } from '../../hooks/domain/use-remove-budget';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Server & Sync for a budget that no server has. */
export function LocalBudgetScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { localBudget } = useBudgetSession();
  const { confirmRemoval } = useRemoveBudget(localBudget);
  return (
    <ScrollScreen>
      {localBudget.pendingUpload === undefined ? (
        <StatusSummary
          tone="accent"
          icon={ICONS.phone}
          title={t('Only on this phone')}
          message={t('Upload this budget to an Actual server to share it, use it on other devices and link banks.')}
        >
          <Button label={t('Upload to Your Server')} onPress={() => router.navigate('/upload-budget')} />
        </StatusSummary>
      ) : (
        <UploadStatusCard />
      )}
      <BackupDirectorySection />
      <Section title={localBudget.name}>
        <RenameBudgetRow />
        <ListRow title={t('Check & Repair')} onPress={() => router.navigate('/repair-budget')} />
        <ListRow title={t('Switch Budget')} onPress={() => router.navigate('/budgets')} />
        <ListRow title={t('Remove Budget')} titleColor="negative" accessory={null} onPress={confirmRemoval} />
      </Section>
    </ScrollScreen>
  );
}

function UploadStatusCard(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runtime = useRuntime();
  const { localBudget, syncScheduler } = useBudgetSession();
  const { isSyncing, error } = useStore(syncScheduler.status);
  const cancellation = useExclusiveMutation({ mutationFn: async () => cancelUpload(runtime, localBudget) });
  useKeepScreenOn(isSyncing);

  if (isSyncing || error === null) {
    return (
      <StatusSummary
        tone="accent"
        icon={ICONS.sync}
        title={t('Uploading…')}
        message={t('You can keep using the budget meanwhile.')}
      />
    );
  }
  return (
    <StatusSummary
      tone="warning"
      icon={ICONS.warning}
      title={t('Not uploaded yet')}
      message={`${describeError(t, error)} ${t('You can keep editing. Your changes stay on this phone until they sync.')}`}
    >
      {requiresSignIn(error) ? (
        <Button label={t('Sign In')} onPress={() => router.navigate('/connect')} />
      ) : (
        <Button label={t('Try Again')} onPress={() => void syncScheduler.syncNow()} />
      )}
      <Button variant="plain" label={t('Cancel Upload')} onPress={cancellation.mutate} />
      {cancellation.error && <ErrorText message={describeError(t, cancellation.error)} />}
    </StatusSummary>
  );
}
