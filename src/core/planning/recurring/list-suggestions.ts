import { type } from 'arktype';
import { listTransferPayees } from '../../domain/payees/payee-queries';
import { listSharedEntities, type SharedEntityType } from '../../domain/preferences/shared-entities';
import { listSchedules } from '../../domain/schedules/list-schedules';
import { getScheduleAmountRange, type Schedule } from '../../domain/schedules/schedule';
import { countYearlyOccurrences } from '../../foundation/dates/occurrences';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { RecurringSeries } from './detect-recurring-series';
import { calculateRelativeDifference } from './statistics';

const seriesReferenceSchema = type({ payeeId: 'string', amount: 'number.integer' });

/** Identifies a series by its payee and its nearest amount, so that it still applies after a change of price. */
type SeriesReference = typeof seriesReferenceSchema.infer;

export const IGNORED_SERIES: SharedEntityType<SeriesReference> = {
  name: 'ignored_series',
  schema: seriesReferenceSchema,
};

export interface SeriesSuggestion {
  series: RecurringSeries;
  /** The series' schedule when that has the amount from before a price rise. Null when the series has no schedule. */
  outdatedSchedule: Pick<Schedule, 'id' | 'title'> | null;
  /** The `IGNORED_SERIES` entities that apply. The suggestion is ignored unless this is empty. */
  ignoreEntityIds: string[];
  yearlyAmount: Amount;
}

/** A fixed price that differs from a reference by more than this is another product of the payee. */
const MAX_PRICE_DIFFERENCE = 0.5;

/** Returns those of `allSeries` that have no schedule or an outdated one, by descending yearly magnitude. */
export function listSuggestions(database: Database, allSeries: readonly RecurringSeries[]): SeriesSuggestion[] {
  if (allSeries.length === 0) {
    return [];
  }
  const findSchedule = createScheduleFinder(database);
  const ignoreEntities = listSharedEntities(database, IGNORED_SERIES);
  const suggestions = allSeries.flatMap((series): SeriesSuggestion | [] => {
    const schedule = findSchedule(series);
    if (schedule !== null && !isOutdated(schedule, series)) {
      return [];
    }
    // Ignoring one price rise does not ignore the next.
    const ignoreEntityIds = ignoreEntities
      .filter(({ value }) => refersToSeries(value, series) && (schedule === null || value.amount <= series.amount))
      .map(({ id }) => id);
    return {
      series,
      outdatedSchedule: schedule && { id: schedule.id, title: schedule.title },
      ignoreEntityIds,
      yearlyAmount: series.amount * countYearlyOccurrences(series.recurrence),
    };
  });
  return suggestions.sort((first, second) => Math.abs(second.yearlyAmount) - Math.abs(first.yearlyAmount));
}

export type SuggestionGroups = Record<'priceRises' | 'payments' | 'deposits' | 'ignored', SeriesSuggestion[]>;

export function groupSuggestions(suggestions: readonly SeriesSuggestion[]): SuggestionGroups {
  const groups: SuggestionGroups = { priceRises: [], payments: [], deposits: [], ignored: [] };
  suggestions.forEach((suggestion) => groups[getGroupName(suggestion)].push(suggestion));
  return groups;
}

function getGroupName({ series, outdatedSchedule, ignoreEntityIds }: SeriesSuggestion): keyof SuggestionGroups {
  if (ignoreEntityIds.length > 0) {
    return 'ignored';
  }
  if (outdatedSchedule !== null) {
    return 'priceRises';
  }
  return series.amount < 0 ? 'payments' : 'deposits';
}

/** Returns the yearly total of `suggestions`, which have one sign, as a positive amount. */
export function sumYearlyAmounts(suggestions: readonly SeriesSuggestion[]): Amount {
  return Math.abs(sumAmounts(suggestions, ({ yearlyAmount }) => yearlyAmount));
}

/** Returns a function that finds the repeating schedule of a series, whichever client created it. */
export function createScheduleFinder(database: Database): (series: RecurringSeries) => Schedule | null {
  const schedules = listSchedules(database).filter(({ dateCondition }) => typeof dateCondition.value !== 'string');
  const transferAccountIds = new Map(listTransferPayees(database).map((payee) => [payee.id, payee.transferAccountId]));

  function coversSeries({ payeeId, accountId, amount }: Schedule, series: RecurringSeries): boolean {
    if (payeeId === null) {
      return false;
    }
    const isOtherTransferSide =
      transferAccountIds.get(payeeId) === series.accountId && transferAccountIds.get(series.payeeId) === accountId;
    return refersToSeries(
      isOtherTransferSide ? { payeeId: series.payeeId, amount: -amount } : { payeeId, amount },
      series,
    );
  }

  return (series) => {
    // A completed schedule covers the series until another payment shows that it has not ended.
    const candidates = schedules.filter(({ isCompleted, nextDate }) => !isCompleted || nextDate > series.lastDate);
    const linkedRow = database.selectRow<{ scheduleId: string | null }>(
      'SELECT scheduleId FROM client_live_transactions WHERE id = ?',
      [series.transactionIds.at(-1) ?? null],
    );
    return (
      schedules.find(({ id }) => id === linkedRow?.scheduleId) ??
      candidates.find((schedule) => coversSeries(schedule, series)) ??
      null
    );
  };
}

function refersToSeries({ payeeId, amount }: SeriesReference, series: RecurringSeries): boolean {
  if (payeeId !== series.payeeId || amount * series.amount < 0) {
    return false;
  }
  const isNearest = series.siblingAmounts.every(
    (other) => Math.abs(amount - series.amount) <= Math.abs(amount - other),
  );
  const isOtherProduct =
    series.amountCondition.op === 'is' &&
    amount !== 0 &&
    amount !== series.priceRise?.previousAmount &&
    calculateRelativeDifference(amount, series.amount) > MAX_PRICE_DIFFERENCE;
  return isNearest && !isOtherProduct;
}

/** Returns whether the price of `series` has risen beyond the amount that `schedule` expects. */
function isOutdated({ isCompleted, amount, amountCondition }: Schedule, series: RecurringSeries): boolean {
  const isComparedAsRange = amountCondition.op === 'isbetween' || series.amountCondition.op !== 'is';
  const largestOutflow = isComparedAsRange ? getScheduleAmountRange(amountCondition).min : amount;
  return !isCompleted && series.priceRise !== null && amount < 0 && series.amount < largestOutflow;
}
