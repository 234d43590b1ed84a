import type { ReactElement } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import {
  DEFAULT_DAYS_BEFORE,
  MAX_REMINDER_DAYS_BEFORE,
  REMINDER_DAYS,
} from '../../core/integrations/notifications/reminder-settings';
import { useNotificationPermission } from '../../hooks/runtime/use-notification-permission';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { ChoiceRow } from '../pickers/choice-row';
import { PermissionDeniedNotice } from '../status/permission-denied-notice';

const DAYS_BEFORE_OPTIONS = Array.from({ length: MAX_REMINDER_DAYS_BEFORE + 1 }, (_, dayCount) => ({
  id: dayCount,
  title: dayCount === 0 ? 'On the due date' : `${formatCount(dayCount, 'day')} before`,
}));

/** `itemId` is the id of a card's account or of a schedule. */
export function ReminderSection({ itemId }: { itemId: string }): ReactElement {
  const { isGranted, requestPermission } = useNotificationPermission();
  const [reminderDays, setReminderDays] = useBudgetSetting(REMINDER_DAYS);
  const daysBefore = reminderDays[itemId];
  const isEnabled = daysBefore !== undefined;
  const setDaysBefore = (dayCount: number): void => setReminderDays({ ...reminderDays, [itemId]: dayCount });

  async function enableReminder(): Promise<void> {
    // Changing the setting schedules the reminders, which needs the permission.
    await requestPermission();
    setDaysBefore(DEFAULT_DAYS_BEFORE);
  }

  function disableReminder(): void {
    setReminderDays(Object.fromEntries(Object.entries(reminderDays).filter(([id]) => id !== itemId)));
  }

  return (
    <Section
      footer={isEnabled ? 'Arrives at 9:00 on this phone, and on the due date if it’s still unpaid.' : undefined}
    >
      <SwitchRow title="Remind Me" value={isEnabled} onValueChange={isEnabled ? disableReminder : enableReminder} />
      {isEnabled && (
        <ChoiceRow title="When" options={DAYS_BEFORE_OPTIONS} selectedId={daysBefore} onSelect={setDaysBefore} />
      )}
      {isEnabled && isGranted === false && (
        <PermissionDeniedNotice message="Notifications are off for this app, so reminders can’t be shown." />
      )}
    </Section>
  );
}
