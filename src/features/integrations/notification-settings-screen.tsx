import type { ReactElement } from 'react';
import { listScheduleStates } from '../../core/domain/schedules/list-schedule-states';
import type { Translator } from '../../core/foundation/i18n/translator';
import { MUTED_ACTIVITY_KINDS, type ActivityKind } from '../../core/integrations/notifications/activity-notice';
import { REMINDER_DAYS, setRemindersEnabled } from '../../core/integrations/notifications/reminder-settings';
import { listCreditCards } from '../../core/planning/credit-cards/card-details';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { NotificationPermissionSection } from './notification-permission-section';

function listActivityRows(t: Translator): { kind: ActivityKind; title: string; subtitle: string }[] {
  return [
    { kind: 'newTransactions', title: t('New Transactions'), subtitle: t('One summary per sync or import.') },
    { kind: 'overspending', title: t('Overspending'), subtitle: t('When a category’s balance goes below zero.') },
    {
      kind: 'confirmations',
      title: t('Logged Payments'),
      subtitle: t('Confirms a wallet payment or a bank message, with the category’s new balance.'),
    },
  ];
}

export function NotificationSettingsScreen(): ReactElement {
  const t = useTranslator();
  const [mutedKinds, setMutedKinds] = useSetting(MUTED_ACTIVITY_KINDS);
  const cardIds = useBudgetQuery(listCreditCards).map(({ account }) => account.id);
  const scheduleIds = useBudgetQuery(listScheduleStates, useToday())
    .filter(({ isCompleted }) => !isCompleted)
    .map(({ id }) => id);

  function setIsEnabled(kind: ActivityKind, isEnabled: boolean): void {
    setMutedKinds(isEnabled ? mutedKinds.filter((mutedKind) => mutedKind !== kind) : [...mutedKinds, kind]);
  }

  return (
    <ScrollScreen>
      <NotificationPermissionSection reason={t('Budget can’t show any of these until you do.')} />
      <Section title={t('Activity')} footer={t('Your own edits on this phone never notify you.')}>
        {listActivityRows(t).map(({ kind, ...rowProps }) => (
          <SwitchRow
            key={kind}
            {...rowProps}
            value={!mutedKinds.includes(kind)}
            onValueChange={(isEnabled) => setIsEnabled(kind, isEnabled)}
          />
        ))}
      </Section>
      <Section title={t('Reminders')} footer={t('Open a card or a schedule to change its own reminder.')}>
        <ReminderKindRow
          title={t('Card Payments')}
          describeEnabledCount={(enabledCount) =>
            t('On for {{enabledCount}} of {{count}} cards.', {
              enabledCount,
              count: cardIds.length,
              defaultValue_one: 'On for {{enabledCount}} of {{count}} card.',
            })
          }
          itemIds={cardIds}
          emptyHint={t('Set a credit card’s due date first.')}
        />
        <ReminderKindRow
          title={t('Bills')}
          describeEnabledCount={(enabledCount) =>
            t('On for {{enabledCount}} of {{count}} schedules.', {
              enabledCount,
              count: scheduleIds.length,
              defaultValue_one: 'On for {{enabledCount}} of {{count}} schedule.',
            })
          }
          itemIds={scheduleIds}
          emptyHint={t('Add a schedule first.')}
        />
      </Section>
    </ScrollScreen>
  );
}

interface ReminderKindRowProps {
  title: string;
  describeEnabledCount: (enabledCount: number) => string;
  itemIds: string[];
  emptyHint: string;
}

function ReminderKindRow({ title, describeEnabledCount, itemIds, emptyHint }: ReminderKindRowProps): ReactElement {
  const t = useTranslator();
  const { settings } = useBudgetSession().budget;
  const [reminderDays] = useBudgetSetting(REMINDER_DAYS);
  if (itemIds.length === 0) {
    return <ListRow title={title} subtitle={emptyHint} value={t('Off')} />;
  }
  const enabledCount = itemIds.filter((id) => reminderDays[id] !== undefined).length;
  return (
    <SwitchRow
      title={title}
      subtitle={enabledCount > 0 ? describeEnabledCount(enabledCount) : t('Before each due date.')}
      value={enabledCount > 0}
      onValueChange={(isEnabled) => setRemindersEnabled(settings, itemIds, isEnabled)}
    />
  );
}
