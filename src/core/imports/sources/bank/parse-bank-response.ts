import { type } from 'arktype';
import type { CalendarDate } from '../../../foundation/dates/calendar-date';
import { sumAmounts } from '../../../foundation/money/amount';
import { bankRecordSchema, getBankRecordAmount } from '../../raw-synced-data';
import type { BankDownload, BankFailure } from './bank-sync-client';

const STATUSES_BY_CODE = new Map<unknown, BankFailure['status']>([
  ['INVALID_ACCESS_TOKEN', 'reauth-required'],
  ['ITEM_LOGIN_REQUIRED', 'reauth-required'],
  ['ACCOUNT_NEEDS_ATTENTION', 'attention-required'],
  ['RATE_LIMIT_EXCEEDED', 'rate-limit-exceeded'],
  ['TIMED_OUT', 'timed-out'],
  ['SERVER_DOWN', 'server-down'],
  ['ACCOUNT_MISSING', 'account-missing'],
  ['NOT_FOUND', 'account-missing'],
  ['NOT_CONFIGURED', 'not-configured'],
  ['GOCARDLESS_NOT_CONFIGURED', 'not-configured'],
]);

/** The Pluggy and Akahu routes give no code, only the English message of the provider or of Node. */
const STATUSES_BY_MESSAGE: [RegExp, BankFailure['status']][] = [
  [/timeout|ETIMEDOUT/i, 'timed-out'],
  [/ECONN|ENOTFOUND|EAI_AGAIN|socket hang up|server error|bad gateway|service unavailable/i, 'server-down'],
  [/too many requests|rate limit/i, 'rate-limit-exceeded'],
  [/unauthori[sz]ed|forbidden/i, 'reauth-required'],
  [/not found/i, 'account-missing'],
];

const MAX_MESSAGE_LENGTH = 200;

const errorSchema = type({ 'error_code?': 'unknown', 'error_type?': 'unknown', 'error?': 'unknown' });

const downloadSchema = type({
  transactions: { all: 'Record<string, unknown>[]' },
  'startingBalance?': 'number | null',
  'balances?': 'unknown[]',
});

/** Parses a provider's error, which the server sends with HTTP status 200 in place of the data. */
export function parseBankFailure(data: unknown): BankFailure {
  const { error_code: code, error_type: category, error: message } = errorSchema.allows(data) ? data : {};
  if (typeof message === 'string') {
    const status = STATUSES_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ?? 'failed';
    return { status, providerMessage: message.slice(0, MAX_MESSAGE_LENGTH) };
  }
  return { status: STATUSES_BY_CODE.get(code) ?? STATUSES_BY_CODE.get(category) ?? 'failed' };
}

export function parseBankDownload(data: unknown): BankDownload | BankFailure {
  if (!downloadSchema.allows(data)) {
    return parseBankFailure(data);
  }
  // Despite its name, `startingBalance` is the current balance. It can be 0 when the bank gave no `balances`.
  const { transactions, startingBalance = null, balances } = data;
  const hasBalance = startingBalance !== null && balances?.length !== 0;
  return { status: 'ok', records: transactions.all, balance: hasBalance ? Math.round(startingBalance) : null };
}

/**
 * Makes a GoCardless `download` like the others. Its route subtracts the booked records from the balance, and some of
 * its banks ignore `startDate`.
 */
export function normalizeGoCardlessDownload({ records, balance }: BankDownload, startDate: CalendarDate): BankDownload {
  const bookedTotal = sumAmounts(records, (record) =>
    bankRecordSchema.allows(record) && record.booked ? (getBankRecordAmount(record) ?? 0) : 0,
  );
  return {
    status: 'ok',
    // For some banks, `date` is the day of the purchase and precedes the booking.
    records: records.filter(
      ({ date, bookingDate = date }) => String(date) >= startDate || String(bookingDate) >= startDate,
    ),
    balance: balance === null ? null : balance + bookedTotal,
  };
}
