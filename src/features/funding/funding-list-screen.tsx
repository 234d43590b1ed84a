import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { listFundingStatuses } from '../../core/planning/funding/list-funding-statuses';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useRunFunding } from '../../hooks/domain/use-run-funding';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { FundingRow } from './funding-row';

const RUN_ICON: IconSource = { ios: 'play.fill', material: 'play_arrow' };

export function FundingListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const hasServer = useHasServer();
  const runFunding = useRunFunding();
  const automations = useBudgetQuery(listFundingStatuses, useToday());
  const addAutomation = (): void => router.navigate('/edit-funding');

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{
          headerRight: () => <IconButton label={t('New Automation')} icon={ICONS.add} onPress={addAutomation} />,
        }}
      />
      {automations.length === 0 ? (
        <EmptyState
          title={t('No automations yet')}
          message={t('Move money from one category to another on the same day each month.')}
          action={{ label: t('Add Automation'), onPress: addAutomation }}
        />
      ) : (
        <>
          <Section
            footer={
              hasServer
                ? t(
                    'Each runs once a month, at the first sync on or after its day, and takes no more than its source has.',
                  )
                : t(
                    'Each runs once a month, when you open this budget on or after its day, and takes no more than its source has.',
                  )
            }
          >
            {automations.map((automation) => (
              <FundingRow
                key={automation.id}
                automation={automation}
                onPress={() => router.navigate({ pathname: '/edit-funding', params: { automationId: automation.id } })}
              />
            ))}
          </Section>
          <Section footer={t('Runs them all without waiting for their day. Each still moves money only once a month.')}>
            <ListRow title={t('Run Now')} titleColor="accent" icon={RUN_ICON} accessory={null} onPress={runFunding} />
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}
