import type { DayNumber } from '../../foundation/dates/day-number';
import { MEAN_MONTH_DAYS, type Payment } from './scan-payments';
import { calculateMedian, calculateRelativeDifference, calculateSum, findMaxBy, mapAdjacentPairs } from './statistics';

export interface Cadence {
  unit: 'week' | 'month';
  /** The period in units. 0.5 months is twice a month. */
  unitCount: number;
  /** The largest distance of a payment from its expected date. */
  toleranceDays: number;
  minPaymentCount: number;
  /** The initial score, which is negative for a cadence that few bills have. */
  priorScore: number;
}

export interface CadenceFit {
  cadence: Cadence;
  /** One payment for each recent period that has one, oldest first. */
  payments: Payment[];
  /** The oldest payment that the fit considered. It can precede `payments`. */
  firstPayment: Payment;
  lastPayment: Payment;
  /** Approximates the log-likelihood ratio of a recurring payment to unrelated purchases. */
  score: number;
}

const CADENCES: Cadence[] = [
  { unit: 'week', unitCount: 1, toleranceDays: 2.75, minPaymentCount: 5, priorScore: 0 },
  { unit: 'week', unitCount: 2, toleranceDays: 4, minPaymentCount: 4, priorScore: 0 },
  { unit: 'week', unitCount: 4, toleranceDays: 4, minPaymentCount: 4, priorScore: -2 },
  { unit: 'month', unitCount: 0.5, toleranceDays: 4, minPaymentCount: 6, priorScore: -1 },
  { unit: 'month', unitCount: 1, toleranceDays: 6, minPaymentCount: 3, priorScore: 0 },
  { unit: 'month', unitCount: 2, toleranceDays: 8, minPaymentCount: 3, priorScore: -2 },
  { unit: 'month', unitCount: 3, toleranceDays: 10, minPaymentCount: 3, priorScore: -1 },
  { unit: 'month', unitCount: 6, toleranceDays: 12, minPaymentCount: 3, priorScore: -1 },
  { unit: 'month', unitCount: 12, toleranceDays: 14, minPaymentCount: 2, priorScore: 0 },
];

const MIN_SCORE = 6;
/** The score of each period without a payment, and of each payment on no expected date. */
const IRREGULARITY_SCORE = -2;
/** The largest number of either irregularity for each regular payment. */
const MAX_IRREGULARITY_RATIO = 1 / 3;

const MIN_LONG_WINDOW_PERIOD_COUNT = 13;
const MIN_LONG_WINDOW_DAYS = 182;
/** A series that has moved to another day, or resumed, is regular only in its last periods. */
const SHORT_WINDOW_PERIOD_COUNT = 6;
const MIN_SHORT_WINDOW_SCORE = 10;

/** More often than every four weeks, an outflow whose amount changes by more than this on average is shopping. */
const MAX_FREQUENT_BILL_VARIATION = 0.13;
const VARIATION_PAYMENT_COUNT = 52;

interface FitOptions {
  today: DayNumber;
  /** The payments were selected for their similar amounts, so that similarity is no evidence. */
  isSelectedByAmount: boolean;
}

export function getPeriodDays({ unit, unitCount }: Cadence): number {
  return unitCount * (unit === 'week' ? 7 : MEAN_MONTH_DAYS);
}

/** Returns the cadence that best explains `payments`, which are oldest first. Null when they are irregular or have ended. */
export function fitCadence(payments: Payment[], options: FitOptions): CadenceFit | null {
  const fits = CADENCES.flatMap((cadence) => {
    const periodDays = getPeriodDays(cadence);
    if (payments.length < cadence.minPaymentCount || hasEnded(payments, cadence, options.today)) {
      return [];
    }
    const fit = fitLongWindow(payments, cadence, options) ?? fitShortWindow(payments, cadence, options);
    const isValid =
      fit !== null &&
      !hasEnded(fit.payments, cadence, options.today) &&
      !(periodDays < 28 && isVariableSpending(payments));
    return isValid ? fit : [];
  });
  return findMaxBy(fits, ({ score }) => score) ?? null;
}

function fitLongWindow(payments: Payment[], cadence: Cadence, options: FitOptions): CadenceFit | null {
  const periodCount = Math.max(MIN_LONG_WINDOW_PERIOD_COUNT, MIN_LONG_WINDOW_DAYS / getPeriodDays(cadence));
  const fit = fitWindow(payments, cadence, periodCount, options);
  return fit !== null && fit.score >= MIN_SCORE ? fit : null;
}

function fitShortWindow(payments: Payment[], cadence: Cadence, options: FitOptions): CadenceFit | null {
  const fit = fitWindow(payments, cadence, SHORT_WINDOW_PERIOD_COUNT, options);
  return fit?.payments.length === SHORT_WINDOW_PERIOD_COUNT && fit.score >= MIN_SHORT_WINDOW_SCORE ? fit : null;
}

