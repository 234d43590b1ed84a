import type { Setting, SettingsStore } from '../settings/settings-store';
import { DEFAULT_DAYS_BEFORE, REMINDER_DAYS, type ReminderDays } from './reminder-settings';

/** The reminders of a kind that is turned off. */
const PAUSED_REMINDER_DAYS: Setting<ReminderDays> = { ...REMINDER_DAYS, key: 'pausedReminderDays' };

/**
 * Turns the reminders of all cards, or of all bills, on or off. Turning them on restores the earlier choices, or
 * reminds of every item when there are none.
 */
export function setRemindersEnabled(settings: SettingsStore, itemIds: string[], isEnabled: boolean): void {
  const active = splitReminders(settings.getValue(REMINDER_DAYS), itemIds);
  const paused = splitReminders(settings.getValue(PAUSED_REMINDER_DAYS), itemIds);
  if (isEnabled) {
    const defaults = Object.fromEntries(itemIds.map((id) => [id, DEFAULT_DAYS_BEFORE]));
    const restored = Object.keys(paused.matching).length > 0 ? paused.matching : defaults;
    settings.setValue(REMINDER_DAYS, { ...active.others, ...restored });
  } else {
    settings.setValue(PAUSED_REMINDER_DAYS, { ...paused.others, ...active.matching });
    settings.setValue(REMINDER_DAYS, active.others);
  }
}

function splitReminders(reminders: ReminderDays, itemIds: string[]): { matching: ReminderDays; others: ReminderDays } {
  const entries = Object.entries(reminders);
  return {
    matching: Object.fromEntries(entries.filter(([id]) => itemIds.includes(id))),
    others: Object.fromEntries(entries.filter(([id]) => !itemIds.includes(id))),
  };
}
