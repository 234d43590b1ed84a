import { type } from 'arktype';
import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { isValidAmount } from '../../foundation/money/amount';
import { normalizeDigits } from '../../foundation/money/normalize-digits';
import { NUMBER_FORMAT_SEPARATORS, type NumberFormat } from '../../foundation/money/number-format';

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
/** Terms include no balance: a projection starts from the account's current one. */
export type AccountTerms = LoanTerms | SavingsTerms;

/**
 * Parses `text` as a rate, or returns null. It accepts a comma or a dot, because the keyboard follows the device's
 * locale and not the budget's.
 */
export function parseRatePercent(text: string): number | null {
  const digits = /^(\d+[.,]?\d*|[.,]\d+) ?%?$/.exec(normalizeDigits(text.trim()))?.[1];
  const ratePercent = digits === undefined ? null : Number(digits.replace(',', '.'));
  return ratePercent !== null && ratePercent <= MAX_RATE_PERCENT ? ratePercent : null;
}

export function formatRatePercent(ratePercent: number, numberFormat: NumberFormat): string {
  return String(ratePercent).replace('.', NUMBER_FORMAT_SEPARATORS[numberFormat].decimalSeparator);
}

/** Parses `text` as an integer from 1 to `MAX_PROJECTION_MONTH_COUNT`, or returns null. */
export function parseMonthCount(text: string): number | null {
  const digits = normalizeDigits(text.trim());
  const monthCount = Number(digits);
  return /^\d+$/.test(digits) && monthCount >= 1 && monthCount <= MAX_PROJECTION_MONTH_COUNT ? monthCount : null;
}
