import { setSharedEntity } from '../../domain/preferences/shared-entities';
import { createSchedule, updateSchedule, type ScheduleRowIds } from '../../domain/schedules/save-schedule';
import { createEmptyDraft, type ScheduleDraft } from '../../domain/schedules/schedule-draft';
import { advanceNextDate } from '../../domain/schedules/write-next-date';
import { findTransaction } from '../../domain/transactions/transaction-queries';
import type { Change } from '../../storage/changes/change';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { RecurringSeries } from './detect-recurring-series';
import { createScheduleFinder, IGNORED_SERIES, type SeriesSuggestion } from './list-suggestions';

const UNLINKED_TRANSACTIONS_SQL = `
  SELECT id FROM client_live_transactions txn WHERE id IN (${VALUE_LIST_SQL})
    AND NOT EXISTS (SELECT 1 FROM schedules WHERE id = txn.scheduleId AND tombstone = 0)`;

/**
 * Creates a schedule for `series`, unless it has one, and links its recent transactions. The schedule posts nothing by
 * itself. Its rows have derived ids, so two devices that track the series create one schedule.
 */
export function trackSeries(change: Change, series: RecurringSeries): void {
  const { database } = change;
  if (createScheduleFinder(database)(series) !== null) {
    return;
  }
  const rowIds = deriveRowIds(database, series.id);
  const draft: ScheduleDraft = {
    ...createEmptyDraft(series.accountId, series.nextDate),
    payeeId: series.payeeId,
    categoryId: findLatestCategoryId(database, series),
    amountCondition: series.amountCondition,
    dateCondition: { op: 'isapprox', value: series.recurrence },
  };
  restoreDeletedRows(change, rowIds);
  const scheduleId = createSchedule(change, draft, [], rowIds);
  advanceNextDate(change, scheduleId, series.nextDate);
  linkTransactions(change, series, scheduleId);
}

/** Gives the schedule `scheduleId` the current amount of `series`, and links the payments that its rule did not match. */
export function updateTrackedAmount(change: Change, series: RecurringSeries, scheduleId: string): void {
  updateSchedule(change, scheduleId, { amountCondition: series.amountCondition });
  linkTransactions(change, series, scheduleId);
}

/** Stops suggesting `series` on every device. */
export function ignoreSeries(change: Change, { payeeId, amount }: RecurringSeries): void {
  setSharedEntity(change, IGNORED_SERIES, `${payeeId}:${amount}`, { payeeId, amount });
}

export function restoreSuggestion(change: Change, { ignoreEntityIds }: SeriesSuggestion): void {
  ignoreEntityIds.forEach((id) => setSharedEntity(change, IGNORED_SERIES, id, null));
}

/** Skips the ids of a live schedule, which belongs to an earlier series of the payee or was edited into another bill. */
function deriveRowIds(database: Database, seed: string): ScheduleRowIds {
  const scheduleId = deriveId('schedules', seed);
  return isLiveRow(database, 'schedules', scheduleId)
    ? deriveRowIds(database, scheduleId)
    : { scheduleId, ruleId: deriveId('rules', seed), nextDateId: deriveId('schedules_next_date', seed) };
}

/** Reuses the rows of a tracking that was undone or deleted. New ids would differ from those of a device without them. */
function restoreDeletedRows(change: Change, { scheduleId, ruleId, nextDateId }: ScheduleRowIds): void {
  if (change.database.selectRow('SELECT 1 FROM schedules WHERE id = ?', [scheduleId]) !== null) {
    change.updateRow('rules', ruleId, { tombstone: 0 });
    change.updateRow('schedules', scheduleId, { tombstone: 0, completed: 0 });
    change.updateRow('schedules_next_date', nextDateId, { tombstone: 0 });
  }
}

/** The last payment may be an import that has no category yet. */
function findLatestCategoryId(database: Database, { transactionIds }: RecurringSeries): string | null {
  const categoryIds = transactionIds.slice(-3).map((id) => findTransaction(database, id)?.categoryId);
  return categoryIds.findLast(Boolean) ?? null;
}

function linkTransactions(change: Change, { transactionIds }: RecurringSeries, scheduleId: string): void {
  const rows = change.database.selectRows<{ id: string }>(UNLINKED_TRANSACTIONS_SQL, [JSON.stringify(transactionIds)]);
  change.writeRows(
    'transactions',
    rows.map(({ id }) => ({ id, schedule: scheduleId })),
  );
}
