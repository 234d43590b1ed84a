import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { listFundingStatuses } from '../../core/funding/list-funding-statuses';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useRunFunding } from '../../hooks/use-run-funding';
import { useToday } from '../../hooks/use-today';
import { EmptyState } from '../../ui/empty-state';
import type { IconSource } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { FundingRow } from './funding-row';

const RUN_ICON: IconSource = { ios: 'play.fill', material: 'play_arrow' };

export function FundingListScreen(): ReactElement {
  const router = useRouter();
  const runFunding = useRunFunding();
  const automations = useBudgetQuery(listFundingStatuses, useToday());
  const addAutomation = (): void => router.navigate('/edit-funding');

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{ headerRight: () => <IconButton label="New Automation" icon={ICONS.add} onPress={addAutomation} /> }}
      />
      {automations.length === 0 ? (
        <EmptyState
          title="No automations yet"
          message="Move money from one category to another on the same day each month."
          action={{ label: 'Add Automation', onPress: addAutomation }}
        />
      ) : (
        <>
          <Section footer="Each runs once a month, at the first sync on or after its day, and takes no more than its source has.">
            {automations.map((automation) => (
              <FundingRow
                key={automation.id}
                automation={automation}
                onPress={() => router.navigate({ pathname: '/edit-funding', params: { automationId: automation.id } })}
              />
            ))}
          </Section>
          <Section footer="Runs them all without waiting for their day. Each still moves money only once a month.">
            <ListRow title="Run Now" titleColor="accent" icon={RUN_ICON} accessory={null} onPress={runFunding} />
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}
