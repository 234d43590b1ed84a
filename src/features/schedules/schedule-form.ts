import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listSplitIndexes } from '../../core/domain/rules/edit-actions';
import { listSchedules } from '../../core/domain/schedules/list-schedules';
import {
  createEmptyDraft,
  suggestScheduleDraft,
  toScheduleDraft,
  type ScheduleDraft,
} from '../../core/domain/schedules/schedule-draft';
import { hasAmountAction } from '../../core/domain/schedules/schedule-rule';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Database } from '../../core/storage/database/database';
import { toAmountCondition, toAmountForm, type AmountForm } from './amount-form';

/** With neither id, the editor creates a schedule that starts on `startDate`. */
export interface ScheduleSource {
  scheduleId: string | null;
  transactionId: string | null;
  startDate: CalendarDate;
}

export interface ScheduleForm extends Omit<ScheduleDraft, 'amountCondition'> {
  amount: AmountForm;
  /** A payee that is created on Save. `payeeId` is then null. */
  newPayeeName: string | null;
  /** The lines of a split have their own categories, which the rule editor sets. */
  isSplit: boolean;
  /** The schedule's rule sets the amount, so the form needs none. */
  hasRuleAmount: boolean;
}

/** Returns the editor's initial form, or null when the schedule or transaction does not exist. */
export function loadScheduleForm(
  database: Database,
  { scheduleId, transactionId, startDate }: ScheduleSource,
): ScheduleForm | null {
  if (scheduleId !== null) {
    const schedule = listSchedules(database).find(({ id }) => id === scheduleId);
    return schedule
      ? toForm(
          toScheduleDraft(schedule),
          listSplitIndexes(schedule.actions).length > 0,
          hasAmountAction(schedule.actions),
        )
      : null;
  }
  if (transactionId !== null) {
    const transaction = findTransaction(database, transactionId);
    return transaction && toForm(suggestScheduleDraft(transaction), transaction.children.length > 0);
  }
  const account = listAccounts(database).find(({ isClosed, isOffBudget }) => !isClosed && !isOffBudget);
  return toForm(createEmptyDraft(account?.id ?? null, startDate), false);
}

export function toDraft({ amount, newPayeeName, isSplit, hasRuleAmount, ...fields }: ScheduleForm): ScheduleDraft {
  return { ...fields, amountCondition: toAmountCondition(amount) };
}

function toForm({ amountCondition, ...fields }: ScheduleDraft, isSplit: boolean, hasRuleAmount = false): ScheduleForm {
  return { ...fields, amount: toAmountForm(amountCondition), newPayeeName: null, isSplit, hasRuleAmount };
}
