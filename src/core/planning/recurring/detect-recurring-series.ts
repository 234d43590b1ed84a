import { listAccounts } from '../../domain/accounts/list-accounts';
import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { getEffectiveAmount } from '../../domain/schedules/list-schedules';
import type { ScheduleAmountCondition } from '../../domain/schedules/schedule';
import { runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import { findNextOccurrence } from '../../foundation/dates/occurrences';
import type { Recurrence } from '../../foundation/dates/recurrence';
import type { Amount } from '../../foundation/money/amount';
import { deriveId } from '../../storage/changes/row-id';
import { getCachedValue } from '../../storage/database/budget-caches';
import type { Database } from '../../storage/database/database';
import { getPeriodDays, type CadenceFit } from './fit-cadence';
import { fitPaymentGroup } from './fit-payment-group';
import { inferAmount, type PriceRise } from './infer-amount';
import { inferRecurrence } from './infer-recurrence';
import { scanPaymentGroups, type Payment } from './scan-payments';

/** Payments to one payee, or deposits from one, that repeat and have not ended. */
export interface RecurringSeries {
  /** The same on every device, also on one that lacks the latest payments. */
  id: string;
  payeeId: string;
  /** The account of the last payment. */
  accountId: string;
  recurrence: Recurrence;
  lastDate: CalendarDate;
  nextDate: CalendarDate;
  amountCondition: ScheduleAmountCondition;
  /** The value of `amountCondition`, or the middle of its range. */
  amount: Amount;
  /** The amounts of the payee's other series with the same sign. */
  siblingAmounts: Amount[];
  priceRise: PriceRise | null;
  /** The recent payments, oldest first. */
  transactionIds: string[];
}

const CHUNK_STEP_COUNT = 20;

/**
 * Returns the recurring series in the transactions up to `today`, whether or not they have a schedule. Yields between
 * chunks, and rejects with `cancelled` after `signal` aborts.
 */
export async function detectRecurringSeries(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
): Promise<RecurringSeries[]> {
  // The screen that starts the detection is drawn first.
  await yieldToEventLoop(signal);
  const fitsByGroup = await loadCadenceFits(database, signal, today);
  const minorUnit = getBudgetMinorUnit(database);
  const closedAccountIds = listAccounts(database).flatMap(({ id, isClosed }) => (isClosed ? id : []));

  const allSeries: RecurringSeries[] = [];
  for (const fits of fitsByGroup.filter(({ length }) => length > 0)) {
    const groupSeries: Omit<RecurringSeries, 'siblingAmounts'>[] = [];
    for (const fit of fits) {
      await yieldToEventLoop(signal);
      groupSeries.push({ ...describeFit(fit, today, minorUnit), id: deriveSeriesId(fit, fits) });
    }
    for (const series of groupSeries) {
      const siblingAmounts = groupSeries.filter((other) => other !== series).map(({ amount }) => amount);
      allSeries.push({ ...series, siblingAmounts });
    }
  }
  return allSeries.filter(({ accountId }) => !closedAccountIds.includes(accountId));
}

/** Returns the fits of each payment group, which are cached until a payment can have changed. */
async function loadCadenceFits(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
): Promise<CadenceFit[][]> {
  // A write during the scan discards this entry, so the outdated fits are not reused.
  const cacheEntry = getCachedValue<{ fitsByGroup?: CadenceFit[][] }>(database.caches.cadenceFits, today, () => ({}));
  if (cacheEntry.fitsByGroup === undefined) {
    const groups = await scanPaymentGroups(database, signal, today);
    cacheEntry.fitsByGroup = await runStepsInChunks(fitPaymentGroups(groups, today), CHUNK_STEP_COUNT, signal);
  }
  return cacheEntry.fitsByGroup;
}

function* fitPaymentGroups(groups: Payment[][], today: CalendarDate): SteppedTask<CadenceFit[][]> {
  const fitsByGroup: CadenceFit[][] = [];
  for (const payments of groups.filter(({ length }) => length > 1)) {
    fitsByGroup.push(yield* fitPaymentGroup(payments, toDayNumber(today)));
  }
  return fitsByGroup;
}

/** Distinguishes the `fits` of one payee by the order in which they began, which no later payment changes. */
function deriveSeriesId({ firstPayment }: CadenceFit, fits: CadenceFit[]): string {
  const getSortKey = ({ date, id }: Payment): string => date + id;
  const earlierFits = fits.filter((other) => getSortKey(other.firstPayment) < getSortKey(firstPayment));
  return deriveId('series', firstPayment.payeeId, String(Math.sign(firstPayment.amount)), String(earlierFits.length));
}

function describeFit(
  fit: CadenceFit,
  today: CalendarDate,
  minorUnit: Amount,
): Omit<RecurringSeries, 'id' | 'siblingAmounts'> {
  const { payeeId, accountId, date: lastDate } = fit.lastPayment;
  const recurrence = inferRecurrence(fit);
  const { amountCondition, priceRise } = inferAmount(fit);
  // The last payment may have come before its occurrence.
  const unpaidStartDate = addCalendarDays(lastDate, Math.ceil(getPeriodDays(fit.cadence) / 2));
  return {
    payeeId,
    accountId,
    recurrence,
    lastDate,
    nextDate: findNextOccurrence(recurrence, unpaidStartDate > today ? unpaidStartDate : today) ?? today,
    amountCondition,
    amount: getEffectiveAmount(amountCondition, minorUnit),
    priceRise,
    transactionIds: fit.payments.map(({ id }) => id),
  };
}
