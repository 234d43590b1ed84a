import { toCalendarDate, type CalendarDate } from '../../../foundation/dates/calendar-date';
import { formatRelativeDate, formatTime, type DateFormat } from '../../../foundation/dates/format-date';
import type { LazyText, Translator } from '../../../foundation/i18n/translator';
import type { BankFailure, BankProvider } from './bank-sync-client';
import type { LinkedAccount } from './linked-accounts';
import type { SetupRejection } from './set-up-simplefin';
import type { BankSyncResult } from './sync-bank-accounts';

/** Describes the least recent sync among `accounts`: by its time when it was today, and otherwise by its date. */
export function describeLastSync(
  t: Translator,
  accounts: LinkedAccount[],
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  const timeMs = Math.min(...accounts.map(({ lastSyncTime }) => lastSyncTime ?? 0));
  if (accounts.length === 0 || timeMs === 0) {
    return t('Not synced yet');
  }
  const date = toCalendarDate(timeMs);
  return date === today
    ? t('Last sync: {{time}}', { time: formatTime(t, timeMs) })
    : t('Last sync: {{date}}', { date: formatRelativeDate(t, date, today, dateFormat, 'shortMonthDay') });
}

const FAILURE_TEXTS: Record<BankFailure['status'], LazyText> = {
  'reauth-required': (t) => t('The bank connection has expired. Link the account again in Actual.'),
  'attention-required': (t) =>
    t('The bank needs your attention. Sign in at your provider’s website to fix the connection.'),
  'rate-limit-exceeded': (t) => t('The provider’s request limit was reached. Try again later.'),
  'timed-out': (t) => t('The bank took too long to answer. Try again.'),
  'server-down': (t) => t('Your server couldn’t reach the provider. Try again later.'),
  'account-missing': (t) => t('The provider no longer lists this account. Unlink it and link it again.'),
  'not-configured': (t) => t('This provider isn’t set up on your server. Set it up in Actual.'),
  'access-denied': (t) =>
    t(
      'This phone’s sign-in can’t use the bank connection. Use a password, or an API key that allows shared bank sync.',
    ),
  failed: (t) => t('The bank’s data couldn’t be read. Try again.'),
};

const PROVIDER_FAILURE_TEXTS: Partial<Record<BankProvider, Partial<typeof FAILURE_TEXTS>>> = {
  simpleFin: {
    'reauth-required': (t) =>
      t('SimpleFIN no longer accepts this connection. Disconnect it, then enter a new setup token.'),
    'not-configured': (t) => t('SimpleFIN isn’t connected. Enter a setup token.'),
  },
  pluggyai: { 'reauth-required': (t) => t('Pluggy.ai refused your server’s credentials. Enter them again in Actual.') },
  akahu: { 'reauth-required': (t) => t('Akahu refused your server’s tokens. Enter them again in Actual.') },
};

export function describeBankFailure(
  t: Translator,
  { status, providerMessage }: BankFailure,
  provider: BankProvider | null,
): string {
  if (status === 'failed' && providerMessage) {
    return t('The provider reported an error: “{{providerMessage}}”', { providerMessage });
  }
  const getText = (provider && PROVIDER_FAILURE_TEXTS[provider]?.[status]) ?? FAILURE_TEXTS[status];
  return getText(t);
}

export function describeSetupRejection(t: Translator, rejection: SetupRejection): string {
  switch (rejection) {
    case 'malformedToken':
      return t('That isn’t a setup token. Copy the whole token from SimpleFIN Bridge.');
    case 'alreadyConnected':
      return t('This budget is already connected to SimpleFIN. Disconnect it before you enter a new token.');
    case 'tokenRejected':
      return t('SimpleFIN refused this token. Each token works only once, so create a new one.');
    default:
      return describeBankFailure(t, rejection, 'simpleFin');
  }
}

export function describeSyncResult(
  t: Translator,
  { addedCount, updatedCount, queuedCount, failedCount }: BankSyncResult,
): string {
  const parts = [
    addedCount > 0 && t('{{count}} added', { count: addedCount, defaultValue_one: '{{count}} added' }),
    updatedCount > 0 && t('{{count}} updated', { count: updatedCount, defaultValue_one: '{{count}} updated' }),
    queuedCount > 0 &&
      t('{{count}} new to review', { count: queuedCount, defaultValue_one: '{{count}} new to review' }),
    failedCount > 0 &&
      t('{{count}} accounts failed', { count: failedCount, defaultValue_one: '{{count}} account failed' }),
  ];
  return parts.filter(Boolean).join(' · ') || t('No new transactions');
}
