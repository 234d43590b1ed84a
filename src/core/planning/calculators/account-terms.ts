import { type } from 'arktype';
import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { isValidAmount } from '../../foundation/money/amount';

export const MAX_RATE_PERCENT = 500;
export const MAX_PROJECTION_MONTH_COUNT = 1200;

const amountSchema = type('number >= 0').narrow((amount) => isValidAmount(amount));
/** The nominal yearly rate: 5.25 means 5.25%. */
const rateSchema = type.number.atLeast(0).atMost(MAX_RATE_PERCENT);

const loanTermsSchema = type({
  kind: "'loan'",
  annualRatePercent: rateSchema,
  monthlyPayment: amountSchema,
  /** Paid each month in addition to `monthlyPayment`. */
  extraPayment: amountSchema,
});

const savingsTermsSchema = type({
  kind: "'savings'",
  annualRatePercent: rateSchema,
  compoundingsPerYear: '1 | 2 | 4 | 12 | 26 | 52 | 365',
  monthlyDeposit: amountSchema,
  endMonth: type('string').narrow((month) => isCalendarDate(`${month}-01`)),
});

export const accountTermsSchema = loanTermsSchema.or(savingsTermsSchema);

export type LoanTerms = typeof loanTermsSchema.infer;
export type SavingsTerms = typeof savingsTermsSchema.infer;
/** Terms hold no balance: a projection starts from the account's current one. */
export type AccountTerms = LoanTerms | SavingsTerms;
