import { type } from 'arktype';
import { listScheduleLinks } from '../../domain/rules/rule-queries';
import { listCreditCards } from '../../planning/credit-cards/card-details';
import type { Budget } from '../../storage/changes/budget';
import type { Setting, SettingsStore } from '../../storage/settings/settings-store';

export const MAX_REMINDER_DAYS_BEFORE = 14;

/** The days between a reminder and its due date, by the id of a card's account or of a schedule. */
export type ReminderDays = Record<string, number>;

/** A setting of one budget on this phone. An id that is absent has no reminder. */
export const REMINDER_DAYS: Setting<ReminderDays> = {
  key: 'reminderDays',
  schema: type({ '[string]': `0 <= number.integer <= ${MAX_REMINDER_DAYS_BEFORE}` }),
  defaultValue: {},
};

export const DEFAULT_DAYS_BEFORE = 3;

/** The reminders of a kind that is turned off. */
const PAUSED_REMINDER_DAYS: Setting<ReminderDays> = { ...REMINDER_DAYS, key: 'pausedReminderDays' };

/** The cards and schedules that `addDefaultReminders` has handled. Null before its first call. */
const KNOWN_ITEM_IDS: Setting<string[] | null> = {
  key: 'knownReminderItemIds',
  schema: type('string[] | null'),
  defaultValue: null,
};

/**
 * Turns the reminders of all cards, or of all bills, on or off. Turning them on restores the earlier choices, or
 * reminds of every item when there are none.
 */
export function setRemindersEnabled(settings: SettingsStore, itemIds: string[], isEnabled: boolean): void {
  const active = splitReminders(settings.getValue(REMINDER_DAYS), itemIds);
  const paused = splitReminders(settings.getValue(PAUSED_REMINDER_DAYS), itemIds);
  if (isEnabled) {
    const restored = Object.keys(paused.matching).length > 0 ? paused.matching : createDefaultReminders(itemIds);
    settings.setValue(REMINDER_DAYS, { ...active.others, ...restored });
  } else {
    settings.setValue(PAUSED_REMINDER_DAYS, { ...paused.others, ...active.matching });
    settings.setValue(REMINDER_DAYS, active.others);
  }
}

/**
 * Gives each card or schedule that is new since the last call the default reminder, when others of its kind have one.
 * While that kind is turned off, the new reminder is paused with the others.
 */
export function addDefaultReminders({ database, settings }: Budget): void {
  const cardIds = listCreditCards(database).map(({ account }) => account.id);
  const scheduleIds = listScheduleLinks(database).flatMap(({ scheduleId, isCompleted }) =>
    isCompleted ? [] : scheduleId,
  );
  const knownIds = settings.getValue(KNOWN_ITEM_IDS);
  const newIds = [...cardIds, ...scheduleIds].filter((id) => !knownIds?.includes(id));
  if (knownIds === null) {
    settings.setValue(KNOWN_ITEM_IDS, newIds);
  } else if (newIds.length > 0) {
    addRemindersToKind(settings, cardIds, newIds);
    addRemindersToKind(settings, scheduleIds, newIds);
    settings.setValue(KNOWN_ITEM_IDS, [...knownIds, ...newIds]);
  }
}

function addRemindersToKind(settings: SettingsStore, itemIds: string[], newIds: string[]): void {
  const defaults = createDefaultReminders(itemIds.filter((id) => newIds.includes(id)));
  for (const setting of [REMINDER_DAYS, PAUSED_REMINDER_DAYS]) {
    const reminders = settings.getValue(setting);
    if (itemIds.some((id) => reminders[id] !== undefined)) {
      settings.setValue(setting, { ...defaults, ...reminders });
    }
  }
}

function createDefaultReminders(itemIds: string[]): ReminderDays {
  return Object.fromEntries(itemIds.map((id) => [id, DEFAULT_DAYS_BEFORE]));
}

function splitReminders(reminders: ReminderDays, itemIds: string[]): { matching: ReminderDays; others: ReminderDays } {
  const pairs = Object.entries(reminders);
  return {
    matching: Object.fromEntries(pairs.filter(([id]) => itemIds.includes(id))),
    others: Object.fromEntries(pairs.filter(([id]) => !itemIds.includes(id))),
  };
}
