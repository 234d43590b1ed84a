import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { type NameValidation, validateName } from '../../foundation/errors/validate-name';
import type { Database } from '../../storage/database/database';
import { findPayee } from '../payees/payee-queries';
import { listScheduleLinks } from '../rules/rule-queries';
import { MIN_TRANSACTION_DATE } from '../transactions/validate-transaction-patch';
import { findInitialNextDate } from './schedule-dates';
import type { ScheduleDraft } from './schedule-draft';

export type ScheduleRejection = 'startsTooEarly' | 'neverOccurs' | 'needsAccount' | 'transferToSameAccount';

/** Rejects a draft that could not be posted. */
export function validateScheduleDraft(
  database: Database,
  { accountId, payeeId, postsTransaction, dateCondition: { value: dates } }: ScheduleDraft,
  today: CalendarDate,
): Result<void, ScheduleRejection> {
  const nextDate = findInitialNextDate(dates, today);
  if (nextDate === null) {
    return createRejection('neverOccurs');
  }
  if (nextDate < MIN_TRANSACTION_DATE) {
    return createRejection('startsTooEarly');
  }
  if (accountId === null) {
    return postsTransaction ? createRejection('needsAccount') : createSuccess();
  }
  return findPayee(database, payeeId)?.transferAccountId === accountId
    ? createRejection('transferToSameAccount')
    : createSuccess();
}

/** Rejects a `name` that another schedule has. A blank or unchanged one is valid. `scheduleId` is null for a new schedule. */
export function validateScheduleName(database: Database, name: string, scheduleId: string | null): NameValidation {
  const links = listScheduleLinks(database);
  if (name.trim() === '' || links.some((link) => link.scheduleId === scheduleId && link.name === name)) {
    return createSuccess();
  }
  const siblings = links.filter((link) => link.scheduleId !== scheduleId).map((link) => ({ name: link.name ?? '' }));
  return validateName(name, siblings);
}
