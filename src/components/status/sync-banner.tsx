import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { findDuplicateTagName } from '../../core/domain/tags/list-tags';
import { countUnsentChanges } from '../../core/storage/changes/outbox';
import { useBudgetQuery, useSyncStateQuery } from '../../hooks/data/use-budget-query';
import { useSyncIssue } from '../../hooks/domain/use-sync-issue';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { useTranslator } from '../../ui/use-translator';
import { LocalBudgetBanner } from './local-budget-banner';

/** Shows the current sync issue and its recovery action, or nothing when there is no issue. */
export function SyncBanner(): ReactElement {
  const hasServer = useHasServer();
  return (
    <SafeAreaView edges={['left', 'right']}>{hasServer ? <SyncIssueBanner /> : <LocalBudgetBanner />}</SafeAreaView>
  );
}

function SyncIssueBanner(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { syncScheduler } = useBudgetSession();
  const issue = useSyncIssue();
  const unsentCount = useSyncStateQuery(countUnsentChanges);
  const duplicateTagName = useBudgetQuery(findDuplicateTagName);

  if (issue === null) {
    return duplicateTagName === null ? null : <DuplicateTagBanner tagName={duplicateTagName} />;
  }
  const retryAction = { label: t('Retry'), onPress: () => void syncScheduler.syncNow() };
  if (issue.severity === 'offline') {
    const offlineText =
      unsentCount === 0
        ? t('Offline. Changes will sync later.')
        : t('Offline. {{count}} changes will sync later.', {
            count: unsentCount,
            defaultValue_one: 'Offline. {{count}} change will sync later.',
          });
    return <Banner tone="neutral" icon={ICONS.offline} message={offlineText} action={retryAction} />;
  }

  const openStatus = (): void => router.navigate('/server-and-sync');
  const recoveryButtons = {
    retry: retryAction,
    signIn: { label: t('Sign In'), onPress: () => router.navigate('/connect') },
    replaceCertificate: {
      label: t('Review', { context: 'verb' }),
      onPress: () => router.navigate('/server-addresses'),
    },
    enterKey: { label: t('Unlock'), onPress: openStatus },
    downloadAgain: { label: t('Review', { context: 'verb' }), onPress: openStatus },
    external: { label: t('Details'), onPress: openStatus },
  };
  const isError = issue.severity === 'error';
  return (
    <Banner
      tone={isError ? 'negative' : 'warning'}
      icon={isError ? ICONS.error : ICONS.warning}
      message={issue.cause}
      action={recoveryButtons[issue.recoveryAction]}
    />
  );
}

function DuplicateTagBanner({ tagName }: { tagName: string }): ReactElement {
  const t = useTranslator();
  const message = t(
    'Two devices created #{{name}}, which stops Actual’s own apps from syncing. Choose Settings › Reset sync in Actual.',
    { name: tagName },
  );
  return <Banner tone="warning" icon={ICONS.warning} message={message} />;
}
