import { countMonthsBetween, type Month } from '../../foundation/dates/month';
import { isValidAmount, type Amount } from '../../foundation/money/amount';
import { MAX_PROJECTION_MONTH_COUNT, type SavingsTerms } from './account-terms';
import { calculateFutureValue, listFutureValues } from './calculate-future-value';

export interface SavingsSchedule {
  status: 'scheduled';
  endMonth: Month;
  finalBalance: Amount;
  totalInterest: Amount;
  /** The balance now and after each month. */
  balances: Amount[];
  balancesWithoutInterest: Amount[];
}

/** `ended`: `endMonth` is not after the balance's month. `outOfRange`: the length or the final balance exceeds its limit. */
export type SavingsGrowth = SavingsSchedule | { status: 'ended' | 'outOfRange' };

/** The first deposit is in the month after `balanceMonth`. */
export function calculateSavingsGrowth(principal: Amount, terms: SavingsTerms, balanceMonth: Month): SavingsGrowth {
  const monthCount = countMonthsBetween(balanceMonth, terms.endMonth);
  if (monthCount <= 0) {
    return { status: 'ended' };
  }
  const savings = { principal, monthlyRate: calculateMonthlyRate(terms), monthlyAmount: terms.monthlyDeposit };
  const finalBalance = calculateFutureValue(savings, monthCount);
  if (monthCount > MAX_PROJECTION_MONTH_COUNT || !isValidAmount(finalBalance)) {
    return { status: 'outOfRange' };
  }
  return {
    status: 'scheduled',
    endMonth: terms.endMonth,
    finalBalance,
    totalInterest: finalBalance - principal - terms.monthlyDeposit * monthCount,
    balances: listFutureValues(savings, monthCount),
    balancesWithoutInterest: listFutureValues({ ...savings, monthlyRate: 0 }, monthCount),
  };
}

/** The monthly rate that has the same yearly yield as the terms' compounding. */
function calculateMonthlyRate({ annualRatePercent, compoundingsPerYear }: SavingsTerms): number {
  return (1 + annualRatePercent / 100 / compoundingsPerYear) ** (compoundingsPerYear / 12) - 1;
}
