import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { countPendingImports } from '../../core/imports/pending-import-queries';
import { APPEARANCE, APPEARANCE_TITLES } from '../../core/storage/settings/appearance';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { REPLAY_REPORT } from '../../core/sync/recovery/replay-report';
import { useBackupProblem } from '../../hooks/runtime/use-backup-problem';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useSyncProblem } from '../../hooks/domain/use-sync-problem';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { PageRow } from './page-row';

const SYNC_PROBLEM_TEXTS = { offline: 'Offline', warning: 'Warning', error: 'Not Syncing' };

export function MoreScreen(): ReactElement {
  const router = useRouter();
  const { budgetName } = useBudgetQuery(getSyncState);
  const pendingImportCount = useBudgetQuery(countPendingImports);
  const { currencyCode } = useDisplayPreferences();
  const syncProblem = useSyncProblem();
  const backupProblem = useBackupProblem();
  const [replayReport] = useBudgetSetting(REPLAY_REPORT);
  const listedCount = replayReport?.refusedChanges.length ?? 0;
  const reviewText = listedCount > 0 ? `${listedCount} to Review` : undefined;
  const [appearance] = useSetting(APPEARANCE);
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  return (
    <ScrollScreen>
      <Section title="Activity">
        <PageRow page="history" />
        <PageRow page="pending-imports" value={pendingImportCount > 0 ? String(pendingImportCount) : undefined} />
        <PageRow page="bank-sync" />
      </Section>
      <Section title="Manage">
        <PageRow page="schedules" />
        <PageRow page="payees" />
        <PageRow page="tags" />
      </Section>
      <Section title="Automate">
        <PageRow page="rules" />
        <PageRow page="funding" />
        <PageRow page="shortcuts" />
        <PageRow page="card-mapping" />
        <PageRow page="transaction-settings" />
      </Section>
      <Section title="Preferences">
        <PageRow page="currency" value={currencyCode || 'None'} />
        <PageRow page="appearance" value={APPEARANCE_TITLES[appearance]} />
        <PageRow page="notification-settings" />
        <PageRow page="widgets" />
      </Section>
      <Section title="Privacy">
        <SwitchRow
          title="Hide Balances"
          icon={ICONS.hidden}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
        <PageRow page="privacy" />
      </Section>
      <Section title="Your Data">
        <PageRow page="server-and-sync" value={syncProblem ? SYNC_PROBLEM_TEXTS[syncProblem.severity] : reviewText} />
        <PageRow page="backups" value={backupProblem ? 'Needs Attention' : undefined} />
        <ListRow
          title="Switch Budget"
          icon={ICONS.folder}
          value={budgetName}
          onPress={() => router.navigate('/budgets')}
        />
      </Section>
      <Section>
        <PageRow page="support" />
      </Section>
    </ScrollScreen>
  );
}
