import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { listFundingStatuses } from '../../core/planning/funding/list-funding-statuses';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useRunFunding } from '../../hooks/domain/use-run-funding';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import type { IconSource } from '../../ui/elements/icon';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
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
