import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { getSyncState } from '../../core/changes/sync-state';
import { HIDE_BALANCES } from '../../core/settings/display-settings';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useSetting } from '../../hooks/use-setting';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { PageRow } from './page-row';

export function MoreScreen(): ReactElement {
  const router = useRouter();
  const { budgetName } = useBudgetQuery(getSyncState);
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  return (
    <ScrollScreen>
      <Section title="Activity">
        <PageRow page="history" />
        <PageRow page="pending-imports" />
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
        <PageRow page="currency" />
        <PageRow page="appearance" />
        <PageRow page="notification-settings" />
        <PageRow page="widgets" />
      </Section>
      <Section title="Privacy">
        <SwitchRow
          title="Hide Balances"
          icon={{ ios: 'eye.slash', material: 'visibility_off' }}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
        <PageRow page="privacy" />
      </Section>
      <Section title="Your Data">
        <PageRow page="server-and-sync" />
        <PageRow page="backups" />
        <ListRow
          title="Switch Budget"
          icon={{ ios: 'folder', material: 'folder' }}
          value={budgetName}
          onPress={() => router.push('/budgets')}
        />
      </Section>
      <Section>
        <PageRow page="support" />
      </Section>
    </ScrollScreen>
  );
}
