import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatDateAndTime } from '../../core/foundation/dates/format-date';
import { countUnsentChanges, hasWithheldMessages } from '../../core/storage/changes/outbox';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { HAS_AUTOMATION_FAILED } from '../../core/runtime/session/run-automations';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SignOutRow, SignedInRow } from '../../components/status/sign-out-row';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { findServerUrl, isFromServer } from '../../core/runtime/budget-origin';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useTranslator } from '../../ui/use-translator';
import { useSyncStateQuery } from '../../hooks/data/use-budget-query';
import { ReplayReportSection } from './replay-report-section';
import { StatusCard } from './status-card';
import { RenameBudgetRow } from '../../components/status/rename-budget-row';

export function SyncStatusScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const { budgetName, keyId, lastSyncedAt } = useSyncStateQuery(getSyncState);
  const unsentCount = useSyncStateQuery(countUnsentChanges);
  const isWithholding = useSyncStateQuery(hasWithheldMessages);
  const [hasAutomationFailed] = useBudgetSetting(HAS_AUTOMATION_FAILED);
  return (
    <ScrollScreen refresh={useSyncRefresh()}>
      <StatusCard unsentCount={unsentCount} />
      <ReplayReportSection />
      <Section
        title={budgetName}
        footer={
          isWithholding
            ? t('Some details need Actual 26.9 or later. They sync after you update your server.')
            : undefined
        }
      >
        <ListRow
          title={t('Last Sync')}
          value={
            lastSyncedAt === null
              ? t('Never', { context: 'not yet' })
              : formatDateAndTime(t, lastSyncedAt, today, dateFormat)
          }
        />
        <ListRow
          title={t('Unsent Changes')}
          value={unsentCount === 0 ? t('None') : String(unsentCount)}
          onPress={unsentCount === 0 ? undefined : () => router.navigate('/history')}
        />
        <ListRow title={t('End-to-End Encryption')} value={keyId === null ? t('Off') : t('On')} />
        <RenameBudgetRow />
        <ListRow title={t('Check & Repair')} onPress={() => router.navigate('/repair-budget')} />
        {hasAutomationFailed && (
          <ListRow
            title={t('An automatic change failed')}
            titleColor="warning"
            icon={ICONS.warning}
            subtitle={t('A funding automation, for example. It is tried again after each sync.')}
          />
        )}
      </Section>
      <ServerAccountSection />
    </ScrollScreen>
  );
}

/** Shows the open budget's server, and the ways to leave it. */
function ServerAccountSection(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { localBudget } = useBudgetSession();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const activeServerUrl = useRuntimeState((state) => state.activeServerUrl);
  const budgetServer = isFromServer(localBudget, serverProfile?.serverId) ? serverProfile : null;
  const serverUrl = budgetServer === null ? findServerUrl(localBudget) : (activeServerUrl ?? budgetServer.serverUrl);
  return (
    <Section title={t('Server')}>
      <ListRow
        title={t('Address')}
        subtitle={formatServerAddress(serverUrl ?? '')}
        icon={ICONS.server}
        onPress={() => router.navigate(budgetServer === null ? '/connect' : '/server-addresses')}
      />
      <ListRow title={t('Version')} icon={ICONS.info} value={budgetServer?.serverVersion ?? t('Unknown')} />
      <SignedInRow />
      <ListRow title={t('Switch Budget')} icon={ICONS.folder} onPress={() => router.navigate('/budgets')} />
      <SignOutRow />
    </Section>
  );
}
