import { getAmountTolerance } from '../../domain/rules/compile-condition';
import type { ScheduleAmountCondition } from '../../domain/schedules/schedule';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import { getPeriodDays, type CadenceFit } from './fit-cadence';
import { calculateMedian, calculateRelativeDifference } from './statistics';

export interface PriceRise {
  previousAmount: Amount;
  /** The date of the first payment at the new price. */
  date: CalendarDate;
}

interface InferredAmount {
  amountCondition: ScheduleAmountCondition;
  /** Null for income, and when the price has not risen within a year of the last payment. */
  priceRise: PriceRise | null;
}

const YEAR_DAYS = 365;
/** Varying amounts need this many payments on each side of a change of level. */
const MIN_LEVEL_PAYMENT_COUNT = 3;
const PREVIOUS_LEVEL_PAYMENT_COUNT = 8;
/** One deposit that differs by more than this is a bonus or a deduction, and not the new pay. */
const MAX_SINGLE_PAY_CHANGE = 0.15;
/** From this many amounts, a range omits the smallest and the largest. */
const MIN_TRIMMED_AMOUNT_COUNT = 6;

/** Returns the amount to expect from the series `fit`, from its payments since the last change of price. */
export function inferAmount({ cadence, payments, lastPayment }: CadenceFit): InferredAmount {
  const amounts = payments.map(({ amount }) => amount);
  const isYearly = getPeriodDays(cadence) >= YEAR_DAYS;
  const changeIndex = amounts.findLastIndex(
    (amount, index) =>
      index > 0 &&
      (isYearly ? amount !== amounts[index - 1] : isNewLevel(amounts.slice(0, index), amounts.slice(index))),
  );
  const changedPayment = payments[changeIndex];
  if (changedPayment === undefined) {
    return { amountCondition: toAmountCondition(amounts), priceRise: null };
  }
  const previousAmount = calculateMedian(amounts.slice(0, changeIndex).slice(isYearly ? -1 : -MIN_LEVEL_PAYMENT_COUNT));
  const isRise = previousAmount < 0 && changedPayment.amount < previousAmount;
  const isRecent = lastPayment.dayNumber - changedPayment.dayNumber < YEAR_DAYS - cadence.toleranceDays;
  return {
    amountCondition: toAmountCondition(amounts.slice(changeIndex)),
    priceRise: isRise && isRecent ? { previousAmount, date: changedPayment.date } : null,
  };
}

/** Returns whether `laterAmounts` differ from `earlierAmounts` by more than their usual variation. */
function isNewLevel(earlierAmounts: Amount[], laterAmounts: Amount[]): boolean {
  const previousAmount = earlierAmounts.at(-1) ?? 0;
  const [amount = 0] = laterAmounts;
  if (previousAmount === earlierAmounts.at(-2) && calculateSpread(laterAmounts) === 0) {
    const difference = calculateRelativeDifference(previousAmount, amount);
    const isSingleDeposit = amount > 0 && laterAmounts.length === 1;
    return difference > 0 && !(isSingleDeposit && difference > MAX_SINGLE_PAY_CHANGE);
  }
  const previousAmounts = earlierAmounts.slice(-PREVIOUS_LEVEL_PAYMENT_COUNT);
  const spreads = [calculateSpread(previousAmounts), calculateSpread(laterAmounts)] as const;
  const gap = calculateSpread([...previousAmounts, ...laterAmounts]) - spreads[0] - spreads[1];
  return Math.min(previousAmounts.length, laterAmounts.length) >= MIN_LEVEL_PAYMENT_COUNT && gap > Math.max(...spreads);
}

function calculateSpread(amounts: Amount[]): Amount {
  return Math.max(...amounts) - Math.min(...amounts);
}

function toAmountCondition(amounts: Amount[]): ScheduleAmountCondition {
  const medianAmount = calculateMedian(amounts);
  if (calculateSpread(amounts) === 0) {
    return { op: 'is', value: medianAmount };
  }
  const sortedAmounts = [...amounts].sort((first, second) => first - second);
  const usualAmounts = amounts.length >= MIN_TRIMMED_AMOUNT_COUNT ? sortedAmounts.slice(1, -1) : sortedAmounts;
  return usualAmounts.every((amount) => Math.abs(amount - medianAmount) <= getAmountTolerance(medianAmount))
    ? { op: 'isapprox', value: medianAmount }
    : { op: 'isbetween', value: { num1: Math.min(...usualAmounts), num2: Math.max(...usualAmounts) } };
}