/** Scores the last `periodCount` periods of `allPayments` against evenly spaced dates. Null for too many irregularities. */
function fitWindow(
  allPayments: Payment[],
  cadence: Cadence,
  periodCount: number,
  { isSelectedByAmount }: FitOptions,
): CadenceFit | null {
  const periodDays = getPeriodDays(cadence);
  const maxPaymentCount = Math.floor(periodCount * (1 + MAX_IRREGULARITY_RATIO));
  // One payment above the maximum already rejects the window, so the earlier ones are not read.
  const windowPayments = listWindowPayments(allPayments.slice(-(maxPaymentCount + 1)), cadence, periodCount);
  if (windowPayments.length < cadence.minPaymentCount || windowPayments.length > maxPaymentCount) {
    return null;
  }
  const matches = matchExpectedDates(windowPayments, cadence);
  const [firstMatch] = matches;
  const lastMatch = matches.at(-1);
  if (firstMatch === undefined || lastMatch === undefined || matches.length < cadence.minPaymentCount) {
    return null;
  }
  const missedCount = lastMatch.periodIndex - firstMatch.periodIndex + 1 - matches.length;
  const extraCount = windowPayments.length - matches.length;
  if (Math.max(missedCount, extraCount) > matches.length * MAX_IRREGULARITY_RATIO) {
    return null;
  }

  const payments = matches.map(({ payment }) => payment);
  // The phase is fitted to the payments, so one of them is no evidence.
  const independentCount = matches.length - 1;
  // A uniform distribution is four times as wide as its mean absolute deviation.
  const spreadDays = Math.max(3, 1 + (4 * calculateSum(matches.map(({ errorDays }) => errorDays))) / independentCount);
  const dateScore = independentCount * Math.log(periodDays / spreadDays);
  const amountScore = isSelectedByAmount ? -1 : calculateSum(mapAdjacentPairs(payments, scoreAmountPair));
  const score = cadence.priorScore + dateScore + amountScore + (missedCount + extraCount) * IRREGULARITY_SCORE;
  return {
    cadence,
    payments,
    firstPayment: allPayments[0] ?? firstMatch.payment,
    lastPayment: lastMatch.payment,
    score,
  };
}

/** Returns the date of `payment` in periods of `cadence`. */
function getPosition(payment: Payment, cadence: Cadence): number {
  return (cadence.unit === 'week' ? payment.dayNumber : payment.uniformMonthDay) / getPeriodDays(cadence);
}

function listWindowPayments(payments: Payment[], cadence: Cadence, periodCount: number): Payment[] {
  const lastPayment = payments.at(-1);
  const startPosition = lastPayment === undefined ? 0 : getPosition(lastPayment, cadence) - periodCount + 0.5;
  return payments.slice(payments.findLastIndex((payment) => getPosition(payment, cadence) < startPosition) + 1);
}

interface DateMatch {
  payment: Payment;
  periodIndex: number;
  errorDays: number;
}

/** Returns the payment near the expected date of each period. Of several, it is the one with the most usual amount. */
function matchExpectedDates(payments: Payment[], cadence: Cadence): DateMatch[] {
  // The circular mean, because the end of one period is adjacent to the start of the next.
  const angles = payments.map((payment) => 2 * Math.PI * getPosition(payment, cadence));
  const phase = Math.atan2(calculateSum(angles.map(Math.sin)), calculateSum(angles.map(Math.cos))) / (2 * Math.PI);
  const medianAmount = calculateMedian(payments.map(({ amount }) => amount));
  const matchesByPeriod = new Map<number, DateMatch>();
  for (const payment of payments) {
    const position = getPosition(payment, cadence) - phase;
    const periodIndex = Math.round(position);
    const errorDays = Math.abs(position - periodIndex) * getPeriodDays(cadence);
    const otherAmount = matchesByPeriod.get(periodIndex)?.payment.amount ?? Infinity;
    const isMoreUsual = Math.abs(payment.amount - medianAmount) < Math.abs(otherAmount - medianAmount);
    if (errorDays <= cadence.toleranceDays && isMoreUsual) {
      matchesByPeriod.set(periodIndex, { payment, periodIndex, errorDays });
    }
  }
  return [...matchesByPeriod.values()];
}

function scoreAmountPair(previousPayment: Payment, { amount }: Payment): number {
  const difference = calculateRelativeDifference(previousPayment.amount, amount);
  if (difference === 0) {
    return 3;
  }
  // Two purchases from one shop typically differ by a fifth.
  return Math.max(-0.7, Math.min(1.5, Math.log(0.2 / difference)));
}

/** Allows one missed payment, but at least 2 weeks for late imports and at most 45 days. */
function hasEnded(payments: Payment[], cadence: Cadence, today: DayNumber): boolean {
  const periodDays = getPeriodDays(cadence);
  const overdueDays = today - (payments.at(-1)?.dayNumber ?? -Infinity) - periodDays;
  return overdueDays > Math.min(45, Math.max(14, periodDays) + cadence.toleranceDays);
}

function isVariableSpending(payments: Payment[]): boolean {
  const amounts = payments.slice(-VARIATION_PAYMENT_COUNT).map(({ amount }) => amount);
  const differences = mapAdjacentPairs(amounts, calculateRelativeDifference);
  return calculateSum(amounts) < 0 && calculateSum(differences) / differences.length > MAX_FREQUENT_BILL_VARIATION;
}
