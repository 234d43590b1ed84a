import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { countPendingImports } from '../../core/imports/pending-import-queries';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { APPEARANCE, APPEARANCE_TITLES } from '../../core/storage/settings/appearance';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { REPLAY_REPORT } from '../../core/sync/recovery/replay-report';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSyncIssue } from '../../hooks/domain/use-sync-issue';
import { useBackupFailure } from '../../hooks/runtime/use-backup-failure';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { useWindowClass } from '../../ui/theme/use-window-class';
import { useTranslator } from '../../ui/use-translator';
import { MORE_PAGES, type MorePage } from './more-pages';

const SYNC_SEVERITY_TEXTS = {
  offline: (t) => t('Offline'),
  warning: (t) => t('Warning'),
  error: (t) => t('Not Syncing'),
} satisfies Record<string, LazyText>;

export function MoreScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { budgetName } = useBudgetQuery(getSyncState);
  const pendingImportCount = useBudgetQuery(countPendingImports);
  const { currencyCode } = useDisplayPreferences();
  const syncIssue = useSyncIssue();
  const backupFailure = useBackupFailure();
  const [replayReport] = useBudgetSetting(REPLAY_REPORT);
  const rejectedCount = replayReport?.refusedChanges.length ?? 0;
  const reviewText =
    rejectedCount > 0
      ? t('{{count}} to Review', { count: rejectedCount, defaultValue_one: '{{count}} to Review' })
      : undefined;
  const [appearance] = useSetting(APPEARANCE);
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  return (
    <ScrollScreen>
      <Section title={t('Activity')}>
        <PageRow page="history" />
        <PageRow page="pending-imports" value={pendingImportCount > 0 ? String(pendingImportCount) : undefined} />
        <PageRow page="bank-sync" />
      </Section>
      <Section title={t('Manage')}>
        <PageRow page="schedules" />
        <PageRow page="payees" />
        <PageRow page="tags" />
      </Section>
      <Section title={t('Automate')}>
        <PageRow page="rules" />
        <PageRow page="funding" />
        <PageRow page="shortcuts" />
        <PageRow page="card-mapping" />
        <PageRow page="transaction-settings" />
      </Section>
      <Section title={t('Preferences')}>
        <PageRow page="currency" value={currencyCode || t('None')} />
        <PageRow page="appearance" value={APPEARANCE_TITLES[appearance](t)} />
        <PageRow page="notification-settings" />
        <PageRow page="widgets" />
      </Section>
      <Section title={t('Privacy')}>
        <SwitchRow
          title={t('Hide Balances')}
          icon={ICONS.hidden}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
        <PageRow page="privacy" />
      </Section>
      <Section title={t('Your Data')}>
        <PageRow page="server-and-sync" value={syncIssue ? SYNC_SEVERITY_TEXTS[syncIssue.severity](t) : reviewText} />
        <PageRow page="backups" value={backupFailure ? t('Needs Attention') : undefined} />
        <ListRow
          title={t('Switch Budget')}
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

/** Opens `page` above the tabs in a compact window, and otherwise inside the tab, where a rotation adds the sidebar. */
function PageRow({ page, value }: { page: MorePage; value?: string }): ReactElement {
  const t = useTranslator();
  const { getTitle, icon } = MORE_PAGES[page];
  const title = getTitle(t);
  const link = useDetailLink(useWindowClass() === 'compact' ? `/${page}` : `/more/${page}`);
  return <ListRow title={title} icon={icon} value={value} aria-label={title} aria-valuetext={value} {...link} />;
}
