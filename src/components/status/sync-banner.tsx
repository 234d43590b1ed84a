import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { countUnsentChanges } from '../../core/storage/changes/outbox';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { findDuplicateTagName } from '../../core/domain/tags/list-tags';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSyncProblem } from '../../hooks/domain/use-sync-problem';
import { useSyncStateQuery } from '../../hooks/data/use-sync-state-query';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';

/** Appears while something hinders sync. */
export function SyncBanner(): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right']}>
      <SyncProblemBanner />
    </SafeAreaView>
  );
}

function SyncProblemBanner(): ReactElement | null {
  const router = useRouter();
  const { syncScheduler } = useBudgetSession();
  const problem = useSyncProblem();
  const unsentCount = useSyncStateQuery(countUnsentChanges);
  const duplicateTagName = useBudgetQuery(findDuplicateTagName);

  if (problem === null) {
    const message = `Two devices created #${duplicateTagName}, which stops Actual’s own apps from syncing. Choose Settings › Reset sync in Actual.`;
    return duplicateTagName === null ? null : <Banner tone="warning" icon={ICONS.warning} message={message} />;
  }
  const retryAction = { label: 'Retry', onPress: () => void syncScheduler.syncNow() };
  if (problem.severity === 'offline') {
    const changes = unsentCount === 0 ? 'Changes' : formatCount(unsentCount, 'change');
    return (
      <Banner
        tone="neutral"
        icon={ICONS.offline}
        message={`Offline. ${changes} will sync later.`}
        action={retryAction}
      />
    );
  }

  const openStatus = (): void => router.navigate('/server-and-sync');
  const actionsByRemedy = {
    retry: retryAction,
    signIn: { label: 'Sign In', onPress: () => router.navigate('/connect') },
    enterKey: { label: 'Unlock', onPress: openStatus },
    downloadAgain: { label: 'Review', onPress: openStatus },
    external: { label: 'Details', onPress: openStatus },
  };
  const isError = problem.severity === 'error';
  return (
    <Banner
      tone={isError ? 'negative' : 'warning'}
      icon={isError ? ICONS.error : ICONS.warning}
      message={problem.cause}
      action={actionsByRemedy[problem.remedy]}
    />
  );
}
