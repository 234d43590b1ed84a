import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { countUnsentChanges, hasWithheldMessages } from '../../core/storage/changes/outbox';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { HAS_AUTOMATION_FAILED } from '../../core/runtime/session/run-automations';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useSyncStateQuery } from '../../hooks/data/use-sync-state-query';
import { useToday } from '../../hooks/runtime/use-today';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { formatDateAndTime } from './format-date-and-time';
import { ReplayReportSection } from './replay-report-section';
import { ServerAccountSection } from './server-account-section';
import { StatusCard } from './status-card';

const WITHHELD_FOOTER = 'Some details need Actual 26.9 or later. They sync after you update your server.';

export function SyncStatusScreen(): ReactElement {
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
      <Section title={budgetName} footer={isWithholding ? WITHHELD_FOOTER : undefined}>
        <ListRow
          title="Last Sync"
          value={lastSyncedAt === null ? 'Never' : formatDateAndTime(lastSyncedAt, today, dateFormat)}
        />
        <ListRow
          title="Unsent Changes"
          value={unsentCount === 0 ? 'None' : String(unsentCount)}
          onPress={unsentCount === 0 ? undefined : () => router.navigate('/history')}
        />
        <ListRow title="End-to-End Encryption" value={keyId === null ? 'Off' : 'On'} />
        <ListRow title="Check & Repair" onPress={() => router.navigate('/repair-budget')} />
        {hasAutomationFailed && (
          <ListRow
            title="An automatic change failed"
            titleColor="warning"
            icon={ICONS.warning}
            subtitle="A funding automation, for example. It is tried again after each sync."
          />
        )}
      </Section>
      <ServerAccountSection />
    </ScrollScreen>
  );
}
