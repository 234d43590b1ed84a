import type { ReactElement } from 'react';
import { listCreditCards } from '../../core/planning/credit-cards/card-details';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { MUTED_ACTIVITY_KINDS, type ActivityKind } from '../../core/integrations/notifications/activity-notice';
import { REMINDER_DAYS } from '../../core/integrations/notifications/reminder-settings';
import { setRemindersEnabled } from '../../core/integrations/notifications/set-reminders-enabled';
import { listScheduleStates } from '../../core/domain/schedules/list-schedule-states';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { NotificationPermissionSection } from './notification-permission-section';

const ACTIVITY_ROWS: { kind: ActivityKind; title: string; subtitle: string }[] = [
  { kind: 'newTransactions', title: 'New Transactions', subtitle: 'One summary per sync or import.' },
  { kind: 'overspending', title: 'Overspending', subtitle: 'When a category’s balance goes below zero.' },
  {
    kind: 'confirmations',
    title: 'Logged Payments',
    subtitle: 'Confirms a wallet payment or a bank message, with the category’s new balance.',
  },
];

export function NotificationSettingsScreen(): ReactElement {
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
      <NotificationPermissionSection reason="Budget can’t show any of these until you do." />
      <Section title="Activity" footer="Your own edits on this phone never notify you.">
        {ACTIVITY_ROWS.map(({ kind, ...rowProps }) => (
          <SwitchRow
            key={kind}
            {...rowProps}
            value={!mutedKinds.includes(kind)}
            onValueChange={(isEnabled) => setIsEnabled(kind, isEnabled)}
          />
        ))}
      </Section>
      <Section title="Reminders" footer="Open a card or a schedule to change its own reminder.">
        <ReminderKindRow
          title="Card Payments"
          itemName="card"
          itemIds={cardIds}
          emptyHint="Set a credit card’s due date first."
        />
        <ReminderKindRow title="Bills" itemName="schedule" itemIds={scheduleIds} emptyHint="Add a schedule first." />
      </Section>
    </ScrollScreen>
  );
}

interface ReminderKindRowProps {
  title: string;
  itemName: string;
  itemIds: string[];
  emptyHint: string;
}

function ReminderKindRow({ title, itemName, itemIds, emptyHint }: ReminderKindRowProps): ReactElement {
  const { settings } = useBudgetSession().budget;
  const [reminderDays] = useBudgetSetting(REMINDER_DAYS);
  if (itemIds.length === 0) {
    return <ListRow title={title} subtitle={emptyHint} value="Off" />;
  }
  const enabledCount = itemIds.filter((id) => reminderDays[id] !== undefined).length;
  return (
    <SwitchRow
      title={title}
      subtitle={
        enabledCount > 0
          ? `On for ${enabledCount} of ${formatCount(itemIds.length, itemName)}.`
          : 'Before each due date.'
      }
      value={enabledCount > 0}
      onValueChange={(isEnabled) => setRemindersEnabled(settings, itemIds, isEnabled)}
    />
  );
}
