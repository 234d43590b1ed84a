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

export function MoreScreen(): ReactElement {
  const router = useRouter();
  const { budgetName } = useBudgetQuery(getSyncState);
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  return (
    <ScrollScreen>
      <Section title="Display">
        <SwitchRow
          title="Hide Balances"
          icon={{ ios: 'eye.slash', material: 'visibility_off' }}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
      </Section>
      <Section title="Server">
        <ListRow
          title="Switch Budget"
          icon={{ ios: 'folder', material: 'folder' }}
          value={budgetName}
          onPress={() => router.push('/budgets')}
        />
      </Section>
    </ScrollScreen>
  );
}
