import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { AppError } from '../../foundation/errors/app-error';
import { findNameError } from '../../foundation/errors/find-name-error';
import { findPayee } from '../payees/payee-queries';
import { listScheduleLinks } from '../rules/rule-queries';
import { MIN_TRANSACTION_DATE } from '../transactions/validate-transaction-patch';
import { findInitialNextDate } from './schedule-dates';
import type { ScheduleDraft } from './schedule-draft';

export type ScheduleProblem = 'startsTooEarly' | 'neverOccurs' | 'needsAccount' | 'transferToSameAccount';

/** The reason why the schedule could not be posted as drafted, if there is one. */
export function findScheduleProblem(
  database: Database,
  { accountId, payeeId, postsTransaction, dateCondition: { value: dates } }: ScheduleDraft,
  today: CalendarDate,
): ScheduleProblem | null {
  const nextDate = findInitialNextDate(dates, today);
  if (nextDate === null) {
    return 'neverOccurs';
  }
  if (nextDate < MIN_TRANSACTION_DATE) {
    return 'startsTooEarly';
  }
  if (accountId === null) {
    return postsTransaction ? 'needsAccount' : null;
  }
  return findPayee(database, payeeId)?.transferAccountId === accountId ? 'transferToSameAccount' : null;
}

/** A name is optional and unique. `scheduleId` is null for a new schedule. The current name is always valid. */
export function findScheduleNameError(database: Database, name: string, scheduleId: string | null): AppError | null {
  const links = listScheduleLinks(database);
  if (name.trim() === '' || links.some((link) => link.scheduleId === scheduleId && link.name === name)) {
    return null;
  }
  const siblings = links.filter((link) => link.scheduleId !== scheduleId).map((link) => ({ name: link.name ?? '' }));
  return findNameError(name, siblings);
}
