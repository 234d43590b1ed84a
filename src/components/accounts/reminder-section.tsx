import type { ReactElement } from 'react';
import type { Translator } from '../../core/foundation/i18n/translator';
import {
  DEFAULT_DAYS_BEFORE,
  MAX_REMINDER_DAYS_BEFORE,
  REMINDER_DAYS,
} from '../../core/integrations/notifications/reminder-settings';
import { useNotificationPermission } from '../../hooks/runtime/use-notification-permission';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { ChoiceRow } from '../pickers/choice-row';
import type { PickerOption } from '../pickers/option-picker';
import { PermissionDeniedNotice } from '../status/permission-denied-notice';

/** Renders the reminder settings of `itemId`, which is the id of a card's account or of a schedule. */
export function ReminderSection({ itemId }: { itemId: string }): ReactElement {
  const t = useTranslator();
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
      footer={isEnabled ? t('Arrives at 9:00 on this phone, and on the due date if it’s still unpaid.') : undefined}
    >
      <SwitchRow
        title={t('Remind Me')}
        value={isEnabled}
        onValueChange={isEnabled ? disableReminder : enableReminder}
      />
      {isEnabled && (
        <ChoiceRow
          title={t('When')}
          options={listDaysBeforeOptions(t)}
          selectedId={daysBefore}
          onSelect={setDaysBefore}
        />
      )}
      {isEnabled && isGranted === false && (
        <PermissionDeniedNotice message={t('Notifications are off for this app, so reminders can’t be shown.')} />
      )}
    </Section>
  );
}

function listDaysBeforeOptions(t: Translator): PickerOption<number>[] {
  return Array.from({ length: MAX_REMINDER_DAYS_BEFORE + 1 }, (_, dayCount) => ({
    id: dayCount,
    title:
      dayCount === 0
        ? t('On the due date')
        : t('{{count}} days before', { count: dayCount, defaultValue_one: '{{count}} day before' }),
  }));
}
