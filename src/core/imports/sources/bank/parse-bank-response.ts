import { type } from 'arktype';
import { bankRecordSchema, type BankDownload, type BankFailure } from './bank-sync-client';

const STATUSES_BY_ERROR = new Map<unknown, BankFailure['status']>([
  ['INVALID_ACCESS_TOKEN', 'reauth-required'],
  ['ITEM_LOGIN_REQUIRED', 'reauth-required'],
  ['ACCOUNT_NEEDS_ATTENTION', 'attention-required'],
  ['RATE_LIMIT_EXCEEDED', 'rate-limit-exceeded'],
  ['TIMED_OUT', 'timed-out'],
  ['SERVER_DOWN', 'server-down'],
  ['ACCOUNT_MISSING', 'account-missing'],
  ['NOT_CONFIGURED', 'not-configured'],
  ['GOCARDLESS_NOT_CONFIGURED', 'not-configured'],
]);

const errorSchema = type({ 'error_code?': 'unknown', 'error_type?': 'unknown' });

const downloadSchema = type({ transactions: { all: bankRecordSchema.array() }, 'startingBalance?': 'number | null' });

/** The server reports a provider's error with HTTP status 200, in place of the data. */
export function parseBankFailure(data: unknown): BankFailure {
  const error = errorSchema.allows(data) ? data : {};
  return { status: STATUSES_BY_ERROR.get(error.error_code) ?? STATUSES_BY_ERROR.get(error.error_type) ?? 'failed' };
}

export function parseBankDownload(data: unknown): BankDownload | BankFailure {
  if (!downloadSchema.allows(data)) {
    return parseBankFailure(data);
  }
  const { transactions, startingBalance = null } = data;
  return {
    status: 'ok',
    records: transactions.all,
    balance: startingBalance === null ? null : Math.round(startingBalance),
  };
}
