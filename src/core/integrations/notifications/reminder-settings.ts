import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';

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
